import { describe, expect, test } from 'vitest';
import { medicationOf } from '../../test/orders';
import { doseOf, may, takenDose } from '../../test/records';
import { regimenOf } from '../orders/schedule';
import { cautionsOfMove, cautionsOfTemplate } from './cautions';
import { templateFaults } from './faults';
import { keyDayOf, stepsToFollow, unapplied, visitsLeftBehind } from './follow';

const date = (day) => `2027-05-${String(day).padStart(2, '0')}`;
/** A negative day is an estimate. */
const anchorsOf = (days) =>
  Object.fromEntries(
    Object.entries(days).map(([anchor, day]) => [
      anchor,
      { date: date(Math.abs(day)), estimated: day < 0 },
    ]),
  );
const on = (anchor, days = 0) => ({ anchor, days });
const templateOf = (parts) => ({
  anchors: [],
  drugs: [],
  visits: [],
  questionnaires: [],
  articles: [],
  ...parts,
});
const drugOf = (start, end, fields = {}) => ({
  name: 'Drug',
  dose: 1,
  times: ['20:00'],
  route: 'oral',
  start,
  end,
  ...fields,
});

/** At noon on the 10th. With no `before`, the protocol is being applied. */
function follow(parts, before, after, records = {}) {
  const applied = {
    ...unapplied('Sample', templateOf(parts)),
    ...(before && { medicationIds: ['drug'], eventIds: ['visit'] }),
  };
  const [was, is] = [before && { start: 1, ...before }, { start: 1, ...after }].map((days) =>
    anchorsOf(days ?? {}),
  );
  return stepsToFollow(
    applied,
    { medications: [], doses: [], events: [], ...records },
    { before: was, after: is, now: may('10 12:00'), zone: 'UTC' },
  );
}

function spanOf({ step, schedule }) {
  if (!schedule) return step;
  const { startDate, endDate } = regimenOf(schedule);
  return `${step} ${[startDate, endDate, schedule.expectedEnd].map((one) => one?.slice(8) ?? '-').join(' ')}`;
}

describe('a drug', () => {
  const TO_TRANSFER = drugOf(on('stimulation'), on('transfer'));

  test.each([
    [null, { stimulation: -12, transfer: -20 }, []],
    [null, { stimulation: 12, transfer: -20 }, ['prescribe 12 - 20']],
    [null, { stimulation: 12, transfer: 12 }, ['prescribe 12 12 -']],
    [null, { stimulation: 12, transfer: 11 }, []],
    [{ stimulation: -12, transfer: -20 }, { stimulation: 13, transfer: 20 }, ['prescribe 13 20 -']],
    [{ stimulation: 12, transfer: 20 }, { stimulation: 13, transfer: 20 }, []],
  ])(
    'is prescribed when its start is set, and no estimate ends it: %j to %j',
    (before, after, steps) => {
      expect(follow({ drugs: [TO_TRANSFER] }, before, after).map(spanOf)).toEqual(steps);
    },
  );

  function moved(drug, before, after, { doses = [], ...fields } = {}) {
    const [{ schedule }] = follow({ drugs: [drug] }, null, before);
    const medications = [{ id: 'other' }, { id: 'drug', status: 'active', schedule, ...fields }];
    return follow({ drugs: [drug] }, before, { ...before, ...after }, { medications, doses });
  }
  const begun = { doses: [doseOf('11 20:00'), doseOf('09 20:00', { medicationId: 'drug' })] };
  const notBegun = {
    doses: [
      takenDose('09 20:00'),
      doseOf('11 20:00', { medicationId: 'drug' }),
      doseOf('09 20:00', { medicationId: 'drug', withdrawnAt: may('09 08:00') }),
    ],
  };

  test.each([
    ['stays with its anchors', on('transfer'), 20, {}, {}, []],
    ['with no end moves', null, 20, { stimulation: 11 }, notBegun, ['reschedule 11 - -']],
    ['that has begun keeps its start', null, 20, { stimulation: 11 }, begun, []],
    [
      'that was taken early has begun',
      null,
      20,
      { stimulation: 11 },
      { doses: [takenDose('11 20:00', { medicationId: 'drug' })] },
      [],
    ],
    ['that was stopped stays so', null, 20, { stimulation: 11 }, { status: 'stopped' }, []],
    ['keeps its length', on('stimulation', 4), 20, { stimulation: 11 }, {}, ['reschedule 11 15 -']],
    ['keeps its length once begun', on('stimulation', 4), 20, { stimulation: 11 }, begun, []],
    ['follows its end', on('transfer'), 10, { transfer: 22 }, begun, ['reschedule 09 22 -']],
    [
      'bridges to a key day that is put off on the day',
      on('transfer', -1),
      10,
      { transfer: 13 },
      begun,
      ['reschedule 09 12 -'],
    ],
    [
      'that was only skipped has not begun',
      null,
      20,
      { stimulation: 11 },
      { doses: [doseOf('09 20:00', { medicationId: 'drug', logState: 'skipped' })] },
      ['reschedule 11 - -'],
    ],
    ['that bridges is not shortened once over', on('transfer', -1), 10, { transfer: 9 }, begun, []],
    [
      'that ended on the eve of another day stays over',
      on('transfer', -2),
      11,
      { transfer: 13 },
      begun,
      [],
    ],
    ['that is over is not revived', on('transfer'), 9, { transfer: 22 }, begun, []],
    [
      'expects an estimated end',
      on('transfer'),
      -20,
      { transfer: -22 },
      begun,
      ['reschedule 09 - 22'],
    ],
    ['ends once that is set', on('transfer'), -20, { transfer: 9 }, begun, ['reschedule 09 09 -']],
    ['stops if it would end before it starts', on('transfer'), 20, { transfer: 8 }, {}, ['stop']],
    [
      'leaves its end to the trigger order',
      on('trigger', -1),
      20,
      { trigger: 19 },
      begun,
      ['reschedule 09 - 18'],
    ],
    [
      'ends after the trigger by itself',
      on('trigger', 1),
      20,
      { trigger: 19 },
      begun,
      ['reschedule 09 20 -'],
    ],
  ])('%s', (_, end, transfer, after, records, steps) => {
    expect(
      moved(
        drugOf(on('stimulation'), end),
        { stimulation: 9, trigger: -18, transfer },
        after,
        records,
      ).map(spanOf),
    ).toEqual(steps);
  });

  test('takes its rhythm and its later amounts with it', () => {
    const drug = drugOf(on('stimulation'), null, {
      everyDays: 3,
      steps: [{ afterDays: 6, dose: 2, times: ['20:00'] }],
    });
    expect(
      moved(drug, { stimulation: 11 }, { stimulation: 12 })[0].schedule.segments,
    ).toMatchObject([
      { from: date(12), to: date(17), every: { days: 3, countedFrom: date(12) } },
      { from: date(18), to: null, amounts: [{ dose: 2 }] },
    ]);
  });
});

