import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import {
  dateAsked,
  isAnswerable,
  liveAssignments,
  overdueFrom,
  standingOf,
  unansweredDates,
} from './asking';
import { responsesOf, withSubmission } from './responses';

const day = (number) => addDays('2027-05-01', number - 1);
const once = (...dates) => ({
  dueAt: day(10),
  until: null,
  revisions: dates.map((date) => ({ date })),
});
const daily = (...days) => ({ ...once(...days.map(day)), until: day(14) });

test('one that is asked once is upcoming, due on its day, then overdue', () => {
  const standings = [9, 10, 11].map((today) => standingOf(once(), day(today)).standing);
  expect(standings).toEqual(['upcoming', 'due', 'overdue']);
  expect(standingOf(once(null), day(9)).standing).toBe('answered');
});

test('it is more than a day overdue once the whole day after its own has passed', () => {
  expect([overdueFrom(once()), overdueFrom(once(null))]).toEqual([day(12), null]);
});

test('a check-in is due afresh each day, and cannot be answered before it starts', () => {
  expect(standingOf(daily(10), day(10)).standing).toBe('answered');
  expect(standingOf(daily(10), day(11))).toEqual({ standing: 'due', date: day(11) });
  expect([9, 10].map((today) => isAnswerable(daily(), day(today)))).toEqual([false, true]);
});

test('answering a check-in settles the days that she missed before it', () => {
  expect(overdueFrom(daily())).toBe(day(12));
  expect(unansweredDates(daily(13))).toEqual([day(14)]);
  expect(overdueFrom(daily(14))).toBeNull();
});

test('once a check-in is over, only its last day can be overdue', () => {
  expect(standingOf(daily(10), day(20))).toEqual({ standing: 'overdue', date: day(14) });
});

test('a late answer to it is dated the day that she gives it, and settles it', () => {
  expect(dateAsked(daily(10), day(20))).toBe(day(20));
  expect(standingOf(daily(10, 20), day(21)).standing).toBe('answered');
});

test('however often submissions are repeated, each day has one response with its latest answers', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 10, max: 14 })), (days) => {
      const submissions = days.map((number, index) => ({
        ...{ clientId: `c${index}`, cycleId: 'cycle', date: day(number) },
        answers: { weight: index },
      }));
      const assignment = { ...daily(), cycleId: 'cycle', questionnaireId: 'q', version: 1 };
      const { assignments } = [...submissions, ...[...submissions].reverse()].reduce(
        (plan, one) => withSubmission(plan, 'q', one, '2027-05-20T12:00:00.000Z'),
        { timezone: 'UTC', assignments: [assignment] },
      );
      expect(assignments[0].revisions).toHaveLength(days.length);
      expect(
        responsesOf(assignments[0].revisions).map(({ date, answers }) => [date, answers]),
      ).toEqual(
        [...new Set(days)].map((number) => [day(number), { weight: days.lastIndexOf(number) }]),
      );
    }),
  );
});

test('she is asked only those that stand, in a cycle that is open', () => {
  const cycles = [
    { id: 'open', closedAs: null },
    { id: 'closed', closedAs: 'completed' },
  ];
  const assignments = [
    { cycleId: 'open', withdrawnAt: null },
    { cycleId: 'open', withdrawnAt: 'then' },
    { cycleId: 'closed', withdrawnAt: null },
  ];
  expect(liveAssignments({ cycles, assignments })).toEqual([assignments[0]]);
});
