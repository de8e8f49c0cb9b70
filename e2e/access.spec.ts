import { listArticles } from '@ivf/contract/articles';
import { login } from '@ivf/contract/auth';
import { listPatients } from '@ivf/contract/patients';
import { getPlan } from '@ivf/contract/plan';
import { listProtocols } from '@ivf/contract/protocols';
import { listQuestionnaires } from '@ivf/contract/questionnaires';
import { renewDemo } from '../apps/server/src/cli/demo/clinic';
import { callerOf } from '../apps/server/src/platform/http/local-call';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PASSWORD,
  PHONE,
  serverFixture,
  test as base,
} from './support';

// A server of its own, so that the demo's patients slow no other test's clock.
const test = base.extend({
  server: serverFixture(),
  demo: [
    async ({ server }, provide) => provide(await renewDemo(server.services)),
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** Whatever sticks out sideways, other than within a list that scrolls that way. */
const overflowing = (page) =>
  page.locator('[dir=auto]').evaluateAll((texts) => {
    const scrolls = (one) =>
      !!one && (getComputedStyle(one).overflowX === 'auto' || scrolls(one.parentElement));
    return texts
      .filter((one) => one.getBoundingClientRect().right > innerWidth + 1 && !scrolls(one))
      .map((one) => one.textContent);
  });

async function expectEachAccessible(page, paths) {
  const complaints = [];
  page.on('console', (line) => line.type() === 'error' && complaints.push(line.text()));
  for (const path of paths) {
    await test.step(path, async () => {
      await page.goto(new URL(`/${path}`, page.url()).href);
      await expect(page.getByRole('heading').filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect(new URL(page.url()).pathname).toBe(`/${path}`);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const ink = colorScheme === 'dark' ? 'rgb(242, 238, 243)' : 'rgb(34, 30, 38)';
        await expect(page.getByRole('heading').filter({ visible: true }).first()).toHaveCSS(
          'color',
          ink,
        );
        await expectAccessible(page);
      }
      expect(await overflowing(page)).toEqual([]);
    });
  }
  expect(complaints).toEqual([]);
}

async function enter({ server, desk, demo: { emails, password } }, role, viewport) {
  const body = { email: emails[role], password };
  const caller = callerOf(await server.call(null, login, { body }));
  const first = async (list) => (await server.call(caller, list, { query: {} })).items[0].id;
  return { caller, first, page: await desk.signIn({ ...body, role }, viewport) };
}

test("each of a patient's screens, light and dark", async ({ server, desk, demo }) => {
  const { page, caller, first } = await enter({ server, desk, demo }, 'patient', PHONE);
  const { doses, events, assignments } = await server.call(caller, getPlan, {});
  await expectEachAccessible(page, [
    ...['today', 'timeline', 'chat', 'resources', 'profile', 'results', 'supplies', 'partners'],
    ...['reminders', 'notifications', 'security', 'your-data', 'questionnaires'],
    ...[
      `doses/${doses.at(-1).id}`,
      `events/${events[0].id}`,
      `questionnaires/${assignments[0].id}`,
      `articles/${await first(listArticles)}`,
    ],
  ]);
});

test('each screen before signing in, light and dark', async ({ desk }) => {
  await expectEachAccessible(await desk.open('/sign-in'), ['sign-in', 'invite', 'reset', 'setup']);
});

test("each of the hub's screens, light and dark", async ({ server, desk, demo }) => {
  test.slow();
  const { page, first } = await enter({ server, desk, demo }, 'doctor', DESKTOP);
  const her = await first(listPatients);
  await expectEachAccessible(page, [
    ...[
      'dashboard',
      'worklist',
      'patients',
      'inbox',
      'triggers',
      'on-call',
      'security',
      'import/results',
    ],
    ...[`patients/${her}`, `patients/${her}/update`, `threads/${her}`],
    ...[
      'protocols',
      `protocols/${await first(listProtocols)}`,
      'questionnaires',
      `questionnaires/${await first(listQuestionnaires)}`,
    ],
  ]);
});

test("each of a manager's screens, light and dark", async ({ server, desk, demo }) => {
  const { page, first } = await enter({ server, desk, demo }, 'manager', PHONE);
  await expectEachAccessible(page, [
    ...[
      'dashboard',
      'clinic',
      'settings',
      'invites',
      'staff',
      'audit',
      'data-requests',
      'sign-in-rules',
    ],
    ...['import/patients', 'report', 'api-keys', 'library', `library/${await first(listArticles)}`],
  ]);
});

test('the main jobs work by keyboard alone, with text at twice its size', async ({
  server,
  desk,
  context,
}) => {
  await context.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('[dir=auto] { zoom: 2 }');
    document.adoptedStyleSheets = [sheet];
  });
  const clinic = await server.newClinic('2027-05-10 07:30');
  await clinic.order();

  async function tabTo(page, target) {
    await page.bringToFront();
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 60 && !(await target.evaluate((one) => one === document.activeElement));
      presses++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await expect(target).toBeInViewport();
  }
  async function activate(page, name) {
    await tabTo(page, page.getByRole('button', { name, exact: true }));
    expect(await overflowing(page)).toEqual([]);
    await expectAccessible(page);
    await page.keyboard.press('Enter');
  }
  async function type(page, label, text) {
    await tabTo(page, page.getByLabel(label, { exact: true }));
    await page.keyboard.type(text);
  }
  async function signIn({ email }, viewport) {
    const page = await desk.open('/sign-in', viewport);
    await type(page, 'Email', email);
    await type(page, 'Password', `${PASSWORD}\n`);
    return page;
  }

  const nurse = await signIn(clinic.nurse, DESKTOP);
  await activate(nurse, /Pat Doe/);
  await activate(nurse, 'Afternoon update');
  await type(nurse, 'Gonal-f (IU)', '225');
  await activate(nurse, 'Publish update');
  await activate(nurse, 'Send to her');

  const patient = await signIn(clinic.patient, PHONE);
  await activate(patient, 'I have read this');
  await activate(patient, 'Mark as taken');
  await expect
    .poll(async () => (await clinic.doses())[0])
    .toMatchObject({ dose: 225, logState: 'taken' });
});