describe('a visit', () => {
  const visits = [{ on: on('transfer'), time: '12:00' }];

  test('is booked if it is ahead, or an estimate', () => {
    expect([10, 11, -9].map((transfer) => follow({ visits }, null, { transfer }))).toMatchObject([
      [],
      [{ step: 'book', at: may('11 12:00'), estimated: false }],
      [{ estimated: true }],
    ]);
  });

  test.each([
    [12, 14, {}, [{ step: 'move', at: may('14 09:30'), estimated: false }]],
    [-9, 9, { estimated: true }, [{ at: may('09 09:30'), estimated: false }]],
    [12, 12, {}, []],
    [12, 14, { status: 'cancelled' }, []],
    [12, 14, { at: may('10 12:00') }, []],
    [12, 14, { id: 'other' }, []],
  ])(
    'moves from %i to %i with %j, keeping the time that staff gave it',
    (from, to, fields, steps) => {
      const events = [
        {
          id: 'visit',
          status: 'scheduled',
          estimated: false,
          at: `${date(Math.abs(from))}T09:30:00.000Z`,
          ...fields,
        },
      ];
      expect(follow({ visits }, { transfer: from }, { transfer: to }, { events })).toMatchObject(
        steps,
      );
    },
  );
});

test.each([
  [null, -12, 3, null],
  [null, 12, null, [12]],
  [-8, 8, 3, [10, 11]],
  [-7, 7, 3, [10, 10]],
  [-6, 6, 3, null],
  [12, 12, 3, null],
  [10, 13, null, [13]],
  [9, 11, null, null],
  [9, 11, 3, [9, 14]],
  [-12, -13, 3, null],
])(
  'a questionnaire whose day goes from %j to %i, daily for %j more',
  (from, retrieval, days, dates) => {
    const questionnaires = [
      { questionnaireId: 'q', on: on('retrieval'), until: days && on('retrieval', days) },
    ];
    const [dueAt, until] = dates?.map(date) ?? [];
    expect(follow({ questionnaires }, from && { retrieval: from }, { retrieval })).toEqual(
      dates ? [{ step: 'assign', questionnaireId: 'q', dueAt, until }] : [],
    );
  },
);

test('an article is suggested even on an estimate, and moves while it is ahead', () => {
  const suggested = (before) =>
    follow({ articles: [{ articleId: 'a', on: on('transfer', -1) }] }, before, { transfer: -14 });
  const step = { step: 'suggest', articleId: 'a', date: date(13) };
  expect([null, { transfer: -12 }, { transfer: -10 }].map(suggested)).toEqual([[step], [step], []]);
});

