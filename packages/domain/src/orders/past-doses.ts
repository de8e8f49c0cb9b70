import type { PlanDose } from '../doses/records';
import { isOver } from '../doses/state';
import { addMinutes, type Instant, minutesBetween } from '../time/instants';
import { dateAt } from '../time/zones';
import { dosesOf, type Moment, occasionsOf } from './generate';
import type { Medication, Order } from './records';

/** What to do with times of a new order whose windows are already over. */
export const PAST_DOSE_CHOICES = ['now', 'next', 'keep'] as const;
export type PastDoseChoice = (typeof PAST_DOSE_CHOICES)[number];

const LEAST_CATCH_UP_MIN = 30;

export interface PastDoses {
  count: number;
  /** Today's latest such time, which `now` gives a dose. Null if all were on earlier days. */
  latestToday: Instant | null;
  nextAt: Instant | null;
  /** From now to the next dose. */
  gapMin: number | null;
  /** Taking one now could do harm, so nobody may assume it. */
  mustAsk: boolean;
}

/** Null when no window of the order is over. */
export function pastDosesOf(
  order: Pick<Order, 'schedule' | 'windowMin' | 'critical'>,
  moment: Moment,
): PastDoses | null {
  const { now, zone } = moment;
  const occasions = occasionsOf(order.schedule, moment);
  const past = occasions.filter(({ scheduledAt }) =>
    isOver({ dueUntil: addMinutes(scheduledAt, order.windowMin) }, now),
  );
  const last = past.at(-1);
  if (!last) return null;
  const latestToday = last.date === dateAt(now, zone) ? last.scheduledAt : null;
  const nextAt = occasions[past.length]?.scheduledAt ?? null;
  const gapMin = nextAt === null ? null : minutesBetween(now, nextAt);
  const crowded =
    latestToday !== null &&
    nextAt !== null &&
    minutesBetween(now, nextAt) < minutesBetween(latestToday, nextAt) / 2;
  return { count: past.length, latestToday, nextAt, gapMin, mustAsk: order.critical || crowded };
}

/** Today's latest dose whose window is over, made due again from now. */
export function catchUpDose(doses: PlanDose[], { now, zone }: Moment): PlanDose | undefined {
  const late = doses.findLast((dose) => isOver(dose, now) && dose.date === dateAt(now, zone));
  return (
    late && { ...late, dueUntil: addMinutes(now, Math.max(late.windowMin, LEAST_CATCH_UP_MIN)) }
  );
}

export function firstDoses(
  medication: Medication,
  choice: PastDoseChoice,
  moment: Moment,
): PlanDose[] {
  const doses = dosesOf(medication, moment);
  if (choice === 'keep') return doses;
  const late = choice === 'now' && catchUpDose(doses, moment);
  return [...(late ? [late] : []), ...doses.filter((dose) => !isOver(dose, moment.now))];
}
