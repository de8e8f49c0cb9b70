import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import type { LogEntry } from '@ivf/domain/doses/logging';
import type { PlanDose } from '@ivf/domain/doses/records';
import { logThatStands } from '@ivf/domain/doses/standing';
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
  const [query, queued, { device, me }] = [useRoute(getPlan, {}), useQueued(), useConnection()];
  const { data } = query;
  const plan = useMemo(
    () => data && withQueued(data, queued, device.now(), me.id),
    [data, queued, device, me],
  );
  return { plan, query };
}

export type Logging = Pick<LogEntry, 'state' | 'loggedAt' | 'skipReason' | 'snoozeMin'>;

/** Resolves once the log is stored on the device. It replaces the log that she was looking at. */
export function useLogDose(): (dose: PlanDose, logging: Logging) => Promise<void> {
  const { write, device, me } = useConnection();
  return async (dose, logging) => {
    const standing = logThatStands(dose);
    // A partner's log stands beside hers, and outranks a skip or a snooze by itself.
    const replaced = me.role === 'partner' && standing?.authorId !== me.id ? undefined : standing;
    const body = logDose.body.parse({
      ...logging,
      clientId: device.randomId(),
      loggedAt: logging.loggedAt ?? device.now(),
      shownVersion: dose.version,
      supersedes: replaced?.clientId,
    });
    await write('log', { params: { id: dose.id }, body });
  };
}
