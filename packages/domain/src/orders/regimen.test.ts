import { expect, test } from 'vitest';
import { LANGUAGES } from '../wording';
import { faultsOf } from './faults';
import { editedSchedule, isFinished, regimenOf, scheduleOf, segmentsFrom } from './schedule';
import { orderWording } from './wording';

const date = (day) => `2027-05-${day}`;
const usual = { dose: 1, times: ['08:00', '20:00'], startDate: date(10), endDate: date(20) };
const step = (day, fields = {}) => ({ from: date(day), dose: day, times: ['08:00'], ...fields });

test('a schedule reads back as it was given', () => {
  for (const regimen of [usual, { ...usual, doseAt: { '20:00': 2 }, everyDays: 3 }])
    expect(regimenOf(scheduleOf(regimen))).toEqual(regimen);
  expect(regimenOf(scheduleOf({ ...usual, everyDays: 1 }))).toEqual(usual);
  expect(() => regimenOf({ segments: [] })).toThrow('at least one segment');
});

test('it knows which of its amounts are still to come, and when it is over', () => {
  const schedule = scheduleOf({ ...usual, steps: [step(12), step(14)] });
  expect(
    [11, 12, 25].map((day) =>
      segmentsFrom(schedule, date(day)).map(({ amounts }) => amounts[0].dose),
    ),
  ).toEqual([[1, 12, 14], [12, 14], [14]]);
  expect([21, 22].map((day) => isFinished(schedule, date(day)))).toEqual([false, true]);

  const open = { ...scheduleOf({ ...usual, endDate: null }), expectedEnd: date(20) };
  expect(
    [{ dose: 2 }, { endDate: date(19) }].map(
      (changes) => editedSchedule(open, changes, date(12)).expectedEnd,
    ),
  ).toEqual([date(20), undefined]);
});

test.each([
  [
    {
      steps: [step(11), step(20)],
      doseAt: { '20:00': 2 },
      holds: [{ from: date(12), to: date(12) }],
      method: 'subcutaneous',
    },
    null,
  ],
  [{ doseAt: { '20:00': 2, '21:00': 2 } }, 'doseAt: Give amounts only for the times of the order'],
  [
    { steps: [step(11), step(12, { doseAt: { '20:00': 2 } })] },
    'steps: Give amounts only for the times of the step',
  ],
  [
    { steps: [step(11), step(11)] },
    'steps: Each change must come after the start and after the change before it',
  ],
  [{ steps: [step(11), step(21)] }, 'steps: The order ends before this change'],
  [
    {
      holds: [
        { from: date(11), to: date(11) },
        { from: date(13), to: date(12) },
      ],
    },
    'holds: A hold ends before it starts',
  ],
  [{ method: 'patch' }, 'method: This does not go with the route'],
])('an order with %j', (fields, fault) => {
  expect(
    faultsOf({ ...usual, route: 'injection', ...fields }).map(
      ({ field, message }) => `${field}: ${message}`,
    ),
  ).toEqual(fault ? [fault] : []);
});

test('one vial, tablet or spray is said in the singular', () => {
  const nouns = (one) =>
    LANGUAGES.flatMap((language) =>
      ['vials', 'tablets', 'sprays'].map((unit) =>
        orderWording[language].draw[unit]('', one).split(' ').at(-1),
      ),
    ).join(' ');
  expect([nouns(true), nouns(false)]).toEqual([
    'vial tablet spray vial comprimido pulverización',
    'vials tablets sprays viales comprimidos pulverizaciones',
  ]);
});
