import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, course, ZONE } from '../../test/orders';
import { addMinutes } from '../time/instants';
import { wallClock } from '../time/zones';
import { arming, MOST_ARMED } from './arming';
import { afterQuietHours } from './quiet-hours';
import { gathered, remindersOf } from './reminders';
import { reminderText } from './text';

const USUAL = {
  pushEnabled: true,
  quietStart: null,
  quietEnd: null,
  reminderLeadMin: 0,
  zone: ZONE,
};
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const ONE_DAY = { endDate: '2027-05-10' };

const remind = (parts, settings = {}, now = at('05-10 00:00')) =>
  remindersOf(
    { cycles: [{ id: 'cycle', closedAs: null }], doses: [], events: [], assignments: [], ...parts },
    { ...USUAL, ...settings },
    now,
  );
const said = (reminders) =>
  reminders.map(({ fireAt, purpose }) => `${wallClock(fireAt, ZONE).time} ${purpose}`);
const ofDose = (order, settings, now) =>
  said(remind({ doses: course({ ...ONE_DAY, ...order }).doses() }, settings, now));

describe('a dose reminds', () => {
  test.each([
    ['at its time and before its window closes', {}, {}, ['08:00 due', '08:45 followUp']],
    [
      'at the lead time too',
      {},
      { reminderLeadMin: 20 },
      ['07:40 advance', '08:00 due', '08:45 followUp'],
    ],
    ['halfway through a short window', { windowMin: 10 }, {}, ['08:00 due', '08:05 followUp']],
    ['once with no window', { windowMin: 0 }, {}, ['08:00 due']],
    [
      'ahead and every 5 minutes if it is critical',
      { critical: true, windowMin: 15 },
      {},
      ['07:30 advance', '08:00 due', '08:05 followUp', '08:10 followUp', '08:15 followUp'],
    ],
    [
      'once at the end of quiet hours',
      { route: 'oral', times: ['06:30'] },
      { ...NIGHT, reminderLeadMin: 15 },
      ['07:00 due', '07:15 followUp'],
    ],
    [
      "at the end of quiet hours that is its window's last minute",
      { route: 'oral', times: ['06:00'] },
      NIGHT,
      ['07:00 due'],
    ],
    [
      'in quiet hours that outlast its window',
      { route: 'oral', times: ['05:59'] },
      NIGHT,
      ['05:59 due', '06:44 followUp'],
    ],
    [
      'in quiet hours if it is an injection',
      { times: ['06:30'] },
      NIGHT,
      ['06:30 due', '07:15 followUp'],
    ],
    [
      'by her own night when she travels',
      { route: 'oral', times: ['00:30'] },
      { ...NIGHT, zone: 'Europe/Berlin' },
      ['01:00 due', '01:15 followUp'],
    ],
    ['not at all when she has turned reminders off', {}, { pushEnabled: false }, []],
    [
      'even then if it is critical',
      { critical: true, windowMin: 0 },
      { pushEnabled: false },
      ['07:30 advance', '08:00 due'],
    ],
  ])('%s', (_, order, settings, expected) => expect(ofDose(order, settings)).toEqual(expected));

  test('no later than it is of use', () => {
    expect(ofDose({}, { reminderLeadMin: 20 }, at('05-10 08:00'))).toEqual([
      '08:00 due',
      '08:45 followUp',
    ]);
    expect(ofDose({}, {}, at('05-10 09:00:59'))).toEqual(['08:45 followUp']);
    expect(ofDose({}, {}, at('05-10 09:01'))).toEqual([]);
  });

  test('once at a time that a clock change skips', () => {
    const doses = course({
      times: ['02:30'],
      windowMin: 0,
      startDate: '2027-03-14',
      endDate: '2027-03-14',
    }).doses();
    expect(remind({ doses }, {}, at('03-13 12:00')).map(({ fireAt }) => fireAt)).toEqual([
      '2027-03-14T07:30:00.000Z',
    ]);
  });

  test('at the end of each snooze, naming its own time, but never past its window', () => {
    const { on, log, doses } = course(ONE_DAY);
    const snooze = (time, snoozeMin) => {
      log(on('05-10')[0], at(`05-10 ${time}`), { state: 'snoozed', snoozeMin });
      return remind({ doses: doses() }, {}, at(`05-10 ${time}`));
    };
    expect(said(snooze('08:05', 15))).toEqual(['08:20 snooze', '08:45 followUp']);
    const [second] = snooze('08:20', 15);
    expect(said([second])).toEqual(['08:35 snooze']);
    expect(reminderText([second], { language: 'en', locale: 'en-GB', zone: ZONE }).body).toBe(
      'Gonal-f 150 IU at 08:00',
    );
    expect(said(snooze('08:40', 60))).toEqual(['08:45 followUp']);
  });

  test('no more once it is logged or stopped, and at its new time once it is moved', () => {
    const { on, log, edit, stop, doses } = course({ windowMin: 0, endDate: '2027-05-11' });
    const now = at('05-10 08:00');
    log(on('05-10')[0], now);
    edit({ times: ['19:00'] }, now);
    expect(remind({ doses: doses() }, {}, now).map(({ fireAt }) => fireAt)).toEqual([
      at('05-11 19:00'),
    ]);
    stop(now);
    expect(remind({ doses: doses() }, {}, now)).toEqual([]);
  });
});

