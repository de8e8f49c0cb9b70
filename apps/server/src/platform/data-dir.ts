import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { StartError } from './start-error';

/** Two processes on one embedded database would lose each other's writes. Returns the release. */
export async function lockDataDir(directory: string): Promise<() => Promise<void>> {
  await mkdir(directory, { recursive: true, mode: 0o700 }).catch((cause: unknown) => {
    throw new StartError(`DATA_DIR ${directory} cannot be made a directory.`, { cause });
  });
  return lockfile
    .lock(directory, {
      lockfilePath: join(directory, 'lock'),
      // A crashed process's lock goes stale, and the retries outlast that.
      stale: 10_000,
      update: 2000,
      retries: { retries: 24, factor: 1, minTimeout: 500 },
    })
    .catch((cause: unknown) => {
      throw new StartError(
        `Another process is using the data directory ${directory}. Stop it first.`,
        { cause },
      );
    });
}

const secretFile = (directory: string): string => join(directory, 'jwt-secret');

export async function keepSecret(directory: string, secret: string): Promise<void> {
  const file = secretFile(directory);
  await writeFile(`${file}.new`, secret, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
}

export async function keptSecret(directory: string): Promise<string> {
  const file = secretFile(directory);
  if (!existsSync(file)) await keepSecret(directory, randomBytes(32).toString('hex'));
  return readFile(file, 'utf8');
}
