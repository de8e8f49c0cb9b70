import { updateMedication } from '@ivf/contract/medications';
import { orderTrigger } from '@ivf/contract/triggers';
import { at } from '../apps/server/test/harness';
import { expect, expectAccessible, openTab, PHONE, press, shown, test } from './support';

const MIX = 'Mix with only 1 mL of the water.';

async function triggerTonight(server, drug = {}) {
  const clinic = await server.newClinic('2027-05-10 15:00');
  const trigger = (retrieval) =>
    server.call(clinic.nurse, orderTrigger, {
      params: { id: clinic.cycle.id },
      body: {
        retrievalAt: at(`2027-05-12 ${retrieval}`),
        hoursBefore: 36,
        medications: [{ name: 'Pregnyl', dose: 10_000, unit: 'IU', instructions: MIX, ...drug }],
      },
    });
  await trigger('09:30');
  return { ...clinic, trigger };
}

test('at its minute the trigger comes first, and she is told if its log has not arrived', async ({
  server,
  desk,
}) => {
  const { patient, order } = await triggerTonight(server);
  await order({ times: ['21:00'] });
  await server.travel('2027-05-10 21:30');
  const page = await desk.signIn(patient);
  await expect(shown(page, MIX)).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Mark as taken' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  // The socket stays up, so nothing else says that the connection is poor.
  await page.route(/api\/doses/, (route) => route.abort());
  await press(page, 'Mark as taken');
  await expect(shown(page, 'Pregnyl taken at 21:30')).toBeInViewport();
  await expect(shown(page, /has not heard about Pregnyl yet, and after 21:45/)).toBeInViewport();
  await expectAccessible(page);
  await page.unroute(/api\/doses/);
  await desk.travel('2027-05-10 21:31');
  await expect(page.getByText(/has not heard/)).toHaveCount(0);
});

test('a moved trigger says so, its repeat is no wrong answer, and a miss says to phone', async ({
  server,
  desk,
}) => {
  const { patient, nurse, trigger } = await triggerTonight(server, { repeatAfterHours: 12 });
  await trigger('09:00');
  const page = await desk.signIn(patient);
  await expect(shown(page, /The old time was Mon.*21:30/)).toBeVisible();
  await expect(shown(page, /^Your second trigger injection/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^tonight.*21:00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^tomorrow,.*9:00/ })).toHaveCount(0);
  await expectAccessible(page);

  const hub = await desk.signIn(nurse, PHONE);
  await desk.travel('2027-05-10 21:20');
  await expect(shown(page, /Pregnyl was not logged on time.*555 0100/)).toBeInViewport();
  await expectAccessible(page);
  await press(page, /Pregnyl.*Missed/);
  await expect(shown(page, 'Window')).toBeVisible();
  await expect(shown(page, /Pregnyl was not logged on time/)).toBeInViewport();
  await expectAccessible(page);

  await expect(shown(hub, 'Unclaimed: critical dose for Pat Doe')).toBeInViewport();
  await expectAccessible(hub);
});

