import { expect, test } from 'vitest';
import { ProblemError, UnreachableError } from './errors';
import { createOutbox } from './outbox';
import { memoryStorage } from './storage';

const refusal = (status) => new ProblemError({ status, title: '', code: 'no', detail: '' });
const states = (outbox) => outbox.items.getState().map((one) => one.outcome.state);

async function phone(...lanes) {
  const storage = memoryStorage();
  const world = { sent: [], now: '2027-03-01T08:00:00.000Z', before: () => {} };
  const send = async ({ clientId }) => {
    await world.before(clientId);
    world.sent.push(clientId);
  };
  const open = (userId = 'pat') => createOutbox({ userId, storage, send, now: () => world.now });
  for (const [i, lane] of lanes.entries()) await open().add({ clientId: 'ABC'[i], lane });
  return { world, open };
}

test.each([new UnreachableError(), refusal(401), refusal(403), refusal(429), refusal(503)])(
  'a passing failure keeps the lane in order through a restart (%#)',
  async (error) => {
    const { world, open } = await phone('messages', 'messages', 'doses');
    world.before = (id) => id === 'A' && Promise.reject(error);
    await open().drain();
    expect(world.sent).toEqual(['C']);
    world.before = () => {};
    await open().drain();
    expect(world.sent).toEqual(['C', 'A', 'B']);
  },
);

test('a refused write is kept as failed and the lane goes on', async () => {
  const { world, open } = await phone('doses', 'doses');
  world.before = (id) => id === 'A' && Promise.reject(refusal(400));
  const outbox = open();
  await outbox.drain();
  expect(states(outbox)).toEqual(['failed', 'sent']);
});

test('two tabs send each write once, and another user sends none', async () => {
  const { world, open } = await phone('doses', 'doses');
  await open('other').drain();
  expect(world.sent).toEqual([]);
  await Promise.all([open().drain(), open().drain()]);
  expect(world.sent).toEqual(['A', 'B']);
});

test.each([
  ['2027-03-08T08:00:00.000Z', ['pending']],
  ['2027-03-08T08:01:00.000Z', []],
])('a restore at %s queues %j', async (now, expected) => {
  const { world, open } = await phone('doses');
  const outbox = open();
  await outbox.drain();
  world.now = now;
  await outbox.requeueSent();
  expect(states(outbox)).toEqual(expected);
});
