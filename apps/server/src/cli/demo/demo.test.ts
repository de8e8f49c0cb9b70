import { randomUUID } from 'node:crypto';
import { getMe, login } from '@ivf/contract/auth';
import { listThreads, sendMessage } from '@ivf/contract/chat';
import { createCycle } from '@ivf/contract/cycles';
import { listPatients } from '@ivf/contract/patients';
import { getStatus } from '@ivf/contract/status';
import { listTriggers } from '@ivf/contract/triggers';
import { addDays } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { at, startTestServer } from '../../../test/harness';
import { callerOf } from '../../platform/http/local-call';
import { setDemoOpen } from './accounts';
import { CAST } from './cast';
import { renewDemo } from './clinic';

const logged = [];
let server, nurse, real, signIn;
let now = at('2027-05-10 09:30');
const renew = () => renewDemo({ ...server.services, clock: () => now });
const patients = async () => (await server.call(nurse, listPatients, { query: {} })).items;

beforeAll(async () => {
  const logTo = { write: (line) => logged.push(line) };
  server = await startTestServer({ env: { LOG_LEVEL: 'debug' }, logTo });
  real = await server.newClinic('2027-05-10 07:00');
  await real.order();
  const { password, emails } = await renew();
  signIn = () => server.call(null, login, { body: { email: emails.nurse, password } });
  nurse = callerOf(await signIn());
});
afterAll(() => server.close());

test("a real patient's missed dose is noticed while the demo is being built", async () => {
  const status = await server.call(real.nurse, getStatus, { params: { id: real.patient.userId } });
  expect(status.reasons).toContain('1 missed dose');
});

test('the demo has a dual trigger tonight, and one that was missed last night', async () => {
  const today = dateAt(now, (await server.call(nurse, getMe, {})).clinic.timezone);
  const night = async (date) => (await server.call(nurse, listTriggers, { query: { date } })).items;
  expect(await night(today)).toMatchObject([{ doses: { length: 2 } }]);
  expect(await night(addDays(today, -1))).toMatchObject([{ doses: [{ logState: 'due' }] }]);
});

test('a start keeps the stories for an hour, and then rebuilds those that nobody has touched', async () => {
  const before = await patients();
  expect(before).toHaveLength(CAST.length);
  const [untouched, ...touched] = before;
  for (const { id } of touched) {
    const body = { name: 'Next', startDate: '2027-07-01', heldResult: 'keep' };
    await server.call(nurse, createCycle, { params: { id }, body });
  }
  now = at('2027-05-10 10:29');
  await renew();
  expect(await patients()).toEqual(before);
  now = at('2027-05-10 10:30');
  await renew();
  const [rebuilt, ...kept] = await patients();
  expect([rebuilt.email, kept]).toEqual([untouched.email, touched]);
  expect(rebuilt.id).not.toBe(untouched.id);
});

test('whole cycles, a search and a fault leave no name, address, drug or message in the log', async () => {
  const [thread] = (await server.call(real.patient, listThreads, { query: {} })).items;
  const say = (body) =>
    server.send(real.patient, sendMessage, {
      params: { id: thread.id },
      body: { clientId: randomUUID(), body },
    });
  expect((await say('I am cramping')).statusCode).toBeLessThan(300);
  await server.call(nurse, listPatients, { query: { q: 'Okafor' } });
  await server.app.inject('/api/Okafor?q=Okafor');
  await server.app.inject('/api/patients/Okafor%');
  // PostgreSQL's error quotes the value that it cannot read.
  await sql`alter table messages add check (body::integer > 0) not valid`.execute(
    server.services.database.root,
  );
  expect((await say('I am cramping')).statusCode).toBe(500);

  const lines = logged.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/api/doses/:id/log', status: 200 }),
  );
  expect(lines).toContainEqual(
    expect.objectContaining({ level: 'error', fault: expect.objectContaining({ code: '22P02' }) }),
  );
  const secrets = [
    ...CAST.flatMap(({ name, drugs }) => [
      name.split(' ').at(-1),
      ...drugs.map((drug) => drug.name),
    ]),
    ...['demo.example', 'example.org', 'cramping', 'Felt sick', 'Bearer', 'eyJ', 'argon2'],
  ];
  expect(secrets.filter((secret) => logged.join('').includes(secret))).toEqual([]);
});

test('a server that offers no demo keeps its accounts shut, and nobody else’s', async () => {
  await setDemoOpen(server.services, false);
  await expect(signIn()).rejects.toThrow('wrong_credentials');
  expect((await server.send(nurse, getMe, {})).statusCode).toBe(401);
  expect((await server.send(real.nurse, getMe, {})).statusCode).toBe(200);
  await setDemoOpen(server.services, true);
  expect((await signIn()).user.role).toBe('nurse');
});
