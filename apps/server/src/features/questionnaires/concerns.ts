import type { Reminded } from '@ivf/domain/reminders/reminders';
import { revisionIn } from '@ivf/domain/status/answers';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import { anyOf, type Given } from '../../platform/database/statements';
import type { Work } from '../../platform/work';

/** What these patients are still asked, and for which days they have answered. */
export function selectAsked(
  db: Db,
  patientIds: Given<string[]>,
): Rows<Reminded['assignments'][number] & { patientId: string }> {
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
    .where('assignments.patientId', '=', anyOf(patientIds))
    .where('withdrawnAt', 'is', null)
    .where('closedAs', 'is', null)
    .orderBy('title');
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
