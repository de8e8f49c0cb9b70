import { updateEvent } from '@ivf/contract/cycles';
import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { getPlan } from '@ivf/contract/plan';
import { orderTrigger } from '@ivf/contract/triggers';
import { openChanges } from '@ivf/domain/updates/confirming';
import { afterAll, expect, test } from 'vitest';
import { at, startTestServer } from '../../../test/harness';

const server = await startTestServer();
const { call, travel } = server;
afterAll(server.close);

async function inTreatment(order) {
  const clinic = await server.newClinic('2027-05-10 14:00');
  let medication = await clinic.order({ times: ['20:00'], ...order });
  const plan = () => call(clinic.patient, getPlan, {});
  return {
    ...clinic,
    medication,
    async edit(changes) {
      const body = { baseVersion: medication.version, ...changes };
      medication = await call(clinic.nurse, updateMedication, { params: medication, body });
      return medication;
    },
    cards: async () =>
      (await plan()).updates.flatMap((update) => openChanges(update, server.services.clock())),
    trigger: (fields) =>
      call(clinic.nurse, orderTrigger, {
        params: clinic.cycle,
        body: {
          retrievalAt: at('2027-05-15 09:30'),
          hoursBefore: 36,
          medications: [{ name: 'Ovidrel', dose: 250, unit: 'mcg' }],
          ...fields,
        },
      }),
  };
}

test('a start that is put off has to be confirmed before the dose that it withdraws', async () => {
  const { edit, cards } = await inTreatment();
  await edit({ startDate: '2027-05-13' });
  expect(await cards()).toMatchObject([
    { kind: 'start', was: { at: at('2027-05-10 20:00') }, deadline: at('2027-05-10 19:00') },
  ]);
});

test('a change replaces one from days before that she never confirmed', async () => {
  const { edit, cards } = await inTreatment({ dose: 225 });
  await edit({ dose: 150 });
  await travel('2027-05-11 14:00');
  await edit({ dose: 100, from: '2027-05-13' });
  expect(await cards()).toMatchObject([{ dose: { dose: 150 } }, { dose: { dose: 100 } }]);
  await edit({ dose: 75 });
  expect((await cards()).map(({ dose }) => dose.dose)).toEqual([75]);
});

test('holds that touch are one hold, and lifting it takes its card away', async () => {
  const { edit, cards } = await inTreatment();
  const hold = (from, to) => ({ from: `2027-05-${from}`, to: `2027-05-${to}` });
  const holds = [hold(20, 20), hold(10, 12), hold(11, 11), hold(13, 14)];
  expect((await edit({ holds })).schedule.holds).toEqual([hold(10, 14), hold(20, 20)]);
  await travel('2027-05-11 14:00');
  await edit({ holds: [] });
  expect((await cards()).map(({ kind }) => kind)).toEqual(['extra', 'extra']);
});

test('an end that staff give with the trigger also makes a drug last longer', async () => {
  const { medication, trigger, doses } = await inTreatment({ endDate: '2027-05-12' });
  await trigger({ ending: [{ medicationId: medication.id, takesThatDay: true }] });
  expect((await doses()).findLast(({ name }) => name === 'Gonal-f').date).toBe('2027-05-13');
});

test('a retrieval cannot be cancelled while its trigger is still due', async () => {
  const { nurse, trigger } = await inTreatment();
  const { eventId: id, medicationIds } = await trigger();
  const cancel = () => call(nurse, updateEvent, { params: { id }, body: { status: 'cancelled' } });
  await expect(cancel()).rejects.toThrow('Her trigger is still due');
  await call(nurse, stopMedication, { params: { id: medicationIds[0] }, body: { reason: 'Off' } });
  expect((await cancel()).status).toBe('cancelled');
});
