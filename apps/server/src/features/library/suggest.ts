import type { Suggestion } from '@ivf/domain/library/records';
import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';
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
