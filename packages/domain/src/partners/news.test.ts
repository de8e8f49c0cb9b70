import { expect, test } from 'vitest';
import { at, course, medicationOf } from '../../test/orders';
import { calledOff, movedCritical } from './news';

const offAt = (order, moment, medications = []) =>
  calledOff({ doses: order.doses(), medications }, at(moment)).map(
    ({ scheduledAt }) => scheduledAt,
  );

test('a held dose is called off from a day before it until its window is over', () => {
  const order = course();
  order.edit({ holds: [{ from: '2027-05-12', to: '2027-05-12' }] }, at('05-10 12:00'));
  expect(
    ['05-11 08:00', '05-11 08:01', '05-12 09:00', '05-12 09:01'].map((now) => offAt(order, now)),
  ).toEqual([[], [at('05-12 08:00')], [at('05-12 08:00')], []]);
});

test('a stop is told by its next dose, for two days', () => {
  const order = course({ times: ['08:00', '20:00'] });
  const stoppedAt = at('05-10 12:00');
  order.stop(stoppedAt);
  const medications = [{ id: 'other' }, { id: order.doses()[0].medicationId, stoppedAt }];
  expect(
    ['05-10 12:00', '05-12 11:59', '05-12 12:00'].map((now) => offAt(order, now, medications)),
  ).toEqual([[at('05-10 20:00')], [at('05-12 20:00')], []]);
});

test('a drug that is ordered anew for the same time is not called off, and each other drug is', () => {
  const [gonal, menopur] = [course(), course({ name: 'Menopur' })];
  for (const order of [gonal, menopur]) order.stop(at('05-10 12:00'));
  const names = (anew) =>
    calledOff(
      { doses: [...gonal.doses(), ...menopur.doses(), ...anew.doses()], medications: [] },
      at('05-10 12:00'),
    ).map(({ name }) => name);
  expect(names(course({ dose: 75 }))).toEqual(['Menopur']);
  expect(names(course({ times: ['09:00'] }))).toEqual(['Gonal-f', 'Menopur']);
});

test('only a critical dose that is still ahead and has a new time has moved', () => {
  const moved = (fields, edit, now = '05-10 12:00') => {
    const order = course({ times: ['21:00'], endDate: '2027-05-10', ...fields });
    order.edit(edit, at('05-10 12:00'));
    return movedCritical(order.doses(), at(now)).map(({ scheduledAt }) => scheduledAt);
  };
  expect(moved({ critical: true }, { times: ['22:00'] })).toEqual([at('05-10 22:00')]);
  expect(moved({ critical: true }, { times: ['22:00'] }, '05-10 23:01')).toEqual([]);
  expect(moved({ critical: true }, { dose: 75 })).toEqual([]);
  expect(moved({ critical: true, endDate: null }, { times: ['22:00'] })).toHaveLength(1);
  expect(moved({}, { times: ['22:00'] })).toEqual([]);
});

test('an end that was set long before is told for two days, and a hold for as long as it lasts', () => {
  const told = (edit, now) => {
    const order = course({ endDate: null });
    order.edit(edit, at('05-10 12:00'));
    return offAt(order, now, [{ id: 'other' }, medicationOf({ endDate: null, ...edit })]).length;
  };
  const ended = { endDate: '2027-05-15' };
  const held = { holds: [{ from: '2027-05-11', to: '2027-05-25' }] };
  expect([
    told(ended, '05-17 07:00'),
    told(ended, '05-18 07:00'),
    told(held, '05-20 07:00'),
    told({ ...held, endDate: '2027-05-20' }, '05-19 07:00'),
    told({ everyDays: 2 }, '05-21 07:00'),
  ]).toEqual([1, 0, 1, 1, 0]);
});
