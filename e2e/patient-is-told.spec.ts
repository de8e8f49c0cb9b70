import { closeCycle, createEvent, updateEvent } from '@ivf/contract/cycles';
import { createMedication, stopMedication, updateMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import { createInvite } from '@ivf/contract/patients';
import { orderTrigger } from '@ivf/contract/triggers';
import { at } from '../apps/server/test/harness';
import { expect, expectAccessible, fill, openTab, PASSWORD, press, shown, test } from './support';

test('a moved visit comes into view wherever she had scrolled, and a cancelled cycle says so', async ({
  server,
  desk,
}) => {
  const { nurse, patient, cycle, order, confirm } = await server.newClinic();
  await order({ times: ['08:00', '12:00', '16:00', '20:00'] });
  const { id } = await server.call(nurse, createEvent, {
    params: { id: cycle.id },
    body: { kind: 'test', title: 'Scan', at: at('2027-05-11 09:45') },
  });
  await confirm();
  const page = await desk.signIn(patient);
  await shown(page, 'Last updated').scrollIntoViewIfNeeded();
  await openTab(page, 'chat');
  await server.call(nurse, updateEvent, { params: { id }, body: { at: at('2027-05-11 08:45') } });
  await openTab(page, 'today');
  await expect(shown(page, /Moved to Tue.*8:45. It was Tue.*9:45/)).toBeInViewport();
  await expectAccessible(page);

  await server.call(nurse, closeCycle, { params: { id: cycle.id }, body: { status: 'cancelled' } });
  await expect(shown(page, /Cancelled. It was to be on Tue.*9:45/)).toBeVisible();
  await expect(page.getByText(/Moved to/)).toHaveCount(0);
  await press(page, 'I have read this');
  await expect(shown(page, 'This cycle has been cancelled')).toBeInViewport();
  await expectAccessible(page);
});

test('a missed dose is not offered under a hold, and her partner is told to leave out the next', async ({
  server,
  desk,
}) => {
  const { nurse, patient, order, confirm, addPartner } = await server.newClinic();
  const { id } = await order({ ifMissed: 'Take it when you remember.' });
  const partner = await addPartner();
  await server.travel('2027-05-10 14:00');
  const page = await desk.signIn(patient);
  await expect(
    shown(page, /Gonal-f \(Mon.*8:00\) is not logged.*Take it when you remember/),
  ).toBeVisible();
  await server.call(nurse, updateMedication, {
    params: { id },
    body: { baseVersion: 1, holds: [{ from: '2027-05-10', to: '2027-05-12' }] },
  });
  await confirm();
  await press(page, /Gonal-f.*Missed/);
  await expect(shown(page, /on hold. Do not take the 0?8:00 dose late/)).toBeVisible();
  await expect(page.getByText(/Take it when you remember|Mark as taken/)).toHaveCount(0);
  await expectAccessible(page);
  const his = await desk.signIn(partner);
  await expect(shown(his, /Do not give:\sGonal-f, Tue.*8:00/)).toBeVisible();
  await expectAccessible(his);
});

test('no screen counts days from a trigger that was stopped', async ({ server, desk }) => {
  const { nurse, patient, cycle, confirm } = await server.newClinic();
  const { medicationIds } = await server.call(nurse, orderTrigger, {
    params: { id: cycle.id },
    body: {
      ...{ retrievalAt: at('2027-05-12 09:30'), hoursBefore: 36 },
      medications: [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }],
    },
  });
  await server.call(nurse, stopMedication, {
    params: { id: medicationIds[0] },
    body: { reason: 'Too early' },
  });
  await confirm();
  await server.travel('2027-05-11 09:00');
  const [page, hub] = [await desk.signIn(patient), await desk.signIn(nurse)];
  await expect(shown(page, /Your trigger is no longer in your plan/)).toBeVisible();
  await press(hub, /Pat Doe.*her trigger was stopped/);
  await hub.reload();
  await expect(hub.getByRole('heading', { name: 'Trigger stopped' })).toBeVisible();
  for (const one of [page, hub]) {
    await expect(one.getByText('after the trigger')).toHaveCount(0);
    await expectAccessible(one);
  }
});

