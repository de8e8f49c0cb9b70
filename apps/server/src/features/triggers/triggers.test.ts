import { listAlerts, resolveAlert } from '@ivf/contract/alerts';
import { updateEvent } from '@ivf/contract/cycles';
import { listReminders } from '@ivf/contract/devices';
import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { listTriggers } from '@ivf/contract/triggers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { may, refusal, treatingClinic } from '../../../test/treatment';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const newClinic = () => treatingClinic(server);
const DUAL = [
  { name: 'hCG', dose: 1500, unit: 'IU' },
  { name: 'Leuprolide', dose: 4, unit: 'mg', repeatAfterHours: 12 },
];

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

test('a drug that a later trigger takes up again is due now if staff say so', async () => {
  const { order, trigger, doses } = await newClinic();
  const { id } = await order({ times: ['20:00'] });
  const ending = [{ medicationId: id, takesThatDay: true }];
  await trigger('13 09:30', { ending: [{ medicationId: id, takesThatDay: false }] });
  await server.travel('2027-05-11 21:20');
  await trigger('14 09:30', { ending, takesNow: [id] });
  expect((await doses('Gonal-f')).slice(-2)).toMatchObject([
    { scheduledAt: may('11 20:00'), dueUntil: may('11 22:20') },
    { scheduledAt: may('12 20:00') },
  ]);
});

test('a trigger that she injected after it was given up is no missed dose, and one review settles it', async () => {
  const { nurse, trigger, doses, log, status, alerts, confirm } = await newClinic();
  await trigger('12 09:30');
  await server.travel('2027-05-10 22:00');
  await trigger('12 11:00', { confirmed: 'not_injected' });
  await confirm();
  await server.travel('2027-05-10 22:05');
  await log((await doses())[0], { state: 'taken' });
  expect((await status()).reasons).not.toContain('1 missed dose');
  expect(await alerts()).toEqual(['critical_dose', 'taken_after_stop']);
  const [{ id }] = (await server.call(nurse, listAlerts, { query: {} })).items;
  await server.call(nurse, resolveAlert, { params: { id }, body: { note: 'Phoned her' } });
  expect(await alerts()).toEqual([]);
});

test('no reminder asks for a second trigger while the first is in her, and it is not missed', async () => {
  const { patient, nurse, trigger, doses, log, status } = await newClinic();
  const reminders = async () =>
    (await server.call(patient, listReminders, {})).items.filter(
      ({ refType }) => refType === 'dose',
    ).length;
  await trigger('12 09:30');
  await server.travel('2027-05-10 22:00');
  const [id] = (await trigger('12 11:00', { confirmed: 'not_injected' })).json().medicationIds;
  const [[first], asked] = [await doses(), await reminders()];
  const taken = { loggedAt: may('10 21:31') };
  await log(first, taken);
  expect([asked > 0, await reminders()]).toEqual([true, 0]);
  await log(first, { state: 'due' });
  expect(await reminders()).toBe(asked);
  await log(first);
  expect([(await log(first, { state: 'due' })).statusCode, await reminders()]).toEqual([
    200,
    asked,
  ]);
  await log(first, taken);
  await server.call(nurse, updateMedication, {
    params: { id },
    body: { baseVersion: 1, instructions: 'Wait' },
  });
  expect(await reminders()).toBe(0);
  await server.travel('2027-05-10 23:30');
  expect((await status()).reasons.join()).not.toContain('missed');
});

test('a drug that was dropped from the trigger, and taken all the same, does not cost her the repeat', async () => {
  const { trigger, doses, log } = await newClinic();
  await trigger('12 09:30', { medications: DUAL });
  const [[hcg], [first]] = [await doses('hCG'), await doses('Leuprolide')];
  await trigger('12 09:30', { medications: DUAL.slice(1) });
  await server.travel('2027-05-10 21:32');
  await log(hcg);
  await log(first);
  expect(await doses('Leuprolide')).toMatchObject([
    { logState: 'taken' },
    { scheduledAt: may('11 09:30'), withdrawnAt: null },
  ]);
});
