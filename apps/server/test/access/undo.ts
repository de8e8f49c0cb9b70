import { CompiledQuery } from 'kysely';
import { queryBuilder } from '../../src/platform/database/database';

const NESTED: [RegExp, string[]][] = [
  [/^(begin|start transaction)\b/, ['savepoint request']],
  [/^commit$/, ['release request', 'set local role none']],
  [/^rollback$/, ['rollback to request', 'release request']],
];

/**
 * Runs `task` with the server inside one transaction, which is then rolled back. `task` is given a
 * function that runs one step and takes it back.
 */
export function undoing({ services: { database } }, task) {
  const { root } = database;
  return root
    .withoutPlugins()
    .connection()
    .execute(async (connection) => {
      const run = (text, values = []) => connection.executeQuery(CompiledQuery.raw(text, values));
      async function query(text, values) {
        let result;
        for (const statement of NESTED.find(([form]) => form.test(text))?.[1] ?? [text]) {
          result = await run(statement, values);
        }
        const command = /\w+/.exec(text)[0].toUpperCase();
        return { command, rows: result.rows, rowCount: Number(result.numAffectedRows ?? 0) };
      }
      await run('begin');
      database.root = queryBuilder({ connect: async () => ({ query, release() {} }) });
      try {
        return await task(async (step) => {
          await run('savepoint step');
          return step().finally(() => run('rollback to step; release step'));
        });
      } finally {
        database.root = root;
        await run('rollback');
      }
    });
}
