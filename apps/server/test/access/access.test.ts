import { once } from 'node:events';
import { login } from '@ivf/contract/auth';
import { clientFrame, frame, SOCKET_CLOSE } from '@ivf/contract/frames';
import { isStaff, ROLES } from '@ivf/domain/people';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { callerOf } from '../../src/platform/http/local-call';
import { publish } from '../../src/platform/realtime/signals';
import { PASSWORD, startTestServer } from '../harness';
import { connect, connectAs } from '../sockets';
import { placesOf } from './mutations';
import { fingerprint, pointersTo, rowsOf } from './rows';
import { ROUTE_WORDING } from '../../src/features/audit/wording';
import { ACCESS, ANYONE, FRAMES, UNAUDITED, WHILE_LOCKED } from './table';
import { undoing } from './undo';
import { newWorld } from './world';

let server, world, otherPatient, otherWorld, otherClinic;
/** Sessions of each role in her clinic that must get nothing, by the refusal that they get. */
const barred = { unauthenticated: {}, session_locked: {}, authenticator_needed: {} };

beforeAll(async () => {
  server = await startTestServer();
  otherWorld = await newWorld(server, 'Other Clinic');
  otherClinic = otherWorld.people;
  world = await newWorld(server);
  otherPatient = await world.clinic.join('patient', 'Other Patient');
  const states = {
    session_locked: { locksAt: server.services.clock() },
    authenticator_needed: { mustEnrol: true },
  };
  for (const [role, person] of Object.entries(world.people)) {
    barred.unauthenticated[role] = { ...person, sessionId: person.clinicId };
    for (const [code, state] of Object.entries(states)) {
      const caller = callerOf(
        await server.call(null, login, { body: { email: person.email, password: PASSWORD } }),
      );
      await world
        .db()
        .updateTable('sessions')
        .set(state)
        .where('id', '=', caller.sessionId)
        .execute();
      barred[code][role] = caller;
    }
  }
});
afterAll(() => server.close());

test('every route of the OpenAPI document has a row in the table, and no row is left over', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(world.operations).sort());
});

const codeOf = (reply) => (reply.statusCode < 400 ? 'served' : reply.json().code);

async function expectServed(key, caller) {
  const { route } = world.operations[key];
  const { input } = await world.inputOf(key, caller ?? world.people.patient);
  const [{ last }] = await rowsOf(world.db(), 'select max(id) as last from audit_entries');
  const reply = await server.send(caller, route, input);
  // A refusal that the route itself lists, such as a conflict, comes after the check of access.
  const fair = [
    'served',
    ...(route.problems ?? [])
      .filter(({ status }) => [409, 410].includes(status))
      .map(({ code }) => code),
  ];
  expect(fair, `as ${caller?.role}: ${reply.body.slice(0, 300)}`).toContain(codeOf(reply));
  expect(reply.headers['cache-control']).toBe('no-store');
  if (!caller || codeOf(reply) !== 'served' || UNAUDITED.includes(key)) return;

  const entries = await rowsOf(
    world.db(),
    `select patient_id from audit_entries where id > ${last} and actor_id = '${caller.userId}'`,
  );
  if (route.method !== 'GET') expect(entries, 'the audit entry of a write').not.toEqual([]);
  if (entries.length > 0 && route.who !== 'anyone' && key !== 'GET /me/data.zip')
    expect(ROUTE_WORDING[key], 'its words in the audit trail').toBeDefined();
  const named = [...Object.values(input.params), input.query.patientId];
  if (isStaff(caller.role) && (await herIds()).some((id) => named.includes(id))) {
    expect(entries, 'the audit entry that names her').toContainEqual({
      patient_id: world.people.patient.userId,
    });
  }
}

async function herIds() {
  const ids = await world.idsFor(world.people.patient);
  return [
    ids.patients,
    ...world.tables.filter(({ has }) => has('patient_id')).map(({ name }) => ids[name]),
  ].filter((id) => id?.includes('-'));
}

/** The outsider sends just what `insider` could. */
async function expectKeptOut(key, outsider, insider, whose) {
  const { input } = await world.inputOf(key, insider);
  const before = await fingerprint(world.db(), world.tables, whose);
  const reply = await server.send(outsider, world.operations[key].route, input);
  const as = `as ${whose === 'hers' ? 'another' : "another clinic's"} ${outsider.role}`;
  if (key.includes('/:')) expect(codeOf(reply), as).toBe('not_found');
  expect(reply.statusCode, as).toBeLessThan(500);
  const shown = reply.body.replaceAll(input.body?.displayName, '');
  for (const mark of [world.name, ...(await herIds())]) expect(shown, as).not.toContain(mark);
  expect(await fingerprint(world.db(), world.tables, whose), as).toEqual(before);
}

