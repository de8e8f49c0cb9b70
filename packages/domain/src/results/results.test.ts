import { expect, test } from 'vitest';
import { doseOf, may, takenDose } from '../../test/records';
import { fitFor, guideOf } from '../library/browse';
import { isStillExpected, nextUp } from '../plans/next-up';
import { addDays } from '../time/dates';
import { carriedOver, countFaults, funnelOf, hasNewGenetics, leavesNoEmbryo } from './embryos';
import { gardnerGrade } from './grades';
import { callConcerns, isPregnancyTest, wantsCall } from './holding';
import { isBadNews, isUnderWay, pregnancyOn, presentOutcome } from './outcomes';

const counted = (counts = {}, embryos = []) => ({
  counts: {
    eggs: null,
    mature: null,
    frozenEggs: null,
    fertilised: null,
    blastocysts: null,
    ...counts,
  },
  embryos: embryos.map((embryo, index) => ({
    number: index + 1,
    genetics: null,
    fate: 'growing',
    ...embryo,
  })),
});
const cycle = (id, startDate, fields = {}) => ({ id, startDate, closedAs: null, ...fields });

test('the funnel has the steps that are known, a zero among them', () => {
  expect(funnelOf(counted({ eggs: 4, mature: 0 }))).toEqual([
    { step: 'eggs', count: 4 },
    { step: 'mature', count: 0 },
  ]);
  const embryos = [
    { fate: 'frozen', genetics: 'waiting' },
    { fate: 'frozen' },
    { fate: 'frozen' },
    { fate: 'transferred' },
  ];
  expect(funnelOf(counted({}, embryos))).toEqual([
    { step: 'tested', count: 1 },
    { step: 'frozen', count: 3 },
    { step: 'transferred', count: 1 },
  ]);
});

test.each([
  [{ eggs: 5, mature: 5, fertilised: 5, blastocysts: 5 }, 5, []],
  [{ blastocysts: 5 }, 5, []],
  [{ eggs: 5, mature: 6 }, 0, [['counts.mature', 5]]],
  [{ eggs: 5, frozenEggs: 6 }, 0, [['counts.frozenEggs', 5]]],
  [{ eggs: 9, mature: 5, frozenEggs: 2, fertilised: 4 }, 0, [['counts.fertilised', 3]]],
  [
    { eggs: 9, fertilised: 2, blastocysts: 3 },
    3,
    [
      ['counts.blastocysts', 2],
      ['embryos', 2],
    ],
  ],
])('no step holds more than the one before: %j with %i embryos', (counts, embryos, faults) => {
  expect(countFaults(counted(counts, Array(embryos).fill({})))).toEqual(
    faults.map(([field, most]) => ({ field, message: `The step before leaves at most ${most}` })),
  );
});

test('no more embryos have a blastocyst’s grade than are counted as blastocysts', () => {
  const embryos = [
    { day: 5, grade: '4AA' },
    { day: 6, grade: '3BB' },
    { day: 3, grade: '2' },
  ];
  expect([null, 2, 1].map((blastocysts) => countFaults(counted({ blastocysts }, embryos)))).toEqual(
    [
      [],
      [],
      [{ field: 'counts.blastocysts', message: 'The list has 2 with a blastocyst’s grade' }],
    ],
  );
});

test('what is frozen carries over from the latest report of each earlier cycle', () => {
  const next = cycle('next', '2027-06-01', { followsCycleId: 'source' });
  const reports = {
    used: counted({}, [{ fate: 'transferred' }]),
    eggs: counted({ frozenEggs: 2 }),
    embryos: counted({}, [{}, { fate: 'frozen' }]),
    source: counted(),
    next: counted({ frozenEggs: 1 }),
    later: counted({ frozenEggs: 1 }),
  };
  const plan = {
    cycles: [
      ...['none', 'used', 'eggs', 'embryos'].map((id) => cycle(id, '2027-01-01')),
      cycle('source', '2027-06-01'),
      next,
      cycle('later', '2027-06-02'),
    ],
    embryoReports: [
      { ...reports.embryos, cycleId: 'used' },
      ...Object.entries(reports).map(([cycleId, report]) => ({ ...report, cycleId })),
    ],
  };
  expect(carriedOver(plan, next).map((one) => one.cycle.id)).toEqual(['eggs', 'embryos', 'source']);
});

