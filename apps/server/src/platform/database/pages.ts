import type { Page } from '@ivf/contract/lists';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { invalidField } from '../refusal';

/** The sort key of the last row of the page before, if there was one. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'Give the `next` of the page before');
  }
}

/** `rows` is fetched with a limit of one more than `limit`, which tells whether a page follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

type Column<From extends string, Row> = (keyof Row & string) | `${From}.${keyof Row & string}`;

/** One page of these rows, found by its index at any depth. `sortBy` gives each column with what a cursor may hold for it. */
export async function readPage<Db, From extends keyof Db & string, Row>(
  rows: SelectQueryBuilder<Db, From, Row>,
  { limit, cursor }: { limit: number; cursor?: string },
  sortBy: Partial<Record<Column<From, Row>, z.ZodType>>,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const names = Object.keys(sortBy);
  const columns = names.map((name) => sql.ref(name));
  const last = readCursor(cursor, z.tuple(Object.values(sortBy) as [z.ZodType]));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), rows);
  if (last) {
    const beyond = direction === 'asc' ? '>' : '<';
    page = page.where(sql`(${sql.join(columns)})`, beyond, sql`(${sql.join(last)})`);
  }
  return toPage(await page.limit(limit + 1).execute(), limit, (row) =>
    names.map((name) => row[name.replace(/.*\./, '') as keyof Row]),
  );
}
