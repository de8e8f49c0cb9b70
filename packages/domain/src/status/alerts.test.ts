import { expect, test } from 'vitest';
import { logOf, may } from '../../test/records';
import { alertSteps, isPaged } from './alerts';
import { revisionIn, urgentConcerns } from './answers';
import { ALERT_KINDS, causeOf } from './concern';
import { offPlanConcerns } from './flags';
import { assess, NO_DECISIONS, withOverride, withResolved } from './light';

const NOW = may('10 12:00');
const concern = (alert, cause, level = 'amber') => ({
  alert,
  cause,
  level,
  reason: `About ${cause}`,
  since: NOW,
  until: null,
});
const opened = (...concerns) => alertSteps([], concerns, []).map(({ grounds }) => grounds);

test('concerns of one kind make one alert, as grave as the gravest', () => {
  const concerns = [
    concern('missed_dose', 'b'),
    concern('missed_dose', 'a', 'red'),
    concern('call_today', 'c'),
    concern('running_out', 'd'),
    concern(null, 'e'),
  ];
  expect(alertSteps([], concerns, ['running_out:d'])).toEqual([
    {
      step: 'open',
      grounds: {
        kind: 'missed_dose',
        level: 'red',
        reasons: ['About a', 'About b'],
        causes: ['missed_dose:a', 'missed_dose:b'],
      },
    },
    {
      step: 'open',
      grounds: {
        kind: 'call_today',
        level: 'amber',
        reasons: ['About c'],
        causes: ['call_today:c'],
      },
    },
  ]);
  expect(causeOf('call_today:c:1')).toBe('c:1');
});

test('an open alert follows its causes, and closes by itself unless it pages', () => {
  const [a, b, c] = [...'abc'].map((cause) => concern('missed_dose', cause));
  const [alert] = opened(a, b);
  expect(
    [[a, b], [a], [a, c], []].map((current) => alertSteps([alert], current, [])),
  ).toMatchObject([
    [],
    [{ step: 'revise', hasNewCause: false }],
    [{ step: 'revise', hasNewCause: true }],
    [{ step: 'close', alert }],
  ]);

  const [paging] = opened(concern('critical_dose', 'a'));
  const grounds = { ...paging, causes: [] };
  expect(alertSteps([paging], [], [])).toEqual([
    { step: 'revise', alert: paging, grounds, hasNewCause: false },
  ]);
  expect(alertSteps([grounds], [], [])).toEqual([]);
  expect(ALERT_KINDS.filter(isPaged)).toEqual(['critical_dose', 'urgent_answer']);
});

test('resolving ends some reasons and leaves others, and is forgotten with its cause', () => {
  const concerns = [
    concern('running_out', 'a'),
    concern('call_today', 'b'),
    concern('running_out', 'c'),
    concern('held_result', 'd'),
    concern(null, 'e'),
  ];
  const decisions = withResolved(withResolved(NO_DECISIONS, ['running_out:a']), [
    'call_today:b',
    'call_today:gone',
  ]);
  expect(assess(concerns, decisions, NOW)).toMatchObject({
    light: { reasons: ['About b', 'About c', 'About e'] },
    decisions: { resolved: ['running_out:a', 'call_today:b'] },
  });
});

test('an override answers for reds alone', () => {
  const [red, amber] = [concern(null, 'a', 'red'), concern(null, 'b')];
  const decisions = withOverride(NO_DECISIONS, { level: 'green' }, [red, amber]);
  expect([decisions.covered, withOverride(decisions, null, [red]).covered]).toEqual([
    ['light:a'],
    [],
  ]);
  expect(assess([red, amber], decisions, NOW).light.sortLevel).toBe('green');
});

test('a dose taken off her plan gets its gravest reason, unless it was undone', () => {
  const flagged = (id, flags, fields = {}) => logOf(id, 'pat', { flags, ...fields });
  const logs = [
    flagged('a', ['outdated', 'after_stop']),
    flagged('b', ['early']),
    flagged('c', ['outdated']),
    flagged('d', ['after_stop'], { state: 'due', supersedes: 'c' }),
  ];
  expect(offPlanConcerns(logs, [])).toMatchObject([
    {
      level: 'amber',
      alert: 'taken_after_stop',
      cause: 'a',
      reason: 'Took Gonal-f after it was stopped',
    },
  ]);
});

test('an urgent answer is red until it is reviewed', () => {
  const questions = [{ id: 'pain', text: 'Pain?', urgentWhen: { equals: true } }, { id: 'more' }];
  const concerns = urgentConcerns([
    {
      clientId: 'first',
      questions,
      answers: { pain: true },
      receivedAt: NOW,
      reviewedAt: may('10 13:00'),
    },
  ]);
  expect(concerns).toEqual([
    {
      level: 'red',
      alert: 'urgent_answer',
      reason: 'Urgent answer: Pain?',
      cause: 'first/pain',
      since: NOW,
      until: may('10 13:00'),
    },
  ]);
  expect(revisionIn(concerns[0].cause)).toBe('first');
});
