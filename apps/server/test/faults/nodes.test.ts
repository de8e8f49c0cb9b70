import { updateMe } from '@ivf/contract/auth';
import { createCycle } from '@ivf/contract/cycles';
import { createMedication, stopMedication } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from './cluster';
import { createClinic, orderFor, staffClinic, startNode } from './node';

const PATIENTS = 12;

test('three nodes start together and one is killed: each reminder is recorded once, and frames cross nodes', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.close);
  const env = await cluster.newDatabase();
  // On an empty database: a migration that ran twice would fail, and end its node.
  const [one, two, doomed] = await Promise.all([startNode(env), startNode(env), startNode(env)]);
  const { nurse, patient, cycle, join } = await staffClinic(doomed, await createClinic(env));

  const socket = await two.openSocket(patient);
  const others = [];
  for (let count = 0; count < PATIENTS; count++) others.push(await join('patient', 'Pat'));

  // Due this very minute, so that all three nodes' sweeps go for the reminders at once.
  const [date, time] = new Date().toISOString().slice(0, 16).split('T');
  for (const [index, { user }] of others.entries()) {
    const hers = await one.call(nurse, createCycle, {
      params: user,
      body: { name: 'IVF 1', startDate: date },
    });
    await one.call(
      nurse,
      createMedication,
      orderFor(hers, 'Gonal-f', { times: [time], startDate: date, endDate: date }),
    );
    if (index === PATIENTS / 2) await doomed.kill();
  }
  const reminded = (her) =>
    two
      .all(her, listNotifications)
      .then((all) => all.filter(({ kind }) => kind === 'reminder').length);
  await expect.poll(() => Promise.all(others.map(reminded))).toEqual(Array(PATIENTS).fill(1));

  // Any change has her reminders looked at again; the last patient's shows that this has happened.
  for (const her of others) await two.call(her, updateMe, { body: { hideNames: true } });
  const { id } = await one.call(
    nurse,
    createMedication,
    orderFor(cycle, 'Menopur', { times: [time], startDate: date }),
  );
  await expect.poll(() => reminded(patient)).toBe(1);
  expect(await Promise.all(others.map(reminded))).toEqual(Array(PATIENTS).fill(1));

  await one.call(nurse, stopMedication, { params: { id }, body: { reason: 'Changed' } });
  await socket.heard('medication.stopped');
  expect(one.printed() + two.printed()).not.toContain('"error"');
});
