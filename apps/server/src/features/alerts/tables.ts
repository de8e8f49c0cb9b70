import type { Grounds } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated } from 'kysely';

export interface AlertTables {
  alerts: Grounds & {
    id: Generated<string>;
    clinicId: string;
    patientId: string;
    /** Critical doses are 0, other reds 1 and ambers 2. */
    rank: number;
    version: Generated<number>;
    openedAt: Instant;
    closedAt: Instant | null;
    resolvedBy: string | null;
    resolvedByName: string | null;
    note: string | null;
  };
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
    closed_at timestamptz,
    resolved_by uuid REFERENCES users,
    resolved_by_name text,
    note text
  );
  CREATE UNIQUE INDEX alerts_one_open ON alerts (patient_id, kind) WHERE closed_at IS NULL;
  CREATE INDEX alerts_in_order ON alerts (clinic_id, rank, opened_at, id) WHERE closed_at IS NULL;
  CREATE INDEX alerts_closed ON alerts (clinic_id, closed_at, id) WHERE closed_at IS NOT NULL;
  CREATE INDEX alerts_by_patient ON alerts (patient_id, closed_at, id);

  ALTER TABLE alerts ENABLE ROW LEVEL SECURITY;
`;
