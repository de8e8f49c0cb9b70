import type { Migration } from '../feature';
import {
  CALLER_ID,
  CALLERS_PATIENT,
  IS_MANAGER,
  IS_STAFF,
  protect,
  REQUEST_ROLE,
} from './row-security';

const STAFF_OR_SELF = `${IS_STAFF} or id = ${CALLER_ID}`;
const STAFF_OR_HOME = `${IS_STAFF} or id = ${CALLERS_PATIENT}`;

export const coreSchema: Migration = {
  name: '001-core',
  sql: `
    create table epoch (id uuid primary key);
    insert into epoch values (gen_random_uuid());
    alter table epoch enable row level security;
    grant select on epoch to ${REQUEST_ROLE};
    create policy may_select on epoch for select using (true);

    create table clinics (
      id uuid primary key,
      name text not null,
      timezone text not null,
      urgent_phone text,
      hours jsonb,
      default_lead_min integer not null default 0,
      default_quiet_start text,
      default_quiet_end text,
      lab_units text not null default 'conventional',
      staff_mfa boolean not null default true,
      idle_lock_min integer default 15,
      demo boolean not null,
      created_at timestamptz not null
    );
    ${protect('clinics', { select: 'true' }, 'id')}

    create table users (
      id uuid primary key,
      clinic_id uuid not null references clinics,
      role text not null check (role in ('patient', 'partner', 'nurse', 'doctor', 'manager', 'api_key')),
      partner_of uuid references users on delete cascade
        check ((partner_of is not null) = (role = 'partner')),
      email text not null unique,
      display_name text not null,
      push_enabled boolean not null default true,
      quiet_start text,
      quiet_end text,
      reminder_lead_min integer not null default 0,
      hide_names boolean not null default false,
      language text not null default 'en',
      deactivated_at timestamptz,
      created_at timestamptz not null
    );
    create index on users (partner_of) where partner_of is not null;
    ${protect('users', { select: STAFF_OR_SELF, update: `id = ${CALLER_ID}` })}

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      device text not null,
      created_at timestamptz not null,
      locks_at timestamptz,
      must_enrol boolean not null,
      generation integer not null,
      grace_from integer not null,
      rotated_at timestamptz not null
    );
    create index on sessions (user_id);
    ${protect('sessions', {})}

    create table patients (
      id uuid primary key references users on delete cascade,
      clinic_id uuid not null references clinics,
      display_name text not null,
      named_by_clinic boolean not null,
      email text not null,
      date_of_birth date,
      record_number text,
      phone text,
      search_text text not null,
      joined_at timestamptz,
      account_closed_at timestamptz,
      last_activity_at timestamptz,
      revision integer not null default 0,
      clinic_revision integer not null default 0
    -- Room on each page, so that moving her revision touches no index.
    ) with (fillfactor = 80);
    create index on patients (clinic_id, search_text, id);
    ${protect('patients', { select: STAFF_OR_HOME, update: STAFF_OR_HOME })}

    create table audit_entries (
      id bigint generated always as identity primary key,
      clinic_id uuid not null,
      actor_id uuid,
      patient_id uuid,
      action text not null,
      subject_id uuid,
      at timestamptz not null
    );
    create index on audit_entries (patient_id, at, id);
    ${protect('audit_entries', { select: IS_MANAGER })}
  `,
};
