// moment-timezone carries its own zone data, so no result depends on the host's or the phone's.
import moment from 'moment-timezone';
import type { PlainDate } from './dates';
import { type Instant, MINUTE_MS, toInstant } from './instants';

/** An IANA name: `America/New_York`. */
export type Zone = string;

/** A time on a wall clock: `08:00`. */
export type WallTime = string;

export function isZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** The zone that is named after this city, or else the text as it is. */
export function zoneOfCity(text: string): string {
  const city = `/${text.replaceAll(' ', '_')}`.toLowerCase();
  const zones = moment.tz.names().filter((name) => name.toLowerCase().endsWith(city));
  return zones.length === 1 && !isZone(text) ? (zones[0] ?? text) : text;
}

/** The name as the zone database spells it. */
export function canonicalZone(name: string): Zone {
  return rulesOf(name).name;
}

function rulesOf(zone: Zone): moment.MomentZone {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new RangeError(`Unknown time zone: ${zone}`);
  return rules;
}

/** A time that a clock change skips moves forward by the gap; one that occurs twice takes the first. */
export function instantAt(date: PlainDate, time: WallTime, zone: Zone): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  return toInstant(wall + rulesOf(zone).parse(wall) * MINUTE_MS);
}

export function wallClock(instant: Instant, zone: Zone): { date: PlainDate; time: WallTime } {
  const utc = Date.parse(instant);
  const wall = toInstant(utc - rulesOf(zone).utcOffset(utc) * MINUTE_MS);
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function dateAt(instant: Instant, zone: Zone): PlainDate {
  return wallClock(instant, zone).date;
}

export function startOfDay(date: PlainDate, zone: Zone): Instant {
  return instantAt(date, '00:00', zone);
}
