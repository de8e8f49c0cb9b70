import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

interface Pushed {
  id: string;
  kind: string;
  title: string;
  body: string;
  link: string;
}

// The app's own files alone. No reply of the API is cached here.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api\//] }),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', ({ data }) => void (data === 'start' && self.skipWaiting()));

self.addEventListener('push', (event) => {
  const { id, kind, title, body, link } = event.data?.json() as Pushed;
  const requireInteraction = ['reminder', 'plan', 'page'].includes(kind);
  event.waitUntil(
    self.registration.showNotification(title, {
      body,
      tag: id,
      data: { link },
      icon: '/icon-192.png',
      requireInteraction,
    }),
  );
});

async function open(link: string): Promise<void> {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage({ link });
  await (tab ? tab.focus() : self.clients.openWindow(link));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open((event.notification.data as Pick<Pushed, 'link'>).link));
});
