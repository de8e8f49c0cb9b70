import { fold } from '@ivf/domain/fold';
import { type RawBuilder, sql } from 'kysely';

/** Whether a row of `patients` has every word of the query in her name, email or record number. */
export function matches(query: string): RawBuilder<boolean> {
  const words = fold(query).split(/[ ,]+/);
  return sql`(${sql.join(
    words.map((word) => sql`strpos(search_text, ${word}) > 0`),
    sql` and `,
  )})`;
}
