import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, course, medicationOf, ZONE } from '../../test/orders';
import { asOffered } from '../doses/outcome';
import { maySnooze } from '../doses/questions';
import { isOnPlan } from '../doses/standing';
import { wallClock } from '../time/zones';
import { scheduleAfter } from './edit';
import { dosesUnder } from './revise';

const clock = (instant) => Object.values(wallClock(instant, ZONE)).join(' ').slice(8);
const planned = ({ doses }) =>
  doses()
    .filter(isOnPlan)
    .map((dose) => clock(dose.scheduledAt) + (dose.logState === 'taken' ? ' taken' : ''));

test.each(['05-13 14:00', '05-14 07:00', '05-15 12:00'])(
  'a longer interval, set at %s, counts from her last dose',
  (moment) => {
    const order = course({ everyDays: 3, endDate: '2027-05-22' });
    order.log(order.on('05-13')[0], at('05-13 08:00'));
    order.edit({ everyDays: 4 }, at(moment));
    expect(planned(order)).toEqual(['10 08:00', '13 08:00 taken', '17 08:00', '21 08:00']);
  },
);

test('a dose that is still to come today is not her last', () => {
  const order = course({ times: ['20:00'] });
  order.edit({ everyDays: 2 }, at('05-12 14:00'));
  expect(planned(order)).toEqual(['10 20:00', '11 20:00', '13 20:00', '15 20:00']);
});

describe('a new time goes to the nearest dose', () => {
  test.each([
    [['20:00'], ['08:00', '21:00'], ['10 21:00']],
    [['08:00', '20:00'], ['21:00'], ['10 08:00', '10 21:00']],
    [
      ['08:00', '16:00'],
      ['15:00', '22:00'],
      ['10 08:00', '10 22:00'],
    ],
  ])('%j to %j at 14:00', (before, times, today) => {
    const order = course({ times: before, endDate: '2027-05-10' });
    order.edit({ times }, at('05-10 14:00'));
    expect(planned(order)).toEqual(today);
  });
});

describe('a dose stays the same dose', () => {
  test.each(['08:00', '09:00'])('when its step is sent again, with it at %s', (morning) => {
    const step = { from: '2027-05-11', dose: 100, times: ['08:00', '20:00'] };
    const order = course({ times: ['20:00'], steps: [step] });
    const ids = order.doses().map(({ id }) => id);
    const steps = [{ ...step, times: [morning, '20:00'] }];
    order.edit({ dose: 225, times: ['20:00'], steps }, at('05-10 14:00'));
    expect(order.doses().map(({ id }) => id)).toEqual(ids);
    expect(order.doses().every(isOnPlan)).toBe(true);
  });

  test.each(['20:00', '20:30'])('when it is taken off, and put back at %s', (evening) => {
    const order = course({ times: ['08:00', '20:00'], endDate: '2027-05-10' });
    order.log(order.doses()[1], at('05-10 19:30'));
    order.edit({ times: ['08:00'] }, at('05-10 19:35'));
    order.edit({ times: ['08:00', evening] }, at('05-10 19:40'));
    expect(planned(order)).toEqual(['10 08:00', '10 20:00 taken']);
  });

  test.each([
    [['20:00'], ['16:00', '20:00'], ['11 16:00', '11 20:00']],
    [['08:00'], ['06:00', '08:00'], ['11 08:00']],
  ])('but once withdrawn its old time counts for nothing: %j, then %j', (fewer, times, left) => {
    const order = course({
      times: ['08:00', '20:00'],
      startDate: '2027-05-11',
      endDate: '2027-05-11',
    });
    order.edit({ times: fewer }, at('05-10 12:00'));
    order.edit({ times }, at('05-11 14:00'));
    expect(planned(order)).toEqual(left);
  });

  test('so no day ever has more doses than the most that any version asked for', () => {
    const times = fc.subarray(['06:00', '08:00', '13:00', '20:00', '21:00'], { minLength: 1 });
    const edits = fc.array(fc.record({ times, later: times }), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(edits, (all) => {
        const regimens = all.map(({ times, later }) => ({
          times,
          steps: [{ from: '2027-05-11', dose: 1, times: later }],
        }));
        const order = course({ ...regimens[0], endDate: '2027-05-11' });
        for (const regimen of regimens.slice(1)) order.edit(regimen, at('05-10 04:00'));
        for (const [day, field] of [
          ['05-10', 'times'],
          ['05-11', 'later'],
        ]) {
          expect(order.on(day)).toHaveLength(Math.max(...all.map((one) => one[field].length)));
          expect(planned({ doses: () => order.on(day) })).toEqual(
            all.at(-1)[field].map((time) => `${day.slice(3)} ${time}`),
          );
        }
      }),
    );
  });
});

