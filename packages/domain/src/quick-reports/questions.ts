import { doubledLog } from '../doses/doubled';
import type { DoseLog, PlanDose } from '../doses/records';
import { isAhead } from '../doses/standing';
import type { Plan } from '../plans/records';
import type { Instant } from '../time/instants';
import type { QuickReport } from './records';

/** Whether one of them has said, since this second log came, how often the dose was given. */
export function isAnswered(second: DoseLog, reports: readonly QuickReport[]): boolean {
  return reports.some(
    ({ kind, doseId, receivedAt }) =>
      kind.startsWith('given_') && doseId === second.doseId && receivedAt >= second.receivedAt,
  );
}

/** Doses that two people logged, of which nobody has yet said whether it was given twice. */
export function askedIfTwice({
  doses,
  quickReports,
}: Pick<Plan, 'doses' | 'quickReports'>): PlanDose[] {
  return doses.filter(({ logs }) => {
    const second = doubledLog(logs);
    return second && !isAnswered(second, quickReports);
  });
}

export interface TriggerStock {
  /** The next injection of this drug. */
  dose: PlanDose;
  /** Null until she has said. */
  atHome: boolean | null;
}

/** Each drug of a trigger that is still to be injected, and whether she has it. */
export function triggerStocks(
  { triggers, doses, quickReports }: Pick<Plan, 'triggers' | 'doses' | 'quickReports'>,
  now: Instant,
): TriggerStock[] {
  return triggers.flatMap(({ medicationIds }) => {
    const injections = doses.filter(({ medicationId }) => medicationIds.includes(medicationId));
    const ahead = injections.filter((dose) => isAhead(dose, now));
    const firsts = ahead.filter((dose) => dose === ahead.find(({ name }) => name === dose.name));
    return firsts.map((dose) => {
      // An answer holds when the trigger is moved, which can give it another dose.
      const answer = quickReports.findLast(
        ({ kind, doseId }) =>
          kind.startsWith('trigger_') &&
          injections.some(({ id, name }) => id === doseId && name === dose.name),
      );
      return { dose, atHome: answer ? answer.kind === 'trigger_at_home' : null };
    });
  });
}
