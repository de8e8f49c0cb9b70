import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, ZONE } from '../../test/orders';
import { dosesOf } from '../orders/generate';
import { addMinutes, minutesBetween } from '../time/instants';
import { injectionsOf } from './injections';
import { nightOf, timesToPickFrom, triggerAt } from './night';
import { triggerTimeText } from './wording';

const reader = {
  language: 'en',
  zone: ZONE,
  date: (date) => date.slice(5),
  wallTime: (time) => time,
};
const say = (time, now) => triggerTimeText(at(time), at(now), reader);

test('the hours are elapsed hours, across either clock change', () => {
  expect(triggerAt(at('05-12 09:30'), 36)).toBe(at('05-10 21:30'));
  expect(triggerAt(at('03-15 09:30'), 36)).toBe(at('03-13 20:30'));
  expect(triggerAt(at('11-08 09:30'), 35.5)).toBe(at('11-06 23:00'));
});

test('a trigger in the hour that occurs twice is the second where that is the right one', () => {
  const scheduledAt = triggerAt(at('11-08 13:30'), 36);
  const [order] = injectionsOf(
    [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }],
    scheduledAt,
    15,
    ZONE,
  );
  const medication = { ...order, id: '00000000-0000-4000-8000-000000000001' };
  expect(dosesOf(medication, { now: at('11-06 12:00'), zone: ZONE })).toMatchObject([
    { scheduledAt: '2027-11-07T06:30:00.000Z', critical: true, windowMin: 15 },
  ]);
});

test('a night lasts until 06:00', () => {
  expect(
    ['05-11 00:00', '05-11 05:59', '05-11 06:00'].map((time) => nightOf(at(time), ZONE)),
  ).toEqual(['2027-05-10', '2027-05-10', '2027-05-11']);
});

// 10 May 2027 is a Monday.
test.each([
  ['05-11 00:30', '05-10 15:00', 'tonight, Monday into Tuesday, 00:30'],
  ['05-11 00:30', '05-11 00:10', 'tonight, Monday into Tuesday, 00:30'],
  ['05-11 00:30', '05-09 15:00', 'tomorrow night, Monday into Tuesday, 00:30'],
  ['05-11 00:30', '05-10 00:20', 'Monday into Tuesday (05-11), 00:30'],
  ['05-11 00:30', '05-07 15:00', 'Monday into Tuesday (05-11), 00:30'],
  ['05-11 00:30', '05-11 07:00', 'last night, Monday into Tuesday, 00:30'],
  ['05-10 21:30', '05-10 15:00', 'tonight, Monday, 21:30'],
  ['05-10 21:30', '05-10 01:00', '05-10, 21:30'],
  ['05-11 09:30', '05-10 22:00', 'tomorrow, Tuesday, 09:30'],
])('%s, read at %s, is "%s"', (time, now, text) => {
  expect(say(time, now)).toBe(text);
});

test('she picks from four times that read differently, one of them right', () => {
  fc.assert(
    fc.property(fc.nat(4 * 24 * 12), fc.nat(48 * 60), (steps, lead) => {
      const scheduledAt = addMinutes(at('05-10 00:00'), steps * 5);
      const times = timesToPickFrom(scheduledAt);
      const texts = times.map((time) =>
        triggerTimeText(time, addMinutes(scheduledAt, -lead), reader),
      );
      expect(new Set(texts).size).toBe(4);
      expect(times.filter((time) => minutesBetween(time, scheduledAt) === 0)).toHaveLength(1);
    }),
  );
});

test('a repeat dose is never offered as a wrong time', () => {
  const [first, repeat] = ['2027-05-11T01:30:00.000Z', '2027-05-11T13:30:00.000Z'];
  expect(timesToPickFrom(first)).toContain(repeat);
  expect(timesToPickFrom(first, [repeat])).toEqual(
    timesToPickFrom(first).filter((one) => one !== repeat),
  );
});
