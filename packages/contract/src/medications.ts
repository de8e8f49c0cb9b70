import { PAST_DOSE_CHOICES } from '@ivf/domain/orders/past-doses';
import { DRAW_UNITS, METHODS, ROUTES } from '@ivf/domain/orders/records';
import { CLINICIANS } from '@ivf/domain/people';
import { z } from 'zod';
import { cycleClosed } from './cycles';
import { resultHeld, whileHeld } from './held-results';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, optionalText, plainDate, text, wallTime } from './values';

export const medicationStopped = problem(
  'medication_stopped',
  409,
  'The clinic has stopped this medication.',
);
export const pastDosesNeeded = problem(
  'past_doses_needed',
  409,
  'Some times of this order are already over. Send pastDoses: now, next or keep.',
);
/** Adds `changes`: each field that differs between the base version and the current one. */
export const staleVersion = problem(
  'stale_version',
  409,
  'Someone changed this medication while you were editing it.',
);
export const versionChanges = z.array(
  z.object({ field: z.string(), from: z.unknown(), to: z.unknown() }),
);

export const amount = z
  .number('Give an amount')
  .positive('Give an amount above zero')
  .max(1_000_000, 'Give at most 1,000,000')
  .refine((dose) => Number(dose.toFixed(4)) === dose, 'Use at most four decimal places');

const concentration = z.object({ dose: amount, draw: amount, drawUnit: z.enum(DRAW_UNITS) });

const hold = z.object({ from: plainDate, to: plainDate });

const segment = z.object({
  from: plainDate,
  to: plainDate.nullable(),
  amounts: z.array(z.object({ slot: z.int(), time: wallTime, dose: z.number() })),
  every: z.object({ days: z.int(), countedFrom: plainDate }).optional(),
});

export const medication = z.object({
  id,
  cycleId: id,
  version: z.int(),
  name: z.string(),
  rxcui: z.string().nullable(),
  unit: z.string(),
  route: z.enum(ROUTES),
  method: z.enum(METHODS).nullable(),
  concentration: concentration.nullable(),
  schedule: z.object({
    segments: z.array(segment),
    holds: z.array(hold).optional(),
    at: instant.optional(),
    expectedEnd: plainDate.optional(),
  }),
  windowMin: z.int(),
  critical: z.boolean(),
  callToday: z.boolean(),
  instructions: z.string().nullable(),
  ifMissed: z.string().nullable(),
  status: z.enum(['active', 'stopped']),
  stoppedAt: instant.nullable(),
  stopReason: z.string().nullable(),
});

const medicationReply = medication.extend({
  dose: z.number(),
  times: z.array(wallTime),
  startDate: plainDate,
  endDate: plainDate.nullable(),
});

const WINDOW = 'Give 0 to 240 minutes';

const INTERVAL = 'Give 1 to 90 days';

export const dosing = z.object({
  dose: amount,
  times: z
    .array(wallTime)
    .min(1, 'Give at least one time')
    .max(12, 'Give at most 12 times')
    .refine((times) => new Set(times).size === times.length, 'A time is listed twice'),
  doseAt: z.record(wallTime, amount).optional().describe('The times whose amount is not `dose`'),
});

/** What an order says apart from its dates. */
export const drugFields = dosing.extend({
  name: text(200),
  rxcui: optionalText(12),
  unit: text(30).overwrite((unit) => unit.replace(/^[µμu]g$/i, 'mcg')),
  route: z.enum(ROUTES),
  method: z.enum(METHODS).nullish(),
  concentration: concentration.nullish().describe('`dose` of the drug is `draw` to draw or dial'),
  windowMin: z.int(WINDOW).min(0, WINDOW).max(240, WINDOW),
  everyDays: z.int(INTERVAL).min(1, INTERVAL).max(90, INTERVAL).optional(),
  critical: z.boolean().optional(),
  callToday: z.boolean().optional(),
  instructions: optionalText(2000),
  ifMissed: optionalText(2000),
});

const orderFields = drugFields.extend({
  startDate: plainDate,
  endDate: plainDate.nullable(),
  steps: z
    .array(dosing.extend({ from: plainDate }))
    .max(30)
    .optional()
    .describe('Other amounts and times from later dates on'),
  holds: z.array(hold).max(30).optional().describe('Days with no doses; replaces the earlier list'),
});

export const createMedication = route({
  method: 'POST',
  path: '/cycles/:id/medications',
  summary: 'Order a medication',
  who: CLINICIANS,
  params: idParams,
  body: orderFields.extend({ pastDoses: z.enum(PAST_DOSE_CHOICES).optional() }),
  reply: medicationReply,
  creates: true,
  problems: [pastDosesNeeded, cycleClosed],
});

export const updateMedication = route({
  method: 'PATCH',
  path: '/medications/:id',
  summary: 'Make a new version of a medication; a new amount or times can start on a later date',
  who: CLINICIANS,
  params: idParams,
  body: orderFields.partial().extend({
    baseVersion: z.int32().min(1),
    from: plainDate.optional(),
    /** With a start that moves to today: she takes a dose now, though its time is over. */
    pastDoses: z.literal('now').optional(),
    ...whileHeld,
  }),
  reply: medicationReply,
  problems: [staleVersion, medicationStopped, resultHeld],
});

export const stopMedication = route({
  method: 'POST',
  path: '/medications/:id/stop',
  summary: 'Stop a medication and tell the patient',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ reason: text(500), ...whileHeld }),
  reply: medicationReply,
  repeatable: true,
  problems: [resultHeld],
});
