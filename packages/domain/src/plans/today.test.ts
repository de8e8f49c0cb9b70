import { expect, test } from 'vitest';
import { at, course, ZONE } from '../../test/orders';
import { cycleDay, cycleStatus, justCancelled } from './cycles';
import { nextDoseOf, pressingNews, todayOf } from './today';

const cycle = { id: 'cycle', startDate: '2027-05-10', closedAs: null };
const times = (doses) => doses.map(({ scheduledAt }) => scheduledAt);
const today = (doses, moment) =>
  todayOf({ timezone: ZONE, cycles: [cycle], doses, events: [] }, at(moment));

test("at 00:10 last night's 23:30 is offered and logs with no warning; tonight's stays due", () => {
  const { doses, log } = course({ times: ['23:30'] });
  expect(times(today(doses(), '05-11 00:10').doses)).toEqual([
    at('05-10 23:30'),
    at('05-11 23:30'),
  ]);
  log(doses()[0], at('05-11 00:10'));
  expect(today(doses(), '05-11 00:11').doses).toMatchObject([
    { logState: 'taken', timingWarning: false },
    { logState: 'due' },
  ]);
});

test('a dose missed yesterday stays for 12 hours', () => {
  const { doses } = course({ times: ['20:00'] });
  expect(today(doses(), '05-11 09:00').doses).toHaveLength(2);
  expect(today(doses(), '05-11 09:01').doses).toHaveLength(1);
});

test('a missed critical dose stays until staff review the miss', () => {
  const [dose] = course({ critical: true }).doses();
  const listed = (reviewedAt) => today([{ ...dose, reviewedAt }], '05-14 12:00').doses.length;
  expect([null, at('05-10 07:00'), at('05-10 09:01')].map(listed)).toEqual([1, 1, 0]);
});

test('"Tonight" holds the doses before 06:00 tomorrow', () => {
  const { doses } = course({ times: ['05:59', '06:00'] });
  expect(times(today(doses(), '05-10 22:00').tonight)).toEqual([at('05-11 05:59')]);
});

test('the start date is day 1, and before it the cycle is planned and has no day', () => {
  const on = (date) => [cycleDay(cycle, date), cycleStatus(cycle, date)];
  expect([on('2027-05-09'), on('2027-05-10')]).toEqual([
    [null, 'planned'],
    [1, 'active'],
  ]);
});

test("tomorrow's first doses show once she has none left today", () => {
  const { doses, log } = course({ times: ['08:00', '20:00'] });
  expect(today(doses(), '05-10 19:00').morning).toEqual([]);
  log(doses()[1], at('05-10 20:00'));
  expect(times(today(doses(), '05-10 20:01').morning)).toEqual([at('05-11 08:00')]);
  expect(today(course({ times: ['05:00'] }).doses(), '05-10 22:00').morning).toEqual([]);
});

test('a critical dose goes before an earlier one, but only inside its window', () => {
  const [usual] = course({ times: ['21:00'] }).doses();
  const [trigger] = course({ times: ['21:30'], critical: true, windowMin: 15 }).doses();
  expect(
    ['21:14', '21:15', '21:45', '21:46'].map(
      (time) => nextDoseOf([usual, trigger], at(`05-10 ${time}`)).critical,
    ),
  ).toEqual([false, true, true, false]);
});

test('a cancelled cycle is said for a fortnight, unless she has another', () => {
  const ended = (closedAs, day) => ({ closedAs, closedAt: day && at(`${day} 12:00`) });
  const cancelled = ended('cancelled', '05-10');
  const said = (cycles, now = '05-24 11:59') => justCancelled(cycles, at(now));
  expect([
    said([ended('completed', '04-01'), cancelled]),
    said([cancelled], '05-24 12:00'),
    said([cancelled, ended(null, null)]),
    said([cancelled, ended('completed', '05-20')]),
    said([]),
  ]).toEqual([true, false, false, false, false]);
});

test('a waiting update and a critical dose that is due or has gone wrong must not be scrolled past', () => {
  const [trigger] = course({ critical: true, endDate: '2027-05-10' }).doses();
  const doses = [
    trigger,
    { ...trigger, id: 'stopped', withdrawnAt: at('05-10 06:00') },
    ...course().doses(),
  ];
  const update = (id, closedAs) => ({ id, closedAs, changes: [], visits: [], message: null });
  const updates = [update('new', null), update('read', 'app')];
  expect(
    ['06:59', '07:00', '08:00', '09:01'].map((time) =>
      pressingNews({ triggers: [], doses, updates }, at(`05-10 ${time}`)),
    ),
  ).toEqual([
    ['new'],
    ['new', `due ${trigger.id}`],
    ['new', `due ${trigger.id}`, `now ${trigger.id}`, `now ${trigger.id}`],
    ['new', `wrong ${trigger.id}`],
  ]);
});

test('last night’s missed trigger is gone once staff have dealt with it', () => {
  const [dose] = course({ times: ['21:30'], critical: true }).doses();
  const listed = (reviewedAt) => today([{ ...dose, reviewedAt }], '05-11 07:00').doses.length;
  expect([null, at('05-10 23:00')].map(listed)).toEqual([1, 0]);
});
