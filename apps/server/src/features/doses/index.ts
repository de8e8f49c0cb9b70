import { cannotSnooze, logDose, reportDose } from '@ivf/contract/doses';
import { medicationStopped } from '@ivf/contract/medications';
import { type LogEntry, withLog } from '@ivf/domain/doses/logging';
import type { PlanDose } from '@ivf/domain/doses/records';
import { afterLog } from '@ivf/domain/updates/confirming';
import { type Feature, handle } from '../../platform/feature';
import { invalidField, missing, Refusal } from '../../platform/refusal';
import type { CallerWork, PatientRow } from '../../platform/work';
import { ofPatient, ownerOf } from '../plans/owner';
import { reviseWaiting } from '../updates/store';
import { doseRow, readDoses, withState } from './store';

async function log(
  work: CallerWork,
  patient: PatientRow,
  doseId: string,
  entry: LogEntry,
): Promise<PlanDose> {
  const { db, now, caller } = work;
  const { id, medicationId, stoppedAt } = await db
    .selectFrom('doses')
    .innerJoin('medications', 'medications.id', 'doses.medicationId')
    .select(['doses.id', 'medicationId', 'stoppedAt'])
    .where('doses.id', '=', doseId)
    .executeTakeFirstOrThrow(missing);
  const all = await readDoses(db, patient.id, (row) =>
    row('id', '=', id).or(row.and({ medicationId, logState: 'taken' })),
  );
  const before = all.find((dose) => dose.id === id);
  if (!before) throw missing();

  const byPhone = caller.role !== 'patient';
  const after = withLog(before, entry, {
    authorId: caller.userId,
    now,
    stoppedAt,
    doses: all,
    byPhone,
  });
  const added = after.logs[before.logs.length];
  if (!added) return after;
  if (added.state === 'snoozed' && before.critical) throw new Refusal(cannotSnooze);
  await db
    .insertInto('doseLogs')
    .values({ ...added, ...ofPatient(patient) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq')
    .executeTakeFirstOrThrow(() => invalidField('clientId', 'Already used for another dose'));
  await db.updateTable('doses').set(doseRow(after)).where('id', '=', id).execute();
  if (byPhone) return after;
  await db
    .updateTable('patients')
    .set({ lastActivityAt: now })
    .where('id', '=', patient.id)
    .execute();
  await reviseWaiting(db, patient.id, (update) => afterLog(update, after, now));
  return after;
}

export const doses: Feature = {
  routes: [
    handle(logDose, async (work, { params, body }) => {
      const dose = await log(work, await work.changePlan(work.caller.userId), params.id, body);
      // Refused but kept: the clinic has to know that a stopped drug was taken.
      const hers = dose.logs.find(({ clientId }) => clientId === body.clientId);
      return hers?.flags.includes('after_stop')
        ? new Refusal(medicationStopped)
        : withState(work.now)(dose);
    }),

    handle(reportDose, async (work, { params, body }) => {
      const patient = await work.changePlan(await ownerOf(work, 'doses', params.id));
      return withState(work.now)(await log(work, patient, params.id, body));
    }),
  ],
};
