import type { FileData } from '@ivf/contract/files';
import { zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Db } from '../../platform/database/database';
import type { CallerWork } from '../../platform/work';

/** From the catalogue, so that a new table is in her download as soon as she may read it. */
async function tablesOfHers(db: Db): Promise<{ name: string; owner: string }[]> {
  const { rows } = await sql<{ name: string; owner: string }>`
    select distinct on (relname) relname as name, attname as owner
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and has_table_privilege(pg_class.oid, 'select')
      and (attname in ('patient_id', 'user_id') or attname = 'id' and relname in ('users', 'patients'))
    order by relname, attname`.execute(db);
  return rows;
}

/** It runs under her own row security, which leaves out whatever is hidden from her. */
export async function packHerData(work: CallerWork): Promise<FileData> {
  const { db, now, caller } = work;
  const files: Record<string, Uint8Array> = {};
  const records: Record<string, object[]> = {};
  for (const { name, owner } of await tablesOfHers(db)) {
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${sql.table(name)} where ${sql.ref(owner)} = ${caller.userId}`.execute(db);
    for (const row of rows) {
      for (const [column, value] of Object.entries(row)) {
        if (!(value instanceof Uint8Array)) continue;
        const extension = (await fileTypeFromBuffer(value))?.ext ?? 'bin';
        const path = `files/${Object.keys(files).length + 1}.${extension}`;
        [files[path], row[column]] = [value, path];
      }
    }
    if (rows.length > 0) records[name] = rows;
  }
  await work.privileged(() =>
    audit(work, { action: 'downloaded her data' }, caller, [caller.userId]),
  );
  const json = Buffer.from(JSON.stringify({ exportedAt: now, records }, null, 2));
  return {
    name: 'my-data.zip',
    type: 'application/zip',
    // Photos and PDFs are compressed already.
    bytes: zipSync({ 'records.json': [json, { level: 6 }], ...files }, { level: 0 }),
  };
}
