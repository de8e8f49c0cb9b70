import { randomUUID } from 'node:crypto';
import { getMe, login } from '@ivf/contract/auth';
import { getThread, sendMessage } from '@ivf/contract/chat';
import { stopMedication } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { getPlan } from '@ivf/contract/plan';
import { getStatus } from '@ivf/contract/status';
import { afterAll, expect, test } from 'vitest';
import { OutdatedError } from '../../../mobile/src/data/errors';
import { at, PASSWORD, startTestServer } from '../harness';
import { newPhone } from './phone';

const server = await startTestServer();
const { call, travel } = server;
afterAll(server.close);

async function world(order = {}) {
  const clinic = await server.newClinic();
  const medication = await clinic.order({ endDate: '2027-05-12', ...order });
  const [phone, params] = [newPhone(server), { id: clinic.patient.userId }];
  await phone.signIn(clinic.patient);
  return {
    ...clinic,
    phone,
    offline: () => (phone.network = () => 'down'),
    online: () => ((phone.network = () => 'ok'), phone.sync()),
    status: () => call(clinic.nurse, getStatus, { params }),
    stop: () =>
      call(clinic.nurse, stopMedication, {
        params: { id: medication.id },
        body: { reason: 'Done' },
      }),
    reply: (body) =>
      call(clinic.nurse, sendMessage, { params, body: { clientId: randomUUID(), body } }),
    stored: async () => (await call(clinic.nurse, getThread, { params })).items,
  };
}

const bodies = (messages) => messages.map(({ body }) => body).join('');
const fireTimes = (phone) => [...phone.pending.values()].map(({ fireAt }) => fireAt).sort();

test('a log made offline at 08:10 and synced at 13:00 is on time, and clears the amber', async () => {
  const { phone, offline, online, status, doses } = await world();
  offline();
  await travel('2027-05-10 08:10');
  await phone.log(phone.plan().doses[0]);
  await travel('2027-05-10 13:00');
  await phone.launch();
  expect(phone.plan().doses[0].logState).toBe('taken');
  expect((await status()).level).toBe('amber');
  await online();
  expect((await doses())[0]).toMatchObject({
    logState: 'taken',
    loggedAt: at('2027-05-10 08:10'),
    timingWarning: false,
  });
  expect((await status()).level).toBe('green');
});

test('a refresh that lacks a pending log does not undo it, and an unchanged plan is not sent again', async () => {
  const { phone, patient } = await world();
  phone.network = ({ method }) => (method === 'GET' ? 'ok' : 'down');
  await phone.log(phone.plan().doses[0]);
  await phone.sync();
  expect(phone.plan().doses[0].logState).toBe('taken');
  const { headers } = await server.send(patient, getPlan, {});
  const again = await server.app.inject({
    url: '/api/plan',
    headers: { authorization: `Bearer ${patient.accessToken}`, 'if-none-match': headers.etag },
  });
  expect([again.statusCode, again.body]).toEqual([304, '']);
});

test('a message whose reply is lost, resent twice at once and after a restart, is one row, bubble and notice', async () => {
  const { phone, nurse, stored, online } = await world();
  phone.network = () => 'reply lost';
  await phone.say('A');
  await phone.sync();
  const [{ id }] = await stored();
  await phone.launch();
  phone.network = () => 'twice';
  await phone.sync();
  await online();
  expect([await stored(), phone.messages()]).toMatchObject([[{ id }], [{ id }]]);
  expect((await call(nurse, listNotifications, {})).items).toHaveLength(1);
});

test('a slow phone queues A, B and C, the nurse posts N, and A fails once: both see N, A, B, C', async () => {
  const { phone, offline, online, reply, stored } = await world();
  phone.slowMin = 10;
  offline();
  for (const body of 'ABC') await phone.say(body);
  await reply('N');
  let failures = 1;
  phone.network = ({ url }) => (url.endsWith('/messages') && failures-- > 0 ? 'down' : 'ok');
  await phone.sync();
  await online();
  expect([bodies(await stored()), bodies(phone.messages())]).toEqual(['NABC', 'NABC']);
});

test('messages and a stop that happen while she is away each show once', async () => {
  const { phone, offline, online, reply, stop } = await world();
  await reply('a');
  await online();
  offline();
  await reply('b');
  await reply('c');
  await stop();
  await reply('d');
  await Promise.all([online(), online()]);
  expect(bodies(phone.messages())).toBe('abcd');
  expect(phone.plan().doses.filter(({ withdrawnAt }) => !withdrawnAt)).toEqual([]);
});

test('a photo that hangs holds up no dose, and one that is refused no later message', async () => {
  const { phone, doses, stored } = await world();
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  phone.network = ({ url }) => (url.endsWith('/attachments') ? gate : 'ok');
  await phone.say('', {
    name: 'broken.jpg',
    type: 'image/jpeg',
    bytes: Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0]),
  });
  await phone.say('after');
  await phone.log(phone.plan().doses[0]);
  await expect.poll(async () => (await doses())[0].logState, { timeout: 60_000 }).toBe('taken');
  expect(await stored()).toEqual([]);
  release('ok');
  await phone.sync();
  expect(bodies(await stored())).toBe('after');
  expect(phone.app.outbox.items.getState()[0].outcome).toMatchObject({
    state: 'failed',
    problem: { code: 'unreadable_photo' },
  });
});

