import { features } from '../src/features';
import { restoreBackup } from '../src/features/backups/restore';
import { markRestored } from '../src/features/backups/restored';
import { migrationsOf } from '../src/platform/database/migrate';
import { freshDatabase, startTestServer } from './harness';

/** A test server on a new database filled from `file`, with the secret and the time of `before`. */
export async function restoredServer(file: string, before, options = {}) {
  async function open() {
    const database = await freshDatabase();
    await restoreBackup(database.root, migrationsOf(features), file, (db) =>
      markRestored(db, before.clock()),
    );
    return database;
  }
  const env = { JWT_SECRET: before.settings.JWT_SECRET };
  const server = await startTestServer({ ...options, env, open });
  await server.travel(before.clock());
  return server;
}
