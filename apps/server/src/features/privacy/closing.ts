import { closeAccount, erasePatient, noDataRequest, stillInTreatment } from '@ivf/contract/privacy';
import { fold } from '@ivf/domain/fold';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { shutOut } from '../accounts/shut-out';
import { changeIdentity } from '../patients/identity';

/** As the system. Ends her request and her sessions, once nothing of her treatment depends on them. */
async function takeUpRequest(work: CallerWork, { id }: PatientRow, needed = true): Promise<void> {
  const { db } = work;
  await shutOut(work, id);
  const request = await db
    .deleteFrom('dataRequests')
    .where('patientId', '=', id)
    .returning('kind')
    .executeTakeFirst();
  if (needed && !request) throw new Refusal(noDataRequest);
  const open = await db
    .selectFrom('cycles')
    .select('id')
    .where((row) => row.and({ patientId: id, closedAs: null }))
    .executeTakeFirst();
  if (open) throw new Refusal(stillInTreatment);
}

export const closingRoutes = [
  // She is then as one who has not joined: a new invite, and new consent, would let her back in.
  handle(closeAccount, async (work, { params }) => {
    const patient = await work.patient(params.id);
    await work.privileged(async () => {
      await takeUpRequest(work, patient);
      await changeIdentity(work, patient.id, { joinedAt: null, accountClosedAt: work.now });
    });
    return undefined;
  }),

  // Every table about her cascades from her user row. The audit trail holds only her id.
  handle(erasePatient, async (work, { params, body }) => {
    const patient = await work.patient(params.id);
    const { id: patientId, clinicId: staffOf, displayName } = patient;
    if (fold(body.displayName) !== fold(displayName)) {
      throw invalidField('displayName', `Type ${displayName}`);
    }
    await work.privileged(async () => {
      // One who has no account cannot ask from it.
      await takeUpRequest(work, patient, patient.joinedAt !== null);
      await work.db.deleteFrom('users').where('id', '=', patientId).execute();
    });
    work.announce({ staffOf }, { type: 'record.changed', patientId });
    work.announce({ staffOf }, { type: 'status.changed', patientId });
    return undefined;
  }),
];
