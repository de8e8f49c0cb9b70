import type { Update } from '@ivf/domain/updates/records';
import type { Db } from '../../platform/database/database';
import { gather, type Rows } from '../../platform/database/gather';
import { anyOf, type Blanks, type Given } from '../../platform/database/statements';

/** The updates that these patients have not confirmed, oldest first. */
export function selectWaiting(db: Db, patientIds: Given<string[]>): Rows<Update> {
  return db
    .selectFrom('updates')
    .selectAll()
    .where('patientId', '=', anyOf(patientIds))
    .where('closedAs', 'is', null)
    .orderBy('revision');
}

const readWaiting = gather((db, { ids }: Blanks<{ ids: string[] }>) => ({
  waiting: selectWaiting(db, ids),
}));

/** Stores what `revise` makes of each update that waits for her. Gives them as they were. Her row must be locked. */
export async function reviseWaiting(
  db: Db,
  patientId: string,
  revise: (update: Update) => Update,
): Promise<Update[]> {
  const { waiting } = await readWaiting(db, { ids: [patientId] });
  const revised = waiting.map(revise).filter((update) => !waiting.includes(update));
  await Promise.all(
    revised.map(({ id, changes, visits, closedAs, closedAt }) =>
      db
        .updateTable('updates')
        .set({
          changes: JSON.stringify(changes),
          visits: JSON.stringify(visits),
          closedAs,
          closedAt,
        })
        .where('id', '=', id)
        .execute(),
    ),
  );
  return waiting;
}
