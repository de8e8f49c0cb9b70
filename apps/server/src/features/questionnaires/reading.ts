import type { Assignment, Question, Revision } from '@ivf/domain/questionnaires/records';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import type { Given } from '../../platform/database/statements';
import type { Tables } from '../../platform/database/tables';

type Asking = Omit<Assignment, 'revisions'>;

export function selectAssignments(db: Db, patientId: Given<string>): Rows<Asking> {
  return db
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
    .orderBy('title');
}

export function withRevisions(
  assignments: Asking[],
  revisions: (Revision & { assignmentId: string })[],
): Assignment[] {
  return assignments.map((assignment) => ({
    ...assignment,
    revisions: revisions.filter(({ assignmentId }) => assignmentId === assignment.id),
  }));
}

export async function readAssignments(db: Db, patientId: string): Promise<Assignment[]> {
  return withRevisions(
    await selectAssignments(db, patientId).execute(),
    await selectRevisions(db, patientId).execute(),
  );
}

export type ReadRevision = Revision & { seq: number; assignmentId: string; questions: Question[] };

/** Her revisions, oldest first, each with the questions as she read them. */
export function selectRevisions(
  db: Db,
  patientId: Given<string>,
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
