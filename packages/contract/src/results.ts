import { CLINICIANS } from '@ivf/domain/people';
import { countFaults, type EmbryoReport, FATES, GENETICS } from '@ivf/domain/results/embryos';
import { type CycleOutcome, OUTCOME_KINDS } from '@ivf/domain/results/outcomes';
import { z } from 'zod';
import { createEvent, cycleClosed } from './cycles';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, optionalText, plainDate, text } from './values';

export const callNeeded = problem(
  'call_needed',
  409,
  'She hears results from a person first. Call her, then record this.',
);
export const staleReport = problem(
  'stale_report',
  409,
  'Someone updated her embryos after you opened them. Open them again.',
);

const MOST_EGGS = 100;
const COUNT = `Give a whole number from 0 to ${MOST_EGGS}`;
const count = z.int(COUNT).min(0, COUNT).max(MOST_EGGS, COUNT).nullable().default(null);
const counts = z.object({
  eggs: count,
  mature: count,
  frozenEggs: count,
  fertilised: count,
  blastocysts: count,
});

const AGE = 'Give a day from 0 to 7';
const embryoDay = z.int(AGE).min(0, AGE).max(7, AGE);

const embryo = z.object({
  number: z.int('Give its number').min(1).max(999),
  day: embryoDay.nullable().default(null),
  grade: text(20).nullable().default(null),
  genetics: z.enum(GENETICS).nullable().default(null),
  fate: z.enum(FATES),
});

export const embryoReport = z.object({
  id,
  cycleId: id,
  counts,
  embryos: z.array(embryo),
  comment: z.string().nullable(),
  nextUpdateOn: plainDate.nullable(),
  reportedAt: instant,
  held: z.boolean(),
}) satisfies z.ZodType<EmbryoReport>;

const transfer = z.object({ date: plainDate, embryoDays: embryoDay });

export const cycleOutcome = z.object({
  cycleId: id,
  kind: z.enum(OUTCOME_KINDS),
  transfer: transfer.nullable(),
  comment: z.string().nullable(),
  recordedAt: instant,
}) satisfies z.ZodType<CycleOutcome>;

const called = z.boolean().default(false).describe('A person has told her, so it is not held');

export const reportEmbryos = route({
  method: 'POST',
  path: '/cycles/:id/embryos',
  summary: "Give all that is now known of a retrieval's eggs and embryos",
  who: CLINICIANS,
  params: idParams,
  body: z
    .object({
      counts,
      embryos: z
        .array(embryo)
        .max(MOST_EGGS)
        .refine(
          (all) => new Set(all.map(({ number }) => number)).size === all.length,
          'Two embryos have the same number',
        ),
      comment: optionalText(2000),
      nextUpdateOn: plainDate.nullable().default(null),
      basedOn: id.nullish().describe('The latest report that you saw, or null if there was none'),
      called,
    })
    .superRefine((report, context) => {
      for (const { field, message } of countFaults(report)) {
        context.addIssue({ code: 'custom', path: field.split('.'), message });
      }
    }),
  reply: embryoReport,
  creates: true,
  problems: [staleReport],
});

export const recordOutcome = route({
  method: 'PUT',
  path: '/cycles/:id/outcome',
  summary: 'Record a confirmed pregnancy, a negative test or a loss, with what follows from it',
  who: CLINICIANS,
  params: idParams,
  body: z
    .object({
      kind: z.enum(OUTCOME_KINDS, 'Choose the outcome'),
      transfer: transfer.nullable().default(null),
      comment: optionalText(2000),
      stopMedicationIds: z.array(id).max(100).default([]),
      cancelEventIds: z.array(id).max(100).default([]),
      followUp: createEvent.body.optional(),
      called,
    })
    .refine((outcome) => outcome.kind !== 'pregnant' || outcome.transfer !== null, {
      path: ['transfer'],
      error: 'Give the transfer that the pregnancy is dated from',
    }),
  reply: cycleOutcome,
  problems: [callNeeded, cycleClosed],
});

export const withdrawOutcome = route({
  method: 'DELETE',
  path: '/cycles/:id/outcome',
  summary: 'Take back an outcome that was recorded by mistake',
  who: CLINICIANS,
  params: idParams,
});
