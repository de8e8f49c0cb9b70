import { join } from 'node:path';
import { systemClock } from './clock';
import { keptSecret, lockDataDir } from './data-dir';
import type { Database } from './database/database';
import { openEmbedded } from './database/embedded';
import { migrate, migrationsOf } from './database/migrate';
import { openPostgres } from './database/postgres';
import type { Feature, Services } from './feature';
import { openLog } from './log';
import { openRelay } from './mail';
import { expoSender } from './push/expo';
import { webSender } from './push/web';
import type { Settings } from './settings';
import { createTokens } from './tokens';

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  const unlock = await lockDataDir(DATA_DIR);
  const database = await openEmbedded(join(DATA_DIR, 'database'));
  return { ...database, close: () => database.close().then(() => unlock()) };
}

/** Migrates the database and gathers what the features need. */
export async function createServices(
  settings: Settings,
  database: Database,
  features: readonly Feature[],
  clock = systemClock,
  log = openLog(settings),
): Promise<Services> {
  await migrate(database.root, migrationsOf(features));
  const tokens = createTokens(settings.JWT_SECRET ?? (await keptSecret(settings.DATA_DIR)));
  const relay = openRelay(settings);
  // Made from the server's secret, the VAPID key is the same on every node with nothing to store.
  const contact = settings.PUBLIC_URL?.startsWith('https:')
    ? settings.PUBLIC_URL
    : 'mailto:no-reply@example.org';
  const push = {
    expo: expoSender(settings.EXPO_ACCESS_TOKEN),
    web: webSender(tokens.seal('vapid key'), contact),
  };
  return { settings, database, features, clock, tokens, relay, push, log, sweepRecords: [] };
}
