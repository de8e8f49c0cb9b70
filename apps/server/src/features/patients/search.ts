import { fold } from '@ivf/domain/fold';
import { type RawBuilder, sql } from 'kysely';
import { CALLER_CLINIC } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

const TRIGRAM = 3;

// Under row security PostgreSQL will not use this kind of index, so the lookup runs as the owner.
// It gives only ids, whose rows the caller must still be allowed to read.
export const searchSchema: Migration = {
  name: '016-patient-search',
  sql: `
    create function trigrams(words text) returns text[] language sql immutable as
      'select array(select substr(words, n, 3) from generate_series(1, length(words) - 2) n)';
    create index on patients using gin ((trigrams(search_text) || clinic_id::text)) with (fastupdate = off);
    create function patients_like(word text) returns uuid[]
      language plpgsql stable security definer set search_path from current as $$ begin
        return array(select id from patients
          where trigrams(search_text) || clinic_id::text @> (trigrams(word) || ${CALLER_CLINIC}::text));
      end $$;
  `,
};

/** Whether a row of `patients` has every word of the query in her name, email or record number. */
export function matches(query: string): RawBuilder<boolean> {
  const words = fold(query).split(/[ ,]+/);
  const longest = words.reduce((best, word) => (word.length > best.length ? word : best));
  const tests = words.map((word) => sql`strpos(search_text, ${word}) > 0`);
  if (longest.length >= TRIGRAM)
    tests.push(sql`id = any ((select patients_like(${longest}))::uuid[])`);
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** `recordKey`, as the index on patients has it. */
export const RECORD_KEY = sql<string>`ltrim(lower(record_number), '0')`;
