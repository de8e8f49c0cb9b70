import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { isStaff } from '@ivf/domain/people';
import { expect, type Locator, type Page, test as base } from '@playwright/test';
import { PASSWORD, startTestServer } from '../apps/server/test/harness';

export { expect, PASSWORD };

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1440, height: 900 };

/** What is on screen. Tabs and stacks keep their other screens mounted. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** A tab in the background draws one frame a second, which would slow every click. */
const click = (target: Locator) =>
  target
    .page()
    .bringToFront()
    .then(() => target.click());
export const press = (page: Page, name: string | RegExp) =>
  click(page.getByRole('button', { name, exact: true }));
export const choose = (page: Page, name: string | RegExp) =>
  click(page.getByRole('radio', { name, exact: true }));
export const openTab = (page: Page, name: string) => click(page.locator(`a[href^="/${name}"]`));

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
  }
}

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
let pictures = 0;

/** With SCREENS set to a directory, it also keeps a picture of each screen that it checks. */
export async function expectAccessible(page) {
  if (process.env.SCREENS) {
    const name = `${test.info().title.slice(0, 40)}-${String(++pictures).padStart(3, '0')}`.replace(
      /\W+/g,
      '-',
    );
    await page.screenshot({ path: resolve(process.env.SCREENS, `${name}.png`) });
  }
  // Loading axe takes longer than running it, so each page loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const violations = await page.evaluate(async () => {
    // react-native-web takes the role off a sheet that another covers, but leaves its aria-modal.
    const scope = { exclude: '[aria-modal]:not([role])' };
    return (await window.axe.run(scope, { resultTypes: ['violations'] })).violations;
  });
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

export const serverFixture = () => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
  async ({}, provide) => {
    const server = await startTestServer({ webRoot: resolve('dist/web') });
    await provide(server);
    await server.close();
  },
  { scope: 'worker', timeout: 120_000 },
];

export const test = base.extend({
  server: serverFixture(),

  /** One browser whose tabs share the server's clock. An uncaught error in any tab fails the test. */
  desk: async ({ server, context }, provide) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error()));

    async function open(path: string, viewport = PHONE) {
      await context.clock.setFixedTime(server.services.clock());
      const page = await context.newPage();
      await page.setViewportSize(viewport);
      await page.goto(server.url + path);
      return page;
    }

    async function signIn(
      { email, role, password = PASSWORD },
      viewport = isStaff(role) ? DESKTOP : PHONE,
    ) {
      const page = await open('/sign-in', viewport);
      await fill(page, { Email: email, Password: password });
      await press(page, 'Sign in');
      await page.waitForURL(isStaff(role) ? /dashboard/ : /today/);
      return page;
    }

    async function travel(moment: string) {
      await server.travel(moment);
      await context.clock.setFixedTime(server.services.clock());
      // As when the app comes back to the foreground.
      for (const page of context.pages())
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    }

    await provide({ open, signIn, travel });
    expect(errors).toEqual([]);
  },
});
