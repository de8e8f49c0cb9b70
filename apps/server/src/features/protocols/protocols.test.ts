import { listAlerts, resolveAlert } from '@ivf/contract/alerts';
import { deleteArticle } from '@ivf/contract/articles';
import { closeCycle, updateEvent } from '@ivf/contract/cycles';
import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import { getPlan } from '@ivf/contract/plan';
import {
  applyProtocol,
  approveProtocol,
  createProtocol,
  listProtocols,
  moveAnchor,
  retireProtocol,
  updateProtocol,
} from '@ivf/contract/protocols';
import { getStatus } from '@ivf/contract/status';
import { listTriggers, orderTrigger } from '@ivf/contract/triggers';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { sampleId } from '@ivf/domain/samples';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { at, startTestServer } from '../../../test/harness';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const may = (moment) => at(`2027-05-${moment}`);
const OVIDREL = { name: 'Ovidrel', dose: 250, unit: 'mcg' };
const DUAL = [
  { name: 'hCG', dose: 1500, unit: 'IU' },
  { name: 'Leuprolide', dose: 4, unit: 'mg', repeatAfterHours: 12 },
];
const refusal = (reply) => [reply.statusCode, reply.json().errors?.[0].field ?? reply.json().code];

/** A clinic on Monday 10 May, with ways to act on the cycle that was started last. */
async function newClinic() {
  const clinic = await server.newClinic();
  const { nurse, patient } = clinic;
  let params = { id: clinic.cycle.id };
  const plan = () => server.call(patient, getPlan, {});
  const protocols = async () => (await server.call(nurse, listProtocols, { query: {} })).items;
  const doses = async (name) =>
    (await plan()).doses.filter((dose) => isOnPlan(dose) && (!name || dose.name === name));
  const apply = (protocolId, fields = {}) =>
    server.send(nurse, applyProtocol, {
      params: { id: patient.userId },
      body: { protocolId, startDate: '2027-05-10', ...fields },
    });
  return {
    ...clinic,
    ...{ plan, protocols, doses, apply },
    async start(name, fields) {
      const { id } = (await protocols()).find((one) => one.name === name);
      const doctor = await clinic.join('doctor', 'Dr Dee');
      await server.call(doctor, approveProtocol, { params: { id }, body: { version: 1 } });
      const cycle = (await apply(id, fields)).json();
      params = { id: cycle.id };
      return cycle;
    },
    span: async (name) =>
      (await doses(name))
        .filter((_, index, all) => index === 0 || index === all.length - 1)
        .map(({ date }) => date.slice(5)),
    visit: async (title) => (await plan()).events.findLast((event) => event.title === title),
    move: (anchor, day, estimated = false) =>
      server.send(nurse, moveAnchor, { params, body: { anchor, date: `2027-${day}`, estimated } }),
    trigger: (retrieval, fields = {}) =>
      server.send(nurse, orderTrigger, {
        params,
        body: { retrievalAt: may(retrieval), hoursBefore: 36, medications: [OVIDREL], ...fields },
      }),
    status: () => server.call(nurse, getStatus, { params: { id: patient.userId } }),
    alerts: async () =>
      (await server.call(nurse, listAlerts, { query: {} })).items.map(({ kind }) => kind),
  };
}

describe('an order', () => {
  test('keeps amounts by time, what to draw and a hold, and refuses to flatten them by accident', async () => {
    const { nurse, order, doses } = await newClinic();
    const { id } = await order({
      ...{ name: 'Leuprolide', dose: 1, unit: 'mg', method: 'subcutaneous', endDate: '2027-05-12' },
      ...{ times: ['08:00', '20:00'], doseAt: { '20:00': 0.5 } },
      concentration: { dose: 1, draw: 20, drawUnit: 'marks' },
    });
    const edit = (body) =>
      server.send(nurse, updateMedication, { params: { id }, body: { baseVersion: 1, ...body } });
    expect(refusal(await edit({ dose: 2 }))).toEqual([400, 'doseAt']);
    expect(refusal(await edit({ name: 'Leuprolide, microdose' }))).toEqual([400, 'concentration']);
    await edit({ holds: [{ from: '2027-05-11', to: '2027-05-11' }] });
    expect((await doses()).map(({ date, draw }) => `${date.slice(8)}:${draw}`)).toEqual([
      '10:20',
      '10:10',
      '12:20',
      '12:10',
    ]);
    expect((await doses())[0]).toMatchObject({ drawUnit: 'marks', method: 'subcutaneous' });
  });
});

