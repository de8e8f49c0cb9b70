import type { Instant } from '@ivf/domain/time/instants';
import { protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    /** When her reminders next need a look. What they are follows from her plan. */
    reminderClocks: { patientId: string; dueAt: Instant | null };
    /** Those that have fired and are still of use, so that none fires twice. */
    firedReminders: { userId: string; key: string; notificationId: string; until: Instant };
  }
}

export const reminderSchema: Migration = {
  name: '061-reminders',
  sql: `
    create table reminder_clocks (
      patient_id uuid primary key references patients on delete cascade,
      due_at timestamptz
    );
    create index on reminder_clocks (due_at) where due_at is not null;
    ${protect('reminder_clocks', {})}

    create table fired_reminders (
      user_id uuid not null references users on delete cascade,
      key text not null,
      notification_id uuid not null,
      until timestamptz not null,
      primary key (user_id, key)
    );
    ${protect('fired_reminders', {})}`,
};
