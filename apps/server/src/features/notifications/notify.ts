import { randomUUID } from 'node:crypto';
import { isPressing, type NoticeKind, type NoticeText } from '@ivf/domain/notices/records';
import { afterQuietHours } from '@ivf/domain/reminders/quiet-hours';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Catalogue } from '@ivf/domain/wording';
import type { Work } from '../../platform/work';
import { post } from './outbox';
import { readRecipients } from './recipients';

export interface Notice {
  kind: NoticeKind;
  /** In each language, or in the one that every recipient reads. */
  text: Catalogue<NoticeText> | NoticeText;
  /** The path of the screen that a tap opens. */
  link: string;
  /** It stays on her Today until she dismisses it. */
  pinned?: boolean;
  /** The patient whom a notice to someone else names. It is erased with her. */
  aboutId?: string;
}

/** Stores a notice for each user in the transaction of its cause, and tells their sockets and devices. */
export function notify(
  work: Work,
  userIds: string[],
  { text, pinned = false, ...notice }: Notice,
): void {
  if (userIds.length === 0) return;
  const pressing = isPressing(notice.kind);
  work.beforeCommit(async () => {
    const postings = (await readRecipients(work.db, userIds)).map((to) => {
      const dueAt = pressing ? work.now : afterQuietHours(work.now, to, to.zone);
      return {
        to,
        notification: {
          id: randomUUID(),
          pinned,
          ...notice,
          ...('title' in text ? text : text[to.language]),
        },
        devices: pressing || to.pushEnabled ? to.devices : [],
        dueAt,
        expiresAt: addMinutes(dueAt, DAY_MIN),
      };
    });
    await post(work, postings);
  });
}
