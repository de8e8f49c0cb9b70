import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createApiKey, listApiKeys, revokeApiKey, SCOPES } from '@ivf/contract/api-keys';
import { searchAudit } from '@ivf/contract/audit';
import { listUninvited } from '@ivf/contract/imports';
import { getPatientPlan } from '@ivf/contract/plan';
import { approveProtocol, listProtocols } from '@ivf/contract/protocols';
import { listStaff } from '@ivf/contract/staff';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { features } from '..';
import { SCOPE_ROUTES } from './scopes';

const server = await startTestServer();
afterAll(server.close);
const { call, send } = server;

async function withKey(scopes) {
  const clinic = await server.newClinic();
  const made = await call(clinic.manager, createApiKey, { body: { name: 'Records', scopes } });
  const ask = (method, path, body?) =>
    server.app.inject({
      method,
      url: `/api${path}`,
      headers: { authorization: `Bearer ${made.key}` },
      body,
    });
  return { ...clinic, made, ask };
}

test("the manual's example adds a patient and applies a protocol, audited as the key", async () => {
  const { manager, nurse, join, made, ask } = await withKey(['patients:write', 'plans:write']);
  const { id, name, version } = (await call(nurse, listProtocols, {})).items[0];
  await call(await join('doctor', 'Dr Dee'), approveProtocol, {
    params: { id },
    body: { version },
  });

  const page = await readFile(
    new URL('../../../../../docs/integration.md', import.meta.url),
    'utf8',
  );
  const [, script] = /```js\n(.*?)```/s.exec(page);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '-e', script],
    {
      env: { IVF_URL: server.url, IVF_KEY: made.key, PROTOCOL: name, START_DATE: '2027-05-12' },
    },
  );
  const { patientId, cycleId } = JSON.parse(stdout);

  const { items } = await call(manager, searchAudit, { query: { actorId: made.id } });
  expect(items).toMatchObject([
    { action: 'POST /patients/:id/protocol', actorName: 'Records (API key)', patientId },
    { action: 'POST /patients', patientName: 'Inès Moreau' },
  ]);
  const plan = await call(nurse, getPatientPlan, { params: { id: patientId } });
  expect(plan.cycles).toMatchObject([{ id: cycleId, startDate: '2027-05-12' }]);
  expect(plan.doses.length).toBeGreaterThan(0);
  expect((await call(manager, listUninvited, {})).items).toEqual([]);

  const again = await ask('POST', '/patients', { email: 'Ines.Moreau@example.org' });
  expect(again.json()).toMatchObject({ id: patientId, recordNumber: '007351' });
  const twin = await ask('POST', '/patients', { email: 'twin@example.org', recordNumber: '7351' });
  expect(twin.json()).toMatchObject({ status: 409, code: 'patient_clash' });
});

test.each(SCOPES)('a key with %s passes the door of those routes and no other', async (scope) => {
  const { ask } = await withKey([scope]);
  const routes = features.flatMap((one) => one.routes ?? []).map(({ route }) => route);
  const open = [];
  for (const route of routes.filter(({ who }) => who !== 'anyone')) {
    const { statusCode } = await ask(
      route.method,
      route.path.replace(/:\w+/g, crypto.randomUUID()),
    );
    if (statusCode !== 403) open.push(route);
    expect(statusCode, route.path).not.toBe(401);
    expect(statusCode, route.path).toBeLessThan(500);
  }
  expect(new Set(open)).toEqual(new Set(SCOPE_ROUTES[scope]));
});

test('a key sees its own clinic, is no member of staff, and stops when revoked', async () => {
  const stranger = await server.newClinic();
  const { manager, patient, made, ask } = await withKey(['records:read']);
  expect((await ask('GET', `/patients/${patient.userId}/fhir`)).statusCode).toBe(200);
  expect((await ask('GET', `/patients/${stranger.patient.userId}/fhir`)).statusCode).toBe(404);
  expect((await call(manager, listStaff, {})).items).toHaveLength(2);

  const params = { id: made.id };
  expect((await send(stranger.manager, revokeApiKey, { params })).statusCode).toBe(404);
  await call(manager, revokeApiKey, { params });
  expect((await ask('GET', '/patients')).statusCode).toBe(401);
  const listed = await send(manager, listApiKeys, {});
  const now = server.services.clock();
  expect(listed.json().items).toMatchObject([{ lastUsedAt: now, revokedAt: now }]);
  expect(listed.body).not.toContain(made.key);
});
