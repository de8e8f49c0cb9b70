import { claimAlert, listAlerts, releaseAlert, resolveAlert } from '@ivf/contract/alerts';
import { listNotifications } from '@ivf/contract/notifications';
import { getOnCall, setOnCall } from '@ivf/contract/on-call';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { startRelay } from '../../../test/relay';

const relay = await startRelay();
let server;
beforeAll(async () => (server = await startTestServer({ env: { SMTP_URL: relay.url } })));
afterAll(async () => {
  await server.close();
  await relay.close();
});

/** Bea and then Nora are on call, Dan is not, and a critical dose is due by 21:45. */
async function night() {
  const clinic = await server.newClinic('2027-05-10 18:00');
  const staff = {
    Nora: clinic.nurse,
    Bea: await clinic.join('nurse', 'Bea'),
    Dan: await clinic.join('doctor', 'Dan'),
  };
  await server.call(clinic.manager, setOnCall, {
    body: { userIds: [staff.Bea.userId, staff.Nora.userId] },
  });
  const trigger = {
    name: 'Ovidrel',
    critical: true,
    times: ['21:30'],
    windowMin: 15,
    endDate: '2027-05-10',
  };
  await clinic.order(trigger);
  relay.mailbox.length = 0;
  const alerts = async () => (await server.call(staff.Nora, listAlerts, { query: {} })).items;
  return {
    ...clinic,
    ...staff,
    trigger,
    alerts,
    act: async (who, route, body = {}) =>
      server.send(who, route, { params: (await alerts())[0], body: route.body && body }),
    /** Who is mailed by this time, since the last call. The second round of sweeps sends the mail. */
    async mailedBy(time) {
      for (let round = 0; round < 2; round++) await server.travel(`2027-05-10 ${time}`);
      const to = relay.mailbox.splice(0).map((mail) => mail.to);
      return Object.keys(staff).filter((name) => to.includes(staff[name].email));
    },
  };
}

test('a missed critical dose pages those on call in turn, then everyone, then stops', async () => {
  const { mailedBy, alerts, Bea } = await night();
  expect(await mailedBy('21:45')).toEqual([]);
  expect(await mailedBy('21:46')).toEqual(['Bea']);
  expect((await server.call(Bea, listNotifications, { query: {} })).items).toMatchObject([
    { kind: 'page', link: '/worklist' },
  ]);
  expect(await mailedBy('21:55')).toEqual([]);
  expect(await mailedBy('21:56')).toEqual(['Nora']);
  expect(await mailedBy('22:06')).toEqual(['Nora', 'Bea', 'Dan']);
  expect(await mailedBy('23:00')).toEqual([]);
  expect(await alerts()).toMatchObject([{ pagedNames: ['Bea', 'Nora Nurse', 'Dan'] }]);
});

test('a claim stops the paging; a release or a new cause starts it again', async () => {
  const { mailedBy, alerts, act, order, trigger, Bea, Nora } = await night();
  await order({ ...trigger, name: 'Leuprolide', times: ['22:30'] });
  await mailedBy('21:46');
  expect((await act(Bea, claimAlert)).json()).toMatchObject({ claimedByName: 'Bea' });
  expect(await mailedBy('22:00')).toEqual([]);
  expect((await act(Nora, claimAlert)).json().detail).toBe('Bea has claimed this alert.');
  expect((await act(Nora, releaseAlert)).json().code).toBe('alert_claimed');
  await act(Bea, releaseAlert);
  expect(await mailedBy('22:00')).toEqual(['Nora']);

  await act(Bea, claimAlert);
  await act(Nora, claimAlert, { takeOver: true });
  expect(await alerts()).toMatchObject([{ claimedBy: Nora.userId }]);
  expect(await mailedBy('22:46')).toEqual(['Bea']);
  expect(await alerts()).toMatchObject([{ claimedBy: null, version: 2 }]);
});

test('a page waits for the relay, unless the alert is resolved meanwhile', async () => {
  const { mailedBy, act, Nora } = await night();
  relay.refuses = true;
  await mailedBy('21:46');
  relay.refuses = false;
  expect(await mailedBy('21:48')).toEqual(['Bea']);
  relay.refuses = true;
  await mailedBy('21:56');
  await act(Nora, resolveAlert, { note: 'She injected at 21:30' });
  relay.refuses = false;
  expect(await mailedBy('22:30')).toEqual([]);
});

test('an ordinary alert pages nobody', async () => {
  const { order, mailedBy, alerts } = await night();
  await order({ times: ['18:30', '19:30'] });
  expect(await mailedBy('21:00')).toEqual([]);
  expect(await alerts()).toMatchObject([{ kind: 'missed_dose', pagedNames: [] }]);
});

test('only working clinicians of the clinic are on call, and the hub is told when none is', async () => {
  const { manager, patient, mailedBy, Bea, Nora } = await night();
  const set = (...people) =>
    server.send(Nora, setOnCall, { body: { userIds: people.map(({ userId }) => userId) } });
  const cover = async () => (await server.call(Nora, getOnCall, {})).cover;
  const stranger = (await server.newClinic('2027-05-10 18:00')).nurse;
  for (const person of [manager, patient, stranger])
    expect((await set(person)).statusCode).toBe(400);
  await set(Bea);
  expect(await cover()).toBe('covered');

  const { root } = server.services.database;
  await root
    .updateTable('users')
    .set({ deactivatedAt: server.services.clock() })
    .where('id', '=', Bea.userId)
    .execute();
  expect(await cover()).toBe('nobody_on_call');
  expect(await mailedBy('21:46')).toEqual(['Nora', 'Dan']);
});
