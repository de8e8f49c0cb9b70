import type { Db } from './database';

/** Revisions and sequence numbers mean something only within one epoch. A restore starts a new one. */
export async function readEpoch(db: Db): Promise<string> {
  return (await db.selectFrom('epoch').select('id').executeTakeFirstOrThrow()).id;
}