describe('a trigger', () => {
  test('is a critical dose for each drug and repeat, books the retrieval, and ends the chosen drugs', async () => {
    const { nurse, order, trigger, doses, span, visit } = await newClinic();
    const [fsh, antagonist] = [
      await order(),
      await order({ name: 'Ganirelix' }),
      await order({ name: 'Aspirin' }),
    ];
    const ending = [
      { medicationId: fsh.id, takesThatDay: false },
      { medicationId: antagonist.id, takesThatDay: true },
    ];
    const reply = await trigger('14 12:30', { medications: DUAL, ending });
    expect(reply.json().scheduledAt).toBe(may('13 00:30'));
    expect(
      (await doses())
        .filter(({ critical }) => critical)
        .map((dose) => [dose.scheduledAt, dose.windowMin]),
    ).toEqual([
      [may('13 00:30'), 15],
      [may('13 00:30'), 15],
      [may('13 12:30'), 15],
    ]);
    expect(
      [await span('Gonal-f'), await span('Ganirelix'), await span('Aspirin')].map(
        ([, last]) => last,
      ),
    ).toEqual(['05-11', '05-12', '07-09']);
    expect(await visit('Egg retrieval')).toMatchObject({ at: may('14 12:30'), estimated: false });

    const night = async (date) =>
      (await server.call(nurse, listTriggers, { query: { date } })).items;
    expect(await night('2027-05-12')).toMatchObject([
      { displayName: 'Pat Doe', confirmed: false, doses: { length: 3 } },
    ]);
    expect(await night('2027-05-13')).toEqual([]);
  });

  test('moves with its retrieval as the same doses, and the drugs that it ends move too', async () => {
    const { nurse, order, trigger, doses, span, visit } = await newClinic();
    await trigger('14 09:30', {
      medications: DUAL,
      ending: [{ medicationId: (await order()).id, takesThatDay: true }],
    });
    const before = await doses('Leuprolide');
    await server.call(nurse, updateEvent, {
      params: await visit('Egg retrieval'),
      body: { at: may('15 10:00') },
    });
    expect(await doses('Leuprolide')).toMatchObject([
      { id: before[0].id, date: '2027-05-13', scheduledAt: may('13 22:00') },
      { id: before[1].id, date: '2027-05-14', scheduledAt: may('14 10:00') },
    ]);
    expect(await span('Gonal-f')).toEqual(['05-10', '05-13']);
  });

  test('taken by its old time on an offline phone is red, and is not asked for again', async () => {
    const { trigger, doses, log, alerts } = await newClinic();
    await trigger('12 09:30');
    await trigger('13 09:30');
    await server.travel('2027-05-10 21:30');
    await log((await doses())[0], { shownVersion: 1 });
    expect(await doses()).toMatchObject([{ logState: 'taken', timingWarning: true }]);
    expect(await alerts()).toContain('critical_dose');
  });

  test('once taken stays, and its retrieval moves only after a warning', async () => {
    const { trigger, doses, log, visit } = await newClinic();
    await trigger('12 09:30');
    await server.travel('2027-05-10 21:32');
    await log((await doses())[0]);
    expect(refusal(await trigger('12 10:30'))).toEqual([409, 'trigger_taken']);
    await trigger('12 10:30', { confirmed: 'taken' });
    expect(await doses()).toMatchObject([{ scheduledAt: may('10 21:30'), logState: 'taken' }]);
    expect((await visit('Egg retrieval')).at).toBe(may('12 10:30'));
  });

  test('not logged is red as its window closes, and is made anew once she did not inject', async () => {
    const { trigger, doses, alerts } = await newClinic();
    await trigger('12 09:30');
    await server.travel('2027-05-10 21:45');
    expect(await alerts()).not.toContain('critical_dose');
    await server.travel('2027-05-10 21:46');
    expect(await alerts()).toContain('critical_dose');
    expect(refusal(await trigger('12 11:00'))).toEqual([409, 'trigger_missed']);
    await trigger('12 11:00', { confirmed: 'not_injected' });
    expect(await doses()).toMatchObject([
      { scheduledAt: may('10 21:30'), reviewedAt: may('10 21:46') },
      { scheduledAt: may('10 23:00'), reviewedAt: null },
    ]);
  });

  test('in the past is refused unless she was told, and its time is no ordinary edit', async () => {
    const { nurse, trigger } = await newClinic();
    expect(refusal(await trigger('11 09:30'))).toEqual([400, 'retrievalAt']);
    const { medicationIds } = (await trigger('11 09:30', { pastDoses: 'keep' })).json();
    const edit = { params: { id: medicationIds[0] }, body: { baseVersion: 1, times: ['22:00'] } };
    expect(refusal(await server.send(nurse, updateMedication, edit))).toEqual([400, 'times']);
  });
});

