import { expect, test } from 'vitest';
import { at, ZONE } from '../../test/orders';
import { movedAnchors } from './anchors';
import { expectedStage, phaseWording, stageOf, unsetAnchorConcerns } from './phases';

const set = (day) => ({ date: `2027-05-${day}`, estimated: false });
const about = (day) => ({ ...set(day), estimated: true });
const cycleOf = (anchors) => ({
  startDate: '2027-05-01',
  closedAs: null,
  anchors: { start: set('01'), ...anchors },
});

function said(cycle, day) {
  const stage = stageOf(cycle, `2027-05-${day}`);
  return stage && phaseWording.en.stages[stage.phase](stage.days);
}

test.each([
  ['01', 'Preparation, day 1'],
  ['02', 'Stimulation day 1'],
  ['11', 'Stimulation day 10'],
  ['12', 'Trigger day'],
  ['13', '1 day after the trigger'],
  ['14', 'Retrieval day'],
  ['17', '3 days after retrieval'],
  ['19', 'Transfer day'],
  ['28', '9 days after transfer'],
])('in a fresh cycle, May %s is "%s"', (day, text) => {
  const anchors = { stimulation: set('02'), trigger: set('12'), retrieval: set('14') };
  expect(said(cycleOf({ ...anchors, progesterone: set('15'), transfer: set('19') }), day)).toBe(
    text,
  );
});

test('a frozen transfer counts progesterone days, and is on the sixth', () => {
  const cycle = cycleOf({ progesterone: set('15'), transfer: set('20') });
  expect(['15', '19', '20'].map((day) => said(cycle, day))).toEqual([
    'Progesterone day 1',
    'Progesterone day 5',
    'Transfer day',
  ]);
});

test('an estimate that passes starts no phase, and days beyond it have no count ahead of time', () => {
  const cycle = cycleOf({ stimulation: set('02'), trigger: about('12'), retrieval: about('14') });
  expect(said(cycle, '14')).toBe('Stimulation day 13');
  expect([expectedStage(cycle, '2027-05-12')?.days, expectedStage(cycle, '2027-05-13')]).toEqual([
    10,
    null,
  ]);
});

test('a cycle with no anchors has no phase', () => {
  expect(said({ startDate: '2027-05-01', anchors: {} }, '05')).toBeNull();
});

test('a day that starts drugs turns her amber from noon while it is an estimate; a late trigger does not', () => {
  const late = cycleOf({ stimulation: set('02'), trigger: about('12'), progesterone: about('15') });
  expect(unsetAnchorConcerns([late], ZONE)).toEqual([]);
  expect(unsetAnchorConcerns([cycleOf({ progesterone: about('15') })], ZONE)).toMatchObject([
    { level: 'amber', since: at('05-15 12:00'), alert: null },
  ]);
});

test('moving an anchor leaves an ordered trigger, and all that follows it, where it is', () => {
  const after = (anchor, days) => ({ after: { anchor, days }, estimated: true });
  const rules = [
    { anchor: 'stimulation', ...after('start', 1) },
    { anchor: 'trigger', ...after('stimulation', 10) },
    { anchor: 'transfer', ...after('trigger', 7) },
  ];
  const { anchors } = cycleOf({
    stimulation: set('02'),
    trigger: set('12'),
    transfer: about('19'),
  });
  expect(movedAnchors(rules, anchors, { stimulation: set('03') }, '2027-05-11')).toEqual({
    ...anchors,
    stimulation: set('03'),
  });
});

test('progesterone that is still an estimate is amber once the transfer is set, though the surge never was', () => {
  const waiting = { surge: about('12'), progesterone: about('13') };
  expect(unsetAnchorConcerns([cycleOf({ ...waiting, transfer: about('18') })], ZONE)).toEqual([]);
  expect(unsetAnchorConcerns([cycleOf({ ...waiting, transfer: set('18') })], ZONE)).toMatchObject([
    { reason: 'Progesterone start is still an estimate', since: at('05-13 12:00') },
  ]);
});

test.each([
  ['15', '20'],
  ['14', '21'],
])(
  'a transfer booked for the 20th, when progesterone is set for the %sth, is on the %s',
  (start, day) => {
    const rules = [
      { anchor: 'transfer', after: { anchor: 'progesterone', days: 5 }, estimated: false },
    ];
    const { anchors } = cycleOf({ progesterone: about('13'), transfer: set('20') });
    const moved = movedAnchors(rules, anchors, { progesterone: set(start) }, '2027-05-10');
    expect(moved.transfer).toEqual(set(day));
  },
);
