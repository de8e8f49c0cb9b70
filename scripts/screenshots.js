// Remakes the README's pictures from a new demo clinic: npm run screenshots [directory]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findBrowser } from './browser.js';
import { buildServer, buildWeb } from './prepare.js';
import { serve } from './serve.js';
import { zoneAtHour } from './zone.js';

await buildServer();
await buildWeb();

const out = process.argv[2] ?? 'docs/images';
const DATA_DIR = mkdtempSync(join(tmpdir(), 'ivf-'));
// Her evening injections are next.
const TZ = zoneAtHour(19);
const server = serve({ DATA_DIR, TZ });
const url = await server.ready;
const [, password] = /nurse@\S+ +(\S+)/.exec(server.printed());
const browser = await chromium.launch({ executablePath: await findBrowser({ whole: true }) });

async function signIn(mailbox, width) {
  const page = await browser.newPage({
    viewport: { width, height: 844 },
    timezoneId: TZ,
    permissions: ['notifications'],
  });
  await page.goto(`${url}/sign-in`);
  await page.getByLabel('Email').fill(`${mailbox}@demo.example`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  return page;
}

async function picture(page, landmark, name) {
  await page.getByText(landmark).last().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.screenshot({ path: join(out, `${name}.png`) });
}

const press = (page, name) => page.getByRole('button', { name }).click();

try {
  await picture(await signIn('patient', 390), 'Last updated', 'today');
  const waiting = await signIn('ines', 390);
  await press(waiting, 'Results');
  await picture(waiting, 'Blastocysts', 'results');

  const nurse = await signIn('nurse', 1440);
  await press(nurse, 'Amara');
  // Finding her row has scrolled the reds out of sight.
  await nurse.getByText('By day').waitFor();
  await nurse.mouse.move(400, 500);
  await nurse.mouse.wheel(0, -2000);
  await picture(nurse, 'Critical dose missed', 'dashboard');
  await press(nurse, 'Afternoon update');
  await picture(nurse, 'Today’s values', 'update');
} finally {
  await browser.close();
  await server.kill('SIGTERM');
  rmSync(DATA_DIR, { recursive: true });
}
