import { assignQuestionnaire, listResponses } from '@ivf/contract/assignments';
import { getMe } from '@ivf/contract/auth';
import { createInvite } from '@ivf/contract/patients';
import { sampleId } from '@ivf/domain/samples';
import { choose, expect, expectAccessible, fill, openTab, press, shown, test } from './support';

const answer = (page, question, name) =>
  page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name, exact: true })
    .click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('a questionnaire is built, assigned, submitted twice, and has one response', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  const doctor = await desk.signIn(await clinic.join('doctor', 'Dee'));
  await openTab(doctor, 'clinic');
  await press(doctor, /^Questionnaires/);
  await press(doctor, /^Daily check-in/);
  await press(doctor, 'Approve');
  await expect(shown(doctor, 'A sample that no clinician has checked')).toBeHidden();
  await press(doctor, 'Back');
  await press(doctor, 'New questionnaire');
  await fill(doctor, { Title: 'After the scan' });
  await press(doctor, 'Add question');
  await fill(doctor, { 'What she is asked': 'Severe pain?' });
  await choose(doctor, 'Yes');
  await press(doctor, 'Keep question');
  await press(doctor, 'Add question');
  await choose(doctor, 'Scale, 0 to 10');
  await fill(doctor, { 'What she is asked': 'Bloating', 'Urgent from (optional)': '11' });
  await press(doctor, 'Keep question');
  await expect(shown(doctor, 'No answer to this question could meet this rule')).toBeVisible();
  await fill(doctor, { 'Urgent from (optional)': '9' });
  await press(doctor, 'Keep question');
  await press(doctor, 'Move up: Bloating');
  await expectAccessible(doctor);
  await press(doctor, 'Save questionnaire');
  await expect(shown(doctor, '2 questions')).toBeVisible();

  await doctor.goto(`${server.url}/patients/${clinic.patient.userId}`);
  await choose(doctor, 'Answers');
  await press(doctor, 'Ask a questionnaire');
  await choose(doctor, 'After the scan');
  await expectAccessible(doctor);
  await press(doctor, 'Assign');

  const patient = await desk.signIn(clinic.patient);
  await press(patient, /After the scan.*Due today/);
  await answer(patient, 'Bloating', '3');
  await answer(patient, 'Severe pain?', 'Yes');
  await expect(shown(patient, 'Please phone your clinic now on 555 0100')).toBeVisible();
  await expectAccessible(patient);
  await press(patient, 'Send answers');
  await expect(shown(patient, 'Your answers have reached your clinic.')).toBeVisible();
  await press(patient, 'Done');
  await press(patient, /After the scan.*Answered/);
  await answer(patient, 'Severe pain?', 'No');
  await press(patient, 'Update answers');
  await expect(shown(patient, 'Your answers have reached your clinic.')).toBeVisible();

  const { items } = await server.call(clinic.nurse, listResponses, {
    params: { id: clinic.patient.userId },
  });
  expect(items.map(({ answers }) => Object.values(answers).sort())).toEqual([[3, false]]);
  await doctor.bringToFront();
  await expect(shown(doctor, 'Sent 2 times')).toBeVisible();
  await expect(shown(doctor, 'Urgent answer: Severe pain?')).toBeVisible();
  await expectAccessible(doctor);
  await press(doctor, /^Resolve: Urgent answer/);
  await fill(doctor, { 'What was done': 'Phoned: a slip of the thumb' });
  await press(doctor, 'Resolve alert');
  await expect(shown(doctor, 'Urgent, reviewed')).toBeVisible();
});

