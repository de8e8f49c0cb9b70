import { randomUUID } from 'node:crypto';
import { exportAudit, searchAudit } from '@ivf/contract/audit';
import { getMe, login, refresh, register } from '@ivf/contract/auth';
import { sendMessage } from '@ivf/contract/chat';
import { SOCKET_CLOSE } from '@ivf/contract/frames';
import { listNotifications } from '@ivf/contract/notifications';
import { createInvite, getPatient, listPatients } from '@ivf/contract/patients';
import * as security from '@ivf/contract/security';
import {
  issuePatientResetCode,
  issueStaffResetCode,
  listStaff,
  updateStaff,
} from '@ivf/contract/staff';
import { assignNurse, getStatus } from '@ivf/contract/status';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { codeAt } from '../../../test/authenticator';
import { at, PASSWORD, startTestServer } from '../../../test/harness';
import { connectAs } from '../../../test/sockets';
import { restoreAccount } from '../../cli/demo/accounts';
import { createApi } from '../../platform/http/app';
import { callerOf, localClient } from '../../platform/http/local-call';
import { readSettings, refusePlainHttp } from '../../platform/settings';
import { asSystem } from '../../platform/work';
import { createClinic } from '../accounts/clinics';

const NEW_PASSWORD = 'plum kettle harbour';
const mailbox = [];
let server;
beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL: 'https://clinic.example' } });
  server.services.relay = async (mail) => void mailbox.push(mail);
});
afterAll(() => server.close());

const outcome = async (sending) => {
  const reply = await sending;
  return reply.statusCode < 400 ? 'ok' : reply.json().code;
};
const looks = (caller) => outcome(server.send(caller, listPatients, {}));
const signIn = (email, fields = {}, headers = {}) =>
  server.app.inject({
    method: 'POST',
    url: '/api/auth/login',
    body: { email, password: PASSWORD, ...fields },
    headers,
  });
const session = async (...given) => {
  const signedIn = (await signIn(...given)).json();
  return { ...signedIn, ...callerOf(signedIn) };
};
const reset = (code, password = NEW_PASSWORD) =>
  outcome(server.send(null, security.resetPassword, { body: { code, password } }));
const setPolicy = ({ manager }, policy) =>
  server.call(manager, security.setSignInPolicy, {
    body: { staffMfa: false, idleLockMin: null, password: PASSWORD, ...policy },
  });

async function enrol(caller, body = {}) {
  const { secret } = await server.call(caller, security.beginAuthenticator, { body });
  const code = () => codeAt(secret, server.services.clock());
  const reply = await server.call(caller, security.confirmAuthenticator, {
    body: { code: code() },
  });
  return { ...reply, secret, code };
}

