import type { SentChange, Update, VisitChange } from '@ivf/domain/updates/records';
import type { JSONColumnType } from 'kysely';
import {
  CALLER_CLINIC,
  CALLER_ID,
  IS_CLINICIAN,
  IS_HERS,
  IS_STAFF,
  OF_PATIENT,
  protect,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    updates: Omit<Update, 'changes' | 'visits'> &
      OfPatient & {
        changes: JSONColumnType<SentChange[]>;
        visits: JSONColumnType<VisitChange[]>;
        /** The first revision of her plan that holds it. */
        revision: number;
        /** It was published as the day's update, and does not merely follow from an edit. */
        afternoon: boolean;
        recordedByName: string | null;
      };
  }
}

export const updateSchema: Migration = {
  name: '081-updates',
  sql: `
    create table updates (
      id uuid primary key,
      ${OF_PATIENT},
      revision integer not null,
      afternoon boolean not null,
      published_at timestamptz not null,
      author_name text not null,
      changes jsonb not null,
      visits jsonb not null,
      message text,
      closed_as text,
      closed_at timestamptz,
      recorded_by_name text,
      unique (patient_id, revision)
    );
    create index on updates (patient_id, revision) where closed_as is null;
    ${protect('updates', {
      select: `${IS_STAFF} or ${IS_HERS}`,
      update: `${IS_CLINICIAN} or ${IS_HERS}`,
    })}

    create policy may_log_by_phone on dose_logs for insert with check (
      clinic_id = ${CALLER_CLINIC} and ${IS_CLINICIAN} and author_id = ${CALLER_ID} and 'by_phone' = any (flags)
    );
  `,
};
