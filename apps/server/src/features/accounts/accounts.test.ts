import { getMe, login, logout, refresh, register, updateMe } from '@ivf/contract/auth';
import { createInvite, getPatient, listPatients } from '@ivf/contract/patients';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { at, PASSWORD, startTestServer } from '../../../test/harness';
import { startRelay } from '../../../test/relay';

const relay = await startRelay();
const { mailbox } = relay;

let server, clinic;
beforeAll(async () => {
  server = await startTestServer({ env: { SMTP_URL: relay.url } });
  clinic = await server.newClinic();
});
afterAll(async () => {
  await server.close();
  await relay.close();
});

const invite = (email, more = {}) =>
  server.call(clinic.manager, createInvite, { body: { email, role: 'patient', ...more } });
const accept = (code, more = {}) =>
  server.send(null, register, {
    body: { code, password: PASSWORD, displayName: 'Pat', consent: true, ...more },
  });
const signIn = (email, password = PASSWORD, more = {}) =>
  server.send(null, login, { body: { email, password, ...more } });
const renew = (refreshToken) => server.send(null, refresh, { body: { refreshToken } });
const me = (token) =>
  server.app.inject({ url: '/api/me', headers: { authorization: `Bearer ${token}` } });

describe('an invite', () => {
  test('is mailed, and works once, whatever its case, spaces and hyphens', async () => {
    const { code, sent, patientId } = await invite('Pat.Doe@Example.org');
    expect(sent).toBe(true);
    expect(mailbox.at(-1)).toEqual({
      to: 'pat.doe@example.org',
      text: expect.stringContaining(code),
    });

    expect((await accept(code, { consent: false })).json().errors[0].field).toBe('consent');
    const typed = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    expect((await accept(typed)).json().user).toMatchObject({ id: patientId, role: 'patient' });
    expect((await accept(code)).json().code).toBe('invite_unknown');

    expect((await signIn('pat.doe@example.org ')).statusCode).toBe(200);
    await expect(invite('PAT.DOE@example.org')).rejects.toThrow('email_taken');
    const stored = await server.services.database.root
      .selectFrom('credentials')
      .selectAll()
      .where('userId', '=', patientId)
      .executeTakeFirst();
    expect(stored).toMatchObject({
      passwordHash: expect.stringMatching(/^\$argon2id\$/),
      consentedAt: server.services.clock(),
    });
  });

  test('that the relay refuses says so, and is sent once it recovers', async () => {
    await server.travel('2027-05-10 08:00');
    relay.refuses = true;
    const { code, sent } = await invite('later@example.org');
    relay.refuses = false;
    expect(sent).toBe(false);
    await server.travel('2027-05-10 08:05');
    await server.travel('2027-05-10 08:30');
    expect(mailbox.filter(({ text }) => text.includes(code))).toHaveLength(1);
  });

  test('lasts 7 days', async () => {
    await server.travel('2027-05-10 09:00');
    const [one, other] = [await invite('one@example.org'), await invite('other@example.org')];
    expect(one.expiresAt).toBe(at('2027-05-17 09:00'));
    await server.travel('2027-05-17 08:59');
    expect((await accept(one.code)).statusCode).toBe(201);
    await server.travel('2027-05-17 09:00');
    expect((await accept(other.code)).json().code).toBe('invite_expired');
  });

  test("keeps the clinic's name for her, which a search finds without accents", async () => {
    const details = { displayName: 'Zoë Núñez', recordNumber: '00421' };
    const { code, patientId } = await invite('zn@example.org', details);
    await accept(code, { displayName: 'Zo' });
    expect(
      await server.call(clinic.nurse, getPatient, { params: { id: patientId } }),
    ).toMatchObject(details);
    const found = async (q) =>
      (await server.call(clinic.nurse, listPatients, { query: { q } })).items.map(({ id }) => id);
    for (const q of ['NUNEZ', 'nunez, zoe', '00421']) expect(await found(q)).toEqual([patientId]);
    expect(await found('%')).toEqual([]);
  });
});

describe('signing in', () => {
  test('answers a wrong password and an unknown email alike', async () => {
    const wrong = (await signIn(clinic.nurse.email, 'not it')).json();
    expect(wrong).toMatchObject({ status: 401, detail: 'Email or password incorrect' });
    expect((await signIn('nobody@example.org')).json()).toEqual(wrong);
  });

  test('counts only failures, and only against that account, for 15 minutes', async () => {
    await server.travel('2027-05-18 09:00');
    const { email } = await clinic.join('nurse', 'Forgetful');
    for (let tries = 0; tries < 10; tries++) await signIn(email, 'not it');
    expect((await signIn(email)).statusCode).toBe(401);
    for (let tries = 0; tries < 11; tries++)
      expect((await signIn(clinic.nurse.email)).statusCode).toBe(200);
    await server.travel('2027-05-18 09:15');
    expect((await signIn(email)).statusCode).toBe(200);
  });
});

describe('a session', () => {
  const open = async () => (await signIn(clinic.patient.email)).json();

  test('survives two tabs and a lost reply; a spent token an hour later ends it', async () => {
    await server.travel('2027-05-19 09:00');
    const { refreshToken: spent, accessToken } = await open();
    await server.travel('2027-05-19 09:15');
    expect((await me(accessToken)).statusCode).toBe(401);

    const tabs = await Promise.all([renew(spent), renew(spent)]);
    expect(tabs.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
    await server.travel('2027-05-19T13:15:11Z');
    const retried = (await renew(spent)).json();
    expect((await me(retried.accessToken)).statusCode).toBe(200);

    await server.travel('2027-05-19 10:15');
    expect((await renew(spent)).statusCode).toBe(401);
    expect((await renew(retried.refreshToken)).statusCode).toBe(401);
  });

  test('ends at sign-out, access token and all', async () => {
    const { refreshToken, accessToken } = await open();
    await server.call(null, logout, { body: { refreshToken } });
    expect([(await me(accessToken)).statusCode, (await renew(refreshToken)).statusCode]).toEqual([
      401, 401,
    ]);
  });

  test('on the web keeps its refresh token in an HttpOnly cookie', async () => {
    const reply = await signIn(clinic.patient.email, PASSWORD, { cookie: true });
    const [{ name, value, httpOnly }] = reply.cookies;
    expect([httpOnly, reply.json().refreshToken]).toEqual([true, undefined]);
    const renewed = await server.app.inject({
      method: 'POST',
      url: '/api/auth/refresh',
      cookies: { [name]: value },
      body: { sessionId: reply.json().sessionId },
    });
    expect([renewed.statusCode, renewed.json().refreshToken]).toEqual([200, undefined]);
  });
});

test('she can change her preferences, and not her role', async () => {
  const body = { quietStart: '22:00', reminderLeadMin: 15, role: 'manager' };
  await server.call(clinic.patient, updateMe, { body });
  expect(await server.call(clinic.patient, getMe, {})).toMatchObject({ ...body, role: 'patient' });
});
