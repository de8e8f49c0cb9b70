import { ROUTE_OF } from '@ivf/domain/orders/records';
import { CLINICIANS, STAFF } from '@ivf/domain/people';
import type { Trigger, TriggerDrug } from '@ivf/domain/triggers/records';
import { z } from 'zod';
import { cycleClosed } from './cycles';
import { dose } from './doses';
import { pageOf, pageQuery } from './lists';
import { drugFields } from './medications';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, plainDate, text } from './values';

export const triggerTaken = problem(
  'trigger_taken',
  409,
  'She has already injected the trigger. Send confirmed: "taken" to move the retrieval alone.',
);
export const triggerMissed = problem(
  'trigger_missed',
  409,
  'Her trigger was not logged. Ask her, then send confirmed: "not_injected" to order a new one.',
);

const ending = z.object({ medicationId: id, takesThatDay: z.boolean() });

export const trigger = z.object({
  cycleId: id,
  scheduledAt: instant,
  retrievalAt: instant,
  medicationIds: z.array(id),
  eventId: id,
  ending: z.array(ending),
}) satisfies z.ZodType<Trigger>;

const HOURS = 'Give 1 to 72 hours';
export const hoursBefore = z.number(HOURS).min(1, HOURS).max(72, HOURS);

const REPEAT = 'Give 1 to 24 hours';

/** Replies hold these too, so a blank is refused where `optionalText` would turn it into null. */
export const drugTexts = {
  rxcui: text(12).nullish(),
  instructions: text(2000).nullish(),
  ifMissed: text(2000).nullish(),
};

export const triggerDrug = drugFields
  .pick({ name: true, dose: true, unit: true, concentration: true })
  .extend({
    ...drugTexts,
    method: drugFields.shape.method.refine(
      (method) => !method || ROUTE_OF[method] === 'injection',
      'A trigger is injected',
    ),
    repeatAfterHours: z.number(REPEAT).min(1, REPEAT).max(24, REPEAT).nullish(),
  }) satisfies z.ZodType<TriggerDrug>;

export const triggerDrugs = z
  .array(triggerDrug)
  .min(1, 'Give at least one drug')
  .max(4, 'Give at most four drugs')
  .refine(
    (drugs) => new Set(drugs.map(({ name }) => name.toLowerCase())).size === drugs.length,
    'A drug is listed twice. For a second dose, give the hours to its repeat',
  );

const UNLESS_TAKEN = 'Needed unless she has injected';

export const orderTrigger = route({
  method: 'POST',
  path: '/cycles/:id/trigger',
  summary: 'Order the trigger and book the retrieval; sent again, it moves or replaces them',
  who: CLINICIANS,
  params: idParams,
  body: z.object({
    retrievalAt: instant,
    hoursBefore: hoursBefore.optional().describe(UNLESS_TAKEN),
    medications: triggerDrugs.optional().describe(UNLESS_TAKEN),
    windowMin: drugFields.shape.windowMin.optional(),
    ending: z
      .array(ending)
      .max(50)
      .optional()
      .describe('The stimulation drugs that end. Left out: those that her protocol ends'),
    takesNow: z
      .array(id.toLowerCase())
      .max(50)
      .optional()
      .describe(
        "Of the drugs that `ending` makes last longer, those that she takes now if today's time has passed",
      ),
    confirmed: z.enum(['taken', 'not_injected']).optional(),
    pastDoses: z
      .literal('keep')
      .optional()
      .describe('She was already told, of a time that has passed'),
  }),
  reply: trigger,
  creates: true,
  problems: [cycleClosed, triggerTaken, triggerMissed],
});

const nightTrigger = z.object({
  cycleId: id,
  patientId: id,
  displayName: z.string(),
  phone: z.string().nullable(),
  scheduledAt: instant,
  retrievalAt: instant,
  /** She has picked the time back, or staff have recorded that she did by phone. */
  confirmed: z.boolean(),
  doses: z.array(dose),
  red: z.boolean(),
  /** The red ones first. */
  reasons: z.array(z.string()),
});
export type NightTrigger = z.infer<typeof nightTrigger>;

export const listTriggers = route({
  method: 'GET',
  path: '/triggers',
  summary: "The triggers of one night, by time: tonight's, unless a date is given",
  who: STAFF,
  query: pageQuery.extend({ date: plainDate.optional() }),
  reply: pageOf(nightTrigger),
  refreshOn: ['plan.changed', 'record.changed', 'status.changed'],
});
