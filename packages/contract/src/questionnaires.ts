import { STAFF } from '@ivf/domain/people';
import { canBeUrgent } from '@ivf/domain/questionnaires/answers';
import { QUESTION_TYPES, type Questionnaire } from '@ivf/domain/questionnaires/records';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { freeText, id, idParams, text } from './values';

export const MAX_QUESTIONS = 50;

export const staleQuestionnaire = problem(
  'stale_questionnaire',
  409,
  'Someone changed this questionnaire after you opened it. Open it again to see their version.',
);

export const answer = z.union(
  [z.boolean(), z.number().max(1_000_000, 'Give at most 1,000,000'), freeText(2000)],
  'Give true, false, a number or text',
);

// Answers are looked up by this id in a plain object.
export const questionId = text(60).refine((key) => !(key in Object.prototype), 'Use another id');

export const question = z
  .object({
    id: questionId,
    type: z.enum(QUESTION_TYPES, 'Choose yesno, scale, number or text'),
    text: text(300),
    unit: text(20).optional(),
    urgentWhen: z
      .union(
        [z.strictObject({ equals: answer }), z.strictObject({ atLeast: z.number() })],
        'Give either equals or atLeast',
      )
      .optional(),
  })
  .refine((one) => !one.urgentWhen || canBeUrgent(one), {
    path: ['urgentWhen'],
    error: 'No answer to this question could meet this rule',
  });

export const questions = z
  .array(question)
  .min(1, 'Add at least one question')
  .max(MAX_QUESTIONS, `Ask at most ${MAX_QUESTIONS} questions`)
  .refine((all) => new Set(all.map((one) => one.id)).size === all.length, 'An id is used twice');

export const form = z.object({
  version: z.int(),
  title: z.string(),
  questions,
  sample: z.boolean(),
});

const questionnaire = form.extend({
  id,
  archived: z.boolean(),
}) satisfies z.ZodType<Questionnaire>;

const draft = z.object({ title: text(200), questions });
const baseVersion = z.int32().min(1);

export const listQuestionnaires = route({
  method: 'GET',
  path: '/questionnaires',
  summary: "The clinic's questionnaires, by title",
  who: STAFF,
  query: pageQuery,
  reply: pageOf(questionnaire),
});

export const getQuestionnaire = route({
  method: 'GET',
  path: '/questionnaires/:id',
  summary: 'The latest version of a questionnaire',
  who: STAFF,
  params: idParams,
  reply: questionnaire,
});

export const createQuestionnaire = route({
  method: 'POST',
  path: '/questionnaires',
  summary: 'Write a questionnaire; a scale runs from 0 to 10',
  who: STAFF,
  body: draft,
  reply: questionnaire,
  creates: true,
});

export const updateQuestionnaire = route({
  method: 'PATCH',
  path: '/questionnaires/:id',
  summary: 'Make a new version of a questionnaire, for later assignments, or archive it',
  who: STAFF,
  params: idParams,
  body: draft.extend({ archived: z.boolean() }).partial().extend({ baseVersion }),
  reply: questionnaire,
  problems: [staleQuestionnaire],
});

export const approveQuestionnaire = route({
  method: 'POST',
  path: '/questionnaires/:id/approve',
  summary: 'Approve a sample questionnaire as the version given reads',
  who: ['doctor'],
  params: idParams,
  body: z.object({ baseVersion }),
  reply: questionnaire,
  repeatable: true,
  problems: [staleQuestionnaire],
});
