import { assignNurse } from '@ivf/contract/status';
import { handle } from '../../platform/feature';
import { invalidField } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { cliniciansOf } from '../alerts/on-call';
import { ofPatient } from '../plans/owner';

export const assign = handle(assignNurse, async (work, { params, body: { nurseId } }) => {
  const patient = await work.changeRecord(params.id);
  const clinicians = await work.privileged(() => cliniciansOf(work.db, patient.clinicId));
  if (nurseId !== null && !clinicians.some(({ id }) => id === nurseId)) {
    throw invalidField('nurseId', 'Choose a nurse or doctor of this clinic');
  }
  await work.db
    .insertInto('assignedNurses')
    .values({ ...ofPatient(patient), nurseId })
    .onConflict((conflict) => conflict.column('patientId').doUpdateSet({ nurseId }))
    .execute();
  return undefined;
});

/** As the system. A leaver's patients would otherwise be on nobody's list, and look assigned. */
export async function unassignAll(work: Work, nurseId: string): Promise<void> {
  const hers = await work.db
    .selectFrom('assignedNurses')
    .select('patientId')
    .where('nurseId', '=', nurseId)
    .orderBy('patientId')
    .execute();
  for (const { patientId } of hers) await work.changeRecord(patientId);
  await work.db.deleteFrom('assignedNurses').where('nurseId', '=', nurseId).execute();
}
