import { currentTerms } from '../doses/outcome';
import type { PlanDose } from '../doses/records';
import { isAhead, isOnPlan } from '../doses/standing';
import { addDays, type PlainDate } from '../time/dates';
import { latest } from '../time/instants';
import { dateAt, wallClock } from '../time/zones';
import type { Moment } from './generate';
import type { Medication, Schedule } from './records';
import { editedSchedule, type Regimen, respaced } from './schedule';

export interface Edit extends Partial<Regimen> {
  /** A later date, if the edit is not to apply from now. */
  from?: PlainDate;
}

/** The schedule that an edit leaves, given her doses so far. */
export function scheduleAfter(
  { id, schedule }: Medication,
  hers: readonly PlanDose[],
  { from, everyDays, ...changes }: Edit,
  { now, zone }: Moment,
): Schedule {
  const today = dateAt(now, zone);
  const later = from !== undefined && from > today ? from : null;
  const doses = hers.filter(({ medicationId, date }) => medicationId === id && date >= today);
  const former = doses.map((dose) => ({
    date: dose.date,
    slot: dose.slot,
    time: wallClock(currentTerms(dose).scheduledAt, zone).time,
  }));
  // From yesterday, so that a new amount also reaches last night's dose while it is open.
  const edited = editedSchedule(schedule, changes, later ?? addDays(today, -1), former);
  if (!everyDays) return edited;
  const behind = doses.filter((dose) => isOnPlan(dose) && !isAhead(dose, now));
  return respaced(edited, everyDays, later ?? today, latest(behind.map(({ date }) => date)));
}
