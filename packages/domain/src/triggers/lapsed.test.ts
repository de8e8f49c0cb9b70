import { expect, test } from 'vitest';
import { doseOf, logOf, may, takenDose } from '../../test/records';
import { pressingNews } from '../plans/today';
import { givenUpButTaken, heldBack, injectedBefore } from './given-up';
import { bookedTriggerConcerns, freedOfTrigger, lapsedTrigger } from './lapsed';
import { countedDate } from './night';
import { injectedAt, triggerState } from './state';

const trigger = {
  cycleId: 'ivf',
  medicationIds: ['fsh'],
  eventId: 'retrieval',
  scheduledAt: may('10 21:00'),
  retrievalAt: may('12 09:00'),
};
const NOW = may('10 23:00');
const DOSES = {
  ahead: doseOf('11 21:00', { reviewedAt: null }),
  taken: takenDose('10 21:00', { reviewedAt: NOW }),
  stopped: doseOf('11 21:00', { withdrawnAt: NOW, reviewedAt: null }),
  missed: doseOf('10 21:00', { reviewedAt: null }),
  reviewed: doseOf('10 21:00', { reviewedAt: NOW }),
};
const lapsed = (dose, fields = {}, cycleId = 'ivf') =>
  lapsedTrigger(
    {
      triggers: [trigger],
      medications: [],
      doses: [dose],
      events: [],
      embryoReports: [],
      ...fields,
    },
    cycleId,
    NOW,
  );

test('no day is counted from a trigger that was stopped or missed', () => {
  expect(Object.keys(DOSES).filter((state) => lapsed(DOSES[state]))).toEqual([
    'stopped',
    'missed',
    'reviewed',
  ]);
  expect(lapsed(DOSES.missed, {}, 'other')).toBeUndefined();
});

test.each([
  [{ events: [{ id: 'retrieval', status: 'done' }] }, undefined],
  [{ embryoReports: [{ cycleId: 'old' }, { cycleId: 'ivf' }] }, undefined],
  [
    {
      events: [
        { id: 'retrieval', status: 'scheduled' },
        { id: 'scan', status: 'done' },
      ],
    },
    trigger,
  ],
  [{ embryoReports: [{ cycleId: 'old' }] }, trigger],
])('unless the retrieval went ahead: %j', (fields, expected) => {
  expect(lapsed(DOSES.missed, fields)).toBe(expected);
});

test('a booked retrieval with no trigger is amber until its time', () => {
  const concerns = Object.values(DOSES).map((dose) =>
    bookedTriggerConcerns([trigger], { medications: [], doses: [dose] }, NOW),
  );
  const amber = (how) => [
    {
      level: 'amber',
      reason: `Retrieval or insemination still booked, but her trigger was ${how}`,
      ...{ since: NOW, until: trigger.retrievalAt, alert: 'no_trigger', cause: 'fsh' },
    },
  ];
  expect(concerns).toEqual([[], [], amber('stopped'), [], amber('not taken')]);
});

test('the date that holds a trigger after midnight is not yet a day after it', () => {
  const triggers = [
    { cycleId: 'old', scheduledAt: may('12 01:00') },
    { cycleId: 'ivf', scheduledAt: may('11 01:00') },
  ];
  const counted = (day, cycleId = 'ivf') =>
    countedDate({ triggers, timezone: 'UTC' }, cycleId, `2027-05-${day}`).slice(8);
  expect([counted(10), counted(11), counted(12), counted(11, 'none')]).toEqual([
    '10',
    '10',
    '12',
    '11',
  ]);
});

test('a trigger that was given up counts again once it turns out that she injected it', () => {
  const order = (id, fields = {}) => ({ id, cycleId: 'ivf', schedule: { at: NOW }, ...fields });
  const medications = [
    order('fsh'),
    order('first'),
    order('old', { cycleId: 'old' }),
    order('daily', { schedule: {} }),
  ];
  const counted = (...doses) => givenUpButTaken(trigger, { medications, doses });
  const taken = (medicationId) => takenDose('09 21:00', { medicationId });
  expect(counted(taken('first'), DOSES.ahead)).toEqual({
    ...trigger,
    medicationIds: ['first'],
    scheduledAt: may('09 21:00'),
  });
  expect(
    counted(taken('old'), taken('daily'), doseOf('09 21:00', { medicationId: 'first' })),
  ).toBeUndefined();
  expect(counted(taken('first'), DOSES.taken)).toMatchObject({
    medicationIds: ['first', 'fsh'],
    scheduledAt: may('09 21:00'),
  });
  expect(counted({ ...DOSES.taken, medicationId: 'first' }, DOSES.taken)).toBeUndefined();
  // Taken by the time that it had before a move, it is still her own trigger.
  expect(counted(taken('fsh'))).toBeUndefined();
  expect(counted(taken('fsh'), { ...DOSES.taken, medicationId: 'first' })).toBeUndefined();
});

