import { expect, test } from 'vitest';
import { markOf, merged, receivedAfter, sideOf } from './conversation';

const hers = (seq) => ({ side: sideOf('patient'), seq });
const theirs = (seq) => ({ side: sideOf('manager'), seq });

test("a message's mark follows how far the other side has come", () => {
  const progress = {
    clinic: { readSeq: 1, deliveredSeq: 2 },
    patient: { readSeq: 0, deliveredSeq: 0 },
  };
  expect([hers(1), hers(2), hers(3), theirs(1)].map((one) => markOf({ progress }, one))).toEqual([
    'read',
    'delivered',
    'sent',
    'sent',
  ]);
});

test('each message shows once, in order, and only those of the other side are received', () => {
  const messages = merged([theirs(10), hers(3)], [theirs(2), theirs(10)]);
  expect(messages).toEqual([theirs(2), hers(3), theirs(10)]);
  expect(receivedAfter({ messages }, 'patient', 2)).toEqual([theirs(10)]);
});
