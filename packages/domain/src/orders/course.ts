import type { PlanDose } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import { addDays, type PlainDate } from '../time/dates';
import type { Hold, Medication, Schedule, SlotAmount } from './records';
import { dosingDays, holdOver, regimenOf, segmentsFrom } from './schedule';

/** Far enough to find the first dose of a last step that has no end. */
const LOOK_AHEAD_DAYS = 60;

export interface CourseStep {
  /** Of its first dose. */
  date: PlainDate;
  amounts: SlotAmount[];
}

const said = (step?: CourseStep): string =>
  String(step?.amounts.flatMap(({ time, dose }) => [time, dose]));

/** An order from a date on, told by the days that have doses: each new set of amounts, and its last day if it has one. */
export function courseFrom(
  schedule: Schedule,
  from: PlainDate,
): { steps: CourseStep[]; lastDay: PlainDate | undefined } {
  const days = segmentsFrom(schedule, from).flatMap((segment) =>
    dosingDays(segment, schedule.holds, addDays(segment.from, LOOK_AHEAD_DAYS))
      .filter((date) => date >= from)
      .map((date) => ({ date, amounts: segment.amounts })),
  );
  return {
    steps: days.filter((day, index) => said(day) !== said(days[index - 1])),
    lastDay: regimenOf(schedule).endDate === null ? undefined : days.at(-1)?.date,
  };
}

/** Her doses of the same drug under other orders. No "stopped", "ended" or "on hold" may be said without them. */
export function underOtherOrders(
  { name, medicationId }: Pick<PlanDose, 'name' | 'medicationId'>,
  doses: readonly PlanDose[],
): PlanDose[] {
  return doses.filter(
    (dose) => dose.name === name && dose.medicationId !== medicationId && isOnPlan(dose),
  );
}

/** The orders that a hold takes off this day, and that go on after it. */
export function heldOn(
  { medications, doses }: { medications: readonly Medication[]; doses: readonly PlanDose[] },
  date: PlainDate,
): (Pick<Medication, 'id' | 'name'> & Pick<Hold, 'to'>)[] {
  return medications.flatMap(({ id, name, status, schedule }) => {
    const hold = holdOver(schedule, date);
    const { endDate } = regimenOf(schedule);
    if (!hold || status !== 'active' || (endDate !== null && endDate <= hold.to)) return [];
    const isGiven = underOtherOrders({ name, medicationId: id }, doses).some(
      (dose) => dose.date === date,
    );
    return isGiven ? [] : { id, name, to: hold.to };
  });
}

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
