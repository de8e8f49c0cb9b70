import { PAST_DOSE_CHOICES } from '@ivf/domain/orders/past-doses';
import { ROUTES } from '@ivf/domain/orders/records';
import { CLINICIANS } from '@ivf/domain/people';
import { z } from 'zod';
import { cycleClosed } from './cycles';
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

const segment = z.object({
  from: plainDate,
  to: plainDate.nullable(),
  amounts: z.array(z.object({ slot: z.int(), time: wallTime, dose: z.number() })),
});

export const medication = z.object({
  id,
  cycleId: id,
  version: z.int(),
  name: z.string(),
  rxcui: z.string().nullable(),
  unit: z.string(),
  route: z.enum(ROUTES),
  schedule: z.object({ segments: z.array(segment) }),
  windowMin: z.int(),
  critical: z.boolean(),
  callToday: z.boolean(),
  instructions: z.string().nullable(),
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

const orderFields = z.object({
  name: text(200),
  rxcui: optionalText(12),
  dose: z
    .number('Give an amount')
    .positive('Give an amount above zero')
    .max(1_000_000, 'Give at most 1,000,000')
    .refine((dose) => Number(dose.toFixed(4)) === dose, 'Use at most four decimal places'),
  unit: text(30).overwrite((unit) => unit.replace(/^[µμu]g$/i, 'mcg')),
  route: z.enum(ROUTES),
  times: z
    .array(wallTime)
    .min(1, 'Give at least one time')
    .max(12, 'Give at most 12 times')
    .refine((times) => new Set(times).size === times.length, 'A time is listed twice'),
  windowMin: z.int(WINDOW).min(0, WINDOW).max(240, WINDOW),
  startDate: plainDate,
  endDate: plainDate.nullable(),
  critical: z.boolean().optional(),
  callToday: z.boolean().optional(),
  instructions: optionalText(2000),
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
  body: orderFields.partial().extend({ baseVersion: z.int32().min(1), from: plainDate.optional() }),
  reply: medicationReply,
  problems: [staleVersion, medicationStopped],
});

export const stopMedication = route({
  method: 'POST',
  path: '/medications/:id/stop',
  summary: 'Stop a medication and tell the patient',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ reason: text(500) }),
  reply: medicationReply,
  repeatable: true,
});
