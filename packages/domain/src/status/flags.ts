import { unsuperseded } from '../doses/doubled';
import type { Dose, DoseLog } from '../doses/records';
import type { Concern } from './concern';

/** A log, with the name of its drug. */
export type NamedLog = DoseLog & { name: string };

/** The gravest first: a log gets one reason. */
const OFF_PLAN = [
  { flag: 'after_stop', alert: 'taken_after_stop', what: 'after it was stopped' },
  { flag: 'withdrawn', alert: 'taken_outdated', what: 'although it was held or withdrawn' },
  { flag: 'outdated', alert: 'taken_outdated', what: 'by an outdated order' },
] as const;

export function isOffPlan({ flags }: DoseLog): boolean {
  return OFF_PLAN.some(({ flag }) => flags.includes(flag));
}

/** She took something that her plan no longer held. Time does not cure that; a person must look. */
export function offPlanConcerns(logs: readonly NamedLog[]): Concern[] {
  return unsuperseded(logs).flatMap(({ clientId, state, name, receivedAt, flags }) => {
    const fault = OFF_PLAN.find(({ flag }) => flags.includes(flag));
    if (!fault || state !== 'taken') return [];
    return {
      level: 'amber',
      reason: `Took ${name} ${fault.what}`,
      since: receivedAt,
      until: null,
      alert: fault.alert,
      cause: clientId,
    };
  });
}

/** Staff stopped a critical dose in the belief that she had not taken it, and may have ordered it again. */
export function heardLateConcerns(
  logs: readonly NamedLog[],
  doses: readonly Pick<Dose, 'id' | 'reviewedAt'>[],
): Concern[] {
  return unsuperseded(logs).flatMap(({ doseId, name, receivedAt, flags }) => {
    const reviewedAt = doses.find(({ id }) => id === doseId)?.reviewedAt;
    if (!flags.includes('heard_after_stop') || (reviewedAt && reviewedAt >= receivedAt)) return [];
    return {
      level: 'red',
      reason: `She did take ${name}, before it was stopped. Check any that is still ordered`,
      since: receivedAt,
      until: null,
      alert: 'critical_dose',
      cause: doseId,
    };
  });
}
