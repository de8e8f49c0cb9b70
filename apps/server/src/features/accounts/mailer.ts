import { addMinutes } from '@ivf/domain/time/instants';
import type { Services } from '../../platform/feature';
import { publicUrl } from '../../platform/settings';
import type { Work } from '../../platform/work';

const RETRY_MIN = 5;

export interface Mailer {
  /** Whether the relay took it. If not, it stays in the outbox and is tried again. */
  sendInvite: (email: string, code: string) => Promise<boolean>;
}

/** In the invite's own transaction, so that no invite is left without its mail. */
export async function queueInviteMail(
  { db, now }: Work,
  userId: string,
  email: string,
  code: string,
): Promise<void> {
  const mail = { email, code, dueAt: addMinutes(now, RETRY_MIN), sentAt: null };
  await db
    .insertInto('mailOutbox')
    .values({ userId, ...mail })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(mail))
    .execute();
}

export function mailerOf({ relay, settings, database, clock }: Services): Mailer {
  return {
    async sendInvite(email, code) {
      if (!relay) return false;
      const link = `${publicUrl(settings)}/invite?code=${code}`;
      const text = `Your clinic has invited you to its app.\n\nOpen ${link}\nor enter this code: ${code}\n\nIt works once, within 7 days of the invite.\n`;
      try {
        await relay({ to: email, subject: 'Your invite code', text });
      } catch {
        return false;
      }
      await database.root
        .updateTable('mailOutbox')
        .set({ code: null, dueAt: null, sentAt: clock() })
        .where((row) => row.and({ email, code }))
        .where('dueAt', 'is not', null)
        .execute();
      return true;
    },
  };
}

/** Moving `dueAt` claims a mail for this node, with no transaction held while the relay answers. */
export async function retryInviteMail(services: Services): Promise<boolean> {
  const [{ root }, now] = [services.database, services.clock()];
  if (!services.relay) return false;
  const due = root
    .selectFrom('mailOutbox')
    .innerJoin('invites', 'invites.userId', 'mailOutbox.userId')
    .select('mailOutbox.userId')
    .where('dueAt', '<=', now)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now)
    .limit(1)
    .forUpdate('mailOutbox')
    .skipLocked();
  const mail = await root
    .updateTable('mailOutbox')
    .set({ dueAt: addMinutes(now, RETRY_MIN) })
    .where('userId', '=', due)
    .returningAll()
    .executeTakeFirst();
  return mail?.code ? mailerOf(services).sendInvite(mail.email, mail.code) : false;
}