describe('a protocol', () => {
  test('is used only as a doctor approved it, and only in its own clinic', async () => {
    const { nurse, join, protocols, apply } = await newClinic();
    const doctor = await join('doctor', 'Dr Dee');
    const { template } = (await protocols())[0];
    const { id } = await server.call(nurse, createProtocol, { body: { name: 'Ours', template } });
    const approve = (who, version) =>
      server.send(who, approveProtocol, { params: { id }, body: { version } });
    expect(refusal(await apply(id))).toEqual([409, 'protocol_unapproved']);
    expect((await approve(nurse, 1)).statusCode).toBe(403);
    await approve(doctor, 1);
    expect((await apply(id)).statusCode).toBe(201);
    expect((await (await newClinic()).apply(id)).statusCode).toBe(404);

    await server.call(nurse, updateProtocol, {
      params: { id },
      body: { name: 'Ours', template, baseVersion: 1 },
    });
    expect(refusal(await apply(id))).toEqual([409, 'protocol_unapproved']);
    expect(refusal(await approve(doctor, 1))).toEqual([409, 'protocol_changed']);
    const loose = { name: 'Loose', template: { ...template, anchors: [] } };
    expect(refusal(await server.send(nurse, createProtocol, { body: loose }))).toEqual([
      400,
      'drugs',
    ]);
    await server.call(nurse, retireProtocol, { params: { id } });
    expect((await apply(id)).statusCode).toBe(404);
  });

  test('ships as seven samples that each apply, with no trigger dose', async () => {
    const { protocols, start, doses } = await newClinic();
    const samples = await protocols();
    expect(samples.map(({ isSample, approvedAt }) => isSample && !approvedAt)).toEqual(
      Array(7).fill(true),
    );
    for (const { name } of samples)
      expect(await start(name)).toMatchObject({ name, status: 'active' });
    expect(
      (await doses()).filter(({ critical, name }) => critical || /Ovidrel|Progesterone/.test(name)),
    ).toEqual([]);
  });

  test('moves what is still ahead of an anchor, and keeps what staff changed', async () => {
    const { nurse, start, move, span, doses, visit, plan, log } = await newClinic();
    await start('Antagonist');
    expect([await span('Gonal-f'), await span('Ganirelix')]).toEqual([
      ['05-11', '05-20'],
      ['05-16', '05-21'],
    ]);
    const fsh = (await plan()).medications.find(({ name }) => name === 'Gonal-f');
    await server.call(nurse, updateMedication, {
      params: fsh,
      body: { baseVersion: 1, dose: 150 },
    });

    await move('stimulation', '05-13');
    expect([await span('Gonal-f'), await span('Ganirelix')]).toEqual([
      ['05-13', '05-22'],
      ['05-18', '05-23'],
    ]);
    expect(new Set((await doses('Gonal-f')).map(({ dose }) => dose))).toEqual(new Set([150]));
    expect(await visit('Egg retrieval')).toMatchObject({ at: may('25 09:30'), estimated: true });

    await server.travel('2027-05-13 20:00');
    await log((await doses('Gonal-f'))[0]);
    await move('stimulation', '05-14');
    expect([await span('Gonal-f'), await span('Ganirelix')]).toEqual([
      ['05-13', '05-23'],
      ['05-19', '05-24'],
    ]);
    expect((await visit('Baseline scan and blood test')).at).toBe(may('13 07:45'));
    expect(refusal(await move('trigger', '05-24'))).toEqual([400, 'anchor']);
    expect(refusal(await move('trigger', '05-12', true))).toEqual([400, 'date']);
  });

  test('goes on past an estimated trigger, and follows the one that is ordered', async () => {
    const { manager, start, trigger, span, doses, visit, plan, move, status } = await newClinic();
    await start('Antagonist');
    await server.call(manager, deleteArticle, {
      params: { id: sampleId(manager.clinicId, 'transfer') },
    });
    await server.travel('2027-05-19 14:00');
    await server.travel('2027-05-22 14:00');
    expect(await span('Gonal-f')).toEqual(['05-11', '05-25']);

    expect((await trigger('24 08:00')).statusCode).toBe(201);
    expect([await span('Gonal-f'), await span('Ganirelix')]).toEqual([
      ['05-11', '05-21'],
      ['05-16', '05-22'],
    ]);
    const { events, assignments } = await plan();
    expect(events.filter(({ title }) => title === 'Egg retrieval')).toMatchObject([
      { at: may('24 08:00'), estimated: false },
    ]);
    expect(await visit('Embryo transfer')).toMatchObject({ at: may('29 09:30'), estimated: true });
    expect(assignments).toMatchObject([{ dueAt: '2027-05-25', until: '2027-05-31' }]);

    await server.travel('2027-05-25 12:00');
    expect(await doses('Progesterone capsule')).toEqual([]);
    expect((await status()).reasons).toContain('Progesterone start is still an estimate');
    await move('progesterone', '05-25');
    expect((await doses('Progesterone capsule'))[0].scheduledAt).toBe(may('25 14:00'));
  });

  test('keeps the length of a course that starts with the trigger, or outlasts it, as it moves', async () => {
    const { protocols, start, trigger, span } = await newClinic();
    const { template } = (await protocols()).find(({ name }) => name === 'Egg freezing');
    const tablet = { dose: 1, unit: 'mg', route: 'oral', times: ['22:00'], windowMin: 60 };
    const after = (days) => ({ anchor: 'trigger', days });
    const drugs = [
      { ...tablet, name: 'Cabergoline', start: after(0), end: after(7) },
      { ...tablet, name: 'Letrozole', start: { anchor: 'stimulation', days: 0 }, end: after(3) },
    ];
    await start('Egg freezing', { template: { ...template, drugs } });
    await trigger('22 09:30');
    await trigger('23 09:30');
    expect([await span('Cabergoline'), await span('Letrozole')]).toEqual([
      ['05-21', '05-28'],
      ['05-11', '05-24'],
    ]);
  });

  test('halves leuprolide on the day that stimulation is set to start, with no gap or overlap', async () => {
    const { start, move, doses } = await newClinic();
    await start('Long agonist');
    expect(await doses('Gonal-f')).toEqual([]);
    await move('stimulation', '06-13');
    const around = (await doses('Leuprolide')).filter(
      ({ date }) => date >= '2027-06-11' && date <= '2027-06-14',
    );
    expect(around.map(({ draw }) => draw)).toEqual([20, 20, 10, 10]);
  });

  test('links a frozen transfer to her own cycle, and sets it with the progesterone', async () => {
    const { nurse, cycle, start, move, visit } = await newClinic();
    const frozen = await start('Frozen transfer, programmed', { followsCycleId: cycle.id });
    expect(frozen.followsCycleId).toBe(cycle.id);
    await move('progesterone', '05-26');
    const transfer = await visit('Embryo transfer');
    expect(transfer).toMatchObject({ at: may('31 09:30'), estimated: false });

    await server.call(nurse, closeCycle, { params: frozen, body: { status: 'cancelled' } });
    const revived = await server.send(nurse, updateEvent, {
      params: transfer,
      body: { status: 'scheduled' },
    });
    expect(refusal(revived)).toEqual([409, 'cycle_closed']);
  });
});

