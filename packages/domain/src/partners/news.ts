import type { PlanDose } from '../doses/records';
import { isAhead, isOnPlan } from '../doses/standing';
import { isOver } from '../doses/state';
import { holdOver, regimenOf } from '../orders/schedule';
import type { Plan } from '../plans/records';
import { addDays } from '../time/dates';
import { DAY_MIN, type Instant, minutesBetween } from '../time/instants';

// Her card of changes is hers to confirm. A partner reads what has changed from the doses themselves.

const firstOfEach = (doses: PlanDose[]): PlanDose[] =>
  doses.filter((dose) => doses.find(({ name }) => name === dose.name) === dose);

/** A partner who gives a drug by habit has to hear of its stop or end, but not for weeks. A hold is news while it lasts. */
const NEWS_DAYS = 2;

/** For each drug, the next dose within a day that the clinic has taken off the plan. */
export function calledOff(
  { doses, medications }: Pick<Plan, 'doses' | 'medications'>,
  now: Instant,
): PlanDose[] {
  const isNews = ({ medicationId, date, withdrawnAt }: PlanDose): boolean => {
    if (withdrawnAt === null) return false;
    if (minutesBetween(withdrawnAt, now) < NEWS_DAYS * DAY_MIN) return true;
    const order = medications.find(({ id }) => id === medicationId);
    if (order?.status !== 'active') return false;
    const { endDate } = regimenOf(order.schedule);
    return endDate !== null && date > endDate
      ? date <= addDays(endDate, NEWS_DAYS)
      : holdOver(order.schedule, date) !== undefined;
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
