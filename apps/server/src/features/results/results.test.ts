import { resolveAlert } from '@ivf/contract/alerts';
import { assignQuestionnaire } from '@ivf/contract/assignments';
import { closeCycle, createEvent, updateEvent } from '@ivf/contract/cycles';
import { listReminders } from '@ivf/contract/devices';
import { getFhirRecord } from '@ivf/contract/exports';
import { chooseCallFirst, openResults, releaseResults } from '@ivf/contract/held-results';
import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import { listNotifications } from '@ivf/contract/notifications';
import { getPatientPlan, getPlan, getTimeline, getToday } from '@ivf/contract/plan';
import { downloadMyData } from '@ivf/contract/privacy';
import { recordOutcome, reportEmbryos, withdrawOutcome } from '@ivf/contract/results';
import { getStatus } from '@ivf/contract/status';
import { publishUpdate } from '@ivf/contract/updates';
import { sampleId } from '@ivf/domain/samples';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { at, startTestServer } from '../../../test/harness';
import { connectAs } from '../../../test/sockets';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const HCG = { kind: 'hcg', value: 31415, unit: 'IU/L' };
const EMBRYO = { number: 1, day: 5, grade: '4AB', fate: 'frozen' };

async function setUp() {
  const clinic = await server.newClinic();
  const { nurse, patient, cycle } = clinic;
  const params = { id: cycle.id };
  return {
    ...clinic,
    params,
    herPlan: () => server.call(patient, getPlan, {}),
    record: (...findings) =>
      server.call(nurse, recordMonitoring, { params, body: { date: '2027-05-10', findings } }),
    report: (body = {}) =>
      server.send(nurse, reportEmbryos, {
        params,
        body: { counts: { eggs: 9 }, embryos: [], ...body },
      }),
    conclude: (body) => server.send(nurse, recordOutcome, { params, body }),
    tasks: async () => (await clinic.alerts()).filter(({ kind }) => kind === 'held_result'),
    async release() {
      const her = { params: { id: patient.userId } };
      const { heldResults } = await server.call(nurse, getPatientPlan, her);
      await server.call(nurse, releaseResults, {
        ...her,
        body: { resultIds: heldResults.map(({ id }) => id) },
      });
    },
  };
}

test('a hormone level is hers at once, and does not put her phone behind', async () => {
  const { record, herPlan } = await setUp();
  const before = await herPlan();
  await record({ kind: 'estradiol', value: 850, unit: 'pg/mL' });
  expect(await herPlan()).toMatchObject({
    measurements: [{ finding: { value: 850 } }],
    revision: before.revision + 1,
    clinicRevision: before.clinicRevision,
  });
});

test('a held result changes nothing that she or her partner can fetch or hear', async () => {
  const { patient, nurse, params, addPartner, record, report, release, tasks, herPlan } =
    await setUp();
  const partner = await addPartner({ seesResults: true });
  const her = { params: { id: patient.userId } };
  async function everything() {
    const reads = [
      [patient, getPlan, {}],
      [partner, getPlan, {}],
      [patient, getToday, {}],
      [patient, getTimeline, { params }],
      [patient, listNotifications, { query: {} }],
      [partner, listNotifications, { query: {} }],
      [patient, getFhirRecord, her],
      [nurse, getFhirRecord, her],
    ];
    const seen = [];
    for (const [who, route, input] of reads) seen.push(await server.call(who, route, input));
    return [...seen, unzipSync((await server.call(patient, downloadMyData, {})).bytes)];
  }
  const before = await everything();
  const lines = [
    await connectAs(server.url, patient.accessToken),
    await connectAs(server.url, partner.accessToken),
  ];

  await record(HCG);
  await report({ embryos: [{ ...EMBRYO, genetics: 'euploid' }] });
  expect(await everything()).toEqual(before);
  expect(await tasks()).toMatchObject([
    {
      reasons: expect.arrayContaining([
        'Held for your call: her pregnancy test',
        'Held for your call: her genetic results',
      ]),
    },
  ]);
  expect((await server.call(nurse, getStatus, her)).level).toBe('green');

  await release();
  // Frames keep their order, so any about the hold would have come before these.
  await expect
    .poll(() => lines.map(({ frames }) => frames.map(({ type }) => type)))
    .toEqual([
      ['ready', 'plan.changed', 'notification'],
      ['ready', 'plan.changed'],
    ]);
  expect(await herPlan()).toMatchObject({
    measurements: [{ finding: HCG }],
    embryoReports: [{ counts: { eggs: 9 } }],
  });
  expect(await tasks()).toEqual([]);
});

test('she can open a held result, and staff still owe her the call', async () => {
  const { patient, nurse, record, tasks, herPlan } = await setUp();
  expect(await server.call(patient, openResults, {})).toEqual({ opened: 0 });
  await record(HCG);
  expect(await server.call(patient, openResults, {})).toEqual({ opened: 1 });
  expect((await herPlan()).measurements).toHaveLength(1);
  const [task] = await tasks();
  expect(task.reasons).toEqual(['She has opened her pregnancy test before your call']);
  await expect(
    server.call(nurse, resolveAlert, { params: task, body: { note: 'Done' } }),
  ).rejects.toThrow('release_needed');
});

