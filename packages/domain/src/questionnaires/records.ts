import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

export const QUESTION_TYPES = ['yesno', 'scale', 'number', 'text'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** A scale runs from 0 to this. */
export const SCALE_TOP = 10;

export type Answer = boolean | number | string;
/** By the question's id. A question that she left out has none. */
export type Answers = Record<string, Answer>;

export interface Question {
  id: string;
  type: QuestionType;
  text: string;
  /** Of a number. */
  unit?: string;
  urgentWhen?: { equals: Answer } | { atLeast: number };
}

/** What one version of a questionnaire asks. A version never changes. */
export interface Form {
  version: number;
  title: string;
  questions: Question[];
  /** It came with the product, and no doctor of the clinic has approved it yet. */
  sample: boolean;
}

export interface Questionnaire extends Form {
  id: string;
  /** It is no longer offered. */
  archived: boolean;
}

/** One submission: a fact, only ever appended. */
export interface Revision {
  clientId: string;
  /** The day that it answers for, or null if the questionnaire is asked once. */
  date: PlainDate | null;
  /** The version that her screen showed. */
  version: number;
  answers: Answers;
  receivedAt: Instant;
  /** When staff dealt with an urgent answer in it. */
  reviewedAt: Instant | null;
}

/** A questionnaire that she is asked in one cycle, in the version that she was given. */
export interface Assignment extends Form {
  id: string;
  cycleId: string;
  questionnaireId: string;
  dueAt: PlainDate;
  /** It is asked each day from `dueAt` to this one. Null if it is asked once. */
  until: PlainDate | null;
  withdrawnAt: Instant | null;
  /** Oldest first. */
  revisions: Revision[];
}
