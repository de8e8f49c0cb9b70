import type { Suggestion } from '@ivf/domain/library/records';
import type { Db } from '../../platform/database/database';
import type { PatientRow, Work } from '../../platform/work';
import { ofPatient } from '../plans/owner';

/** Suggesting it again in the same cycle moves its date. */
export async function suggest(
  { db }: Work,
  patient: PatientRow,
  { cycleId, articleId, date }: Suggestion,
): Promise<void> {
  await db
    .insertInto('suggestions')
    .values({ cycleId, articleId, date, ...ofPatient(patient) })
    .onConflict((conflict) =>
      conflict.columns(['patientId', 'cycleId', 'articleId']).doUpdateSet({ date }),
    )
    .execute();
}

export function readSuggestions(db: Db, patientId: string): Promise<Suggestion[]> {
  return db
    .selectFrom('suggestions')
    .select(['cycleId', 'articleId', 'date'])
    .where('patientId', '=', patientId)
    .orderBy('date')
    .execute();
}
