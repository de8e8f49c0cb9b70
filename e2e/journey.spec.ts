import { listArticles, updateArticle } from '@ivf/contract/articles';
import { updateMe } from '@ivf/contract/auth';
import { applyProtocol, approveProtocol, listProtocols } from '@ivf/contract/protocols';
import { isOnPlan } from '@ivf/domain/doses/standing';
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

const OIL = {
  name: 'Progesterone in oil',
  dose: 50,
  unit: 'mg',
  method: 'intramuscular',
  times: ['20:00'],
};
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

async function publishSamples(server, { manager }) {
  for (const { id } of (await server.call(manager, listArticles, { query: {} })).items) {
    await server.call(manager, updateArticle, {
      params: { id },
      body: { baseVersion: 1, published: true },
    });
  }
}

test('one couple, from retrieval to a released result', async ({ server, desk }) => {
  test.slow();
  const clinic = await server.newClinic('2027-05-22 15:00');
  await publishSamples(server, clinic);
  const [patient, nurse] = [await desk.signIn(clinic.patient), await desk.signIn(clinic.nurse)];
  const sheetCloses = () => expect(nurse.getByRole('dialog')).toHaveCount(0);
  let partner;

  await test.step('she invites him, and he joins', async () => {
    await openTab(patient, 'profile');
    await press(patient, /^Partner and helpers/);
    await press(patient, 'Invite someone');
    await fill(patient, { 'Their name': 'Sam' });
    await tick(patient, /see my results/);
    await expectAccessible(patient);
    await press(patient, 'Make an invite code');
    partner = await desk.open(`/invite?code=${await shown(patient, /^[A-Z2-9]{8}$/).innerText()}`);
    await fill(partner, { 'Your name': 'Samuel', 'New password': PASSWORD });
    await partner.getByRole('checkbox').click();
    await press(partner, 'Create account');
    await expect(shown(partner, /sign in as sam-\d+/)).toBeVisible();
    await expect(partner.locator('a[href$="/chat"]')).toHaveCount(0);
    await patient.goto(`${server.url}/results`);
    await press(patient, 'Call me first');
  });

  await test.step('the count of her eggs, and what comes next', async () => {
    await press(nurse, /Pat Doe/);
    await choose(nurse, 'Results');
    await press(nurse, 'Update: Eggs and embryos');
    await fill(nurse, {
      'Eggs retrieved': '11',
      Mature: '19',
      'Next update (optional)': '2027-05-27',
    });
    await tick(nurse, /I have called her/);
    await press(nurse, 'Save and show her');
    await expect(shown(nurse, 'The step before leaves at most 11')).toBeVisible();
    await expectAccessible(nurse);
    await fill(nurse, { Mature: '9' });
    await press(nurse, 'Save and show her');
    await expect(patient.getByRole('listitem')).toHaveText(['Eggs retrieved11', 'Mature9']);
    await expect(shown(partner, /What comes next · Thu,? 27 May/)).toBeVisible();
    await expectAccessible(partner);
  });

  await test.step('he gives an injection by the guide, and she sees it at once', async () => {
    await clinic.order({ ...OIL, endDate: '2027-05-22' });
    await desk.travel('2027-05-22 20:00');
    await patient.goto(`${server.url}/today`);
    await press(partner, 'Steps and details');
    await expect(partner.getByRole('button', { name: 'Skip' })).toHaveCount(0);
    await press(partner, /^Step by step/);
    await expect(shown(partner, /change to the injecting needle/)).toBeVisible();
    await press(partner, 'Back');
    await choose(partner, 'Right buttock');
    await expectAccessible(partner);
    await press(partner, 'Mark as taken');
    await expect(shown(patient, 'Progesterone in oil taken at 20:00 (Sam)')).toBeVisible();
  });

  await test.step('news of her embryos is held, and she opens it herself', async () => {
    await desk.travel('2027-05-27 10:00');
    await press(nurse, 'Update: Eggs and embryos');
    await fill(nurse, { Fertilised: '7', Blastocysts: '1' });
    await press(nurse, 'Add embryo');
    await fill(nurse, { Day: '5', Grade: '4AB' });
    await choose(nurse, 'Transferred');
    await press(nurse, 'Keep embryo');
    await press(nurse, 'Save and hold for a call');
    await expect(shown(nurse, 'Held for your call: her embryo update')).toBeVisible();
    await expectAccessible(nurse);

    await press(patient, 'Results');
    await expect(patient.getByRole('listitem')).toHaveCount(2);
    await press(patient, 'Don’t wait for the call');
    await press(patient, 'Open it now');
    await press(patient, /^Embryo 1 · 4AB/);
    await expect(shown(patient, /An expanded blastocyst/)).toBeVisible();
    await expectAccessible(patient);
    await press(patient, 'Close');
    await expect(shown(nurse, /opened her embryo update before your call/)).toBeVisible();
  });

  await test.step('her pregnancy test waits for the call, and a stop would give it away', async () => {
    await desk.travel('2027-06-06 13:00');
    await clinic.order({ ...OIL, startDate: '2027-06-06', name: 'Prolutex' });
    await partner.goto(`${server.url}/results`);
    await choose(nurse, 'Monitoring');
    await press(nurse, 'Enter values');
    await fill(nurse, { 'hCG (mIU/mL)': '184' });
    await press(nurse, 'Save values');
    await expect(shown(nurse, /Held for your call: her pregnancy test/)).toBeVisible();
    await choose(nurse, 'Plan');
    await press(nurse, 'Stop Prolutex');
    await expect(
      shown(nurse, /not yet heard her pregnancy test, and this change could tell her/),
    ).toBeVisible();
    await expectAccessible(nurse);
    await press(nurse, 'Close');
    for (const page of [patient, partner]) await expect(page.getByText('hCG')).toHaveCount(0);

    await press(nurse, 'Release result: Pat Doe');
    await press(nurse, 'I have called her: release');
    await sheetCloses();
    for (const page of [patient, partner]) await expect(shown(page, /^184$/)).toBeVisible();
    await expectAccessible(patient);
  });

  await test.step('the pregnancy is dated from the transfer, and her support goes on', async () => {
    await choose(nurse, 'Results');
    await press(nurse, 'Record outcome');
    await choose(nurse, 'Pregnancy confirmed');
    await fill(nurse, { 'Day of the transfer or insemination': '2027-05-27' });
    await tick(nurse, /I have called her/);
    await press(nurse, 'Save and show her');
    await press(patient, 'Back');
    await expect(shown(patient, '4 weeks, 1 day')).toBeVisible();
    await expect(shown(patient, 'Estimated due date: 12 February 2028')).toBeVisible();
    await expect(shown(patient, 'Prolutex')).toBeVisible();
    await expectAccessible(patient);
  });
});

