import type { Instant } from '../time/instants';
import type { Concern } from './concern';

export type Answer = boolean | number | string;

export interface Question {
  id: string;
  text: string;
  urgentWhen?: { equals: Answer } | { atLeast: number };
}

/** One submission of a questionnaire, with the questions as they then read. */
export interface Revision {
  id: string;
  questions: readonly Question[];
  answers: Readonly<Record<string, Answer>>;
  receivedAt: Instant;
  reviewedAt: Instant | null;
}

export function isUrgent({ urgentWhen }: Question, answer: Answer | undefined): boolean {
  if (!urgentWhen) return false;
  if ('equals' in urgentWhen) return answer === urgentWhen.equals;
  return typeof answer === 'number' && answer >= urgentWhen.atLeast;
}

/** Every revision counts until it is reviewed, so editing an urgent answer does not clear it. */
export function urgentConcerns(revisions: readonly Revision[]): Concern[] {
  return revisions.flatMap(({ id, questions, answers, receivedAt, reviewedAt }) =>
    questions
      .filter((question) => isUrgent(question, answers[question.id]))
      .map((question) => ({
        level: 'red',
        reason: `Urgent answer: ${question.text}`,
        since: receivedAt,
        until: reviewedAt,
        alert: 'urgent_answer',
        cause: `${id}/${question.id}`,
      })),
  );
}
