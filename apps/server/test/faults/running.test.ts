import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { getHealth } from '@ivf/contract/health';
import { createMedication } from '@ivf/contract/medications';
import { getPlan } from '@ivf/contract/plan';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from './cluster';
import { cli, createClinic, orderFor, scratchDir, staffClinic, startNode } from './node';

/** Sends half of an order. The function that it returns sends the rest, and gives the status. */
async function beginOrder({ url }, { accessToken }, { params, body }) {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${url}/api/cycles/${params.id}/medications`, { method: 'POST', headers });
  await once(slow, 'continue');
  return async () =>
    (await once(slow.end(JSON.stringify(body)), 'response'))[0].resume().statusCode;
}

test('a clinic is measured, stopped, backed up, and restored on each database', async () => {
  const [first, second, shelf] = [
    { DATA_DIR: scratchDir() },
    { DATA_DIR: scratchDir() },
    scratchDir(),
  ];
  const code = await createClinic(first);
  const node = await startNode({ ...first, METRICS_PORT: '0' });
  const { nurse, patient, cycle } = await staffClinic(node, code);
  const socket = await node.openSocket(nurse);
  await expect
    .poll(() => readdirSync(join(first.DATA_DIR, 'backups')).join())
    .toMatch(/^daily-[\d-]+\.backup$/);

  const metrics = await (await fetch(/Metrics at (\S+)/.exec(node.printed())[1])).text();
  expect(metrics).toContain(
    'ivf_request_seconds_count{method="POST",route="/api/patients/:id/cycles",status="201"} 1',
  );
  expect(metrics).toMatch(/^ivf_sweep_age_seconds\{sweep="sweepStatuses"\} \d/m);
  expect(metrics).toMatch(/^ivf_sockets 1$/m);
  expect(metrics).toMatch(/^ivf_last_backup_timestamp_seconds [1-9]/m);
  for (const path of ['/metrics', '/api/metrics'])
    expect(await (await fetch(node.url + path)).text()).not.toContain('ivf_');

  const finishOrder = await beginOrder(node, nurse, orderFor(cycle, 'Under way'));
  const exited = node.kill('SIGTERM');
  await expect.poll(async () => (await node.send(null, getHealth)).status).toBe(503);
  expect(await finishOrder()).toBe(201);
  await socket.closed;
  expect(await exited).toEqual([0, null]);
  expect(existsSync(join(first.DATA_DIR, 'lock'))).toBe(false);

  const [file, letter] = [join(shelf, 'clinic.backup'), join(shelf, 'letter.txt')];
  writeFileSync(letter, 'Dear all');
  const refusal = async (env, ...args) => {
    const { code, stderr } = await cli(env, ...args);
    return code === 1 && stderr;
  };
  expect(await refusal(first, 'backup', letter)).toContain('exists and is not a backup');
  expect(await refusal(first, 'backup', join(shelf, 'no', 'such'))).toContain(
    'no such file or directory',
  );
  expect(await refusal({ DATA_DIR: join(shelf, 'typo') }, 'backup', file)).toContain(
    'no clinic to back up',
  );
  expect(await refusal(second, 'restore', file)).toContain('no such file or directory');
  expect(await cli(first, 'backup', file)).toMatchObject({ code: 0 });
  expect(await refusal(first, 'restore', file)).toContain('already holds data');

  /** Starts a server, adds an order, and reads her drugs, all with the sessions from before. */
  async function drugsServedFrom(env) {
    const restored = await startNode(env);
    await restored.call(nurse, createMedication, orderFor(cycle, 'Afterwards'));
    return (await restored.call(patient, getPlan)).medications.map(({ name }) => name);
  }
  const cluster = await startCluster();
  onTestFinished(cluster.close);
  const postgres = await cluster.newDatabase();
  expect(await cli(postgres, 'restore', file)).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('set JWT_SECRET'),
  });
  const JWT_SECRET = readFileSync(join(first.DATA_DIR, 'jwt-secret'), 'utf8');
  const withSecret = { ...postgres, JWT_SECRET };
  expect(await drugsServedFrom(withSecret)).toEqual(['Afterwards', 'Under way']);

  // PostgreSQL is backed up while it is being served.
  const [copy, third] = [
    join(shelf, 'postgres.backup'),
    { ...(await cluster.newDatabase()), JWT_SECRET },
  ];
  expect(await cli(withSecret, 'backup', copy)).toMatchObject({ code: 0 });
  expect(await cli(third, 'restore', copy)).toMatchObject({ code: 0, stderr: '' });
  expect(await drugsServedFrom(third)).toEqual(['Afterwards', 'Afterwards', 'Under way']);

  expect(await cli(second, 'restore', file)).toMatchObject({ code: 0, stderr: '' });
  expect(await drugsServedFrom(second)).toEqual(['Afterwards', 'Under way']);
});
