import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { listAlerts, resolveAlert } from '@ivf/contract/alerts';
import { reportHeldPlan } from '@ivf/contract/backups';
import { logDose } from '@ivf/contract/doses';
import { stopMedication } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { getPlan } from '@ivf/contract/plan';
import { getDashboard, getStatus } from '@ivf/contract/status';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { features } from '..';
import { freshDatabase, startTestServer } from '../../../test/harness';
import { restoredServer } from '../../../test/restoring';
import { openEmbedded } from '../../platform/database/embedded';
import { migrate, migrationsOf } from '../../platform/database/migrate';
import { writeBackup } from './backup';
import { backUpIfDue } from './daily';
import { restoreBackup } from './restore';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'ivf-'));
const file = join(DATA_DIR, 'clinic.backup');

let server, clinic;
beforeAll(async () => {
  // Always embedded, so that a run on PostgreSQL moves a clinic from the one to the other.
  server = await startTestServer({ env: { DATA_DIR }, open: openEmbedded });
  clinic = await server.newClinic('2027-05-10 07:00', 'Zoë “Z” O’Neill\\');
});
afterAll(async () => {
  await server.close();
  rmSync(DATA_DIR, { recursive: true });
});

const backUp = (root, to = file) =>
  writeBackup(root, server.services.settings, to, server.services.clock());

test('after a restore her phone resends, and staff are told only of a change of theirs that was lost', async () => {
  const { nurse, patient } = clinic;
  const other = await clinic.join('patient', 'Olive Other');
  const drug = await clinic.order();
  await server.travel('2027-05-10 08:00');
  const before = await server.call(patient, getPlan, {});
  const dashboard = await server.call(nurse, getDashboard, { query: {} });
  await backUp(server.services.database.root);

  const body = { clientId: randomUUID(), state: 'taken', loggedAt: server.services.clock() };
  const log = { params: { id: before.doses[0].id }, body };
  await server.call(patient, logDose, log);
  const afterLog = await server.call(patient, getPlan, {});
  await server.call(nurse, stopMedication, { params: { id: drug.id }, body: { reason: 'Scan' } });
  const afterStop = await server.call(patient, getPlan, {});

  const restored = await restoredServer(file, server.services);
  onTestFinished(restored.close);
  const plan = await restored.call(patient, getPlan, {});
  expect(plan.epoch).not.toBe(before.epoch);
  expect(plan).toEqual({ ...before, epoch: plan.epoch });
  expect(await restored.call(nurse, getDashboard, { query: {} })).toEqual(dashboard);

  const report = (who, { epoch, clinicRevision }) =>
    restored.call(who, reportHeldPlan, { body: { epoch, clinicRevision } });
  const alerts = async () =>
    (await restored.call(nurse, listAlerts, { query: {} })).items.filter(
      ({ kind }) => kind === 'lost_change',
    );
  await restored.call(patient, logDose, log);
  await report(patient, afterLog);
  await report(patient, { ...afterStop, epoch: plan.epoch });
  await report(other, await server.call(other, getPlan, {}));
  expect(await alerts()).toEqual([]);

  // Her resent log has moved the revision on, which must not hide the loss.
  await report(patient, afterStop);
  const [alert] = await alerts();
  expect(await alerts()).toMatchObject([{ patientId: patient.userId, level: 'red' }]);
  await restored.call(nurse, resolveAlert, {
    params: { id: alert.id },
    body: { note: 'Stopped again' },
  });
  await report(patient, afterStop);
  expect(await alerts()).toEqual([]);
  const status = await restored.call(nurse, getStatus, { params: { id: patient.userId } });
  expect(status.level).toBe('green');
  const { items } = await restored.call(patient, listNotifications, { query: {} });
  expect(items.filter(({ title }) => title === 'Please call your clinic')).toHaveLength(1);
});

