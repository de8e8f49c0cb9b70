import { randomUUID } from 'node:crypto';
import { chooseSite, sendQuickReport } from '@ivf/contract/at-home';
import { getMe, login, register } from '@ivf/contract/auth';
import { createNote } from '@ivf/contract/cycles';
import { getDoseLogFile } from '@ivf/contract/exports';
import { SOCKET_CLOSE } from '@ivf/contract/frames';
import { resendInvite } from '@ivf/contract/invites';
import { stopMedication } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { reinvitePartner, removePartner } from '@ivf/contract/partners';
import { getPlan } from '@ivf/contract/plan';
import { askedIfTwice } from '@ivf/domain/quick-reports/questions';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PASSWORD, startTestServer } from '../../../test/harness';
import { connectAs } from '../../../test/sockets';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function couple(sharing) {
  const clinic = await server.newClinic();
  const partner = await clinic.addPartner(sharing);
  const medication = await clinic.order({ endDate: '2027-05-11' });
  const [dose, nextDose] = await clinic.doses();
  const kinds = async () => (await clinic.alerts()).map(({ kind }) => kind);
  const answer = (kind) =>
    server.call(partner, sendQuickReport, {
      body: { clientId: randomUUID(), kind, doseId: dose.id },
    });
  return { ...clinic, partner, medication, dose, nextDose, kinds, answer };
}

const noticesOf = async (who) => (await server.call(who, listNotifications, { query: {} })).items;
const signIn = ({ email }) =>
  server.send(null, login, { body: { email: ` ${email.toUpperCase()}`, password: PASSWORD } });

test('a partner signs in with a name that they are told, and sees whom they help', async () => {
  const { partner, manager } = await couple();
  expect(partner.email).toMatch(/^sam-\d{6}$/);
  expect((await signIn(partner)).statusCode).toBe(200);
  expect(await noticesOf(partner)).toContainEqual(
    expect.objectContaining({ pinned: true, body: expect.stringContaining(partner.email) }),
  );
  expect((await server.call(partner, getMe, {})).patientName).toBe('Pat Doe');
  expect(
    (await server.send(manager, resendInvite, { params: { id: partner.userId }, body: {} }))
      .statusCode,
  ).toBe(404);
});

test('a partner sees the schedule, but no note and no reason for a skip or a stop', async () => {
  const { partner, nurse, cycle, medication, dose, log } = await couple();
  await log(dose, { state: 'skipped', skipReason: 'Private' });
  await server.call(nurse, createNote, {
    params: cycle,
    body: { date: '2027-05-10', text: 'Private', visibleToPatient: true },
  });
  expect((await log(dose, {}, partner)).body).not.toContain('Private');
  await server.call(nurse, stopMedication, { params: medication, body: { reason: 'Private' } });

  const plan = await server.call(partner, getPlan, {});
  expect(plan.medications).toMatchObject([{ name: 'Gonal-f', status: 'stopped' }]);
  expect(JSON.stringify([plan, await noticesOf(partner)])).not.toContain('Private');
});

test('a dose that they gave stands under the name that she gave them, in her plan and her exports', async () => {
  const { partner, patient, dose, nextDose, log, doses } = await couple();
  await log(dose, {}, partner);
  await server.call(partner, chooseSite, { params: dose, body: { site: 'thigh_left' } });
  expect((await doses())[0]).toMatchObject({ logState: 'taken', logs: [{ authorName: 'Sam' }] });
  const { bytes } = await server.call(patient, getDoseLogFile, { params: { id: patient.userId } });
  expect(String(Buffer.from(bytes))).toContain('Sam,thigh left');

  await log(nextDose);
  for (const state of ['due', 'skipped']) {
    expect((await log(nextDose, { state, skipReason: 'No' }, partner)).json().code).toBe(
      'hers_alone',
    );
  }
  expect((await log(dose, { state: 'due' }, partner)).json().state).toBe('due');
});

test.each([
  ['given_once', []],
  ['given_twice', ['double_dose']],
  [null, ['double_dose']],
])('both log one dose and answer %s', async (said, alerts) => {
  const { partner, dose, log, kinds, answer } = await couple();
  await server.travel('2027-05-10 08:00');
  await log(dose);
  await log(dose, {}, partner);
  expect(askedIfTwice(await server.call(partner, getPlan, {}))).toMatchObject([{ id: dose.id }]);
  expect(await kinds()).toEqual([]);
  await (said ? answer(said) : server.travel('2027-05-10 08:10'));
  expect(await kinds()).toEqual(alerts);
  await server.travel('2027-05-10 09:00');
  expect(await kinds()).toEqual(alerts);
});

test('each is reminded once, and a partner only of what she chose', async () => {
  const { partner, patient, order } = await couple({ doseReminders: 'injections' });
  await order({ name: 'Letrozole', route: 'oral' });
  await server.travel('2027-05-10 08:00');
  await server.travel('2027-05-10 08:01');
  const named = async (who) =>
    (await noticesOf(who))
      .filter(({ kind }) => kind === 'reminder')
      .map(({ body }) => body.match(/^\S+/gm));
  expect([await named(patient), await named(partner)]).toEqual([
    [['Gonal-f', 'Letrozole']],
    [['Gonal-f']],
  ]);
});

test.each([
  ['removal', removePartner],
  ['a new invite', reinvitePartner],
])('%s ends their session, socket and password, and keeps their logs', async (_, route) => {
  const { partner, patient, dose, log, doses } = await couple();
  await log(dose, {}, partner);
  const line = await connectAs(server.url, partner.accessToken);
  await server.call(patient, route, { params: { id: partner.userId } });
  expect(await line.closed).toBe(SOCKET_CLOSE.unauthenticated);
  expect([
    (await server.send(partner, getPlan, {})).statusCode,
    (await signIn(partner)).statusCode,
  ]).toEqual([401, 401]);
  expect((await doses())[0].logs).toMatchObject([{ authorName: 'Sam' }]);
});

test('a new code lets them back in under the same name, and a fourth helper is refused', async () => {
  const { partner, patient, addPartner } = await couple();
  const { code } = await server.call(patient, reinvitePartner, { params: { id: partner.userId } });
  const back = await server.call(null, register, {
    body: { code, displayName: 'Sam', password: PASSWORD, consent: true },
  });
  expect(back.user).toMatchObject({ id: partner.userId, email: partner.email });
  expect((await addPartner({ displayName: '美咲' })).email).toMatch(/^helper-/);
  await addPartner();
  await expect(addPartner()).rejects.toThrow('too_many_partners');
});
