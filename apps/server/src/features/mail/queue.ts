import { randomUUID } from 'node:crypto';
import { addMinutes, type Instant } from '@ivf/domain/time/instants';
import type { Work } from '../../platform/work';

export interface Mail {
  userId: string;
  /** A newer mail to the same person on the same topic replaces one that is still waiting. */
  topic: string;
  subject: string;
  /** Mail travels unencrypted, so it names no drug, result or message. */
  text: string;
  /** After this it is of no use, and is dropped. */
  expiresAt: Instant;
  /** The caller will `deliver` it once committed, so the sweep leaves it alone for a minute. */
  attended?: boolean;
}

/** In its cause's transaction, as the system. Returns the mail's id. */
export async function queueMail(
  { db, now }: Work,
  { attended = false, ...mail }: Mail,
): Promise<string> {
  const row = {
    ...mail,
    id: randomUUID(),
    attempts: attended ? 1 : 0,
    dueAt: attended ? addMinutes(now, 1) : now,
  };
  await db
    .insertInto('mailOutbox')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'topic']).doUpdateSet(row))
    .execute();
  return row.id;
}

/** Drops a mail that is still waiting and whose cause has gone. As the system. */
export async function cancelMail({ db }: Work, userId: string, topic: string): Promise<void> {
  await db
    .deleteFrom('mailOutbox')
    .where((row) => row.and({ userId, topic }))
    .execute();
}
