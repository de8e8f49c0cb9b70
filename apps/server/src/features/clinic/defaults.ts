import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';

/** As she joins. From then on the settings are hers, and the clinic's defaults leave them alone. */
export async function giveReminderDefaults({ db }: Work, patient: PatientRow): Promise<void> {
  const defaults = await db
    .selectFrom('clinics')
    .select([
      'defaultLeadMin as reminderLeadMin',
      'defaultQuietStart as quietStart',
      'defaultQuietEnd as quietEnd',
    ])
    .where('id', '=', patient.clinicId)
    .executeTakeFirstOrThrow();
  await db.updateTable('users').set(defaults).where('id', '=', patient.id).execute();
}
