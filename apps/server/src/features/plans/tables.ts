import type { Dose, DoseLog, Terms } from '@ivf/domain/doses/records';
import type { Medication, Order, Schedule } from '@ivf/domain/orders/records';
import type { ClinicEvent, Cycle, NurseNote } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import {
  CALLER_ID,
  IS_AT_HOME,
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
    cycles: Omit<Cycle, 'anchors'> & {
      clinicId: string;
      anchors: JSONColumnType<Cycle['anchors']>;
    };
    events: Omit<ClinicEvent, 'estimated'> & OfPatient & { estimated: Generated<boolean> };
    notes: NurseNote & OfPatient;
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
    doses: Dose & OfPatient & { history: JSONColumnType<Terms[]> };
    doseLogs: DoseLog & OfPatient & { seq: Generated<number> };
  }
}

const OF_CYCLE = `
  id uuid primary key, ${OF_PATIENT},
  cycle_id uuid not null references cycles on delete cascade`;
const READERS = `${IS_STAFF} or ${IS_AT_HOME}`;
const PLAN_ACCESS = { select: READERS, insert: IS_CLINICIAN, update: IS_CLINICIAN };

export const planSchema: Migration = {
  name: '020-plans',
  sql: `
    create table cycles (
      id uuid primary key, ${OF_PATIENT},
      name text not null,
      start_date date not null,
      closed_as text,
      closed_at timestamptz,
      anchors jsonb not null,
      follows_cycle_id uuid references cycles on delete set null
    );
    create index on cycles (patient_id);
    create index on cycles (follows_cycle_id) where follows_cycle_id is not null;
    ${protect('cycles', PLAN_ACCESS)}

    create table events (${OF_CYCLE},
      kind text not null,
      title text not null,
      at timestamptz not null,
      location text,
      instructions text,
      preparation text,
      status text not null,
      estimated boolean not null default false
    );
    create index on events (patient_id, at);
    create index on events (cycle_id);
    ${protect('events', PLAN_ACCESS)}

    create table notes (${OF_CYCLE},
      author_id uuid not null references users,
      author_name text not null,
      date date not null,
      text text not null,
      visible_to_patient boolean not null,
      created_at timestamptz not null
    );
    create index on notes (patient_id, created_at);
    create index on notes (cycle_id);
    create index on notes (author_id);
    ${protect('notes', { select: `${IS_STAFF} or (${IS_HERS} and visible_to_patient)`, insert: IS_CLINICIAN })}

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

    create table doses (${OF_CYCLE},
      medication_id uuid not null references medications on delete cascade,
      date date not null,
      slot integer not null,
      version integer not null,
      name text not null,
      dose numeric not null,
      unit text not null,
      draw numeric,
      draw_unit text,
      route text not null,
      method text,
      scheduled_at timestamptz not null,
      window_min integer not null,
      due_until timestamptz not null,
      critical boolean not null,
      call_today boolean not null,
      history jsonb not null,
      withdrawn_at timestamptz,
      reviewed_at timestamptz,
      log_state text not null,
      log_client_id uuid,
      logged_at timestamptz,
      skip_reason text,
      snooze_until timestamptz,
      timing_warning boolean not null,
      minutes_outside integer not null
    );
    create index on doses (patient_id, scheduled_at);
    create index on doses (patient_id) where critical;
    create index on doses (cycle_id);
    create index on doses (medication_id);
    ${protect('doses', { ...PLAN_ACCESS, update: `${IS_CLINICIAN} or ${IS_AT_HOME}` })}

    create table dose_logs (${OF_PATIENT},
      seq bigint generated always as identity,
      client_id uuid not null,
      dose_id uuid not null references doses on delete cascade,
      author_id uuid not null,
      author_name text,
      state text not null,
      logged_at timestamptz not null,
      received_at timestamptz not null,
      shown_version integer not null,
      supersedes uuid,
      skip_reason text,
      snooze_min integer,
      flags text[] not null,
      primary key (patient_id, client_id)
    );
    create index on dose_logs (dose_id);
    ${protect('dose_logs', { select: READERS, insert: `${IS_AT_HOME} and author_id = ${CALLER_ID}` })}
  `,
};
