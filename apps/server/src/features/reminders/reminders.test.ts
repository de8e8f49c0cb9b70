import { createPublicKey, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { listAlerts } from '@ivf/contract/alerts';
import { logout, updateMe } from '@ivf/contract/auth';
import { sendMessage } from '@ivf/contract/chat';
import { getPushKey, listReminders, reportDevice, sendTestNotice } from '@ivf/contract/devices';
import { stopMedication } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { getPlan } from '@ivf/contract/plan';
import { getStatus } from '@ivf/contract/status';
import { jwtVerify } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { fakeExpo, fakeWebPush } from '../../../test/push-services';
import { isPublicHttps, webSender } from '../../platform/push/web';

const [expo, web] = [await fakeExpo(), await fakeWebPush()];
const { at, startTestServer } = await import('../../../test/harness');
const { call, send, travel, newClinic, services, close } = await startTestServer();
const key = services.tokens.seal('vapid key');
services.push.web = webSender(key, 'mailto:it@example.org', web.agent);
afterAll(() => Promise.all([close(), expo.close(), web.close()]));

const token = (name = '') => ({ service: 'expo', to: `ExponentPushToken[${name}${randomUUID()}]` });

async function report(who, fields = {}) {
  const { epoch, clinicRevision: revision } = await call(who, getPlan, {});
  const usual = {
    platform: 'ios',
    permission: 'granted',
    exact: true,
    zone: null,
    locale: 'en-GB',
    armedUntil: null,
    armed: [],
    push: null,
  };
  return send(who, reportDevice, { body: { ...usual, epoch, revision, ...fields } });
}

/** Twice, since one sweep's reminder is the next one's push. */
const reach = (time) => travel(`2027-05-${time}`).then(() => travel(`2027-05-${time}`));

/** A patient with one dose, at 08:00, whose device takes push. */
async function patientWith(push, order = {}) {
  await services.database.root.deleteFrom('devices').execute();
  const clinic = await newClinic();
  const medication = await clinic.order({ endDate: '2027-05-10', ...order });
  await report(clinic.patient, { push });
  const status = () => call(clinic.nurse, getStatus, { params: { id: clinic.patient.userId } });
  const stop = () =>
    call(clinic.nurse, stopMedication, { params: { id: medication.id }, body: { reason: 'Done' } });
  const reminded = async () =>
    (await call(clinic.patient, listNotifications, {})).items.filter(
      ({ kind }) => kind === 'reminder',
    );
  return { ...clinic, status, stop, reminded };
}

test('a reminder is listed, fires once at its time, and goes with a stop', async () => {
  const { patient, stop, reminded, doses } = await patientWith(null, {
    endDate: '2027-05-20',
    windowMin: 0,
  });
  await call(patient, updateMe, { body: { reminderLeadMin: 10 } });
  const { items } = await call(patient, listReminders, {});
  expect(items).toHaveLength(14);
  expect(items[0]).toMatchObject({
    refType: 'dose',
    refId: (await doses())[0].id,
    fireAt: at('2027-05-10 07:50'),
  });
  await reach('10 07:49');
  expect(await reminded()).toEqual([]);
  await reach('10 07:50');
  await report(patient);
  await reach('10 07:51');
  expect(await reminded()).toMatchObject([
    { title: 'A dose is coming up', body: 'Gonal-f 150 IU at 08:00' },
  ]);
  await stop();
  await reach('10 08:00');
  expect(await reminded()).toHaveLength(1);
  expect((await call(patient, listReminders, {})).items).toEqual([]);
});

test('a server that was down sends nothing whose moment has passed', async () => {
  const { reminded } = await patientWith(null);
  await reach('10 09:01');
  expect(await reminded()).toEqual([]);
});

describe("Expo's service", () => {
  test('gets an urgent, short-lived push that names no drug, unless the phone has that version armed', async () => {
    const address = token();
    const { patient, doses, stop } = await patientWith(address);
    const [{ id, version }] = await doses();
    const armed = [
      `${id}/${version}/${at('2027-05-10 08:00')}`,
      `${id}/${version + 1}/${at('2027-05-10 08:45')}`,
    ];
    await report(patient, { push: address, armed });
    await reach('10 08:00');
    expect(expo.sentTo(address)).toEqual([]);
    await reach('10 08:45');
    await stop();
    await reach('10 08:46');
    expect(expo.sentTo(address)).toMatchObject([
      {
        title: 'You have a reminder',
        priority: 'high',
        ttl: 16 * 60,
        channelId: 'reminders',
        interruptionLevel: 'time-sensitive',
        data: { link: `/doses/${id}` },
      },
      { title: 'Your plan has changed', contentAvailable: true },
    ]);
    expect(JSON.stringify(expo.batches)).not.toContain('Gonal');
  });

  test('is tried again after a 429 at once, and after a 500 in 5 minutes', async () => {
    const address = token();
    await patientWith(address);
    expo.statuses.push(429, 500);
    await reach('10 08:00');
    await reach('10 08:04');
    expect([expo.statuses, expo.sentTo(address)]).toEqual([[], []]);
    await reach('10 08:05');
    await reach('10 08:30');
    expect(expo.sentTo(address)).toHaveLength(1);
  });

  test('is tried again when the receipt tells of a passing fault', async () => {
    const address = token();
    await patientWith(address);
    await reach('10 08:00');
    expo.receiptError = 'MessageRateExceeded';
    await reach('10 08:15');
    expo.receiptError = null;
    await reach('10 08:20');
    expect(expo.sentTo(address)).toHaveLength(2);
  });

  test.each([
    ['gone', '10 08:00'],
    ['lapsed', '10 08:15'],
  ])('loses a token that is %s by %s, and staff see it', async (name, moment) => {
    const address = token(name);
    const { status } = await patientWith(address);
    expect((await status()).reach.state).toBe('push');
    await reach('10 08:00');
    await reach(moment);
    expect((await status()).reach.state).toBe('appOnly');
    await reach('10 08:45');
    expect(expo.sentTo(address)).toHaveLength(1);
  });

  test('gets 100 messages to a request', async () => {
    expo.batches.length = 0;
    const pushes = Array.from({ length: 250 }, (_, index) => ({
      address: token(index === 180 ? 'gone' : ''),
      content: { kind: 'news', title: 'Hi' },
      ttlSeconds: 60,
    }));
    const results = await services.push.expo.send(pushes);
    expect(expo.batches.map(({ length }) => length).sort()).toEqual([100, 100, 50]);
    expect(
      results.flatMap(({ outcome }, index) => (outcome === 'sent' ? [] : [index, outcome])),
    ).toEqual([180, 'dead']);
  });

  test('pushes to one session, and to none after she signs out', async () => {
    const address = token();
    const { patient, join } = await patientWith(address);
    const next = await join('patient', 'Next');
    await report(next, { push: address });
    await call(patient, sendTestNotice, {});
    await call(next, sendTestNotice, {});
    await call(null, logout, { body: { refreshToken: next.refreshToken } });
    await reach('10 08:00');
    expect(expo.sentTo(address)).toEqual([]);
  });
});

describe('Web Push', () => {
  test('is signed with the published key, and only her browser can read it', async () => {
    const address = web.subscribe();
    const { patient, stop } = await patientWith(address);
    await reach('10 08:00');
    await call(patient, updateMe, { body: { hideNames: true } });
    await stop();
    await reach('10 08:01');
    const [reminder, stopped] = web.sentTo(address);
    expect(reminder).toMatchObject({
      headers: { ttl: '2700', urgency: 'high' },
      content: { body: 'Gonal-f 150 IU at 08:00' },
    });
    expect(stopped.content).toMatchObject({ title: 'Your plan has changed' });

    const point = Buffer.from((await call(patient, getPushKey, {})).key, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
      half.toString('base64url'),
    );
    const published = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
    const { payload } = await jwtVerify(
      /t=([^,]+)/.exec(reminder.headers.authorization)[1],
      published,
    );
    expect(payload.aud).toBe('https://push.example');
  });

  test.each([
    [404, 0],
    [410, 0],
    [403, 1],
    [429, 1],
    [500, 1],
  ])('after a %i, is sent %i more time(s)', async (status, times) => {
    const address = web.subscribe();
    await patientWith(address);
    web.statuses.push(status);
    await reach('10 08:00');
    await reach('10 08:05');
    expect(web.sentTo(address)).toHaveLength(times);
  });

  test('that is still waiting drops a dose that she has since taken, and keeps the other', async () => {
    const address = web.subscribe();
    const { order, doses, log } = await patientWith(address);
    await order({ name: 'Menopur', endDate: '2027-05-10' });
    await reach('10 07:30');
    web.statuses.push(503);
    await reach('10 08:00');
    await log((await doses())[0]);
    await reach('10 08:01');
    await reach('10 08:06');
    expect(
      web
        .sentTo(address)
        .filter(({ content }) => content.kind === 'reminder')
        .map(({ content }) => content.body),
    ).toEqual(['Menopur 150 IU at 08:00']);
  });

  test("holds a message until her quiet hours end, in her phone's zone", async () => {
    const address = web.subscribe();
    const { nurse, patient } = await patientWith(address, { times: ['20:00'] });
    await report(patient, { push: address, zone: 'America/Chicago' });
    await call(patient, updateMe, { body: { quietStart: '22:00', quietEnd: '07:00' } });
    await call(nurse, sendMessage, {
      params: { id: patient.userId },
      body: { clientId: randomUUID(), body: 'Hello' },
    });
    await reach('10 07:59');
    expect(web.sentTo(address)).toEqual([]);
    await reach('10 08:00');
    expect(web.sentTo(address)).toMatchObject([{ content: { kind: 'message', link: '/chat' } }]);
  });

  test("cannot be pointed at the server's own machine", async () => {
    const { patient } = await newClinic();
    const inward = [
      'http://localhost/',
      'https://localhost/',
      'https://localhost./',
      'https://a.localhost/',
      'https://127.0.0.1/',
      'https://2130706433/',
      'https://[::1]/',
      'not a link',
    ];
    expect(inward.filter(isPublicHttps)).toEqual([]);
    expect(
      (await report(patient, { push: { ...web.subscribe(), to: inward[4] } })).json(),
    ).toMatchObject({ status: 400, errors: [{ field: 'push.to' }] });

    // A name that passed could still resolve inward later.
    let connections = 0;
    const own = createServer((socket) => socket.destroy(void connections++));
    await once(own.listen(0, '127.0.0.1'), 'listening');
    const address = { ...web.subscribe(), to: `https://localhost:${own.address().port}/` };
    const results = await webSender(key, 'mailto:it@example.org').send([
      { address, content: {}, ttlSeconds: 1 },
    ]);
    own.close();
    expect([results, connections]).toEqual([[{ outcome: 'failed' }], 0]);
  });
});

test('staff see what her phone holds, and get an alert when nothing can remind her', async () => {
  const { nurse, patient, status, order, confirm } = await patientWith(null, {
    startDate: '2027-05-12',
    endDate: '2027-05-12',
  });
  const armedUntil = at('2027-05-14 08:00');
  await report(patient, { armedUntil });
  expect((await status()).reach).toEqual({ state: 'armed', armedUntil });
  await order({ name: 'Menopur', startDate: '2027-05-12', endDate: '2027-05-12' });
  expect((await status()).reach.state).toBe('behind');
  await confirm();
  await report(patient, { permission: 'denied' });
  expect((await status()).reach.state).toBe('off');

  const kinds = async () => (await call(nurse, listAlerts, {})).items.map(({ kind }) => kind);
  await reach('11 07:59');
  expect(await kinds()).toEqual([]);
  await reach('11 08:00');
  expect([await kinds(), (await status()).level]).toEqual([['unreachable'], 'green']);
  await report(patient, { armedUntil });
  expect(await kinds()).toEqual([]);
});

test('staff stop counting on a device once she signs out, or another patient has the phone', async () => {
  const address = token();
  const { patient, status, join } = await patientWith(address);
  await report(await join('patient', 'Next Owner'), { push: address });
  await reach('10 07:00');
  expect((await status()).reach.state).toBe('appOnly');
  await call(null, logout, { body: { refreshToken: patient.refreshToken } });
  await reach('10 07:00');
  expect((await status()).reach.state).toBe('none');
});
