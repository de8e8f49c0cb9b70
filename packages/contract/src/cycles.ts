import { CLINICIANS } from '@ivf/domain/people';
import { CYCLE_STATUSES, EVENT_KINDS, EVENT_STATUSES } from '@ivf/domain/plans/records';
import { z } from 'zod';
import { anchors } from './anchors';
import { resultHeld, whileHeld } from './held-results';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, optionalText, plainDate, text } from './values';

export const cycleClosed = problem('cycle_closed', 409, 'This cycle is completed or cancelled.');

const closedAs = z.enum(['completed', 'cancelled']);

export const cycle = z.object({
  id,
  patientId: id,
  name: z.string(),
  startDate: plainDate,
  closedAs: closedAs.nullable(),
  closedAt: instant.nullable(),
  anchors,
  followsCycleId: id.nullable(),
});
export const cycleReply = cycle.extend({ status: z.enum(CYCLE_STATUSES) });

export const clinicEvent = z.object({
  id,
  cycleId: id,
  kind: z.enum(EVENT_KINDS),
  title: z.string(),
  at: instant,
  location: z.string().nullable(),
  instructions: z.string().nullable(),
  preparation: z.string().nullable(),
  status: z.enum(EVENT_STATUSES),
  estimated: z.boolean(),
});

export const nurseNote = z.object({
  id,
  cycleId: id,
  authorId: id,
  authorName: z.string(),
  date: plainDate,
  text: z.string(),
  visibleToPatient: z.boolean(),
  createdAt: instant,
});

export const createCycle = route({
  method: 'POST',
  path: '/patients/:id/cycles',
  summary: 'Start a cycle',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ name: text(100), startDate: plainDate, ...whileHeld }),
  reply: cycleReply,
  creates: true,
  problems: [resultHeld],
});

export const closeCycle = route({
  method: 'POST',
  path: '/cycles/:id/close',
  summary: 'Complete or cancel a cycle: its medications stop, but for those carried on',
  who: CLINICIANS,
  params: idParams,
  body: z.object({
    status: closedAs,
    /** Medications that go on unchanged in another open cycle of hers. */
    carryOn: z.object({ cycleId: id, medicationIds: z.array(id).max(100) }).optional(),
    ...whileHeld,
  }),
  reply: cycleReply,
  problems: [cycleClosed, resultHeld],
});

const eventFields = z.object({
  kind: z.enum(EVENT_KINDS),
  title: text(200),
  at: instant,
  location: optionalText(200),
  instructions: optionalText(2000),
  preparation: optionalText(2000),
});

export const createEvent = route({
  method: 'POST',
  path: '/cycles/:id/events',
  summary: 'Add a test, appointment or milestone',
  who: CLINICIANS,
  params: idParams,
  body: eventFields.extend(whileHeld),
  reply: clinicEvent,
  creates: true,
  problems: [cycleClosed, resultHeld],
});

export const updateEvent = route({
  method: 'PATCH',
  path: '/events/:id',
  summary: 'Move or change an event, cancel it or mark it done',
  who: CLINICIANS,
  params: idParams,
  body: eventFields.extend({ status: z.enum(EVENT_STATUSES), ...whileHeld }).partial(),
  reply: clinicEvent,
  repeatable: true,
  problems: [cycleClosed, resultHeld],
});

export const createNote = route({
  method: 'POST',
  path: '/cycles/:id/notes',
  summary: 'Add a nurse note to a date',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ date: plainDate, text: text(2000), visibleToPatient: z.boolean() }),
  reply: nurseNote,
  creates: true,
});
