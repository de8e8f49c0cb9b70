import { expect, test } from 'vitest';
import { at, course } from '../../test/orders';
import { isCurrent } from '../status/concern';
import { reachOf, unreachableConcerns } from './reach';

const now = at('05-10 07:00');
const phone = {
  allowed: true,
  exact: true,
  current: true,
  armedUntil: at('05-14 08:00'),
  takesPush: false,
  seenAt: now,
};
const browser = { ...phone, armedUntil: null };

test.each([
  ['none', []],
  ['armed', [browser, phone]],
  ['push', [{ ...phone, exact: false, takesPush: true }]],
  ['inexact', [{ ...phone, exact: false }]],
  ['appOnly', [{ ...phone, armedUntil: now }]],
  ['off', [{ ...browser, allowed: false }]],
  ['behind', [{ ...browser, current: false }]],
  ['behind', [browser, { ...phone, current: false }]],
  ['armed', [phone, { ...browser, current: false }]],
])('reach is %s (%#)', (state, devices) => {
  expect(reachOf(devices, now)).toEqual({
    state,
    armedUntil: state === 'armed' ? phone.armedUntil : null,
  });
});

test.each([
  ['05-11 06:59', [browser], false],
  ['05-11 07:00', [browser], true],
  ['05-11 07:00', [{ ...browser, takesPush: true }], false],
  ['05-11 07:00', [{ ...browser, takesPush: true, allowed: false }], true],
  ['05-13 07:59', [phone], false],
  ['05-13 08:00', [phone], true],
  ['05-11 07:00', [{ ...phone, current: false }], true],
  ['05-15 09:01', [], false],
])(
  'at %s, with no contact since the 10th, she is unreachable or not (%#)',
  (moment, devices, expected) => {
    const concerns = unreachableConcerns(course().doses(), devices, now);
    expect(concerns.some((concern) => isCurrent(concern, at(moment)))).toBe(expected);
  },
);
