import type { Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import { keptSecret } from '../../platform/data-dir';
import {
  appliedMigrations,
  sequencesOf,
  type TableShape,
  tablesOf,
} from '../../platform/database/catalog';
import type { Db } from '../../platform/database/database';
import type { Settings } from '../../platform/settings';
import { createTokens } from '../../platform/tokens';
import { FORMAT, type Heading, type Part, writeRecords } from './file';

const ROWS_A_LINE = 1000;

export const sealOfSecret = (secret: string): string => createTokens(secret).seal('backup');

/** Makes the transaction read and write every row, in the same text whatever the database's settings. */
export async function prepareSession(db: Db): Promise<void> {
  await sql`
    set local row_security = off;
    set local datestyle = iso;
    set local timezone = 'UTC';
    set local statement_timeout = 0;
    set local idle_in_transaction_session_timeout = 0`.execute(db);
}

async function* batchesOf(
  db: Db,
  { name, columns }: TableShape,
): AsyncGenerator<(string | null)[][]> {
  const values = sql.join(columns.map((column) => sql`${sql.id(column.name)}::text`));
  // One attachment can be 10 MB.
  const size = columns.some(({ type }) => type === 'bytea') ? 1 : ROWS_A_LINE;
  await sql`declare backup no scroll cursor for select array[${values}] as row from ${sql.id(name)}`.execute(
    db,
  );
  for (;;) {
    const { rows } = await sql<{
      row: (string | null)[];
    }>`fetch ${sql.lit(size)} from backup`.execute(db);
    if (rows.length === 0) break;
    yield rows.map(({ row }) => row);
  }
  await sql`close backup`.execute(db);
}

/** Writes the whole database as it is at one moment, without migrating it. Returns its row count. */
export async function writeBackup(
  root: Db,
  settings: Settings,
  file: string,
  madeAt: Instant,
): Promise<number> {
  const secret = settings.JWT_SECRET ?? (await keptSecret(settings.DATA_DIR));
  let rowCount = 0;

  async function* records(db: Db): AsyncGenerator<Heading | Part> {
    await prepareSession(db);
    yield {
      format: FORMAT,
      madeAt,
      migrations: await appliedMigrations(db),
      secretSeal: sealOfSecret(secret),
      ...(!settings.JWT_SECRET && { secret }),
    };
    for (const table of await tablesOf(db)) {
      const columns = table.columns.map(({ name }) => name);
      for await (const rows of batchesOf(db, table)) {
        rowCount += rows.length;
        yield { table: table.name, columns, rows };
      }
    }
    yield { sequences: await sequencesOf(db), rowCount };
  }

  await root
    .withoutPlugins()
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => writeRecords(file, records(db)));
  return rowCount;
}
