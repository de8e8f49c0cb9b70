import type { Medication, Order, Schedule } from '@ivf/domain/orders/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import type { JSONColumnType } from 'kysely';
import { IS_CLINICIAN, IS_STAFF, OF_PATIENT, protect } from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';
import { OF_CYCLE, PLAN_ACCESS } from '../plans/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    medications: Omit<Medication, 'schedule' | 'concentration'> &
      OfPatient & {
        schedule: JSONColumnType<Schedule>;
        concentration: JSONColumnType<Order['concentration'], string | null, string | null>;
        /** When an order with no end next needs more doses. */
        topUpAt: Instant | null;
      };
    medicationVersions: OfPatient & {
      medicationId: string;
      version: number;
      prescribed: JSONColumnType<Order>;
      effectiveFrom: PlainDate;
      authorId: string;
      createdAt: Instant;
    };
  }
}

export const medicationSchema: Migration = {
  name: '021-medications',
  sql: `
    create table medications (${OF_CYCLE},
      version integer not null,
      name text not null,
      rxcui text,
      unit text not null,
      route text not null,
      method text,
      concentration jsonb,
      schedule jsonb not null,
      window_min integer not null,
      critical boolean not null,
      call_today boolean not null,
      instructions text,
      if_missed text,
      status text not null,
      stopped_at timestamptz,
      stop_reason text,
      top_up_at timestamptz
    );
    create index on medications (patient_id);
    create index on medications (cycle_id);
    create index on medications (top_up_at) where top_up_at is not null;
    ${protect('medications', PLAN_ACCESS)}

    create table medication_versions (${OF_PATIENT},
      medication_id uuid not null references medications on delete cascade,
      version integer not null,
      prescribed jsonb not null,
      effective_from date not null,
      author_id uuid not null references users,
      created_at timestamptz not null,
      primary key (medication_id, version)
    );
    create index on medication_versions (patient_id);
    create index on medication_versions (author_id);
    ${protect('medication_versions', { select: IS_STAFF, insert: IS_CLINICIAN })}
  `,
};