/** The outsider sends a call of her own, with one of the insider's ids in its body. */
async function expectIdsChecked(key, role, again) {
  const { route, body } = world.operations[key];
  const [own, foreign] = [
    await otherWorld.inputOf(key, otherClinic[role]),
    await world.inputOf(key, world.people[role]),
  ];
  for (const { path, put } of placesOf(body, own.input.body, own.known)) {
    const field = path.findLast((part) => part !== '0') ?? '';
    const id = /Ids?$/.test(field) && foreign.known(field.replace(/s$/, ''));
    if (!id || field.endsWith('s') !== (path.at(-1) === '0')) continue;
    await again(async () => {
      const says = `${path.join('.')} of another clinic`;
      const state = async () => [
        await fingerprint(world.db(), world.tables, 'herClinics'),
        await pointersTo(world.db(), world.tables, id),
      ];
      const before = await state();
      const reply = await server.send(otherClinic[role], route, { ...own.input, body: put(id) });
      expect(reply.statusCode, says).toBeLessThan(500);
      expect(reply.body, says).not.toContain(world.name);
      expect(await state(), says).toEqual(before);
    });
  }
}

test.each(Object.entries(ACCESS))('%s', async (key, who) => {
  const [{ route }, { people }] = [world.operations[key], world];
  if (who === ANYONE) return undoing(server, () => expectServed(key, null));

  await undoing(server, async () => {
    const { input } = await world.inputOf(key, people[who[0]]);
    const answer = async (caller) => codeOf(await server.send(caller, route, input));
    expect(await answer(null)).toBe('unauthenticated');
    for (const role of ROLES.filter((one) => !who.includes(one))) {
      expect([role, await answer(people[role])]).toEqual([role, 'forbidden']);
    }
    for (const code of WHILE_LOCKED.includes(key) ? ['unauthenticated'] : Object.keys(barred)) {
      expect(await answer(barred[code][who[0]])).toBe(code);
    }
  });
  for (const role of who) {
    await undoing(server, () => expectServed(key, people[role]));
    await undoing(server, () => expectKeptOut(key, otherClinic[role], people[role], 'herClinics'));
  }
  if (route.body) await undoing(server, (again) => expectIdsChecked(key, who[0], again));
  if (who.includes('patient')) {
    await undoing(server, () => expectKeptOut(key, otherPatient, people.patient, 'hers'));
  }
});

describe('the socket', () => {
  const typesOf = (schema) => schema.options.map(({ shape }) => shape.type.value);
  let lines;
  beforeAll(async () => {
    const others = Object.entries(otherClinic).map(([role, person]) => [
      `another clinic's ${role}`,
      person,
    ]);
    const everyone = Object.entries({
      ...world.people,
      otherPatient,
      ...Object.fromEntries(others),
    });
    lines = await Promise.all(
      everyone.map(async ([name, person]) => ({
        name,
        person,
        ...(await connectAs(server.url, person.accessToken)),
      })),
    );
    lines.push({ name: 'nobody', ...(await connect(server.url)) });
  });

  /** Signals keep their order, so once this one has come, so has every frame before it. */
  async function settle({ person, socket, frames, send }) {
    if (person)
      await publish(world.db(), { to: { userId: person.userId }, frame: { type: 'pong' } });
    else send({ type: 'ping' });
    while (frames.at(-1)?.type !== 'pong') await once(socket, 'message');
  }

  test('has a row for every frame', () => {
    expect([...Object.keys(FRAMES), 'ready', 'pong'].sort()).toEqual(typesOf(frame).sort());
    expect(typesOf(clientFrame)).toEqual(['auth', 'ping']);
  });

  test.each(Object.entries(FRAMES))('%s', async (type, [cause, hearers]) => {
    for (const line of lines) line.frames.length = 0;
    await world.run(cause);
    for (const line of lines) await settle(line);
    const heard = lines.filter(({ frames }) => frames.some((one) => one.type === type));
    expect(heard.map(({ name }) => name).sort()).toEqual([...hearers].sort());
    // Parsing drops any member that the contract does not name.
    for (const one of lines.flatMap(({ frames }) => frames)) expect(one).toEqual(frame.parse(one));
  });

  test('refuses a bad token and an ended session, and keeps its first user', async () => {
    const ended = await server.services.tokens.sign(
      barred.unauthenticated.nurse,
      server.services.clock(),
    );
    for (const token of ['', 'a.b.c', ended]) {
      expect(await (await connectAs(server.url, token)).closed).toBe(SOCKET_CLOSE.unauthenticated);
    }
    const line = {
      person: otherPatient,
      ...(await connectAs(server.url, otherPatient.accessToken)),
    };
    line.send({ type: 'auth', token: world.people.nurse.accessToken });
    await world.call('PUT /patients/:id');
    await settle(line);
    expect(line.frames.map(({ type }) => type)).toEqual(['ready', 'pong']);
  });

  test('closes on a frame that is unknown, over 4 KB, or the 121st in a minute', async () => {
    const [unknown, large, flood] = [
      await connect(server.url),
      await connect(server.url),
      await connect(server.url),
    ];
    unknown.send({ type: 'subscribe', patientId: world.people.patient.userId });
    large.send({ type: 'auth', token: 'x'.repeat(4096) });
    for (let sent = 0; sent < 121; sent++) flood.send({ type: 'ping' });
    expect(await Promise.all([unknown.closed, large.closed, flood.closed])).toEqual([
      SOCKET_CLOSE.badFrame,
      1009,
      SOCKET_CLOSE.badFrame,
    ]);
    expect(flood.frames).toHaveLength(120);
  });
});
