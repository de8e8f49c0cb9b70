import { dismissNotification, listNotifications } from '@ivf/contract/notifications';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { notificationSchema } from './tables';

export const notifications: Feature = {
  migrations: [notificationSchema],
  routes: [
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
