import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  at,
  DAY,
  dose,
  factsOf,
  goodWeek,
  HOUR,
  justBefore,
  skipped,
  taken,
  trigger,
} from '../../test/status';
import { toInstant } from '../time/instants';
import { watchedSpan } from './doses';
import { NO_DECISIONS, withOverride } from './light';
import { statusOf } from './status';

const verdict = (doses, now, changes = {}) => statusOf(factsOf(doses, changes), NO_DECISIONS, now);
const status = (doses, now, changes = {}) => verdict(doses, now, changes).status;
const alerts = (doses, now, changes = {}) =>
  verdict(doses, now, changes).current.flatMap(({ alert }) => alert ?? []);

describe('missed doses', () => {
  test("a dose is not missed until its window's last minute is over", () => {
    const doses = [...goodWeek, dose(0)];
    expect(status(doses, justBefore(at(61))).level).toBe('green');
    expect(status(doses, at(61))).toMatchObject({ level: 'amber', reasons: ['1 missed dose'] });
    expect(alerts(doses, at(61))).toEqual([]);
  });

  test('two are red until the first is 48 hours old, by its scheduled time', () => {
    const doses = [...goodWeek, dose(0), dose(DAY, { logState: 'snoozed' })];
    expect(status(doses, justBefore(at(2 * DAY)))).toMatchObject({
      level: 'red',
      reasons: ['2 missed doses'],
    });
    expect(alerts(doses, at(DAY + 61))).toContain('missed_dose');
    expect(status(doses, at(2 * DAY))).toMatchObject({
      level: 'amber',
      reasons: ['1 missed dose'],
    });
    expect(status(doses, at(3 * DAY)).level).toBe('green');
  });

  test('logged offline at 08:10 and synced at 13:00, the amber clears', () => {
    expect(status([dose(0)], at(5 * HOUR)).level).toBe('amber');
    expect(status([taken(0, { loggedAt: at(10) })], at(5 * HOUR)).level).toBe('green');
  });
});

describe('adherence', () => {
  const share = (took, of) =>
    Array.from({ length: of }, (_, index) => (index < took ? taken : skipped)(-3 * DAY - index));

  test('with nothing to judge there is no figure, and she is green', () => {
    expect(status([dose(0)], at(10))).toMatchObject({ adherence: null, level: 'green' });
  });

  test('exactly 90% is green', () => {
    expect(status(share(9, 10), at(0))).toMatchObject({ adherence: 90, level: 'green' });
  });

  test('89.7% is amber and reads 89', () => {
    expect(status(share(26, 29), at(0))).toMatchObject({
      adherence: 89,
      level: 'amber',
      reasons: ['7-day adherence below 90%'],
    });
  });

  test('a dose counts until it is 7 days old', () => {
    const doses = [dose(0), taken(DAY)];
    expect(status(doses, justBefore(at(7 * DAY))).adherence).toBe(50);
    expect(status(doses, at(7 * DAY)).adherence).toBe(100);
  });

  test('a dose logged early counts from its scheduled time', () => {
    const doses = [taken(0, { loggedAt: at(-10) })];
    expect(verdict(doses, at(-10))).toMatchObject({ status: { adherence: null }, checkAt: at(0) });
    expect(status(doses, at(0)).adherence).toBe(100);
  });
});

describe('skips', () => {
  test('one shows with its reason for 48 hours, and leaves her green', () => {
    const doses = [...goodWeek, skipped(0)];
    expect(status(doses, justBefore(at(2 * DAY)))).toMatchObject({
      level: 'green',
      skips: [{ name: 'Gonal-f', reason: 'Ran out' }],
    });
    expect(status(doses, at(2 * DAY)).skips).toEqual([]);
  });

  test.each([
    ['skipped', skipped],
    ['missed', dose],
  ])('a "call today" dose that is %s is amber, with an alert', (word, make) => {
    const doses = [...goodWeek, make(0, { callToday: true })];
    expect(status(doses, at(61)).level).toBe('amber');
    expect(status(doses, at(61)).reasons).toContain(`Call today: Gonal-f ${word}`);
    expect(alerts(doses, at(61))).toEqual(['call_today']);
  });
});

describe('a critical dose', () => {
  const late = { logState: 'taken', loggedAt: at(45), timingWarning: true, minutesOutside: 30 };

  test.each([
    ['missed', {}],
    ['skipped', { logState: 'skipped', loggedAt: at(0) }],
    ['taken late, 30 min outside its window', late],
    ['taken by an old time, 30 min outside its window', { ...late, loggedAt: at(1) }],
    ['taken early, 30 min outside its window', { ...late, loggedAt: at(-45) }],
  ])('%s is red alone, however long ago', (words, changes) => {
    expect(status([trigger(0, changes)], at(30 * DAY))).toMatchObject({
      level: 'red',
      reasons: [`Critical dose ${words}: Ovidrel`],
    });
  });

  test('turns her red as its window closes', () => {
    expect(verdict([trigger(0)], at(1))).toMatchObject({
      status: { level: 'green' },
      checkAt: at(16),
    });
    expect(status([trigger(0)], at(16)).level).toBe('red');
  });

  test('is cleared by an on-time log, or by a review', () => {
    expect(alerts([trigger(0, { logState: 'taken', loggedAt: at(5) })], at(HOUR))).toEqual([]);
    expect(alerts([trigger(0, { reviewedAt: at(20) })], at(HOUR))).toEqual([]);
  });

  test('does not alert again when she injects late after staff reviewed the miss', () => {
    expect(alerts([trigger(0, { ...late, reviewedAt: at(20) })], at(HOUR))).toEqual([]);
  });

  test('alerts for the real miss after an earlier, mistaken log was reviewed and undone', () => {
    expect(alerts([trigger(0, { reviewedAt: at(-5 * HOUR) })], at(16))).toEqual(['critical_dose']);
  });

  test('raises no second alert when both drugs of a dual trigger are missed', () => {
    const doses = [trigger(0), trigger(0, { id: 'other', name: 'Leuprolide' })];
    expect(alerts(doses, at(16))).not.toContain('missed_dose');
  });
});

