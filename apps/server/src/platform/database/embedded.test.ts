import { fsyncSync, mkdtempSync, rmSync } from 'node:fs';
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
