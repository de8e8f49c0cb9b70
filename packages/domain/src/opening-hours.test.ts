import { expect, test } from 'vitest';
import { at, ZONE } from '../test/orders';
import { openingAt } from './opening-hours';

const MONDAYS = [null, { opens: '07:00', closes: '17:00' }, null, null, null, null, null];

test.each([
  ['05-10 06:59', false, '05-10 07:00'],
  ['05-10 07:00', true, '05-10 17:00'],
  ['05-10 17:00', false, '05-17 07:00'],
])('at %s, open is %s until %s', (moment, open, until) => {
  expect(openingAt(MONDAYS, at(moment), ZONE)).toEqual({ open, until: at(until) });
});
