import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { StartError } from '../../platform/start-error';

// A backup is gzipped JSON, a record a line: a heading, each table with its rows, and an ending.

export const FORMAT = 'ivf-companion backup 1';

export const heading = z.object({
  format: z.literal(FORMAT),
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  /** Tells whether a server has the secret that sealed this one's sessions and codes. */
  secretSeal: z.string(),
  /** Only one that the server made for itself, which would be lost with its disk. */
  secret: z.string().optional(),
});
export type Heading = z.infer<typeof heading>;

export const part = z.union([
  z.object({
    table: z.string(),
    columns: z.array(z.string()),
    /** Each value in PostgreSQL's text form, which both databases read back exactly. */
    rows: z.array(z.array(z.string().nullable())),
  }),
  z.object({ sequences: z.record(z.string(), z.string()), rowCount: z.int() }),
]);
export type Part = z.infer<typeof part>;

/** The file appears only once it is whole and on disk. */
export async function writeRecords(
  file: string,
  records: AsyncIterable<Heading | Part>,
): Promise<void> {
  const partial = `${file}.partial`;
  async function* lines(): AsyncGenerator<string> {
    for await (const record of records) yield `${JSON.stringify(record)}\n`;
  }
  try {
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await pipeline(lines, gzip, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
}

export function damaged(file: string, cause?: unknown): StartError {
  return new StartError(`${file} is not a whole IVF Companion backup.`, { cause });
}

/** Reads a line at a time, as it is asked for, so that a backup need not fit in memory. */
export async function* readRecords(file: string): AsyncGenerator {
  const text = createGunzip().setEncoding('utf8');
  // A failure to read also destroys `text`, which reports it below.
  pipeline(createReadStream(file), text).catch(() => undefined);
  let line = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const [rest = '', ...following] = chunk.split('\n');
      line += rest;
      for (const next of following) {
        yield JSON.parse(line);
        line = next;
      }
    }
  } catch (cause) {
    if (cause instanceof Error && 'syscall' in cause) throw cause;
    throw damaged(file, cause);
  }
}
