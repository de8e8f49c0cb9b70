import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { addDays, eachDate } from './dates';
import { minutesBetween } from './instants';
import { instantAt, wallClock, zoneOfCity } from './zones';

const NEW_YORK = 'America/New_York';

test('a time that the clock change skips moves forward by the gap', () => {
  expect(instantAt('2027-03-14', '02:30', NEW_YORK)).toBe('2027-03-14T07:30:00.000Z');
});

test('a time that occurs twice takes the first', () => {
  expect(instantAt('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T05:30:00.000Z');
});

test("zone data is the product's own, not the host's", () => {
  expect(instantAt('2027-01-15', '08:00', 'America/Vancouver')).toBe('2027-01-15T15:00:00.000Z');
});

test('a span that ends before it starts has no dates', () => {
  expect(eachDate('2027-03-02', '2027-02-27')).toEqual([]);
  expect(eachDate('2027-02-28', '2027-03-01')).toEqual(['2027-02-28', '2027-03-01']);
});

test('in any zone a wall time reads back as itself, or later by at most the gap', () => {
  const times = fc.constantFrom('00:00', '00:30', '01:30', '02:30', '08:00', '23:30');
  fc.assert(
    fc.property(fc.constantFrom(...moment.tz.names()), fc.nat(730), times, (zone, day, time) => {
      const date = addDays('2027-01-01', day);
      const read = wallClock(instantAt(date, time, zone), zone);
      const moved = minutesBetween(`${date}T${time}Z`, `${read.date}T${read.time}Z`);
      expect([0, 30, 60, 120]).toContain(moved);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['new york', NEW_YORK],
  ['Oslo', 'Europe/Oslo'],
  ['York', 'York'],
  ['Cordoba', 'Cordoba'],
  ['Singapore', 'Singapore'],
])('the city %s is the zone %s, if it names just one', (city, zone) => {
  expect(zoneOfCity(city)).toBe(zone);
});