test('a stopped trigger alerts while its retrieval is booked, and a new one takes up the drugs that it ended', async () => {
  const { nurse, order, trigger, alerts, span, confirm } = await newClinic();
  const ending = [{ medicationId: (await order({ times: ['20:00'] })).id, takesThatDay: true }];
  const [id] = (await trigger('12 09:30', { ending })).json().medicationIds;
  await server.call(nurse, stopMedication, { params: { id }, body: { reason: 'Too early' } });
  await confirm();
  expect(await alerts()).toEqual(['no_trigger']);
  await server.travel('2027-05-12 08:00');
  await trigger('15 09:30', { ending });
  expect(await alerts()).not.toContain('no_trigger');
  expect(await span('Gonal-f')).toEqual(['05-10', '05-13']);
});

test('a trigger that is put off twice alerts by the time that she last confirmed', async () => {
  const { trigger, confirm, alerts, plan } = await newClinic();
  await trigger('12 09:00');
  await confirm();
  await trigger('13 09:00');
  await trigger('13 09:30');
  await server.travel('2027-05-10 20:00');
  expect(await alerts()).toContain('unconfirmed_change');
  expect((await plan()).updates).toMatchObject([{ changes: [{ was: { at: may('10 21:00') } }] }]);
});

test('a key day is not moved past a held result without a word', async () => {
  const { nurse, start, move } = await newClinic();
  const { id } = await start('Frozen transfer, programmed');
  const findings = [{ kind: 'hcg', value: 2, unit: 'IU/L' }];
  await server.call(nurse, recordMonitoring, {
    params: { id },
    body: { date: '2027-05-10', findings },
  });
  expect(refusal(await move('progesterone', '05-25'))).toEqual([409, 'result_held']);
});

