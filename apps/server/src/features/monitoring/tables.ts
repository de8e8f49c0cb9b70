import type { Finding, FindingKind, Measurement } from '@ivf/domain/monitoring/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import { IS_STAFF, OF_PATIENT, protect } from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';
import { SEES_RESULTS } from '../partners/tables';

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

export const monitoringSchema: Migration = {
  name: '080-monitoring',
  sql: `
    create table measurements (
      id uuid primary key default gen_random_uuid(),
      ${OF_PATIENT},
      cycle_id uuid not null references cycles on delete cascade,
      date date not null,
      kind text not null,
      finding jsonb not null,
      author_id uuid not null references users,
      recorded_at timestamptz not null,
      held boolean not null,
      replaced_at timestamptz
    );
    create index on measurements (patient_id, date);
    create index on measurements (cycle_id);
    create index on measurements (author_id);
    create unique index on measurements (cycle_id, date, kind) where replaced_at is null;
    ${protect('measurements', { select: `${IS_STAFF} or (${SEES_RESULTS} and not held)`, insert: IS_STAFF, update: IS_STAFF })}
  `,
};