test('a held result is released under her name, and one that she opens comes into view', async ({
  server,
  desk,
}) => {
  const { nurse, patient, cycle } = await server.newClinic();
  const record = (day, finding) =>
    server.call(nurse, recordMonitoring, {
      params: { id: cycle.id },
      body: { date: `2027-05-${day}`, findings: [finding] },
    });
  for (const day of ['06', '07', '08', '09'])
    await record(day, { kind: 'estradiol', value: 400, unit: 'pg/mL' });
  await record('10', { kind: 'hcg', value: 184, unit: 'mIU/mL' });
  const hub = await desk.signIn(nurse);
  await openTab(hub, 'worklist');
  await press(hub, 'Release result: Pat Doe');
  await expect(hub.getByRole('dialog')).toContainText(/Pat Doe.*hCG 184/);

  const page = await desk.signIn(patient);
  await press(page, 'Results');
  await press(page, 'Don’t wait for the call');
  await press(page, 'Open it now');
  await expect(shown(page, /is now on this page/)).toBeInViewport();
  await expectAccessible(page);
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'Europe/Madrid' });

  test('a visit is told with the clinic’s time, and its date where that differs', async ({
    server,
    desk,
  }) => {
    const { nurse, patient, cycle } = await server.newClinic();
    for (const time of ['09:30', '19:30']) {
      await server.call(nurse, createEvent, {
        params: { id: cycle.id },
        body: { kind: 'test', title: 'Scan', at: at(`2027-05-12 ${time}`) },
      });
    }
    const page = await desk.signIn(patient);
    await expect(shown(page, /Booked for Wed.*15:30 \(0?9:30 at the clinic\)/)).toBeVisible();
    await expect(shown(page, /Booked for Thu.*1:30 \(Wed.*19:30 at the clinic\)/)).toBeVisible();
  });
});

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-ES' });

  test('she joins in Spanish, and stays in it', async ({ server, desk }) => {
    const { manager } = await server.newClinic();
    const body = { email: 'lucia.joins@example.org', role: 'patient' };
    const page = await desk.open(
      `/invite?code=${(await server.call(manager, createInvite, { body })).code}`,
    );
    await fill(page, { 'Tu nombre': 'Lucía' });
    await page.locator('input[type=password]').fill(PASSWORD);
    await page.getByRole('checkbox').click();
    await press(page, 'Crear cuenta');
    await expect(page.getByRole('heading', { name: 'Hoy' })).toBeVisible();
  });
});

test('a new order tells its steps and its end, and a held drug stays in sight', async ({
  server,
  desk,
}) => {
  const { patient, nurse, cycle, usual, order } = await server.newClinic('2027-05-10 15:00');
  const { id } = await order({ times: ['20:00'] });
  const holds = [{ from: '2027-05-10', to: '2027-05-10' }];
  await server.call(nurse, updateMedication, { params: { id }, body: { baseVersion: 1, holds } });
  await server.call(nurse, createMedication, {
    params: { id: cycle.id },
    body: {
      ...usual,
      ...{ name: 'Prednisone', dose: 20, unit: 'mg', route: 'oral', times: ['21:00'] },
      ...{ endDate: '2027-05-14', steps: [{ from: '2027-05-12', dose: 10, times: ['21:00'] }] },
    },
  });
  const page = await desk.signIn(patient);
  await expect(
    shown(page, /Then, from Wed,? 12 May: 21:00 \(10 mg\)\s+Last day: Fri,? 14 May/),
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'I have read this');
  await expect(shown(page, /On hold through Mon,? 10 May/)).toBeVisible();
  await expectAccessible(page);
  await desk.travel('2027-05-12 20:30');
  await press(page, 'Mark as taken');
  await expect(shown(page, /Prednisone has a new amount. Last time it was 20/)).toBeVisible();
  await expectAccessible(page);
});

test('a step down from one order to another does not read as the end of the drug', async ({
  server,
  desk,
}) => {
  const { patient, nurse, cycle, usual, order } = await server.newClinic('2027-05-10 14:00');
  const drug = { name: 'Leuprolide', unit: 'mg', times: ['20:00'] };
  const { id } = await order({ ...drug, dose: 1 });
  await server.call(nurse, updateMedication, {
    params: { id },
    body: { baseVersion: 1, endDate: '2027-05-10' },
  });
  await server.call(nurse, createMedication, {
    params: { id: cycle.id },
    body: { ...usual, ...drug, dose: 0.5, startDate: '2027-05-11' },
  });
  const page = await desk.signIn(patient);
  const told =
    'Follow your order for 0.5 mg at 20:00. The earlier one, for 1 mg at 20:00, does not';
  await expect(shown(page, told)).toBeVisible();
  await expectAccessible(page);
  await desk.travel('2027-05-11 20:02');
  await press(page, 'Mark as taken');
  await expect(shown(page, /Leuprolide taken/)).toBeVisible();
  await expect(shown(page, told)).toBeVisible();
  await expect(page.getByText(/No more doses/)).toHaveCount(0);
});
