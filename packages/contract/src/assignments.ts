import { CLINICIANS, STAFF } from '@ivf/domain/people';
import type { Assignment } from '@ivf/domain/questionnaires/records';
import { z } from 'zod';
import { cycleClosed } from './cycles';
import { pageOf, pageQuery } from './lists';
import { answer, form, MAX_QUESTIONS, questionId, questions } from './questionnaires';
import { route } from './route';
import { clientId, id, idParams, instant, plainDate } from './values';

const answers = z.record(questionId, answer);

const revision = z.object({
  clientId: z.string(),
  date: plainDate.nullable(),
  version: z.int(),
  answers,
  receivedAt: instant,
  reviewedAt: instant.nullable(),
});

export const assignment = form.extend({
  id,
  cycleId: id,
  questionnaireId: id,
  dueAt: plainDate,
  until: plainDate.nullable(),
  withdrawnAt: instant.nullable(),
  revisions: z.array(revision),
}) satisfies z.ZodType<Assignment>;

const response = z.object({
  /** The `clientId` of its first submission. */
  id: z.string(),
  assignmentId: id,
  questionnaireId: id,
  patientId: id,
  cycleId: id,
  title: z.string(),
  date: plainDate.nullable(),
  dueAt: plainDate,
  answers,
  submittedAt: instant,
  updatedAt: instant,
  /** Each with the questions as she read them. */
  revisions: z.array(revision.extend({ questions })),
});
export type ResponseReply = z.infer<typeof response>;

export const assignQuestionnaire = route({
  method: 'POST',
  path: '/cycles/:id/questionnaires',
  summary:
    'Ask a questionnaire by a date, or each day up to `until`. Assigning it again moves its dates and gives her its latest version',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ questionnaireId: id, dueAt: plainDate, until: plainDate.nullish() }),
  reply: assignment,
  creates: true,
  repeatable: true,
  problems: [cycleClosed],
});

export const withdrawAssignment = route({
  method: 'DELETE',
  path: '/assignments/:id',
  summary: 'Stop asking a questionnaire; her answers stay',
  who: CLINICIANS,
  params: idParams,
});

export const submitResponse = route({
  method: 'PUT',
  path: '/questionnaires/:id/response',
  summary: 'Answer a questionnaire, or one day of it; submitting again revises the same response',
  who: ['patient'],
  params: idParams,
  body: z.object({
    clientId,
    cycleId: id,
    answers: answers
      .refine((all) => Object.keys(all).length > 0, 'Answer at least one question')
      .refine((all) => Object.keys(all).length <= MAX_QUESTIONS, 'Too many answers'),
    date: plainDate.nullish(),
    /** The one that her screen showed. */
    version: z.int32().min(1).optional(),
  }),
  reply: response,
});

export const listResponses = route({
  method: 'GET',
  path: '/patients/:id/responses',
  summary: "A patient's responses with every revision, the newest first",
  who: STAFF,
  params: idParams,
  query: pageQuery,
  reply: pageOf(response),
  refreshOn: ['plan.changed'],
});
