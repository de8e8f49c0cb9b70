import { expect, test } from 'vitest';
import { medicationOf } from '../../test/orders';
import { doseOf, may, takenDose } from '../../test/records';
import {
  anchorsSetBy,
  drugsOf,
  endingsOf,
  injectedAt,
  nextInjections,
  plannedVisit,
  triggerState,
} from './state';

const trigger = {
  medicationIds: ['hcg', 'agonist', 'repeat', 'stopped'],
  scheduledAt: may('10 21:00'),
};
const own = (moment, fields = {}) => doseOf(moment, { medicationId: 'hcg', ...fields });
const taken = (loggedAt) => ({ logState: 'taken', loggedAt: may(loggedAt) });
const others = [takenDose('10 08:00'), own('10 20:00', { withdrawnAt: may('10 09:00') })];

test.each([
  ['withdrawn', []],
  ['ahead', [own('11 09:00')]],
  ['missed', [own('10 21:00'), own('11 09:00')]],
  ['missed', [own('11 09:00', { logState: 'skipped' })]],
  ['taken', [own('10 21:00'), own('10 21:00', taken('10 21:00'))]],
])('a trigger is %s', (state, doses) => {
  expect(triggerState(trigger, [...others, ...doses], may('11 08:00'))).toBe(state);
});

test('its first injection counts, and those next due are given together', () => {
  const skipped = own('10 21:00', { ...taken('10 20:00'), logState: 'skipped' });
  const due = [own('11 09:00'), own('11 09:00')];
  const doses = [
    ...others,
    skipped,
    own('10 21:00', taken('10 21:09')),
    own('10 21:00', taken('10 21:04')),
    own('12 09:00'),
    ...due,
  ];
  expect(injectedAt(trigger, doses)).toBe(may('10 21:04'));
  expect(nextInjections(trigger, doses, may('11 08:00'))).toEqual(due);
});

test('its drugs read back as they were ordered, each with its repeat', () => {
  function drug(id, name, moment, status = 'active') {
    const medication = medicationOf({ id, name, status });
    return { ...medication, schedule: { ...medication.schedule, at: may(moment) } };
  }
  const medications = [
    drug('repeat', 'Lupron', '11 09:00'),
    drug('hcg', 'Ovidrel', '10 21:00'),
    drug('agonist', 'Lupron', '10 21:00'),
    drug('stopped', 'Pregnyl', '10 21:00', 'stopped'),
  ];
  expect(drugsOf(trigger, medications)).toMatchObject([
    { name: 'Ovidrel', dose: 150, unit: 'IU', repeatAfterHours: null },
    { name: 'Lupron', repeatAfterHours: 12 },
  ]);
});

test('it ends the stimulation drugs of her protocol, and takes over its visit', () => {
  const drugs = [
    ['start', 0],
    ['start', -1],
    ['start', 1],
    ['trigger', 0],
    ['start', 0],
  ].map(([anchor, days]) => ({ start: { anchor }, end: { anchor: 'trigger', days } }));
  expect(endingsOf({ template: { drugs }, medicationIds: [...'abcd', null] })).toEqual([
    { medicationId: 'a', takesThatDay: true },
    { medicationId: 'b', takesThatDay: false },
  ]);

  const visits = [
    ['test', 'retrieval', 0],
    ['appointment', 'transfer', 0],
    ['appointment', 'retrieval', 1],
    ['appointment', 'retrieval', 0],
  ].map(([kind, anchor, days]) => ({ kind, on: { anchor, days } }));
  const applied = { template: { visits }, eventIds: [...'abcd'] };
  expect([plannedVisit(applied, {}), plannedVisit(applied, { insemination: {} })]).toEqual([
    'd',
    null,
  ]);
});

test('after midnight it sets the evening before as its day', () => {
  expect(
    anchorsSetBy(
      { scheduledAt: may('11 00:30'), retrievalAt: may('12 12:30') },
      { insemination: {} },
      'UTC',
    ),
  ).toEqual({
    trigger: { date: '2027-05-10', estimated: false },
    insemination: { date: '2027-05-12', estimated: false },
  });
});
