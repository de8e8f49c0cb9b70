import type { ProblemReply } from '@ivf/contract/problems';
import { addMinutes, DAY_MIN, type Instant } from '@ivf/domain/time/instants';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFinal } from './errors';
import { type DeviceStorage, keyOf } from './storage';

const FORMAT = 1;
const KEPT_MIN = 7 * DAY_MIN;

export interface Write {
  clientId: string;
  /** Writes of one lane go in order, and no lane waits for another. */
  lane: 'doses' | 'answers' | 'messages';
  kind: string;
  input: unknown;
  /** Of the file that goes with it, which is stored apart. */
  fileName?: string;
}

type Outcome =
  | { state: 'pending' }
  | { state: 'sent'; sentAt: Instant }
  | { state: 'failed'; problem: ProblemReply };

export type OutboxItem = Write & { outcome: Outcome };

interface OutboxParts {
  userId: string;
  storage: DeviceStorage;
  now: () => Instant;
  send: (write: Write) => Promise<unknown>;
}

export interface Outbox {
  items: StoreApi<OutboxItem[]>;
  /** Resolves once the write is stored. */
  add: (write: Write) => Promise<void>;
  /** Reads what this or another tab has stored. */
  load: () => Promise<OutboxItem[]>;
  drain: () => Promise<void>;
  discard: (clientId: string) => Promise<void>;
  /** Queues the last week's writes again, for a server that was restored from a backup. */
  requeueSent: () => Promise<void>;
}

export function createOutbox({ userId, storage, now, send }: OutboxParts): Outbox {
  const key = keyOf(userId, `outbox/v${FORMAT}`);
  const items = createStore<OutboxItem[]>(() => []);

  async function read(): Promise<OutboxItem[]> {
    const stored = ((await storage.get(key)) ?? []) as OutboxItem[];
    // Most reads find nothing new, and must not redraw her screens.
    items.setState((shown) => replaceEqualDeep(shown, stored), true);
    return stored;
  }
  const load = (): Promise<OutboxItem[]> => storage.exclusive(key, read);

  function change(edit: (stored: OutboxItem[]) => OutboxItem[]): Promise<void> {
    return storage.exclusive(key, async () => {
      const oldest = addMinutes(now(), -KEPT_MIN);
      const edited = edit(
        (await read()).filter(
          ({ outcome }) => outcome.state !== 'sent' || outcome.sentAt >= oldest,
        ),
      );
      // Nothing is stored for an empty outbox, so a reply that comes after she signs out leaves no trace.
      await (edited.length > 0 ? storage.set(key, edited) : storage.remove(key));
      items.setState(edited, true);
    });
  }

  async function attempt(write: Write): Promise<Outcome> {
    try {
      await send(write);
      return { state: 'sent', sentAt: now() };
    } catch (error) {
      return isFinal(error) ? { state: 'failed', problem: error.problem } : { state: 'pending' };
    }
  }

  async function drainLane(lane: Write['lane']): Promise<void> {
    for (;;) {
      const next = (await load()).find(
        (one) => one.lane === lane && one.outcome.state === 'pending',
      );
      if (!next) return;
      const outcome = await attempt(next);
      if (outcome.state === 'pending') return;
      await change((all) =>
        all.map((one) => (one.clientId === next.clientId ? { ...one, outcome } : one)),
      );
    }
  }

  return {
    items,
    load,
    add: (write) => change((all) => [...all, { ...write, outcome: { state: 'pending' } }]),
    discard: (clientId) => change((all) => all.filter((one) => one.clientId !== clientId)),
    requeueSent: () =>
      change((all) =>
        all.map((one) =>
          one.outcome.state === 'sent' ? { ...one, outcome: { state: 'pending' } } : one,
        ),
      ),
    async drain() {
      const lanes = new Set((await load()).map((one) => one.lane));
      await Promise.all(
        [...lanes].map((lane) => storage.exclusive(`${key}/${lane}`, () => drainLane(lane))),
      );
    },
  };
}