describe('an authenticator', () => {
  test('is needed by default: until it is set up, staff see nothing', async () => {
    await server.travel('2027-05-10 07:00');
    const details = { name: 'North', timezone: 'UTC', urgentPhone: null, demo: false };
    const { inviteCode: code } = await asSystem(server.services, (work) =>
      createClinic(work, server.services.tokens, { ...details, managerEmail: 'north@example.org' }),
    );
    const body = { code, displayName: 'Max', password: PASSWORD, consent: true };
    const manager = callerOf(await server.call(null, register, { body }));
    const elsewhere = await session('north@example.org');
    expect(await looks(manager)).toBe('authenticator_needed');

    await server.call(manager, security.beginAuthenticator, { body: {} });
    const wrong = await server.send(manager, security.confirmAuthenticator, {
      body: { code: '12345' },
    });
    expect(wrong.json().errors[0].field).toBe('code');
    await enrol(manager);
    expect([await looks(manager), await looks(elsewhere)]).toEqual(['ok', 'unauthenticated']);
    expect(await server.call(manager, security.getSignInPolicy, {})).toEqual({
      staffMfa: true,
      idleLockMin: 15,
    });
    const removal = server.send(manager, security.removeAuthenticator, {
      body: { password: PASSWORD },
    });
    expect(await outcome(removal)).toBe('authenticator_required');

    const invited = await server.call(manager, createInvite, {
      body: { email: 'p@example.org', role: 'patient' },
    });
    const patient = callerOf(
      await server.call(null, register, { body: { ...body, code: invited.code } }),
    );
    expect(await outcome(server.send(patient, security.listSessions, {}))).toBe('ok');
  });

  test('takes each code once, from 30 seconds either side, however it is spaced', async () => {
    const { nurse } = await server.newClinic();
    const { secret, recoveryCodes } = await enrol(nurse);
    await server.travel('2027-05-10T12:00:00Z');
    const using = (code) => outcome(signIn(nurse.email, { code }));
    const shown = (time) => codeAt(secret, `2027-05-10T${time}Z`);
    expect(await using(undefined)).toBe('code_needed');
    expect(
      await outcome(signIn(nurse.email, { password: 'not it', code: shown('12:00:00') })),
    ).toBe('wrong_credentials');
    for (const time of ['11:59:29', '12:01:00'])
      expect(await using(shown(time))).toBe('wrong_code');
    expect(await using(shown('11:59:30').replace(/.../, '$& '))).toBe('ok');
    const together = await Promise.all([using(shown('12:00:59')), using(shown('12:00:59'))]);
    expect(together.sort()).toEqual(['ok', 'wrong_code']);

    expect(await using(recoveryCodes[0].toLowerCase().replaceAll('-', ' '))).toBe('ok');
    expect(await using(recoveryCodes[0])).toBe('wrong_code');
    expect((await server.call(nurse, security.getSecurity, {})).authenticator).toEqual({
      recoveryCodesLeft: 9,
    });
    const renewed = await server.call(nurse, security.renewRecoveryCodes, {
      body: { password: PASSWORD },
    });
    expect([await using(recoveryCodes[1]), await using(renewed.recoveryCodes[1])]).toEqual([
      'wrong_code',
      'ok',
    ]);
  });

  test('cannot be guessed by someone who knows the password', async () => {
    const { nurse } = await server.newClinic();
    const { recoveryCodes } = await enrol(nurse);
    for (let tries = 0; tries < 10; tries++) {
      await signIn(nurse.email);
      await signIn(nurse.email, { code: 'guess' });
    }
    expect(await outcome(signIn(nurse.email, { code: recoveryCodes[0] }))).toBe(
      'wrong_credentials',
    );

    await server.call(null, security.forgotPassword, { body: { email: nurse.email } });
    await server.travel('2027-05-10 07:00');
    await reset(/code=(\S+)/.exec(mailbox.findLast(({ to }) => to === nurse.email).text)[1]);
    const again = () => signIn(nurse.email, { password: NEW_PASSWORD, code: recoveryCodes[0] });
    expect(await outcome(again())).toBe('wrong_credentials');
    await server.travel('2027-05-10 07:01');
    expect(await outcome(again())).toBe('ok');
  });

  test('once required, binds those already signed in, who must give their password', async () => {
    const clinic = await server.newClinic();
    await server.travel('2027-05-10 07:10');
    await setPolicy(clinic, { staffMfa: true });
    expect(await looks(clinic.nurse)).toBe('authenticator_needed');
    await expect(enrol(clinic.nurse)).rejects.toThrow('password: This is required');
    await enrol(clinic.nurse, { password: PASSWORD });
    expect(await looks(clinic.nurse)).toBe('ok');
  });
});

