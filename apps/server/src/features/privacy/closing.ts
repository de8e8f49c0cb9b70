import { closeAccount, erasePatient, noDataRequest, stillInTreatment } from '@ivf/contract/privacy';
import { fold } from '@ivf/domain/fold';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { endSessionsOf } from '../accounts/sessions';
import { removePartners } from '../partners/removal';
import { changeIdentity } from '../patients/identity';

/** As the system. Ends her request and her sessions, once nothing of her treatment depends on them. */
async function takeUpRequest(work: CallerWork, { id }: PatientRow): Promise<void> {
  const { db } = work;
  // Neither a sign-in nor a new cycle can slip in.
  await db.selectFrom('patients').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  await db.deleteFrom('credentials').where('userId', '=', id).execute();
  await db
    .deleteFrom('dataRequests')
    .where('patientId', '=', id)
    .returning('kind')
    .executeTakeFirstOrThrow(() => new Refusal(noDataRequest));
  const open = await db
    .selectFrom('cycles')
    .select('id')
    .where((row) => row.and({ patientId: id, closedAs: null }))
    .executeTakeFirst();
  if (open) throw new Refusal(stillInTreatment);
  await endSessionsOf(work, id);
  await removePartners(work, { patientId: id });
}

export const closingRoutes = [
  // She is then as one who has not joined: a new invite, and new consent, would let her back in.
  handle(closeAccount, async (work, { params }) => {
    const patient = await work.patient(params.id);
    await work.privileged(async () => {
      await takeUpRequest(work, patient);
      for (const table of ['invites', 'passwordResets', 'knownAddresses', 'mailOutbox'] as const) {
        await work.db.deleteFrom(table).where('userId', '=', patient.id).execute();
      }
      await changeIdentity(work, patient.id, { joinedAt: null });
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
      await takeUpRequest(work, patient);
      await work.db.deleteFrom('users').where('id', '=', patientId).execute();
    });
    work.announce({ staffOf }, { type: 'record.changed', patientId });
    work.announce({ staffOf }, { type: 'status.changed', patientId });
    return undefined;
  }),
];
