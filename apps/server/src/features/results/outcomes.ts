import { callNeeded, recordOutcome, withdrawOutcome } from '@ivf/contract/results';
import type { ParsedOf } from '@ivf/contract/route';
import { isBadNews, isUnderWay } from '@ivf/domain/results/outcomes';
import { dateAt } from '@ivf/domain/time/zones';
import { anyOf } from '../../platform/database/statements';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { stop } from '../medications/stop';
import { addEvent } from '../plans/diary';
import { ofPatient, ownerOf } from '../plans/owner';
import { openDraft } from '../updates/draft';
import { release, tellOfResult, waitsForCall } from './holding';

type Recording = ParsedOf<typeof recordOutcome>;

/** Staff choose what stops: the app stops nothing of its own accord. */
async function followUp(
  work: CallerWork,
  patient: PatientRow,
  { params, body }: Recording,
): Promise<void> {
  const { db } = work;
  await openDraft(work, patient.id);
  const stopIds = new Set(body.stopMedicationIds);
  const cancelIds = new Set(body.cancelEventIds);

  const stopping = await db
    .selectFrom('medications')
    .selectAll()
    .where('patientId', '=', patient.id)
    .where('id', '=', anyOf([...stopIds]))
    .execute();
  if (stopping.length < stopIds.size)
    throw invalidField('stopMedicationIds', 'Choose from her medications');
  for (const medication of stopping) await stop(work, patient, medication, 'No longer needed');

  const cancelled = await db
    .updateTable('events')
    .set({ status: 'cancelled' })
    .where('patientId', '=', patient.id)
    .where('id', '=', anyOf([...cancelIds]))
    .returning('id')
    .execute();
  if (cancelled.length < cancelIds.size)
    throw invalidField('cancelEventIds', 'Choose from her visits');

  const visit = body.followUp;
  if (!visit) return;
  // The same request twice books one visit.
  const booked = await db
    .selectFrom('events')
    .select('id')
    .where((row) =>
      row.and({ patientId: patient.id, at: visit.at, title: visit.title, status: 'scheduled' }),
    )
    .executeTakeFirst();
  if (!booked) await addEvent(work, { params, body: visit });
}

export const outcomeRoutes = [
  handle(recordOutcome, async (work, { params, body }) => {
    const { db, now } = work;
    const patient = await work.changePlan(await ownerOf(work, 'cycles', params.id));
    const transfer = body.kind === 'pregnant' ? body.transfer : null;
    if (transfer && !isUnderWay(transfer, dateAt(now, patient.timezone))) {
      throw invalidField('transfer.date', 'Give a day in the last nine months');
    }
    if (!body.called && (await waitsForCall(db, patient.id))) throw new Refusal(callNeeded);

    await followUp(work, patient, { params, body });
    if (isBadNews(body)) {
      await db
        .updateTable('assignments')
        .set({ withdrawnAt: now })
        .where((row) => row.and({ patientId: patient.id, cycleId: params.id }))
        .where('withdrawnAt', 'is', null)
        .execute();
    }
    await release(work, patient.id, (row) => row('kind', '=', 'pregnancy_test'));
    tellOfResult(work, patient.id);

    const outcome = {
      kind: body.kind,
      transfer: transfer && JSON.stringify(transfer),
      comment: body.comment,
      recordedAt: now,
    };
    return db
      .insertInto('outcomes')
      .values({ ...ofPatient(patient), cycleId: params.id, ...outcome })
      .onConflict((conflict) => conflict.column('cycleId').doUpdateSet(outcome))
      .returningAll()
      .executeTakeFirstOrThrow();
  }),

  handle(withdrawOutcome, async (work, { params }) => {
    await work.changePlan(await ownerOf(work, 'cycles', params.id));
    await work.db.deleteFrom('outcomes').where('cycleId', '=', params.id).execute();
    return undefined;
  }),
];
