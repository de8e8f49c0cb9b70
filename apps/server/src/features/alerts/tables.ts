import type { Grounds } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated } from 'kysely';
import { IS_CLINICIAN, IS_STAFF, OF_PATIENT, protect } from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    alerts: Grounds &
      OfPatient & {
        id: Generated<string>;
        /** Those that page are 0, other reds 1 and ambers 2. */
        rank: number;
        version: Generated<number>;
        openedAt: Instant;
        claimedBy: string | null;
        claimedByName: string | null;
        firstClaimedAt: Instant | null;
        /** Who has been paged, by id and by name. */
        paged: Generated<string[]>;
        pagedNames: Generated<string[]>;
        /** When the next round of paging goes out. */
        pageDueAt: Instant | null;
        closedAt: Instant | null;
        resolvedBy: string | null;
        resolvedByName: string | null;
        note: string | null;
      };
    onCall: { clinicId: string; userId: string; position: number };
  }
}

export const alertSchema: Migration = {
  name: '031-alerts',
  sql: `
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      ${OF_PATIENT},
      kind text not null,
      level text not null,
      reasons text[] not null,
      causes text[] not null,
      rank smallint not null,
      version integer not null default 1,
      opened_at timestamptz not null,
      claimed_by uuid references users,
      claimed_by_name text,
      first_claimed_at timestamptz,
      paged text[] not null default '{}',
      paged_names text[] not null default '{}',
      page_due_at timestamptz,
      closed_at timestamptz,
      resolved_by uuid references users,
      resolved_by_name text,
      note text
    );
    create unique index on alerts (patient_id, kind) where closed_at is null;
    create index on alerts (clinic_id, rank, opened_at, id) where closed_at is null;
    create index on alerts (clinic_id, closed_at, id) where closed_at is not null;
    create index on alerts (patient_id, closed_at, id);
    create index on alerts (page_due_at) where page_due_at is not null;
    create index on alerts (claimed_by) where claimed_by is not null;
    create index on alerts (resolved_by) where resolved_by is not null;
    ${protect('alerts', { select: IS_STAFF, update: IS_CLINICIAN })}

    create table on_call (
      user_id uuid primary key references users on delete cascade,
      clinic_id uuid not null,
      position integer not null
    );
    create index on users (clinic_id) where role in ('nurse', 'doctor');
    ${protect('on_call', { select: IS_STAFF })}
  `,
};
