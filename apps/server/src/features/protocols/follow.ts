import { randomUUID } from 'node:crypto';
import type { Cycle } from '@ivf/domain/plans/records';
import type { Anchors } from '@ivf/domain/protocols/anchors';
import { type Step, stepsToFollow } from '@ivf/domain/protocols/follow';
import type { AppliedProtocol } from '@ivf/domain/protocols/records';
import type { Db } from '../../platform/database/database';
import type { PatientRow } from '../../platform/patient-row';
import type { CallerWork } from '../../platform/work';
import { readDoses } from '../doses/store';
import { suggest } from '../library/suggest';
import { prescribe } from '../medications/order';
import { stop } from '../medications/stop';
import { saveEdit } from '../medications/store';
import { ofPatient } from '../plans/owner';
import { assign } from '../questionnaires/assign';
import { openDraft } from '../updates/draft';

export async function appliedProtocolOf(db: Db, cycleId: string): Promise<AppliedProtocol | null> {
  const row = await db
    .selectFrom('appliedProtocols')
    .select('protocol')
    .where('cycleId', '=', cycleId)
    .executeTakeFirst();
  return row?.protocol ?? null;
}

/** Does the step, and notes in `applied` what it made. */
async function take(
  work: CallerWork,
  patient: PatientRow,
  cycleId: string,
  applied: AppliedProtocol,
  step: Step,
): Promise<unknown> {
  const { db } = work;
  switch (step.step) {
    case 'prescribe': {
      const draft = { ...step.drug, schedule: step.schedule };
      return (applied.medicationIds[step.index] = (
        await prescribe(work, patient, cycleId, draft, 'next')
      ).id);
    }
    case 'reschedule':
      return saveEdit(work, patient, step.medication, { schedule: step.schedule });
    case 'stop':
      return stop(work, patient, step.medication, 'Its dates moved');
    case 'book': {
      const { visit, at, estimated } = step;
      const { kind, title, preparation } = visit;
      const id = (applied.eventIds[step.index] = randomUUID());
      return db
        .insertInto('events')
        .values({
          id,
          ...ofPatient(patient),
          cycleId,
          kind,
          title,
          preparation,
          at,
          estimated,
          status: 'scheduled',
        })
        .execute();
    }
    case 'move':
      return db
        .updateTable('events')
        .set({ at: step.at, estimated: step.estimated })
        .where('id', '=', step.event.id)
        .execute();
    case 'assign':
      return assign(work, patient, {
        cycleId,
        questionnaireId: step.questionnaireId,
        dueAt: step.dueAt,
        until: step.until,
      });
    case 'suggest': {
      // An article that has since been deleted must not hold up a trigger.
      const { articleId, date } = step;
      const article = await db
        .selectFrom('articles')
        .select('id')
        .where('id', '=', articleId)
        .executeTakeFirst();
      return article && suggest(work, patient, { cycleId, articleId, date });
    }
  }
}

/** Gives the cycle these anchors, and brings all that its protocol hangs on them into line. */
export async function follow(
  work: CallerWork,
  patient: PatientRow,
  cycle: Cycle,
  applied: AppliedProtocol | null,
  anchors: Anchors,
): Promise<Cycle> {
  const { db, now } = work;
  await openDraft(work, patient.id);
  const startDate = anchors.start?.date ?? cycle.startDate;
  await db
    .updateTable('cycles')
    .set({ startDate, anchors: JSON.stringify(anchors) })
    .where('id', '=', cycle.id)
    .execute();
  if (applied) {
    const ofCycle = { patientId: patient.id, cycleId: cycle.id };
    const [medications, doses, events] = await Promise.all([
      db
        .selectFrom('medications')
        .selectAll()
        .where((row) => row.and(ofCycle))
        .execute(),
      readDoses(db, patient.id, (row) => row('cycleId', '=', cycle.id)),
      db
        .selectFrom('events')
        .selectAll()
        .where((row) => row.and(ofCycle))
        .execute(),
    ]);
    const move = { before: cycle.anchors, after: anchors, now, zone: patient.timezone };
    for (const step of stepsToFollow(applied, { medications, doses, events }, move)) {
      await take(work, patient, cycle.id, applied, step);
    }
    const protocol = JSON.stringify(applied);
    await db
      .insertInto('appliedProtocols')
      .values({ cycleId: cycle.id, ...ofPatient(patient), protocol })
      .onConflict((conflict) => conflict.column('cycleId').doUpdateSet({ protocol }))
      .execute();
  }
  return { ...cycle, startDate, anchors };
}
