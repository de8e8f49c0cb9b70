import { orderOf } from '@ivf/domain/orders/order';
import type { Medication, Order } from '@ivf/domain/orders/records';
import { revisedDoses } from '@ivf/domain/orders/revise';
import { regimenOf } from '@ivf/domain/orders/schedule';
import { addDays, type PlainDate } from '@ivf/domain/time/dates';
import { dateAt, startOfDay } from '@ivf/domain/time/zones';
import type { PatientRow } from '../../platform/patient-row';
import type { CallerWork, Work } from '../../platform/work';
import { readDoses, saveDoses } from '../doses/store';
import { ofPatient, ownerOf } from '../plans/owner';
import { holdBackTrigger } from '../triggers/hold-back';
import { openDraft } from '../updates/draft';

export async function changeMedication(
  work: Work,
  id: string,
): Promise<{ patient: PatientRow; medication: Medication }> {
  const patient = await work.changePlan(await ownerOf(work, 'medications', id));
  const medication = await work.db
    .selectFrom('medications')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { patient, medication };
}

/** The first write of every change to an order. She is told of any that a person makes. */
export async function saveMedication(
  work: Work | CallerWork,
  patient: PatientRow,
  medication: Medication,
): Promise<void> {
  const { db, now } = work;
  if ('caller' in work) await openDraft(work, patient.id);
  const openEnded =
    medication.status === 'active' && regimenOf(medication.schedule).endDate === null;
  const tomorrow = startOfDay(addDays(dateAt(now, patient.timezone), 1), patient.timezone);
  const row = {
    ...medication,
    schedule: JSON.stringify(medication.schedule),
    concentration: medication.concentration && JSON.stringify(medication.concentration),
    topUpAt: openEnded ? tomorrow : null,
  };
  await db
    .insertInto('medications')
    .values({ ...row, ...ofPatient(patient) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Saves the medication and brings her doses in line with it. */
export async function applyMedication(
  work: Work,
  patient: PatientRow,
  medication: Medication,
): Promise<void> {
  await saveMedication(work, patient, medication);
  const doses = await readDoses(work.db, patient.id, (row) =>
    row('medicationId', '=', medication.id),
  );
  await saveDoses(
    work.db,
    patient,
    revisedDoses(medication, doses, { now: work.now, zone: patient.timezone }),
  );
  if (medication.schedule.at) await holdBackTrigger(work, patient.id);
}

/** Makes these changes the medication's next version. */
export async function saveEdit(
  work: CallerWork,
  patient: PatientRow,
  medication: Medication,
  changes: Partial<Order>,
  effectiveFrom = dateAt(work.now, patient.timezone),
): Promise<Medication> {
  const version = medication.version + 1;
  const edited = { ...medication, ...orderOf({ ...medication, ...changes }), version };
  await applyMedication(work, patient, edited);
  await saveVersion(work, patient, edited, effectiveFrom);
  return edited;
}

export async function saveVersion(
  { db, now, caller }: CallerWork,
  patient: PatientRow,
  medication: Medication,
  effectiveFrom: PlainDate,
): Promise<void> {
  await db
    .insertInto('medicationVersions')
    .values({
      ...ofPatient(patient),
      medicationId: medication.id,
      version: medication.version,
      prescribed: JSON.stringify(orderOf(medication)),
      effectiveFrom,
      authorId: caller.userId,
      createdAt: now,
    })
    .execute();
}
