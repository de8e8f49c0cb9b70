import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import { dateColumnOf } from './dates';

const TODAY = '2027-05-10';
const read = (cells, chosen?) => cells.map(dateColumnOf(cells, TODAY, chosen).read);

test.each([
  '1990-03-17',
  '1990/3/17',
  '19900317',
  '17.03.1990',
  '3/17/90',
  '17-Mar-90',
  'March 17th, 1990',
  '17 de marzo de 1990',
  '1990-03-17T00:00:00Z',
  '3/17/1990 12:00:00 AM',
  '32949',
])('%s is 17 March 1990', (cell) => {
  expect(read([cell])).toEqual([{ value: '1990-03-17' }]);
});

test.each(['1990-02-30', '31/31/1990', '2027-05-11', '1990', '17 Smarch 1990', '3/17/990'])(
  '%s is no date',
  (cell) => expect(read([cell])[0]).toHaveProperty('problem'),
);

test('one clear date settles the whole column', () => {
  expect(read(['03/04/1990', '13/04/1990'])[0]).toEqual({ value: '1990-04-03' });
  expect(read(['03/04/1990', '04/13/1990'])[0]).toEqual({ value: '1990-03-04' });
});

test('a reading that lies ahead does not fit', () => {
  expect(read(['05/10/2027'])).toEqual([{ value: TODAY }]);
});

test('a day that equals its month needs no order', () => {
  expect(dateColumnOf(['04/04/1990'], TODAY).unsettled).toBeNull();
});

test('a column in both orders is asked about, and the answer refuses the other', () => {
  const mixed = ['13/04/1990', '04/13/1990'];
  expect(dateColumnOf(mixed, TODAY).unsettled).toBe('13/04/1990');
  expect(read(mixed, 'dayFirst')).toEqual([
    { value: '1990-04-13' },
    { problem: expect.any(String) },
  ]);
});

test('a column in one order is read rightly or not at all', () => {
  const dates = fc.array(fc.integer({ min: 0, max: 20_000 }).map((back) => addDays(TODAY, -back)));
  fc.assert(
    fc.property(dates, fc.constantFrom('$3/$2/$1', '$2/$3/$1'), (all, form) => {
      const readings = read(all.map((date) => date.replace(/(\d+)-(\d+)-(\d+)/, form)));
      readings.forEach(({ value }, index) => expect([all[index], null]).toContain(value));
    }),
  );
});
