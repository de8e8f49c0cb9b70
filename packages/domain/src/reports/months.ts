import { addDays, type PlainDate } from '../time/dates';

/** The first day of each of the last `count` months, this one included, and then of the next. */
export function monthStarts(today: PlainDate, count: number): PlainDate[] {
  const firstOf = (date: PlainDate): PlainDate => `${date.slice(0, 8)}01`;
  let start = firstOf(addDays(firstOf(today), 31));
  const starts = [start];
  while (starts.length <= count) starts.unshift((start = firstOf(addDays(start, -1))));
  return starts;
}