describe('a template', () => {
  const rule = (anchor, after) => ({ anchor, after: on(after, 2), estimated: false });
  const faults = (parts) =>
    templateFaults(templateOf({ anchors: [rule('stimulation', 'start')], ...parts })).map(
      ({ field, message }) => `${field}: ${message}`,
    );

  test('lists each key day once, after its parent, and hangs nothing on another', () => {
    for (const anchors of [[rule('start', 'start')], [rule('trigger', 'surge')]])
      expect(faults({ anchors })).toEqual([expect.stringMatching(/^anchors: List each/)]);
    const lost = [{ on: on('start') }, { on: on('surge') }];
    expect(
      faults({
        drugs: [drugOf(on('start'), on('surge'))],
        visits: lost,
        questionnaires: lost,
        articles: lost,
      }),
    ).toEqual(
      ['drugs', 'visits', 'questionnaires', 'articles'].map(
        (field) => `${field}: One of these hangs on a day that the protocol lacks`,
      ),
    );
  });

  test('ends no drug before it starts, and asks daily for 1 to 60 days', () => {
    expect(
      faults({ drugs: [drugOf(on('start'), null), drugOf(on('stimulation'), on('start'))] }),
    ).toEqual(['drugs: Drug: The end is before the start']);
    const daily = (days) =>
      faults({
        questionnaires: [
          { questionnaireId: 'once', on: on('start'), until: null },
          { questionnaireId: 'daily', on: on('start'), until: on('start', days) },
        ],
      });
    const wrong = ['questionnaires: Ask daily for 1 to 60 days'];
    expect([-1, 0, 59, 60].map(daily)).toEqual([wrong, [], [], wrong]);
    const twice = [1, 9].map((day) => ({
      questionnaireId: 'a',
      on: on('start', day),
      until: null,
    }));
    expect(faults({ questionnaires: twice })).toEqual([
      'questionnaires: List each questionnaire once. To ask one twice, make a second like it',
    ]);
  });
});

test('a drug that a key day orders is checked against hers, as the move leaves them', () => {
  const move = {
    before: anchorsOf({ start: 1, progesterone: -12 }),
    after: anchorsOf({ start: 1, progesterone: 12 }),
    ...{ now: may('10 12:00'), zone: 'UTC' },
  };
  const drugs = [drugOf(on('start'), on('progesterone', -1)), drugOf(on('progesterone'), null)];
  const medications = [medicationOf({ id: 'drug', name: 'Drug', dose: 1, endDate: null })];
  const asked = (medicationIds) =>
    cautionsOfMove(
      {
        ...unapplied('Sample', templateOf({ drugs: drugs.map((one) => ({ ...one, unit: 'IU' })) })),
        medicationIds,
      },
      { medications, doses: [], events: [] },
      move,
    );
  expect([asked(['drug', null]), asked([null, null])]).toEqual([
    [],
    ['She already has an order for Drug on these days.'],
  ]);
});

test('a drug that takes over today is questioned if she has already had the one before it', () => {
  const move = {
    before: anchorsOf({ start: 1, progesterone: -12 }),
    after: anchorsOf({ start: 1, progesterone: 10 }),
    ...{ now: may('10 12:00'), zone: 'UTC' },
  };
  const drugs = [drugOf(on('start'), on('progesterone', -1)), drugOf(on('progesterone'), null)];
  const applied = {
    ...unapplied('Sample', templateOf({ drugs: drugs.map((one) => ({ ...one, unit: 'IU' })) })),
    medicationIds: ['fsh', null],
  };
  const medications = [
    medicationOf({ id: 'fsh', name: 'Drug', dose: 1, startDate: date(1), endDate: null }),
  ];
  const asked = (dose) =>
    cautionsOfMove(applied, { medications, doses: [dose], events: [] }, move).length;
  expect(
    [
      takenDose('10 08:00'),
      takenDose('09 08:00'),
      doseOf('10 08:00'),
      takenDose('10 08:00', { medicationId: 'other' }),
    ].map(asked),
  ).toEqual([1, 0, 0, 0]);
});

test.each([
  ['would move into the past', 11, 10, '11 07:45', [], 1],
  ['was put on its new day by hand', 12, 14, '14 07:45', [], 0],
  ['moves', 12, 11, '12 07:45', [may('11 07:45')], 0],
  ['is past', 9, 8, '09 07:45', [], 0],
  ['hangs on a day that stays', 12, 12, '13 07:45', [], 0],
])('a booked visit that %s', (_, from, to, moment, movesTo, left) => {
  const applied = {
    ...unapplied('Sample', templateOf({ visits: [{ on: on('transfer'), time: '07:45' }] })),
    eventIds: ['visit'],
  };
  const events = [{ id: 'visit', at: may(moment), status: 'scheduled', estimated: false }];
  const [before, after] = [from, to].map((transfer) => anchorsOf({ start: 1, transfer }));
  const given = [
    applied,
    { medications: [], doses: [], events },
    { before, after, now: may('10 12:00'), zone: 'UTC' },
  ];
  expect(stepsToFollow(...given).map(({ at }) => at)).toEqual(movesTo);
  expect(visitsLeftBehind(...given)).toHaveLength(left);
});

