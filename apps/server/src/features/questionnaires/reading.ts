import type { Assignment, Question, Revision } from '@ivf/domain/questionnaires/records';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';

export async function readAssignments(db: Db, patientId: string): Promise<Assignment[]> {
  const [assignments, revisions] = await Promise.all([
    db
      .selectFrom('assignments')
      .innerJoin('questionnaireVersions as form', (join) =>
        join
          .onRef('form.questionnaireId', '=', 'assignments.questionnaireId')
          .onRef('form.version', '=', 'assignments.version'),
      )
      .selectAll('assignments')
      .select(['title', 'questions', 'sample'])
      .where('patientId', '=', patientId)
      .orderBy('dueAt')
      .orderBy('title')
      .execute(),
    db
      .selectFrom('responseRevisions')
      .selectAll()
      .where('patientId', '=', patientId)
      .orderBy('seq')
      .execute(),
  ]);
  return assignments.map((assignment) => ({
    ...assignment,
    revisions: revisions.filter(({ assignmentId }) => assignmentId === assignment.id),
  }));
}

export type ReadRevision = Revision & { seq: number; assignmentId: string; questions: Question[] };

/** Her revisions, oldest first, each with the questions as she read them. */
export function selectRevisions(
  db: Db,
  patientId: string,
): SelectQueryBuilder<Tables, 'responseRevisions' | 'questionnaireVersions', ReadRevision> {
  return db
    .selectFrom('responseRevisions')
    .innerJoin('questionnaireVersions', (join) =>
      join
        .onRef('questionnaireVersions.questionnaireId', '=', 'responseRevisions.questionnaireId')
        .onRef('questionnaireVersions.version', '=', 'responseRevisions.version'),
    )
    .selectAll('responseRevisions')
    .select('questions')
    .where('patientId', '=', patientId)
    .orderBy('seq');
}
