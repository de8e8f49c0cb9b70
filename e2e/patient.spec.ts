import { createEvent } from '@ivf/contract/cycles';
import { at } from '../apps/server/test/harness';
import { choose, expect, fill, openTab, press, shown, test } from './support';

test('she snoozes, skips, undoes, and is asked before a second dose too soon', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  await clinic.order({ times: ['08:00', '12:00'] });
  const patient = await desk.signIn(clinic.patient);
  await desk.travel('2027-05-10 08:40');
  await press(patient, 'Skip, snooze or details');
  await press(patient, 'Snooze 60 min');
  await press(patient, 'Snooze anyway');
  await expect(patient.getByRole('heading', { name: 'Snoozed' })).toBeVisible();
  await press(patient, 'Skip');
  await press(patient, 'Save');
  await expect(shown(patient, 'This is required')).toBeVisible();
  await fill(patient, { Reason: 'Pen was empty' });
  await press(patient, 'Save');
  await expect(patient.getByRole('heading', { name: 'Skipped' })).toBeVisible();
  await press(patient, 'Undo');
  await expect(patient.getByRole('heading', { name: 'Due' })).toBeVisible();

  await desk.travel('2027-05-10 12:00');
  await press(patient, 'I took it earlier');
  await fill(patient, { Time: '11:20' });
  await press(patient, 'Save');
  await expect(shown(patient, 'Logged 140 min outside')).toBeVisible();
  await press(patient, 'Back');
  await press(patient, 'Mark as taken');
  await expect(shown(patient, 'You took this medication recently')).toBeVisible();
  await press(patient, 'Yes, I took it');
  await expect.poll(async () => (await clinic.doses())[1].logs[0]?.flags).toEqual(['too_soon']);
});

test('a dose logged with no network shows at once and arrives later with its own time', async ({
  server,
  desk,
  context,
}) => {
  const clinic = await server.newClinic();
  await clinic.order();
  const patient = await desk.signIn(clinic.patient);
  await expect(shown(patient, 'Mark as taken')).toBeVisible();
  await context.setOffline(true);
  await desk.travel('2027-05-10 08:10');
  await press(patient, 'Mark as taken');
  await expect(shown(patient, 'Saved on this device')).toBeVisible();
  await desk.travel('2027-05-10 13:00');
  await context.setOffline(false);
  await patient.reload();
  await expect
    .poll(async () => (await clinic.doses())[0])
    .toMatchObject({ loggedAt: at('2027-05-10 08:10'), timingWarning: false });
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test("she sees her time beside the clinic's, a visit's preparation, and Spanish", async ({
    server,
    desk,
  }) => {
    const clinic = await server.newClinic();
    await clinic.order({ times: ['20:00'] });
    const body = {
      kind: 'test',
      title: 'Blood test',
      at: at('2027-05-11 07:45'),
      preparation: 'Fast from midnight',
    };
    await server.call(clinic.nurse, createEvent, { params: { id: clinic.cycle.id }, body });
    const patient = await desk.signIn(clinic.patient);
    await expect(
      patient.getByRole('button', { name: /0?2:00.*20:00 at the clinic/ }),
    ).toBeVisible();
    await openTab(patient, 'timeline');
    await choose(patient, 'Tests');
    await expect(patient.getByRole('button', { name: /Gonal-f/ })).toHaveCount(0);
    await press(patient, /Blood test/);
    await expect(shown(patient, 'Preparation')).toBeVisible();
    await press(patient, 'Back');
    await openTab(patient, 'profile');
    await choose(patient, 'Español');
    await expect(shown(patient, 'Cerrar sesión')).toBeVisible();
  });
});

test('a double tap logs one of two drugs that are due together', async ({ server, desk }) => {
  const clinic = await server.newClinic('2027-05-10 08:00');
  await clinic.order();
  await clinic.order({ name: 'Menopur' });
  const patient = await desk.signIn(clinic.patient);
  await patient.getByRole('button', { name: 'Mark as taken' }).dblclick();
  await expect(shown(patient, /Gonal-f taken at/)).toBeVisible();
  await expect(patient.getByRole('button', { name: 'Mark as taken' })).toBeEnabled();
  await expect(patient.getByRole('button', { name: /Menopur.*Due/ })).toBeVisible();
});