test('a visit reminds at the lead time, and the evening before if she must prepare', () => {
  const visit = { id: 'visit', title: 'Scan', at: at('05-11 07:15'), status: 'scheduled' };
  const of = (more, settings) =>
    said(remind({ events: [{ ...visit, ...more }] }, { reminderLeadMin: 60, ...settings }));
  expect(of({})).toEqual(['06:15 due']);
  expect(of({ preparation: 'Fast' })).toEqual(['18:00 advance', '06:15 due']);
  expect(of({}, NIGHT)).toEqual(['07:00 due']);
  expect(of({}, { ...NIGHT, quietEnd: '07:16' })).toEqual(['06:15 due']);
  expect([...of({ status: 'cancelled' }), ...of({ estimated: true })]).toEqual([]);
});

test('a check-in reminds on each morning that it is unanswered', () => {
  const asked = {
    id: 'a',
    cycleId: 'cycle',
    title: 'Check-in',
    dueAt: '2027-05-10',
    until: '2027-05-11',
    withdrawnAt: null,
  };
  const mornings = (more) =>
    remind({ assignments: [{ ...asked, revisions: [], ...more }] }).map(({ fireAt }) => fireAt);
  expect(mornings({})).toEqual([at('05-10 09:00'), at('05-11 09:00')]);
  expect(mornings({ revisions: [{ date: '2027-05-10' }] })).toEqual([at('05-11 09:00')]);
  expect([
    ...mornings({ withdrawnAt: at('05-09 09:00') }),
    ...mornings({ cycleId: 'closed' }),
  ]).toEqual([]);
});

test.each([
  ['21:59', NIGHT, '05-10 21:59'],
  ['22:00', NIGHT, '05-11 07:00'],
  ['06:59', NIGHT, '05-10 07:00'],
  ['13:00', { quietStart: '13:00', quietEnd: '15:00' }, '05-10 15:00'],
  ['16:00', { quietStart: '13:00', quietEnd: '15:00' }, '05-10 16:00'],
  ['13:00', { quietStart: '13:00', quietEnd: '13:00' }, '05-10 13:00'],
])('%s under quiet hours %o comes at %s', (time, quiet, expected) => {
  expect(afterQuietHours(at(`05-10 ${time}`), quiet, ZONE)).toBe(at(expected));
});

test('doses that are due together make one notification, in her language', () => {
  const doses = [
    ...course(ONE_DAY).doses(),
    ...course({
      ...ONE_DAY,
      id: '00000000-0000-4000-8000-000000000002',
      name: 'Menopur',
      dose: 37.5,
    }).doses(),
  ];
  const [first, ...rest] = gathered(remind({ doses }));
  expect(rest).toHaveLength(1);
  expect(reminderText(first, { language: 'es', locale: 'es-ES', zone: 'Europe/Madrid' })).toEqual({
    title: 'Es la hora de tu dosis',
    body: 'Gonal-f 150 IU a las 14:00\nMenopur 37,5 IU a las 14:00',
  });
});

test('whatever the plan, a phone holds at most 50, with the next critical dose, every dose time up to where it says, and a warning before they run out', () => {
  const time = fc
    .integer({ min: 0, max: 47 })
    .map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
  const plans = fc.record({
    times: fc.uniqueArray(time, { minLength: 1, maxLength: 8 }),
    lastDay: fc.integer({ min: 10, max: 30 }),
    triggerDay: fc.integer({ min: 11, max: 30 }),
    windowMin: fc.constantFrom(0, 15, 240),
    reminderLeadMin: fc.constantFrom(0, 45),
  });
  fc.assert(
    fc.property(plans, ({ times, lastDay, triggerDay, windowMin, reminderLeadMin }) => {
      const [now, date] = [at('05-09 23:59'), `2027-05-${triggerDay}`];
      const daily = course({ times, endDate: `2027-05-${lastDay}` }).doses();
      const [trigger] = course({
        id: '00000000-0000-4000-8000-000000000002',
        critical: true,
        windowMin,
        times: ['21:35'],
        startDate: date,
        endDate: date,
      }).doses();
      const { gatherings, armedUntil, topUpAt } = arming(
        remind({ doses: [...daily, trigger] }, { reminderLeadMin }, now),
        now,
      );
      const isArmed = ({ id }) =>
        gatherings.flat().some(({ refId, purpose }) => refId === id && purpose === 'due');
      expect(gatherings.length).toBeLessThan(MOST_ARMED);
      expect(isArmed(trigger)).toBe(true);
      expect(daily.filter(({ scheduledAt }) => scheduledAt < armedUntil).every(isArmed)).toBe(true);
      expect(topUpAt === null).toBe(daily.every(isArmed));
      if (topUpAt) expect(now < topUpAt && addMinutes(topUpAt, 23 * 60) < armedUntil).toBe(true);
    }),
    { numRuns: 60 },
  );
});
