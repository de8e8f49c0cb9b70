import { expect, test } from 'vitest';
import { at, DAY, factsOf, goodWeek, justBefore } from '../../test/status';
import { isUrgent } from '../questionnaires/answers';
import { urgentConcerns } from './answers';
import { NO_DECISIONS } from './light';
import { statusOf } from './status';

const pain = { id: 'pain', text: 'Severe pain', urgentWhen: { equals: true } };

test('a scale is urgent from its threshold up, and no answer is not urgent', () => {
  const scale = { ...pain, urgentWhen: { atLeast: 7 } };
  expect([6, 7, undefined].map((answer) => isUrgent(scale, answer))).toEqual([false, true, false]);
  expect([true, false, undefined].map((answer) => isUrgent(pain, answer))).toEqual([
    true,
    false,
    false,
  ]);
});

test('an urgent answer keeps her red after she edits it, until it is reviewed', () => {
  const concerns = urgentConcerns([
    {
      clientId: 'a',
      questions: [pain],
      answers: { pain: true },
      receivedAt: at(0),
      reviewedAt: at(DAY),
    },
    {
      clientId: 'b',
      questions: [pain],
      answers: { pain: false },
      receivedAt: at(5),
      reviewedAt: null,
    },
  ]);
  const status = (now) => statusOf(factsOf(goodWeek, { concerns }), NO_DECISIONS, now).status;
  expect(status(justBefore(at(DAY)))).toMatchObject({
    level: 'red',
    reasons: ['Urgent answer: Severe pain'],
  });
  expect(status(at(DAY)).level).toBe('green');
});

test('whoever is paged reads the figure that she gave', () => {
  const questions = [{ ...pain, urgentWhen: { atLeast: 7 } }];
  expect(urgentConcerns([{ questions, answers: { pain: 9 } }])).toMatchObject([
    { reason: 'Urgent answer: Severe pain (9)' },
  ]);
});
