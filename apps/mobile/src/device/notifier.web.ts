import { pushAddress } from '@ivf/contract/devices';
import { toByteArray } from 'base64-js';
import type { Notifier } from '../data/reminders/notifier';
import { whereabouts } from './whereabouts';

/** Safari on an iPhone has notifications only once the app is on the Home Screen. */
const supported = 'Notification' in window && 'serviceWorker' in navigator;

async function subscription(key: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const held = await pushManager.getSubscription();
  const heldKey = new Uint8Array(held?.options.applicationServerKey ?? new ArrayBuffer(0));
  // A server that has moved to another secret has another key.
  if (held && heldKey.join() !== toByteArray(`${key}=`).join()) await held.unsubscribe();
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: key });
}

export const notifier: Notifier = {
  scheduler: null,
  prepare: () => Promise.resolve(),
  standing() {
    const said = supported ? Notification.permission : 'denied';
    return Promise.resolve({
      platform: 'web',
      permission: said === 'default' ? 'undetermined' : said,
      exact: true,
      ...whereabouts(),
    });
  },
  async ask() {
    if (supported) await Notification.requestPermission();
  },
  async pushAddress(serverKey) {
    const { endpoint: to, keys } = (await subscription(await serverKey())).toJSON();
    return pushAddress.parse({ service: 'web', to, keys });
  },
  async show({ id, title, body, link }) {
    await (
      await navigator.serviceWorker.ready
    ).showNotification(title, { body, tag: id, data: { link }, icon: '/icon-192.png' });
  },
  onTap(listener) {
    if (!supported) return () => undefined;
    const heard = ({ data }: MessageEvent<{ link: string }>): void =>
      listener({ button: null, carried: data });
    navigator.serviceWorker.addEventListener('message', heard);
    return () => navigator.serviceWorker.removeEventListener('message', heard);
  },
  async clear() {
    const registration = supported && (await navigator.serviceWorker.getRegistration());
    if (!registration) return;
    for (const shown of await registration.getNotifications()) shown.close();
    await (await registration.pushManager.getSubscription())?.unsubscribe();
  },
};
