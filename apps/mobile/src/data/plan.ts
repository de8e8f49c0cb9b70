import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import type { ParsedOf } from '@ivf/contract/route';
import { type LogEntry, withLog } from '@ivf/domain/doses/logging';
import type { Dose } from '@ivf/domain/doses/records';
import type { Plan } from '@ivf/domain/plans/records';
import { toInstant } from '@ivf/domain/time/instants';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { OutboxItem } from './outbox';
import { useRoute } from './queries';
import { useConnection } from './session';

/** A log that the plan already holds changes nothing, so a refresh never undoes or doubles one. */
function withQueued(plan: Plan, { input, outcome }: OutboxItem): Plan {
  if (outcome.state === 'failed') return plan;
  const { params, body } = input as ParsedOf<typeof logDose>;
  const doses = plan.doses.map((dose) => {
    if (dose.id !== params.id) return dose;
    const stoppedAt =
      plan.medications.find(({ id }) => id === dose.medicationId)?.stoppedAt ?? null;
    return withLog(dose, body, {
      authorId: plan.patientId,
      now: toInstant(Date.now()),
      stoppedAt,
      doses: plan.doses,
    });
  });
  return { ...plan, doses };
}

export function useQueued(): OutboxItem[] {
  return useStore(useConnection().outbox.items);
}

/** Her plan, with the logs in her outbox laid over it. */
export function usePlan(): { plan: Plan | undefined; query: UseQueryResult<Plan> } {
  const [query, queued] = [useRoute(getPlan, {}), useQueued()];
  const { data } = query;
  return { plan: useMemo(() => data && queued.reduce(withQueued, data), [data, queued]), query };
}

export type Logging = Pick<LogEntry, 'state' | 'loggedAt' | 'skipReason' | 'snoozeMin'>;

/** Resolves once the log is stored on the device. It replaces the log that she was looking at. */
export function useLogDose(): (dose: Dose, logging: Logging) => Promise<void> {
  const { outbox } = useConnection();
  return async (dose, logging) => {
    const body = logDose.body.parse({
      ...logging,
      clientId: randomUUID(),
      loggedAt: logging.loggedAt ?? toInstant(Date.now()),
      shownVersion: dose.version,
      supersedes: dose.logClientId ?? undefined,
    });
    await outbox.add({
      clientId: body.clientId,
      lane: 'doses',
      kind: 'log',
      input: { params: { id: dose.id }, body },
    });
    void outbox.drain();
  };
}
