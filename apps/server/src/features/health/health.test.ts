import { getHealth } from '@ivf/contract/health';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { STALLED_AFTER_MS, startSweeps } from '../../platform/sweeps';

let server;
beforeAll(async () => {
  server = await startTestServer({ logTo: { write() {} } });
});
afterAll(() => server.close());

test('a sweep that fails or hangs holds up no other, and health names it until it recovers', async () => {
  let broken = true;
  let release;
  const hanging = new Promise((done) => (release = done));
  const sweeps = [
    async function steady() {},
    async function failing() {
      if (broken) throw new Error('Broken');
    },
    async function hung() {
      await hanging;
    },
  ];
  const stop = startSweeps({ ...server.services, features: [{ sweeps }] });
  onTestFinished(stop);
  const health = (query = {}) => server.send(null, getHealth, { query });
  expect((await health()).json()).toEqual({ status: 'ok' });

  const now = performance.now.bind(performance);
  const later = vi.spyOn(performance, 'now').mockImplementation(() => now() + STALLED_AFTER_MS);
  onTestFinished(() => later.mockRestore());
  await expect
    .poll(async () => (await health()).json(), { timeout: 30_000 })
    .toMatchObject({ status: 503, code: 'sweeps_stalled', sweeps: ['failing', 'hung'] });
  expect((await health({ only: 'database' })).statusCode).toBe(200);

  broken = false;
  release();
  await expect.poll(async () => (await health()).statusCode, { timeout: 30_000 }).toBe(200);
});

test('every sweep has a name of its own', () => {
  const names = server.services.features.flatMap(({ sweeps = [] }) =>
    sweeps.map(({ name }) => name),
  );
  expect(names).not.toContain('');
  expect(names).toEqual([...new Set(names)]);
});
