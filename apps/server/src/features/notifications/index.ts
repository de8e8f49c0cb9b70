import { dismissNotification, listNotifications } from '@ivf/contract/notifications';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import { CALLER_ID, IS_STAFF, protect } from '../../platform/database/row-security';
import { type Feature, handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: {
      id: string;
      seq: Generated<number>;
      clinicId: string;
      userId: string;
      title: string;
      body: string;
      createdAt: Instant;
      dismissedAt: Instant | null;
    };
  }
}

const OWN = `user_id = ${CALLER_ID}`;

export const notifications: Feature = {
  migrations: [
    {
      name: '040-notifications',
      sql: `
        create table notifications (
          id uuid primary key,
          seq bigint generated always as identity,
          clinic_id uuid not null,
          user_id uuid not null references users on delete cascade,
          title text not null,
          body text not null,
          created_at timestamptz not null,
          dismissed_at timestamptz
        );
        create index on notifications (user_id, seq);
        ${protect('notifications', { select: OWN, update: OWN, insert: IS_STAFF })}`,
    },
  ],
  routes: [
    handle(listNotifications, async ({ db, caller }, { query: { limit, cursor } }) => {
      const rows = await db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', caller.userId)
        .where('seq', '<', readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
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