describe('staff are asked before an edit brings two doses close together', () => {
  test.each([
    [['23:30'], { times: ['00:30'] }, ['10 23:30', '11 00:30']],
    [['20:00'], { times: ['07:59'] }, ['10 20:00', '11 07:59']],
    [['20:00'], { times: ['08:00'] }, undefined],
    [['20:00'], { times: ['08:00', '21:00'] }, undefined],
    [['20:00', '20:30'], { dose: 75 }, undefined],
  ])('%j, changed by %j at 14:00', (times, edit, pair) => {
    expect(course({ times }).crowdedBy(edit, at('05-10 14:00'))?.map(clock)).toEqual(pair);
  });

  test('and not again about the same two', () => {
    const order = course({ times: ['23:30'] });
    order.edit({ times: ['00:30'] }, at('05-10 14:00'));
    expect(order.crowdedBy({ dose: 75 }, at('05-10 15:00'))).toBeUndefined();
  });
});

test('a skipped dose reads as it did, but is offered at the new amount', () => {
  const order = course({ times: ['20:00'] });
  order.log(order.doses()[0], at('05-10 12:00'), { state: 'skipped' });
  order.edit({ dose: 75 }, at('05-10 15:00'));
  const [skipped] = order.doses();
  expect([skipped.dose, asOffered(skipped).dose]).toEqual([150, 75]);
  const shownVersion = asOffered(skipped).version;
  expect(order.log(skipped, at('05-10 20:00'), { shownVersion }).logs[1].flags).toEqual([]);
});

test.each(['due', 'skipped'])('a mistaken log can be made %s after a stop', (state) => {
  const order = course({ times: ['20:00'] });
  const { logClientId: supersedes } = order.log(order.doses()[0], at('05-10 13:00'));
  order.stop(at('05-10 14:00'));
  expect(order.log(order.doses()[0], at('05-10 14:05'), { state, supersedes })).toMatchObject({
    logState: state,
    withdrawnAt: at('05-10 14:00'),
  });
});

test.each([
  ['05-12 14:00', '2027-05-12'],
  ['05-12 00:10', '2027-05-11'],
])(
  'a new amount at %s is on record from %s, the day of the first dose that it reaches',
  (moment, from) => {
    const { doses } = course({ times: ['23:30'] });
    const medication = medicationOf({ times: ['23:30'] });
    const schedule = scheduleAfter(
      medication,
      doses(),
      { dose: 75 },
      { now: at(moment), zone: ZONE },
    );
    expect(schedule.segments[1].from).toBe(from);
  },
);

test('a time that moves keeps its own amount, and one that stays keeps its dose', () => {
  const order = course({
    times: ['08:00', '14:00'],
    doseAt: { '14:00': 75 },
    endDate: '2027-05-10',
  });
  order.edit({ times: ['14:00', '20:00'] }, at('05-10 06:00'));
  expect(order.doses().map(({ dose }) => dose)).toEqual([75, 150]);
});

test('the nearest time is found to the minute', () => {
  const order = course({
    times: ['08:50', '09:40'],
    doseAt: { '09:40': 75 },
    endDate: '2027-05-10',
  });
  order.edit({ times: ['09:05'] }, at('05-10 06:00'));
  expect(order.doses().filter(isOnPlan)).toMatchObject([{ dose: 150 }]);
});

test('a date that has passed means now, and her other drugs count for nothing', () => {
  const medication = medicationOf({ times: ['20:00'] });
  const others = course({ id: '00000000-0000-4000-8000-000000000002', times: ['23:30'] }).doses();
  const moment = { now: at('05-12 00:10'), zone: ZONE };
  const schedule = scheduleAfter(medication, others, { dose: 75, from: '2027-05-10' }, moment);
  expect(schedule.segments[1].from).toBe('2027-05-12');
  expect(
    dosesUnder(medication, others, moment).map(({ scheduledAt }) => clock(scheduledAt)),
  ).toEqual([12, 13, 14, 15].map((day) => `${day} 20:00`));
});

test('a dose that she took can be crowded, and one that she skipped cannot', () => {
  const crowded = (state) => {
    const order = course({ times: ['23:30'] });
    order.log(order.doses()[0], at('05-10 23:00'), { state });
    return order.crowdedBy({ times: ['00:30'] }, at('05-10 23:10'))?.map(clock);
  };
  expect([crowded('taken'), crowded('skipped')]).toEqual([['10 23:30', '11 00:30'], undefined]);
});

