import { create } from 'zustand';

const CHECK_MS = 60 * 60_000;

export const useNewVersion = create<{ start?: () => void }>(() => ({}));

/** A new version waits until she asks for it or closes every tab, so that no reload takes what she is typing. */
async function install(): Promise<void> {
  const workers = navigator.serviceWorker;
  const registration = await workers.register('/service-worker.js');
  const reload = (): void => location.reload();
  function offer(): void {
    const { waiting } = registration;
    if (!waiting || !workers.controller) return;
    useNewVersion.setState({
      start() {
        // Another tab may have started it already.
        if (waiting.state !== 'installed') {
          reload();
          return;
        }
        workers.addEventListener('controllerchange', reload);
        waiting.postMessage('start');
      },
    });
  }
  offer();
  registration.addEventListener('updatefound', () =>
    registration.installing?.addEventListener('statechange', offer),
  );
  const check = (): void => void registration.update().catch(() => undefined);
  setInterval(check, CHECK_MS);
  document.addEventListener('visibilitychange', check);
}

// Only pages on https or localhost have service workers.
if ('serviceWorker' in navigator && !__DEV__) install().catch(() => undefined);