test('until its order is changed, she is red and is told to phone before she injects again', () => {
  const medications = ['fsh', 'first'].map((id) => ({
    id,
    cycleId: 'ivf',
    schedule: { at: NOW },
    status: id === 'fsh' ? 'active' : 'stopped',
  }));
  const first = takenDose('09 21:00', { medicationId: 'first' });
  const plan = (...doses) => ({ triggers: [trigger], medications, doses });
  expect(bookedTriggerConcerns([trigger], plan(first, DOSES.stopped), NOW)).toEqual([
    {
      level: 'red',
      reason: 'She injected a trigger that was given up. Use Change trigger',
      ...{ since: NOW, until: trigger.retrievalAt, alert: null },
    },
  ]);
  expect(lapsed(first, plan(first, DOSES.stopped))).toBeUndefined();
  const stopped = { medications: medications.map((one) => ({ ...one, status: 'stopped' })) };
  expect([
    injectedBefore(plan(first, DOSES.stopped), NOW),
    injectedBefore(plan(first, DOSES.stopped), trigger.retrievalAt),
    injectedBefore({ ...plan(first, DOSES.stopped), ...stopped }, NOW),
    injectedBefore(plan(first, DOSES.taken), NOW),
    injectedBefore(plan(DOSES.taken, DOSES.ahead), NOW),
  ]).toEqual([may('09 21:00'), undefined, undefined, undefined, undefined]);
  const other = doseOf('11 08:00', { medicationId: 'daily' });
  expect(
    [
      plan(first, DOSES.ahead, other),
      plan(first, DOSES.stopped),
      plan(DOSES.stopped),
      plan(DOSES.ahead),
    ].map((one) =>
      heldBack({ ...one, medications: [...medications, { id: 'daily', status: 'active' }] }, NOW),
    ),
  ).toEqual([[DOSES.stopped], [], [DOSES.ahead], []]);
  const news = (one) => pressingNews({ ...one, updates: [] }, NOW);
  expect([news(plan(first, DOSES.ahead)), news(plan(DOSES.ahead))]).toEqual([
    [`injected ${may('09 21:00')}`],
    [],
  ]);
});

test('an injection after its stop is in her all the same, unless she takes the log back', () => {
  const stray = logOf('stray', 'her', { loggedAt: NOW, flags: ['after_stop'] });
  const undo = logOf('undo', 'her', { state: 'due', supersedes: 'stray' });
  const stopped = (...logs) => [{ ...DOSES.stopped, logs }];
  expect(
    [stopped(stray), stopped(stray, undo)].map((doses) => triggerState(trigger, doses, NOW)),
  ).toEqual(['taken', 'withdrawn']);
  expect(
    [stopped(stray), [{ ...DOSES.taken, logs: [stray] }]].map((doses) =>
      injectedAt(trigger, doses),
    ),
  ).toEqual([NOW, may('10 21:00')]);
});

test('a lapsed trigger binds the day of a retrieval, but not that of an insemination', () => {
  const set = { date: '2027-05-10', estimated: false };
  const freed = (dose, procedure, status = 'stopped') =>
    freedOfTrigger(
      {
        triggers: [trigger],
        medications: [
          { id: 'fsh', status },
          { id: 'other', status: 'active' },
        ],
        doses: [dose],
        events: [],
        embryoReports: [],
      },
      { id: 'ivf', anchors: { trigger: set, [procedure]: set } },
      NOW,
    ).anchors;
  expect([
    freed(DOSES.stopped, 'insemination'),
    freed(DOSES.ahead, 'insemination'),
    freed(DOSES.missed, 'insemination', 'active'),
    freed(DOSES.stopped, 'retrieval'),
  ]).toEqual([
    { trigger: { ...set, estimated: true }, insemination: set },
    { trigger: set, insemination: set },
    { trigger: set, insemination: set },
    { trigger: set, retrieval: set },
  ]);
});
