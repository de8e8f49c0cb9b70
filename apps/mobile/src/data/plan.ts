import { getPlan } from '@ivf/contract/plan';
import type { PlanDose } from '@ivf/domain/doses/records';
import type { Plan } from '@ivf/domain/plans/records';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { logBody, type Logging } from './log-body';
import type { OutboxItem } from './outbox';
import { useRoute } from './queries';
import { useConnection } from './session';
import { withQueued } from './writes';

export function useQueued(): OutboxItem[] {
  return useStore(useConnection().outbox.items);
}

/** Her plan, with what is in her outbox laid over it. */
export function usePlan(): { plan: Plan | undefined; query: UseQueryResult<Plan> } {
  const query = useRoute(getPlan, {});
  const queued = useQueued();
  const { device, me } = useConnection();
  const { data } = query;
  const plan = useMemo(
    () => data && withQueued(data, queued, device.now(), me.id),
    [data, queued, device, me],
  );
  return { plan, query };
}

/** Resolves once the log is stored on the device. */
export function useLogDose(): (dose: PlanDose, logging: Logging) => Promise<void> {
  const connection = useConnection();
  return async (dose, logging) =>
    connection.write('log', { params: { id: dose.id }, body: logBody(connection, dose, logging) });
}
