import type { Notification } from '@ivf/contract/notifications';
import type { PushAddress } from '@ivf/contract/devices';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import { CALLER_ID, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';
import type { PushContent } from '../../platform/push/sender';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: Notification & {
      seq: Generated<number>;
      clinicId: string;
      userId: string;
      aboutId: string | null;
    };
    /** A notification on its way to one device. The row goes once it has arrived or expired. */
    pushes: {
      id: Generated<number>;
      notificationId: string;
      sessionId: string;
      service: PushAddress['service'];
      content: JSONColumnType<PushContent>;
      /** When to try it, or once it has a ticket, when to ask what became of it. */
      dueAt: Instant;
      expiresAt: Instant;
      ticket: string | null;
    };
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
      about_id uuid references patients on delete cascade,
      kind text not null,
      title text not null,
      body text not null,
      link text not null,
      created_at timestamptz not null,
      pinned boolean not null,
      dismissed_at timestamptz
    );
    create index on notifications (about_id) where about_id is not null;
    create index on notifications (user_id, seq);
    create index on notifications (user_id, seq) where pinned and dismissed_at is null;
    ${protect('notifications', { select: OWN, update: OWN })}

    create table pushes (
      id bigint generated always as identity primary key,
      notification_id uuid not null references notifications on delete cascade,
      session_id uuid not null references devices on delete cascade,
      service text not null,
      content jsonb not null,
      due_at timestamptz not null,
      expires_at timestamptz not null,
      ticket text
    );
    create index on pushes (service, due_at);
    create index on pushes (notification_id);
    create index on pushes (session_id);
    ${protect('pushes', {})}`,
};
