import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import type { LogEntry } from '@ivf/domain/doses/logging';
import type { Dose } from '@ivf/domain/doses/records';
import type { Plan } from '@ivf/domain/plans/records';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { OutboxItem } from './outbox';
import { useRoute } from './queries';
import { useConnection } from './session';
import { withQueued } from './writes';

export function useQueued(): OutboxItem[] {
  return useStore(useConnection().outbox.items);
}

/** Her plan, with what is in her outbox laid over it. */
export function usePlan(): { plan: Plan | undefined; query: UseQueryResult<Plan> } {
  const [query, queued, { device }] = [useRoute(getPlan, {}), useQueued(), useConnection()];
  const { data } = query;
  const plan = useMemo(
    () => data && withQueued(data, queued, device.now()),
    [data, queued, device],
  );
  return { plan, query };
}

export type Logging = Pick<LogEntry, 'state' | 'loggedAt' | 'skipReason' | 'snoozeMin'>;

/** Resolves once the log is stored on the device. It replaces the log that she was looking at. */
export function useLogDose(): (dose: Dose, logging: Logging) => Promise<void> {
  const { write, device } = useConnection();
  return async (dose, logging) => {
    const body = logDose.body.parse({
      ...logging,
      clientId: device.randomId(),
      loggedAt: logging.loggedAt ?? device.now(),
      shownVersion: dose.version,
      supersedes: dose.logClientId ?? undefined,
    });
    await write('log', { params: { id: dose.id }, body });
  };
}