describe('wrong passwords', () => {
  const from = (address) => ({ 'x-forwarded-for': address });

  test('pause the account for strangers at any address, but not for its owner behind the same proxy', async () => {
    const { patient } = await server.newClinic();
    await signIn(patient.email, {}, from('203.0.113.1'));
    const wrong = await Promise.all(
      Array.from({ length: 10 }, (_, n) =>
        // What the caller wrote comes before what the proxy saw.
        signIn(patient.email, { password: 'not it' }, from(`203.0.113.1, 198.51.100.${n}`)),
      ),
    );
    expect((await signIn(patient.email, {}, from('198.51.100.99'))).json()).toEqual(
      wrong[0].json(),
    );
    expect(await outcome(signIn(patient.email, {}, from('203.0.113.1')))).toBe('ok');
  });

  test('pause it for 1, 2, 4, 8, then 15 minutes, and are in the audit trail', async () => {
    const { nurse, manager } = await server.newClinic();
    for (let tries = 0; tries < 9; tries++) await signIn(nurse.email, { password: 'not it' });
    let now = Date.parse(server.services.clock());
    for (const minutes of [1, 2, 4, 8, 15, 15]) {
      await signIn(nurse.email, { password: 'not it' });
      now += minutes * 60_000;
      await server.travel(new Date(now - 1000).toISOString());
      expect(await outcome(signIn(nurse.email))).toBe('wrong_credentials');
      await server.travel(new Date(now).toISOString());
    }
    expect(await outcome(signIn(nurse.email))).toBe('ok');
    const { items } = await server.call(manager, searchAudit, { query: { actorId: nurse.userId } });
    expect(items.filter(({ action }) => action === 'sign-in failed, and was paused')).toHaveLength(
      6,
    );
  });
});

describe('a password', () => {
  test.each([
    'passwordpassword',
    'A'.repeat(20),
    '123456789012345',
    'qwertyuiopasdfgh',
    '1qaz2wsx3edc4rfv',
  ])('%s is too common', async (password) => {
    const reply = await server.send(null, security.resetPassword, {
      body: { code: 'any', password },
    });
    expect(reply.json().errors).toEqual([
      { field: 'password', message: expect.stringContaining('too common') },
    ]);
  });

  test('is changed with the old one, whole and on any keyboard, and other devices are signed out', async () => {
    const { patient } = await server.newClinic();
    const other = await session(patient.email);
    const password = `contraseña ${'with a long tail '.repeat(8)}1`;
    const change = (currentPassword) =>
      server.send(patient, security.changePassword, { body: { currentPassword, password } });
    expect((await change('not it')).json().errors[0].field).toBe('currentPassword');
    expect(await outcome(change(PASSWORD))).toBe('ok');
    const asks = (caller) => outcome(server.send(caller, getMe, {}));
    expect([await asks(patient), await asks(other)]).toEqual(['ok', 'unauthenticated']);
    expect(await outcome(signIn(patient.email, { password: password.replace(/1$/, '2') }))).toBe(
      'wrong_credentials',
    );
    expect(await outcome(signIn(patient.email, { password: password.normalize('NFD') }))).toBe(
      'ok',
    );
    await server.travel('2027-05-10 07:01');
    expect(mailbox.at(-1)).toMatchObject({
      to: patient.email,
      subject: 'Your password was changed',
    });
  });

  test('is reset by a mailed code, once, within 30 minutes; the authenticator stays', async () => {
    const { nurse } = await server.newClinic();
    await enrol(nurse);
    const forgot = (email) => server.call(null, security.forgotPassword, { body: { email } });
    const mailed = () =>
      mailbox.filter(({ to, subject }) => to === nurse.email && subject === 'Reset your password');
    const code = () => /https:\/\/clinic.example\/reset\?code=(\S+)/.exec(mailed().at(-1).text)[1];
    expect(await forgot(nurse.email)).toEqual(await forgot('nobody@example.org'));
    await server.travel('2027-05-10 07:04');
    await forgot(nurse.email);
    await server.travel('2027-05-10 07:30');
    expect(mailed()).toHaveLength(1);
    expect(await reset(code())).toBe('reset_code_unknown');

    await forgot(nurse.email);
    await server.travel('2027-05-10 07:59');
    for (let tries = 0; tries < 10; tries++) await signIn(nurse.email, { password: 'not it' });
    expect([await reset(code().toLowerCase()), await reset(code())]).toEqual([
      'ok',
      'reset_code_unknown',
    ]);
    expect(await looks(nurse)).toBe('unauthenticated');
    expect(await outcome(signIn(nurse.email, { password: NEW_PASSWORD }))).toBe('code_needed');
  });

  test("is reset by the manager's code for a day, which can also drop a lost authenticator", async () => {
    const { nurse, manager, patient } = await server.newClinic();
    await enrol(nurse);
    const forStaff = ({ userId: id }) =>
      server.call(manager, issueStaffResetCode, {
        params: { id },
        body: { lostAuthenticator: true },
      });
    const hers = await server.call(manager, issuePatientResetCode, {
      params: { id: patient.userId },
    });
    const { code, expiresAt } = await forStaff(nurse);
    await expect(forStaff(manager)).rejects.toThrow('own_account');
    expect(expiresAt).toBe(at('2027-05-11 07:00'));
    await server.call(null, security.forgotPassword, { body: { email: patient.email } });
    await server.travel('2027-05-11 06:59');
    expect([await reset(code), await reset(hers.code)]).toEqual(['ok', 'ok']);
    expect(await outcome(signIn(nurse.email, { password: NEW_PASSWORD }))).toBe('ok');
  });
});

