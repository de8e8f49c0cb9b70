import { randomUUID } from 'node:crypto';
import { listAlerts, listClosedAlerts } from '@ivf/contract/alerts';
import { login } from '@ivf/contract/auth';
import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import { approveProtocol, listProtocols } from '@ivf/contract/protocols';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { callerOf } from '../apps/server/src/platform/http/local-call';
import { at } from '../apps/server/test/harness';
import {
  choose,
  expect,
  expectAccessible,
  fill,
  openTab,
  PASSWORD,
  press,
  shown,
  test,
} from './support';

/** How many clicks the page itself receives during a job. Typing makes none. */
async function clicksFor(page, job) {
  await page.evaluate(() => {
    window.clicks = 0;
    window.countClick ??= () => window.clicks++;
    window.addEventListener('pointerdown', window.countClick, true);
  });
  await job();
  return page.evaluate(() => window.clicks);
}

test('from her invite through an antagonist cycle to a linked frozen transfer', async ({
  server,
  desk,
}) => {
  test.slow();
  const clinic = await server.newClinic('2027-05-10 07:00');
  const doctor = await clinic.join('doctor', 'Dr Dee');
  for (const { id } of (await server.call(doctor, listProtocols, { query: {} })).items) {
    await server.call(doctor, approveProtocol, { params: { id }, body: { version: 1 } });
  }

  const manager = await desk.signIn(clinic.manager);
  await openTab(manager, 'clinic');
  await press(manager, /^Invite/);
  await fill(manager, { Email: 'nia@example.org', Name: 'Nia Adams' });
  await press(manager, 'Send invite');
  const patient = await desk.open(
    `/invite?code=${await shown(manager, /^[A-Z2-9]{8}$/).innerText()}`,
  );
  await manager.close();
  await fill(patient, { 'Your name': 'Nia', 'New password': PASSWORD });
  await patient.getByRole('checkbox').press('Space');
  await press(patient, 'Create account');
  await expect(shown(patient, 'Nothing scheduled today')).toBeVisible();

  const her = callerOf(
    await server.call(null, login, { body: { email: 'nia@example.org', password: PASSWORD } }),
  );
  const plan = () => server.call(her, getPlan, {});
  const nurse = await desk.signIn(clinic.nurse);
  const sheetCloses = () => expect(nurse.getByRole('dialog')).toHaveCount(0);

  /** The days between the steps on screen: she takes each dose on time. */
  async function liveUntil(moment) {
    for (;;) {
      const due = (await plan()).doses.filter((dose) => isOnPlan(dose) && dose.logState === 'due');
      if (!due[0] || due[0].scheduledAt >= at(moment)) return desk.travel(moment);
      await server.travel(due[0].scheduledAt);
      for (const { id } of due.filter(({ scheduledAt }) => scheduledAt === due[0].scheduledAt)) {
        await server.call(her, logDose, {
          params: { id },
          body: { clientId: randomUUID(), state: 'taken' },
        });
      }
    }
  }

  async function sheConfirms(change, button = 'I have read this') {
    await expect(shown(patient, change)).toBeVisible();
    await press(patient, button);
    await expect.poll(async () => (await plan()).updates).toEqual([]);
  }

  await test.step('her whole plan takes at most 10 clicks', async () => {
    const clicks = await clicksFor(nurse, async () => {
      await press(nurse, /Nia Adams/);
      await press(nurse, 'Start from a protocol');
      await press(nurse, 'Antagonist');
      await fill(nurse, { 'Cycle name': 'IVF 1' });
      await expectAccessible(nurse);
      await press(nurse, 'Apply protocol');
      await sheetCloses();
    });
    test.info().annotations.push({ type: 'clicks for a plan', description: String(clicks) });
    expect(clicks).toBeGreaterThan(0);
    expect(clicks).toBeLessThanOrEqual(10);
    await expect(nurse.getByRole('button', { name: /^Trigger About .*21 May/ })).toBeVisible();
    await expectAccessible(nurse);
    await sheConfirms(/New: 225.IU/);
    expect((await plan()).doses.filter(({ critical }) => critical)).toEqual([]);
  });

  for (const [date, stimulationDay, estradiol, amount, change] of [
    ['2027-05-15', 5, '640', '187,5', /225 → 187.5.IU from tonight/],
    ['2027-05-17', 7, '1510', '150', /187.5 → 150.IU from tonight/],
  ]) {
    await test.step(`the update of ${date} takes at most 6 clicks`, async () => {
      await liveUntil(`${date} 14:00`);
      await nurse.goto(`${server.url}/dashboard`);
      const clicks = await clicksFor(nurse, async () => {
        await press(nurse, /Nia Adams/);
        await expect(shown(nurse, `Stimulation day ${stimulationDay}`)).toBeVisible();
        await press(nurse, 'Afternoon update');
        await fill(nurse, { 'Estradiol (pg/mL)': estradiol, 'Gonal-f (IU)': amount });
        await nurse
          .getByRole('radiogroup', { name: 'Book her next visit' })
          .getByRole('radio')
          .nth(1)
          .click();
        await press(nurse, 'Publish update');
        await press(nurse, 'Send to her');
      });
      test.info().annotations.push({ type: 'clicks for an update', description: String(clicks) });
      expect(clicks).toBeGreaterThan(0);
      expect(clicks).toBeLessThanOrEqual(6);
      await sheConfirms(change);
      await expect(shown(patient, `Stimulation day ${stimulationDay}`)).toBeVisible();
    });
  }

  await test.step('a dual trigger, after midnight', async () => {
    await liveUntil('2027-05-20 14:00');
    await nurse.goto(`${server.url}/patients/${her.userId}`);
    await press(nurse, 'Order trigger');
    await fill(nurse, { 'Egg retrieval date': '2027-05-22', 'Egg retrieval time': '12:30' });
    await press(nurse, 'Add trigger drug');
    await fill(nurse, { Drug: 'Leuprolide', Amount: '2', Unit: 'mg' });
    await press(nurse, 'Keep drug');
    await expect(shown(nurse, /She injects tonight, Thursday into Friday, 0?0:30/)).toBeVisible();
    await expectAccessible(nurse);
    await press(nurse, 'Save trigger');
    await sheetCloses();

    await press(patient, /^tomorrow night, Friday into Saturday, 0?0:30$/);
    await expect(shown(patient, 'That is not the time')).toBeVisible();
    await expectAccessible(patient);
    await sheConfirms(/Trigger: 2.mg/, /^tonight, Thursday into Friday, 0?0:30$/);
    await expect(shown(patient, 'In 10 h 30 min')).toBeVisible();
    await expectAccessible(patient);

    await desk.travel('2027-05-21 00:30');
    await expect(shown(patient, /^Tonight, Thursday into Friday/)).toBeVisible();
    for (const name of ['Leuprolide', 'Ovidrel']) {
      await press(patient, 'Mark as taken');
      await expect(shown(patient, `${name} taken at`)).toBeVisible();
    }
    await nurse.goto(`${server.url}/triggers`);
    await expect(
      nurse.getByRole('button', { name: /Nia Adams.*Time confirmed.*Taken.*Taken/ }),
    ).toBeVisible();
  });

  await test.step('retrieval, after which the embryos are frozen', async () => {
    await desk.travel('2027-05-22 15:00');
    await expect(shown(patient, 'Retrieval day')).toBeVisible();
    await openTab(patient, 'timeline');
    await expect(shown(patient, /^Estimate$/)).toBeInViewport();
    await expectAccessible(patient);
    await openTab(patient, 'today');
    await desk.travel('2027-05-23 10:00');
    await expect(shown(patient, /Daily check-in/)).toBeVisible();
    await nurse.goto(`${server.url}/patients/${her.userId}`);
    await choose(nurse, 'Cycles');
    await press(nurse, 'End IVF 1');
    await press(nurse, 'End cycle');
    await sheetCloses();
    expect((await plan()).updates).toEqual([]);
  });

  await test.step('a linked frozen transfer', async () => {
    await desk.travel('2027-06-07 10:00');
    await choose(nurse, 'Plan');
    await press(nurse, 'Start from a protocol');
    await press(nurse, 'Frozen transfer, programmed');
    await press(nurse, 'Apply protocol');
    await expect(shown(nurse, 'Embryos from IVF 1')).toBeVisible();
    await sheConfirms(/New: 2.mg/);

    await liveUntil('2027-06-19 15:00');
    await press(nurse, /^Progesterone start About/);
    await fill(nurse, { Date: '2027-06-20' });
    await nurse.getByRole('checkbox', { name: 'This day is now certain' }).click();
    await expect(shown(nurse, /about .*26 Jun → .*25 Jun/)).toBeVisible();
    await expectAccessible(nurse);
    await press(nurse, 'Save these changes');
    await sheConfirms(/New: 200.mg/);

    await liveUntil('2027-06-25 07:00');
    await expect(shown(patient, 'Transfer day')).toBeVisible();
    await expect(patient.getByRole('button', { name: /9:30 Embryo transfer/ })).toBeVisible();
    await expect(shown(patient, /Embryos from IVF 1/)).toBeVisible();
    await expectAccessible(patient);
  });

  const taken = (await plan()).doses.filter((dose) => dose.name === 'Gonal-f' && isOnPlan(dose));
  expect(taken.map(({ dose }) => dose)).toEqual([225, 225, 225, 225, 187.5, 187.5, 150, 150, 150]);
  for (const list of [listAlerts, listClosedAlerts]) {
    const query = { patientId: her.userId, limit: 200 };
    const { items } = await server.call(clinic.nurse, list, { query });
    // This browser takes no push, and the clinic is rightly told so.
    expect(items.filter(({ kind }) => kind !== 'unreachable')).toEqual([]);
  }
});
