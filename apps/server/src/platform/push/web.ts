import { createECDH } from 'node:crypto';
import type { Agent } from 'node:https';
import { isIP } from 'node:net';
import { setImmediate as breathe } from 'node:timers/promises';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { sendNotification, WebPushError } from 'web-push';
import { type Push, PUSH_TIMEOUT_MS, type PushResult, type PushSender } from './sender';

export interface WebSender extends PushSender<'web'> {
  publicKey: string;
}

/** Push services have public names. What a name resolves to is checked again at each connection. */
export function isPublicHttps(address: string): boolean {
  const url = URL.parse(address);
  if (url?.protocol !== 'https:' || url.port !== '' || url.username !== '') return false;
  const host = url.hostname.replace(/\.$/, '');
  return (
    host.includes('.') && !isIP(host) && !/\.(localhost|local|internal|lan|home\.arpa)$/.test(host)
  );
}

/**
 * `privateKey` is 32 secret bytes in base64url. `subject` tells a push service whom to contact.
 * The default agent refuses to connect to any address that is not public.
 */
export function webSender(
  privateKey: string,
  subject: string,
  agent: Agent = new RequestFilteringHttpsAgent({ keepAlive: true }),
): WebSender {
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey, 'base64url');
  const publicKey = pair.getPublicKey('base64url');

  async function sendOne({
    address: { to: endpoint, keys },
    content,
    ttlSeconds,
  }: Push<'web'>): Promise<PushResult> {
    try {
      await sendNotification({ endpoint, keys }, JSON.stringify(content), {
        vapidDetails: { subject, publicKey, privateKey },
        TTL: ttlSeconds,
        urgency: 'high',
        timeout: PUSH_TIMEOUT_MS,
        agent,
      });
      return { outcome: 'sent' };
    } catch (error) {
      const gone = error instanceof WebPushError && [404, 410].includes(error.statusCode);
      return { outcome: gone ? 'dead' : 'failed' };
    }
  }

  return {
    publicKey,
    async send(pushes) {
      const sending = [];
      for (const push of pushes) {
        sending.push(sendOne(push));
        // Each is encrypted on this thread, and requests must not wait for a whole batch.
        await breathe();
      }
      return Promise.all(sending);
    },
  };
}
