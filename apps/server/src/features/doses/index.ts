import { cannotSnooze, logDose } from '@ivf/contract/doses';
import { medicationStopped } from '@ivf/contract/medications';
import { withLog } from '@ivf/domain/doses/logging';
import { type Feature, handle } from '../../platform/feature';
import { invalidField, missing, Refusal } from '../../platform/refusal';
import { ofPatient } from '../plans/owner';
import { doseRow, readDoses, withState } from './store';

export const doses: Feature = {
  routes: [
    handle(logDose, async (work, { params, body }) => {
      const { db, now, caller } = work;
      const patient = await work.changePlan(caller.userId);
      const { id, medicationId, stoppedAt } = await db
        .selectFrom('doses')
        .innerJoin('medications', 'medications.id', 'doses.medicationId')
        .select(['doses.id', 'medicationId', 'stoppedAt'])
        .where('doses.id', '=', params.id)
        .executeTakeFirstOrThrow(missing);
      const all = await readDoses(db, patient.id, (row) =>
        row('id', '=', id).or(row.and({ medicationId, logState: 'taken' })),
      );
      const before = all.find((dose) => dose.id === id);
      if (!before) throw missing();

      const after = withLog(before, body, { authorId: caller.userId, now, stoppedAt, doses: all });
      const added = after.logs[before.logs.length];
      if (added) {
        if (added.state === 'snoozed' && before.critical) throw new Refusal(cannotSnooze);
        await db
          .insertInto('doseLogs')
          .values({ ...added, ...ofPatient(patient) })
          .onConflict((conflict) => conflict.doNothing())
          .returning('seq')
          .executeTakeFirstOrThrow(() => invalidField('clientId', 'Already used for another dose'));
        await db.updateTable('doses').set(doseRow(after)).where('id', '=', id).execute();
        await db
          .updateTable('patients')
          .set({ lastActivityAt: now })
          .where('id', '=', patient.id)
          .execute();
      }
      // Refused but kept: the clinic has to know that a stopped drug was taken.
      const log = after.logs.find(({ clientId }) => clientId === body.clientId);
      return log?.flags.includes('after_stop')
        ? new Refusal(medicationStopped)
        : withState(now)(after);
    }),
  ],
};
