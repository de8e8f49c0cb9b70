import { ROLES } from '@ivf/domain/people';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { route } from './route';
import { id, idParams, instant } from './values';

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: 'Notices sent to the caller, newest first',
  who: ROLES,
  query: pageQuery,
  reply: pageOf(
    z.object({
      id,
      title: z.string(),
      body: z.string(),
      createdAt: instant,
      dismissedAt: instant.nullable(),
    }),
  ),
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
