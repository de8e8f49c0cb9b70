import type { Kysely } from 'kysely';
import type { AlertTables } from '../alerts/tables';
import type { StatusTables } from './tables';

/** The tables that the light and the alerts read and write. */
export type StatusDb = Kysely<StatusTables & AlertTables & { patients: { id: string } }>;

export interface PatientRef {
  clinicId: string;
  patientId: string;
}
