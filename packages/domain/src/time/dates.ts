import { DAY_MIN, MINUTE_MS, toInstant } from './instants';

/** A calendar date with no zone: `2027-03-14`. */
export type PlainDate = string;

const DAY_MS = DAY_MIN * MINUTE_MS;

export function addDays(date: PlainDate, days: number): PlainDate {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every date from one to the other, both included. */
export function eachDate(from: PlainDate, to: PlainDate): PlainDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
}

/** 0 is Sunday. */
export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

/** `9 May`, for text that is stored for staff and so cannot follow a reader's locale. */
export function dateText(date: PlainDate): string {
  return new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}
