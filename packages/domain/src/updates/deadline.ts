import type { Moment } from '../orders/generate';
import type { OpeningHours } from '../people';
import { weekdayOf } from '../time/dates';
import { addMinutes, HOUR_MIN, type Instant } from '../time/instants';
import { dateAt, instantAt } from '../time/zones';

const BEFORE_CLOSING_MIN = 30;
const LEAST_TIME_MIN = 15;

/** While there is still time, and somebody at the clinic, to phone her before this dose. */
export function deadlineOf(
  dose: Instant,
  hours: OpeningHours | null,
  { now, zone }: Moment,
): Instant {
  const date = dateAt(dose, zone);
  const closes = hours?.[weekdayOf(date)]?.closes;
  const beforeDose = addMinutes(dose, -HOUR_MIN);
  const beforeClosing = closes
    ? addMinutes(instantAt(date, closes, zone), -BEFORE_CLOSING_MIN)
    : beforeDose;
  const wanted = beforeClosing < beforeDose ? beforeClosing : beforeDose;
  const soonest = addMinutes(now, LEAST_TIME_MIN);
  return wanted < soonest ? soonest : wanted;
}
