import { getPlan } from '@ivf/contract/plan';
import { orderTrigger } from '@ivf/contract/triggers';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { at } from '../apps/server/test/harness';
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

const sheetCloses = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

test('a nurse orders a real schedule, is asked about a slip, and holds it', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic('2027-05-10 07:30');
  const nurse = await desk.signIn(clinic.nurse);
  const doses = async () =>
    (await clinic.doses())
      .filter(isOnPlan)
      .map(({ date, dose, draw }) => `${date.slice(8)}: ${dose} = ${draw}`);
  await press(nurse, /Pat Doe/);
  await press(nurse, 'Add medication');
  await fill(nurse, { Drug: 'Leuprolide', Amount: '1', Unit: 'mg', Times: '8am 8pm' });
  await press(nurse, 'What to draw or dial');
  await fill(nurse, { 'She measures': '20', 'Amount at 20:00': '50' });
  await choose(nurse, 'Marks on the syringe');
  await choose(nurse, 'Under the skin');
  await expectAccessible(nurse);
  await choose(nurse, 'Every few days');
  await press(nurse, 'A change on a later day');
  await fill(nurse, {
    'From, change 1': '2027-05-14',
    'Amount, change 1': '0,25',
    'Times, change 1': '8am',
    'If she misses it (optional)': 'Phone us before noon.',
  });
  await expectAccessible(nurse);
  await press(nurse, 'Save medication');
  await expect(shown(nurse, 'Leuprolide 50 mg may be ten times off')).toBeVisible();
  await press(nurse, 'Cancel');
  await fill(nurse, { 'Amount at 20:00': '.5' });
  await press(nurse, 'Save medication');
  await sheetCloses(nurse);
  expect((await doses()).slice(0, 5)).toEqual([
    '10: 1 = 20',
    '10: 0.5 = 10',
    '12: 1 = 20',
    '12: 0.5 = 10',
    '14: 0.25 = 5',
  ]);

  await press(nurse, 'Hold Leuprolide');
  await fill(nurse, { 'First day without it': '2027-05-11', 'Last day without it': '2027-05-14' });
  await press(nurse, 'Save hold');
  await expect(shown(nurse, /On hold .*11 May to .*14 May/)).toBeVisible();
  expect((await doses())[2]).toBe('16: 0.25 = 5');

  await clinic.confirm();
  const patient = await desk.signIn(clinic.patient);
  await expect(shown(patient, 'Draw 20 marks on the syringe')).toBeVisible();
  await press(patient, 'Skip, snooze or details');
  await expect(shown(patient, /^Under the skin/)).toBeVisible();
  await expect(shown(patient, 'Phone us before noon.')).toBeVisible();
  await expectAccessible(patient);
});

test('a doctor copies a sample, changes it and approves it', async ({ server, desk }) => {
  const clinic = await server.newClinic();
  const page = await desk.signIn(await clinic.join('doctor', 'Dr Dee'), PHONE);
  await openTab(page, 'clinic');
  await press(page, /^Protocols/);
  await expect(page.getByText('Sample', { exact: true })).toHaveCount(7);
  await expectAccessible(page);
  await press(page, /^Letrozole IUI/);
  await press(page, 'Copy');
  await press(page, 'Edit Letrozole');
  await fill(page, { Amount: '5', 'Last day: days after': '0' });
  await expectAccessible(page);
  await press(page, 'Keep drug');
  await press(page, 'Save protocol');
  await expect(shown(page, 'Letrozole: The end is before the start')).toBeVisible();
  await press(page, 'Edit Letrozole');
  await fill(page, { 'Last day: days after': '6' });
  await press(page, 'Keep drug');
  await press(page, 'Add questionnaire');
  await page.getByRole('radiogroup', { name: 'Which one' }).getByRole('radio').first().click();
  await press(page, 'Keep questionnaire');
  await expectAccessible(page);
  await press(page, 'Save protocol');
  await expect(shown(page, 'A draft. A doctor must approve it')).toBeVisible();
  await press(page, 'Approve');
  await page.reload();
  await expect(shown(page, 'Approved by Dr Dee')).toBeVisible();
  await expect(shown(page, /5 mg at 21:00\s+Cycle day 3 → Cycle day 7/)).toBeVisible();
  await expectAccessible(page);
});

test('a missed trigger tells her to phone, and is ordered anew once she did not inject', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic('2027-05-10 15:00');
  const medications = [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }];
  const body = { retrievalAt: at('2027-05-12 09:30'), hoursBefore: 36, medications };
  await server.call(clinic.nurse, orderTrigger, { params: { id: clinic.cycle.id }, body });
  await clinic.confirm();
  await server.travel('2027-05-10 21:46');
  const [patient, nurse] = [await desk.signIn(clinic.patient), await desk.signIn(clinic.nurse)];
  await expect(shown(patient, /Ovidrel was not logged on time.*555 0100/)).toBeVisible();

  await nurse.emulateMedia({ colorScheme: 'dark' });
  await openTab(nurse, 'clinic');
  await press(nurse, /^Triggers tonight/);
  await press(nurse, /Pat Doe.*Time confirmed.*Not logged/);
  await expectAccessible(nurse);
  await press(nurse, 'Change trigger');
  await fill(nurse, { 'Egg retrieval time': '11:00' });
  await press(nurse, 'Save trigger');
  await expect(shown(nurse, 'Confirm this first')).toBeVisible();
  await nurse.getByRole('checkbox', { name: /did not inject/ }).click();
  await press(nurse, 'Save trigger');
  await expect(
    nurse.getByRole('button', { name: /Pat Doe.*Time not confirmed.*Due 23:00/ }),
  ).toBeVisible();

  await expect(shown(patient, 'In 1 h 14 min')).toBeVisible();
  await expect(patient.getByText(/was not logged on time/)).toHaveCount(0);
  expect((await server.call(clinic.patient, getPlan, {})).doses).toHaveLength(2);
});

test('an edit that would undo a step or crowd two doses is stopped, and a new interval is plain', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic('2027-05-10 14:00');
  await clinic.order({
    times: ['23:30'],
    steps: [{ from: '2027-05-14', dose: 75, times: ['23:30'] }],
  });
  await server.travel('2027-05-11 14:00');
  const nurse = await desk.signIn(clinic.nurse);
  await press(nurse, /Pat Doe/);
  await press(nurse, 'Edit Gonal-f');
  await fill(nurse, { Times: '00:30', 'Change applies from': '2027-05-16' });
  await press(nurse, 'Save changes');
  await expect(shown(nurse, /A change is planned from Fri.*Apply this from before/)).toBeVisible();
  await fill(nurse, { 'Change applies from': '2027-05-11' });
  await press(nurse, 'Save changes');
  await expect(shown(nurse, /two doses close together: Tue.*23:30 and Wed.*0:30/)).toBeVisible();
  await press(nurse, 'Cancel');

  await fill(nurse, { Times: '23:30' });
  await choose(nurse, 'Every few days');
  await press(nurse, 'Save changes');
  await expect(shown(nurse, /Her next dose is on Wed.*23:30/)).toBeVisible();
  await press(nurse, 'Confirm change');
  await sheetCloses(nurse);
  const patient = await desk.signIn(clinic.patient);
  await expect(
    shown(patient, 'No dose tonight. Now every 2 days, starting tomorrow'),
  ).toBeVisible();
  await expectAccessible(patient);
});
