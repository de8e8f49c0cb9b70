import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The path of a Chrome or Chromium on this machine, if there is one. CHROME_PATH comes first. */
export async function findBrowser() {
  const { chromium } = await import('@playwright/test');
  return [
    process.env.CHROME_PATH ?? '',
    ...process.env.PATH.split(delimiter).flatMap((folder) =>
      NAMES.map((name) => join(folder, name)),
    ),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
    chromium.executablePath(),
  ].find((path) => existsSync(path));
}
