import { setTimeout as pause } from 'node:timers/promises';
import { SOCKET_CLOSE } from '@ivf/contract/frames';
import { getHealth } from '@ivf/contract/health';
import { createMedication } from '@ivf/contract/medications';
import { getPlan } from '@ivf/contract/plan';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { cuttableLink, startCluster } from './cluster';
import { createClinic, LONG, orderFor, staffClinic, startNode } from './node';

const OUTAGE_MS = LONG ? 65_000 : 0;

let cluster;
beforeAll(async () => {
  cluster = await startCluster();
  return cluster.close;
});

test(`PostgreSQL restarts, crashes and vanishes${LONG ? ', a minute each' : ''}: 503s, then recovery`, async () => {
  const link = await cuttableLink(cluster.port);
  onTestFinished(link.close);
  const env = await cluster.newDatabase(link.port);
  const code = await createClinic(env);
  const node = await startNode(env);
  const { nurse, patient, cycle } = await staffClinic(node, code);
  const outages = {
    restart: [() => cluster.stop('fast'), cluster.start],
    crash: [() => cluster.stop('immediate'), cluster.start],
    vanish: [link.silence, link.mend],
  };

  for (const [name, [begin, end]] of Object.entries(outages)) {
    const before = await node.openSocket(nurse);
    await begin();
    const until = Date.now() + OUTAGE_MS;
    do {
      const [socket, ...replies] = await Promise.all([
        node.openSocket(patient),
        node.send(null, getHealth),
        node.send(patient, getPlan),
        node.send(nurse, createMedication, orderFor(cycle, 'Refused')),
      ]);
      for (const reply of replies)
        expect(reply, name).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      // Not as unauthenticated, and not left open to look live.
      expect([await before.closed, await socket.closed]).toEqual(
        Array(2).fill(SOCKET_CLOSE.resync),
      );
      if (LONG) await pause(1000);
    } while (Date.now() < until);

    await end();
    await expect.poll(async () => (await node.send(null, getHealth)).status).toBe(200);
    // As the app does: a socket that was opened before the server listened again is closed once more.
    await expect
      .poll(async () => {
        const socket = await node.openSocket(patient);
        await node.call(nurse, createMedication, orderFor(cycle, `After ${name}`));
        await Promise.race([socket.closed, socket.heard('plan.changed')]);
        return socket.types();
      })
      .toContain('plan.changed');
  }

  const names = new Set((await node.call(patient, getPlan)).medications.map(({ name }) => name));
  expect(names).toEqual(new Set(['After crash', 'After restart', 'After vanish']));
  expect(node.printed()).toContain('sweep recovered');
  expect(await node.kill('SIGTERM')).toEqual([0, null]);
});
