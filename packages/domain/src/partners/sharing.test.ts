import { expect, test } from 'vitest';
import { logOf } from '../../test/records';
import { loggedByOther, partnerMayLog, planForPartner, remindedFor } from './sharing';

test.each([
  ['all', ['pill', 'shot', 'spray']],
  ['injections', ['shot', 'spray']],
  ['critical', ['spray']],
  ['none', []],
])('a partner who is reminded of %s', (doseReminders, ids) => {
  const doses = [
    { id: 'pill', route: 'oral' },
    { id: 'shot', route: 'injection' },
    { id: 'spray', route: 'other', critical: true },
  ];
  const plan = { cycles: [], doses, events: ['visit'], assignments: ['form'] };
  expect(remindedFor(plan, { doseReminders, visitReminders: false })).toMatchObject({
    doses: ids.map((id) => ({ id })),
    events: [],
    assignments: [],
  });
  expect(remindedFor(plan, { doseReminders, visitReminders: true }).events).toEqual(['visit']);
});

test('her reasons stay hers', () => {
  const plan = {
    medications: [{ id: 'a', stopReason: 'Negative' }],
    doses: [{ id: 'b', skipReason: 'Bleeding', logs: [{ skipReason: 'Bleeding' }] }],
  };
  expect(planForPartner(plan)).toEqual({
    medications: [{ id: 'a', stopReason: null }],
    doses: [{ id: 'b', skipReason: null, logs: [{ skipReason: null }] }],
  });
});

const logs = [logOf('hers', 'pat'), logOf('his', 'sam', { authorName: 'Sam' })];

test.each([
  ['taken', null, true],
  ['taken', 'his', true],
  ['taken', 'hers', false],
  ['due', 'his', true],
  ['due', 'hers', false],
  ['skipped', null, false],
  ['snoozed', 'his', false],
])('a partner logs %s over %s: %s', (state, supersedes, allowed) => {
  expect(partnerMayLog({ logs }, { state, supersedes, authorId: 'sam' })).toBe(allowed);
});

test('each reads the name of the other', () => {
  const readers = [
    { id: 'pat', patientName: null },
    { id: 'sam', patientName: 'Pat' },
  ];
  const names = (logClientId) =>
    readers.map((reader) => loggedByOther({ logs, logClientId }, reader));
  expect(['hers', 'his', null].map(names)).toEqual([
    [null, 'Pat'],
    ['Sam', null],
    [null, null],
  ]);
});
