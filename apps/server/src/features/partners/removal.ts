import type { Work } from '../../platform/work';
import { endSessionsOf } from '../accounts/sessions';

/** As the system. Neither their password, their code nor their phone opens her plan again. */
export async function shutOut(work: Work, partnerId: string): Promise<void> {
  for (const table of ['invites', 'credentials', 'passwordResets', 'notifications'] as const) {
    await work.db.deleteFrom(table).where('userId', '=', partnerId).execute();
  }
  await endSessionsOf(work, partnerId);
}

/** As the system. The user stays, so that the audit trail can still name them. */
export async function removePartners(
  work: Work,
  which: { patientId: string; id?: string },
): Promise<number> {
  const { db, now } = work;
  const removed = await db
    .deleteFrom('partners')
    .where((row) => row.and(which))
    .returning('id')
    .execute();
  for (const { id } of removed) {
    await db.updateTable('users').set({ deactivatedAt: now }).where('id', '=', id).execute();
    await shutOut(work, id);
  }
  return removed.length;
}
