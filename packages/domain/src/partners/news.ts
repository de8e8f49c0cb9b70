import type { PlanDose } from '../doses/records';
import { isAhead, isOnPlan } from '../doses/standing';
import { isOver } from '../doses/state';
import type { Plan } from '../plans/records';
import { DAY_MIN, type Instant, minutesBetween } from '../time/instants';

// Her card of changes is hers to confirm. A partner reads what has changed from the doses themselves.

/** The dose that this one follows at its time of day, if that was of another amount. */
export function differentLastTime(
  dose: PlanDose,
  doses: readonly PlanDose[],
): PlanDose | undefined {
  const last = doses.findLast(
    (one) =>
      one.medicationId === dose.medicationId &&
      one.slot === dose.slot &&
      one.date < dose.date &&
      isOnPlan(one),
  );
  return last && (last.dose !== dose.dose || last.unit !== dose.unit) ? last : undefined;
}

const firstOfEach = (doses: PlanDose[]): PlanDose[] =>
  doses.filter((dose) => doses.find(({ name }) => name === dose.name) === dose);

/** A partner who gives a drug by habit has to hear of its stop, but not for weeks. */
const STOP_IS_NEWS_MIN = 2 * DAY_MIN;

/** For each drug, the next dose within a day that the clinic has taken off the plan. */
export function calledOff(
  { doses, medications }: Pick<Plan, 'doses' | 'medications'>,
  now: Instant,
): PlanDose[] {
  const isNews = ({ medicationId }: PlanDose): boolean => {
    const stoppedAt = medications.find(({ id }) => id === medicationId)?.stoppedAt;
    return !stoppedAt || minutesBetween(stoppedAt, now) < STOP_IS_NEWS_MIN;
  };
  const near = doses.filter(
    (dose) => !isOver(dose, now) && minutesBetween(now, dose.scheduledAt) < DAY_MIN,
  );
  // "Do not give it" must never stand beside the same drug, ordered anew for the same time.
  const gone = near.filter(
    (dose) =>
      isNews(dose) &&
      !near.some(
        (one) => one.name === dose.name && one.scheduledAt === dose.scheduledAt && isOnPlan(one),
      ),
  );
  return firstOfEach(gone);
}

/** For each drug, the next critical dose that was once due at another time. */
export function movedCritical(doses: readonly PlanDose[], now: Instant): PlanDose[] {
  const moved = doses.filter(
    (dose) =>
      dose.critical &&
      isAhead(dose, now) &&
      dose.history.some(({ scheduledAt }) => scheduledAt !== dose.scheduledAt),
  );
  return firstOfEach(moved);
}
