import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { login } from '@ivf/contract/auth';
import { logDose } from '@ivf/contract/doses';
import { createMedication, stopMedication } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { getPlan } from '@ivf/contract/plan';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from './cluster';
import { createClinic, LONG, orderFor, PASSWORD, scratchDir, staffClinic, startNode } from './node';

const ROUNDS = LONG ? 50 : 2;
const WRITERS = 3;

const DATABASES = {
  'the embedded database': async () => ({ DATA_DIR: scratchDir() }),
  async PostgreSQL() {
    const cluster = await startCluster();
    onTestFinished(cluster.close);
    return cluster.newDatabase();
  },
};

/** Orders, logs and stops until the server dies, and notes each write that it acknowledged. */
async function write(node, { nurse, patient, cycle }, acknowledged, afterEach) {
  async function step(kind, user, route, input, id?) {
    const reply = await node.call(user, route, input);
    acknowledged[kind].push(id ?? reply.id);
    afterEach();
    return reply;
  }
  try {
    for (;;) {
      const order = orderFor(cycle, `Drug ${randomUUID()}`);
      const { id } = await step('orders', nurse, createMedication, order);
      const { doses } = await node.call(patient, getPlan);
      const dose = doses.find(({ medicationId }) => medicationId === id);
      const log = { clientId: randomUUID(), state: 'skipped', skipReason: 'Away' };
      await step('logs', patient, logDose, { params: { id: dose.id }, body: log }, log.clientId);
      await step('stops', nurse, stopMedication, { params: { id }, body: { reason: 'Changed' } });
    }
  } catch (error) {
    // Only a dead connection ends the writing; a refusal is a failure.
    if (!(error instanceof TypeError)) throw error;
  }
}

async function checkWhole(node, { patient }, acknowledged) {
  const { medications, doses } = await node.call(patient, getPlan);
  const notices = await node.all(patient, listNotifications);
  const stopped = medications.filter(({ status }) => status === 'stopped');
  const logs = doses.flatMap((dose) => dose.logs.map(({ clientId }) => clientId));
  expect(medications.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.orders));
  expect(stopped.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.stops));
  expect(logs).toEqual(expect.arrayContaining(acknowledged.logs));

  for (const { id, name, status } of medications) {
    const own = doses.filter(({ medicationId }) => medicationId === id);
    const isStopped = status === 'stopped';
    expect(own).toHaveLength(3);
    for (const dose of own) {
      expect(dose.logState === 'skipped').toBe(dose.logs.length > 0);
      if (dose.logs.length === 0) expect(!!dose.withdrawnAt).toBe(isStopped);
    }
    const told = notices.filter(({ title, body }) =>
      `${title} ${body}`.includes(`stopped ${name}`),
    );
    expect(told).toHaveLength(isStopped ? 1 : 0);
  }
}

test.for(Object.keys(DATABASES))(
  `kill -9 during writes on %s, ${ROUNDS} rounds: nothing acknowledged is lost or half done`,
  async (database) => {
    const env = await DATABASES[database]();
    const code = await createClinic(env);
    let node = await startNode(env);
    const clinic = await staffClinic(node, code);
    const acknowledged = { orders: [], logs: [], stops: [] };

    for (let round = 0; round < ROUNDS; round++) {
      // Each round dies at another point of the work, with the other writers in mid-request.
      let left = 6 + (round % 7);
      const { kill } = node;
      const countDown = () => --left === 0 && setTimeout(kill, (round * 7) % 40);
      await Promise.all(
        Array.from({ length: WRITERS }, () => write(node, clinic, acknowledged, countDown)),
      );
      expect(await kill()).toEqual([null, 'SIGKILL']);
      // Spares each round the 10 s in which the lock goes stale, which the command line's test covers.
      if (env.DATA_DIR) rmSync(join(env.DATA_DIR, 'lock'), { recursive: true });

      node = await startNode(env);
      for (const role of ['nurse', 'patient']) {
        const body = { email: clinic[role].user.email, password: PASSWORD };
        clinic[role] = await node.call(null, login, { body });
      }
      await checkWhole(node, clinic, acknowledged);
    }
    const count = Object.values(acknowledged).flat().length;
    expect(count).toBeGreaterThanOrEqual(6 * ROUNDS);
    console.log(`${count} acknowledged writes were all kept.`);
  },
);
