import { closeCycle, createEvent, updateEvent } from '@ivf/contract/cycles';
import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import { createInvite } from '@ivf/contract/patients';
import { orderTrigger } from '@ivf/contract/triggers';
import { at } from '../apps/server/test/harness';
import {
  choose,
  expect,
  expectAccessible,
  fill,
  openTab,
  PASSWORD,
  press,
  shown,
  test,
} from './support';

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
  await expect(shown(page, /Cancelled. It was to be on Tue.*8:45/)).toBeVisible();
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

test('staff are told which planned step an amount drops, and when a held drug starts again', async ({
  server,
  desk,
}) => {
  const { nurse, patient, order, doses } = await server.newClinic('2027-05-10 14:00');
  const steps = [{ from: '2027-05-14', dose: 2, times: ['08:00', '14:00', '20:00'] }];
  await order({
    name: 'Estradiol',
    dose: 2,
    unit: 'mg',
    times: ['20:00'],
    endDate: '2027-05-14',
    steps,
  });
  await order({ name: 'Progesterone', dose: 50, unit: 'mg', times: ['20:00'], everyDays: 3 });
  const hub = await desk.signIn(nurse);
  await hub.goto(`${server.url}/patients/${patient.userId}`);
  await press(hub, 'Hold Progesterone');
  await expect(shown(hub, /start again by themselves on Thu,? 13 May/)).toBeVisible();
  await press(hub, 'Close');
  await press(hub, 'Afternoon update');
  await fill(hub, { 'Estradiol (mg)': '4' });
  await press(hub, 'Publish update');
  await expect(
    shown(hub, /This drops the change to Estradiol planned from Fri,? 14 May/),
  ).toBeVisible();
  await expectAccessible(hub);
  await press(hub, 'Send to her');
  const last = async () =>
    (await doses())
      .filter((one) => one.date === '2027-05-14' && !one.withdrawnAt)
      .map(({ dose }) => dose);
  await expect.poll(last).toEqual([4]);
});

test('a manager invites a patient again at her right address, and erases one who never joined', async ({
  server,
  desk,
}) => {
  const { manager, join } = await server.newClinic();
  const { userId } = await join('patient', 'Ida Mistake');
  const hub = await desk.signIn(manager);
  await hub.goto(`${server.url}/patients/${userId}`);
  await press(hub, 'Change her email address');
  await fill(hub, { Email: 'ida.new@example.org' });
  await press(hub, 'Save');
  await expect(shown(hub, 'ida.new@example.org')).toBeVisible();
  await press(hub, /^The wrong person joined/);
  await fill(hub, { 'Send to': 'ida.right@example.org' });
  await expectAccessible(hub);
  await press(hub, 'Sign out and send new code');
  await expect(shown(hub, 'Invite not sent, copy code instead')).toBeVisible();
  await press(hub, 'Close');
  await press(hub, 'Erase her record');
  await fill(hub, { 'Type her name': 'ida.right@example.org' });
  await press(hub, 'Erase for good');
  await expect(hub.getByRole('button', { name: /^1 Green/ })).toBeVisible();
  await expectAccessible(hub);
});

test('a trigger that is phoned in after midnight is not taken for a day early', async ({
  server,
  desk,
}) => {
  const { nurse, patient, order, doses } = await server.newClinic();
  await order({ name: 'Ovidrel', times: ['19:30'], critical: true, endDate: '2027-05-10' });
  await server.travel('2027-05-11 00:50');
  const hub = await desk.signIn(nurse);
  await hub.goto(`${server.url}/patients/${patient.userId}`);
  await choose(hub, 'Dose log');
  await press(hub, /By phone/);
  await fill(hub, { 'Time taken': '00:45' });
  await press(hub, 'Save log');
  await expect(shown(hub, /18 h 45 min early. If she took it after midnight/)).toBeVisible();
  await press(hub, 'Cancel');
  await fill(hub, { 'Date taken': '2027-05-11' });
  await expect(shown(hub, /5 h 15 min late/)).toBeVisible();
  await press(hub, 'Save log');
  await expect.poll(async () => (await doses())[0].loggedAt).toBe(at('2027-05-11 00:45'));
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
