import { listResponses, type ResponseReply, submitResponse } from '@ivf/contract/assignments';
import { fits, urgentQuestions } from '@ivf/domain/questionnaires/answers';
import type { Answers, Assignment, Question, Revision } from '@ivf/domain/questionnaires/records';
import { responsesOf, revisionOf } from '@ivf/domain/questionnaires/responses';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/pages';
import { handle } from '../../platform/feature';
import { markActive, type PatientRow } from '../../platform/patient-row';
import { invalidField, missing } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { checkNear } from '../plans/diary';
import { ofPatient } from '../plans/owner';
import { readAssignments, selectRevisions } from './reading';

const EXPECTED = {
  yesno: 'Give true or false',
  scale: 'Give a whole number from 0 to 10',
  number: 'Give a number, zero or more',
  text: 'Give text',
};

function checkAnswers(questions: Question[], answers: Answers): void {
  for (const [id, answer] of Object.entries(answers)) {
    const question = questions.find((one) => one.id === id);
    if (!question) throw invalidField(`answers.${id}`, 'There is no such question');
    if (!fits(question, answer)) throw invalidField(`answers.${id}`, EXPECTED[question.type]);
  }
}

/** The newest first, by `seq`, which is that of the first submission. */
async function readResponses(
  db: Db,
  patientId: string,
): Promise<(ResponseReply & { seq: number })[]> {
  const [assignments, revisions] = await Promise.all([
    readAssignments(db, patientId),
    selectRevisions(db, patientId).execute(),
  ]);
  return assignments
    .flatMap(({ id: assignmentId, questionnaireId, cycleId, title, dueAt }) =>
      responsesOf(revisions.filter((one) => one.assignmentId === assignmentId)).map((response) => ({
        assignmentId,
        questionnaireId,
        patientId,
        cycleId,
        title,
        ...response,
        id: response.revisions[0].clientId,
        seq: response.revisions[0].seq,
        dueAt: response.date ?? dueAt,
      })),
    )
    .sort((one, other) => other.seq - one.seq);
}

async function append(
  work: Work,
  patient: PatientRow,
  { id: assignmentId, questionnaireId }: Assignment,
  revision: Revision,
): Promise<void> {
  const { db, now } = work;
  const { questions } = await db
    .selectFrom('questionnaireVersions')
    .select('questions')
    .where((row) => row.and({ questionnaireId, version: revision.version }))
    .executeTakeFirstOrThrow(() => invalidField('version', 'There is no such version'));
  checkAnswers(questions, revision.answers);
  if (revision.date) checkNear(work, 'date', revision.date);
  await db
    .insertInto('responseRevisions')
    .values({
      ...revision,
      ...ofPatient(patient),
      assignmentId,
      questionnaireId,
      answers: JSON.stringify(revision.answers),
      urgent: urgentQuestions(questions, revision.answers).length > 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq')
    .executeTakeFirstOrThrow(() => invalidField('clientId', 'Already used for another response'));
  await markActive(db, { id: patient.id, now });
}

export const responseRoutes = [
  // Taken even once it is withdrawn or its cycle closed: an answer made offline may be urgent.
  handle(submitResponse, async (work, { params, body }) => {
    const { db, now, caller } = work;
    const patient = await work.changePlan(caller.userId);
    const assignment = (await readAssignments(db, patient.id)).find(
      ({ questionnaireId, cycleId }) =>
        questionnaireId === params.id.toLowerCase() && cycleId === body.cycleId.toLowerCase(),
    );
    if (!assignment) throw missing();
    const isThis = ({ clientId }: Revision): boolean => clientId === body.clientId;
    if (!assignment.revisions.some(isThis)) {
      const revision = revisionOf(assignment, body, { now, zone: patient.timezone });
      await append(work, patient, assignment, revision);
    }
    const responses = await readResponses(db, patient.id);
    return responses.find(({ revisions }) => revisions.some(isThis)) ?? missing();
  }),

  handle(listResponses, async (work, { params, query: { limit, cursor } }) => {
    const before = readCursor(cursor, z.int()) ?? Infinity;
    const responses = await readResponses(work.db, (await work.patient(params.id)).id);
    const rest = responses.filter(({ seq }) => seq < before);
    return toPage(rest, limit, ({ seq }) => seq);
  }),
];
