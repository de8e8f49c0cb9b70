import { expect, test } from 'vitest';
import { doseOf, may, takenDose } from '../../test/records';
import { addDays } from '../time/dates';
import { isNear } from './span';
import { timelineOf } from './timeline';
import { todayOf } from './today';

const event = (moment, fields = {}) => ({
  id: moment,
  at: may(moment),
  cycleId: 'open',
  kind: 'test',
  status: 'scheduled',
  ...fields,
});
const inOpen = (dose) => ({ cycleId: 'open', ...dose });
const ids = (records) => records.map(({ id }) => id);
const plan = {
  timezone: 'UTC',
  cycles: [
    { id: 'closed', startDate: '2027-05-01', closedAs: 'completed' },
    { id: 'open', startDate: '2027-05-10', closedAs: null },
  ],
  doses: [
    takenDose('09 08:00'),
    takenDose('09 23:30', { loggedAt: may('10 00:00') }),
    doseOf('10 20:00', { cycleId: 'closed' }),
    doseOf('10 21:00', { withdrawnAt: may('10 08:00') }),
  ].map(inOpen),
  events: [
    event('10 07:00'),
    event('10 08:00', { status: 'cancelled' }),
    event('10 09:00', { cycleId: 'closed' }),
    event('11 07:00', { kind: 'milestone' }),
    event('11 08:00'),
  ],
  notes: [inOpen({ id: 'note', date: '2027-05-07' })],
  embryoReports: [],
  outcomes: [],
};

test("Today has her open cycles' visits, tomorrow's first, and a dose that she logged after midnight", () => {
  const { doses, events, tomorrow } = todayOf(plan, may('10 06:00'));
  expect([ids(doses), ids(events), tomorrow.id]).toEqual([['09 23:30'], ['10 07:00'], '11 08:00']);
  expect(todayOf(plan, may('11 06:00')).tomorrow).toBeNull();
});

test('a timeline runs from the first day with anything to the last', () => {
  const days = (cycleId?) =>
    timelineOf(plan, cycleId).map(({ cycleDay, doses, events, notes }) => [
      cycleDay,
      ...ids([...doses, ...events, ...notes]),
    ]);
  expect(days()).toEqual([
    [null, 'note'],
    [null],
    [null, '09 08:00', '09 23:30'],
    [1, '10 20:00', '10 07:00', '10 09:00'],
    [2, '11 07:00', '11 08:00'],
  ]);
  expect([days('closed'), days('none')]).toEqual([[[10, '10 20:00', '10 09:00']], []]);
});

test("a plan's dates lie within three years", () => {
  expect(
    [-1096, -1095, 1095, 1096].map((days) => isNear(addDays('2027-05-10', days), '2027-05-10')),
  ).toEqual([false, true, true, false]);
});

test('a timeline holds out no estimate once the cycle has ended badly', () => {
  const events = [event('20 08:00', { estimated: true })];
  const last = (outcomes) => timelineOf({ ...plan, events, outcomes }).at(-1).date;
  expect([last([]), last([{ cycleId: 'open', kind: 'negative' }])]).toEqual([
    '2027-05-20',
    '2027-05-10',
  ]);
});
