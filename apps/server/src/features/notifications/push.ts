import { randomUUID } from 'node:crypto';
import type { Work } from '../../platform/work';

export interface PushSender {
  send: (userId: string, title: string, body: string) => Promise<void>;
}

/** Stores the notice in the same transaction as its cause, and tells the user's open sockets. */
export function outboxPush({ db, now, announce }: Work, clinicId: string): PushSender {
  return {
    async send(userId, title, body) {
      const id = randomUUID();
      await db
        .insertInto('notifications')
        .values({ id, clinicId, userId, title, body, createdAt: now })
        .execute();
      await announce({ userId }, { type: 'notification', notificationId: id });
    },
  };
}
