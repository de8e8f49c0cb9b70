import { randomUUID } from 'node:crypto';
import { getThread, sendMessage } from '@ivf/contract/chat';
import { createCycle } from '@ivf/contract/cycles';
import { createMedication, stopMedication, updateMedication } from '@ivf/contract/medications';
import { getPlan } from '@ivf/contract/plan';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../harness';
import { dice } from './dice';
import { newPhone } from './phone';

const [RUNS, AT_ONCE] = [200, 25];
const TIMES = ['08:05', '08:40', '12:10', '14:00', '20:05', '22:00'];

const server = await startTestServer();
const { call } = server;
afterAll(server.close);

async function begin({ nurse, join, usual }, number) {
  const [{ pick, below }, fates] = [dice(`run ${number}`), dice(`network ${number}`)];
  const patient = await join('patient', `Run ${number}`);
  const params = { id: patient.userId };
  const cycle = await call(nurse, createCycle, {
    params,
    body: { name: 'IVF', startDate: usual.startDate },
  });
  let order = await call(nurse, createMedication, {
    params: { id: cycle.id },
    body: { ...usual, times: ['08:00', '12:00', '20:00'], endDate: usual.startDate },
  });
  const phone = newPhone(server);
  await phone.signIn(patient);
  const made = { logs: [], hers: [], theirs: [], restarts: 0, changesInOutage: 0 };
  let down = false;
  phone.network = () => (down ? 'down' : fates.pick(['ok', 'ok', 'ok', 'reply lost', 'twice']));

  async function change(route, body) {
    if (order.status === 'stopped') return;
    order = await call(nurse, route, { params: { id: order.id }, body });
    if (down) made.changesInOutage++;
  }
  const deeds = {
    async log() {
      const entry = pick([
        {},
        {},
        { state: 'skipped', skipReason: 'Sick' },
        { state: 'snoozed', snoozeMin: 15 },
        { state: 'due' },
      ]);
      made.logs.push((await phone.log(pick(phone.plan().doses), entry)).clientId);
    },
    say: () => phone.say(String(made.hers.push(String(made.hers.length + 1)))),
    reply: () =>
      call(nurse, sendMessage, {
        params,
        body: {
          clientId: randomUUID(),
          body: String(made.theirs.push(String(made.theirs.length + 1))),
        },
      }),
    edit: () =>
      change(updateMedication, {
        baseVersion: order.version,
        ...pick([{ dose: 200 + below(9) }, { times: ['08:00', '13:00'] }]),
      }),
    stop: () => change(stopMedication, { reason: 'Done' }),
    restart: () => (made.restarts++, phone.launch()),
    sync: () => phone.sync(),
  };

  return {
    made,
    async step() {
      down = below(5) < 2;
      await deeds[pick(['log', 'log', 'say', 'restart'])]();
      await deeds[
        pick(['edit', 'edit', 'edit', 'reply', 'reply', 'restart', 'sync', 'sync', 'sync', 'stop'])
      ]();
    },
    async check() {
      phone.network = () => 'ok';
      await phone.sync();
      const [plan, { items }] = [
        await call(patient, getPlan, {}),
        await call(nurse, getThread, { params }),
      ];
      const of = (side) => items.filter((message) => message.side === side).map(({ body }) => body);
      const unsettled = phone.app.outbox.items
        .getState()
        .filter(
          ({ outcome }) =>
            outcome.state !== 'sent' && outcome.problem?.code !== 'medication_stopped',
        );
      expect({
        number,
        plan: phone.plan(),
        messages: phone.messages().map(({ id }) => id),
        unsettled,
      }).toEqual({ number, plan, messages: items.map(({ id }) => id), unsettled: [] });
      const logs = plan.doses.flatMap((dose) => dose.logs.map(({ clientId }) => clientId));
      expect({ number, logs: logs.sort(), hers: of('patient'), theirs: of('clinic') }).toEqual({
        number,
        logs: made.logs.sort(),
        hers: made.hers,
        theirs: made.theirs,
      });
    },
  };
}

test.each(Array.from({ length: RUNS / AT_ONCE }, (_, wave) => wave * AT_ONCE))(
  `${AT_ONCE} runs from number %i end with phone and server agreed, and nothing lost or doubled`,
  async (first) => {
    // Each wave has a day of its own, so that the clock never runs back for an earlier one's sessions.
    const date = `2027-05-${10 + first / AT_ONCE}`;
    const clinic = await server.newClinic(`${date} 07:00`);
    const runs = await Promise.all(
      Array.from({ length: AT_ONCE }, (_, index) => begin(clinic, first + index)),
    );
    for (const time of TIMES) {
      await server.travel(`${date} ${time}`);
      await Promise.all(runs.map((run) => run.step()));
    }
    await Promise.all(runs.map((run) => run.check()));
    for (const trouble of ['restarts', 'changesInOutage'])
      expect(runs.some(({ made }) => made[trouble] > 0)).toBe(true);
  },
);