test.each([
  [
    [
      [14, 14],
      [11, 12],
    ],
    [
      [11, 12],
      [14, 14],
    ],
  ],
  [
    [
      [11, 12],
      [13, 14],
    ],
    [[11, 14]],
  ],
  [
    [
      [10, 10],
      [12, 15],
      [13, 13],
    ],
    [
      [10, 10],
      [12, 15],
    ],
  ],
])('holds of %j are %j', (given, merged) => {
  const holds = (all) =>
    all.map(([from, to]) => ({ from: `2027-05-${from}`, to: `2027-05-${to}` }));
  const moment = { now: at('05-10 07:00'), zone: ZONE };
  expect(scheduleAfter(medicationOf(), [], { holds: holds(given) }, moment).holds).toEqual(
    holds(merged),
  );
});

test('after a stop, only taking back a dose goes unflagged', () => {
  const flags = (first, state, loggedAt = at('05-10 13:00')) => {
    const order = course({ times: ['20:00'] });
    order.stop(at('05-10 14:00'));
    const { logs } = order.log(order.doses()[0], at('05-10 14:05'), { state: first, loggedAt });
    const entry = { state, supersedes: logs[0].clientId };
    return order.log(order.doses()[0], at('05-10 14:10'), entry).logs[1].flags.join();
  };
  expect([
    flags('taken', 'due'),
    flags('taken', 'taken'),
    flags('skipped', 'due'),
    flags('taken', 'due', at('05-10 14:00')),
  ]).toEqual(['', 'after_stop', 'after_stop', '']);
});

test('only she can snooze, and never a critical dose', () => {
  expect([
    maySnooze({ critical: false }, 'patient'),
    maySnooze({ critical: true }, 'patient'),
    maySnooze({ critical: false }, 'partner'),
  ]).toEqual([true, false, false]);
});

describe('a new interval never leaves her overdue', () => {
  const evenings = (fields) => {
    const order = course({ times: ['20:00'], endDate: '2027-05-17', ...fields });
    order.log(order.on('05-10')[0], at('05-10 20:00'));
    return order;
  };
  const days = (order) => planned(order).map((dose) => Number(dose.slice(0, 2)));

  test.each([
    ['05-12 14:00', [10, 12, 14, 16]],
    ['05-12 21:00', [10, 12, 14, 16]],
    ['05-12 21:01', [10, 13, 15, 17]],
    ['05-13 14:00', [10, 13, 15, 17]],
  ])('every third day becomes every second at %s', (moment, expected) => {
    const order = evenings({ everyDays: 3 });
    order.edit({ everyDays: 2 }, at(moment));
    expect(days(order)).toEqual(expected);
  });

  test('a day that was held is not her last dose', () => {
    const order = evenings();
    order.edit({ holds: [{ from: '2027-05-11', to: '2027-05-12' }] }, at('05-11 09:00'));
    order.edit({ everyDays: 3 }, at('05-13 14:00'));
    expect(days(order)).toEqual([10, 13, 16]);
  });

  test('and the same interval, sent again, moves nothing', () => {
    const order = evenings({ everyDays: 3 });
    order.edit({ holds: [{ from: '2027-05-13', to: '2027-05-13' }] }, at('05-11 09:00'));
    order.edit({ everyDays: 3 }, at('05-14 14:00'));
    expect(days(order)).toEqual([10, 16]);
  });
});

test.each([
  ['made up in the hold', '05-10 18:00', '05-10 18:00', ['withdrawn']],
  ['taken on time, and logged in the hold', '05-10 08:30', '05-10 18:00', []],
  ['made up after the hold', '05-11 00:00', '05-11 00:00', []],
])('a missed dose that is %s', (_, taken, now, flags) => {
  const order = course();
  order.edit({ holds: [{ from: '2027-05-10', to: '2027-05-10' }] }, at('05-10 14:00'));
  const dose = order.log(order.on('05-10')[0], at(now), { loggedAt: at(taken) });
  expect(dose.logs[0].flags).toEqual(flags);
});

test.each([
  [{ times: ['20:00'] }, 'due', null],
  [{ dose: 75 }, 'snoozed', at('05-10 08:35')],
])('a snooze, after the edit %j', (edit, logState, snoozeUntil) => {
  const order = course();
  order.log(order.on('05-10')[0], at('05-10 08:05'), { state: 'snoozed', snoozeMin: 30 });
  order.edit(edit, at('05-10 08:10'));
  expect(order.on('05-10')).toMatchObject([{ logState, snoozeUntil }]);
});
