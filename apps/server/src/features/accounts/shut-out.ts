import type { Work } from '../../platform/work';
import { removePartners } from '../partners/removal';
import { endSessionsOf } from './sessions';

/** As the system. Leaves nobody a way into a patient's account but a new invite. Her record stays. */
export async function shutOut(work: Work, id: string): Promise<void> {
  const { db } = work;
  // Neither a sign-in nor a new cycle can slip in.
  await db.selectFrom('patients').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const ways = [
    'credentials',
    'invites',
    'passwordResets',
    'knownAddresses',
    'mailOutbox',
  ] as const;
  for (const table of ways) await db.deleteFrom(table).where('userId', '=', id).execute();
  await endSessionsOf(work, id);
  await removePartners(work, { patientId: id });
}