test('only the appointment on a key day is that day', () => {
  const visits = [
    ['appointment', 0],
    ['appointment', 1],
    ['test', 0],
  ].map(([kind, days]) => ({ kind, on: on('transfer', days) }));
  visits.push({ kind: 'appointment', on: on('stimulation') });
  const applied = { template: { visits }, eventIds: ['transfer', 'talk', 'scan', 'teaching'] };
  expect([...applied.eventIds, 'other'].map((id) => keyDayOf(applied, id))).toEqual([
    'transfer',
    null,
    null,
    null,
    null,
  ]);
});

test('a protocol is questioned about an amount that is ten times off', () => {
  const asked = (dose) =>
    cautionsOfTemplate(
      templateOf({ drugs: [drugOf(on('start'), null, { name: 'Gonal-f', unit: 'IU', dose })] }),
    );
  expect([asked(225), asked(2250)]).toEqual([
    [],
    [expect.stringContaining('may be ten times off')],
  ]);
});

test('staff who set an insemination with no trigger are told of each drug that waits for one', () => {
  const drugs = [
    drugOf(on('start'), on('trigger', -1), { name: 'FSH' }),
    drugOf(on('trigger', 1), null, { name: 'Doxycycline' }),
    drugOf(on('start'), on('start', 4)),
    drugOf(on('start'), null),
  ];
  const applied = unapplied('Sample', templateOf({ drugs }));
  const asked = (was, is) =>
    cautionsOfMove(
      applied,
      { medications: [], doses: [], events: [] },
      {
        before: anchorsOf({ start: 1, trigger: -12, insemination: was }),
        after: anchorsOf({ start: 1, trigger: -12, insemination: is }),
        ...{ now: may('10 12:00'), zone: 'UTC' },
      },
    );
  expect([asked(-14, -15), asked(11, 12), asked(-14, 11)]).toEqual([
    [],
    [],
    [
      'With no trigger, FSH goes on until you stop it.',
      'With no trigger, Doxycycline does not start until you order it.',
    ],
  ]);
});

test.each([
  ['is booked first', { progesterone: -24, transfer: -29 }, { progesterone: -24, transfer: 31 }, 7],
  [
    'stays as progesterone is set',
    { progesterone: -24, transfer: 31 },
    { progesterone: 24, transfer: 31 },
    7,
  ],
  ['is brought forward', { progesterone: 24, transfer: 29 }, { progesterone: 24, transfer: 26 }, 2],
  [
    'follows progesterone',
    { progesterone: -24, transfer: 31 },
    { progesterone: 26, transfer: 31 },
    null,
  ],
  [
    'keeps the gap that staff gave it',
    { progesterone: 24, transfer: 27 },
    { progesterone: 25, transfer: 28 },
    null,
  ],
])('staff are asked if it leaves the protocol when a transfer %s', (_, was, is, gap) => {
  const asked = (estimated) =>
    cautionsOfMove(
      unapplied(
        'Sample',
        templateOf({ anchors: [{ anchor: 'transfer', after: on('progesterone', 5), estimated }] }),
      ),
      { medications: [], doses: [], events: [] },
      {
        before: anchorsOf({ start: 1, ...was }),
        after: anchorsOf({ start: 1, ...is }),
        now: may('10 12:00'),
        zone: 'UTC',
      },
    );
  expect([asked(false), asked(true)]).toEqual([
    gap ? [`Days from Progesterone start to Transfer: ${gap}. Her protocol has 5.`] : [],
    [],
  ]);
});

test('an order that a move makes overlap another of the same drug is questioned', () => {
  const applied = {
    ...unapplied('Sample', templateOf({ drugs: [drugOf(on('start'), on('stimulation', -1))] })),
    medicationIds: ['high'],
  };
  const order = (id, from, to) =>
    medicationOf({ id, name: 'Drug', dose: 1, startDate: date(from), endDate: date(to) });
  const asked = (lowFrom) =>
    cautionsOfMove(
      applied,
      { medications: [order('high', 1, 11), order('low', lowFrom, 20)], doses: [], events: [] },
      {
        before: anchorsOf({ start: 1, stimulation: 12 }),
        after: anchorsOf({ start: 1, stimulation: 14 }),
        now: may('10 12:00'),
        zone: 'UTC',
      },
    );
  expect([asked(14), asked(12), asked(11)]).toEqual([
    [],
    ['She already has an order for Drug on these days.'],
    [],
  ]);
});
