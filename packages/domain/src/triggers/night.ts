import type { Plan } from '../plans/records';
import { addDays, type PlainDate } from '../time/dates';
import { addMinutes, HOUR_MIN, type Instant } from '../time/instants';
import { instantAt, wallClock, type Zone } from '../time/zones';

const NIGHT_ENDS = '06:00';

/** In elapsed hours, so a clock change in between moves the wall time and not the gap. */
export function triggerAt(retrievalAt: Instant, hoursBefore: number): Instant {
  return addMinutes(retrievalAt, -Math.round(hoursBefore * HOUR_MIN));
}

export function hoursApart(from: Instant, to: Instant): number {
  return Number(((Date.parse(to) - Date.parse(from)) / 3_600_000).toFixed(2));
}

/** The day whose evening or night this is: 00:30 on Tuesday belongs to Monday. */
export function nightOf(at: Instant, zone: Zone): PlainDate {
  const { date, time } = wallClock(at, zone);
  return time < NIGHT_ENDS ? addDays(date, -1) : date;
}

/** From the morning of that day to the next. */
export function spanOfNight(date: PlainDate, zone: Zone): { from: Instant; before: Instant } {
  return {
    from: instantAt(date, NIGHT_ENDS, zone),
    before: instantAt(addDays(date, 1), NIGHT_ENDS, zone),
  };
}

/** Hours from the true time: an hour off, morning for evening, and the wrong night. */
const MISTAKES = [
  [0, 1, 12, 24],
  [-1, 0, 12, 24],
  [-12, -1, 0, 24],
] as const;

/** The true time among its usual mistakes, in order, and not always in the same place. A repeat dose is no mistake. */
export function timesToPickFrom(at: Instant, repeats: readonly Instant[] = []): Instant[] {
  const turn = Math.floor(Date.parse(at) / 1_800_000) % MISTAKES.length;
  return (MISTAKES[turn] ?? MISTAKES[0])
    .map((hours) => addMinutes(at, hours * HOUR_MIN))
    .filter((one) => !repeats.includes(one));
}

/** The date from which her phase is said. The one that holds a trigger after midnight is still its day. */
export function countedDate(
  { triggers, timezone }: Pick<Plan, 'triggers' | 'timezone'>,
  cycleId: string,
  date: PlainDate,
): PlainDate {
  const at = triggers.find((one) => one.cycleId === cycleId)?.scheduledAt;
  return at && wallClock(at, timezone).date === date ? nightOf(at, timezone) : date;
}
