import { randomUUID } from 'node:crypto';
import { assignQuestionnaire, withdrawAssignment } from '@ivf/contract/assignments';
import type { Assignment } from '@ivf/domain/questionnaires/records';
import { daysBetween, type PlainDate } from '@ivf/domain/time/dates';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField, missing } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { checkNear } from '../plans/diary';
import { changeOpenCycle, ofPatient } from '../plans/owner';
import { selectQuestionnaires } from './forms';
import { selectRevisions } from './reading';

const LONGEST_RUN_DAYS = 120;

interface Asking {
  cycleId: string;
  questionnaireId: string;
  dueAt: PlainDate;
  until?: PlainDate | null;
}

/** Assigning it again in the same cycle moves its dates and gives her its latest version. */
export async function assign(
  work: Work,
  patient: PatientRow,
  { cycleId, questionnaireId, dueAt, until = null }: Asking,
): Promise<Assignment> {
  const { db } = work;
  checkNear(work, 'dueAt', dueAt);
  if (until && until < dueAt) throw invalidField('until', 'The last day is before the first');
  if (until && daysBetween(dueAt, until) >= LONGEST_RUN_DAYS) {
    throw invalidField('until', `Ask daily for at most ${LONGEST_RUN_DAYS} days`);
  }
  const { version, ...form } = await selectQuestionnaires(db)
    .where('id', '=', questionnaireId)
    .executeTakeFirstOrThrow(missing);
  const terms = { version, dueAt, until, withdrawnAt: null };
  const row = await db
    .insertInto('assignments')
    .values({ id: randomUUID(), ...ofPatient(patient), cycleId, questionnaireId, ...terms })
    .onConflict((conflict) =>
      conflict.columns(['patientId', 'cycleId', 'questionnaireId']).doUpdateSet(terms),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  const revisions = selectRevisions(db, patient.id).where('assignmentId', '=', row.id);
  return { ...form, ...row, revisions: await revisions.execute() };
}

async function withdraw({ db, now }: Work, assignmentId: string): Promise<void> {
  await db
    .updateTable('assignments')
    .set({ withdrawnAt: now })
    .where('id', '=', assignmentId)
    .where('withdrawnAt', 'is', null)
    .execute();
}

export const assignmentRoutes = [
  handle(assignQuestionnaire, async (work, { params, body }) => {
    const { patient, cycle } = await changeOpenCycle(work, params.id);
    return assign(work, patient, { ...body, cycleId: cycle.id });
  }),

  handle(withdrawAssignment, async (work, { params }) => {
    const { patientId } = await work.db
      .selectFrom('assignments')
      .select('patientId')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(missing);
    await work.changePlan(patientId);
    await withdraw(work, params.id);
    return undefined;
  }),
];
