import type { Ending, Trigger } from '@ivf/domain/triggers/records';
import type { JSONColumnType } from 'kysely';
import {
  IS_AT_HOME,
  IS_CLINICIAN,
  IS_STAFF,
  OF_PATIENT,
  protect,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    triggers: Omit<Trigger, 'ending'> & OfPatient & { ending: JSONColumnType<Ending[]> };
  }
}

export const triggerSchema: Migration = {
  name: '070-triggers',
  sql: `
    create table triggers (
      cycle_id uuid primary key references cycles on delete cascade,
      ${OF_PATIENT},
      scheduled_at timestamptz not null,
      retrieval_at timestamptz not null,
      medication_ids text[] not null,
      event_id uuid not null references events on delete cascade,
      ending jsonb not null
    );
    create index on triggers (patient_id);
    create index on triggers (event_id);
    create index on triggers (clinic_id, scheduled_at, cycle_id);
    ${protect('triggers', { select: `${IS_STAFF} or ${IS_AT_HOME}`, insert: IS_CLINICIAN, update: IS_CLINICIAN, delete: IS_CLINICIAN })}
  `,
};