test('15 idle minutes lock a screen until its password is given; its session and a script live on', async () => {
  const clinic = await server.newClinic();
  await setPolicy(clinic, { idleLockMin: 15 });
  const [script, screen] = [clinic.nurse, await session(clinic.nurse.email)];
  const act = () => server.send(screen, security.reportActivity, {});
  expect((await act()).json().locksInSec).toBe(900);
  await server.travel('2027-05-10 07:10');
  await act();
  await server.travel('2027-05-10T11:24:59Z');
  expect(await looks(screen)).toBe('ok');
  await server.travel('2027-05-10 07:25');
  expect([await looks(screen), await outcome(act()), await looks(script)]).toEqual([
    'session_locked',
    'session_locked',
    'ok',
  ]);

  const { accessToken } = await server.call(null, refresh, {
    body: { refreshToken: screen.refreshToken },
  });
  expect((await connectAs(server.url, accessToken)).frames).toEqual([{ type: 'ready' }]);
  const unlock = (password) =>
    outcome(server.send(screen, security.unlockSession, { body: { password } }));
  expect([await unlock('not it'), await looks(screen)]).toEqual([
    'invalid_input',
    'session_locked',
  ]);
  expect([await unlock(PASSWORD), await looks(screen)]).toEqual(['ok', 'ok']);

  await server.call(screen, security.lockSession, {});
  for (let tries = 0; tries < 10; tries++) await unlock('not it');
  expect(await unlock(PASSWORD)).toBe('too_many_requests');
});

test('she sees her devices, and revoking one ends its tokens and its socket', async () => {
  const { patient } = await server.newClinic();
  await server.travel('2027-05-10 07:05');
  const agent = 'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0';
  const laptop = await session(patient.email, {}, { 'user-agent': agent });
  const { closed } = await connectAs(server.url, laptop.accessToken);
  expect((await server.call(patient, security.listSessions, {})).items).toMatchObject([
    { id: laptop.sessionId, device: 'Edge on Windows', current: false },
    { id: patient.sessionId, current: true },
  ]);
  await server.call(patient, security.revokeSession, { params: { id: laptop.sessionId } });
  expect(await closed).toBe(SOCKET_CLOSE.unauthenticated);
  expect(
    await outcome(server.send(null, refresh, { body: { refreshToken: laptop.refreshToken } })),
  ).toBe('unauthenticated');
});

