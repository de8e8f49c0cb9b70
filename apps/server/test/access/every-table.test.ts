// These tests take their tables from the database's catalogue, so a new table is covered at once.
import { searchAudit } from '@ivf/contract/audit';
import { login, register } from '@ivf/contract/auth';
import { createInvite, getPatient } from '@ivf/contract/patients';
import { getPatientPlan, getPlan } from '@ivf/contract/plan';
import * as privacy from '@ivf/contract/privacy';
import { getDashboard } from '@ivf/contract/status';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { REQUEST_ROLE } from '../../src/platform/database/row-security';
import { asCaller } from '../../src/platform/work';
import { PASSWORD, startTestServer } from '../harness';
import { HIDDEN_NOTE } from './inputs';
import { fillEveryTable, fingerprint, rowsOf } from './rows';
import { FOR_HER_PARTNER, NOT_FOR_HER, PUBLIC_TABLES, SHARED_RESULTS } from './table';
import { undoing } from './undo';
import { newWorld } from './world';

const NOT_ALLOWED = '42501';
let server, world, otherPatient, otherClinic;
beforeAll(async () => {
  server = await startTestServer();
  otherClinic = (await newWorld(server, 'Other Clinic')).people;
  world = await newWorld(server);
  otherPatient = await world.clinic.join('patient', 'Other Patient');
});
afterAll(() => server.close());

const filled = (task) =>
  undoing(server, async () => {
    await fillEveryTable(world.db(), world.tables, world.people.patient, world.name);
    await task();
  });

describe('row security alone', () => {
  /** The rows, or the code of the refusal. */
  const attempt = (caller, statement) =>
    asCaller(server.services, caller, { action: 'test', writes: false }, ({ db }) =>
      statement.execute(db.withoutPlugins()),
    ).then(
      ({ rows }) => rows,
      (error) => error.code ?? Promise.reject(error),
    );

  async function expectShutOut(caller, table, whose) {
    const [{ name, columns }, where] = [table, table[whose] ?? 'true'];
    const says = `${name}, as ${caller.role}`;
    expect([[], NOT_ALLOWED], says).toContainEqual(
      await attempt(caller, sql.raw(`select from ${name} where ${where}`)),
    );

    const [{ row }] = await rowsOf(
      world.db(),
      `select to_jsonb(${name})::text as row from ${name} where ${where} limit 1`,
    );
    const list = sql.join(columns.map((column) => sql.id(column.name)));
    const copy = sql`insert into ${sql.id(name)} (${list}) overriding system value
                     select ${list} from jsonb_populate_record(null::${sql.id(name)}, ${row}::text::jsonb)`;
    expect(await attempt(caller, copy), says).toBe(NOT_ALLOWED);

    const before = await fingerprint(world.db(), [{ name, [whose]: where }], whose);
    const column = `"${columns.at(-1).name}"`;
    await attempt(caller, sql.raw(`update ${name} set ${column} = ${column}`));
    await attempt(caller, sql.raw(`delete from ${name}`));
    expect(await fingerprint(world.db(), [{ name, [whose]: where }], whose), says).toEqual(before);
  }

  test("keeps every role of another clinic from reading or writing any table's rows", () =>
    filled(async () => {
      for (const table of world.tables.filter(({ name }) => !PUBLIC_TABLES.includes(name))) {
        for (const caller of Object.values(otherClinic))
          await expectShutOut(caller, table, 'herClinics');
      }
    }));

  test('keeps another patient of the clinic from her rows', () =>
    filled(async () => {
      for (const table of world.tables.filter(({ hers }) => hers))
        await expectShutOut(otherPatient, table, 'hers');
    }));

  test('gives her partner her schedule alone, and her results once she shares them', () =>
    filled(async () => {
      const { partner, patient } = world.people;
      async function readable() {
        const names = [];
        for (const { name, hers } of world.tables.filter((table) => table.hers)) {
          const rows = await attempt(partner, sql.raw(`select from ${name} where ${hers}`));
          if (rows !== NOT_ALLOWED && rows.length > 0) names.push(name);
        }
        return names.sort();
      }
      expect(await readable()).toEqual(FOR_HER_PARTNER);
      await world.call('PUT /partners/:id', patient, {
        doseReminders: 'all',
        visitReminders: true,
        seesResults: true,
      });
      expect(await readable()).toEqual([...FOR_HER_PARTNER, ...SHARED_RESULTS].sort());
    }));

  test('is on for every table, and binds the role of a request', async () => {
    const open = `select relname from pg_class where relnamespace = current_schema()::regnamespace
                  and relkind in ('r', 'p', 'v', 'm') and not relrowsecurity
                  and has_any_column_privilege('${REQUEST_ROLE}', oid, 'select, insert, update')`;
    expect(await rowsOf(world.db(), open)).toEqual([]);
    const role = sql`select rolname::text, rolsuper or rolbypassrls as free from pg_roles where rolname = current_user`;
    expect(await attempt(world.people.manager, role)).toEqual([
      { rolname: REQUEST_ROLE, free: false },
    ]);
  });
});

