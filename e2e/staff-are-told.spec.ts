import { createCycle } from '@ivf/contract/cycles';
import { updateMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import { orderTrigger } from '@ivf/contract/triggers';
import { at } from '../apps/server/test/harness';
import { choose, expect, expectAccessible, fill, press, shown, test } from './support';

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

test('the afternoon update shows her alerts, the drugs of every open cycle, and a value that it would replace', async ({
  server,
  desk,
}) => {
  const { nurse, patient, order } = await server.newClinic('2027-05-10 07:00');
  await order({ name: 'Norethisterone', times: ['08:00', '09:00'] });
  const { id } = await server.call(nurse, createCycle, {
    params: { id: patient.userId },
    body: { name: 'IVF 2', startDate: '2027-05-11' },
  });
  await server.travel('2027-05-11 14:00');
  const hub = await desk.signIn(nurse);
  await hub.goto(`${server.url}/patients/${patient.userId}`);
  await expect(shown(hub, /Also ordered, in IVF 1: Norethisterone/)).toBeVisible();
  await press(hub, 'Afternoon update');
  await expect(hub.getByLabel('Norethisterone (IU)')).toBeVisible();
  await expect(shown(hub, /^4 missed doses/)).toBeVisible();
  await expectAccessible(hub);

  await fill(hub, { 'Estradiol (pg/mL)': '460' });
  const findings = [{ kind: 'estradiol', value: 640, unit: 'pg/mL' }];
  await server.call(nurse, recordMonitoring, {
    params: { id },
    body: { date: '2027-05-11', findings },
  });
  await expect(shown(hub, /^640$/)).toBeVisible();
  await press(hub, 'Publish update');
  await expect(
    shown(hub, /Estradiol has since been entered as 640. This replaces it with 460/),
  ).toBeVisible();
});

test('a trigger that is put off asks about a lengthened drug whose time today has passed', async ({
  server,
  desk,
}) => {
  const { nurse, patient, cycle, order, doses } = await server.newClinic();
  const { id } = await order({ name: 'Ganirelix', dose: 250, unit: 'mcg' });
  await server.call(nurse, orderTrigger, {
    params: { id: cycle.id },
    body: {
      ...{ retrievalAt: at('2027-05-12 09:30'), hoursBefore: 36 },
      medications: [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }],
      ending: [{ medicationId: id, takesThatDay: true }],
    },
  });
  await server.travel('2027-05-11 10:00');
  const hub = await desk.signIn(nurse);
  await hub.goto(`${server.url}/patients/${patient.userId}`);
  await press(hub, 'Change trigger');
  await fill(hub, { 'Egg retrieval date': '2027-05-13' });
  await choose(hub, /^Last on Tue/);
  await hub.getByRole('checkbox', { name: /did not inject/ }).click();
  await press(hub, 'Save trigger');
  await expect(shown(hub, /Ganirelix lasts longer, but she gets no dose/)).toBeVisible();
  await press(hub, 'Cancel');
  await hub.getByRole('checkbox', { name: /she takes Ganirelix now/ }).click();
  await expectAccessible(hub);
  await press(hub, 'Save trigger');
  await expect
    .poll(async () =>
      (await doses()).find((one) => one.name === 'Ganirelix' && one.date === '2027-05-11'),
    )
    .toMatchObject({ withdrawnAt: null, dueUntil: at('2027-05-11 11:00') });
});

test('a nurse is told when a colleague’s change clears an amount that she typed', async ({
  server,
  desk,
}) => {
  const { patient, nurse, order } = await server.newClinic('2027-05-10 14:00');
  const { id } = await order({ times: ['20:00'] });
  const page = await desk.signIn(nurse);
  await page.goto(`${server.url}/patients/${patient.userId}`);
  await press(page, 'Afternoon update');
  await fill(page, { 'Gonal-f (IU)': '375' });
  await server.call(nurse, updateMedication, {
    params: { id },
    body: { baseVersion: 1, times: ['21:00'] },
  });
  await press(page, 'Show them');
  await expect(shown(page, /Gonal-f was changed meanwhile/)).toBeVisible();
  await press(page, 'Publish update');
  await expect(page.getByRole('dialog', { name: 'Send these changes?' })).toContainText(
    'was cleared',
  );
});
