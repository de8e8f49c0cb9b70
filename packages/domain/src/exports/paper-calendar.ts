import type { PlanDose } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import type { Medication } from '../orders/records';
import { regimenOf } from '../orders/schedule';
import { cycleDay } from '../plans/cycles';
import type { Cycle, Plan } from '../plans/records';
import { type TimelineDay, timelineOf } from '../plans/timeline';
import { addDays, eachDate, type PlainDate, weekdayOf } from '../time/dates';
import { latest } from '../time/instants';
import { dateAt, type Zone } from '../time/zones';

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

/** An order with no end is printed at least this far ahead. */
const OPEN_ENDED_DAYS = 13;

export type CalendarDay = Omit<TimelineDay, 'notes'>;

export interface PaperCalendar {
  /** Seven days each. Empty weeks are left out, but for a single one, whose lack would go unnoticed. */
  weeks: CalendarDay[][];
  /** The doses of the trigger, which are set apart. */
  trigger: PlanDose[];
  /** The medications that have a dose on it, and have not been stopped. */
  medications: Medication[];
}

export function usualPaper(zone: Zone): Paper {
  return /^(America\/|US\/|Canada\/|Pacific\/Honolulu)/.test(zone) ? 'letter' : 'a4';
}

export function isOpenEnded({ schedule }: Medication): boolean {
  return regimenOf(schedule).endDate === null;
}

/** In a cycle with no day for a trigger, such as a natural frozen transfer, it is a critical order of one dose. */
export function isTrigger({ critical, schedule }: Medication, { anchors }: Cycle): boolean {
  const { startDate, endDate, times } = regimenOf(schedule);
  return anchors.trigger ? !!schedule.at : critical && startDate === endDate && times.length === 1;
}

/** On paper or in a calendar, a dose that she skipped or that a stop has left behind would read as one to take. */
export function isPrinted(dose: PlanDose, { medications }: Pick<Plan, 'medications'>): boolean {
  if (dose.logState === 'taken') return true;
  const isStopped = medications.some(({ id, stoppedAt }) => id === dose.medicationId && stoppedAt);
  return isOnPlan(dose) && dose.logState !== 'skipped' && !isStopped;
}

/** Two months of an order with no end would read as a plan to take it for two months. */
function lastDateOf({ schedule }: Medication, today: PlainDate): PlainDate | null {
  const { startDate, endDate } = regimenOf(schedule);
  const ahead = addDays(startDate > today ? startDate : today, OPEN_ENDED_DAYS);
  return endDate ?? latest([ahead, schedule.expectedEnd ?? null]);
}

/** Weeks start on Sunday where Letter paper is used, and on Monday elsewhere. */
function weekStartOf(date: PlainDate, paper: Paper): PlainDate {
  return addDays(date, -((weekdayOf(date) + (paper === 'letter' ? 0 : 6)) % 7));
}

export function paperCalendarOf(
  plan: Plan,
  cycle: Cycle,
  { today, paper }: { today: PlainDate; paper: Paper },
): PaperCalendar {
  const doses = plan.doses.filter((dose) => dose.cycleId === cycle.id && isPrinted(dose, plan));
  const days = new Map(
    timelineOf({ ...plan, doses }, cycle.id)
      .filter(({ doses, events }) => doses.length + events.length > 0)
      .map((day) => [day.date, day]),
  );
  const ordered = plan.medications.filter(({ id }) => doses.some((one) => one.medicationId === id));
  const end = latest([
    today,
    ...ordered.map((medication) => lastDateOf(medication, today)),
    ...plan.events
      .filter(({ cycleId, status }) => cycleId === cycle.id && status !== 'cancelled')
      .map(({ at }) => dateAt(at, plan.timezone)),
  ]);
  const starts = new Set([...days.keys()].map((date) => weekStartOf(date, paper)));
  const triggers = new Set(ordered.filter((one) => isTrigger(one, cycle)).map(({ id }) => id));
  return {
    weeks: [...starts]
      .flatMap((start) =>
        starts.has(addDays(start, 14)) && !starts.has(addDays(start, 7))
          ? [start, addDays(start, 7)]
          : start,
      )
      .filter((start) => start <= (end ?? today))
      .map((start) =>
        eachDate(start, addDays(start, 6)).map((date) => ({
          date,
          cycleDay: cycleDay(cycle, date),
          doses: days.get(date)?.doses ?? [],
          events: days.get(date)?.events ?? [],
        })),
      ),
    trigger: doses.filter(({ medicationId }) => triggers.has(medicationId)),
    medications: ordered.filter(({ status }) => status === 'active'),
  };
}
