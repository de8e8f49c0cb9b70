import type { Decisions } from '@ivf/domain/status/light';
import type { PatientStatus } from '@ivf/domain/status/status';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import { IS_STAFF, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

interface Tally {
  clinicId: string;
  rank: number;
  patients: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    statuses: OfPatient & {
      status: JSONColumnType<PatientStatus>;
      decisions: JSONColumnType<Decisions>;
      checkAt: Instant | null;
      /** The place of her `sortLevel` in `LEVELS`. */
      rank: number;
      sortName: Generated<string>;
      nurseId: Generated<string | null>;
      phase: Generated<string | null>;
      awaitsUpdate: Generated<boolean>;
    };
    assignedNurses: OfPatient & { nurseId: string | null };
    statusCounts: Tally;
    statusCountChanges: Tally;
  }
}

export const statusSchema: Migration = {
  name: '030-status',
  sql: `
    create table statuses (
      patient_id uuid primary key references patients on delete cascade,
      clinic_id uuid not null,
      status jsonb not null,
      decisions jsonb not null,
      check_at timestamptz,
      rank smallint not null,
      sort_name text not null generated always as (lower(status->>'displayName')) stored,
      nurse_id uuid generated always as ((status->>'nurseId')::uuid) stored,
      phase text generated always as (status->>'phase') stored,
      awaits_update boolean generated always as ((status->'awaitsUpdate')::boolean) stored
    );
    create index on statuses (check_at) where check_at is not null;
    create index on statuses (clinic_id, rank, sort_name, patient_id);
    create index on statuses (clinic_id, phase, rank, sort_name, patient_id) where phase is not null;
    create index on statuses (nurse_id, rank, sort_name, patient_id) where nurse_id is not null;
    create index on statuses (clinic_id, rank, sort_name, patient_id) where awaits_update;
    ${protect('statuses', { select: IS_STAFF })}

    create table assigned_nurses (
      patient_id uuid primary key references patients on delete cascade,
      clinic_id uuid not null,
      nurse_id uuid references users
    );
    create index on assigned_nurses (nurse_id);
    ${protect('assigned_nurses', { select: IS_STAFF, insert: IS_STAFF, update: IS_STAFF })}

    create table status_counts (
      clinic_id uuid not null,
      rank smallint not null,
      patients integer not null,
      primary key (clinic_id, rank)
    );
    ${protect('status_counts', { select: IS_STAFF })}

    -- Writers append here and a sweep folds it in, so that patients never queue for one counter.
    create table status_count_changes (like status_counts);
    create index on status_count_changes (clinic_id);
    ${protect('status_count_changes', { select: IS_STAFF })}

    create function count_status() returns trigger language plpgsql as $$ begin
      if tg_op <> 'INSERT' then insert into status_count_changes values (old.clinic_id, old.rank, -1); end if;
      if tg_op <> 'DELETE' then insert into status_count_changes values (new.clinic_id, new.rank, 1); end if;
      return null;
    end $$;
    create trigger count_status after insert or delete on statuses
      for each row execute function count_status();
    create trigger recount_status after update on statuses
      for each row when (old.rank <> new.rank) execute function count_status();

    -- A device goes with its session, however that ends, and its push address goes to whoever has the
    -- phone next. Her status is then due, so that it stops counting on them.
    create function recheck_reach() returns trigger language plpgsql as $$ begin
      update statuses set check_at = old.seen_at where patient_id = old.user_id;
      return null;
    end $$;
    create trigger device_gone after delete on devices
      for each row execute function recheck_reach();
    create trigger push_gone after update on devices
      for each row when (old.push is not null and new.push is null) execute function recheck_reach();

    create index on dose_logs (patient_id) where flags <> '{}';
  `,
};
