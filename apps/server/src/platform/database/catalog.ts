import { sql } from 'kysely';
import type { Db } from './database';

// What PostgreSQL itself says of the schema, so that a backup covers a new table by itself.

export interface TableShape {
  name: string;
  /** Without the generated ones. */
  columns: { name: string; type: string }[];
}

const HERE = sql`current_schema()::regnamespace`;

/** Every table but the migrator's own. */
export async function tablesOf(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    select relname::text as name,
           jsonb_agg(jsonb_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
                     order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${HERE} and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export async function foreignKeysOf(
  db: Db,
): Promise<{ table: string; name: string; definition: string }[]> {
  const { rows } = await sql<{ table: string; name: string; definition: string }>`
    select relname::text as "table", conname::text as name,
           pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where connamespace = ${HERE} and contype = 'f'`.execute(db);
  return rows;
}

/** The last value of each sequence that has been used. */
export async function sequencesOf(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Empty for a database on which the server has never started. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const known = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (known.rows.length === 0) return [];
  const applied = sql<{ name: string }>`select name from kysely_migration order by name`;
  return (await applied.execute(db)).rows.map(({ name }) => name);
}
