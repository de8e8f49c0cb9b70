import { readFile } from 'node:fs/promises';
import { createCycle } from '@ivf/contract/cycles';
import { listPatients } from '@ivf/contract/patients';
import { choose, expect, expectAccessible, fill, openTab, press, shown, test } from './support';

async function upload(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('the manager imports patients, invites them, and imports a result', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  const manager = await desk.signIn(clinic.manager);
  await openTab(manager, 'clinic');
  await press(manager, /^Import patients/);
  await upload(
    manager,
    'May intake\n\nName;E-mail;DOB;MRN\nZoë Müller;zoe@example.org;03/04/1990;0042\nNo Address;;;0043',
  );
  await expect(shown(manager, /order of day and month cannot be told/)).toBeVisible();
  await choose(manager, /^Day/);
  await expect(shown(manager, 'It has no email address.')).toBeVisible();
  await expectAccessible(manager);
  await press(manager, 'Import 1 patient');
  await press(manager, 'Select all');
  await press(manager, 'Invite 1 selected');
  await expect(shown(manager, /^[A-Z2-9]{8}$/)).toBeVisible();

  const [zoe] = (await server.call(clinic.nurse, listPatients, { query: { q: 'zoe' } })).items;
  expect(zoe).toMatchObject({ dateOfBirth: '1990-04-03', recordNumber: '0042' });
  await server.call(clinic.nurse, createCycle, {
    params: zoe,
    body: { name: 'IVF 1', startDate: '2027-05-05' },
  });
  await manager.goto(`${server.url}/import/results`);
  await upload(manager, 'MRN;Progesterone (ng/mL)\n42;1,2');
  await expect(shown(manager, 'Progesterone 1.2 ng/mL')).toBeVisible();
  await press(manager, 'Import 1 result');
  await expect(shown(manager, 'Saved 1 result.')).toBeVisible();

  await manager.goto(`${server.url}/report`);
  await expect(shown(manager, /^50%$/)).toBeVisible();
});

test('a key is made, used and revoked, and the API reference needs no other host', async ({
  server,
  desk,
  context,
}) => {
  const manager = await desk.signIn((await server.newClinic()).manager);
  await manager.goto(`${server.url}/api-keys`);
  await press(manager, 'New key');
  await fill(manager, { Name: 'Records system' });
  await manager.getByRole('checkbox', { name: /^Read/ }).click();
  await press(manager, 'Make key');
  const headers = { authorization: `Bearer ${await shown(manager, /^\S{30,}$/).innerText()}` };
  const status = async () => (await fetch(`${server.url}/api/patients`, { headers })).status;
  expect(await status()).toBe(200);
  await press(manager, 'Revoke Records system');
  await press(manager, 'Revoke key');
  await expect.poll(status).toBe(401);

  const asked = [];
  context.on('request', (request) => asked.push(request.url()));
  await expect(shown(await desk.open('/api/docs'), "List the clinic's API keys")).toBeVisible();
  expect(asked.filter((url) => !url.startsWith(server.url))).toEqual([]);
});

test('she downloads her paper calendar, her visits, her dose log and her record', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  await clinic.order();
  const patient = await desk.signIn(clinic.patient);
  await openTab(patient, 'timeline');
  await press(patient, 'Print or export');
  await expectAccessible(patient);
  for (const [button, start] of [
    ['Download PDF', /^%PDF/],
    ['Download calendar file', /^BEGIN:VCALENDAR/],
    ['Dose log (CSV)', /Cycle,Medication/],
    ['Health record (FHIR)', /^\{"resourceType":"Bundle"/],
  ]) {
    const download = patient.waitForEvent('download');
    await press(patient, button);
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(start);
  }
});

test.describe('in a browser far to the west', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a date stays the same date, however often it is saved', async ({ server, desk }) => {
    const clinic = await server.newClinic();
    await clinic.order({ startDate: '2027-06-01', endDate: '2027-06-01' });
    const nurse = await desk.signIn(clinic.nurse);
    await press(nurse, /Pat Doe/);
    for (const Instructions of ['Once', 'Twice']) {
      await press(nurse, 'Edit Gonal-f');
      await nurse.getByLabel(/^Instructions/).fill(Instructions);
      await press(nurse, /^Save/);
      await press(nurse, 'Confirm change');
      await expect(nurse.getByRole('dialog')).toHaveCount(0);
    }
    await expect(shown(nurse, /Tue,? 1 Jun/)).toBeVisible();
    expect(await clinic.doses()).toMatchObject([{ date: '2027-06-01', withdrawnAt: null }]);
  });
});
