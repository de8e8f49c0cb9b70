import { CLINICIANS, STAFF } from '@ivf/domain/people';
import { REACH_STATES } from '@ivf/domain/reminders/reach';
import { PHASES } from '@ivf/domain/protocols/phases';
import { LEVELS } from '@ivf/domain/status/concern';
import type { PatientStatus } from '@ivf/domain/status/status';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { route } from './route';
import { freeText, id, idParams, instant, plainDate, text } from './values';

const level = z.enum(LEVELS, 'Choose red, amber or green');

const patientStatus = z.object({
  patientId: id,
  displayName: z.string(),
  recordNumber: z.string().nullable(),
  dateOfBirth: plainDate.nullable(),
  phone: z.string().nullable(),
  level,
  computedLevel: level,
  sortLevel: level,
  reasons: z.array(z.string()),
  newReasons: z.array(z.string()),
  override: z.object({ level, reason: z.string(), setBy: z.string(), setAt: instant }).nullable(),
  cycleDay: z.int().nullable(),
  phase: z.enum(PHASES).nullable(),
  adherence: z.int().min(0).max(100).nullable(),
  skips: z.array(z.object({ name: z.string(), reason: z.string(), scheduledAt: instant })),
  lastActivityAt: instant.nullable(),
  reach: z.object({ state: z.enum(REACH_STATES), armedUntil: instant.nullable() }),
  nurseId: id.nullable(),
  awaitsUpdate: z.boolean(),
}) satisfies z.ZodType<PatientStatus>;

/** Over the whole clinic, whatever the filter. */
export const levelCounts = z.record(level, z.int());
export type LevelCounts = z.infer<typeof levelCounts>;

export const getDashboard = route({
  method: 'GET',
  path: '/dashboard',
  summary: 'List patients by status: red, then amber, then green',
  who: STAFF,
  query: pageQuery.extend({
    level: level.optional(),
    q: freeText(100).optional().describe('Name, email or record number'),
    nurseId: id.optional(),
    phase: z.enum(PHASES).optional(),
    awaitsUpdate: z.literal('true').optional().describe('Only those seen today with no update yet'),
  }),
  reply: pageOf(patientStatus).extend({ counts: levelCounts }),
  refreshOn: ['status.changed'],
});

export const getStatus = route({
  method: 'GET',
  path: '/patients/:id/status',
  summary: "Read a patient's status",
  who: STAFF,
  params: idParams,
  reply: patientStatus,
  refreshOn: ['status.changed'],
});

export const assignNurse = route({
  method: 'PUT',
  path: '/patients/:id/nurse',
  summary: 'Say which nurse or doctor looks after a patient',
  who: STAFF,
  params: idParams,
  body: z.object({ nurseId: id.toLowerCase().nullable() }),
});

export const overrideInput = z.object({ level, reason: text(500) });

export const setOverride = route({
  method: 'PUT',
  path: '/patients/:id/override',
  summary: "Set a patient's level by hand, until it is cleared",
  who: CLINICIANS,
  params: idParams,
  body: overrideInput,
  reply: patientStatus,
});

export const clearOverride = route({
  method: 'DELETE',
  path: '/patients/:id/override',
  summary: "Go back to the level that a patient's records give",
  who: CLINICIANS,
  params: idParams,
  reply: patientStatus,
});
