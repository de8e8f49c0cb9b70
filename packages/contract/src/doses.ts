import { SNOOZE_MINUTES } from '@ivf/domain/doses/questions';
import { DOSE_STATES, LOG_FLAGS, LOG_STATES } from '@ivf/domain/doses/records';
import { DRAW_UNITS, METHODS, ROUTES } from '@ivf/domain/orders/records';
import { AT_HOME, CLINICIANS } from '@ivf/domain/people';
import { z } from 'zod';
import { medicationStopped } from './medications';
import { problem } from './problems';
import { route } from './route';
import { clientId, id, idParams, instant, optionalText, plainDate } from './values';

export const cannotSnooze = problem('cannot_snooze', 409, 'A critical dose cannot be snoozed.');

/** Not a 403, which tells the app that its user has to sign in again. */
export const hersAlone = problem('hers_alone', 409, 'Only the patient can do this.');

const terms = z.object({
  version: z.int(),
  name: z.string(),
  dose: z.number(),
  unit: z.string(),
  draw: z.number().nullable(),
  drawUnit: z.enum(DRAW_UNITS).nullable(),
  route: z.enum(ROUTES),
  method: z.enum(METHODS).nullable(),
  scheduledAt: instant,
  windowMin: z.int(),
  dueUntil: instant,
  critical: z.boolean(),
  callToday: z.boolean(),
});

const doseLog = z.object({
  clientId: z.string(),
  doseId: id,
  authorId: id,
  authorName: z.string().nullable(),
  state: z.enum(LOG_STATES),
  loggedAt: instant,
  receivedAt: instant,
  shownVersion: z.int(),
  supersedes: z.string().nullable(),
  skipReason: z.string().nullable(),
  snoozeMin: z.int().nullable(),
  flags: z.array(z.enum(LOG_FLAGS)),
});

export const planDose = terms.extend({
  id,
  medicationId: id,
  cycleId: id,
  date: plainDate,
  slot: z.int(),
  withdrawnAt: instant.nullable(),
  reviewedAt: instant.nullable(),
  logState: z.enum(LOG_STATES),
  logClientId: z.string().nullable(),
  loggedAt: instant.nullable(),
  skipReason: z.string().nullable(),
  snoozeUntil: instant.nullable(),
  timingWarning: z.boolean(),
  minutesOutside: z.int(),
  history: z.array(terms),
  logs: z.array(doseLog),
});

/** A dose with its state at the moment of the reply. */
export const dose = planDose.extend({ state: z.enum(DOSE_STATES) });

const entry = z.object({
  clientId,
  loggedAt: instant.optional(),
  skipReason: optionalText(500),
  shownVersion: z.int32().min(1).optional(),
  supersedes: clientId.optional(),
});

const hasReason = (log: { state: string; skipReason: string | null }): boolean =>
  log.state !== 'skipped' || log.skipReason !== null;
const NEEDS_REASON = { path: ['skipReason'], error: 'Give a reason for skipping' };

export const logDose = route({
  method: 'POST',
  path: '/doses/:id/log',
  summary: 'Log a dose as taken, skipped or snoozed; `due` undoes a log',
  who: AT_HOME,
  params: idParams,
  body: entry
    .extend({ state: z.enum(LOG_STATES), snoozeMin: z.literal(SNOOZE_MINUTES).optional() })
    .refine(hasReason, NEEDS_REASON)
    .refine((log) => log.state !== 'snoozed' || log.snoozeMin !== undefined, {
      path: ['snoozeMin'],
      error: 'Snooze for 15, 30 or 60 minutes',
    }),
  reply: dose,
  repeatable: true,
  problems: [medicationStopped, cannotSnooze, hersAlone],
});

export const reportDose = route({
  method: 'POST',
  path: '/doses/:id/log-by-phone',
  summary: 'Record what she said by phone about a dose. The log is marked as such',
  who: CLINICIANS,
  params: idParams,
  body: entry
    .extend({ state: z.enum(['taken', 'skipped', 'due']) })
    .refine(hasReason, NEEDS_REASON),
  reply: dose,
  repeatable: true,
});
