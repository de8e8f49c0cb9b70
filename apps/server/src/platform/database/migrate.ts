import { sql } from 'kysely';
import { type Migration as Step, Migrator } from 'kysely/migration';
import type { Feature, Migration } from '../feature';
import { StartError } from '../start-error';
import { appliedMigrations } from './catalog';
import { coreSchema } from './core-schema';
import type { Db } from './database';
import { REQUEST_ROLE } from './row-security';

// Roles belong to the whole cluster, so another database may be making this one at the same moment.
const ENSURE_ROLE = `do $$ begin
  begin
    if to_regrole('${REQUEST_ROLE}') is null then create role ${REQUEST_ROLE} nologin; end if;
  exception when duplicate_object or unique_violation then null; end;
  if not exists (select from pg_auth_members
                 where roleid = '${REQUEST_ROLE}'::regrole and pg_get_userbyid(member) = current_user
                   and coalesce((to_jsonb(pg_auth_members)->>'set_option')::boolean, true))
  then grant ${REQUEST_ROLE} to current_user; end if;
exception when duplicate_object or unique_violation then null;
end $$`;

export function migrationsOf(features: readonly Feature[]): Migration[] {
  return [coreSchema, ...features.flatMap((feature) => feature.migrations ?? [])];
}

/** An older server would misread what a newer one stored. `holder` is what holds `applied`. */
export function refuseNewer(holder: string, applied: string[], known: readonly Migration[]): void {
  const unknown = applied.filter((one) => !known.some(({ name }) => name === one));
  if (unknown.length === 0) return;
  throw new StartError(
    `${holder} is from a newer release (it has ${unknown.join(', ')}). Install that release or a later one.`,
  );
}

export async function migrate(root: Db, migrations: readonly Migration[]): Promise<void> {
  refuseNewer('The database', await appliedMigrations(root), migrations);
  await sql
    .raw(ENSURE_ROLE)
    .execute(root)
    .catch((cause: unknown) => {
      const fix = `CREATE ROLE ${REQUEST_ROLE}; GRANT ${REQUEST_ROLE} TO <the user in DATABASE_URL>;`;
      throw new StartError(
        `The database user cannot make roles. Have an administrator run: ${fix}`,
        { cause },
      );
    });
  const steps = migrations.map(({ name, sql: text }): [string, Step] => [
    name,
    {
      up: async (db) => {
        await sql.raw(text).execute(db);
      },
    },
  ]);
  const { error } = await new Migrator({
    db: root.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error instanceof Error) {
    throw new StartError(`The database cannot be migrated: ${error.message}`, { cause: error });
  }
}
