import type { Update } from '@ivf/domain/updates/records';
import type { Db } from '../../platform/database/database';

/** The updates that these patients have not confirmed, oldest first. */
export function waitingUpdates(
  db: Db,
  patientIds: readonly string[],
): Promise<(Update & { patientId: string })[]> {
  if (patientIds.length === 0) return Promise.resolve([]);
  return db
    .selectFrom('updates')
    .selectAll()
    .where('patientId', 'in', patientIds)
    .where('closedAs', 'is', null)
    .orderBy('revision')
    .execute();
}

/** Stores what `revise` makes of each update that waits for her. Her row must be locked. */
export async function reviseWaiting(
  db: Db,
  patientId: string,
  revise: (update: Update) => Update,
): Promise<void> {
  const waiting: Update[] = await waitingUpdates(db, [patientId]);
  const revised = waiting.map(revise).filter((update) => !waiting.includes(update));
  await Promise.all(
    revised.map(({ id, changes, closedAs, closedAt }) =>
      db
        .updateTable('updates')
        .set({ changes: JSON.stringify(changes), closedAs, closedAt })
        .where('id', '=', id)
        .execute(),
    ),
  );
}
