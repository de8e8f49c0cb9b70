import { expect, test } from 'vitest';
import { at, course, medicationOf } from '../../test/orders';
import { doseOf, may } from '../../test/records';
import { courseFrom, differentLastTime, heldOn } from './course';
import { respaced, scheduleOf } from './schedule';

const day = (date) => `2027-05-${date}`;
const order = { dose: 4, times: ['20:00'], startDate: day(10), endDate: day(21) };
const step = (from, dose) => ({ from: day(from), dose, times: ['20:00'] });
function told(schedule, from = 10) {
  const { steps, lastDay } = courseFrom(schedule, day(from));
  return [
    ...steps.map(({ date, amounts }) => `${date.slice(8)}: ${amounts[0].dose}`),
    lastDay?.slice(8),
  ];
}

test('a course names only days that have a dose', () => {
  expect([
    told(scheduleOf({ ...order, everyDays: 3, steps: [step(14, 6)] })),
    told(
      scheduleOf({
        ...order,
        endDate: null,
        steps: [step(14, 6)],
        holds: [{ from: day(14), to: day(15) }],
      }),
      11,
    ),
    told(respaced(scheduleOf(order), 3, day(13), null)),
  ]).toEqual([
    ['10: 4', '16: 6', '19'],
    ['11: 4', '16: 6', undefined],
    ['10: 4', '21'],
  ]);
});

test('a drug is on hold if it goes on afterwards, unless another order gives it that day', () => {
  const holds = [{ from: day(10), to: day(20) }];
  const medication = medicationOf({ id: 'held', name: 'Gonal-f', endDate: day(21), holds });
  const ended = medicationOf({ endDate: day(20), holds }).schedule;
  const held = (date, doses = [], fields = {}) =>
    heldOn({ medications: [{ ...medication, ...fields }], doses }, day(date));
  const others = [
    doseOf('12 08:00', { medicationId: 'held' }),
    doseOf('12 09:00', { name: 'Menopur' }),
    doseOf('12 10:00', { withdrawnAt: may('10 08:00') }),
    doseOf('11 08:00'),
  ];
  expect(held(12, others)).toEqual([{ id: 'held', name: 'Gonal-f', to: day(20) }]);
  expect(
    [
      held('09'),
      held(21),
      held(12, [], { schedule: ended }),
      held(12, [doseOf('12 08:00')]),
      held(12, [], { status: 'stopped' }),
    ].flat(),
  ).toEqual([]);
});

test('a new amount is pointed out at its first dose alone', () => {
  const order = course({ times: ['08:00', '20:00'], doseAt: { '20:00': 75 } });
  order.edit({ doseAt: { '08:00': 100 } }, at('05-10 12:00'));
  const doses = order.doses().slice(0, 5);
  expect(doses.map((dose) => differentLastTime(dose, doses)?.dose ?? null)).toEqual([
    null,
    null,
    150,
    null,
    null,
  ]);
});