test('after a negative test Today is quiet, in Spanish too', async ({ server, desk }) => {
  const clinic = await server.newClinic('2027-06-06 13:00');
  await publishSamples(server, clinic);
  await clinic.order(OIL);
  await server.call(clinic.patient, updateMe, { body: { language: 'es' } });
  const [patient, nurse] = [await desk.signIn(clinic.patient), await desk.signIn(clinic.nurse)];

  await press(nurse, /Pat Doe/);
  await choose(nurse, 'Results');
  await press(nurse, 'Record outcome');
  await choose(nurse, 'Negative test');
  await tick(nurse, 'Stop Progesterone in oil');
  await fill(nurse, { 'Follow-up visit (optional)': '2027-06-21' });
  await tick(nurse, /I have called her/);
  await expectAccessible(nurse);
  await press(nurse, 'Save and show her');

  await expect(shown(patient, 'Lo sentimos mucho')).toBeVisible();
  await clinic.confirm();
  await expect(shown(patient, 'Follow-up visit')).toBeVisible();
  await expect(shown(patient, 'When the news is not what you hoped for')).toBeVisible();
  await expect(patient.getByText('Progesterone')).toHaveCount(0);
  await expectAccessible(patient);
  await openTab(patient, 'resources');
  await expect(shown(patient, 'The trigger injection')).toBeVisible();
  await expect(patient.getByText('The first weeks')).toHaveCount(0);
});

