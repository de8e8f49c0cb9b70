import { createCycle } from '@ivf/contract/cycles';
import type { Cycle, Plan } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { useAction } from '../../data/queries';

/** What each part of patient detail works from. */
export interface Chart {
  plan: Plan;
  /** The cycle on screen. */
  cycle: Cycle | null;
  now: Instant;
  today: PlainDate;
  /** Managers, and anyone looking at a closed cycle, only read. */
  editable: boolean;
}

export function inCycle<T extends { cycleId: string }>({ cycle }: Chart, records: T[]): T[] {
  return records.filter(({ cycleId }) => cycleId === cycle?.id);
}

/** The cycle's id. A patient with none gets one with her first order, visit or note. */
export function useCycleId({ plan, cycle, today }: Chart): (date: PlainDate) => Promise<string> {
  const create = useAction(createCycle);
  return async (date) => {
    const body = {
      name: `Cycle ${plan.cycles.length + 1}`,
      startDate: date < today ? date : today,
    };
    return (
      cycle ??
      create.data ??
      (await create.mutateAsync({ params: { id: plan.patientId }, body }))
    ).id;
  };
}
