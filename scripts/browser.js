import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
/** It has no windows, which makes it lighter, and it cannot show notifications. */
const SHELL = 'chromium-headless-shell';

/** The path of a Chrome or Chromium on this machine, if there is one. CHROME_PATH comes first. */
export async function findBrowser({ whole = false } = {}) {
  const { chromium } = await import('@playwright/test');
  return [
    process.env.CHROME_PATH ?? '',
    ...(whole ? NAMES : [SHELL, ...NAMES]).flatMap((name) =>
      process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
    ),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
    chromium.executablePath(),
  ].find((path) => existsSync(path));
}
