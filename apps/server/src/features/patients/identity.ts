import { fold } from '@ivf/domain/fold';
import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';
import { openThread } from '../chat/threads';
import { giveReminderDefaults } from '../clinic/defaults';

type Identity = Pick<
  PatientRow,
  'displayName' | 'namedByClinic' | 'dateOfBirth' | 'recordNumber' | 'phone'
>;

export async function changeIdentity(
  work: Work,
  id: string,
  changes: Partial<Identity & Pick<PatientRow, 'joinedAt' | 'email'>>,
): Promise<PatientRow> {
  const patient = { ...(await work.changeRecord(id)), ...changes };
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
  const joining = { joinedAt: work.now, ...(!namedByClinic && { displayName }) };
  await giveReminderDefaults(work, await changeIdentity(work, id, joining));
}
