import { randomUUID } from 'node:crypto';
import { listAlerts } from '@ivf/contract/alerts';
import { closeCycle, createCycle, createEvent, updateEvent } from '@ivf/contract/cycles';
import { reportDevice } from '@ivf/contract/devices';
import { reportDose } from '@ivf/contract/doses';
import { createMedication, stopMedication, updateMedication } from '@ivf/contract/medications';
import { getMonitoring, recordMonitoring } from '@ivf/contract/monitoring';
import { listNotifications } from '@ivf/contract/notifications';
import { getPlan } from '@ivf/contract/plan';
import { assignNurse, getDashboard, getStatus } from '@ivf/contract/status';
import { orderTrigger } from '@ivf/contract/triggers';
import { confirmByPhone, confirmUpdate, listUpdates, publishUpdate } from '@ivf/contract/updates';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { at, startTestServer } from '../../../test/harness';
import { phoneHolding } from '../../../test/phone';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const EVENINGS = { dose: 225, times: ['20:00'], endDate: '2027-05-16' };
const estradiol = (value, more = {}) => ({
  kind: 'estradiol',
  value,
  unit: 'pg/mL',
  comparator: null,
  ...more,
});

/** At 14:00 on a Monday, in a clinic that closes at 17:00, with Gonal-f ordered and confirmed. */
async function afternoon() {
  const clinic = await server.newClinic('2027-05-10 14:00');
  const { nurse, patient, cycle } = clinic;
  const hours = JSON.stringify(Array(7).fill({ opens: '07:00', closes: '17:00' }));
  await server.services.database.root
    .updateTable('clinics')
    .set({ hours })
    .where('id', '=', nurse.clinicId)
    .execute();
  const gonal = await clinic.order(EVENINGS);
  const her = { params: { id: patient.userId }, query: {} };
  const asNurse = (route, input) => server.call(nurse, route, input);
  return {
    ...clinic,
    gonal,
    asNurse,
    lower: { medicationId: gonal.id, baseVersion: 1, dose: 150 },
    publish: (body) => server.send(nurse, publishUpdate, { params: { id: cycle.id }, body }),
    plan: () => server.call(patient, getPlan, {}),
    sent: async () => (await asNurse(listUpdates, her)).items,
    status: () => asNurse(getStatus, her),
    alerts: async () => (await asNurse(listAlerts, { query: {} })).items,
    notices: async () => (await server.call(patient, listNotifications, { query: {} })).items,
    values: async () => (await asNurse(getMonitoring, { params: { id: cycle.id } })).measurements,
  };
}

