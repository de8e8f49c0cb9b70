import { sql } from 'kysely';
import {
  appliedMigrations,
  foreignKeysOf,
  type TableShape,
  tablesOf,
} from '../../platform/database/catalog';
import type { Db } from '../../platform/database/database';
import { migrate, refuseNewer } from '../../platform/database/migrate';
import type { Migration } from '../../platform/feature';
import { StartError } from '../../platform/start-error';
import { prepareSession } from './backup';
import { damaged, type Heading, heading, type Part, part, readRecords } from './file';

export async function readHeading(file: string): Promise<Heading> {
  for await (const record of readRecords(file)) {
    const { data } = heading.safeParse(record);
    if (data) return data;
    break;
  }
  throw damaged(file);
}

export async function holdsClinic(db: Db): Promise<boolean> {
  return !!(await db.selectFrom('clinics').select('id').limit(1).executeTakeFirst());
}

const occupied = (): StartError =>
  new StartError(
    'The database already holds data. Restore into a new DATA_DIR, or a new database at DATABASE_URL.',
  );

/** A database that a server has migrated and never used will do, unless it is ahead of the backup. */
async function checkEmpty(root: Db, { migrations }: Heading): Promise<void> {
  const applied = await appliedMigrations(root);
  if (applied.length > 0 ? await holdsClinic(root) : (await tablesOf(root)).length > 0) {
    throw occupied();
  }
  if (applied.some((name) => !migrations.includes(name))) {
    throw new StartError(
      'This backup is from an earlier release. Restore it into a new database, before the server first starts on it.',
    );
  }
}

async function insert(
  db: Db,
  tables: TableShape[],
  { table, columns, rows }: Extract<Part, { table: string }>,
): Promise<void> {
  const shape = tables.find(({ name }) => name === table);
  const values = columns.map((column, index) => {
    const type = shape?.columns.find(({ name }) => name === column)?.type;
    if (!type)
      throw new StartError(
        `The backup holds ${table}.${column}, which its migrations do not make.`,
      );
    return sql`(value->>${sql.lit(index)})::${sql.raw(type)}`;
  });
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    overriding system value
    select ${sql.join(values)} from json_array_elements(${JSON.stringify(rows)}::text::json)`.execute(
    db,
  );
}

/** Runs `fill` with triggers off and foreign keys checked only at the end, so rows come in any order. */
async function unconstrained(
  db: Db,
  tables: TableShape[],
  fill: () => Promise<void>,
): Promise<void> {
  const keys = await foreignKeysOf(db);
  const alter = async (table: string, change: ReturnType<typeof sql>): Promise<void> => {
    await sql`alter table ${sql.id(table)} ${change}`.execute(db);
  };
  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  for (const { name } of tables) await alter(name, sql`disable trigger user`);
  await fill();
  for (const { name } of tables) await alter(name, sql`enable trigger user`);
  for (const { table, name, definition } of keys)
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
}

async function load(db: Db, tables: TableShape[], file: string): Promise<void> {
  // Of the rows that migrations put there.
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(db);
  const records = readRecords(file);
  await records.next();
  let loaded = 0;
  let promised = -1;
  for await (const record of records) {
    const { data } = part.safeParse(record);
    if (!data) throw damaged(file);
    if ('table' in data) {
      await insert(db, tables, data);
      loaded += data.rows.length;
    } else {
      promised = data.rowCount;
      for (const [name, value] of Object.entries(data.sequences))
        await sql`select setval(quote_ident(${name}), ${value}::bigint)`.execute(db);
    }
  }
  if (loaded !== promised) throw damaged(file);
}

/**
 * Builds the schema that the backup had, fills it in one transaction, and then migrates it on.
 * `finish` runs in that transaction.
 */
export async function restoreBackup(
  root: Db,
  known: Migration[],
  file: string,
  finish: (db: Db) => Promise<void>,
): Promise<void> {
  const made = await readHeading(file);
  refuseNewer('The backup', made.migrations, known);
  await checkEmpty(root, made);
  await migrate(
    root,
    known.filter(({ name }) => made.migrations.includes(name)),
  );
  await root.transaction().execute(async (db) => {
    await prepareSession(db);
    await sql`lock table clinics`.execute(db);
    if (await holdsClinic(db)) throw occupied();
    const plain = db.withoutPlugins();
    const tables = await tablesOf(plain);
    await unconstrained(plain, tables, () => load(plain, tables, file));
    await finish(db);
  });
  await migrate(root, known);
  await sql`analyze`.execute(root);
}