describe('the manager', () => {
  const update = (by, { userId: id }, body) =>
    outcome(server.send(by, updateStaff, { params: { id }, body }));

  test('deactivates a colleague, whose tokens, socket and reset codes end at once', async () => {
    const { manager, nurse, join } = await server.newClinic();
    const leaver = await join('manager', 'Lee Leaver');
    const { closed } = await connectAs(server.url, leaver.accessToken);
    const { code } = await server.call(leaver, issueStaffResetCode, {
      params: { id: nurse.userId },
      body: {},
    });
    await update(manager, leaver, { active: false });
    expect(await closed).toBe(SOCKET_CLOSE.unauthenticated);
    expect([await looks(leaver), await outcome(signIn(leaver.email)), await reset(code)]).toEqual([
      'unauthenticated',
      'wrong_credentials',
      'reset_code_unknown',
    ]);
    await update(manager, leaver, { active: true, role: 'doctor' });
    expect((await session(leaver.email)).role).toBe('doctor');
  });

  test("frees a leaver's patients, whose messages then go to the team", async () => {
    const { manager, nurse, patient, join } = await server.newClinic();
    const [doctor, params] = [await join('doctor', 'Dana Doctor'), { id: patient.userId }];
    await server.call(manager, assignNurse, { params, body: { nurseId: nurse.userId } });
    await server.call(manager, updateStaff, {
      params: { id: nurse.userId },
      body: { active: false },
    });
    expect((await server.call(doctor, getStatus, { params })).nurseId).toBeNull();
    await server.call(patient, sendMessage, {
      params,
      body: { clientId: randomUUID(), body: 'Help' },
    });
    expect((await server.call(doctor, listNotifications, {})).items).toMatchObject([
      { title: 'New message' },
    ]);
  });

  test('changes a role, which ends the tokens of the old one', async () => {
    const { manager, nurse } = await server.newClinic();
    await update(manager, nurse, { role: 'nurse' });
    expect(await looks(nurse)).toBe('ok');
    await update(manager, nurse, { role: 'manager' });
    expect(await looks(nurse)).toBe('unauthenticated');
    const first = await server.call(manager, listStaff, { query: { limit: 1 } });
    const rest = await server.call(manager, listStaff, { query: { cursor: first.next } });
    expect([...first.items, ...rest.items]).toMatchObject([
      { displayName: 'Max Manager' },
      { displayName: 'Nora Nurse', role: 'manager' },
    ]);
  });

  test('is never the last to go, even when two remove each other at once', async () => {
    const { manager, join } = await server.newClinic();
    await server.call(manager, createInvite, {
      body: { email: 'not.joined@example.org', role: 'manager' },
    });
    for (const change of [{ active: false }, { role: 'nurse' }])
      expect(await update(manager, manager, change)).toBe('last_manager');
    const second = await join('manager', 'Second');
    const both = await Promise.all([
      update(manager, second, { active: false }),
      update(second, manager, { role: 'nurse' }),
    ]);
    expect(both.filter((one) => one === 'ok')).toHaveLength(1);
  });
});

test('a demo account opens with its printed password again, whatever a visitor did to it', async () => {
  const clinic = await server.newClinic();
  const { manager, nurse } = clinic;
  await enrol(nurse);
  await server.call(nurse, security.changePassword, {
    body: { currentPassword: PASSWORD, password: NEW_PASSWORD },
  });
  await server.call(manager, updateStaff, {
    params: { id: nurse.userId },
    body: { role: 'doctor', active: false },
  });
  await setPolicy(clinic, { staffMfa: true });
  for (let tries = 0; tries < 10; tries++) await signIn(nurse.email);
  await restoreAccount(server.services, { ...nurse, password: PASSWORD });
  const again = await session(nurse.email);
  expect([again.role, await looks(again)]).toEqual(['nurse', 'ok']);
});

