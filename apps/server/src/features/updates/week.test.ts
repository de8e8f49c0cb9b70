import { randomUUID } from 'node:crypto';
import { listAlerts, listClosedAlerts } from '@ivf/contract/alerts';
import { createCycle } from '@ivf/contract/cycles';
import { reportDevice } from '@ivf/contract/devices';
import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import { getDashboard } from '@ivf/contract/status';
import { confirmUpdate, publishUpdate } from '@ivf/contract/updates';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { phoneHolding } from '../../../test/phone';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('a week of sixty patients who do as they are told raises no alert', async () => {
  const { nurse, join, usual } = await server.newClinic('2027-05-10 09:00');
  const { call, travel } = server;
  const hours = JSON.stringify(Array(7).fill({ opens: '07:00', closes: '17:00' }));
  await server.services.database.root.updateTable('clinics').set({ hours }).execute();
  const fsh = { ...usual, dose: 225, times: ['20:00'], endDate: '2027-05-17', callToday: true };
  const antagonist = { ...fsh, name: 'Ganirelix', dose: 0.25, unit: 'mg' };

  const patients = await Promise.all(
    Array.from({ length: 60 }, async (_, index) => {
      const her = await join('patient', `Patient ${index}`);
      const body = { name: 'IVF 1', startDate: '2027-05-10' };
      const { id } = await call(nurse, createCycle, { params: { id: her.userId }, body });
      return { her, index, cycle: { id }, plan: null };
    }),
  );

  /** A third of them are seen each day after the first, and between them get every kind of decision. */
  function decision({ index, plan }, day) {
    if (day === 10) return { orders: [fsh] };
    if ((index + day) % 3 !== 0) return null;
    const [date, drug] = [
      `2027-05-${day}`,
      plan.medications.find(({ name }) => name === 'Gonal-f'),
    ];
    const edit = (changes) => ({
      edits: [{ medicationId: drug.id, baseVersion: drug.version, ...changes }],
    });
    const early = [
      {},
      edit({ dose: 150 }),
      edit({ times: ['20:30'] }),
      { orders: [{ ...antagonist, startDate: date }] },
    ];
    const late = [
      edit({ holds: [{ from: date, to: date }] }),
      { stops: [{ medicationId: drug.id, reason: 'Ready' }] },
      edit({ dose: 300 }),
    ];
    return day < 14 ? early[index % 4] : late[Math.floor(index / 3) % 3];
  }

  let logged = 0;
  for (let day = 10; day < 17; day++) {
    const seen = patients.flatMap((one) =>
      [decision(one, day)].filter(Boolean).map((body) => ({ one, body })),
    );
    await travel(`2027-05-${day} 14:00`);
    await Promise.all(
      seen.map(({ one, body }) => call(nurse, publishUpdate, { params: one.cycle, body })),
    );

    // Each leaves it to the last minute.
    await travel(`2027-05-${day} 16:29`);
    await Promise.all(
      seen.map(async ({ one }) => {
        one.plan = await call(one.her, getPlan, {});
        await call(one.her, reportDevice, { body: phoneHolding(one.plan) });
        for (const params of one.plan.updates) await call(one.her, confirmUpdate, { params });
      }),
    );
    await travel(`2027-05-${day} 21:00`);
    await Promise.all(
      patients.map(async ({ her, plan }) => {
        for (const dose of plan.doses.filter(
          (one) => one.date === `2027-05-${day}` && !one.withdrawnAt,
        )) {
          const body = { clientId: randomUUID(), state: 'taken', shownVersion: dose.version };
          await call(her, logDose, { params: dose, body });
          logged++;
        }
      }),
    );
  }
  await travel('2027-05-17 12:00');

  expect(logged).toBeGreaterThan(400);
  for (const list of [listAlerts, listClosedAlerts]) {
    expect((await call(nurse, list, { query: {} })).items).toEqual([]);
  }
  expect((await call(nurse, getDashboard, { query: {} })).counts).toMatchObject({
    red: 0,
    amber: 0,
  });
});
