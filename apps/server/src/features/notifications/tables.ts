import type { Notification } from '@ivf/contract/notifications';
import type { Generated } from 'kysely';
import { CALLER_ID, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: Notification & { seq: Generated<number>; clinicId: string; userId: string };
  }
}

const OWN = `user_id = ${CALLER_ID}`;

export const notificationSchema: Migration = {
  name: '040-notifications',
  sql: `
    create table notifications (
      id uuid primary key,
      seq bigint generated always as identity,
      clinic_id uuid not null,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      title text not null,
      body text not null,
      link text not null,
      created_at timestamptz not null,
      pinned boolean not null,
      dismissed_at timestamptz
    );
    create index on notifications (user_id, seq);
    create index on notifications (user_id, seq) where pinned and dismissed_at is null;
    ${protect('notifications', { select: OWN, update: OWN })}`,
};
