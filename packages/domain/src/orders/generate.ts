import { v5 as uuidFromName } from 'uuid';
import { UNLOGGED } from '../doses/outcome';
import type { PlanDose } from '../doses/records';
import { addDays, eachDate, type PlainDate } from '../time/dates';
import { addMinutes, type Instant } from '../time/instants';
import { dateAt, instantAt, type WallTime, wallClock, type Zone } from '../time/zones';
import type { Medication, Schedule } from './records';
import { regimenOf } from './schedule';

const OPEN_ENDED_DAYS = 60;

export interface Moment {
  now: Instant;
  zone: Zone;
}

export interface Occasion {
  date: PlainDate;
  slot: number;
  time: WallTime;
  dose: number;
  scheduledAt: Instant;
}

/** Each time at which the schedule asks for a dose. With no end date, the next 60 days' worth. */
export function occasionsOf(schedule: Schedule, { now, zone }: Moment): Occasion[] {
  const [today, { startDate }] = [dateAt(now, zone), regimenOf(schedule)];
  const horizon = addDays(today > startDate ? today : startDate, OPEN_ENDED_DAYS);
  return schedule.segments.flatMap(({ from, to, amounts }) =>
    eachDate(from, to ?? horizon).flatMap((date) =>
      amounts.map((amount) => ({
        ...amount,
        date,
        scheduledAt: instantAt(date, amount.time, zone),
      })),
    ),
  );
}

/** The occasions whose time a clock change skips, for the editor to mention before saving. */
export function movedByClockChange(schedule: Schedule, moment: Moment): Occasion[] {
  return occasionsOf(schedule, moment).filter(
    ({ scheduledAt, time }) => wallClock(scheduledAt, moment.zone).time !== time,
  );
}

/** A dose's id follows from medication, date and slot, so generating again changes nothing. */
export function dosesOf(medication: Medication, moment: Moment): PlanDose[] {
  const { id, cycleId, version, name, unit, route, windowMin, critical, callToday } = medication;
  return occasionsOf(medication.schedule, moment).map(({ date, slot, dose, scheduledAt }) => ({
    id: uuidFromName(`${date}/${slot}`, id),
    medicationId: id,
    ...{ cycleId, date, slot, version, name, dose, unit, route, critical, callToday },
    ...{ scheduledAt, windowMin, dueUntil: addMinutes(scheduledAt, windowMin) },
    ...{ withdrawnAt: null, reviewedAt: null, history: [], logs: [], ...UNLOGGED },
  }));
}