describe('the audit trail', () => {
  test("is searched by patient, person and the clinic's date, and exported as text", async () => {
    const { manager, nurse, patient } = await server.newClinic(
      '2027-05-10 07:00',
      '=HYPERLINK("x"), Zoë',
    );
    const view = (by) => server.call(by, getPatient, { params: { id: patient.userId } });
    for (const moment of [
      '2027-05-10 23:59',
      '2027-05-11 00:00',
      '2027-05-11 23:59',
      '2027-05-12 00:00',
    ]) {
      await server.travel(moment);
      await Promise.all([view(nurse), view(manager)]);
    }
    const query = {
      patientId: patient.userId,
      actorId: nurse.userId,
      from: '2027-05-11',
      to: '2027-05-11',
    };
    const first = await server.call(manager, searchAudit, { query: { ...query, limit: 1 } });
    const rest = await server.call(manager, searchAudit, {
      query: { ...query, cursor: first.next },
    });
    expect([...first.items, ...rest.items]).toMatchObject([
      { at: at('2027-05-11 23:59'), actorName: 'Nora Nurse', kind: 'view' },
      { at: at('2027-05-11 00:00') },
    ]);

    const { bytes } = await server.call(manager, exportAudit, { query });
    expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
      { 'Clinic time': '2027-05-11 23:59', Person: 'Nora Nurse', Patient: `'=HYPERLINK("x"), Zoë` },
      { 'Clinic time': '2027-05-11 00:00' },
    ]);
    const { items } = await server.call(manager, searchAudit, {
      query: { actorId: manager.userId },
    });
    expect(items.map(({ description }) => description)).toContain('Exported the audit trail');
  });

  test.each([
    "update audit_entries set action = ''",
    'delete from audit_entries',
    'truncate audit_entries',
  ])('refuses even the server: %s', async (statement) => {
    await server.newClinic();
    await expect(sql.raw(statement).execute(server.services.database.root)).rejects.toThrow(
      'append-only',
    );
  });
});

describe('the server', () => {
  test('sends a strict policy, forbids caching, and answers no other origin', async () => {
    const { nurse } = await server.newClinic();
    const { headers, cookies } = await signIn(
      nurse.email,
      { cookie: true },
      { origin: 'https://other.example' },
    );
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
    expect(cookies).toMatchObject([
      { httpOnly: true, secure: true, sameSite: 'Strict', path: '/api/auth' },
    ]);
  });

  test("takes no sign-in from another site's form, which cannot send JSON", async () => {
    const { nurse } = await server.newClinic();
    const body = JSON.stringify({ email: nurse.email, password: PASSWORD, cookie: true });
    for (const type of [
      'text/plain',
      'application/x-www-form-urlencoded',
      'multipart/form-data; boundary=x',
    ]) {
      const reply = await server.app.inject({
        method: 'POST',
        url: '/api/auth/login',
        body,
        headers: { 'content-type': type },
      });
      expect([400, 415]).toContain(reply.statusCode);
    }
  });

  test('limits the rate of each user and of each address that has not signed in', async () => {
    const { nurse, manager } = await server.newClinic();
    const { settings } = server.services;
    const limited = { ...server.services, settings: { ...settings, RATE_LIMIT: 10 } };
    const app = await createApi(limited);
    const { send } = localClient(app, limited);
    for (let sent = 0; sent < 10; sent++) expect(await outcome(send(nurse, getMe, {}))).toBe('ok');
    const refused = await send(nurse, listPatients, {});
    expect([refused.json().code, Number(refused.headers['retry-after']) > 0]).toEqual([
      'too_many_requests',
      true,
    ]);
    expect(await outcome(send(manager, getMe, {}))).toBe('ok');
    const open = () =>
      outcome(send(null, login, { body: { email: nurse.email, password: PASSWORD } }));
    expect([await open(), await open(), await open()]).toEqual(['ok', 'ok', 'too_many_requests']);
    await app.close();
  });

  test('listens beyond loopback only behind HTTPS, or under the development flag', () => {
    const start = (env) => () => refusePlainHttp(readSettings({ HOST: '0.0.0.0', ...env }));
    expect(start({})).toThrow('PUBLIC_URL');
    expect(start({ PUBLIC_URL: 'http://clinic.example' })).toThrow('PUBLIC_URL');
    for (const env of [
      { PUBLIC_URL: 'https://clinic.example' },
      { INSECURE_HTTP: '1' },
      { HOST: '::1' },
    ]) {
      expect(start(env)).not.toThrow();
    }
  });
});