test('a check-in is answered offline, in Spanish, and is asked again next day', async ({
  server,
  desk,
  context,
}) => {
  const clinic = await server.newClinic();
  await server.call(clinic.nurse, assignQuestionnaire, {
    params: { id: clinic.cycle.id },
    body: {
      questionnaireId: sampleId(clinic.nurse.clinicId, 'ohss-check-in'),
      dueAt: '2027-05-10',
      until: '2027-05-20',
    },
  });
  const her = { params: { id: clinic.patient.userId } };
  const responses = async () => (await server.call(clinic.nurse, listResponses, her)).items;
  const page = await desk.signIn(clinic.patient);
  await expect(shown(page, 'Due today')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'profile');
  await choose(page, 'Español');
  await openTab(page, 'today');
  await expect(shown(page, 'Para hoy')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await context.setOffline(true);
  await press(page, /Daily check-in/);
  await press(page, 'Enviar respuestas');
  await expect(shown(page, 'Responde al menos una pregunta')).toBeVisible();
  await fill(page, { 'Your weight this morning (kg)': '135 lb' });
  await answer(page, 'Have you been vomiting?', 'Sí');
  await press(page, 'Enviar respuestas');
  await expect(shown(page, 'Escribe solo el número')).toBeVisible();
  await fill(page, { 'Your weight this morning (kg)': '61,5' });
  await expectAccessible(page);
  await press(page, 'Enviar respuestas');
  await press(page, 'Enviar igualmente');
  await expect(shown(page, 'Llama ahora a tu clínica al 555 0100')).toBeVisible();
  await expect(shown(page, 'Tu clínica aún no ha recibido tus respuestas')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Listo');
  await page.reload();
  await expect(shown(page, 'Respondido')).toBeVisible();
  expect(await responses()).toEqual([]);

  await context.setOffline(false);
  await desk.travel('2027-05-11 07:00');
  await expect
    .poll(responses)
    .toMatchObject([{ date: '2027-05-10', answers: { weight: 61.5, vomiting: true } }]);
  await expect(shown(page, 'Para hoy')).toBeVisible();
});

test('an article is previewed, published, and read offline with its markup made harmless', async ({
  server,
  desk,
  context,
}) => {
  const clinic = await server.newClinic();
  const patient = await desk.signIn(clinic.patient);
  const manager = await desk.signIn(clinic.manager);
  await openTab(manager, 'clinic');
  await press(manager, /^Library/);
  await expectAccessible(manager);
  await press(manager, 'New article');
  const text = [
    '## Storing pens\nKeep them **cold** & dry.\n\n1. Fridge\n2. Not the freezer',
    '> Ask if unsure.\n\n| Pen | Days |\n|---|---|\n| Opened | 28 |',
    '<img src=x onerror=alert(1)>',
    '[Leaflet](https://example.org/a) [Trap](javascript:alert(1)) ![Pen](https://example.org/p.png)',
  ];
  await fill(manager, { Title: 'Your médicaments', Text: text.join('\n\n') });
  await choose(manager, 'Medications');
  await expect(manager.getByRole('heading', { name: 'Storing pens' })).toBeVisible();
  await tick(manager, /^Published/);
  await expectAccessible(manager);
  const fetched = patient.waitForResponse(/api\/articles/);
  await press(manager, 'Save article');
  await (await fetched).finished();

  await patient.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await context.setOffline(true);
  await patient.reload();
  await openTab(patient, 'resources');
  await fill(patient, { 'Search articles': 'nothing like it' });
  await expect(shown(patient, 'No article matches')).toBeVisible();
  await fill(patient, { 'Search articles': 'FREEZER medicaments' });
  await expectAccessible(patient);
  await press(patient, 'Your médicaments');
  await expect(shown(patient, 'Keep them cold & dry.')).toBeVisible();
  await expect(shown(patient, '<img src=x onerror=alert(1)>')).toBeVisible();
  await expect(
    patient.locator('img[src="x"], img[src*="example"], [href^="javascript"]'),
  ).toHaveCount(0);
  await expect(patient.getByRole('link', { name: 'Leaflet' })).toHaveAttribute(
    'href',
    'https://example.org/a',
  );
  await expectAccessible(patient);
});

test('the manager sets the clinic up, and resends and revokes an invite', async ({
  server,
  desk,
}) => {
  const clinic = await server.newClinic();
  await server.call(clinic.manager, createInvite, {
    body: { email: 'tpyo@example.org', role: 'patient' },
  });
  const patient = await desk.signIn(clinic.patient);
  await openTab(patient, 'profile');
  const manager = await desk.signIn(clinic.manager);
  await openTab(manager, 'clinic');
  await expectAccessible(manager);
  await press(manager, /^Clinic settings/);
  await tick(manager, 'Monday');
  await fill(manager, { 'Urgent number': '555 0199', 'Mon closes': '07:00' });
  await press(manager, 'Save settings');
  await expect(shown(manager, 'Closing time must be after opening time')).toBeVisible();
  await fill(manager, { 'Mon closes': '15:30' });
  await tick(manager, 'Tuesday');
  await expectAccessible(manager);
  await press(manager, 'Save settings');
  await expect(shown(manager, /^Saved$/)).toBeVisible();
  await press(manager, 'Back');
  await expect(shown(patient, '555 0199')).toBeVisible();
  const open = { opens: '08:00', closes: '15:30' };
  expect((await server.call(clinic.patient, getMe, {})).clinic.hours).toEqual([
    null,
    open,
    open,
    null,
    null,
    null,
    null,
  ]);

  await press(manager, /^Invite/);
  await press(manager, 'Resend to tpyo@example.org');
  await fill(manager, { 'Send to': 'typo@example.org' });
  await press(manager, 'Send new code');
  await expect(shown(manager, 'Invite not sent, copy code instead')).toBeVisible();
  await press(manager, 'Close');
  await press(manager, 'Revoke typo@example.org');
  await press(manager, 'Revoke invite');
  await expect(shown(manager, 'Patient · Revoked')).toBeVisible();
  await expectAccessible(manager);
});
