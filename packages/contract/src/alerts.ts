import { CLINICIANS, STAFF } from '@ivf/domain/people';
import type { Alert } from '@ivf/domain/status/alerts';
import { ALERT_KINDS } from '@ivf/domain/status/concern';
import { COVER } from '@ivf/domain/status/paging';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, text } from './values';

export const alertClosed = problem('alert_closed', 409, 'This alert has already been closed.');
export const alertClaimed = problem('alert_claimed', 409, 'Somebody else has claimed this alert.');
export const alertChanged = problem(
  'alert_changed',
  409,
  'This alert has a new cause. Read it again before you resolve it.',
);

export const alert = z.object({
  id,
  patientId: id,
  displayName: z.string(),
  phone: z.string().nullable(),
  kind: z.enum(ALERT_KINDS),
  level: z.enum(['red', 'amber']),
  reasons: z.array(z.string()),
  version: z.int(),
  causeGone: z.boolean(),
  openedAt: instant,
  claimedBy: id.nullable(),
  claimedByName: z.string().nullable(),
  claimedAt: instant.nullable(),
  closedAt: instant.nullable(),
  resolvedByName: z.string().nullable(),
  note: z.string().nullable(),
}) satisfies z.ZodType<Alert>;

export const listAlerts = route({
  method: 'GET',
  path: '/alerts',
  summary: 'List open alerts: pages, then red, then amber, the oldest first',
  who: STAFF,
  query: pageQuery.extend({ patientId: id.optional() }),
  reply: pageOf(alert),
  refreshOn: ['status.changed'],
});

export const listClosedAlerts = route({
  method: 'GET',
  path: '/alerts/closed',
  summary: 'List closed alerts with their notes, the latest first',
  who: STAFF,
  query: pageQuery.extend({ patientId: id.optional() }),
  reply: pageOf(alert),
  refreshOn: ['status.changed'],
});

/** Counting stops here, so that a badge costs the same in any clinic. */
export const BADGE_LIMIT = 100;

export const countAlerts = route({
  method: 'GET',
  path: '/alerts/count',
  summary: `Count the alerts that nobody has claimed, up to ${BADGE_LIMIT}`,
  who: STAFF,
  reply: z.object({ unclaimed: z.int() }),
  refreshOn: ['status.changed'],
});

export const claimAlert = route({
  method: 'PUT',
  path: '/alerts/:id/claim',
  summary: 'Take charge of an alert, which stops its pages',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ takeOver: z.boolean().optional() }),
  reply: alert,
  problems: [alertClosed, alertClaimed],
});

export const releaseAlert = route({
  method: 'DELETE',
  path: '/alerts/:id/claim',
  summary: 'Hand an alert back; a page goes on to the next person',
  who: CLINICIANS,
  params: idParams,
  reply: alert,
  problems: [alertClosed, alertClaimed],
});

export const resolution = z.object({ note: text(2000), version: z.int32().optional() });
export type Resolution = z.infer<typeof resolution>;

export const resolveAlert = route({
  method: 'POST',
  path: '/alerts/:id/resolve',
  summary: 'Close an alert with a note; for a page, this reviews its cause',
  who: CLINICIANS,
  params: idParams,
  body: resolution,
  reply: alert,
  problems: [alertClosed, alertChanged],
});

const onCallList = z.object({
  /** Every nurse and doctor. Those on call have a position, from 0. */
  clinicians: z.array(
    z.object({
      id,
      displayName: z.string(),
      position: z.int().nullable(),
      byPush: z.boolean(),
      byEmail: z.boolean(),
    }),
  ),
  cover: z.enum(COVER),
});

export const getOnCall = route({
  method: 'GET',
  path: '/on-call',
  summary: 'Read who is paged, in what order, and whether they can be reached',
  who: STAFF,
  reply: onCallList,
  refreshOn: ['clinic.changed'],
});

export const setOnCall = route({
  method: 'PUT',
  path: '/on-call',
  summary: 'Set who is paged, in order',
  who: STAFF,
  body: z.object({
    userIds: z
      .array(id.toLowerCase())
      .max(20, 'List at most 20 people')
      .refine((ids) => new Set(ids).size === ids.length, 'List each person once'),
  }),
  reply: onCallList,
});