test('nothing is held once she has chosen so, and a choice that was queued earlier does not undo that', async () => {
  const { patient, record, report, tasks, herPlan } = await setUp();
  await server.call(patient, chooseCallFirst, { body: { callFirst: false } });
  await server.call(patient, chooseCallFirst, {
    body: { callFirst: true, chosenAt: at('2027-05-09 07:00') },
  });
  await record(HCG);
  await report();
  expect(await herPlan()).toMatchObject({
    measurements: { length: 1 },
    embryoReports: { length: 1 },
  });
  expect(await tasks()).toEqual([]);
});

test('a held test that is withdrawn takes its task with it', async () => {
  const { nurse, params, record, tasks } = await setUp();
  await record(HCG);
  await server.call(nurse, recordMonitoring, {
    params,
    body: { date: '2027-05-10', findings: [], withdrawn: ['hcg'] },
  });
  expect(await tasks()).toEqual([]);
});

test('whatever would tell her is refused while a result is held, until staff say what becomes of it', async () => {
  const { nurse, params, order, record, herPlan, tasks } = await setUp();
  const [first, second] = [
    await order({ name: 'Progesterone' }),
    await order({ name: 'Estradiol' }),
  ];
  const visit = await server.call(nurse, createEvent, {
    params,
    body: { kind: 'test', title: 'Scan', at: at('2027-05-20 09:00') },
  });
  await record(HCG);
  for (const [route, id, body] of [
    [stopMedication, first.id, { reason: 'Negative' }],
    [closeCycle, params.id, { status: 'completed' }],
    [publishUpdate, params.id, { message: 'So sorry' }],
    [updateEvent, visit.id, { status: 'cancelled' }],
    [updateEvent, visit.id, { at: at('2027-05-21 09:00') }],
    [createEvent, params.id, { kind: 'test', title: 'Pregnancy scan', at: at('2027-05-31 09:00') }],
    [updateMedication, first.id, { baseVersion: 1, endDate: '2027-05-10' }],
    [
      updateMedication,
      first.id,
      { baseVersion: 1, holds: [{ from: '2027-05-11', to: '2027-05-12' }] },
    ],
  ]) {
    await expect(server.call(nurse, route, { params: { id }, body })).rejects.toThrow(
      'result_held',
    );
  }

  const stopWith = ({ id }, heldResult) =>
    server.call(nurse, stopMedication, { params: { id }, body: { reason: 'Rash', heldResult } });
  await stopWith(first, 'keep');
  expect((await herPlan()).measurements).toEqual([]);
  await stopWith(second, 'release');
  expect(await herPlan()).toMatchObject({
    measurements: { length: 1 },
    medications: [{ status: 'stopped' }, { status: 'stopped' }],
  });
  expect(await tasks()).toEqual([]);
});

test('a report that cannot be, or that is based on an old one, is refused', async () => {
  const { report, herPlan, tasks } = await setUp();
  expect((await report({ counts: { eggs: 9, mature: 19 } })).json().errors).toEqual([
    { field: 'counts.mature', message: 'The step before leaves at most 9' },
  ]);
  const first = (await report({ basedOn: null })).json();
  expect((await report({ basedOn: null })).json().code).toBe('stale_report');

  await report({ basedOn: first.id, embryos: [EMBRYO], called: true });
  expect((await herPlan()).embryoReports).toHaveLength(2);
  expect(await tasks()).toEqual([]);
});

test('a pregnancy needs the call first, releases the test and stops nothing', async () => {
  const { order, record, conclude, herPlan } = await setUp();
  await order({ name: 'Progesterone' });
  await record(HCG);
  const pregnant = { kind: 'pregnant', transfer: { date: '2027-05-01', embryoDays: 5 } };
  expect((await conclude(pregnant)).json().code).toBe('call_needed');
  expect((await conclude({ kind: 'pregnant', called: true })).statusCode).toBe(400);
  expect(
    (await conclude({ ...pregnant, called: true, transfer: { date: '2027-05-11', embryoDays: 5 } }))
      .statusCode,
  ).toBe(400);
  await conclude({ ...pregnant, called: true });
  expect(await herPlan()).toMatchObject({
    outcomes: [pregnant],
    measurements: { length: 1 },
    medications: [{ status: 'active' }],
  });
});

test('after a negative test she is reminded of the follow-up visit alone', async () => {
  const { nurse, patient, params, order, conclude, herPlan } = await setUp();
  const support = await order({ name: 'Progesterone' });
  const scan = await server.call(nurse, createEvent, {
    params,
    body: { kind: 'test', title: 'First scan', at: at('2027-05-13 09:00') },
  });
  const questionnaireId = sampleId(nurse.clinicId, 'ohss-check-in');
  await server.call(nurse, assignQuestionnaire, {
    params,
    body: { questionnaireId, dueAt: '2027-05-11' },
  });

  const followUp = { kind: 'appointment', title: 'Follow-up', at: at('2027-05-15 10:00') };
  const negative = {
    kind: 'negative',
    called: true,
    stopMedicationIds: [support.id],
    cancelEventIds: [scan.id],
    followUp,
  };
  await conclude(negative);
  await conclude(negative);
  expect((await server.call(patient, listReminders, { query: {} })).items).toMatchObject([
    { refType: 'event', fireAt: followUp.at },
  ]);

  await server.call(nurse, withdrawOutcome, { params });
  expect((await herPlan()).outcomes).toEqual([]);
});
