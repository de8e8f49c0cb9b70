import type { Moment } from '../orders/generate';
import type { Plan } from '../plans/records';
import type { PlainDate } from '../time/dates';
import { earliest, type Instant } from '../time/instants';
import { dateAt } from '../time/zones';
import { dateAsked } from './asking';
import type { Answers, Assignment, Revision } from './records';

/** What she sends. */
export interface Submission {
  clientId: string;
  cycleId: string;
  answers: Answers;
  date?: PlainDate | null;
  version?: number;
}

/** The server and the phone's outbox both go through here. A day still ahead becomes today. */
export function revisionOf(
  assignment: Assignment,
  { clientId, answers, date, version = assignment.version }: Submission,
  { now, zone }: Moment,
): Revision {
  const today = dateAt(now, zone);
  const day = assignment.until && date ? earliest([date, today]) : dateAsked(assignment, today);
  return { clientId, date: day, version, answers, receivedAt: now, reviewedAt: null };
}

/** The plan with this submission in it. One that it already holds changes nothing. */
export function withSubmission(
  plan: Plan,
  questionnaireId: string,
  submission: Submission,
  now: Instant,
): Plan {
  const assignments = plan.assignments.map((one) => {
    const isNew =
      one.questionnaireId === questionnaireId &&
      one.cycleId === submission.cycleId &&
      !one.revisions.some(({ clientId }) => clientId === submission.clientId);
    if (!isNew) return one;
    const revision = revisionOf(one, submission, { now, zone: plan.timezone });
    return { ...one, revisions: [...one.revisions, revision] };
  });
  return { ...plan, assignments };
}

/** Her answers to one assignment, or to one day of it. Submitting again revises it. */
export interface Response<R extends Revision = Revision> {
  date: PlainDate | null;
  /** The latest revision's. */
  answers: Answers;
  version: number;
  submittedAt: Instant;
  updatedAt: Instant;
  /** Oldest first. */
  revisions: [R, ...R[]];
}

export function responseOn<R extends Revision>(
  all: readonly R[],
  date: PlainDate | null,
): Response<R> | null {
  const [first, ...later] = all.filter((revision) => revision.date === date);
  if (!first) return null;
  const { answers, version, receivedAt: updatedAt } = later.at(-1) ?? first;
  const submittedAt = first.receivedAt;
  return { date, answers, version, submittedAt, updatedAt, revisions: [first, ...later] };
}

export function responsesOf<R extends Revision>(revisions: readonly R[]): Response<R>[] {
  const dates = new Set(revisions.map(({ date }) => date));
  return [...dates].flatMap((date) => responseOn(revisions, date) ?? []);
}
