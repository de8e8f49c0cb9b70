import { assignNurse } from '@ivf/contract/status';
import { addDays } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt, startOfDay } from '@ivf/domain/time/zones';
import { handle } from '../../platform/feature';
import { invalidField } from '../../platform/refusal';
import type { PatientRow, Work } from '../../platform/work';
import { cliniciansOf } from '../alerts/on-call';
import { ofPatient } from '../plans/owner';

/** Whose patient she is, and from when today she waits for an update: a test's time, or a value. */
export async function readRound(
  { db, now }: Work,
  { id, timezone }: PatientRow,
): Promise<{ nurseId: string | null; updateDueFrom: Instant | null }> {
  const today = dateAt(now, timezone);
  const [morning, midnight] = [
    startOfDay(today, timezone),
    startOfDay(addDays(today, 1), timezone),
  ];
  const { nurseId, testAt, measured, updated } = await db
    .selectNoFrom((query) => [
      db.selectFrom('assignedNurses').select('nurseId').where('patientId', '=', id).as('nurseId'),
      db
        .selectFrom('events')
        .select('at')
        .where((row) => row.and({ patientId: id, kind: 'test', estimated: false }))
        .where((row) =>
          row('at', '>=', morning).and('at', '<', midnight).and('status', '<>', 'cancelled'),
        )
        .orderBy('at')
        .limit(1)
        .as('testAt'),
      query
        .exists(
          db
            .selectFrom('measurements')
            .select('id')
            .where((row) => row.and({ patientId: id, date: today }).and('replacedAt', 'is', null)),
        )
        .as('measured'),
      query
        .exists(
          db
            .selectFrom('updates')
            .select('id')
            .where((row) =>
              row.and({ patientId: id, afternoon: true }).and('publishedAt', '>=', morning),
            ),
        )
        .as('updated'),
    ])
    .executeTakeFirstOrThrow();
  const seenAt = measured ? morning : testAt;
  return { nurseId, updateDueFrom: updated ? null : seenAt };
}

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
