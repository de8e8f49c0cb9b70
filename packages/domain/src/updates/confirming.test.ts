import { expect, test } from 'vitest';
import { doseOf, may, takenDose } from '../../test/records';
import { isPressing, NOTICE_KINDS } from '../notices/records';
import { afterLog, doseTold, givenInstead, isWaiting, unconfirmedConcerns } from './confirming';
import { noticeOf } from './notice';
import { CHANGE_KINDS } from './records';
import * as restating from './restating';

const NOW = may('10 12:00');
const from = (day) => ({ dose: 150, unit: 'IU', at: may(`${day} 20:00`) });
const until = (day) => ({ until: may(`${day} 20:00`) });
const change = (kind, fields = {}) => ({
  ...{
    kind,
    medicationId: 'fsh',
    name: 'Gonal-f',
    formerName: null,
    version: 2,
    dose: from(11),
    was: null,
  },
  ...{ until: null, onlyAt: [], deadline: NOW, settled: null, ...fields },
});
const update = (changes, fields = {}) => ({
  id: 'u',
  changes,
  message: null,
  visits: [],
  closedAs: null,
  ...fields,
});
const afterLater = (older, changes, afternoon, now) =>
  restating.afterLater(older, { changes, eventIds: [], afternoon }, now);

test('a taken dose confirms the very amount that it showed, and no words', () => {
  const closed = (told, dose = {}, more = {}) =>
    afterLog(update([told], more), takenDose('11 20:00', { version: 2, ...dose }), NOW).closedAs;
  expect(CHANGE_KINDS.filter((kind) => closed(change(kind)) === 'log').sort()).toEqual([
    'amount',
    'extra',
    'start',
  ]);
  for (const dose of [
    { medicationId: 'other' },
    { version: 1 },
    { dose: 225 },
    { unit: 'mg' },
    { logState: 'skipped' },
  ])
    expect(closed(change('amount'), dose)).toBeNull();
  for (const more of [
    { message: 'Hello' },
    { visits: [{ at: may('12 08:00'), until: may('12 08:00'), replaced: false }] },
  ])
    expect(closed(change('amount'), {}, more)).toBeNull();
  expect(closed(change('amount', { dose: null }))).toBeNull();
});

test('words alone wait until she confirms them, or the next afternoon update', () => {
  expect([update([]), update([], { closedAs: 'app' })].map((one) => isWaiting(one, NOW))).toEqual([
    true,
    false,
  ]);
  const after = (one, isAfternoon = true) => afterLater(one, [], isAfternoon, NOW).closedAs;
  expect([
    after(update([])),
    after(update([]), false),
    after(update([change('stop')])),
    after(update([], { closedAs: 'app' })),
  ]).toEqual(['replaced', null, null, 'app']);
});

test('a change alerts from its deadline, until a day after its last dose', () => {
  const sent = change('time', { deadline: may('11 19:00'), ...until(13) });
  const updates = [update([sent, change('stop', { deadline: null })])];
  expect(unconfirmedConcerns(updates, NOW)).toEqual([
    {
      level: 'amber',
      alert: 'unconfirmed_change',
      reason: 'Not confirmed: Gonal-f new time',
      cause: 'u fsh time',
      since: may('11 19:00'),
      until: may('14 20:00'),
    },
  ]);
  expect(unconfirmedConcerns(updates, may('14 20:00'))).toEqual([]);
});

test('the notice always says a stop, and no setting holds it back', () => {
  const stopped = 'Your clinic stopped Gonal-f';
  expect(
    [[], ['amount'], ['stop'], ['amount', 'stop']].map((kinds) =>
      noticeOf({ changes: kinds.map((kind) => change(kind)), visits: [] }, 'en'),
    ),
  ).toMatchObject([
    { title: 'Your clinic sent your update' },
    { title: 'Your clinic changed your plan' },
    { title: stopped, body: stopped },
    { title: stopped, body: `${stopped}. Open the app to read and confirm the rest` },
  ]);
  expect(NOTICE_KINDS.filter(isPressing)).toEqual(['plan', 'page', 'test']);
});

test('a change finds its dose although she logged that by its old time', () => {
  const history = [{ scheduledAt: may('10 21:30') }, { scheduledAt: may('10 23:00') }];
  const doses = [
    doseOf('10 23:00', { medicationId: 'other', history: [] }),
    doseOf('10 23:00', { withdrawnAt: may('10 20:00'), history: [] }),
    doseOf('09 23:00', { history: [] }),
    takenDose('10 21:30', { history }),
  ];
  const told = (dose) => doseTold({ medicationId: 'fsh', dose }, doses)?.id;
  expect([told({ at: may('10 23:00') }), told(null)]).toEqual(['10 21:30', undefined]);
});

test('the end of one order knows what another gives of the same drug that day', () => {
  const other = { medicationId: 'lower' };
  const doses = [
    doseOf('10 20:00'),
    doseOf('10 21:00', other),
    takenDose('11 08:00', other),
    doseOf('11 20:00', { withdrawnAt: may('10 14:00') }),
    doseOf('11 21:00', other),
  ];
  const instead = (dose) =>
    givenInstead({ medicationId: 'fsh', name: 'Gonal-f', dose }, doses).map(({ id }) => id);
  expect([
    instead({ at: may('11 20:00') }),
    instead({ at: may('11 21:00') }),
    instead(null),
  ]).toEqual([['11 08:00', '11 21:00'], [], []]);
});
