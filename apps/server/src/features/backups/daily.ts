import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { addMinutes } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { loggable } from '../../platform/faults';
import type { Services } from '../../platform/feature';
import type { Settings } from '../../platform/settings';
import { writeBackup } from './backup';

const KEPT = 7;
/** The day's backup falls due at 03:00, since requests wait while the embedded database is read. */
const DUE_MIN = 3 * 60;
const CHECK_MS = 60_000;
const RETRY_MS = 30 * 60_000;

const dailyBackupDir = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'backups');

/** Oldest first. With `partial`, also those that a crash left unfinished. */
async function dailyFiles(settings: Settings, partial = false): Promise<string[]> {
  const directory = dailyBackupDir(settings);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const pattern = partial ? /^daily-[\d-]+\.backup\.partial$/ : /^daily-[\d-]+\.backup$/;
  const names = (await readdir(directory)).filter((name) => pattern.test(name));
  return names.sort().map((name) => join(directory, name));
}

/** In milliseconds since 1970. */
export async function lastDailyBackup(settings: Settings): Promise<number | undefined> {
  const newest = (await dailyFiles(settings)).at(-1);
  return newest ? (await stat(newest)).mtimeMs : undefined;
}

/** Makes today's backup if it is missing. A server with only the demo clinic makes none. */
export async function backUpIfDue({ settings, database, clock, log }: Services): Promise<void> {
  const clinic = await database.root
    .selectFrom('clinics')
    .select('timezone')
    .where('demo', '=', false)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!clinic) return;
  const day = dateAt(addMinutes(clock(), -DUE_MIN), clinic.timezone);
  const file = join(dailyBackupDir(settings), `daily-${day}.backup`);
  const earlier = await dailyFiles(settings);
  if (earlier.includes(file)) return;
  const rows = await writeBackup(database.root, settings, file, clock());
  log.info({ file, rows }, 'backup made');
  const spare = [...earlier.slice(0, 1 - KEPT), ...(await dailyFiles(settings, true))];
  await Promise.all(spare.map((old) => rm(old)));
}

/** Not a sweep: a full disk must not read as stale statuses. Returns the stop. */
export function startDailyBackups(services: Services): () => Promise<void> {
  const stop = new AbortController();
  async function loop(): Promise<void> {
    while (!stop.signal.aborted) {
      const wait = await backUpIfDue(services).then(
        () => CHECK_MS,
        (error: unknown) => {
          services.log.error({ fault: loggable(error) }, 'backup failed');
          return RETRY_MS;
        },
      );
      await pause(wait, null, { signal: stop.signal }).catch(() => null);
    }
  }
  const running = loop();
  return () => {
    stop.abort();
    return running;
  };
}
