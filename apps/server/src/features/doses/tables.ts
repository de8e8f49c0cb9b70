import type { Dose, DoseLog, Terms } from '@ivf/domain/doses/records';
import type { Generated, JSONColumnType } from 'kysely';
import {
  CALLER_ID,
  IS_AT_HOME,
  IS_CLINICIAN,
  OF_PATIENT,
  protect,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';
import { OF_CYCLE, PLAN_ACCESS, READERS } from '../plans/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    doses: Dose & OfPatient & { history: JSONColumnType<Terms[]> };
    doseLogs: DoseLog & OfPatient & { seq: Generated<number> };
  }
}

export const doseSchema: Migration = {
  name: '022-doses',
  sql: `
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
