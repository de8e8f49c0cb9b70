import type { PlanDose } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import { dosesOf, type Moment } from '../orders/generate';
import { catchUpDose } from '../orders/past-doses';
import type { Medication } from '../orders/records';
import { dosesUnder } from '../orders/revise';
import { editedSchedule, regimenOf } from '../orders/schedule';
import { addDays, type PlainDate } from '../time/dates';
import { dateAt } from '../time/zones';
import type { Ending } from './records';

export function lastDayOf(
  { takesThatDay }: Pick<Ending, 'takesThatDay'>,
  night: PlainDate,
): PlainDate {
  return takesThatDay ? night : addDays(night, -1);
}

export function endingOn(medication: Medication, endDate: PlainDate): Medication {
  const { schedule } = medication;
  return {
    ...medication,
    schedule: editedSchedule(schedule, { endDate }, regimenOf(schedule).startDate),
  };
}

/**
 * When a trigger is put off, a drug that it had ended goes on. Times that have passed by then bring no dose,
 * so this says that there is a gap, with today's dose if she could still take it now.
 */
export function gapBetween(
  before: Medication,
  longer: Medication,
  hers: readonly PlanDose[],
  moment: Moment,
): { catchUp: PlanDose | undefined } | null {
  const was = regimenOf(before.schedule).endDate;
  const given = dosesUnder(longer, hers, moment).filter(isOnPlan);
  const wanted = dosesOf(longer, moment);
  const lost = wanted.filter(
    ({ id, date }) => was !== null && date > was && !given.some((one) => one.id === id),
  );
  if (lost.length === 0) return null;
  const today = dateAt(moment.now, moment.zone);
  return {
    catchUp: given.some(({ date }) => date === today) ? undefined : catchUpDose(lost, moment),
  };
}
