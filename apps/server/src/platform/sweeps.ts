import { setTimeout as pause } from 'node:timers/promises';
import { loggable } from './faults';
import type { Feature, Services } from './feature';

const EVERY_MS = 1000;
/** Longer than any relay or push service is waited for. */
export const STALLED_AFTER_MS = 60_000;

export interface SweepRecord {
  name: string;
  /** By `performance.now()`, which a change of the host's clock does not move. */
  succeededAt: number;
  failures: number;
}

function sweepsOf({ features }: Services): NonNullable<Feature['sweeps']> {
  return features.flatMap((feature) => feature.sweeps ?? []);
}

/** Each sweep has its own loop, so a slow mail relay never holds up a red light. Returns the stop. */
export function startSweeps(services: Services): () => Promise<void> {
  const stop = new AbortController();
  const loops = sweepsOf(services).map(async (sweep) => {
    const record = { name: sweep.name, succeededAt: performance.now(), failures: 0 };
    services.sweepRecords.push(record);
    let failing = false;
    while (!stop.signal.aborted) {
      let more = false;
      try {
        more = await sweep(services);
        record.succeededAt = performance.now();
        if (failing) services.log.info({ sweep: record.name }, 'sweep recovered');
        failing = false;
      } catch (error) {
        record.failures++;
        // Once for each outage, not once a second.
        if (!failing)
          services.log.error({ sweep: record.name, fault: loggable(error) }, 'sweep failed');
        failing = true;
      }
      await pause(more ? 0 : EVERY_MS, null, { signal: stop.signal }).catch(() => null);
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}

/** The sweeps of this node that have failed or hung for too long. */
export function stalledSweeps({ sweepRecords }: Services): string[] {
  return sweepRecords
    .filter(({ succeededAt }) => performance.now() - succeededAt > STALLED_AFTER_MS)
    .map(({ name }) => name);
}

/** One turn of every sweep, for a time when they cannot run freely. What fails stays due. */
export async function sweepOnce(services: Services): Promise<void> {
  await Promise.allSettled(sweepsOf(services).map((sweep) => sweep(services)));
}