describe('her data', () => {
  const ask = (kind) =>
    server.call(world.people.patient, privacy.makeDataRequest, { body: { kind } });
  const her = () => ({ params: { id: world.people.patient.userId } });
  const trail = async () =>
    (
      await server.call(world.people.manager, searchAudit, {
        query: { patientId: her().params.id },
      })
    ).items;

  test('is downloaded from every table about her, but for those listed as not for her', () =>
    filled(async () => {
      const files = unzipSync((await world.call('GET /me/data.zip')).bytes);
      const text = String(Buffer.from(files['records.json']));
      const { records } = JSON.parse(text);
      const expected = world.tables.filter(({ name, hers }) => hers && !NOT_FOR_HER.includes(name));
      expect(Object.keys(records).sort()).toEqual(expected.map(({ name }) => name).sort());
      expect(String(Buffer.from(files[records.attachments[0].bytes]))).toMatch(/^%PDF/);
      for (const secret of [HIDDEN_NOTE, otherPatient.userId, 'argon2'])
        expect(text).not.toContain(secret);
      expect((await trail())[0].description).toBe('Downloaded her data');
    }));

  test('names its owner wherever it hangs from another of her records, so that none is missed', async () => {
    const links = await rowsOf(
      world.db(),
      "select conrelid::regclass::text as child, confrelid::regclass::text as parent from pg_constraint where contype = 'f'",
    );
    const aboutHer = (wanted) =>
      wanted === 'patients' ||
      world.tables.some(({ name, has }) => name === wanted && has('patient_id'));
    const hasOwner = (wanted) => world.tables.some(({ name, hers }) => name === wanted && hers);
    expect(links.filter(({ child, parent }) => aboutHer(parent) && !hasOwner(child))).toEqual([]);
  });

  test("is found by an index wherever it is referred to, so that erasing it reads nobody else's", async () => {
    const unindexed = await rowsOf(
      world.db(),
      `select conname as name, confrelid::regclass::text as parent
       from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
       where contype = 'f' and not exists (
         select from pg_index
         where indrelid = conrelid and indkey[0] = attnum
           and (indpred is null or pg_get_expr(indpred, indrelid) = format('(%s IS NOT NULL)', attname)))`,
    );
    const erased = world.tables.filter(({ hers }) => hers).map(({ name }) => name);
    expect(unindexed.filter(({ parent }) => erased.includes(parent))).toEqual([]);
  });

  test('is erased from every table, at her request, but for her id in the audit trail', () =>
    filled(async () => {
      const { patient, manager } = world.people;
      const erase = (displayName) =>
        server.call(manager, privacy.erasePatient, { ...her(), body: { displayName } });
      await ask('delete');
      await expect(erase(world.name)).rejects.toThrow('still_in_treatment');
      await world.call('POST /cycles/:id/close');
      await expect(erase('Other Patient')).rejects.toThrow('displayName');
      await world.call('DELETE /me/data-request');
      await expect(erase(world.name)).rejects.toThrow('no_data_request');
      await ask('delete');
      const counted = async () =>
        Object.values((await server.call(manager, getDashboard, {})).counts).reduce(
          (sum, one) => sum + one,
        );
      const before = await counted();
      await erase(world.name);

      const holding = async (mark) => {
        const each = world.tables.map(
          ({ name }) =>
            `select '${name}' as name from ${name} where strpos(lower(${name}::text), lower('${mark}')) > 0`,
        );
        return (await rowsOf(world.db(), each.join(' union '))).map(({ name }) => name);
      };
      expect([
        await holding(world.name),
        await holding(patient.email),
        await holding(patient.userId),
      ]).toEqual([[], [], ['audit_entries']]);
      expect((await trail())[0]).toMatchObject({
        actorName: 'Max Manager',
        patientName: null,
        action: 'POST /patients/:id/erase',
      });
      expect(await counted()).toBe(before - 1);
    }));

  test('stays when her account is closed, and she can consent again by a new invite', () =>
    undoing(server, async () => {
      const { patient, manager, nurse } = world.people;
      await ask('withdraw_consent');
      expect((await world.call('GET /data-requests')).items).toMatchObject([
        { displayName: world.name, kind: 'withdraw_consent', inTreatment: true },
      ]);
      expect((await world.call('GET /notifications', manager)).items).toContainEqual(
        expect.objectContaining({ title: 'A data request is waiting' }),
      );
      await world.call('POST /patients/:id/close-account');

      const signIn = server.send(null, login, {
        body: { email: patient.email, password: PASSWORD },
      });
      expect([
        (await signIn).statusCode,
        (await server.send(patient, getPlan, {})).statusCode,
      ]).toEqual([401, 401]);
      expect((await server.call(nurse, getPatientPlan, her())).medications).not.toEqual([]);
      expect((await server.call(nurse, getPatient, her())).joinedAt).toBeNull();
      expect((await trail()).map(({ description }) => description)).toContain('Withdrew consent');

      const { code } = await server.call(manager, createInvite, {
        body: { email: patient.email, role: 'patient' },
      });
      const back = await server.call(null, register, {
        body: { code, password: PASSWORD, displayName: 'Q', consent: true },
      });
      expect(back.user.id).toBe(patient.userId);
    }));
});
