import { unsuperseded } from '../doses/doubled';
import type { Dose, DoseLog } from '../doses/records';
import { type Concern, newsOfDose } from './concern';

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

type Reviewed = Pick<Dose, 'id' | 'critical' | 'reviewedAt'>;

/** Staff have reviewed its critical dose since it came in. */
function isReviewed({ doseId, receivedAt }: DoseLog, doses: readonly Reviewed[]): boolean {
  return doses.some(
    ({ id, reviewedAt }) => id === doseId && !!reviewedAt && reviewedAt >= receivedAt,
  );
}

/** She took something that her plan no longer held. Time does not cure that; a person must look. */
export function offPlanConcerns(logs: readonly NamedLog[], doses: readonly Reviewed[]): Concern[] {
  return unsuperseded(logs).flatMap((log) => {
    const { clientId, state, name, receivedAt, flags } = log;
    const fault = OFF_PLAN.find(({ flag }) => flags.includes(flag));
    if (!fault || state !== 'taken' || isReviewed(log, doses)) return [];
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

/**
 * She took a critical dose that staff have stopped, and may have ordered again for another time.
 * Either the stop had not reached her, or her log had not reached them.
 */
export function stoppedCriticalConcerns(
  logs: readonly NamedLog[],
  doses: readonly Reviewed[],
): Concern[] {
  return unsuperseded(logs).flatMap((log) => {
    const { state, name, receivedAt, flags } = log;
    const dose = doses.find(({ id }) => id === log.doseId);
    const after = flags.includes('after_stop');
    if (!dose?.critical || state !== 'taken' || !(after || flags.includes('heard_after_stop')))
      return [];
    if (isReviewed(log, doses)) return [];
    return {
      level: 'red',
      reason: `She did take ${name}, ${after ? 'after' : 'before'} it was stopped. Check any that is still ordered`,
      since: receivedAt,
      until: null,
      alert: 'critical_dose',
      cause: newsOfDose(dose.id, log.clientId),
    };
  });
}
