import { nextRound, type Responder } from '@ivf/domain/status/paging';
import type { Instant } from '@ivf/domain/time/instants';
import type { StatusDb } from '../status/database';

export interface Page<Person> {
  alertId: string;
  clinicId: string;
  to: Person[];
}

/**
 * Moves each due page on by one round, and says whom to tell in the same transaction.
 * `cliniciansOf` gives a clinic's active nurses and doctors, so one who has left is passed over.
 */
export async function takeDuePages<Person extends { id: string }>(
  db: StatusDb,
  cliniciansOf: (clinicId: string) => Promise<Person[]>,
  now: Instant,
  limit: number,
): Promise<Page<Person>[]> {
  const due = await db
    .selectFrom('alerts')
    .select(['id', 'clinicId', 'paged'])
    .where('pageDueAt', '<=', now)
    .orderBy('pageDueAt')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();

  const clinics = [...new Set(due.map(({ clinicId }) => clinicId))];
  const pages = await Promise.all(
    clinics.map(async (clinicId) => {
      const clinicians = await withPositions(db, clinicId, await cliniciansOf(clinicId));
      const theirs = due.filter((alert) => alert.clinicId === clinicId);
      return Promise.all(
        theirs.map(async ({ id, paged }) => {
          const { to, nextAt } = nextRound(clinicians, paged, now);
          const everPaged = [...new Set([...paged, ...to.map((person) => person.id)])];
          await db
            .updateTable('alerts')
            .set({ paged: everPaged, pageDueAt: nextAt })
            .where('id', '=', id)
            .execute();
          return { alertId: id, clinicId, to };
        }),
      );
    }),
  );
  return pages.flat();
}

export async function withPositions<Person extends { id: string }>(
  db: StatusDb,
  clinicId: string,
  clinicians: readonly Person[],
): Promise<(Person & Responder)[]> {
  const list = await db.selectFrom('onCall').selectAll().where('clinicId', '=', clinicId).execute();
  return clinicians.map((person) => ({
    ...person,
    position: list.find(({ userId }) => userId === person.id)?.position ?? null,
  }));
}

export async function storeOnCall(
  db: StatusDb,
  clinicId: string,
  userIds: readonly string[],
): Promise<void> {
  // Two people saving at once would otherwise each keep a part of the other's list.
  await db.selectFrom('clinics').select('id').where('id', '=', clinicId).forNoKeyUpdate().execute();
  await db.deleteFrom('onCall').where('clinicId', '=', clinicId).execute();
  if (userIds.length === 0) return;
  await db
    .insertInto('onCall')
    .values(userIds.map((userId, position) => ({ clinicId, userId, position })))
    .execute();
}