test('a reply that arrives after she has signed out leaves nothing for the next patient', async () => {
  const { phone, patient, join } = await world();
  let release;
  const [gate, { app }] = [new Promise((resolve) => (release = resolve)), phone];
  phone.beforeReply = ({ url }) => /plan$|log$/.test(url) && gate;
  await phone.log(phone.plan().doses[0]);
  await phone.say('hers');
  const inFlight = phone.sync();
  await app.signOut();
  release();
  await inFlight.catch(() => {});
  const second = await join('patient', 'Second');
  await phone.signIn(second);
  expect(await phone.disk.keys(`user/${patient.userId}`)).toEqual([]);
  expect([
    phone.plan().doses,
    phone.messages(),
    phone.app.outbox.items.getState(),
    fireTimes(phone),
  ]).toEqual([[], [], [], []]);
});

test('signed out offline, she has no reminder, and her session ends once the phone is back', async () => {
  const { phone, patient, join, offline } = await world();
  offline();
  await phone.app.signOut();
  expect(fireTimes(phone)).toEqual([]);
  phone.network = () => 'ok';
  await phone.signIn(await join('patient', 'Second'));
  expect((await server.send(patient, getMe, {})).statusCode).toBe(401);
});

test('a session that the server ends keeps her reminders and her queue, which goes when she is back', async () => {
  const { phone, patient, offline, doses } = await world();
  offline();
  await phone.log(phone.plan().doses[0]);
  await phone.sync();
  const [armed, { outbox }] = [fireTimes(phone), phone.app];
  await server.services.database.root
    .deleteFrom('sessions')
    .where('userId', '=', patient.userId)
    .execute();
  phone.network = () => 'ok';
  await outbox.drain();
  expect([phone.app, fireTimes(phone)]).toEqual([null, armed]);
  const again = await call(null, login, { body: { email: patient.email, password: PASSWORD } });
  await phone.signIn(Object.assign(patient, again));
  expect((await doses())[0].logState).toBe('taken');
});

test('a refresh whose reply is lost signs nobody out', async () => {
  const { phone } = await world();
  await travel('2027-05-10 07:20');
  let lost = 2;
  phone.network = ({ url }) => (url.endsWith('/refresh') && lost-- > 0 ? 'reply lost' : 'ok');
  await phone.app.api(getMe, {}).catch(() => {});
  await travel('2027-05-10T11:20:11Z');
  expect([lost, (await phone.app.api(getMe, {})).role]).toEqual([0, 'patient']);
});

test('an emptied list of reminders is rebuilt from the cache, once, with no network', async () => {
  const { phone, offline } = await world({ windowMin: 0 });
  phone.pending.clear();
  offline();
  await phone.launch();
  await phone.launch();
  expect(fireTimes(phone)).toEqual([10, 11, 12].map((day) => at(`2027-05-${day} 08:00`)));
});

test('a stop reaches an offline phone at its first sync, and until then staff see that it has not', async () => {
  const { phone, offline, online, stop, status } = await world();
  await travel('2027-05-10 08:05');
  await phone.log(phone.plan().doses[0], { state: 'snoozed', snoozeMin: 30 });
  await phone.sync();
  expect(fireTimes(phone)[0]).toBe(at('2027-05-10 08:35'));
  offline();
  await travel('2027-05-10 08:10');
  await stop();
  await travel('2027-05-11 07:00');
  phone.ring();
  expect((await status()).reach.state).toBe('behind');
  await online();
  expect([fireTimes(phone), phone.shown.size, (await status()).reach.state]).toEqual([
    [],
    0,
    'armed',
  ]);
});

test('of two snoozed drugs, the one that she takes reminds no more and leaves the screen', async () => {
  const { phone, order } = await world();
  await order({ name: 'Menopur', endDate: '2027-05-12' });
  await phone.sync();
  await travel('2027-05-10 08:00');
  expect(phone.ring()).toMatchObject([
    { body: 'Gonal-f 150 IU at 08:00\nMenopur 150 IU at 08:00' },
  ]);
  for (const dose of phone.plan().doses.slice(0, 2))
    await phone.log(dose, { state: 'snoozed', snoozeMin: 30 });
  await travel('2027-05-10 08:10');
  await phone.log(phone.plan().doses[0]);
  await phone.sync();
  expect(phone.shown.size).toBe(0);
  await travel('2027-05-10 08:30');
  expect(phone.ring()).toMatchObject([{ body: 'Menopur 150 IU at 08:00' }]);
});

test('an alarm that the system is late with is not cancelled by a sync, unless she has logged', async () => {
  const { phone } = await world();
  await travel('2027-05-10 08:03');
  await phone.sync();
  expect(fireTimes(phone)[0]).toBe(at('2027-05-10 08:00'));
  await phone.log(phone.plan().doses[0]);
  await phone.sync();
  expect(fireTimes(phone)[0] > at('2027-05-10 23:59')).toBe(true);
});

test('replies of a newer release hold up none of her logs', async () => {
  const { phone, doses } = await world({ times: ['07:00', '08:00'] });
  phone.rewrite = (reply) => reply.replaceAll('"flags":[]', '"flags":["newer"]');
  for (const dose of phone.plan().doses.slice(0, 2)) await phone.log(dose);
  await phone.sync();
  expect((await doses()).slice(0, 2)).toMatchObject([{ logState: 'taken' }, { logState: 'taken' }]);
  expect(phone.app.queries.getQueryState([getPlan.path, {}]).error).toBeInstanceOf(OutdatedError);
});

test("a page that is not the server's reply does not count as a log delivered", async () => {
  const { phone } = await world();
  phone.rewrite = () => '<h1>Welcome to the hotel</h1>';
  await phone.log(phone.plan().doses[0]);
  await phone.sync();
  expect(phone.app.outbox.items.getState()).toMatchObject([{ outcome: { state: 'pending' } }]);
});
