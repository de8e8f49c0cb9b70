import { v5 as uuidFromName } from 'uuid';
import { UNLOGGED } from '../doses/outcome';
import type { PlanDose } from '../doses/records';
import { addDays, type PlainDate } from '../time/dates';
import { addMinutes, type Instant, latest } from '../time/instants';
import { dateAt, instantAt, type WallTime, wallClock, type Zone } from '../time/zones';
import { drawFor } from './draw';
import type { Medication, Schedule } from './records';
import { dosingDays, regimenOf } from './schedule';

const OPEN_ENDED_DAYS = 60;
/** How far ahead an order is kept once it nears or passes its expected end. */
const OVERRUN_DAYS = 3;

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

function horizonOf(schedule: Schedule, today: PlainDate): PlainDate {
  const from = latest([today, regimenOf(schedule).startDate]) ?? today;
  if (!schedule.expectedEnd) return addDays(from, OPEN_ENDED_DAYS);
  return latest([schedule.expectedEnd, addDays(from, OVERRUN_DAYS)]) ?? from;
}

/** Each time at which the schedule asks for a dose, as far ahead as one with no end is kept. */
export function occasionsOf(schedule: Schedule, { now, zone }: Moment): Occasion[] {
  const horizon = horizonOf(schedule, dateAt(now, zone));
  return schedule.segments.flatMap((segment) =>
    dosingDays(segment, schedule.holds, horizon).flatMap((date) =>
      segment.amounts.map((amount) => ({
        ...amount,
        date,
        scheduledAt: schedule.at ?? instantAt(date, amount.time, zone),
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

/**
 * A dose's id follows from medication, date and slot, so generating again changes nothing.
 * A trigger is the same dose on whichever date, so moving it can never leave her with two.
 */
export function dosesOf(medication: Medication, moment: Moment): PlanDose[] {
  const { id, cycleId, version, name, unit, route, windowMin, critical, callToday } = medication;
  const { schedule, method, concentration } = medication;
  return occasionsOf(schedule, moment).map(({ date, slot, dose, scheduledAt }) => ({
    id: uuidFromName(`${schedule.at ? 'once' : date}/${slot}`, id),
    medicationId: id,
    method,
    ...drawFor(dose, concentration),
    cycleId,
    date,
    slot,
    version,
    name,
    dose,
    unit,
    route,
    critical,
    callToday,
    scheduledAt,
    windowMin,
    dueUntil: addMinutes(scheduledAt, windowMin),
    withdrawnAt: null,
    reviewedAt: null,
    history: [],
    logs: [],
    ...UNLOGGED,
  }));
}
