import { sendTestNotice } from '@ivf/contract/devices';
import { dismissNotification, listNotifications } from '@ivf/contract/notifications';
import { discreetText } from '@ivf/domain/notices/records';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { readExpoReceipts, sendExpoPushes, sendWebPushes } from './delivery';
import { notify } from './notify';
import { notificationSchema } from './tables';

export const notifications: Feature = {
  migrations: [notificationSchema],
  sweeps: [sendExpoPushes, sendWebPushes, readExpoReceipts],
  routes: [
    handle(sendTestNotice, (work) => {
      const text = { en: discreetText.en.test, es: discreetText.es.test };
      notify(work, [work.caller.userId], { kind: 'test', text, link: '/profile' });
      return Promise.resolve(undefined);
    }),
    handle(listNotifications, async ({ db, caller }, { query: { limit, cursor, pinned } }) => {
      const rows = await db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', caller.userId)
        .where('seq', '<', readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
        .$if(!!pinned, (all) => all.where(sql<boolean>`pinned and dismissed_at is null`))
        .orderBy('seq', 'desc')
        .limit(limit + 1)
        .execute();
      return toPage(rows, limit, ({ seq }) => seq);
    }),

    handle(dismissNotification, async ({ db, now }, { params }) => {
      await db
        .updateTable('notifications')
        .set({ dismissedAt: now })
        .where('id', '=', params.id)
        .returning('id')
        .executeTakeFirstOrThrow(missing);
      return undefined;
    }),
  ],
};
