import { fold } from '@ivf/domain/fold';
import { recordKey } from '@ivf/domain/imports/reading';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { openThread } from '../chat/threads';
import { giveReminderDefaults } from '../clinic/defaults';
import { RECORD_KEY } from './search';

type Identity = Pick<
  PatientRow,
  'displayName' | 'namedByClinic' | 'dateOfBirth' | 'recordNumber' | 'phone'
>;

/** Laboratory results find their patient by it. */
async function checkRecordNumber(
  { db }: Work,
  { id, clinicId, recordNumber }: PatientRow,
): Promise<void> {
  if (!recordNumber) return;
  const other = await db
    .selectFrom('patients')
    .select('displayName')
    .where('clinicId', '=', clinicId)
    .where(RECORD_KEY, '=', recordKey(recordNumber))
    .where('id', '<>', id)
    .executeTakeFirst();
  if (other) throw invalidField('recordNumber', `${other.displayName} has this record number`);
}

export async function changeIdentity(
  work: Work,
  id: string,
  changes: Partial<Identity & Pick<PatientRow, 'joinedAt' | 'accountClosedAt' | 'email'>>,
): Promise<PatientRow> {
  const before = await work.changeRecord(id);
  const patient = { ...before, ...changes };
  if (patient.recordNumber !== before.recordNumber) await checkRecordNumber(work, patient);
  const searchText = fold([patient.displayName, patient.email, patient.recordNumber].join(' '));
  await work.db
    .updateTable('patients')
    .set({ ...changes, searchText })
    .where('id', '=', id)
    .execute();
  return patient;
}

type Enrolment = Pick<PatientRow, 'id' | 'clinicId' | 'email' | 'recordNumber' | 'phone'> & {
  displayName: string | null;
  dateOfBirth?: string | null;
};

/** An invited patient has a record at once. A second invite erases nothing that it leaves blank. */
export async function enrol(work: Work, enrolment: Enrolment): Promise<void> {
  const { id, clinicId, email, displayName, dateOfBirth, recordNumber, phone } = enrolment;
  await work.db
    .insertInto('patients')
    .values({ id, clinicId, email, displayName: email, namedByClinic: false, searchText: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await openThread(work, { patientId: id, clinicId });
  await changeIdentity(work, id, {
    ...(displayName && { displayName, namedByClinic: true }),
    ...(dateOfBirth && { dateOfBirth }),
    ...(recordNumber && { recordNumber }),
    ...(phone && { phone }),
  });
}

export async function markJoined(work: Work, id: string, displayName: string): Promise<void> {
  const { namedByClinic } = await work.changeRecord(id);
  const joining = {
    joinedAt: work.now,
    accountClosedAt: null,
    ...(!namedByClinic && { displayName }),
  };
  await giveReminderDefaults(work, await changeIdentity(work, id, joining));
}
