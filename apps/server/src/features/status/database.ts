import type { Kysely } from 'kysely';
import type { AlertTables } from '../alerts/tables';
import type { StatusTables } from './tables';

/** The tables that the light and the worklist read and write. */
export type StatusDb = Kysely<
  StatusTables & AlertTables & Record<'clinics' | 'patients', { id: string }>
>;

export interface PatientRef {
  clinicId: string;
  patientId: string;
}
