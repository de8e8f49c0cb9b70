import { cycleClosed } from '@ivf/contract/cycles';
import type { Cycle } from '@ivf/domain/plans/records';
import type { OfPatient } from '../../platform/database/tables';
import type { PatientRow } from '../../platform/patient-row';
import { missing, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';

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

export async function changeOpenCycle(
  work: Work,
  id: string,
): Promise<{ patient: PatientRow; cycle: Cycle }> {
  const patient = await work.changePlan(await ownerOf(work, 'cycles', id));
  const cycle = await work.db
    .selectFrom('cycles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (cycle.closedAs) throw new Refusal(cycleClosed);
  return { patient, cycle };
}
