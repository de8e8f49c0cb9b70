import { toInstant } from '@ivf/domain/time/instants';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  /** Acts as the tables' owner, whom row security does not bind. */
  root: Db;
  /** `onGap` means that notifications may have been lost. */
  listen: (
    channel: string,
    onPayload: (payload: string) => void,
    onGap: () => void,
  ) => Promise<void>;
  close: () => Promise<void>;
}

/** The database cannot be reached, as against a query that is at fault. */
export class DatabaseLost extends Error {
  override name = 'DatabaseLost';

  constructor(options: ErrorOptions) {
    super('The connection to the database was lost.', options);
  }
}

/** By type id. Both databases then give dates as text, instants in UTC, and plain numbers. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  20: Number,
  1700: Number,
  1082: (text) => text,
  1184: toInstant,
};

export function queryBuilder(pool: PostgresPool): Db {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
