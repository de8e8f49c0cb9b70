import { currentTerms } from '../doses/outcome';
import type { PlanDose } from '../doses/records';
import { isAhead, isOnPlan } from '../doses/standing';
import { isOver } from '../doses/state';
import { addDays, type PlainDate } from '../time/dates';
import { addMinutes, earliest, latest } from '../time/instants';
import { dateAt, instantAt, wallClock } from '../time/zones';
import type { Moment } from './generate';
import type { Medication, Schedule } from './records';
import { editedSchedule, type Regimen, respaced, segmentsFrom } from './schedule';

export interface Edit extends Partial<Regimen> {
  /** A later date, if the edit is not to apply from now. */
  from?: PlainDate;
}

/** The schedule that an edit leaves, given her doses so far. */
export function scheduleAfter(
  { id, schedule, windowMin }: Medication,
  hers: readonly PlanDose[],
  { from, everyDays, ...changes }: Edit,
  { now, zone }: Moment,
): Schedule {
  const today = dateAt(now, zone);
  const later = from !== undefined && from > today ? from : null;
  const own = hers.filter(({ medicationId }) => medicationId === id);
  const doses = own.filter(({ date }) => date >= today);
  const former = doses.map((dose) => ({
    date: dose.date,
    slot: dose.slot,
    time: wallClock(currentTerms(dose).scheduledAt, zone).time,
  }));
  // A new amount also reaches last night's dose while it is open.
  const open = own.filter((dose) => isOnPlan(dose) && !isOver(dose, now)).map(({ date }) => date);
  const edited = editedSchedule(
    schedule,
    changes,
    later ?? earliest([...open, today]) ?? today,
    former,
  );
  const ahead = segmentsFrom(edited, later ?? today);
  if (!everyDays || ahead.every(({ every }) => (every?.days ?? 1) === everyDays)) return edited;
  const behind = doses.filter((dose) => isOnPlan(dose) && !isAhead(dose, now));
  const hasTimeLeft = ahead[0]?.amounts.some(
    ({ time }) => !isOver({ dueUntil: addMinutes(instantAt(today, time, zone), windowMin) }, now),
  );
  const first = later ?? (hasTimeLeft ? today : addDays(today, 1));
  return respaced(edited, everyDays, first, latest(behind.map(({ date }) => date)));
}
