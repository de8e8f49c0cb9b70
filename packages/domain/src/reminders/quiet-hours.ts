import type { Preferences } from '../people';
import { addDays } from '../time/dates';
import type { Instant } from '../time/instants';
import { instantAt, wallClock, type Zone } from '../time/zones';

/** The end of the quiet hours that `at` falls in, or `at` itself. `zone` is her own. */
export function afterQuietHours(
  at: Instant,
  { quietStart, quietEnd }: Pick<Preferences, 'quietStart' | 'quietEnd'>,
  zone: Zone,
): Instant {
  if (quietStart === null || quietEnd === null) return at;
  const { date, time } = wallClock(at, zone);
  const begun = time >= quietStart;
  const unended = time < quietEnd;
  if (!(quietStart <= quietEnd ? begun && unended : begun || unended)) return at;
  const end = instantAt(unended ? date : addDays(date, 1), quietEnd, zone);
  // In an hour that a clock change repeats, the end may already have come once.
  return end > at ? end : at;
}
