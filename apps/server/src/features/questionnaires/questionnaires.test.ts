import { randomUUID } from 'node:crypto';
import { listAlerts, resolveAlert } from '@ivf/contract/alerts';
import {
  assignQuestionnaire,
  listResponses,
  submitResponse,
  withdrawAssignment,
} from '@ivf/contract/assignments';
import { closeCycle } from '@ivf/contract/cycles';
import { getPlan } from '@ivf/contract/plan';
import {
  approveQuestionnaire,
  createQuestionnaire,
  listQuestionnaires,
  updateQuestionnaire,
} from '@ivf/contract/questionnaires';
import { getStatus } from '@ivf/contract/status';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const PAIN = { id: 'pain', type: 'yesno', text: 'Severe pain', urgentWhen: { equals: true } };
const MOOD = { id: 'mood', type: 'scale', text: 'Mood' };
const WEIGHT = { id: 'weight', type: 'number', text: 'Weight', unit: 'kg' };

async function asked(dates = {}) {
  const { call, send } = server;
  const clinic = await server.newClinic();
  const { nurse, patient, cycle } = clinic;
  const her = { params: { id: patient.userId }, query: {} };
  const form = await call(nurse, createQuestionnaire, {
    body: { title: 'Symptoms', questions: [PAIN, MOOD, WEIGHT] },
  });
  const assign = (terms) =>
    send(nurse, assignQuestionnaire, {
      params: { id: cycle.id },
      body: { questionnaireId: form.id, dueAt: '2027-05-10', ...terms },
    });
  const alerts = async () => (await call(nurse, listAlerts, { query: {} })).items;
  return {
    ...{ ...clinic, form, assign, alerts, assignment: (await assign(dates)).json() },
    answer: (answers, fields = {}, who = patient) =>
      send(who, submitResponse, {
        params: { id: form.id },
        body: { clientId: randomUUID(), cycleId: cycle.id, answers, ...fields },
      }),
    edit: (body) => send(nurse, updateQuestionnaire, { params: { id: form.id }, body }),
    responses: async () => (await call(nurse, listResponses, her)).items,
    status: () => call(nurse, getStatus, her),
    review: async () =>
      call(nurse, resolveAlert, { params: { id: (await alerts())[0].id }, body: { note: 'Rang' } }),
  };
}

test('submitting again revises the one response, and a late repeat changes nothing', async () => {
  const { answer, responses, form } = await asked();
  const clientId = randomUUID();
  await Promise.all([answer({ mood: 3 }, { clientId }), answer({ mood: 3 }, { clientId })]);
  await answer({ mood: 8, weight: 61.5 });
  expect((await answer({ mood: 3 }, { clientId })).statusCode).toBe(200);
  expect(await responses()).toMatchObject([
    {
      questionnaireId: form.id,
      answers: { mood: 8, weight: 61.5 },
      revisions: [{ answers: { mood: 3 } }, { answers: { mood: 8 } }],
    },
  ]);
});

test('an urgent answer is red through an edit until reviewed, and a new one is red again', async () => {
  const { answer, status, alerts, review, responses } = await asked();
  await answer({ pain: true });
  await answer({ pain: false });
  expect(await status()).toMatchObject({ level: 'red', reasons: ['Urgent answer: Severe pain'] });
  expect(await alerts()).toMatchObject([{ kind: 'urgent_answer', level: 'red' }]);
  await review();
  expect([(await status()).level, await alerts()]).toEqual(['green', []]);
  expect((await responses())[0].revisions.map(({ reviewedAt }) => !!reviewedAt)).toEqual([
    true,
    false,
  ]);
  await answer({ pain: true });
  expect((await status()).level).toBe('red');
});

test('an edit changes neither what she was asked nor what her answer meant', async () => {
  const { answer, edit, assign, responses, status } = await asked();
  await answer({ pain: false });
  const reversed = { ...PAIN, text: 'Free of pain', urgentWhen: { equals: false } };
  expect((await edit({ baseVersion: 1, questions: [reversed] })).json().version).toBe(2);
  expect((await edit({ baseVersion: 1, title: 'Late' })).json().code).toBe('stale_questionnaire');
  await answer({ pain: false, mood: 5 });
  expect((await assign()).json()).toMatchObject({ version: 2, questions: [reversed] });
  // From a phone that has been offline since before the edit.
  await answer({ pain: false }, { version: 1 });
  expect((await status()).level).toBe('green');
  await answer({ pain: false });
  expect((await status()).reasons).toEqual(['Urgent answer: Free of pain']);
  const [{ revisions }] = await responses();
  expect(revisions.map(({ questions }) => questions[0].text)).toEqual([
    ...Array(3).fill('Severe pain'),
    'Free of pain',
  ]);
});