test('a genetic result is new once, and waiting for one is none', () => {
  const report = (...genetics) =>
    counted(
      {},
      genetics.map((one) => ({ genetics: one })),
    );
  expect(hasNewGenetics(undefined, report(null, 'waiting'))).toBe(false);
  expect(hasNewGenetics(undefined, report(null, 'euploid'))).toBe(true);
  expect(hasNewGenetics(report('mosaic'), report('mosaic', 'mosaic'))).toBe(true);
  expect(hasNewGenetics(report('mosaic', 'euploid'), report('mosaic', 'euploid'))).toBe(false);
});

test.each([
  ['4AB', 5, '4AB'],
  [' 4 a-b', null, '4AB'],
  ['2', 5, '2'],
  ['2', 4, null],
  ['2', null, null],
  ['8 cells', 3, null],
  ['14AB', 5, null],
  ['4ABC', 5, null],
  [null, 5, null],
])("grade %j on day %j is %j on Gardner's scale", (grade, day, parts) => {
  expect(gardnerGrade({ grade, day })).toEqual(
    parts && { expansion: parts[0], innerCells: parts[1], outerCells: parts[2] },
  );
});

test('any hCG is a pregnancy test, but for one between the trigger and the procedure', () => {
  const day = (date, estimated = false) => ({ date: `2027-05-${date}`, estimated });
  const tests = (anchors, kind = 'hcg') =>
    [19, 20, 22, 23].filter((date) =>
      isPregnancyTest({ finding: { kind }, ...day(date) }, anchors),
    );
  expect(tests({ trigger: day(20), retrieval: day(22) })).toEqual([19, 23]);
  expect(tests({ trigger: day(20), insemination: day(22) })).toEqual([19, 23]);
  expect(tests({ trigger: day(20, true), retrieval: day(22) })).toHaveLength(4);
  expect([tests({}).length, tests({}, 'lh').length]).toEqual([4, 0]);
});

test('she is called first until she says otherwise, and the task says whether she has looked', () => {
  expect([null, { callFirst: true }, { callFirst: false }].map(wantsCall)).toEqual([
    true,
    true,
    false,
  ]);
  const held = { id: 'a', kind: 'pregnancy_test', heldAt: may('10 08:00'), openedAt: null };
  expect(
    callConcerns([held, { ...held, kind: 'embryos', openedAt: may('10 09:00') }]),
  ).toMatchObject([
    {
      level: 'amber',
      alert: 'held_result',
      reason: 'Held for your call: her pregnancy test',
      cause: 'a',
      since: held.heldAt,
    },
    { reason: 'She has opened her embryo update before your call' },
  ]);
});

test('a pregnancy is dated from the transfer and the age of the embryo', () => {
  const transfer = { date: '2027-05-27', embryoDays: 5 };
  expect(pregnancyOn('2027-06-06', transfer)).toEqual({ weeks: 4, days: 1, dueDate: '2028-02-12' });
  expect(pregnancyOn('2027-05-27', { ...transfer, embryoDays: 3 })).toEqual({
    weeks: 2,
    days: 3,
    dueDate: '2028-02-14',
  });
  expect(
    [-1, 0, 279, 280].map((days) => isUnderWay(transfer, addDays(transfer.date, days))),
  ).toEqual([false, true, true, false]);
});

test('a pregnancy shows while its cycle is open, and bad news until the next one starts', () => {
  const shows = (kind, closedAs, today) =>
    presentOutcome(
      {
        cycles: [
          cycle('old', '2027-01-01'),
          cycle('b', '2027-07-01'),
          cycle('a', '2027-05-01', { closedAs }),
        ],
        outcomes: [{ cycleId: 'old' }, { cycleId: 'old' }, { cycleId: 'a', kind }],
      },
      today,
    )?.kind;
  expect([
    shows('pregnant', null, '2027-07-01'),
    shows('pregnant', 'completed', '2027-06-01'),
  ]).toEqual(['pregnant', undefined]);
  expect([shows('loss', 'completed', '2027-06-30'), shows('loss', null, '2027-07-01')]).toEqual([
    'loss',
    undefined,
  ]);
  expect(
    presentOutcome({ cycles: [cycle('a', '2027-05-01')], outcomes: [] }, '2027-06-01'),
  ).toBeNull();
  expect([null, { kind: 'pregnant' }, { kind: 'negative' }].map(isBadNews)).toEqual([
    false,
    false,
    true,
  ]);
});

