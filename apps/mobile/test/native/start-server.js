// The built server, with one clinic, for all the native tests.
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const SERVER = join(__dirname, '../../../../dist/server.js');

module.exports = async () => {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'ivf-')), PORT: '0', DEMO: '0' };
  // It is then morning at the clinic and on the phone, whenever the tests run.
  const { zoneAtHour } = await import('../../../../scripts/zone.js');
  process.env.ZONE = zoneAtHour(8);
  const create = `clinic create --name Harbour --timezone ${process.env.ZONE} --manager-email max@example.org --staff-mfa off --json`;
  const { inviteCode: code } = JSON.parse(
    execFileSync(process.execPath, [SERVER, ...create.split(' ')], { env }),
  );

  const child = spawn(process.execPath, [SERVER, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  globalThis.server = { child, directory: env.DATA_DIR };
  let printed = '';
  while (!printed.includes('Ready at')) printed += await once(child.stdout, 'data');
  process.env.SERVER_URL = /Ready at (\S+)/.exec(printed)[1];

  const reply = await fetch(`${process.env.SERVER_URL}/api/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      code,
      displayName: 'Max',
      password: 'correct horse battery',
      consent: true,
    }),
  });
  process.env.MANAGER_TOKEN = (await reply.json()).accessToken;
};
