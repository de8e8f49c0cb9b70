import { randomUUID } from 'node:crypto';
import { sendMessage } from '@ivf/contract/chat';
import { createCycle } from '@ivf/contract/cycles';
import { stopMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import { getPlan } from '@ivf/contract/plan';
import { orderTrigger } from '@ivf/contract/triggers';
import { openRelay } from '../apps/server/src/platform/mail';
import { startSweeps } from '../apps/server/src/platform/sweeps';
import { at } from '../apps/server/test/harness';
import { startRelay } from '../apps/server/test/relay';
import {
  choose,
  expect,
  expectAccessible,
  fill,
  openTab,
  PHONE,
  press,
  shown,
  test,
} from './support';

const rowOf = (page, name) => page.getByRole('button', { name: new RegExp(`${name}.*(%|—)`) });

test('a nurse works through the afternoon, and the patient confirms offline', async ({
  server,
  desk,
  context,
}) => {
  const { nurse, patient, cycle, order, join } = await server.newClinic('2027-05-10 14:00');
  const gonal = await order({ dose: 225, times: ['20:00'] });
  await order({ name: 'Menopur', dose: 75, times: ['20:00'] });
  await order({
    name: 'Estradiol',
    dose: 2,
    unit: 'mg',
    route: 'oral',
    times: ['15:00', '21:00'],
    doseAt: { '21:00': 4 },
  });
  const zoe = await join('patient', 'Zoe Young');
  const hers = await server.call(nurse, createCycle, {
    params: { id: zoe.userId },
    body: { name: 'IVF 1', startDate: '2027-05-04' },
  });
  const record = ({ id }, date, value) =>
    server.call(nurse, recordMonitoring, {
      params: { id },
      body: {
        date,
        findings: [
          { kind: 'estradiol', value, unit: 'pmol/L' },
          { kind: 'follicles_right', sizes: [11, 9, 8] },
        ],
      },
    });
  await record(cycle, '2027-05-07', 734.2);
  await record(hers, '2027-05-10', 500);

  const page = await desk.signIn(nurse);
  await fill(page, { Search: 'doe' });
  await expect(rowOf(page, 'Zoe Young')).toHaveCount(0);
  await expect(rowOf(page, 'Pat Doe')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await press(page, 'Afternoon update');
  await expect(shown(page, /^200$/)).toBeVisible();
  await fill(page, {
    'Estradiol (pg/mL)': '1,250',
    'hCG (mIU/mL)': '<5',
    'Right follicles (mm)': '14 12x2',
    'Gonal-f (IU)': '150',
    'A line for her (optional)': 'Growing nicely',
  });
  await page
    .getByRole('radiogroup', { name: 'Menopur' })
    .getByRole('radio', { name: 'Stop' })
    .click();
  await page
    .getByRole('radiogroup', { name: 'Estradiol' })
    .getByRole('radio', { name: 'Hold' })
    .click();
  await choose(page, /12 May/);
  await press(page, 'Back');
  await expect(shown(page, 'Discard what you entered?')).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Add drug');
  await fill(page, {
    Drug: 'Ganirelix',
    Amount: '0.25',
    Unit: 'mg',
    Times: '8am',
    'Start date': '2027-05-11',
  });
  await press(page, 'Add to the update');
  await press(page, 'Publish update');
  await expect(shown(page, '1,250 could mean 1250 or 1.25')).toBeVisible();
  await fill(page, { 'Estradiol (pg/mL)': '1250' });
  await expectAccessible(page);
  await press(page, 'Publish update');
  await expect(shown(page, 'Gonal-f: 225 IU → 150 IU, from her next dose')).toBeVisible();
  await press(page, 'Send to her');
  // The hCG that she typed is held, so the update has to say what becomes of it.
  await choose(page, 'Go ahead, and keep it held');
  await press(page, 'Publish update');
  await press(page, 'Send to her');
  await expect(shown(page, 'Sent, not on her phone yet')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Estradiol \(pg\/mL\): .*200; .*1,250$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  const phone = await desk.signIn(patient);
  for (const line of [
    'Your clinic stopped Menopur',
    'No dose today',
    '225 → 150 IU from tonight',
    'New: 0.25 mg from tomorrow',
    'Growing nicely',
  ]) {
    await expect(shown(phone, line)).toBeVisible();
  }
  await expectAccessible(phone);
  await expect(shown(page, 'Reached her phone')).toBeVisible();
  await context.setOffline(true);
  await press(phone, 'I have read this');
  await expect(phone.getByText(/Your plan has changed|New in your plan/)).toHaveCount(0);
  expect((await server.call(patient, getPlan, {})).updates).toHaveLength(1);
  await context.setOffline(false);
  await desk.travel('2027-05-10 14:05');
  await expect(page.getByText('Confirm by phone')).toHaveCount(0);

  await press(page, 'Next patient');
  await expect(shown(page, 'Update for Zoe Young')).toBeVisible();
  await press(page, 'Publish update');
  await expect(shown(page, 'Nobody else who was seen today is waiting.')).toBeVisible();
  await press(page, 'Dashboard');
  await choose(page, 'Monitoring');
  await expect(shown(page, /^Confirmed$/)).toBeVisible();
  await press(page, 'Enter values');
  await fill(page, { Date: '2027-05-07' });
  await expect(page.getByLabel('Estradiol (pg/mL)', { exact: true })).toHaveValue('200');
  await fill(page, { 'Lining (mm)': '6,5' });
  await press(page, 'Save values');
  await expect(shown(page, /^6\.5$/)).toBeVisible();

  await server.call(nurse, stopMedication, {
    params: gonal,
    body: { reason: 'Ready', heldResult: 'keep' },
  });
  await page.getByRole('button', { name: 'Confirm by phone' }).first().click();
  await press(page, 'Yes, she confirmed');
  await expect(shown(page, /taken by Nora Nurse$/)).toBeVisible();

  await press(page, 'Assign a nurse');
  await choose(page, 'Nora Nurse');
  await expect(shown(page, 'Nurse: Nora Nurse')).toBeVisible();
  await fill(page, { Search: '' });
  await expect(rowOf(page, 'Zoe Young')).toBeVisible();
  await press(page, 'Filter');
  await choose(page, 'Nora Nurse');
  await expectAccessible(page);
  await press(page, 'Show patients');
  await expect(rowOf(page, 'Pat Doe')).toBeVisible();
  await expect(rowOf(page, 'Zoe Young')).toHaveCount(0);
});

test('a missed trigger reaches the on-call nurse’s screen and mailbox with nobody touching anything', async ({
  server,
  desk,
}) => {
  const { nurse, patient, cycle, join } = await server.newClinic('2027-05-10 15:00');
  const doctor = await join('doctor', 'Dan Doctor');
  await server.call(nurse, orderTrigger, {
    params: { id: cycle.id },
    body: {
      retrievalAt: at('2027-05-12 09:30'),
      hoursBefore: 36,
      medications: [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }],
    },
  });
  const phone = await desk.signIn(patient);
  await expect(shown(phone, /^Trigger: 250 mcg, tonight/)).toBeVisible();
  await press(phone, /^tonight.*21:30/i);
  await expect.poll(async () => (await server.call(patient, getPlan, {})).updates).toEqual([]);

  const page = await desk.signIn(nurse, PHONE);
  await expect(shown(page, 'Nobody is on call.')).toBeVisible();
  await press(page, 'Change who is on call');
  await press(page, 'Put on call: Nora Nurse');
  await expect(shown(page, /^Nobody on call can be reached.*mail relay/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await openTab(page, 'worklist');
  await expect(shown(page, 'No open alerts')).toBeVisible();

  // From here only the server's own loops run, on a clock that has passed the window.
  const relay = await startRelay();
  const stop = startSweeps({
    ...server.services,
    sweepRecords: [],
    relay: openRelay({ ...server.services.settings, SMTP_URL: relay.url }),
    clock: () => at('2027-05-10 21:46'),
  });
  const pagesTo = ({ email }) =>
    relay.mailbox.filter(({ to, text }) => to === email && text.includes('Urgent'));
  try {
    await expect(shown(page, 'Critical dose missed: Ovidrel')).toBeVisible();
    await expect(shown(page, /Paged Nora Nurse$/)).toBeVisible();
    await expect.poll(() => pagesTo(nurse)).toHaveLength(1);
  } finally {
    await stop();
    await relay.close();
  }
  expect(pagesTo(nurse)[0].text).not.toMatch(/Pat Doe|Ovidrel/);
  expect(pagesTo(doctor)).toEqual([]);

  await desk.travel('2027-05-10 21:50');
  await press(page, 'Claim: Critical dose, Pat Doe');
  await expect(shown(page, 'Claimed by Nora Nurse')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Open patient Pat Doe');
  await choose(page, 'Dose log');
  await press(page, /^By phone: Ovidrel/);
  await fill(page, { 'Time taken': '21:35' });
  await expectAccessible(page);
  await press(page, 'Save log');
  await expect(shown(page, /^Taken .*21:35.*reported by phone/)).toBeVisible();
});

test('in the afternoon, a morning drug starts now or is held for tomorrow, and she can be skipped', async ({
  server,
  desk,
}) => {
  const { nurse, patient, order, doses, join } = await server.newClinic('2027-05-10 14:00');
  await order({ name: 'Ganirelix', dose: 250, unit: 'mcg', startDate: '2027-05-11' });
  await order({ name: 'Menopur', dose: 75, pastDoses: 'next' });
  const zoe = await join('patient', 'Zoe Young');
  const hers = await server.call(nurse, createCycle, {
    params: { id: zoe.userId },
    body: { name: 'IVF 1', startDate: '2027-05-04' },
  });
  await server.call(nurse, recordMonitoring, {
    params: hers,
    body: { date: '2027-05-10', findings: [{ kind: 'lining', value: 8, unit: 'mm' }] },
  });
  const page = await desk.signIn(nurse);
  await rowOf(page, 'Pat Doe').click();
  await press(page, 'Afternoon update');
  await fill(page, { 'Lining (mm)': '95' });
  await choose(page, 'Start now');
  await choose(page, 'Hold');

  // An order that arrives meanwhile costs her nothing that she has typed.
  await order({ dose: 225, times: ['20:00'] });
  await press(page, 'Show them');
  await fill(page, { 'Gonal-f (IU)': '2250' });
  await press(page, 'Publish update');
  await expect(shown(page, 'No lining is 95 mm thick.')).toBeVisible();
  await fill(page, { 'Lining (mm)': '9.5' });
  await press(page, 'Skip for now');
  await press(page, 'Cancel');
  await press(page, 'Publish update');
  const question = page.getByRole('dialog', { name: 'Send these changes?' });
  await expect(question).toContainText('Pat Doe');
  await expect(question.getByRole('alert')).toContainText('at least ten times her last amount');
  await expect(question).toContainText(/she takes a dose now, and the next on Tue.*8:00/);
  await expect(question).toContainText(/held from now through Tue.*Her next dose is on Wed/);
  await expectAccessible(page);
  await press(page, 'Send to her');
  await expect(shown(page, 'Next is Zoe Young.')).toBeVisible();
  await expectAccessible(page);

  const first = async (drug) =>
    (await doses()).find(({ name, withdrawnAt }) => name === drug && !withdrawnAt);
  expect(await first('Ganirelix')).toMatchObject({ dueUntil: at('2027-05-10 15:00') });
  expect(await first('Menopur')).toMatchObject({ date: '2027-05-12' });
  await expect(shown(await desk.signIn(patient), 'Due now, until 15:00')).toBeVisible();
});

test('what a nurse has typed outlasts another thread and a narrower window', async ({
  server,
  desk,
}) => {
  const { nurse, patient, join } = await server.newClinic();
  for (const one of [patient, await join('patient', 'Zoe Young')]) {
    const body = { clientId: randomUUID(), body: 'Hello' };
    await server.call(one, sendMessage, { params: { id: one.userId }, body });
  }
  const page = await desk.signIn(nurse);
  await openTab(page, 'inbox');
  const message = page.getByLabel('Message', { exact: true });
  await press(page, /Pat Doe.*Hello/);
  await message.fill('Half a thought');
  await press(page, /Zoe Young.*Hello/);
  await expect(message).toHaveValue('');
  await press(page, /Pat Doe.*Hello/);
  await expect(message).toHaveValue('Half a thought');

  await openTab(page, 'dashboard');
  await rowOf(page, 'Pat Doe').click();
  await press(page, 'Add medication');
  await fill(page, { Amount: '150' });
  await page.setViewportSize({ width: 900, height: 900 });
  await expect(page.getByLabel('Search', { exact: true })).toBeHidden();
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('150');
  await expectAccessible(page);
});