describe('the afternoon update', () => {
  test('publishes values, changes, a visit and a line as one update and one notice', async () => {
    const { order, usual, lower, publish, plan, notices, values, sent } = await afternoon();
    const menopur = await order({ ...EVENINGS, name: 'Menopur', dose: 75 });
    const [before, noticed] = [await plan(), (await notices()).length];
    const body = {
      clientId: randomUUID(),
      values: {
        date: '2027-05-10',
        findings: [estradiol(850), { kind: 'follicles_left', sizes: [14, 12] }],
      },
      edits: [lower],
      stops: [{ medicationId: menopur.id, reason: 'Responding well' }],
      orders: [{ ...usual, name: 'Ganirelix', dose: 0.25, unit: 'mg', startDate: '2027-05-11' }],
      visit: { kind: 'test', title: 'Scan', at: at('2027-05-12 07:45') },
      message: 'Growing nicely',
    };
    expect((await publish(body)).statusCode).toBe(201);
    expect((await publish(body)).json()).toEqual({ id: body.clientId });

    const after = await plan();
    expect(after.medications).toHaveLength(3);
    expect(after.notes).toMatchObject([{ text: 'Growing nicely' }]);
    expect(after.updates).toMatchObject([
      {
        authorName: 'Nora Nurse',
        message: 'Growing nicely',
        visits: [{ eventId: after.events[0].id, was: null, deadline: null }],
        changes: [
          { kind: 'stop', name: 'Menopur', deadline: at('2027-05-10 16:30') },
          {
            kind: 'amount',
            was: { dose: 225 },
            dose: { dose: 150 },
            deadline: at('2027-05-10 16:30'),
          },
          { kind: 'start', name: 'Ganirelix', deadline: at('2027-05-11 07:00') },
        ],
      },
    ]);
    expect(before.updates).toEqual([]);
    expect(await notices()).toHaveLength(noticed + 1);
    expect((await notices())[0].title).toBe('Your clinic stopped Menopur');
    expect(await values()).toHaveLength(2);
    expect((await sent())[0]).toMatchObject({ closedAs: null, reached: false });
  });

  test('stores nothing if any part is refused, and says which', async () => {
    const { usual, lower, publish, plan, values, join, asNurse } = await afternoon();
    const before = await plan();
    const body = { values: { date: '2027-05-10', findings: [estradiol(850)] }, edits: [lower] };
    const backwards = await publish({
      ...body,
      orders: [{ ...usual, name: 'Ganirelix', endDate: '2027-05-01' }],
    });
    expect(backwards.json().errors).toMatchObject([
      { field: 'orders.0.endDate', message: expect.stringMatching(/^Ganirelix: /) },
    ]);
    const stale = await publish({ ...body, edits: [{ ...lower, baseVersion: 2 }] });
    expect(stale.json()).toMatchObject({
      code: 'stale_version',
      detail: expect.stringMatching(/^Gonal-f: /),
    });
    expect((await publish({ ...body, stops: [{ ...lower, reason: 'Both' }] })).statusCode).toBe(
      400,
    );

    const other = await join('patient', 'Ada Newman');
    const { id } = await asNurse(createCycle, {
      params: { id: other.userId },
      body: { name: 'IUI', startDate: '2027-05-10' },
    });
    const theirs = await asNurse(createMedication, {
      params: { id },
      body: { ...usual, ...EVENINGS },
    });
    const crossed = await publish({
      stops: [{ medicationId: theirs.id, reason: 'Wrong patient' }],
    });
    expect(crossed.json().errors).toMatchObject([{ field: 'stops.0.medicationId' }]);

    expect(await plan()).toEqual(before);
    expect(await values()).toEqual([]);
  });

  test('"no change" is shown to her, and never alerts', async () => {
    const { publish, plan, alerts, status } = await afternoon();
    await publish({});
    await server.travel('2027-05-10 20:30');
    expect((await plan()).updates).toMatchObject([{ changes: [] }]);
    expect([(await status()).level, await alerts()]).toEqual(['green', []]);
  });

  test('the dashboard lists who was seen today and has had none, by nurse and by name', async () => {
    const { nurse, patient, cycle, asNurse, publish, join } = await afternoon();
    await join('patient', 'Zoë Newman');
    const names = async (query) =>
      (await asNurse(getDashboard, { query })).items.map((row) => row.displayName);
    const body = { kind: 'test', title: 'Scan', at: at('2027-05-10 14:30') };
    await asNurse(createEvent, { params: { id: cycle.id }, body });
    expect(await names({ awaitsUpdate: 'true' })).toEqual([]);
    await server.travel('2027-05-10 14:30');
    expect(await names({ awaitsUpdate: 'true' })).toEqual(['Pat Doe']);
    await publish({});
    expect(await names({ awaitsUpdate: 'true' })).toEqual([]);
    await server.travel('2027-05-11 09:00');
    await asNurse(recordMonitoring, {
      params: { id: cycle.id },
      body: { date: '2027-05-11', findings: [estradiol(9)] },
    });
    expect(await names({ awaitsUpdate: 'true' })).toEqual(['Pat Doe']);

    const assign = (nurseId) =>
      server.send(nurse, assignNurse, { params: { id: patient.userId }, body: { nurseId } });
    expect(
      (await assign((await server.newClinic('2027-05-11 09:00')).nurse.userId)).statusCode,
    ).toBe(400);
    await assign(nurse.userId);
    expect(await names({ nurseId: nurse.userId })).toEqual(['Pat Doe']);
    expect(await names({ q: 'newman ZOE' })).toEqual(['Zoë Newman']);
  });
});

