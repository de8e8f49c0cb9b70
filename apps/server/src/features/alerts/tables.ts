import type { Grounds } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated } from 'kysely';

export interface AlertTables {
  alerts: Grounds & {
    id: Generated<string>;
    clinicId: string;
    patientId: string;
    /** Pages are 0, other reds 1 and ambers 2. */
    rank: number;
    version: Generated<number>;
    openedAt: Instant;
    claimedBy: string | null;
    claimedByName: string | null;
    claimedAt: Instant | null;
    closedAt: Instant | null;
    resolvedBy: string | null;
    resolvedByName: string | null;
    note: string | null;
    /** Who has had this page. */
    paged: Generated<string[]>;
    pageDueAt: Instant | null;
  };
  onCall: { clinicId: string; userId: string; position: number };
}

export const alertTablesSql = `
  CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    clinic_id uuid NOT NULL REFERENCES clinics,
    patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
    kind text NOT NULL,
    level text NOT NULL,
    reasons text[] NOT NULL,
    causes text[] NOT NULL,
    rank smallint NOT NULL,
    version integer NOT NULL DEFAULT 1,
    opened_at timestamptz NOT NULL,
    claimed_by uuid REFERENCES users,
    claimed_by_name text,
    claimed_at timestamptz,
    closed_at timestamptz,
    resolved_by uuid REFERENCES users,
    resolved_by_name text,
    note text,
    paged text[] NOT NULL DEFAULT '{}',
    page_due_at timestamptz
  );
  CREATE UNIQUE INDEX alerts_one_open ON alerts (patient_id, kind) WHERE closed_at IS NULL;
  CREATE INDEX alerts_in_order ON alerts (clinic_id, rank, opened_at, id) WHERE closed_at IS NULL;
  CREATE INDEX alerts_unclaimed ON alerts (clinic_id) WHERE closed_at IS NULL AND claimed_by IS NULL;
  CREATE INDEX alerts_closed ON alerts (clinic_id, closed_at, id) WHERE closed_at IS NOT NULL;
  CREATE INDEX alerts_by_patient ON alerts (patient_id, closed_at, id);
  CREATE INDEX alerts_to_page ON alerts (page_due_at) WHERE page_due_at IS NOT NULL;

  CREATE TABLE on_call (
    clinic_id uuid NOT NULL REFERENCES clinics,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    position smallint NOT NULL,
    PRIMARY KEY (clinic_id, position)
  );

  ALTER TABLE alerts ENABLE ROW LEVEL SECURITY;
  ALTER TABLE on_call ENABLE ROW LEVEL SECURITY;
`;
