import { listAlerts, resolveAlert } from '@ivf/contract/alerts';
import { deleteArticle } from '@ivf/contract/articles';
import { closeCycle, updateEvent } from '@ivf/contract/cycles';
import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { recordMonitoring } from '@ivf/contract/monitoring';
import {
  approveProtocol,
  createProtocol,
  retireProtocol,
  updateProtocol,
} from '@ivf/contract/protocols';
import { sampleId } from '@ivf/domain/samples';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { may, refusal, treatingClinic } from '../../../test/treatment';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const newClinic = () => treatingClinic(server);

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

test('an insemination after her own surge is booked by its key day, with no trigger', async () => {
  const { start, move, visit, plan } = await newClinic();
  await start('Letrozole IUI');
  expect((await move('insemination', '05-19')).statusCode).toBe(200);
  expect([await visit('Insemination'), (await plan()).events.at(-1)]).toMatchObject([
    { estimated: false, at: expect.stringContaining('05-19') },
    { estimated: false, at: expect.stringContaining('06-02') },
  ]);
});

test('so is one whose trigger was ordered and then stopped', async () => {
  const { nurse, start, trigger, move, visit, plan, alerts, confirm } = await newClinic();
  await start('Letrozole IUI');
  const [id] = (await trigger('23 09:00')).json().medicationIds;
  expect(refusal(await move('insemination', '05-22'))).toEqual([400, 'anchor']);
  await server.call(nurse, stopMedication, { params: { id }, body: { reason: 'LH surge' } });
  await move('insemination', '05-22');
  await confirm();
  expect([(await visit('Insemination')).at, (await plan()).triggers, await alerts()]).toEqual([
    may('22 09:00'),
    [],
    [],
  ]);
});

test('a missed trigger frees it only once it is stopped, and its late log then pages and bars another', async () => {
  const { nurse, start, trigger, move, doses, log, alerts } = await newClinic();
  await start('Letrozole IUI');
  const [id] = (await trigger('23 09:00')).json().medicationIds;
  await server.travel('2027-05-21 22:00');
  expect(refusal(await move('insemination', '05-25'))).toEqual([400, 'anchor']);
  await server.call(nurse, stopMedication, { params: { id }, body: { reason: 'LH surge' } });
  await move('insemination', '05-25');
  const [params] = (await server.call(nurse, listAlerts, { query: {} })).items;
  await server.call(nurse, resolveAlert, { params, body: { note: 'Phoned her' } });
  await server.travel('2027-05-21 22:30');
  await log((await doses('Ovidrel'))[0], { loggedAt: may('21 21:01') });
  expect(await alerts()).toContain('critical_dose');
  expect(refusal(await trigger('25 09:00'))).toEqual([400, 'medications']);
});
