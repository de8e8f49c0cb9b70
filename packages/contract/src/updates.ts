import { DRAW_UNITS } from '@ivf/domain/orders/records';
import { CLINICIANS, STAFF } from '@ivf/domain/people';
import {
  CHANGE_KINDS,
  CLOSINGS,
  type TrackedUpdate,
  type Update,
} from '@ivf/domain/updates/records';
import { z } from 'zod';
import { createEvent, cycleClosed } from './cycles';
import { resultHeld, whileHeld } from './held-results';
import { pageOf, pageQuery } from './lists';
import {
  createMedication,
  medicationStopped,
  pastDosesNeeded,
  staleVersion,
  stopMedication,
  updateMedication,
} from './medications';
import { dayValues } from './monitoring';
import { route } from './route';
import { clientId, id, idParams, instant, optionalText } from './values';

const doseShown = z.object({
  dose: z.number(),
  unit: z.string(),
  draw: z.number().nullable(),
  drawUnit: z.enum(DRAW_UNITS).nullable(),
  at: instant,
});

const change = z.object({
  kind: z.enum(CHANGE_KINDS),
  medicationId: id,
  name: z.string(),
  formerName: z.string().nullable(),
  version: z.int(),
  dose: doseShown.nullable(),
  was: doseShown.nullable(),
  everyDays: z.int(),
  until: instant.nullable(),
  lastAt: instant.nullable(),
  onlyAt: z.array(instant),
  knownVersion: z.int(),
  deadline: instant.nullable(),
  settled: z.enum(['log', 'replaced']).nullable(),
});

const visitChange = z.object({
  eventId: id,
  title: z.string(),
  at: instant.nullable().describe('Null once it is cancelled'),
  was: instant.nullable().describe('Null for a new booking'),
  until: instant,
  deadline: instant.nullable(),
  replaced: z.boolean(),
});

export const update = z.object({
  id,
  publishedAt: instant,
  authorName: z.string(),
  changes: z.array(change),
  visits: z.array(visitChange),
  message: z.string().nullable(),
  closedAs: z.enum(CLOSINGS).nullable(),
  closedAt: instant.nullable(),
}) satisfies z.ZodType<Update>;

const trackedUpdate = update.extend({
  reached: z.boolean(),
  recordedByName: z.string().nullable(),
}) satisfies z.ZodType<TrackedUpdate>;

const ofMedication = { medicationId: id };
const some = <Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> =>
  z.array(item).max(20).default([]);

export const publishUpdate = route({
  method: 'POST',
  path: '/cycles/:id/updates',
  summary: 'Publish values, changes, the next visit and a line at once. With no changes it says so',
  who: CLINICIANS,
  params: idParams,
  body: z.object({
    clientId: clientId.optional().describe('The same one twice publishes once'),
    values: dayValues.optional(),
    stops: some(stopMedication.body.pick({ reason: true }).extend(ofMedication)),
    edits: some(updateMedication.body.extend(ofMedication)),
    orders: some(createMedication.body),
    visit: createEvent.body.optional(),
    message: optionalText(2000),
    ...whileHeld,
  }),
  reply: z.object({ id }),
  creates: true,
  problems: [cycleClosed, staleVersion, medicationStopped, pastDosesNeeded, resultHeld],
});

export const listUpdates = route({
  method: 'GET',
  path: '/patients/:id/updates',
  summary: 'What she has been told, newest first: sent, reached her phone, confirmed',
  who: STAFF,
  params: idParams,
  query: pageQuery,
  reply: pageOf(trackedUpdate),
  refreshOn: ['plan.changed', 'record.changed'],
});

export const confirmUpdate = route({
  method: 'POST',
  path: '/updates/:id/confirm',
  summary: 'Confirm that you have read an update',
  who: ['patient'],
  params: idParams,
  repeatable: true,
});

export const confirmByPhone = route({
  method: 'POST',
  path: '/updates/:id/confirm-by-phone',
  summary: 'Record that she confirmed an update by phone',
  who: CLINICIANS,
  params: idParams,
  repeatable: true,
});
