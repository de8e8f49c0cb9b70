import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, course, medicationOf, ZONE } from '../../test/orders';
import { isOnPlan } from '../doses/standing';
import { isOver, stateAt } from '../doses/state';
import { addDays } from '../time/dates';
import { addMinutes, minutesBetween } from '../time/instants';
import { wallClock } from '../time/zones';
import { movedByClockChange } from './generate';
import { pastDosesOf } from './past-doses';

const instants = (doses) => doses.filter(isOnPlan).map(({ scheduledAt }) => scheduledAt);
const days = (from, to = from) => ({ startDate: `2027-${from}`, endDate: `2027-${to}` });
const anyTimes = fc.uniqueArray(
  fc.constantFrom('00:00', '00:30', '01:30', '02:30', '08:00', '12:00', '20:00', '23:30'),
  { minLength: 1, maxLength: 3 },
);

describe('clock changes', () => {
  test('20:00 stays 20:00', () => {
    expect(instants(course({ times: ['20:00'], ...days('03-13', '03-14') }).doses())).toEqual([
      '2027-03-14T01:00:00.000Z',
      '2027-03-15T00:00:00.000Z',
    ]);
  });

  test('a skipped 02:30 is one dose at 03:30, however often it is generated', () => {
    const changes = { times: ['02:30'], ...days('03-14') };
    const [order, now] = [course(changes), at('03-13 12:00')];
    expect([order.revise({}, now), order.revise({}, now)]).toEqual([[], []]);
    expect(instants(order.doses())).toEqual(['2027-03-14T07:30:00.000Z']);
    expect(movedByClockChange(medicationOf(changes).schedule, { now, zone: ZONE })).toHaveLength(1);
  });

  test('a repeated 01:30 is one dose, at the first', () => {
    const { doses } = course({ times: ['01:30'], ...days('11-07') });
    expect(instants(doses())).toEqual(['2027-11-07T05:30:00.000Z']);
  });

  test("zone data is the app's own, not the host's", () => {
    const { doses } = course(days('01-15'), { zone: 'America/Vancouver' });
    expect(instants(doses())).toEqual(['2027-01-15T15:00:00.000Z']);
  });

  test('in any zone, each day has one dose for each time, at most an hour from it', () => {
    const zones = fc.constantFrom(
      ZONE,
      'Europe/Berlin',
      'Australia/Lord_Howe',
      'America/Santiago',
      'Asia/Kathmandu',
    );
    const starts = fc.constantFrom(
      '2027-03-12',
      '2027-03-26',
      '2027-04-02',
      '2027-09-03',
      '2027-10-01',
      '2027-10-29',
      '2027-11-05',
    );
    fc.assert(
      fc.property(zones, starts, anyTimes, (zone, startDate, times) => {
        const doses = course(
          { times, startDate, endDate: addDays(startDate, 4) },
          { zone },
        ).doses();
        expect(new Set(doses.map(({ id }) => id)).size).toBe(5 * times.length);
        for (const { scheduledAt, date, slot } of doses) {
          const wall = wallClock(scheduledAt, zone);
          const moved = minutesBetween(
            `${date}T${[...times].sort()[slot]}Z`,
            `${wall.date}T${wall.time}Z`,
          );
          expect([0, 30, 60]).toContain(moved);
        }
      }),
    );
  });
});

test('an order with no end is kept 60 days ahead', () => {
  const order = course({ endDate: null }, { now: at('05-10 07:00') });
  expect(order.doses().at(-1).date).toBe('2027-07-09');
  expect(order.revise({}, at('05-11 00:00')).map(({ date }) => date)).toEqual(['2027-07-10']);
});

describe('times that are already over', () => {
  const now = at('05-10 14:00');
  const changes = { times: ['08:00', '12:00'], ...days('05-09', '05-11') };
  const tomorrow = [at('05-11 08:00'), at('05-11 12:00')];

  test("`now` gives today's latest a dose, due for a window from saving", () => {
    const { doses, log } = course(changes, { now, choice: 'now' });
    expect(instants(doses())).toEqual([at('05-10 12:00'), ...tomorrow]);
    expect(stateAt(doses()[0], at('05-10 15:01'))).toBe('missed');
    expect(log(doses()[0], at('05-10 15:00')).timingWarning).toBe(false);
  });

  test('`now` allows at least 30 minutes, which an edit of the amount leaves alone', () => {
    const { doses, edit } = course({ ...changes, windowMin: 0 }, { now, choice: 'now' });
    edit({ dose: 225 }, at('05-10 14:05'));
    expect(doses()[0]).toMatchObject({ dose: 225, dueUntil: at('05-10 14:30') });
  });

  test('`next` starts with the next dose, and `keep` makes them all', () => {
    expect(instants(course(changes, { now, choice: 'next' }).doses())).toEqual(tomorrow);
    expect(course(changes, { now, choice: 'keep' }).doses()).toHaveLength(6);
  });

  test('must be asked about for a critical dose, or with under half the gap to the next', () => {
    const past = (time, more) => pastDosesOf(medicationOf(more), { now: at(time), zone: ZONE });
    expect(past('05-10 09:00')).toBeNull();
    expect(past('05-10 20:00')).toMatchObject({ mustAsk: false, gapMin: 12 * 60 });
    expect(past('05-10 20:01').mustAsk).toBe(true);
    expect(past('05-10 09:01', { critical: true }).mustAsk).toBe(true);
  });
});

