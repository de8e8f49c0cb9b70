import { randomUUID } from 'node:crypto';
import { claimAlert } from '@ivf/contract/alerts';
import { sendMessage } from '@ivf/contract/chat';
import { createMedication } from '@ivf/contract/medications';
import { createInvite } from '@ivf/contract/patients';
import { getReport } from '@ivf/contract/reports';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/harness';

test('each measure counts its own clinic, by the month on its clock', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await (await server.newClinic('2027-05-31 07:00')).order();
  const { manager, nurse, patient, cycle, usual, confirm, doses, log, alerts } =
    await server.newClinic('2027-05-31 07:00');
  const say = (who) =>
    server.call(who, sendMessage, {
      params: { id: patient.userId },
      body: { clientId: randomUUID(), body: 'Hello' },
    });

  await server.call(manager, createInvite, {
    body: { email: 'late@example.org', role: 'patient' },
  });
  await server.call(nurse, createMedication, {
    params: cycle,
    body: { ...usual, times: ['08:00', '12:00', '21:00'] },
  });
  await server.travel('2027-05-31 07:20');
  await confirm();
  await server.travel('2027-05-31 08:00');
  await log((await doses())[0]);
  await say(patient);
  await server.travel('2027-05-31 08:30');
  await say(patient);
  await server.travel('2027-05-31 08:45');
  await say(nurse);
  // In UTC it is June by now.
  await server.travel('2027-05-31 22:01');
  await say(patient);
  await server.travel('2027-05-31 22:08');
  await server.call(nurse, claimAlert, {
    params: (await alerts()).find(({ level }) => level === 'red'),
    body: {},
  });
  await server.travel('2027-06-01 07:00');

  expect((await server.call(manager, getReport, { query: { months: 2 } })).months).toMatchObject([
    {
      month: '2027-05',
      invitesAccepted: { count: 1, of: 2, percent: 50 },
      adherence: { count: 1, of: 3, percent: 33 },
      confirmChange: { count: 1, medianMin: 20 },
      claimRedAlert: { count: 1, medianMin: 7 },
      answerMessage: { count: 1, medianMin: 45, stillWaiting: 1 },
    },
    { month: '2027-06', adherence: { of: 0, percent: null }, answerMessage: { medianMin: null } },
  ]);
});
