import { expect, test } from 'vitest';
import { may } from '../../test/records';
import { canBeUrgent, fits, isUrgent } from './answers';
import { withSubmission } from './responses';

const ANSWERS = [true, '7', -1, 0, 6.5, 7, 10, 11];

test.each([
  ['yesno', [true]],
  ['text', ['7']],
  ['scale', [0, 7, 10]],
  ['number', [0, 6.5, 7, 10, 11]],
])('a %s question takes %j', (type, fitting) => {
  expect(ANSWERS.filter((answer) => fits({ type }, answer))).toEqual(fitting);
});

test('an answer is urgent by its own rule, which some answer must be able to meet', () => {
  const rules = [undefined, { equals: true }, { equals: 7 }, { atLeast: 7 }, { atLeast: 11 }];
  expect(
    rules.map((urgentWhen) => ANSWERS.filter((answer) => isUrgent({ urgentWhen }, answer))),
  ).toEqual([[], [true], [7], [7, 10, 11], [11]]);
  expect(rules.map((urgentWhen) => canBeUrgent({ type: 'scale', urgentWhen }))).toEqual([
    false,
    false,
    true,
    true,
    false,
  ]);
});

test('a submission joins its own assignment, once', () => {
  const assignment = (questionnaireId, cycleId) => ({
    questionnaireId,
    cycleId,
    dueAt: '2027-05-10',
    until: null,
    revisions: [{ clientId: 'old' }],
  });
  const plan = {
    timezone: 'UTC',
    assignments: [assignment('q', 'c'), assignment('q', 'other'), assignment('other', 'c')],
  };
  const submit = (to) =>
    withSubmission(to, 'q', { clientId: 'new', cycleId: 'c', answers: {} }, may('10 08:00'));
  expect(submit(submit(plan)).assignments.map(({ revisions }) => revisions.length)).toEqual([
    2, 1, 1,
  ]);
});
