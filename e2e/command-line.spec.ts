import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { test } from '@playwright/test';
import { CAST } from '../apps/server/src/cli/demo/cast';
import { expect, fill, PASSWORD, press, shown } from './support';

const scratch = () => mkdtempSync(join(tmpdir(), 'ivf-'));
const [DATA_DIR, OTHER_DIR] = [scratch(), scratch()];
const started: ChildProcess[] = [];

test.afterAll(() => {
  for (const child of started) child.kill('SIGKILL');
  for (const directory of [DATA_DIR, OTHER_DIR])
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
});

const cli = (args: string[], env) =>
  promisify(execFile)(process.execPath, ['dist/server.js', ...args], { env }).catch(
    (failure) => failure,
  );

async function serve() {
  const child = spawn(process.execPath, ['dist/server.js', 'serve'], {
    env: { DATA_DIR, PORT: '0', TZ: 'Asia/Tokyo' },
  });
  started.push(child);
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  await expect.poll(() => printed, { timeout: 90_000 }).toContain('Ready at');
  const [url, password] = [/Ready at (\S+)/.exec(printed)[1], /nurse@\S+ +(\S+)/.exec(printed)[1]];
  const send = (path, init) => fetch(`${url}/api${path}`, init).then((reply) => reply.json());
  const post = (body) => ({
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  });
  const { accessToken } = await send(
    '/auth/login',
    post({ email: 'nurse@demo.example', password }),
  );
  const headers = { authorization: `Bearer ${accessToken}` };
  return {
    child,
    printed,
    url,
    asNurse: (path) => send(path, { headers }),
  };
}

test('a bad setting gets one line', async () => {
  expect(await cli(['serve'], { PORT: 'eighty' })).toMatchObject({
    code: 1,
    stderr: 'PORT must be a number from 0 to 65535.\n',
  });
  expect((await cli(['serve'], { DATABASE_URL: 'postgres://127.0.0.1/x' })).stderr).toBe(
    'JWT_SECRET is required with DATABASE_URL.\n',
  );
});

test('a first start, its set-up link and demo, and a start after a crash', async ({ page }) => {
  test.setTimeout(300_000);
  const first = await serve();
  const { items } = await first.asNurse('/dashboard');
  expect(items).toHaveLength(CAST.length);
  expect(new Set(items.map(({ level }) => level))).toEqual(new Set(['red', 'amber', 'green']));

  const sameDirectory = cli(['serve'], { DATA_DIR, PORT: '0' });
  const { port } = new URL(first.url);
  expect((await cli(['serve'], { DATA_DIR: OTHER_DIR, PORT: port })).stderr).toBe(
    `Port ${port} is in use. Set PORT to another.\n`,
  );
  const create = [
    'clinic',
    'create',
    '--name',
    'North',
    '--timezone',
    'Europe/Oslo',
    '--manager-email',
    'm@example.org',
    '--staff-mfa',
    'off',
    '--json',
  ];
  expect(Object.keys(JSON.parse((await cli(create, { DATA_DIR: OTHER_DIR })).stdout))).toEqual([
    'clinicId',
    'inviteCode',
  ]);
  expect((await sameDirectory).stderr).toBe(
    `Another process is using the data directory ${DATA_DIR}. Stop it first.\n`,
  );

  await page.goto(/http\S+setup\S+/.exec(first.printed)[0]);
  await fill(page, {
    'Clinic name': 'Harbour',
    'Your name': 'Max',
    Email: 'max@example.org',
    'New password': PASSWORD,
  });
  await press(page, 'Create clinic');
  await expect(shown(page, 'Protect your account')).toBeVisible();

  first.child.kill('SIGKILL');
  const second = await serve();
  expect(second.printed).not.toContain('/setup');
  const ids = (await second.asNurse('/patients')).items.map(({ id }) => id);
  expect(ids.sort()).toEqual(items.map(({ patientId }) => patientId).sort());
  second.child.kill('SIGTERM');
  expect(await once(second.child, 'exit')).toEqual([0, null]);
});
