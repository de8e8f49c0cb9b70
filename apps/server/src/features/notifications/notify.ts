import { randomUUID } from 'node:crypto';
import type { NoticeKind, NoticeText } from '@ivf/domain/notices/records';
import type { Catalogue } from '@ivf/domain/wording';
import type { Work } from '../../platform/work';

export interface Notice {
  kind: NoticeKind;
  /** In each language, or in the one that every recipient reads. */
  text: Catalogue<NoticeText> | NoticeText;
  /** The path of the screen that a tap opens. */
  link: string;
  /** It stays on her Today until she dismisses it. */
  pinned?: boolean;
}

/** Stores a notice for each user in the transaction of its cause, and tells their sockets and devices. */
export function notify(
  work: Work,
  userIds: string[],
  { text, pinned = false, ...notice }: Notice,
): void {
  if (userIds.length === 0) return;
  work.beforeCommit(async () => {
    const users = await work.db
      .selectFrom('users')
      .selectAll()
      .where('id', 'in', userIds)
      .execute();
    for (const { id: userId, clinicId, language } of users) {
      const id = randomUUID();
      const words = 'title' in text ? text : text[language];
      await work.db
        .insertInto('notifications')
        .values({ id, clinicId, userId, ...notice, ...words, pinned, createdAt: work.now })
        .execute();
      await work.announce({ userId }, { type: 'notification', notificationId: id });
    }
  });
}
