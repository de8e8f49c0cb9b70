import { existsSync, statSync } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import { features } from '../features';
import { sealOfSecret, writeBackup } from '../features/backups/backup';
import { holdsClinic, readHeading, restoreBackup } from '../features/backups/restore';
import { markRestored } from '../features/backups/restored';
import { systemClock } from '../platform/clock';
import { keepSecret, keptSecret } from '../platform/data-dir';
import { appliedMigrations } from '../platform/database/catalog';
import type { Db } from '../platform/database/database';
import { migrationsOf } from '../platform/database/migrate';
import { openDatabase } from '../platform/services';
import { readSettings, type Settings } from '../platform/settings';
import { StartError } from '../platform/start-error';

/** Says in one line why the system refused the file. */
function explain(cannot: string): (error: unknown) => never {
  return (error) => {
    const [, why] = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0) ?? [];
    throw why ? new StartError(`${cannot}: ${why}.`, { cause: error }) : error;
  };
}

async function withDatabase<T>(settings: Settings, task: (root: Db) => Promise<T>): Promise<T> {
  const database = await openDatabase(settings);
  return task(database.root).finally(database.close);
}

export async function backupCommand(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const place = settings.DATABASE_URL ? 'DATABASE_URL' : settings.DATA_DIR;
  // A mistyped setting must not replace a good backup with an empty one.
  const nothing = new StartError(`There is no clinic to back up at ${place}.`);
  if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR)) throw nothing;
  if (statSync(file, { throwIfNoEntry: false })?.size) {
    await readHeading(file).catch((cause: unknown) => {
      throw new StartError(`${file} exists and is not a backup. Give another name.`, { cause });
    });
  }
  const rows = await withDatabase(settings, async (root) => {
    if ((await appliedMigrations(root)).length === 0 || !(await holdsClinic(root))) throw nothing;
    return writeBackup(root, settings, file, systemClock()).catch(explain(`Cannot write ${file}`));
  });
  console.log(
    `Backed up ${rows} rows to ${file}. It holds patients' records and is not encrypted.`,
  );
}

export async function restoreCommand(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const { madeAt, secret, secretSeal } = await readHeading(file).catch(
    explain(`Cannot read ${file}`),
  );
  const inUse = await withDatabase(settings, async (root) => {
    await restoreBackup(root, migrationsOf(features), file, async (db) => {
      await markRestored(db, systemClock());
      if (secret && !settings.JWT_SECRET) await keepSecret(settings.DATA_DIR, secret);
    });
    return settings.JWT_SECRET ?? keptSecret(settings.DATA_DIR);
  });
  console.log(
    `Restored the records as they were at ${madeAt}. Staff must enter again what they changed since, ` +
      'including stops, deactivations and deletions.',
  );
  if (sealOfSecret(inUse) !== secretSeal) {
    const where = secret ? `, which \`gzip -dc ${file} | head -n 1\` shows` : '';
    console.error(
      `Before you start the server, set JWT_SECRET to the secret of the one that made this backup${where}. ` +
        'With any other, every phone is signed out, and open invites stop working.',
    );
  }
}
