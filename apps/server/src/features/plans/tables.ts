import type { ClinicEvent, Cycle, NurseNote } from '@ivf/domain/plans/records';
import type { Generated, JSONColumnType } from 'kysely';
import {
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
  }
}

export const OF_CYCLE = `
  id uuid primary key, ${OF_PATIENT},
  cycle_id uuid not null references cycles on delete cascade`;
export const READERS = `${IS_STAFF} or ${IS_AT_HOME}`;
export const PLAN_ACCESS = { select: READERS, insert: IS_CLINICIAN, update: IS_CLINICIAN };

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
  `,
};