test('a trigger that was given up, and whose log then arrives, pages until it is reviewed', async () => {
  const { nurse, trigger, doses, log, status } = await newClinic();
  const resolve = async () => {
    const { items } = await server.call(nurse, listAlerts, { query: {} });
    const { id, version } = items.find(({ kind }) => kind === 'critical_dose');
    await server.call(nurse, resolveAlert, { params: { id }, body: { note: 'Phoned', version } });
  };
  await trigger('12 09:30');
  const [first] = await doses();
  await server.travel('2027-05-11 08:00');
  await trigger('13 09:30', { confirmed: 'not_injected' });
  await resolve();
  await server.travel('2027-05-11 09:00');
  await log(first, { loggedAt: may('10 21:31') });
  expect(await status()).toMatchObject({
    level: 'red',
    reasons: expect.arrayContaining([expect.stringContaining('She did take Ovidrel')]),
  });
  await resolve();
  expect(await status()).toMatchObject({
    level: 'red',
    reasons: expect.arrayContaining([expect.stringContaining('Use Change trigger')]),
  });

  expect(refusal(await trigger('12 09:30'))).toEqual([409, 'trigger_taken']);
  const alone = { confirmed: 'taken', hoursBefore: undefined, medications: undefined };
  expect((await trigger('12 09:30', alone)).json()).toMatchObject({
    scheduledAt: first.scheduledAt,
    retrievalAt: may('12 09:30'),
  });
  expect(await doses()).toMatchObject([{ id: first.id, logState: 'taken' }]);
  expect((await status()).level).not.toBe('red');
});

test.each(['21:31', '22:05'])(
  'an injection at %s, heard of after the trigger was given up at 22:00, cannot be resolved unseen',
  async (time) => {
    const { nurse, trigger, doses, log, status } = await newClinic();
    const paged = async () =>
      (await server.call(nurse, listAlerts, { query: {} })).items.find(
        ({ kind }) => kind === 'critical_dose',
      );
    const resolve = ({ id, version }) =>
      server.send(nurse, resolveAlert, { params: { id }, body: { note: 'Phoned', version } });
    await trigger('12 09:30');
    const [first] = await doses();
    await server.travel('2027-05-10 22:00');
    await trigger('13 09:30', { confirmed: 'not_injected' });
    const seen = await paged();
    await server.travel('2027-05-10 22:10');
    await log(first, { loggedAt: may(`10 ${time}`) });
    expect([(await resolve(seen)).statusCode, (await status()).level]).toEqual([409, 'red']);
    await resolve(await paged());
    expect(
      (await server.call(nurse, listTriggers, { query: { date: '2027-05-11' } })).items,
    ).toMatchObject([
      {
        red: true,
        reasons: expect.arrayContaining([expect.stringContaining('Use Change trigger')]),
      },
    ]);
    await trigger('12 09:30', { confirmed: 'taken' });
    expect((await server.call(nurse, listTriggers, { query: {} })).items).toMatchObject([
      { red: false, doses: [{ state: 'taken', loggedAt: may(`10 ${time}`) }] },
    ]);
    expect((await status()).level).not.toBe('red');
  },
);

test('a trigger injected after its stop counts, and her other drugs end by it again', async () => {
  const { order, trigger, doses, log, span, alerts } = await newClinic();
  const ending = [{ medicationId: (await order({ times: ['20:00'] })).id, takesThatDay: true }];
  await trigger('12 09:00', { ending });
  const [first] = await doses('Ovidrel');
  await server.travel('2027-05-10 17:00');
  await trigger('13 09:00', { ending, medications: [DUAL[0]] });
  await server.travel('2027-05-10 21:05');
  expect((await log(first)).statusCode).toBe(409);
  expect((await trigger('12 09:00', { confirmed: 'taken' })).json()).toMatchObject({
    scheduledAt: may('10 21:00'),
  });
  expect([await doses('hCG'), await span('Gonal-f')]).toEqual([[], ['05-10']]);
  expect(await alerts()).not.toContain('no_trigger');
});
