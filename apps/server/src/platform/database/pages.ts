import type { Page } from '@ivf/contract/lists';
import type { z } from 'zod';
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
