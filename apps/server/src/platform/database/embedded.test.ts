import { fsyncSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync) };
});

test('the embedded database syncs a commit to disk before it answers', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'ivf-'));
  const database = await openEmbedded(directory);
  await sql`create table kept (n integer)`.execute(database.root);
  fsyncSync.mockClear();
  await sql`insert into kept values (1)`.execute(database.root);
  expect(fsyncSync).toHaveBeenCalled();
  await database.close();
  rmSync(directory, { recursive: true });
});

test('the embedded database reuses the room of dead rows and of its old log', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const directory = mkdtempSync(join(tmpdir(), 'ivf-'));
  const { root, close } = await openEmbedded(directory);
  const megabytes = () =>
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .reduce((sum, { parentPath, name }) => sum + statSync(join(parentPath, name)).size, 0) /
    2 ** 20;
  await sql`create table busy as select 0 as n, repeat('x', 1000) from generate_series(1, 5000)`.execute(
    root,
  );

  /** Each round rewrites 10 MB, and then ten minutes pass. */
  async function sizeAfter(rounds) {
    for (let round = 0; round < rounds; round++) {
      await sql`update busy set n = n + 1; update busy set n = n + 1`.execute(root);
      await vi.advanceTimersByTimeAsync(10 * 60_000);
      await sql`select`.execute(root);
    }
    return megabytes();
  }
  const settled = await sizeAfter(4);
  // It may add one 16 MB file of log. With no upkeep it would add 160 MB.
  expect(await sizeAfter(8)).toBeLessThan(settled + 20);
  await close();
  rmSync(directory, { recursive: true });
});
