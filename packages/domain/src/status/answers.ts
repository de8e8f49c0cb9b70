import { urgentQuestions } from '../questionnaires/answers';
import { type Asked, overdueFrom } from '../questionnaires/asking';
import type { Question, Revision } from '../questionnaires/records';
import { startOfDay, type Zone } from '../time/zones';
import type { Concern } from './concern';

const figureOf = (answer: unknown): string => (typeof answer === 'number' ? ` (${answer})` : '');

/** Every revision counts until it is reviewed, so editing an urgent answer does not clear it. */
export function urgentConcerns(
  revisions: readonly (Revision & { questions: readonly Question[] })[],
): Concern[] {
  return revisions.flatMap(({ clientId, questions, answers, receivedAt, reviewedAt }) =>
    urgentQuestions(questions, answers).map((question) => ({
      level: 'red',
      reason: `Urgent answer: ${question.text}${figureOf(answers[question.id])}`,
      since: receivedAt,
      until: reviewedAt,
      alert: 'urgent_answer',
      cause: `${clientId}/${question.id}`,
    })),
  );
}

/** The `clientId` of the revision behind the cause of an urgent answer. */
export function revisionIn(cause: string): string {
  return cause.slice(0, cause.indexOf('/'));
}

export function overdueConcerns(
  assignments: readonly (Asked & { title: string })[],
  zone: Zone,
): Concern[] {
  return assignments.flatMap((assignment) => {
    const date = overdueFrom(assignment);
    if (date === null) return [];
    const reason = `Questionnaire overdue: ${assignment.title}`;
    return { level: 'amber', reason, since: startOfDay(date, zone), until: null, alert: null };
  });
}
