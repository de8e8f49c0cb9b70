import { describe, expect, test } from 'vitest';
import { doseOf, may, takenDose } from '../../test/records';
import { isPressing, NOTICE_KINDS } from '../notices/records';
import { afterLog, asSent, isWaiting, unconfirmedConcerns } from './confirming';
import { noticeOf } from './notice';
import { CHANGE_KINDS } from './records';
import * as replacing from './replacing';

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
const afterLater = (older, changes, afternoon, now, doses = undefined) =>
  replacing.afterLater(older, { changes, visits: [], afternoon }, now, doses);
const replaces = (later, older) =>
  afterLater(update([older]), [change('stop', { medicationId: 'other' }), later], false, NOW)
    .closedAs === 'replaced';

test('each kind of change replaces only the kinds that it undoes', () => {
  const undone = (kind) =>
    CHANGE_KINDS.filter((older) => replaces(change(kind, { was: from(11) }), change(older))).sort();
  expect(Object.fromEntries(CHANGE_KINDS.map((kind) => [kind, undone(kind)]))).toEqual({
    stop: [...CHANGE_KINDS].sort(),
    trigger: ['trigger'],
    start: ['start'],
    time: ['time'],
    interval: ['interval'],
    details: ['details'],
    amount: ['amount', 'start'],
    extra: ['end', 'hold'],
    hold: ['extra'],
    end: ['amount', 'end', 'extra', 'hold', 'interval', 'start', 'time'],
  });
});

test.each([
  ['amount', { dose: from(12) }, {}, false],
  ['amount', until(13), {}, false],
  ['amount', until(13), until(13), true],
  ['amount', until(13), until(14), false],
  ['amount', { onlyAt: [NOW] }, {}, false],
  ['amount', { dose: null }, {}, false],
  ['amount', {}, { dose: null }, false],
  ['time', { was: from(12) }, {}, false],
  ['time', {}, {}, false],
  ['details', {}, { formerName: 'Puregon' }, false],
  ['trigger', { medicationId: 'anew' }, {}, true],
  ['trigger', { medicationId: 'anew', name: 'Lupron' }, {}, false],
])('a later %s %j covers %j: %s', (kind, later, older, expected) => {
  expect(replaces(change(kind, later), change(kind, older))).toBe(expected);
});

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

test('a change alerts from the deadline of its earlier time, until a day after its last dose', () => {
  const sent = asSent(change('time', { dose: from(12), was: from(11), ...until(13) }), null, {
    now: NOW,
    zone: 'UTC',
  });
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

describe('a change from days before that she never confirmed', () => {
  const older = update([change('amount', { dose: from('08') })]);
  const lower = (day, fields = {}) =>
    change('amount', { dose: { ...from(day), dose: 75 }, ...fields });
  const isReplaced = (later, doses) =>
    afterLater(older, later, false, NOW, doses).closedAs !== null;
  const past = [doseOf('09 20:00'), doseOf('10 13:00', { medicationId: 'other' })];

  test('goes once a later one reaches all its doses that are left', () => {
    const tonight = [doseOf('10 20:00'), doseOf('11 20:00')];
    expect([10, 11].map((day) => isReplaced([lower(day)], [...past, ...tonight]))).toEqual([
      true,
      false,
    ]);
    expect(isReplaced([lower(11)], [takenDose('10 20:00'), doseOf('11 20:00')])).toBe(true);
  });

  test('is judged from its own first dose, if that is still ahead', () => {
    const doses = [10, 11, 12].map((day) => doseOf(`${day} 20:00`));
    const closed = (day) =>
      afterLater(update([change('amount')]), [lower(day)], false, NOW, doses).closedAs;
    expect([closed(11), closed(12)]).toEqual(['replaced', null]);
  });

  test.each([
    [{}, true],
    [{ kind: 'time' }, false],
    [{ medicationId: 'other' }, false],
    [{ dose: from(13) }, false],
    [{ onlyAt: [may('13 20:00')] }, false],
  ])('and a later one that goes on as %j', (fields, replaced) => {
    expect(isReplaced([lower(10, until(12)), lower(13, fields)], [doseOf('10 20:00')])).toBe(
      replaced,
    );
  });
});

test('a dose that is put off has to be confirmed before its old time', () => {
  const deadline = (fields) =>
    asSent(change('start', fields), null, { now: NOW, zone: 'UTC' }).deadline;
  expect([deadline({ was: from(10) }), deadline({}), deadline({ dose: null })]).toEqual([
    may('10 19:00'),
    may('11 19:00'),
    null,
  ]);
});
