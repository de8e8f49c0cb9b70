import { toInstant } from '@ivf/domain/time/instants';
import { type Expression, type Selectable, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from './database';
import { type Blanks, type Given, statement } from './statements';
import type { OfPatient, Tables } from './tables';

type Row = Record<string, unknown>;
type Parts = Record<string, Expression<object>>;

/** A select that can be gathered with others, or run alone. */
export type Rows<Found> = Expression<Found> & { execute: () => Promise<Found[]> };

export type Gathered<P extends Parts> = {
  [Name in keyof P]: P[Name] extends Expression<infer Found> ? Found[] : never;
};

/** JSON has no type for an instant, so the column's name has to tell. */
export const INSTANT_COLUMN = /(^|_)(at|until)$/;
const DATE_LENGTH = 10;

function asRecords(rows: Row[]): Row[] {
  const columns = Object.keys(rows[0] ?? {}).map((column) => ({
    column,
    field: column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
    timed: INSTANT_COLUMN.test(column),
  }));
  return rows.map((row) => {
    const record: Row = {};
    for (const { column, field, timed } of columns) {
      const value = row[column];
      const isInstant = timed && typeof value === 'string' && value.length > DATE_LENGTH;
      record[field] = isInstant ? toInstant(value) : value;
    }
    return record;
  });
}

/** Many reads as one prepared statement, since a round trip costs more than most of them do. */
export function gather<Values, P extends Parts>(
  parts: (db: Db, blanks: Blanks<Values>) => P,
): (db: Db, values: Values) => Promise<Gathered<P>> {
  const read = statement((db, blanks: Blanks<Values>) =>
    db.selectNoFrom(
      Object.entries(parts(db, blanks)).map(([name, part]) => jsonArrayFrom(part).as(name)),
    ),
  );
  return async (db, values) => {
    const [found = {}] = (await read(db, values)) as Record<string, Row[]>[];
    const entries = Object.entries(found).map(([name, rows]) => [name, asRecords(rows)]);
    return Object.fromEntries(entries) as Gathered<P>;
  };
}

type HerTable = {
  [Table in keyof Tables]: Tables[Table] extends OfPatient ? Table : never;
}[keyof Tables];

/** A part to gather: all her rows of one table. */
export function herRows<Table extends HerTable>(
  table: Table,
  patientId: Given<string>,
  order: keyof Tables[Table] & string,
): Expression<Selectable<Tables[Table]>> {
  return sql`(select * from ${sql.table(table)} where patient_id = ${patientId} order by ${sql.ref(order)})`;
}
