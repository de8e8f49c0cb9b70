import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, course, medicationOf } from '../../test/orders';
import { isOnPlan } from '../doses/standing';
import { addDays, daysBetween } from '../time/dates';
import { cautionsOf } from './cautions';
import { faultsOf } from './faults';
import { scheduleOf } from './schedule';

const planned = ({ doses }) =>
  doses()
    .filter(isOnPlan)
    .map(({ date, dose }) => `${date.slice(8)}:${dose}`)
    .join(' ');

test('amounts can differ by time of day and by day', () => {
  const order = course({
    times: ['08:00', '20:00'],
    doseAt: { '20:00': 75 },
    endDate: '2027-05-12',
    steps: [{ from: '2027-05-12', dose: 50, times: ['08:00', '14:00', '20:00'] }],
  });
  expect(planned(order)).toBe('10:150 10:75 11:150 11:75 12:50 12:50 12:50');
  expect(new Set(order.doses().map(({ id }) => id)).size).toBe(7);
});

describe('every third day', () => {
  const patches = () => course({ dose: 1, everyDays: 3, endDate: '2027-05-20' });

  test('keeps its days through a change of amount', () => {
    const order = patches();
    order.edit({ dose: 2 }, at('05-11 12:00'));
    expect(planned(order)).toBe('10:1 13:2 16:2 19:2');
  });

  test('made every other day counts from her last dose', () => {
    const order = patches();
    order.edit({ everyDays: 2 }, at('05-14 07:00'));
    expect(planned(order)).toBe('10:1 13:1 15:1 17:1 19:1');
  });

  test('counts from a new start date', () => {
    const order = patches();
    order.edit({ startDate: '2027-05-12' }, at('05-09 07:00'));
    expect(planned(order)).toBe('12:1 15:1 18:1');
  });

  test('any interval holds across edits and a clock change', () => {
    const edits = fc.array(fc.record({ day: fc.nat(20), dose: fc.integer({ min: 1, max: 3 }) }));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 7 }), edits, (everyDays, changes) => {
        const order = course({ everyDays, startDate: '2027-03-01', endDate: '2027-03-28' });
        for (const { day, dose } of changes)
          order.edit({ dose }, at('02-28 12:00'), addDays('2027-03-01', day));
        const days = order
          .doses()
          .filter(isOnPlan)
          .map(({ date }) => daysBetween('2027-03-01', date));
        expect(days).toEqual([...Array(28).keys()].filter((day) => day % everyDays === 0));
      }),
    );
  });
});

test('a hold withdraws its days, outlasts a change of amount, and can be lifted', () => {
  const order = course();
  order.edit({ holds: [{ from: '2027-05-11', to: '2027-05-13' }] }, at('05-11 07:00'));
  order.edit({ dose: 75 }, at('05-11 07:30'));
  expect(planned(order)).toBe('10:150 14:75 15:75');
  order.edit({ holds: [] }, at('05-12 12:00'));
  expect(planned(order)).toBe('10:150 13:75 14:75 15:75');
});

test('an order runs past its expected end until it is given one', () => {
  const open = scheduleOf({ dose: 150, times: ['08:00'], startDate: '2027-05-10', endDate: null });
  const order = course({ schedule: { ...open, expectedEnd: '2027-05-19' } });
  expect(order.doses().at(-1).date).toBe('2027-05-19');
  order.revise({}, at('05-21 00:00'));
  expect(order.doses().at(-1).date).toBe('2027-05-24');
});

test('what to draw follows the amount, and a dose taken keeps its own', () => {
  const order = course({ dose: 1, concentration: { dose: 1, draw: 20, drawUnit: 'marks' } });
  order.log(order.doses()[0], at('05-10 08:00'));
  order.edit({ dose: 0.5 }, at('05-10 08:30'));
  expect(
    order
      .doses()
      .slice(0, 2)
      .map(({ draw }) => draw),
  ).toEqual([20, 10]);
});

test.each([
  [{ doseAt: { '09:00': 1 } }, 'doseAt'],
  [{ steps: [{ from: '2027-05-10', dose: 1, times: ['08:00'] }] }, 'steps'],
  [{ steps: [{ from: '2027-05-16', dose: 1, times: ['08:00'] }] }, 'steps'],
  [{ holds: [{ from: '2027-05-12', to: '2027-05-11' }] }, 'holds'],
  [{ method: 'nasal' }, 'method'],
])('%j is refused at %s', (fields, field) => {
  const order = { dose: 1, times: ['08:00'], startDate: '2027-05-10', endDate: '2027-05-15' };
  expect(faultsOf({ ...order, route: 'injection', ...fields })).toMatchObject([{ field }]);
});

describe('staff must confirm', () => {
  const today = '2027-05-10';
  const asked = (order, hers = [], replaces?) =>
    cautionsOf(medicationOf(order), hers, today, replaces);

  test.each([
    ['Gonal-f', 1500, 'IU'],
    ['Gonal-f', 22.5, 'IU'],
    ['Ganirelix', 250, 'mg'],
    ['Ganirelix', 25, 'mcg'],
    ['Cetrotide', 2.5, 'mg'],
    ['Endometrin', 10, 'mg'],
    ['Pregnyl', 100_000, 'units'],
  ])('%s %d %s, ten times off the usual', (name, dose, unit) => {
    expect(asked({ name, dose, unit })).toEqual([expect.stringContaining('ten times off')]);
  });

  test.each([
    ['Gonal-f', 450, 'IU'],
    ['Ganirelix', 0.25, 'mg'],
    ['Ganirelix', 250, 'mcg'],
    ['Leuprolide, microdose', 40, 'mcg'],
    ['Progesterone in oil', 1, 'mL'],
    ['Vitamin D', 4000, 'IU'],
  ])('nothing about %s %d %s', (name, dose, unit) => {
    expect(asked({ name, dose, unit })).toEqual([]);
  });

  test('ten times off the last amount, of any drug, and not nine', () => {
    const last = medicationOf({ name: 'Vitamin D', dose: 400 });
    expect(asked({ name: 'Vitamin D', dose: 4000 }, [last], last)[0]).toContain(
      'last amount, 400 IU',
    );
    expect(asked({ name: 'Vitamin D', dose: 3600 }, [last], last)).toEqual([]);
  });

  test.each([
    [4000, 'Vitamin D 4,000 IU is at least ten times her last amount, 400 IU.'],
    [40, 'Vitamin D 40 IU is a tenth or less of her last amount, 400 IU.'],
  ])('%d after 400 says which way it is off', (dose, text) => {
    const last = medicationOf({ name: 'Vitamin D', dose: 400 });
    expect(asked({ name: 'Vitamin D', dose }, [last], last)).toEqual([text]);
  });

  test('a depot leuprolide, by code or by name', () => {
    const depot = { dose: 3.75, unit: 'mg' };
    expect(asked({ ...depot, name: 'Lupron', rxcui: '1115459' })[0]).toContain('is a depot');
    expect(asked({ ...depot, name: 'leuprolide depot' })[0]).toContain('is a depot');
    expect(asked({ name: 'Leuprolide', dose: 1, unit: 'mg' })).toEqual([]);
  });

  test('a second order for the same drug under another brand, unless the first has ended', () => {
    const hers = [medicationOf()];
    expect(asked({ name: 'Follistim' }, hers)).toEqual([expect.stringContaining('already has')]);
    expect(asked({ name: 'Follistim', startDate: '2027-05-16', endDate: null }, hers)).toEqual([]);
    expect(asked({ name: 'Menopur' }, hers)).toEqual([]);
  });
});