describe('a backup', () => {
  const known = migrationsOf(features);
  const added = {
    name: '998-added',
    sql: `
      create table hens (
        id bigint generated always as identity primary key, egg bigint, photo bytea, amount numeric,
        words text, list text[], detail jsonb, at timestamptz, ratio float8,
        shout text generated always as (upper(left(words, 1))) stored);
      create table eggs (id bigint primary key, hen bigint not null references hens);
      alter table hens add foreign key (egg) references eggs;`,
  };
  const later = { name: '999-later', sql: `alter table eggs add colour text default 'brown'` };
  const restore = (root, migrations, from = file) =>
    restoreBackup(root, migrations, from, async () => {});
  const read = async (root, query) => (await sql.raw(query).execute(root)).rows;
  const HENS = `select md5(photo), (to_jsonb(hens) - 'photo' - 'at')::text as row, at, detail is null as absent from hens order by id`;

  let target;
  beforeAll(async () => {
    const { root } = server.services.database;
    await migrate(root, [...known, added]);
    await sql`
      insert into hens (photo, amount, words, list, detail, at, ratio) values
        (${randomBytes(2 ** 20)}, 0.0250, ${'a\n"b"\t\\ \u2028 卵 🥚'}, '{"a,b",NULL,"NULL",""}',
         '{"n": 12345678901234567890}', '2027-11-07 05:30:00.123Z', 0.1::float8 + 0.2),
        ('', null, '', '{}', 'null', null, null),
        (null, null, null, null, null, null, null)`.execute(root);
    await sql`insert into eggs select n, 1 from generate_series(1, 2500) n; update hens set egg = id`.execute(
      root,
    );
    await backUp(root);
    target = await freshDatabase();
    return target.close;
  });

  test('that is damaged, cut short or from a newer release is refused, and nothing is kept', async () => {
    const whole = readFileSync(file);
    const lines = gunzipSync(whole)
      .toString()
      .split('\n')
      .filter((line) => line.length < 1e6);
    const flipped = Buffer.from(whole);
    flipped[flipped.length - 6] ^= 1;
    const bad = join(DATA_DIR, 'bad.backup');
    for (const bytes of [
      '',
      'Dear diary',
      whole.subarray(0, 100_000),
      flipped,
      gzipSync(lines.join('\n')),
    ]) {
      writeFileSync(bad, bytes);
      await expect(restore(target.root, [...known, added], bad)).rejects.toThrow('is not a whole');
    }
    await expect(restore(target.root, known)).rejects.toThrow(
      'The backup is from a newer release (it has 998-added)',
    );
    expect(await read(target.root, 'select from users')).toEqual([]);
  });

  test('covers a table that it has never heard of, exactly, and is migrated on', async () => {
    expect(statSync(file).mode & 0o777).toBe(0o600);
    await restore(target.root, [...known, added, later]);
    expect(await read(target.root, HENS)).toEqual(await read(server.services.database.root, HENS));
    expect(await read(target.root, `select count(*) from eggs where colour = 'brown'`)).toEqual([
      { count: 2500 },
    ]);
    expect(await read(target.root, 'insert into hens default values returning id')).toEqual([
      { id: 4 },
    ]);
    await expect(read(target.root, 'insert into eggs values (0, 99)')).rejects.toThrow(
      'foreign key',
    );
    expect(await read(target.root, `select tgname from pg_trigger where tgenabled = 'D'`)).toEqual(
      [],
    );
  });

  test('is not restored over data, and its database is refused by an older server', async () => {
    await expect(restore(target.root, [...known, added, later])).rejects.toThrow(
      'already holds data',
    );
    await expect(migrate(target.root, [...known, added])).rejects.toThrow(
      'The database is from a newer release (it has 999-later)',
    );
    await sql`truncate hens, eggs`.execute(server.services.database.root);
  });
});

test('a daily backup falls due at 03:00, and the last seven are kept', async () => {
  const kept = async (moment) => {
    await server.travel(moment);
    await backUpIfDue(server.services);
    return readdirSync(join(DATA_DIR, 'backups'));
  };
  expect(await kept('2027-05-10 09:00')).toEqual(['daily-2027-05-10.backup']);
  expect(await kept('2027-05-11 02:59')).toHaveLength(1);
  expect(await kept('2027-05-11 03:00')).toHaveLength(2);
  for (const name of ['daily-2027-05-09.backup.partial', 'mine.backup'])
    writeFileSync(join(DATA_DIR, 'backups', name), '');
  for (let day = 12; day < 18; day++) await kept(`2027-05-${day} 03:00`);
  expect(await kept('2027-05-18 03:00')).toEqual([
    ...[12, 13, 14, 15, 16, 17, 18].map((day) => `daily-2027-05-${day}.backup`),
    'mine.backup',
  ]);
});
