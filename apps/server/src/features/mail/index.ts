import type { Instant } from '@ivf/domain/time/instants';
import { protect } from '../../platform/database/row-security';
import type { Feature } from '../../platform/feature';
import { sendDueMail } from './delivery';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Only what waits to be sent: a mail can hold a code, so it is deleted once sent or expired. */
    mailOutbox: {
      id: string;
      userId: string;
      topic: string;
      subject: string;
      text: string;
      attempts: number;
      dueAt: Instant;
      expiresAt: Instant;
    };
  }
}

export const mail: Feature = {
  migrations: [
    {
      name: '011-mail',
      sql: `
        create table mail_outbox (
          id uuid primary key,
          user_id uuid not null references users on delete cascade,
          topic text not null,
          subject text not null,
          text text not null,
          attempts integer not null,
          due_at timestamptz not null,
          expires_at timestamptz not null,
          unique (user_id, topic)
        );
        create index on mail_outbox (due_at);
        create index on mail_outbox (expires_at);
        ${protect('mail_outbox', {})}`,
    },
  ],
  sweeps: [sendDueMail],
};