test('support that runs out after a transfer alerts three days ahead; the dashboard filters by phase', async () => {
  const { cycle, order, asNurse, alerts } = await afternoon();
  const anchors = JSON.stringify({ transfer: { date: '2027-05-10', estimated: false } });
  await server.services.database.root
    .updateTable('cycles')
    .set({ anchors })
    .where('id', '=', cycle.id)
    .execute();
  const { id } = await order({
    ...EVENINGS,
    name: 'Progesterone',
    unit: 'mg',
    endDate: '2027-05-13',
  });
  expect(await alerts()).toMatchObject([{ kind: 'support_lapsing' }]);
  const inPhase = async (phase) => (await asNurse(getDashboard, { query: { phase } })).items.length;
  expect([await inPhase('transfer'), await inPhase('stimulation')]).toEqual([1, 0]);

  const next = await asNurse(createCycle, {
    params: { id: cycle.patientId },
    body: { name: 'Early pregnancy', startDate: '2027-05-10' },
  });
  await asNurse(closeCycle, {
    params: { id: cycle.id },
    body: { status: 'completed', carryOn: { cycleId: next.id, medicationIds: [id] } },
  });
  expect(await alerts()).toMatchObject([{ kind: 'support_lapsing' }]);
  await asNurse(updateMedication, {
    params: { id },
    body: { baseVersion: 1, endDate: '2027-05-14' },
  });
  expect(await alerts()).toEqual([]);
});

describe('values', () => {
  test('are kept as given, corrected without loss, and send her no update', async () => {
    const { nurse, cycle, plan, values } = await afternoon();
    const record = (body) =>
      server.send(nurse, recordMonitoring, {
        params: { id: cycle.id },
        body: { date: '2027-05-10', ...body },
      });
    const before = await plan();
    const hcg = { kind: 'hcg', value: 5, unit: 'IU/L', comparator: '<' };
    await record({ findings: [estradiol(8500), hcg] });
    await record({ findings: [estradiol(3120, { unit: 'pmol/L' }), hcg] });
    expect((await values()).map(({ finding }) => finding)).toEqual([
      estradiol(3120, { unit: 'pmol/L' }),
      hcg,
    ]);
    await record({ findings: [], withdrawn: ['hcg'] });
    expect(await values()).toHaveLength(1);
    const kept = server.services.database.root
      .selectFrom('measurements')
      .selectAll()
      .where('cycleId', '=', cycle.id);
    expect(await kept.execute()).toHaveLength(3);
    expect(await plan()).toMatchObject({
      updates: before.updates,
      clinicRevision: before.clinicRevision,
    });

    expect((await record({ findings: [estradiol(1, { unit: 'IU/L' })] })).json().detail).toMatch(
      /pg\/mL or/,
    );
    expect((await record({ date: '2027-05-11', findings: [hcg] })).json().detail).toMatch(
      /today or an earlier/,
    );
  });
});

