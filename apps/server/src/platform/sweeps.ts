import { setTimeout as pause } from 'node:timers/promises';
import type { Services } from './feature';

const EVERY_MS = 1000;

/** Each sweep has its own loop, so a slow mail relay never holds up a red light. Returns the stop. */
export function startSweeps(
  services: Services,
  onFault: (error: unknown) => void,
): () => Promise<void> {
  const stop = new AbortController();
  const loops = services.features
    .flatMap((feature) => feature.sweeps ?? [])
    .map(async (sweep) => {
      while (!stop.signal.aborted) {
        const more = await sweep(services).catch(onFault);
        await pause(more ? 0 : EVERY_MS, null, { signal: stop.signal }).catch(() => null);
      }
    });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