describe('before she joins', () => {
  test('doses are left out of the counts, unless their window was still open', () => {
    const doses = [dose(-DAY), dose(0)];
    expect(status(doses, at(DAY), { joinedAt: at(61) })).toMatchObject({
      level: 'green',
      adherence: null,
    });
    expect(status(doses, at(DAY), { joinedAt: at(60) }).reasons).toContain('1 missed dose');
  });

  test('a dose due within a day is amber', () => {
    expect(status([dose(DAY)], justBefore(at(0)), { joinedAt: null }).level).toBe('green');
    expect(status([dose(DAY)], at(0), { joinedAt: null }).level).toBe('amber');
  });

  test('a critical dose still alerts', () => {
    expect(alerts([trigger(0)], at(16), { joinedAt: null })).toEqual(['critical_dose']);
  });
});

describe('an override', () => {
  const facts = factsOf([...goodWeek, dose(0), dose(HOUR), dose(DAY)]);
  const overridden = (level) => {
    const override = { level, reason: 'Took both, by phone', setBy: 'Nia', setAt: at(3 * HOUR) };
    return withOverride(
      NO_DECISIONS,
      override,
      statusOf(facts, NO_DECISIONS, at(3 * HOUR)).current,
    );
  };

  test('is the shown level, over the reasons that it was set for', () => {
    expect(statusOf(facts, overridden('green'), at(4 * HOUR)).status).toMatchObject({
      level: 'green',
      sortLevel: 'green',
      computedLevel: 'red',
      newReasons: [],
      override: { reason: 'Took both, by phone' },
    });
  });

  test('stays shown when a new red reason arises, which alerts and sorts her with the reds', () => {
    const { status, current } = statusOf(facts, overridden('green'), at(DAY + 61));
    expect(status).toMatchObject({
      level: 'green',
      sortLevel: 'red',
      newReasons: ['3 missed doses'],
    });
    expect(current.map(({ alert }) => alert)).toContain('red_under_override');
  });

  test('hides nothing when it is red itself', () => {
    const { current } = statusOf(facts, overridden('red'), at(DAY + 61));
    expect(current.map(({ alert }) => alert)).not.toContain('red_under_override');
  });
});

describe('the next instant', () => {
  test("is the clinic's midnight at the latest while a cycle is open, and never once all is over", () => {
    expect(verdict([], at(0), { hasOpenCycle: true }).checkAt).toBe(at(16 * HOUR));
    expect(verdict([taken(0)], at(7 * DAY)).checkAt).toBeNull();
  });

  const minutes = fc.integer({ min: -9 * DAY, max: 5 * DAY });
  const anyDose = fc
    .record({
      scheduled: minutes,
      window: fc.integer({ min: 0, max: 240 }),
      logState: fc.constantFrom('due', 'taken', 'skipped', 'snoozed'),
      critical: fc.constantFrom(false, false, false, true),
      callToday: fc.boolean(),
      timingWarning: fc.boolean(),
      reviewedAt: fc.option(fc.integer({ min: -9 * DAY, max: 0 }).map(at)),
    })
    .map(({ scheduled, window, ...rest }) =>
      dose(scheduled, {
        ...rest,
        dueUntil: at(scheduled + window),
        loggedAt: at(Math.min(scheduled, 0)),
      }),
    );
  const anyConcern = fc.record({
    level: fc.constantFrom('red', 'amber'),
    reason: fc.constantFrom('A', 'B'),
    since: minutes.map(at),
    until: fc.option(minutes.map(at)),
    alert: fc.constant(null),
  });
  const anyFacts = fc.record({
    doses: fc.array(anyDose, { maxLength: 8 }),
    concerns: fc.array(anyConcern, { maxLength: 2 }),
    joinedAt: fc.option(fc.integer({ min: -10 * DAY, max: 0 }).map(at)),
  });

  function expectNoChangeBefore(checkAt, part, facts, expected) {
    const end = Date.parse(checkAt ?? at(30 * DAY)) - 1;
    const start = Date.parse(at(0));
    for (const moment of [start + Math.floor((end - start) * part), end]) {
      expect(statusOf(facts, NO_DECISIONS, toInstant(moment)).status).toEqual(expected);
    }
  }
  const part = fc.double({ min: 0, max: 1, noNaN: true });

  test('is in the future, and the status never changes before it', () => {
    fc.assert(
      fc.property(anyFacts, part, (some, part) => {
        const facts = factsOf([], some);
        const { status, checkAt } = statusOf(facts, NO_DECISIONS, at(0));
        expect(checkAt === null || checkAt > at(0)).toBe(true);
        expectNoChangeBefore(checkAt, part, facts, status);
      }),
      { numRuns: 2000 },
    );
  });

  test('holds when only the watched doses are read', () => {
    const { after, until } = watchedSpan(at(0));
    const isWatched = ({ scheduledAt, critical, logState }) =>
      critical || (after < scheduledAt && (scheduledAt <= until || logState === 'skipped'));
    fc.assert(
      fc.property(anyFacts, part, (some, part) => {
        const facts = factsOf([], { ...some, hasOpenCycle: true });
        const read = { ...facts, doses: facts.doses.filter(isWatched) };
        const { status, checkAt } = statusOf(read, NO_DECISIONS, at(0));
        expectNoChangeBefore(checkAt, part, facts, status);
      }),
      { numRuns: 2000 },
    );
  });
});
