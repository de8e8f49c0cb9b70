import { expect, test } from 'vitest';
import { at } from '../../test/status';
import { coverOf, nextRound } from './paging';

const [ann, bea, cy] = [
  { id: 'ann', position: 1 },
  { id: 'bea', position: 0 },
  { id: 'cy', position: null },
];

test('pages those on call in turn, 10 minutes apart, and then everyone', () => {
  const everyone = [ann, bea, cy];
  expect(nextRound(everyone, [], at(0))).toEqual({ to: [bea], nextAt: at(10) });
  expect(nextRound(everyone, ['bea'], at(10))).toEqual({ to: [ann], nextAt: at(20) });
  expect(nextRound(everyone, ['bea', 'ann'], at(20))).toEqual({ to: everyone, nextAt: null });
});

test('pages everyone at once when nobody is on call', () => {
  expect(nextRound([cy], [], at(0))).toEqual({ to: [cy], nextAt: null });
});

test('there is cover while one person on call has push or email', () => {
  const away = { byPush: false, byEmail: false };
  expect(coverOf([])).toBe('nobody_on_call');
  expect(coverOf([away])).toBe('unreachable');
  expect(coverOf([away, { ...away, byEmail: true }])).toBe('covered');
  expect(coverOf([away, { ...away, byPush: true }])).toBe('covered');
});
