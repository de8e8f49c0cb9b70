// A route's input is made from its schema. This file holds only what a schema cannot say.
import { randomUUID } from 'node:crypto';
import { sendMessage } from '@ivf/contract/chat';
import { createNote } from '@ivf/contract/cycles';
import { beginAuthenticator } from '@ivf/contract/security';
import { notify } from '../../src/features/notifications/notify';
import { asSystem } from '../../src/platform/work';
import { codeAt } from '../authenticator';
import { PASSWORD } from '../harness';

export const HIDDEN_NOTE = 'For the team alone';
const PDF = {
  name: 'letter.pdf',
  type: 'application/pdf',
  bytes: Buffer.from('%PDF-1.7\n%%EOF\n'),
};

/** The value of a required field, by its name, on every route. */
export const FIELDS = {
  email: () => `${randomUUID()}@example.org`,
  password: () => PASSWORD,
  currentPassword: () => PASSWORD,
  timezone: () => 'America/New_York',
  displayName: ({ name }) => name,
  endDate: () => '2027-05-12',
};

const csv = (text) => ({ file: { name: 'list.csv', type: 'text/csv', bytes: Buffer.from(text) } });

async function withAuthenticator({ db, caller }) {
  await db()
    .insertInto('authenticators')
    .values({ userId: caller.userId, secret: '', lastStep: 0, recoveryDigests: [] })
    .execute();
}

async function atHerRequest({ call }) {
  await call('POST /cycles/:id/close');
}

async function pendingInvite({ call }) {
  return { params: { id: (await call('POST /invites')).id } };
}

/** Parts of one route's input, after whatever must happen first. `table` says whose id `:id` is. */
export const INPUTS = {
  'POST /auth/login': ({ people }) => ({ body: { email: people.patient.email } }),
  'POST /auth/refresh': ({ people }) => ({ body: { refreshToken: people.patient.refreshToken } }),
  'POST /auth/register': async ({ call }) => {
    return { body: { code: (await call('POST /invites')).code } };
  },
  'POST /auth/reset-password': async ({ call }) => ({
    body: { code: (await call('POST /patients/:id/reset-code')).code },
  }),
  'POST /me/authenticator/confirm': async ({ server, caller }) => {
    const { secret } = await server.call(caller, beginAuthenticator, { body: {} });
    return { body: { code: codeAt(secret, server.services.clock()) } };
  },
  'POST /me/authenticator/recovery-codes': withAuthenticator,
  'PUT /sign-in-policy': () => ({ body: { idleLockMin: 15 } }),
  'POST /patients/:id/close-account': atHerRequest,
  'POST /patients/:id/erase': atHerRequest,
  'PUT /device': () => ({ body: { zone: null, locale: 'en', push: null } }),
  'POST /cycles/:id/updates': () => ({ body: { message: 'No change today' } }),
  'POST /imports/patients': () => csv('Name,Email\nIda Imported,ida@example.org'),
  'POST /imports/results': () => csv('Record number,Date,Estradiol (pg/mL)\n0042,2027-05-10,400'),
  'POST /imports/invites': async ({ call }) => ({
    body: { patientIds: [(await call('POST /patients')).id] },
  }),
  'PUT /clinic': () => ({ body: { hours: null, urgentPhone: null } }),
  'DELETE /invites/:id': pendingInvite,
  'POST /invites/:id/resend': pendingInvite,
  'POST /cycles/:id/anchors': async ({ call }) => {
    const { id, anchors } = await call('POST /patients/:id/protocol');
    return { params: { id }, body: { anchor: Object.keys(anchors).at(-1), date: '2027-06-10' } };
  },
  'POST /doses/:id/log': () => ({ body: { state: 'taken' } }),
  'POST /cycles/:id/trigger': () => ({
    body: { hoursBefore: 1, medications: [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }] },
  }),
  'POST /cycles/:id/embryos': () => ({ body: { called: true } }),
  'PUT /cycles/:id/outcome': () => ({
    body: { called: true, transfer: { date: '2027-05-01', embryoDays: 5 } },
  }),
  'POST /cycles/:id/close': () => ({ body: { heldResult: 'keep' } }),
  'PUT /supplies': () => ({ body: { name: 'Sample', unit: 'Sample' } }),
  'POST /quick-reports': () => ({ body: { kind: 'mistake', text: 'Some of it spilled' } }),
  'POST /cycles/:id/monitoring': () => ({
    body: { findings: [{ kind: 'estradiol', value: 400, unit: 'pg/mL' }] },
  }),
  'POST /questionnaires': () => ({
    body: {
      questions: [
        { id: 'pain', type: 'yesno', text: 'Severe pain?', urgentWhen: { equals: true } },
      ],
    },
  }),
  'PUT /questionnaires/:id/response': () => ({ body: { answers: { pain: true } } }),
  'POST /threads/:id/messages': () => ({ body: { body: 'Hello' } }),
  'POST /threads/:id/attachments': () => ({ file: PDF }),
  'POST /receipts': ({ ids }) => ({
    body: { threads: [{ id: ids.threads, seq: 1000, read: false }] },
  }),
};

/** What fills the clinic with records: routes, called as the first role that may, or functions. */
export const FURNISHING = [
  'POST /cycles/:id/medications',
  'POST /cycles/:id/events',
  'POST /cycles/:id/notes',
  'POST /cycles/:id/monitoring',
  'POST /cycles/:id/embryos',
  'POST /quick-reports',
  'POST /doses/:id/log',
  'POST /questionnaires',
  'POST /cycles/:id/questionnaires',
  'PUT /questionnaires/:id/response',
  'POST /api-keys',
  'POST /articles',
  'POST /protocols/:id/approve',
  'PUT /device',
  'PUT /me/data-request',
  async ({ server, people, clinic, call }) => {
    const { id: attachmentId } = await call('POST /threads/:id/attachments', people.patient);
    const message = { clientId: randomUUID(), body: 'My letter', attachmentId };
    await server.call(people.patient, sendMessage, {
      params: { id: people.patient.userId },
      body: message,
    });
    const note = { date: '2027-05-10', text: HIDDEN_NOTE, visibleToPatient: false };
    await server.call(people.nurse, createNote, { params: { id: clinic.cycle.id }, body: note });
    const everyone = Object.values(people).map(({ userId }) => userId);
    const notice = { kind: 'news', text: { title: 'News', body: 'Hello' }, link: '/' };
    await asSystem(server.services, async (work) => notify(work, everyone, notice));
  },
];
