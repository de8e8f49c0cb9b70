import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getMe } from '@ivf/contract/auth';
import { stopMedication } from '@ivf/contract/medications';
import { startTestServer } from '../apps/server/test/harness';
import { findBrowser } from '../scripts/browser.js';
import { expect, expectAccessible, fill, openTab, PASSWORD, press, shown, test } from './support';

test.use({ launchOptions: { executablePath: await findBrowser({ whole: true }) } });

/**
 * Each notification as Chromium displays it. Polling `getNotifications` cannot stand in for this:
 * that call deletes one that is stored but not yet on display.
 */
async function watchNotifications(browser) {
  const displayed = [];
  browser.on('BackgroundService.backgroundServiceEventReceived', ({ backgroundServiceEvent }) => {
    const { eventName, eventMetadata } = backgroundServiceEvent;
    const said = Object.fromEntries(eventMetadata.map(({ key, value }) => [key, value]));
    if (eventName === 'Notification displayed') displayed.push(`${said.Title}: ${said.Body}`);
  });
  const service = 'notifications';
  await browser.send('BackgroundService.startObserving', { service });
  await browser.send('BackgroundService.setRecording', { service, shouldRecord: true });
  return () => displayed;
}

const countInTray = (page) =>
  page.evaluate(
    async () => (await (await navigator.serviceWorker.ready).getNotifications()).length,
  );

test('with notifications denied, Today links to the steps, and her clinic sees it', async ({
  server,
  desk,
  context,
}) => {
  const { nurse, patient } = await server.newClinic();
  await context.grantPermissions([]);
  const page = await desk.signIn(patient);
  await expect(shown(page, 'Notifications are off, so you will get no reminders.')).toBeVisible();
  await press(page, 'Settings');
  await expect(shown(page, /icon to the left of the address/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Keep quiet hours' }).click();
  await fill(page, { 'Minutes in advance': '121', 'Quiet from': '23:00' });
  await press(page, 'Save');
  await expect(shown(page, /Minutes in advance: From 0 to 120/)).toBeVisible();
  await fill(page, { 'Minutes in advance': '15' });
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  await expectAccessible(page);
  expect(await server.call(patient, getMe, {})).toMatchObject({
    reminderLeadMin: 15,
    quietStart: '23:00',
    quietEnd: '07:00',
  });
  await expect(shown(await desk.signIn(nurse), 'Notifications off')).toBeVisible();
});

test('a test, a reminder, a stop and a push each show as a notification', async ({
  server,
  desk,
  context,
}) => {
  const { nurse, patient, order } = await server.newClinic();
  const { id } = await order();
  await context.grantPermissions(['notifications']);
  // The browser's own push service is another company's, and no test may call it.
  await context.addInitScript(
    () => (PushManager.prototype.subscribe = () => Promise.reject(new Error('No service'))),
  );
  const page = await desk.signIn(patient);
  const browser = await context.newCDPSession(page);
  const displayed = await watchNotifications(browser);
  await press(page, 'Check');
  await press(page, 'Test my reminders');
  await expect.poll(displayed).toContain('Your reminders work: This is how they will arrive.');
  await desk.travel('2027-05-10 08:00');
  await expect.poll(displayed).toContain('Time for your dose: Gonal-f 150 IU at 08:00');
  await server.call(nurse, stopMedication, { params: { id }, body: { reason: 'Done' } });
  await expect
    .poll(displayed)
    .toContainEqual(expect.stringContaining('Your clinic stopped Gonal-f'));

  await press(page, 'Back');
  await openTab(page, 'profile');
  await expect(shown(page, 'IVF 1')).toBeVisible();
  await press(page, /^Notifications/);
  await expect(shown(page, 'Time for your dose')).toBeVisible();
  await expectAccessible(page);

  const registered = new Promise((resolve) =>
    browser.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [one] }) => one && resolve(one),
    ),
  );
  await browser.send('ServiceWorker.enable');
  const data = JSON.stringify({
    id: 'pushed',
    kind: 'reminder',
    title: 'Pushed',
    body: 'From afar',
    link: '/today',
  });
  await browser.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: (await registered).registrationId,
    data,
  });
  await expect.poll(displayed).toContain('Pushed: From afar');
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);

  await press(page, 'Back');
  expect(await countInTray(page)).toBe(4);
  await press(page, 'Sign out');
  await expect.poll(() => countInTray(page)).toBe(0);
});

test('a new version waits until she asks for it', async ({ page }) => {
  const webRoot = mkdtempSync(join(tmpdir(), 'ivf-web-'));
  cpSync('dist/web', webRoot, { recursive: true });
  const server = await startTestServer({ webRoot });
  try {
    const { patient } = await server.newClinic();
    await page.goto(`${server.url}/sign-in`);
    await fill(page, { Email: patient.email, Password: PASSWORD });
    await press(page, 'Sign in');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await openTab(page, 'chat');
    await fill(page, { Message: 'Half a thought' });

    appendFileSync(join(webRoot, 'service-worker.js'), '\n// The next version');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, 'A new version of the app is ready.')).toBeVisible();
    await expect(page.getByLabel('Message', { exact: true })).toHaveValue('Half a thought');
    await Promise.all([page.waitForEvent('load'), press(page, 'Reload')]);
    await expect(shown(page, 'No messages yet.')).toBeVisible();
    expect(
      await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting),
    ).toBeNull();
  } finally {
    await server.close();
    rmSync(webRoot, { recursive: true });
  }
});

test('with the server away, signing in says so', async ({ desk, context }) => {
  const page = await desk.open('/sign-in');
  await fill(page, { Email: 'pat@example.org', Password: PASSWORD });
  await context.setOffline(true);
  await press(page, 'Sign in');
  await expect(shown(page, "Can't sign in right now")).toBeVisible();
});
