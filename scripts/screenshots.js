// Remakes the README's pictures from a new demo clinic: npm run screenshots [directory]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findBrowser } from './browser.js';
import { buildServer, buildWeb } from './prepare.js';

await buildServer();
await buildWeb();
const out = process.argv[2] ?? 'docs/images';
const DATA_DIR = mkdtempSync(join(tmpdir(), 'ivf-'));
const server = spawn(process.execPath, ['dist/server.js', 'serve'], {
  env: { DATA_DIR, PORT: '0' },
});
let printed = '';
while (!printed.includes('Ready at')) printed += (await once(server.stdout, 'data')).join('');
const [url, password] = [/Ready at (\S+)/.exec(printed)[1], /nurse@\S+ +(\S+)/.exec(printed)[1]];
const browser = await chromium.launch({ executablePath: await findBrowser() });

async function signIn(role, width, height) {
  const page = await browser.newPage({ viewport: { width, height }, timezoneId: 'UTC' });
  await page.goto(`${url}/sign-in`);
  await page.getByLabel('Email').fill(`${role}@demo.example`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  return page;
}

try {
  const patient = await signIn('patient', 390, 844);
  await patient.getByText('Last updated').waitFor();
  await patient.screenshot({ path: join(out, 'today.png') });
  const nurse = await signIn('nurse', 1440, 844);
  await nurse.getByRole('button', { name: /Lucía/ }).click();
  await nurse.getByText('By day').waitFor();
  await nurse.screenshot({ path: join(out, 'dashboard.png') });
} finally {
  await browser.close();
  server.kill();
  await once(server, 'exit');
  rmSync(DATA_DIR, { recursive: true });
}
