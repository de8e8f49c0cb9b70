import { stopMedication, updateMedication } from '@ivf/contract/medications';
import { isLogged } from '@ivf/domain/doses/standing';
import { MOST_ARMED } from '@ivf/domain/reminders/arming';
import { addDays } from '@ivf/domain/time/dates';
import { afterAll, expect, test } from 'vitest';
import { at, startTestServer, ZONE } from '../harness';
import { dice } from './dice';
import { newPhone } from './phone';

const server = await startTestServer();
const { call, travel } = server;
afterAll(server.close);

test('over 30 days of edits, stops, travel, a clock change and days offline, every dose reminds, and none that the phone knew was stopped', async () => {
  const [first, { below, pick }] = ['2027-02-27', dice('month')];
  const { nurse, patient, order, doses } = await server.newClinic(`${first} 05:00`);
  const orders = [
    await order({ times: ['20:00'] }),
    await order({ name: 'Ganirelix', times: ['08:00'] }),
    await order({ name: 'Estradiol', route: 'oral', times: ['08:00', '14:00', '20:00'] }),
    await order({
      name: 'Ovidrel',
      critical: true,
      windowMin: 15,
      times: ['21:30'],
      startDate: '2027-03-14',
      endDate: '2027-03-14',
    }),
  ];
  const phone = newPhone(server);
  await phone.signIn(patient);
  const change = async (index, route, body) =>
    (orders[index] = await call(nurse, route, { params: { id: orders[index].id }, body }));
  const rang = new Map();

  for (let day = 0; day < 30; day++) {
    const date = addDays(first, day);
    // From the 17th day she does not even open the app, for five days.
    const [offline, unopened] = [[5, 6, 7, 14, 15, 24].includes(day), day >= 17 && day < 22];
    phone.network = () => (offline ? 'down' : 'ok');
    phone.zone = day >= 10 && day < 16 ? 'Europe/Berlin' : ZONE;

    for (const time of ['06:00', '08:00', '14:00', '16:00', '19:00', '20:00', '21:30', '23:00']) {
      await travel(`${date} ${time}`);
      if (time === '16:00') {
        if (day === 6) await change(1, stopMedication, { reason: 'Done' });
        if (day === 25) await change(0, stopMedication, { reason: 'Done' });
        if (day < 25 && below(3) === 0) {
          const edit =
            offline || unopened
              ? { dose: 100 + day }
              : pick([{ dose: 100 + day }, { times: [pick(['19:00', '20:00'])] }]);
          await change(0, updateMedication, { baseVersion: orders[0].version, ...edit });
        }
      }
      for (const { carried, fireAt } of phone.ring()) {
        for (const { id } of carried.doses ?? []) {
          const dose = phone.plan().doses.find((one) => one.id === id);
          expect(dose.withdrawnAt).toBeNull();
          rang.set(id, [...(rang.get(id) ?? []), fireAt]);
          if (!unopened && !isLogged(dose) && dose.scheduledAt === fireAt) await phone.log(dose);
        }
      }
      if (!unopened && ['06:00', '16:00'].includes(time)) await phone.launch().then(phone.sync);
      else if (!unopened)
        await expect
          .poll(() =>
            [...phone.shown.values()].some(({ carried }) =>
              carried.doses?.some(({ id }) =>
                isLogged(phone.plan().doses.find((one) => one.id === id)),
              ),
            ),
          )
          .toBe(false);
      expect(phone.pending.size).toBeLessThanOrEqual(MOST_ARMED);
    }
  }

  const past = (await doses()).filter(({ scheduledAt }) => scheduledAt <= server.services.clock());
  const given = past.filter(({ withdrawnAt }) => !withdrawnAt);
  expect(given.length).toBeGreaterThan(110);
  expect(given.filter(({ id, scheduledAt }) => !rang.get(id)?.includes(scheduledAt))).toEqual([]);
  // The one stop that came while she was offline: the next morning's dose still rang, and no later one.
  expect(
    past
      .filter(({ id, withdrawnAt }) => withdrawnAt && rang.has(id))
      .map(({ scheduledAt }) => scheduledAt),
  ).toEqual([at('2027-03-06 08:00')]);
});
