import { choose, expect, fill, openTab, PASSWORD, press, shown, test } from './support';

test('an invited patient joins and has nothing scheduled', async ({ server, desk }) => {
  const clinic = await server.newClinic();
  const manager = await desk.signIn(clinic.manager);
  await openTab(manager, 'clinic');
  await press(manager, /^Invite/);
  await fill(manager, { Email: 'New.Patient@Example.org' });
  await press(manager, 'Send invite');
  await expect(shown(manager, 'Invite not sent, copy code instead')).toBeVisible();
  const code = await shown(manager, /^[A-Z2-9]{8}$/).innerText();

  const patient = await desk.open('/sign-in');
  await fill(patient, { Email: 'new.patient@example.org', Password: PASSWORD });
  await press(patient, 'Sign in');
  await expect(shown(patient, 'Email or password incorrect')).toBeVisible();
  await press(patient, 'I have an invite code');
  await fill(patient, {
    'Invite code': code.toLowerCase(),
    'Your name': 'Nia',
    'New password': PASSWORD,
  });
  await patient.getByRole('checkbox').press('Space');
  await press(patient, 'Create account');
  await expect(shown(patient, 'Nothing scheduled today')).toBeVisible();

  await Promise.all([patient.reload(), manager.reload()]);
  await expect(shown(patient, 'Nothing scheduled today')).toBeVisible();
  await expect(shown(manager, 'Send invite')).toBeVisible();
  await openTab(patient, 'profile');
  await press(patient, 'Sign out');
  await expect(shown(patient, 'I have an invite code')).toBeVisible();
});

test('a nurse orders, the patient logs on time and then late, and the nurse stops it', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic('2027-05-10 07:30');
  const [nurse, patient] = [await desk.signIn(clinic.nurse), await desk.signIn(clinic.patient)];
  await press(nurse, /Pat Doe/);
  await press(nurse, 'Add medication');
  await fill(nurse, { Drug: 'Gonal-f', Amount: '150', Unit: 'IU', Times: '8am' });
  await press(nurse, 'Save medication');
  await expect(patient.getByRole('button', { name: /0?8:00 Gonal-f 150.IU Due/ })).toBeVisible();

  await desk.travel('2027-05-10 08:10');
  await press(patient, 'Mark as taken');
  await expect(shown(patient, /Gonal-f taken at 0?8:10/)).toBeVisible();
  await expect(patient.getByText('outside the advised window')).toHaveCount(0);
  await expect(nurse.getByRole('button', { name: /Pat Doe.*100%/ })).toBeVisible();

  await desk.travel('2027-05-11 09:30');
  await press(patient, /Gonal-f.*Missed/);
  await press(patient, 'Mark as taken');
  await expect(
    shown(patient, 'Logged 30 min outside the advised window; your team can see this.'),
  ).toBeVisible();
  await choose(nurse, 'Dose log');
  await expect(shown(nurse, '30 min outside the window')).toBeVisible();

  await press(patient, 'Back');
  await openTab(patient, 'timeline');
  await expect(shown(patient, /12 May/)).toBeVisible();
  await choose(nurse, 'Plan');
  await press(nurse, 'Stop Gonal-f');
  await fill(nurse, { Reason: 'Enough follicles' });
  await press(nurse, 'Stop medication');
  await expect(patient.getByText(/12 May/)).toHaveCount(0);
  await expect(patient.getByRole('button', { name: /Gonal-f.*Taken/ })).toHaveCount(2);
  await openTab(patient, 'today');
  await expect(shown(patient, 'Your clinic stopped Gonal-f')).toBeVisible();
  await press(patient, 'I have read this');
  await expect(patient.getByText('Your clinic stopped')).toHaveCount(0);
});

test('two missed doses turn the dashboard red by itself', async ({ server, desk }) => {
  const clinic = await server.newClinic();
  await clinic.order({ times: ['07:02', '07:04'], windowMin: 1 });
  const nurse = await desk.signIn(clinic.nurse);
  await expect(nurse.getByRole('button', { name: /Pat Doe/ })).toContainText('Green');
  await server.travel('2027-05-10 07:06');
  await expect(nurse.getByRole('button', { name: /Pat Doe/ })).toContainText('2 missed doses');
  await expect(nurse.getByRole('button', { name: /Pat Doe/ })).toContainText('Red');
});

test("a visible note opens from tomorrow's icon, and a hidden one shows nothing", async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  const [nurse, patient] = [await desk.signIn(clinic.nurse), await desk.signIn(clinic.patient)];
  await press(nurse, /Pat Doe/);
  await choose(nurse, 'Notes');
  await press(nurse, 'Add note');
  await fill(nurse, { Note: 'For the team only' });
  await press(nurse, 'Save note');
  await expect(shown(nurse, 'Staff only')).toBeVisible();
  await press(nurse, 'Add note');
  await fill(nurse, { Note: 'Bring your pen <b>tomorrow</b>', Date: '2027-05-11' });
  await nurse.getByRole('checkbox', { name: 'Visible to the patient' }).click();
  await press(nurse, 'Save note');

  await openTab(patient, 'timeline');
  await expect(patient.getByRole('button', { name: /Notes for/ })).toHaveCount(1);
  await press(patient, /Notes for Tue,? 11 May/);
  await expect(shown(patient, 'Bring your pen <b>tomorrow</b>')).toBeVisible();
});

test("a search lists no other clinic's patients", async ({ server, desk }) => {
  const clinic = await server.newClinic(undefined, 'Zoë Álvarez');
  await server.newClinic(undefined, 'Zoe Alvarado');
  const nurse = await desk.signIn(clinic.nurse);
  await openTab(nurse, 'patients');
  await fill(nurse, { Search: 'nobody' });
  await expect(shown(nurse, 'No patient matches.')).toBeVisible();
  await fill(nurse, { Search: 'zoe alvar' });
  await expect(nurse.getByRole('button', { name: /Zoë Álvarez/ })).toBeVisible();
  await expect(nurse.getByText('Alvarado')).toHaveCount(0);
});

test('a critical order asks for its end, and never repeats daily by default', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  const nurse = await desk.signIn(clinic.nurse);
  await press(nurse, /Pat Doe/);
  await press(nurse, 'Add medication');
  await fill(nurse, { Drug: 'Ovidrel', Amount: '250', Unit: 'mcg', Times: '21:30' });
  await nurse.getByRole('checkbox', { name: /Critical/ }).click();
  await press(nurse, 'Save medication');
  await expect(shown(nurse, 'Give a date such as')).toBeVisible();
  await fill(nurse, { 'End date': '2027-05-10' });
  await press(nurse, 'Save medication');
  await expect.poll(clinic.doses).toMatchObject([{ critical: true }]);
});
