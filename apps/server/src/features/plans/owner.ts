import { cycleClosed } from '@ivf/contract/cycles';
import type { Cycle } from '@ivf/domain/plans/records';
import type { OfPatient } from '../../platform/database/tables';
import type { PatientRow } from '../../platform/patient-row';
import { missing, Refusal } from '../../platform/refusal';
import type { CallerWork, Work } from '../../platform/work';
import { openDraft } from '../updates/draft';

type PartOfPlan = 'cycles' | 'events' | 'medications' | 'doses';

/** Whose record this is. Lock her row before reading the record itself. */
export async function ownerOf({ db }: Work, table: PartOfPlan, id: string): Promise<string> {
  const row = await db
    .selectFrom(table)
    .select('patientId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(missing);
  return row.patientId;
}

export function ofPatient({ id, clinicId }: PatientRow): OfPatient {
  return { patientId: id, clinicId };
}

/** She is told of what the transaction goes on to do to her orders and visits. */
export async function changeOpenCycle(
  work: CallerWork,
  id: string,
): Promise<{ patient: PatientRow; cycle: Cycle }> {
  const patient = await work.changePlan(await ownerOf(work, 'cycles', id));
  const cycle = await work.db
    .selectFrom('cycles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (cycle.closedAs) throw new Refusal(cycleClosed);
  await openDraft(work, patient.id);
  return { patient, cycle };
}