describe('an edit', () => {
  const amounts = (doses) => doses.map(({ dose }) => dose);

  test('leaves three days of 150 IU taken, and makes later doses 225', () => {
    const { doses, log, edit } = course();
    for (const dose of doses().slice(0, 3)) log(dose, dose.scheduledAt);
    edit({ dose: 225 }, at('05-12 08:30'));
    expect(amounts(doses())).toEqual([150, 150, 150, 225, 225, 225]);
    expect(doses()[2].logState).toBe('taken');
  });

  test('reaches a dose in the last minute of its window, and not a missed one', () => {
    const edited = (time) => course().edit({ dose: 225 }, at(time))[0].date;
    expect([edited('05-10 09:00'), edited('05-10 09:01')]).toEqual(['2027-05-10', '2027-05-11']);
  });

  test('can start on a later date', () => {
    const { doses, edit } = course();
    edit({ dose: 225 }, at('05-10 07:00'), '2027-05-14');
    expect(amounts(doses())).toEqual([150, 150, 150, 150, 225, 225]);
  });

  test.each(['08:30', '15:00'])('of 08:00, taken, to 19:00 at %s makes no second dose', (time) => {
    const { on, log, edit } = course();
    log(on('05-10')[0], at('05-10 08:00'));
    edit({ times: ['19:00'] }, at(`05-10 ${time}`));
    expect(instants([...on('05-10'), ...on('05-11')])).toEqual([
      at('05-10 08:00'),
      at('05-11 19:00'),
    ]);
  });

  test("that would move a dose into the past keeps today's time", () => {
    const { on, edit } = course({ times: ['20:00'] });
    edit({ times: ['08:00'] }, at('05-10 12:00'));
    expect(instants([...on('05-10'), ...on('05-11')])).toEqual([
      at('05-10 20:00'),
      at('05-11 08:00'),
    ]);
  });

  test('made after midnight adds no dose to last night', () => {
    const { on, edit } = course();
    edit({ times: ['08:00', '23:30'] }, at('05-11 00:10'), '2027-05-10');
    expect([on('05-10').length, on('05-11').length]).toEqual([1, 2]);
  });

  test('judges a log by what her screen showed, and flags an outdated amount', () => {
    const { doses, log, edit } = course();
    edit({ dose: 225, times: ['20:00'] }, at('05-10 07:00'));
    expect(log(doses()[0], at('05-10 08:00'), { shownVersion: 1 })).toMatchObject({
      dose: 150,
      timingWarning: false,
      logs: [{ flags: ['outdated'] }],
    });
  });

  test('that withdraws a dose still records it as taken, flagged', () => {
    const { on, log, edit } = course({ times: ['08:00', '20:00'] });
    edit({ times: ['08:00'] }, at('05-10 12:00'));
    expect(log(on('05-10')[1], at('05-10 20:00')).logs[0].flags).toEqual(['withdrawn']);
  });

  test('never changes a logged or missed dose, and applied again changes nothing', () => {
    const step = fc.record({
      afterMin: fc.integer({ min: 1, max: 900 }),
      takes: fc.boolean(),
      regimen: fc.record({ dose: fc.constantFrom(75, 150), times: anyTimes }, { requiredKeys: [] }),
    });
    const shown = ({ id, dose, scheduledAt, logState }) => ({ id, dose, scheduledAt, logState });
    fc.assert(
      fc.property(anyTimes, fc.array(step, { maxLength: 6 }), (times, steps) => {
        const order = course({ times, ...days('03-12', '03-16') });
        let now = at('03-12 00:00');
        for (const { afterMin, takes, regimen } of steps) {
          now = addMinutes(now, afterMin);
          const next = order.doses().find((dose) => isOnPlan(dose) && !isOver(dose, now));
          if (takes && next) order.log(next, now);
          const fixed = order
            .doses()
            .filter((dose) => isOnPlan(dose) && stateAt(dose, now) !== 'due');
          order.edit(regimen, now);
          expect(order.doses().map(shown)).toEqual(expect.arrayContaining(fixed.map(shown)));
          expect(order.revise({}, now)).toEqual([]);
          const last = order.on('03-16').filter(({ withdrawnAt }) => withdrawnAt === null);
          if (regimen.times) expect(last).toHaveLength(regimen.times.length);
        }
      }),
    );
  });
});

describe('a stop', () => {
  test('withdraws the dose that is snoozed and all later ones, and keeps what is past', () => {
    const { doses, on, log, stop } = course();
    log(on('05-11')[0], at('05-11 08:05'), { state: 'snoozed', snoozeMin: 30 });
    stop(at('05-11 08:10'));
    expect(instants(doses())).toEqual([at('05-10 08:00')]);
  });

  test('keeps a queued log from before it, and flags one from after it', () => {
    const { doses, log, stop } = course();
    stop(at('05-10 08:10'));
    const synced = at('05-11 09:00');
    expect(log(doses()[0], synced, { loggedAt: at('05-10 08:09') })).toMatchObject({
      logState: 'taken',
      logs: [{ flags: [] }],
    });
    expect(log(doses()[1], synced).logs[0].flags).toEqual(['after_stop']);
  });
});
