import type { Compilable, CompiledQuery } from 'kysely';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from './database';

/** Stands for a value in a statement that is built before the value is known. */
class Blank {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

export type Blanks<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

/** A value, or the blank that stands for it. */
export type Given<Value> = Value | RawBuilder<Value>;

const BLANKS = new Proxy({}, { get: (_, name: string) => sql`${new Blank(name)}` });

const names = new Map<string, string>();

/** The name under which PostgreSQL keeps the plan of this text, if `statement` made it. */
export function preparedName(text: string): string | undefined {
  return names.get(text);
}

/** For the statements of a busy route: building and planning one costs more than running it. */
export function statement<Values, Row>(
  build: (db: Db, blanks: Blanks<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let built: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    built ??= build(db, BLANKS as Blanks<Values>).compile();
    if (!names.has(built.sql)) names.set(built.sql, `statement_${names.size}`);
    const parameters = built.parameters.map((one) =>
      one instanceof Blank ? values[one.name as keyof Values] : one,
    );
    return (await db.executeQuery<Row>({ ...built, parameters })).rows;
  };
}

/** The blanks of these columns, for a statement that writes them all. */
export function blanksFor<Values, Name extends keyof Values>(
  blanks: Blanks<Values>,
  columns: readonly Name[],
): Pick<Blanks<Values>, Name> {
  const entries = columns.map((column) => [column, blanks[column]]);
  return Object.fromEntries(entries) as Pick<Blanks<Values>, Name>;
}

/** For `=`, in place of `in`, whose text would change with the number of ids. */
export function anyOf(ids: Given<readonly string[]>): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}