test('an old plan says how old it is, and one failed fetch is made good by itself', async ({
  server,
  desk,
}) => {
  const { patient, nurse, order } = await server.newClinic('2027-05-10 20:00');
  const gonal = await order({ dose: 225, pastDoses: 'next' });
  const page = await desk.signIn(patient);
  await expect(page.getByRole('button', { name: /8:00.*Gonal-f.*225 IU/ })).toBeVisible();
  await page.route(/api\/plan/, (route) => route.abort());
  await server.call(nurse, updateMedication, {
    params: gonal,
    body: { baseVersion: 1, dose: 150 },
  });
  await expect(shown(page, "Couldn't load")).toBeVisible();
  await desk.travel('2027-05-11 08:00');
  await expect(shown(page, /This plan is from Mon.*20:00/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Mark as taken');
  await openTab(page, 'timeline');
  await expect(page.getByText(/Last updated Mon.*20:00/).last()).toBeInViewport();
  await expectAccessible(page);
  await openTab(page, 'today');

  await page.unroute(/api\/plan/);
  await expect(shown(page, /had changed Gonal-f before this was logged/)).toBeVisible({
    timeout: 45_000,
  });
  await expectAccessible(page);
});

test('a dual trigger names both drugs, whole at twice the size, and once taken is not quizzed', async ({
  server,
  desk,
}) => {
  const { patient, nurse, cycle } = await server.newClinic('2027-05-10 15:00');
  const medications = [
    { name: 'Pregnyl', dose: 10_000, unit: 'IU' },
    { name: 'Novarel', dose: 10_000, unit: 'IU' },
  ];
  const body = { retrievalAt: at('2027-05-12 09:30'), hoursBefore: 36, medications };
  await server.call(nurse, orderTrigger, { params: cycle, body });
  await server.travel('2027-05-10 21:30');
  const page = await desk.signIn(patient);
  await expect(shown(page, /^Also at this time: \w+ 10,000.IU/)).toBeInViewport();
  await expectAccessible(page);

  const linesOfNumber = await shown(page, /^10,000.IU$/).evaluate((amount) => {
    amount.style.zoom = '2';
    const range = new Range();
    range.setStart(amount.firstChild, 0);
    range.setEnd(amount.firstChild, '10,000'.length);
    return range.getClientRects().length;
  });
  expect(linesOfNumber).toBe(1);

  await press(page, 'Mark as taken');
  await expect(page.getByText(/^Also at this time/)).toHaveCount(0);
  await press(page, 'Mark as taken');
  await press(page, 'I have read this');
  await expect(page.getByText(/Your plan has changed|New in your plan/)).toHaveCount(0);
});

test('a trigger that turns out to have been taken warns her off the next, until staff stop that', async ({
  server,
  desk,
}) => {
  const { patient, nurse, cycle } = await triggerTonight(server);
  await server.travel('2027-05-10 21:30');
  const page = await desk.signIn(patient);
  await page.route(/api\/doses/, (route) => route.abort());
  await press(page, 'Mark as taken');
  await desk.travel('2027-05-10 22:00');
  await server.call(nurse, orderTrigger, {
    params: { id: cycle.id },
    body: {
      ...{ retrievalAt: at('2027-05-12 11:00'), hoursBefore: 36, confirmed: 'not_injected' },
      medications: [{ name: 'Pregnyl', dose: 10_000, unit: 'IU' }],
    },
  });
  await page.unroute(/api\/doses/);
  await desk.travel('2027-05-10 22:05');
  await expect(
    shown(page, /trigger injection on .*21:30, and your plan has another/),
  ).toBeInViewport();
  await expect(page.getByText('Your trigger injection')).toHaveCount(0);
  await expectAccessible(page);

  const hub = await desk.signIn(nurse);
  await openTab(hub, 'clinic');
  await press(hub, /^Triggers tonight/);
  await press(hub, /Pat Doe.*Use Change trigger/);
  await press(hub, 'Change trigger');
  await hub.getByLabel('Retrieval date').fill('2027-05-12');
  await hub.getByLabel('Retrieval time').fill('09:30');
  await hub
    .getByRole('checkbox', { name: 'Book the egg retrieval 36 hours after her injection' })
    .click();
  await expectAccessible(hub);
  await press(hub, 'Stop the later trigger and save');
  await expect(hub.getByText(/Use Change trigger/)).toHaveCount(0);
  await expect(page.getByText(/your plan has another/)).toHaveCount(0);
});

test('a move that reaches her after she injected does not read as another injection', async ({
  server,
  desk,
}) => {
  const { patient, trigger, doses, log } = await triggerTonight(server);
  const [seen] = await doses();
  await trigger('11:00');
  await server.travel('2027-05-10 22:50');
  await log(seen, { loggedAt: seen.scheduledAt, shownVersion: seen.version });
  const page = await desk.signIn(patient);
  await expect(
    shown(page, /You logged this injection on .*21:30\. It is not due again/),
  ).toBeInViewport();
  await expect(page.getByText(/23:00/)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Call' })).toHaveCount(1);
  await expectAccessible(page);
});