test('time alone turns her amber, with no alert, once it is more than a day overdue', async () => {
  const { answer, status, alerts } = await asked();
  await server.travel('2027-05-11 23:59');
  expect((await status()).level).toBe('green');
  await server.travel('2027-05-12 00:00');
  expect(await status()).toMatchObject({
    level: 'amber',
    reasons: ['Questionnaire overdue: Symptoms'],
  });
  expect(await alerts()).toEqual([]);
  await answer({ mood: 0 });
  expect((await status()).level).toBe('green');
});

test('a check-in has one response a day, and only the latest can be overdue', async () => {
  const { answer, status, responses, nurse, patient } = await asked({ until: '2027-05-20' });
  await answer({ weight: 60 });
  await server.travel('2027-05-15 09:00');
  expect((await status()).reasons).toEqual(['Questionnaire overdue: Symptoms']);
  await answer({ weight: 61 }, { date: '2027-05-11' });
  await answer({ weight: 62 }, { date: '2027-05-15' });
  await answer({ weight: 63 }, { date: '2027-05-16' });
  expect((await status()).level).toBe('green');
  expect((await responses()).map(({ date, answers }) => `${date} ${answers.weight}`)).toEqual([
    '2027-05-15 63',
    '2027-05-11 61',
    '2027-05-10 60',
  ]);
  const page = (query) =>
    server.call(nurse, listResponses, { params: { id: patient.userId }, query });
  const { next: cursor } = await page({ limit: 2 });
  expect(await page({ cursor })).toMatchObject({ items: [{ date: '2027-05-10' }], next: null });
});

test.each(['withdrawn', 'closed'])(
  '%s, it is not overdue, yet an urgent answer counts',
  async (how) => {
    const { answer, status, nurse, assignment, cycle } = await asked({ dueAt: '2027-05-01' });
    expect((await status()).level).toBe('amber');
    await (how === 'withdrawn'
      ? server.call(nurse, withdrawAssignment, { params: { id: assignment.id } })
      : server.call(nurse, closeCycle, {
          params: { id: cycle.id },
          body: { status: 'cancelled' },
        }));
    expect((await status()).level).toBe('green');
    await answer({ pain: true });
    expect((await status()).level).toBe('red');
  },
);

test('bad input is refused at its field, and nothing is stored', async () => {
  const { answer, assign, edit, responses } = await asked();
  const ask = (...questions) => edit({ baseVersion: 1, questions });
  const refusals = [
    await answer({ pain: 'yes' }),
    await answer({ mood: 11 }),
    await answer({ mood: 2.5 }),
    await answer({ weight: -1 }),
    await answer({ unknown: true }),
    await answer({}),
    await answer({ mood: 1 }, { version: 9 }),
    await assign({ until: '2027-05-09' }),
    await assign({ until: '2028-05-09' }),
    await ask(PAIN, PAIN),
    await ask({ ...PAIN, urgentWhen: { atLeast: 1 } }),
    await ask({ ...MOOD, urgentWhen: { atLeast: 11 } }),
    await ask({ ...MOOD, id: 'constructor' }),
  ];
  expect(refusals.map((reply) => reply.json().errors?.[0].field).join(' ')).toBe(
    'answers.pain answers.mood answers.mood answers.weight answers.unknown answers version ' +
      'until until questions questions.0.urgentWhen questions.0.urgentWhen questions.0.id',
  );
  expect(await responses()).toEqual([]);
});

test('another patient cannot answer hers, and another clinic cannot use its questionnaire', async () => {
  const { answer, join, form } = await asked();
  const other = await join('patient', 'Olive');
  expect((await answer({ pain: true }, {}, other)).statusCode).toBe(404);
  expect((await server.call(other, getPlan, {})).assignments).toEqual([]);
  expect((await (await asked()).assign({ questionnaireId: form.id })).statusCode).toBe(404);
});

test('a sample is marked, for the patient too, until a doctor approves it', async () => {
  const { nurse, patient, join, assign } = await asked();
  const { items } = await server.call(nurse, listQuestionnaires, { query: {} });
  expect(items.map(({ sample }) => sample)).toEqual([true, true, false]);
  await assign({ questionnaireId: items[0].id, until: '2027-05-12' });
  const marked = async () => (await server.call(patient, getPlan, {})).assignments[0].sample;
  const approval = { params: { id: items[0].id }, body: { baseVersion: 1 } };
  expect((await server.send(nurse, approveQuestionnaire, approval)).statusCode).toBe(403);
  expect(await marked()).toBe(true);
  await server.call(await join('doctor', 'Dee'), approveQuestionnaire, approval);
  expect(await marked()).toBe(false);
});
