import { resolve } from 'node:path';
import { stopMedication } from '@ivf/contract/medications';
import { getPlan } from '@ivf/contract/plan';
import { writeBackup } from '../apps/server/src/features/backups/backup';
import { STALLED_AFTER_MS } from '../apps/server/src/platform/sweeps';
import { startTestServer } from '../apps/server/test/harness';
import { restoredServer } from '../apps/server/test/restoring';
import { test as base, expect, press, shown } from './support';

const webRoot = resolve('dist/web');

// A server of its own, since the test replaces it.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, provide) => provide(await startTestServer({ webRoot })),
    { scope: 'worker', timeout: 120_000 },
  ],
});

test('the server stalls, is lost and is restored: staff are warned, and her phone resends', async ({
  server,
  desk,
}) => {
  const { services } = server;
  const clinic = await server.newClinic();
  await clinic.order();
  const evening = await clinic.order({ name: 'Menopur', times: ['20:00'] });
  const patient = await desk.signIn(clinic.patient);
  const nurse = await desk.signIn(clinic.nurse);

  const sweep = { name: 'stuck', succeededAt: -STALLED_AFTER_MS, failures: 0 };
  services.sweepRecords.push(sweep);
  await desk.travel('2027-05-10 07:05');
  await expect(shown(nurse, 'The server has stopped its timed checks')).toBeVisible();
  services.sweepRecords.pop();
  await desk.travel('2027-05-10 07:10');
  await expect(shown(nurse, 'The server has stopped its timed checks')).toBeHidden();

  const file = test.info().outputPath('clinic.backup');
  await writeBackup(services.database.root, services.settings, file, services.clock());
  await server.travel('2027-05-10 07:12');
  await press(patient, 'Mark as taken');
  await expect.poll(async () => (await clinic.doses())[0].logState).toBe('taken');
  const stop = { params: { id: evening.id }, body: { reason: 'After the scan' } };
  await server.call(clinic.nurse, stopMedication, stop);
  await expect(shown(patient, 'Your clinic stopped Menopur')).toBeVisible();

  await server.close();
  await expect(shown(nurse, 'Connection lost')).toBeVisible();
  const restored = await restoredServer(file, services, {
    webRoot,
    port: Number(new URL(server.url).port),
  });
  try {
    for (const page of [nurse, patient]) await page.reload();
    await expect(shown(patient, 'Please call your clinic')).toBeVisible();
    await expect(shown(nurse, 'Her phone held a later plan')).toBeVisible();
    const { doses } = await restored.call(clinic.patient, getPlan, {});
    expect(doses[0]).toMatchObject({ logState: 'taken', logs: [expect.anything()] });
  } finally {
    await restored.close();
  }
});
