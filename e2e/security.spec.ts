import { readFile } from 'node:fs/promises';
import { closeCycle } from '@ivf/contract/cycles';
import { setSignInPolicy } from '@ivf/contract/security';
import { unzipSync } from 'fflate';
import { codeAt } from '../apps/server/test/authenticator';
import {
  choose,
  DESKTOP,
  expect,
  expectAccessible,
  fill,
  openTab,
  PASSWORD,
  press,
  shown,
  test,
} from './support';

const NEW_PASSWORD = 'plum kettle harbour';

async function downloaded(page, button: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await download.path());
}

test('a nurse follows a link, sets up her authenticator, and is locked out by idleness', async ({
  server,
  desk,
}) => {
  const { manager, nurse, patient } = await server.newClinic();
  await server.call(manager, setSignInPolicy, {
    body: { staffMfa: true, idleLockMin: 15, password: PASSWORD },
  });
  const page = await desk.open(`/patients/${patient.userId}`, DESKTOP);
  const violations = [];
  page.on(
    'console',
    (line) => line.text().includes('Content Security Policy') && violations.push(line.text()),
  );
  await fill(page, { Email: nurse.email, Password: PASSWORD });
  await press(page, 'Sign in');
  await press(page, 'Continue');
  const key = (await shown(page, /^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await expectAccessible(page);
  await fill(page, { 'Code from the app': codeAt(key, server.services.clock()) });
  await press(page, 'Confirm');
  const recoveryCode = await shown(page, /^(\w{4}-){3}\w{4}$/).innerText();
  await expectAccessible(page);
  await press(page, 'I have saved them');
  await expect(page.getByRole('heading', { name: 'Pat Doe' })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/patients/${patient.userId}`));

  await press(page, 'Details');
  await fill(page, { Phone: '555 0199' });
  // A sheet that is opened from another sheet is kept too.
  await press(page, 'Close');
  await desk.travel('2027-05-10 07:16');
  await expect(shown(page, 'Locked')).toBeVisible();
  await expect(page.getByText(/Pat Doe|Patient details/).filter({ visible: true })).toHaveCount(0);
  await expectAccessible(page);
  await fill(page, { Password: PASSWORD });
  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Discard what you entered?')).toBeVisible();
  await press(page, 'Cancel');
  await expect(page.getByLabel('Phone')).toHaveValue('555 0199');

  const phone = await desk.open('/sign-in');
  await fill(phone, { Email: nurse.email, Password: PASSWORD });
  await press(phone, 'Sign in');
  await fill(phone, { Code: recoveryCode });
  await expectAccessible(phone);
  await press(phone, 'Sign in');
  await openTab(phone, 'profile');
  await press(phone, 'Password and devices');
  await expect(shown(phone, '9 left')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, /^Sign out Chrome/);
  await press(phone, 'Sign out');
  await expect(shown(page, 'Forgot your password?')).toBeVisible();
  expect(violations).toEqual([]);
});

test('the manager resets a password, deactivates a nurse, and reads the trail', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  await clinic.order();
  const manager = await desk.signIn(clinic.manager);
  await manager.emulateMedia({ colorScheme: 'dark' });
  await openTab(manager, 'clinic');
  await press(manager, /^Sign-in rules/);
  await choose(manager, '1 hour');
  await fill(manager, { 'Your password': PASSWORD });
  await press(manager, 'Save');
  await expect(shown(manager, 'Saved')).toBeVisible();
  await expectAccessible(manager);
  await press(manager, 'Back');
  await press(manager, /^Staff/);
  await press(manager, /^Nora Nurse/);
  await press(manager, /^Make a reset code/);
  const code = await shown(manager, /^(\w{4}-){2}\w{4}$/).innerText();
  await expectAccessible(manager);

  const nurse = await desk.open('/sign-in');
  await press(nurse, 'Forgot your password?');
  await fill(nurse, { Email: clinic.nurse.email });
  await press(nurse, 'Email me a code');
  await expect(shown(nurse, 'Your clinic does not send email')).toBeVisible();
  await fill(nurse, { 'Reset code': code, 'New password': 'passwordpassword' });
  await press(nurse, 'Set new password');
  await expect(shown(nurse, 'too common')).toBeVisible();
  await expectAccessible(nurse);
  await fill(nurse, { 'New password': NEW_PASSWORD });
  await press(nurse, 'Set new password');
  await press(nurse, 'Sign in');
  await fill(nurse, { Email: clinic.nurse.email, Password: NEW_PASSWORD });
  await press(nurse, 'Sign in');
  await nurse.waitForURL(/dashboard/);

  await press(manager, /^Deactivate/);
  await press(manager, 'Deactivate');
  await expect(shown(nurse, 'Forgot your password?')).toBeVisible();
  await press(manager, /^Audit trail/);
  await expect(shown(manager, 'Reset password')).toBeVisible();
  await expectAccessible(manager);
  await press(manager, 'Patient: anyone');
  await press(manager, /^Pat Doe/);
  await expect(manager.getByText('Reset password')).toHaveCount(0);
  await expect(shown(manager, 'Nora Nurse · changed Pat Doe')).toBeVisible();
  expect(String(await downloaded(manager, 'Export'))).toContain(
    'Nora Nurse,Pat Doe,change,Ordered a medication',
  );
});

test('a patient changes her password, takes her data, and is erased at her request', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  await clinic.order();
  const page = await desk.open('/your-data');
  await fill(page, { Email: clinic.patient.email, Password: PASSWORD });
  await press(page, 'Sign in');
  const files = unzipSync(await downloaded(page, 'Download my data'));
  expect(JSON.parse(Buffer.from(files['records.json'])).records.medications).toMatchObject([
    { name: 'Gonal-f' },
  ]);
  await press(page, /^Ask to delete my account./);
  await press(page, 'Ask to delete my account');
  await expect(shown(page, 'You asked for deletion')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await openTab(page, 'profile');
  await press(page, 'Password and devices');
  await press(page, 'Change password');
  await fill(page, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Your password has been changed.')).toBeVisible();

  const manager = await desk.signIn(clinic.manager);
  await openTab(manager, 'clinic');
  await press(manager, /^Data requests/);
  await press(manager, /^Pat Doe/);
  await expect(shown(manager, 'She has an open cycle')).toBeVisible();
  await server.call(clinic.nurse, closeCycle, {
    params: { id: clinic.cycle.id },
    body: { status: 'cancelled' },
  });
  await choose(manager, 'Erase everything');
  await fill(manager, { 'Type her name': 'pat doe' });
  await expectAccessible(manager);
  await press(manager, 'Erase for good');
  await expect(shown(manager, 'None is waiting')).toBeVisible();
  await expect(shown(page, 'Forgot your password?')).toBeVisible();
});
