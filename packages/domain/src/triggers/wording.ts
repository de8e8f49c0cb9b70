import { addDays, daysBetween, type PlainDate, weekdayOf } from '../time/dates';
import type { Instant } from '../time/instants';
import { wallClock, type WallTime, type Zone } from '../time/zones';
import { catalogue, type Language } from '../wording';
import { nightOf } from './night';

const EVENING = '17:00';

/** By days from now. */
type Near = Record<number, string>;

const wording = catalogue<{
  weekdays: string[];
  night: Near;
  day: Near;
  into: (one: string, next: string) => string;
}>({
  en: {
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    night: { '-1': 'last night', 0: 'tonight', 1: 'tomorrow night' },
    day: { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' },
    into: (one, next) => `${one} into ${next}`,
  },
  es: {
    weekdays: ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'],
    night: { '-1': 'anoche', 0: 'esta noche', 1: 'mañana por la noche' },
    day: { '-1': 'ayer', 0: 'hoy', 1: 'mañana' },
    into: (one, next) => `del ${one} al ${next}`,
  },
});

export interface Reader {
  language: Language;
  zone: Zone;
  date: (date: PlainDate) => string;
  wallTime: (time: WallTime) => string;
}

/** "tonight, Monday into Tuesday, 00:30": a time after midnight names both of its days. */
export function triggerTimeText(at: Instant, now: Instant, reader: Reader): string {
  const { zone, language } = reader;
  const words = wording[language];
  const { date, time } = wallClock(at, zone);
  const night = nightOf(at, zone);
  const weekday = (day: PlainDate): string => words.weekdays[weekdayOf(day)] ?? '';
  const days =
    night === date ? weekday(date) : words.into(weekday(night), weekday(addDays(night, 1)));

  const today = wallClock(now, zone).date;
  const thisNight = nightOf(now, zone);
  const atNight = night !== date || time >= EVENING;
  // In the small hours "tonight" is the night that she is in, and "tomorrow night" could mean either.
  const near = !atNight
    ? words.day[daysBetween(today, date)]
    : today === thisNight || night === thisNight
      ? words.night[daysBetween(thisNight, night)]
      : undefined;
  const clock = reader.wallTime(time);
  if (near) return `${near}, ${days}, ${clock}`;
  return night === date
    ? `${reader.date(date)}, ${clock}`
    : `${days} (${reader.date(date)}), ${clock}`;
}
