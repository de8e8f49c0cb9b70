import type { OpeningHours } from './people';
import { addDays, weekdayOf } from './time/dates';
import type { Instant } from './time/instants';
import { dateAt, instantAt, type Zone } from './time/zones';

/** Whether the clinic is open, and until when that holds. Null if it never opens. */
export function openingAt(
  hours: OpeningHours,
  now: Instant,
  zone: Zone,
): { open: boolean; until: Instant } | null {
  for (let ahead = 0; ahead <= hours.length; ahead++) {
    const date = addDays(dateAt(now, zone), ahead);
    const day = hours[weekdayOf(date)];
    if (!day) continue;
    const opens = instantAt(date, day.opens, zone);
    const closes = instantAt(date, day.closes, zone);
    if (now < closes)
      return now < opens ? { open: false, until: opens } : { open: true, until: closes };
  }
  return null;
}