test('offline, she counts her supplies, logs a dose that he logged too, and reports a mistake', async ({
  server,
  desk,
  context,
}) => {
  const clinic = await server.newClinic('2027-05-10 08:00');
  const partner = await clinic.addPartner();
  await clinic.order({ method: 'subcutaneous' });
  await publishSamples(server, clinic);
  const patient = await desk.signIn(clinic.patient);
  await press(patient, 'Skip, snooze or details');
  await expect(shown(patient, 'Step by step')).toBeVisible();

  await context.setOffline(true);
  await choose(patient, 'Lower belly, left');
  await press(patient, 'Mark as taken');
  await press(patient, /^Step by step/);
  await expect(shown(patient, /Turn the dial/)).toBeVisible();
  await press(patient, 'Back');
  await press(patient, 'Back');
  await press(patient, 'Supplies');
  await press(patient, /^Gonal-f Not counted/);
  await fill(patient, {
    'Full pens, vials or boxes': '1',
    'Amount in each (IU)': '300',
    'Amount left in opened ones (IU)': '37,5',
  });
  await expectAccessible(patient);
  await press(patient, 'Save');
  await expect(shown(patient, /337.5.IU left · runs out on Thu,? 13 May/)).toBeVisible();
  await expectAccessible(patient);
  await press(patient, 'Back');
  await press(patient, 'I made a mistake with a dose');
  await choose(patient, /^Gonal-f, Mon/);
  await fill(patient, { 'What happened?': 'Some leaked out' });
  await expectAccessible(patient);
  await press(patient, 'Tell my clinic');
  await expect(shown(patient, 'Your report has not left this device yet.')).toBeVisible();

  await clinic.log((await clinic.doses())[0], {}, partner);
  await context.setOffline(false);
  await expect(shown(patient, 'Your clinic has your report.')).toBeVisible();
  await press(patient, 'Done');
  await expect(shown(patient, 'Was Gonal-f given twice?')).toBeVisible();
  await expectAccessible(patient);
  await press(patient, 'Yes, or not sure');
  await expect(shown(patient, 'Please phone your clinic now: 555 0100')).toBeVisible();
  await expect
    .poll(async () => (await clinic.alerts()).map(({ kind }) => kind).sort())
    .toEqual(['dose_mistake', 'double_dose', 'running_out']);

  await patient.goto(`${server.url}/doses/${(await clinic.doses())[1].id}`);
  await shown(patient, /^Last used: Lower belly, left/).scrollIntoViewIfNeeded();
  await expect(shown(patient, 'Rested longest: Lower belly, right')).toBeVisible();
  await expectAccessible(patient);
});

test('her period reaches the worklist, from where her plan is moved', async ({ server, desk }) => {
  const clinic = await server.newClinic('2027-05-10 08:00');
  const { items } = await server.call(clinic.nurse, listProtocols, { query: {} });
  const protocol = items.find(({ name }) => name === 'Antagonist');
  await server.call(await clinic.join('doctor', 'Dr Dee'), approveProtocol, {
    params: protocol,
    body: { version: 1 },
  });
  const body = { protocolId: protocol.id, name: 'IVF 2', startDate: '2027-05-13' };
  await server.call(clinic.nurse, applyProtocol, { params: { id: clinic.patient.userId }, body });
  await clinic.confirm();

  const [patient, nurse] = [await desk.signIn(clinic.patient), await desk.signIn(clinic.nurse)];
  await press(patient, 'My period started');
  await press(patient, 'Tell my clinic');
  await openTab(nurse, 'worklist');
  await press(nurse, 'Move her plan: Pat Doe');
  await expect(nurse.getByLabel('Date', { exact: true })).toHaveValue('2027-05-10');
  await press(nurse, 'Save these changes');
  await expect.poll(async () => (await clinic.doses()).find(isOnPlan).date).toBe('2027-05-11');
});
