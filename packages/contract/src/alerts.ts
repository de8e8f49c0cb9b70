import { CLINICIANS, STAFF } from '@ivf/domain/people';
import type { Alert } from '@ivf/domain/status/alerts';
import { ALERT_KINDS } from '@ivf/domain/status/concern';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, text } from './values';

export const releaseNeeded = problem(
  'release_needed',
  409,
  'This closes when you release her result.',
);
export const alertClosed = problem('alert_closed', 409, 'This alert has already been closed.');
export const alertChanged = problem(
  'alert_changed',
  409,
  'This alert has a new cause. Read it again before you resolve it.',
);

export const alertClaimed = problem('alert_claimed', 409, 'Somebody else has claimed this alert.');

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
  pagedNames: z.array(z.string()),
  closedAt: instant.nullable(),
  resolvedByName: z.string().nullable(),
  note: z.string().nullable(),
}) satisfies z.ZodType<Alert>;

export const listAlerts = route({
  method: 'GET',
  path: '/alerts',
  summary: 'List open alerts: those that page, then red, then amber, the oldest first',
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

export const claimAlert = route({
  method: 'PUT',
  path: '/alerts/:id/claim',
  summary: 'Say that you are dealing with an alert, which stops its paging',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ takeOver: z.boolean().optional() }),
  reply: alert,
  problems: [alertClosed, alertClaimed],
});

export const releaseAlert = route({
  method: 'DELETE',
  path: '/alerts/:id/claim',
  summary: 'Give up your claim; an alert that pages goes on to the next person',
  who: CLINICIANS,
  params: idParams,
  reply: alert,
  problems: [alertClosed, alertClaimed],
});

export const resolution = z.object({ note: text(2000), version: z.int32().optional() });

export const resolveAlert = route({
  method: 'POST',
  path: '/alerts/:id/resolve',
  summary: 'Close an alert with a note; for a critical dose, this reviews it',
  who: CLINICIANS,
  params: idParams,
  body: resolution,
  reply: alert,
  problems: [alertClosed, alertChanged, releaseNeeded],
});
