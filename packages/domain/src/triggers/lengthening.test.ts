import { expect, test } from 'vitest';
import { at, course, medicationOf, ZONE } from '../../test/orders';
import { endingOn, gapBetween, lastDayOf } from './lengthening';

test('a drug ends on the night of the trigger, or the day before', () => {
  expect([true, false].map((takesThatDay) => lastDayOf({ takesThatDay }, '2027-05-12'))).toEqual([
    '2027-05-12',
    '2027-05-11',
  ]);
});

test.each([
  [{}, '12', '05-12 09:00', null],
  [{}, '11', '05-12 10:00', null],
  [{ endDate: null }, '12', '05-12 10:00', null],
  [
    {},
    '12',
    '05-12 10:00',
    { catchUp: { scheduledAt: at('05-12 08:00'), dueUntil: at('05-12 11:00') } },
  ],
  [{}, '12', '05-13 10:00', { catchUp: undefined }],
  [{ times: ['08:00', '20:00'] }, '12', '05-12 10:00', { catchUp: undefined }],
])(
  '08:00 through the 11th and %j, made to last to the %sth at %s, leaves the gap %j',
  (fields, day, now, gap) => {
    const order = { endDate: '2027-05-11', ...fields };
    const doses = course(order, { now: at('05-10 00:00') }).doses();
    expect({
      gap: gapBetween(medicationOf(order), endingOn(medicationOf(order), `2027-05-${day}`), doses, {
        now: at(now),
        zone: ZONE,
      }),
    }).toMatchObject({ gap });
  },
);
