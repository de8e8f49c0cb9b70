import { expect, test } from 'vitest';
import { may } from '../../test/records';
import { latest } from '../time/instants';
import { isWaiting, unconfirmedConcerns } from './confirming';
import { noticeOf } from './notice';
import { afterLater } from './restating';
import { openVisits, takingOverVisits, visitKind, visitsBetween } from './visits';

const NOW = may('10 12:00');
const scan = (moment, fields = {}) => ({
  ...{ id: 'scan', title: 'Scan', kind: 'test', at: may(moment) },
  ...{ status: 'scheduled', estimated: false, ...fields },
});
const told = (before, after) =>
  visitsBetween(before ? [scan('20 08:00', { id: 'other' }), before] : [], [after], null, {
    now: NOW,
    zone: 'UTC',
  });
const update = (visits, fields = {}) => ({
  id: 'u',
  changes: [],
  visits,
  message: null,
  closedAs: null,
  ...fields,
});
const [MOVED, CANCELLED] = [scan('11 07:00'), scan('11 08:00', { status: 'cancelled' })].map(
  (after) => told(scan('11 08:00'), after),
);

test.each([
  ['booked', null, scan('11 08:00'), '11 08:00', null, null],
  [
    'no longer an estimate',
    scan('12 08:00', { estimated: true }),
    scan('11 08:00'),
    '11 08:00',
    null,
    null,
  ],
  ['brought forward', scan('11 08:00'), scan('11 07:00'), '11 07:00', '11 08:00', '11 06:00'],
  ['moved into the past', scan('11 08:00'), scan('10 08:00'), '10 08:00', '11 08:00', '11 07:00'],
  [
    'at another place',
    scan('11 08:00'),
    scan('11 08:00', { location: 'Annex' }),
    '11 08:00',
    '11 08:00',
    '11 07:00',
  ],
  ['put off', scan('11 08:00'), scan('12 08:00'), '12 08:00', '11 08:00', '11 07:00'],
  [
    'cancelled',
    scan('11 08:00'),
    scan('11 08:00', { status: 'cancelled' }),
    null,
    '11 08:00',
    '11 07:00',
  ],
])('she is told of a visit that is %s', (_, before, after, ...moments) => {
  const [at, was, deadline] = moments.map((moment) => moment && may(moment));
  expect(told(before, after)).toEqual([
    {
      eventId: 'scan',
      title: 'Scan',
      at,
      was,
      until: latest([at, was]),
      deadline,
      replaced: false,
    },
  ]);
});

test.each([
  ['unmoved', scan('11 08:00'), scan('11 08:00', { title: 'Scan and bloods' })],
  ['an estimate', scan('11 08:00', { estimated: true }), scan('12 08:00', { estimated: true })],
  ['a milestone', null, scan('11 08:00', { kind: 'milestone' })],
  ['over, earlier than booked', scan('10 13:00'), scan('10 11:00', { status: 'done' })],
  ['not ahead', null, scan('10 12:00')],
])('and not of one that is %s', (_, before, after) => {
  expect(told(before, after)).toEqual([]);
});

test('a move waits for her until both of its times have passed, or she confirms', () => {
  expect(['11 07:59', '11 08:00'].map((now) => isWaiting(update(MOVED), may(now)))).toEqual([
    true,
    false,
  ]);
  expect(openVisits(update(MOVED, { closedAs: 'app' }), NOW)).toEqual([]);
  expect(noticeOf(update(MOVED), 'en').title).toBe('Your clinic changed your plan');
});

test('staff phone her about a move or a cancellation, but not about a booking', () => {
  const concerns = (visits) => unconfirmedConcerns([update(visits)], NOW);
  expect(concerns(told(null, scan('11 08:00')))).toEqual([]);
  expect(concerns(CANCELLED)).toMatchObject([{ reason: 'Not confirmed: Scan cancelled' }]);
  expect(concerns(MOVED)).toEqual([
    {
      ...{ level: 'amber', reason: 'Not confirmed: Scan moved', alert: 'unconfirmed_change' },
      ...{ since: may('11 06:00'), until: may('11 08:00'), cause: 'u scan' },
    },
  ]);
});

test('a later change to the same visit takes its place, and no other update does', () => {
  const after = (visits, afternoon) =>
    afterLater(
      update(MOVED),
      { changes: [], eventIds: visits.map(({ eventId }) => eventId), afternoon },
      NOW,
    ).closedAs;
  const another = [{ ...CANCELLED[0], eventId: 'other' }];
  expect([
    after([...another, ...CANCELLED], false),
    after(another, false),
    after([], true),
  ]).toEqual(['replaced', null, null]);
});

test('each kind of news about a visit has its word', () => {
  const changed = told(scan('11 08:00'), scan('11 08:00', { preparation: 'Fast' }));
  expect(
    [...told(null, scan('11 08:00')), ...MOVED, ...changed, ...CANCELLED].map(visitKind),
  ).toEqual(['booked', 'moved', 'changed', 'cancelled']);
});

test.each([
  ['moved again', scan('13 10:00'), '11 08:00'],
  ['moved back', scan('11 08:00'), '13 08:00'],
  ['cancelled', scan('13 08:00', { status: 'cancelled' }), '11 08:00'],
])(
  'a visit that is put off, then %s before she confirms, keeps its first deadline',
  (_, then, was) => {
    const waiting = [
      update([{ ...MOVED[0], eventId: 'other' }, ...told(scan('11 08:00'), scan('13 08:00'))]),
    ];
    expect(takingOverVisits(told(scan('13 08:00'), then), waiting, NOW)).toMatchObject([
      { was: may(was), until: latest([then.at, may('13 08:00')]), deadline: may('11 07:00') },
    ]);
  },
);

test('a visit that is brought forward and then cancelled is told until the time that she confirmed', () => {
  const waiting = [update(told(scan('14 09:00'), scan('11 08:00')))];
  expect(takingOverVisits(CANCELLED, waiting, NOW)).toMatchObject([
    { at: null, was: may('14 09:00'), until: may('14 09:00') },
  ]);
});
