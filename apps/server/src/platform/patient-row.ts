import type { Instant } from '@ivf/domain/time/instants';
import type { Zone } from '@ivf/domain/time/zones';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from './database/database';
import { type Blanks, statement } from './database/statements';
import type { Tables } from './database/tables';

export type PatientRow = Selectable<Tables['patients']> & { timezone: Zone };

function selectPatient(
  db: Db,
  { id }: Blanks<{ id: string }>,
): SelectQueryBuilder<Tables, 'patients' | 'clinics', PatientRow> {
  return db
    .selectFrom('patients')
    .innerJoin('clinics', 'clinics.id', 'patients.clinicId')
    .selectAll('patients')
    .select('clinics.timezone')
    .where('patients.id', '=', id);
}

export const readPatient = statement(selectPatient);

export const lockPatient = statement((db, blanks: Blanks<{ id: string }>) =>
  selectPatient(db, blanks).forNoKeyUpdate('patients'),
);

export const moveRevision = statement(
  (db, { id, isOrder }: Blanks<{ id: string; isOrder: boolean }>) =>
    db
      .updateTable('patients')
      .from('clinics')
      .set({
        revision: sql`revision + 1`,
        clinicRevision: sql`case when ${isOrder} then revision + 1 else clinic_revision end`,
      })
      .where('patients.id', '=', id)
      .whereRef('clinics.id', '=', 'patients.clinicId')
      .returningAll('patients')
      .returning('clinics.timezone'),
);

/** She, or her partner, has just done something in the app. */
export const markActive = statement((db, { id, now }: Blanks<{ id: string; now: Instant }>) =>
  db.updateTable('patients').set({ lastActivityAt: now }).where('id', '=', id),
);
