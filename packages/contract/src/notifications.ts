import { NOTICE_KINDS } from '@ivf/domain/notices/records';
import { ROLES } from '@ivf/domain/people';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { route } from './route';
import { id, idParams, instant } from './values';

const notification = z.object({
  id,
  kind: z.enum(NOTICE_KINDS),
  title: z.string(),
  body: z.string(),
  /** The path of the screen that it is about. */
  link: z.string(),
  createdAt: instant,
  /** It stays on Today until she dismisses it. */
  pinned: z.boolean(),
  dismissedAt: instant.nullable(),
});
export type Notification = z.infer<typeof notification>;

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: 'Notices sent to the caller, newest first; with `pinned=true`, those still on Today',
  who: ROLES,
  query: pageQuery.extend({ pinned: z.enum(['true']).optional() }),
  reply: pageOf(notification),
  offline: true,
  refreshOn: ['notification'],
});

export const dismissNotification = route({
  method: 'POST',
  path: '/notifications/:id/dismiss',
  summary: 'Take a notice off Today',
  who: ROLES,
  params: idParams,
  repeatable: true,
});
