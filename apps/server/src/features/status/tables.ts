import type { Decisions } from '@ivf/domain/status/light';
import type { PatientStatus } from '@ivf/domain/status/status';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';

interface Tally {
  clinicId: string;
  rank: number;
  patients: number;
}

export interface StatusTables {
  statuses: {
    patientId: string;
    clinicId: string;
    status: JSONColumnType<PatientStatus>;
    decisions: JSONColumnType<Decisions>;
    checkAt: Instant | null;
    /** The place of her `sortLevel` in `LEVELS`. */
    rank: number;
    sortName: Generated<string>;
  };
  statusCounts: Tally;
  statusCountChanges: Tally;
}

export const statusTablesSql = `
  CREATE TABLE statuses (
    patient_id uuid PRIMARY KEY REFERENCES patients ON DELETE CASCADE,
    clinic_id uuid NOT NULL REFERENCES clinics,
    status jsonb NOT NULL,
    decisions jsonb NOT NULL,
    check_at timestamptz,
    rank smallint NOT NULL,
    sort_name text NOT NULL GENERATED ALWAYS AS (lower(status->>'displayName')) STORED
  );
  CREATE INDEX statuses_due ON statuses (check_at) WHERE check_at IS NOT NULL;
  CREATE INDEX statuses_in_order ON statuses (clinic_id, rank, sort_name, patient_id);

  CREATE TABLE status_counts (
    clinic_id uuid NOT NULL REFERENCES clinics,
    rank smallint NOT NULL,
    patients integer NOT NULL,
    PRIMARY KEY (clinic_id, rank)
  );
  -- Writers append here and a sweep folds it in, so that patients never queue for a shared counter.
  CREATE TABLE status_count_changes (LIKE status_counts);
  CREATE INDEX status_count_changes_by_clinic ON status_count_changes (clinic_id);

  CREATE FUNCTION count_status() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_OP <> 'INSERT' THEN INSERT INTO status_count_changes VALUES (OLD.clinic_id, OLD.rank, -1); END IF;
    IF TG_OP <> 'DELETE' THEN INSERT INTO status_count_changes VALUES (NEW.clinic_id, NEW.rank, 1); END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_status AFTER INSERT OR DELETE ON statuses
    FOR EACH ROW EXECUTE FUNCTION count_status();
  CREATE TRIGGER recount_status AFTER UPDATE ON statuses
    FOR EACH ROW WHEN (OLD.rank <> NEW.rank) EXECUTE FUNCTION count_status();

  ALTER TABLE statuses ENABLE ROW LEVEL SECURITY;
  ALTER TABLE status_counts ENABLE ROW LEVEL SECURITY;
  ALTER TABLE status_count_changes ENABLE ROW LEVEL SECURITY;
`;
