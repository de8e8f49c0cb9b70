import { sql } from 'kysely';
import type { Services } from '../../platform/feature';
import { loggable } from '../../platform/faults';

const BATCH = 5;
const LONGEST_WAIT_MIN = 15;

/** Hands a queued mail to the relay, with no transaction open. One that fails stays queued. */
export async function deliver({ relay, database, log }: Services, id: string): Promise<boolean> {
  const mail = await database.root
    .selectFrom('mailOutbox')
    .innerJoin('users', 'users.id', 'mailOutbox.userId')
    .select(['email as to', 'subject', 'text'])
    .where('mailOutbox.id', '=', id)
    .executeTakeFirst();
  if (!relay || !mail) return false;
  try {
    await relay(mail);
  } catch (error) {
    log.warn({ mailId: id, fault: loggable(error) }, 'mail not sent');
    return false;
  }
  await database.root.deleteFrom('mailOutbox').where('id', '=', id).execute();
  return true;
}

/** Moving `dueAt` both claims a mail for this node and sets its next try: 1, 2, 4, 8, 15 minutes. */
export async function sendDueMail(services: Services): Promise<boolean> {
  const { root } = services.database;
  const now = services.clock();
  await root.deleteFrom('mailOutbox').where('expiresAt', '<=', now).execute();
  if (!services.relay) return false;
  const due = root
    .selectFrom('mailOutbox')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  const wait = sql`least(1 << least(attempts, 4), ${LONGEST_WAIT_MIN}) * interval '1 minute'`;
  const claimed = await root
    .updateTable('mailOutbox')
    .set({ attempts: sql`attempts + 1`, dueAt: sql`${now}::timestamptz + ${wait}` })
    .where(sql<boolean>`id = any (array${due})`)
    .returning('id')
    .execute();
  await Promise.all(claimed.map(({ id }) => deliver(services, id)));
  return claimed.length === BATCH;
}
