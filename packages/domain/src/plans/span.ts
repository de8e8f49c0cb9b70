import { daysBetween, type PlainDate } from '../time/dates';

const FURTHEST_DAYS = 3 * 365;

/** Within three years of today. A mistyped year would stretch her timeline over decades. */
export function isNear(date: PlainDate, today: PlainDate): boolean {
  return Math.abs(daysBetween(today, date)) <= FURTHEST_DAYS;
}
