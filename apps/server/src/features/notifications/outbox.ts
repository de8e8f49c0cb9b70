import type { Notification } from '@ivf/contract/notifications';
import { discreetText } from '@ivf/domain/notices/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { Work } from '../../platform/work';
import type { Recipient } from './recipients';

export interface Posting {
  to: Recipient;
  notification: Omit<Notification, 'createdAt' | 'dismissedAt'> & { aboutId?: string };
  /** Those of her devices to push it to, and between which moments. */
  devices: Recipient['devices'];
  dueAt: Instant;
  expiresAt: Instant;
}

/** Stores notifications, tells their sockets and queues their pushes, in two statements however many. */
export async function post({ db, now, announce }: Work, postings: Posting[]): Promise<void> {
  if (postings.length === 0) return;
  await db
    .insertInto('notifications')
    .values(
      postings.map(({ to, notification }) => ({
        ...notification,
        userId: to.id,
        clinicId: to.clinicId,
        createdAt: now,
      })),
    )
    .execute();
  for (const { to, notification } of postings) {
    announce({ userId: to.id }, { type: 'notification', notificationId: notification.id });
  }

  const pushes = postings.flatMap(
    ({ to, notification: { id, kind, link, title, body }, devices, dueAt, expiresAt }) =>
      devices.map(({ sessionId, service }) => {
        // Web Push is encrypted from end to end. Expo, Apple and Google can read what passes through them.
        const words =
          service === 'web' && !to.hideNames ? { title, body } : discreetText[to.language][kind];
        const content = JSON.stringify({ id, kind, link, ...words });
        return { notificationId: id, sessionId, service, content, dueAt, expiresAt };
      }),
  );
  if (pushes.length > 0) await db.insertInto('pushes').values(pushes).execute();
}
