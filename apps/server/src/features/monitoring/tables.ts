import type { Finding, FindingKind, Measurement } from '@ivf/domain/monitoring/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import { IS_HERS, IS_STAFF, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    measurements: Omit<Measurement, 'id' | 'finding'> &
      OfPatient & {
        id: Generated<string>;
        kind: FindingKind;
        finding: JSONColumnType<Finding>;
        authorId: string;
        /** A corrected value stays in the record. */
        replacedAt: Instant | null;
      };
  }
}

// A pregnancy test is news that a person gives, so her own session cannot read it.
const READERS = `${IS_STAFF} or (${IS_HERS} and kind <> 'hcg')`;

export const monitoringSchema: Migration = {
  name: '080-monitoring',
  sql: `
    alter table clinics add column lab_units text not null default 'conventional';

    create table measurements (
      id uuid primary key default gen_random_uuid(),
      clinic_id uuid not null,
      patient_id uuid not null references patients on delete cascade,
      cycle_id uuid not null references cycles on delete cascade,
      date date not null,
      kind text not null,
      finding jsonb not null,
      author_id uuid not null references users,
      recorded_at timestamptz not null,
      replaced_at timestamptz
    );
    create index on measurements (patient_id, date);
    create unique index on measurements (cycle_id, date, kind) where replaced_at is null;
    ${protect('measurements', { select: READERS, insert: IS_STAFF, update: IS_STAFF })}
  `,
};
