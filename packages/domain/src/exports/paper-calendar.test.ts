import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { course, medicationOf } from '../../test/orders';
import { doseOf, may } from '../../test/records';
import { isPrinted, isTrigger, paperCalendarOf, usualPaper } from './paper-calendar';

const cycle = { id: 'cycle', startDate: '2027-05-10', closedAs: null, anchors: {} };

function printed(orders, { paper = 'a4', events = [] } = {}) {
  const fields = orders.map((order) => ({ id: randomUUID(), ...order }));
  const doses = fields.flatMap((order) => course(order, { now: may('10 00:00') }).doses());
  const plan = {
    timezone: 'UTC',
    cycles: [cycle],
    medications: fields.map(medicationOf),
    doses,
    events,
    notes: [],
  };
  return paperCalendarOf(plan, cycle, { today: '2027-05-10', paper });
}
const starts = ({ weeks }) => weeks.map(([{ date }]) => date.slice(5));

test('weeks start on Monday, or on Sunday where Letter paper is usual', () => {
  expect(['America/Denver', 'Europe/London', 'x/America/'].map(usualPaper)).toEqual([
    'letter',
    'a4',
    'a4',
  ]);
  expect([starts(printed([{}])), starts(printed([{}], { paper: 'letter' }))]).toEqual([
    ['05-10'],
    ['05-09'],
  ]);
  expect(printed([{}]).weeks[0].slice(5)).toMatchObject([
    { cycleDay: 6, doses: [{ name: 'Gonal-f' }] },
    { date: '2027-05-16', doses: [], events: [] },
  ]);
});

test('an order with no end is printed for two weeks, or up to her last visit', () => {
  const visit = { cycleId: 'cycle', status: 'scheduled', at: may('31 08:00') };
  const open = (fields, ...events) => printed([{ endDate: null, ...fields }], { events });
  expect(
    starts(open({}, { ...visit, status: 'cancelled' }, { ...visit, cycleId: 'other' })),
  ).toEqual(['05-10', '05-17']);
  expect(starts(open({ startDate: '2027-05-24' }))).toEqual(['05-24', '05-31']);
  expect(open({}, visit).weeks[3][0].events).toEqual([visit]);
  expect(starts(printed([{}], { events: [visit] }))).toEqual(['05-10', '05-31']);
  expect(starts(printed([{}], { events: [{ ...visit, at: may('24 08:00') }] }))).toEqual([
    '05-10',
    '05-17',
    '05-24',
  ]);
});

test('a trigger is a critical order of one dose, and a stopped or foreign drug is not listed', () => {
  const once = { endDate: '2027-05-10' };
  const { trigger, medications } = printed([
    ...[
      { ...once, name: 'Ovidrel', critical: true },
      once,
      { critical: true },
      { ...once, critical: true, times: ['08:00', '20:00'] },
    ],
    ...[{ cycleId: 'other' }, { status: 'stopped' }],
  ]);
  expect([trigger.map(({ name }) => name), medications.length]).toEqual([['Ovidrel'], 4]);
});

test('where the cycle has a day for its trigger, no other critical dose is taken for it', () => {
  const once = medicationOf({ critical: true, endDate: '2027-05-10' });
  const ordered = { ...once, schedule: { ...once.schedule, at: may('10 21:00') } };
  const stimulated = { ...cycle, anchors: { trigger: { date: '2027-05-20', estimated: true } } };
  expect([once, ordered].map((one) => isTrigger(one, stimulated))).toEqual([false, true]);
});

test.each([
  [{ logState: 'due' }, null, true],
  [{ logState: 'skipped' }, null, false],
  [{ logState: 'due', withdrawnAt: may('10 07:00') }, null, false],
  [{ logState: 'due' }, may('10 23:00'), false],
  [{ logState: 'taken' }, may('10 23:00'), true],
])('a dose %j of an order stopped at %s is printed: %s', (fields, stoppedAt, printed) => {
  const medications = [
    { id: 'other', stoppedAt: may('09 12:00') },
    { id: 'fsh', stoppedAt },
  ];
  expect(isPrinted(doseOf('10 21:00', fields), { medications })).toBe(printed);
});