test('an empty day names the first thing ahead', () => {
  const visit = (moment, status = 'scheduled') => ({ at: may(moment), status });
  const plan = {
    timezone: 'UTC',
    cycles: [cycle('a'), cycle('b')],
    doses: [
      doseOf('10 08:00'),
      takenDose('11 08:00'),
      doseOf('12 08:00', { withdrawnAt: may('09 08:00') }),
      doseOf('16 08:00'),
    ],
    events: [visit('11 08:00', 'cancelled'), visit('20 08:00')],
    embryoReports: [{ cycleId: 'a', nextUpdateOn: '2027-05-14' }],
  };
  expect([10, 14, 15, 16, 20].map((day) => nextUp(plan, `2027-05-${day}`)?.kind)).toEqual([
    'embryos',
    'embryos',
    'dose',
    'visit',
    undefined,
  ]);
});

test('articles on pregnancy show only during one, and a guide needs the whole name of its drug', () => {
  const articles = [
    { topic: 'pregnancy', guideFor: [] },
    { topic: 'general', guideFor: ['Gonal-f', 'Progesterone in oil'] },
  ];
  expect(
    [null, { kind: 'loss' }, { kind: 'pregnant' }].map((outcome) => fitFor(articles, outcome)),
  ).toEqual([[articles[1]], [articles[1]], articles]);
  expect(['GONAL F', 'gonalf', 'Progesterone'].map((drug) => guideOf(articles, drug))).toEqual([
    articles[1],
    articles[1],
    undefined,
  ]);
});

test.each([
  [{ eggs: 0 }, [], true],
  [{ eggs: 5, mature: 0 }, [], true],
  [{ eggs: 5, fertilised: 0 }, [], true],
  [{ fertilised: 3, blastocysts: 0 }, [], true],
  [{ eggs: 5 }, [], false],
  [{ fertilised: 2 }, ['stopped', 'stopped'], true],
  [{ blastocysts: 0 }, ['stopped', 'growing'], false],
])('%j with embryos %j leaves none: %s', (counts, fates, none) => {
  expect(
    leavesNoEmbryo(
      counted(
        counts,
        fates.map((fate) => ({ fate })),
      ),
    ),
  ).toBe(none);
});

test('a transfer is not held out to her with no embryo left, or once its visit is cancelled', () => {
  const transfer = { cycleId: 'ivf', at: may('15 12:00'), status: 'scheduled', estimated: true };
  const [cancelled, none] = [
    { ...transfer, status: 'cancelled' },
    [{ cycleId: 'ivf', ...counted({ fertilised: 0 }) }],
  ];
  const planOf = (events, embryoReports = []) => ({
    timezone: 'UTC',
    cycles: [],
    doses: [],
    events,
    embryoReports,
    outcomes: [
      { cycleId: 'ivf', kind: 'pregnant' },
      { cycleId: 'ended', kind: 'negative' },
    ],
  });
  expect(
    [
      planOf([]),
      planOf([transfer, cancelled]),
      planOf([
        { ...cancelled, at: may('14 12:00') },
        { ...cancelled, cycleId: 'old' },
      ]),
      planOf([cancelled]),
      planOf([transfer], none),
    ].map((plan) => isStillExpected(plan, 'ivf', { date: '2027-05-15' })),
  ).toEqual([true, true, true, false, false]);
  expect(
    [
      planOf([transfer]),
      planOf([transfer], none),
      planOf([{ ...transfer, estimated: false }], none),
      planOf([{ ...transfer, cycleId: 'ended' }]),
    ].map((plan) => nextUp(plan, '2027-05-10')?.kind),
  ).toEqual(['visit', undefined, 'visit', undefined]);
});
