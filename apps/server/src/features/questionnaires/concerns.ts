import type { Reminded } from '@ivf/domain/reminders/reminders';
import { overdueConcerns, revisionIn, urgentConcerns } from '@ivf/domain/status/answers';
import type { Concern } from '@ivf/domain/status/concern';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { PatientRow, Work } from '../../platform/work';
import { selectRevisions } from './reading';

/** What these patients are still asked, and for which days they have answered. */
export function readAsked(
  db: Db,
  patientIds: string[],
): Promise<(Reminded['assignments'][number] & { patientId: string })[]> {
  return db
    .selectFrom('assignments')
    .innerJoin('cycles', 'cycles.id', 'assignments.cycleId')
    .innerJoin('questionnaireVersions as form', (join) =>
      join
        .onRef('form.questionnaireId', '=', 'assignments.questionnaireId')
        .onRef('form.version', '=', 'assignments.version'),
    )
    .select([
      'assignments.id',
      'assignments.patientId',
      'cycleId',
      'withdrawnAt',
      'title',
      'dueAt',
      'until',
    ])
    .select(
      sql<{ date: string | null }[]>`(
          select coalesce(jsonb_agg(jsonb_build_object('date', date)), '[]')
          from response_revisions where assignment_id = assignments.id)`.as('revisions'),
    )
    .where('assignments.patientId', 'in', patientIds)
    .where('withdrawnAt', 'is', null)
    .where('closedAs', 'is', null)
    .orderBy('title')
    .execute();
}

/** What her answers, and those that she still owes, mean for her status. */
export async function answerConcerns(db: Db, patient: PatientRow): Promise<Concern[]> {
  const [urgent, asked] = await Promise.all([
    selectRevisions(db, patient.id)
      .where(sql<boolean>`urgent and reviewed_at is null`)
      .execute(),
    readAsked(db, [patient.id]),
  ]);
  return [...urgentConcerns(urgent), ...overdueConcerns(asked, patient.timezone)];
}

export async function reviewAnswers(
  { db, now }: Work,
  patientId: string,
  causes: string[],
): Promise<void> {
  await db
    .updateTable('responseRevisions')
    .set({ reviewedAt: now })
    .where('patientId', '=', patientId)
    .where('clientId', 'in', causes.map(revisionIn))
    .execute();
}