describe('confirmation', () => {
  test('an edit that she has not confirmed by its deadline has staff phone her', async () => {
    const { gonal, asNurse, patient, status, alerts, sent } = await afternoon();
    await asNurse(updateMedication, {
      params: { id: gonal.id },
      body: { baseVersion: 1, dose: 150 },
    });
    await server.travel('2027-05-10 16:29');
    expect((await status()).level).toBe('green');
    await server.travel('2027-05-10 16:30');
    expect(await status()).toMatchObject({
      level: 'amber',
      reasons: ['Not confirmed: Gonal-f new amount'],
    });
    expect(await alerts()).toMatchObject([{ kind: 'unconfirmed_change', pagedNames: [] }]);

    const params = { id: (await sent())[0].id };
    await asNurse(confirmByPhone, { params });
    await server.call(patient, confirmUpdate, { params });
    expect((await sent())[0]).toMatchObject({ closedAs: 'phone', recordedByName: 'Nora Nurse' });
    expect([(await status()).level, await alerts()]).toEqual(['green', []]);
  });

  test('staff see it sent, then on her phone, then confirmed', async () => {
    const { lower, publish, patient, plan, sent, confirm } = await afternoon();
    const stage = async () => (await sent()).map(({ reached, closedAs }) => [reached, closedAs])[0];
    const old = await plan();
    await publish({ edits: [lower] });
    await server.call(patient, reportDevice, { body: phoneHolding(old) });
    expect(await stage()).toEqual([false, null]);
    await server.call(patient, reportDevice, { body: phoneHolding(await plan()) });
    expect(await stage()).toEqual([true, null]);
    await confirm();
    expect(await stage()).toEqual([true, 'app']);
  });

  test('a moved trigger voids her confirmation', async () => {
    const { cycle, asNurse, confirm, plan } = await afternoon();
    const medications = [
      { name: 'Leuprolide', dose: 4, unit: 'mg' },
      { name: 'hCG', dose: 1500, unit: 'IU' },
    ];
    const trigger = (time) =>
      asNurse(orderTrigger, {
        params: { id: cycle.id },
        body: { retrievalAt: at(`2027-05-12 ${time}`), hoursBefore: 36, medications },
      });
    await trigger('09:30');
    await confirm();
    await trigger('10:30');
    await trigger('12:30');
    const moved = { kind: 'trigger', dose: { at: at('2027-05-11 00:30') } };
    expect((await plan()).updates).toMatchObject([{ changes: [moved, moved] }]);
  });

  test('a log confirms the amount that it showed, and leaves a stop waiting', async () => {
    const { order, lower, publish, doses, log, plan, status, asNurse } = await afternoon();
    const menopur = await order({ ...EVENINGS, name: 'Menopur', dose: 75 });
    await publish({ edits: [lower] });
    await asNurse(stopMedication, { params: { id: menopur.id }, body: { reason: 'Enough' } });
    await server.travel('2027-05-10 20:00');
    const [tonight] = await doses();
    const clientId = randomUUID();
    await log(tonight, { clientId, shownVersion: 1 });
    expect((await plan()).updates).toHaveLength(2);
    await log(tonight, { shownVersion: 2, supersedes: clientId });
    expect((await plan()).updates).toMatchObject([{ changes: [{ kind: 'stop' }] }]);
    expect((await status()).reasons).toEqual(['Not confirmed: Menopur stop']);
  });

  test('confirming an update that has been replaced leaves the newer one waiting', async () => {
    const { lower, publish, patient, plan, sent } = await afternoon();
    const first = (await publish({ edits: [lower] })).json();
    await publish({ edits: [{ ...lower, baseVersion: 2, dose: 225 }] });
    await server.call(patient, confirmUpdate, { params: first });
    expect((await plan()).updates).toMatchObject([
      { changes: [{ was: { dose: 150 }, dose: { dose: 225 } }] },
    ]);
    expect((await sent()).map(({ closedAs }) => closedAs)).toEqual([null, 'replaced', 'app']);
  });

  test('a dose reported by phone is marked as such, and counts', async () => {
    const { nurse, doses, asNurse, status } = await afternoon();
    await server.travel('2027-05-10 22:00');
    expect((await status()).reasons).toContain('1 missed dose');
    const body = { clientId: randomUUID(), state: 'taken', loggedAt: at('2027-05-10 20:10') };
    await asNurse(reportDose, { params: { id: (await doses())[0].id }, body });
    expect((await doses())[0]).toMatchObject({
      logState: 'taken',
      timingWarning: false,
      logs: [{ authorId: nurse.userId, flags: ['by_phone'] }],
    });
    expect((await status()).level).toBe('green');
  });
});

test('a moved visit is told to her and her partner, and staff phone her if she has not read it', async () => {
  const { cycle, patient, asNurse, plan, alerts, confirm, addPartner } = await afternoon();
  const partner = await addPartner({ doseReminders: 'none' });
  const { id } = await asNurse(createEvent, {
    params: { id: cycle.id },
    body: { kind: 'test', title: 'Scan', at: at('2027-05-11 09:45') },
  });
  await confirm();
  await asNurse(updateEvent, { params: { id }, body: { at: at('2027-05-11 08:45') } });
  expect((await plan()).updates).toMatchObject([
    { visits: [{ title: 'Scan', at: at('2027-05-11 08:45'), was: at('2027-05-11 09:45') }] },
  ]);
  const titles = async (who) =>
    (await server.call(who, listNotifications, {})).items.map(({ title }) => title);
  expect(await titles(patient)).toContain('Your clinic changed your plan');
  expect(await titles(partner)).toContain('The plan has changed');
  await server.travel('2027-05-11 07:45');
  expect(await alerts()).toMatchObject([{ reasons: ['Not confirmed: Scan moved'] }]);
  await confirm();
  expect(await alerts()).toEqual([]);
});

test('an amount alone is refused where a later step has other times', async () => {
  const { nurse, order } = await afternoon();
  const steps = [{ from: '2027-05-14', dose: 2, times: ['08:00', '14:00', '20:00'] }];
  const { id } = await order({ ...EVENINGS, name: 'Estradiol', dose: 2, unit: 'mg', steps });
  const reply = await server.send(nurse, updateMedication, {
    params: { id },
    body: { baseVersion: 1, dose: 4 },
  });
  expect(reply.json().errors).toMatchObject([{ field: 'times' }]);
});
