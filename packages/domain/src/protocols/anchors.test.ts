import { expect, test } from 'vitest';
import { anchorFault, dateOf, firstAnchors, inOrder, movedAnchors, outOfOrder } from './anchors';

const day = (date, estimated = false) => ({ date: `2027-05-${date}`, estimated });
const rule = (anchor, after, days, estimated = false) => ({
  anchor,
  after: { anchor: after, days },
  estimated,
});

test('a day is as certain as the one that it follows, and the trigger is always an estimate', () => {
  const rules = [
    rule('stimulation', 'start', 1),
    rule('trigger', 'stimulation', 9),
    rule('progesterone', 'start', 5, true),
    rule('transfer', 'progesterone', 5),
  ];
  const first = firstAnchors(rules, '2027-05-10');
  expect(first).toEqual({
    start: day(10),
    stimulation: day(11),
    trigger: day(20, true),
    progesterone: day(15, true),
    transfer: day(20, true),
  });
  expect(
    movedAnchors(rules, first, { start: day(12), progesterone: day(16) }, '2027-05-11'),
  ).toEqual({
    start: day(12),
    stimulation: day(13),
    trigger: day(22, true),
    progesterone: day(16),
    transfer: day(21),
  });
  // A day that has passed stays, as does a trigger that is ordered.
  expect(movedAnchors(rules, first, { start: day(12) }, '2027-05-12')).toMatchObject({
    stimulation: day(11),
    progesterone: day(17, true),
    transfer: day(22, true),
  });
  expect(
    movedAnchors(rules, { ...first, trigger: day(20) }, { start: day(12) }, '2027-05-10').trigger,
  ).toEqual(day(20));
  expect(() => dateOf({}, { anchor: 'surge', days: 0 })).toThrow('no surge');
});

test.each([
  ['transfer', undefined, false, 'This cycle has no such day'],
  ['transfer', true, true, null],
  ['transfer', true, false, null],
  ['transfer', false, false, null],
  ['transfer', false, true, 'A day that is set cannot become an estimate again'],
  ['trigger', true, true, null],
  ['trigger', true, false, 'The trigger order sets this day'],
  ['trigger', false, true, 'The trigger order sets this day'],
])('%s, from estimated %s to %s', (anchor, was, is, fault) => {
  expect(
    anchorFault(was === undefined ? {} : { [anchor]: day(10, was) }, anchor, day(11, is)),
  ).toBe(fault);
});

test('no day may come before the one that it follows, unless its rule puts it there', () => {
  const wrong = (days, date) =>
    outOfOrder([rule('stimulation', 'start', days)], { start: day(11), stimulation: day(date) })
      ?.anchor;
  expect([wrong(0, 10), wrong(1, 11), wrong(-1, 10)]).toEqual([
    'stimulation',
    undefined,
    undefined,
  ]);
});

test('an insemination that needs no trigger is set by hand, and no trigger is then expected', () => {
  const rules = [rule('trigger', 'start', 11), rule('insemination', 'trigger', 2)];
  const expected = { start: day(10), trigger: day(21, true), insemination: day(23, true) };
  const surged = { ...expected, insemination: day(19) };
  const triggered = { ...expected, trigger: day(21), insemination: day(23) };
  expect(
    [expected, surged, triggered].map((one) => anchorFault(one, 'insemination', day(20))),
  ).toEqual([null, null, 'The trigger order sets this day']);
  expect([expected, surged, triggered].map((one) => inOrder(one).length)).toEqual([3, 2, 3]);
  expect(
    [surged, { ...surged, trigger: day(21) }, { ...surged, trigger: day(9, true) }].map(
      (one) => outOfOrder(rules, one)?.anchor,
    ),
  ).toEqual([undefined, 'insemination', 'trigger']);
});
