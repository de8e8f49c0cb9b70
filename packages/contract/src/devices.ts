import { ROLES } from '@ivf/domain/people';
import { PERMISSIONS } from '@ivf/domain/reminders/reach';
import { PURPOSES, REMINDED } from '@ivf/domain/reminders/records';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { route } from './route';
import { freeText, id, instant, zone } from './values';

const key = (length: number): z.ZodString =>
  z.string().regex(new RegExp(`^[\\w-]{${length}}={0,2}$`), 'Give the key that the browser gave');

export const pushAddress = z.discriminatedUnion('service', [
  z.object({
    service: z.literal('expo'),
    to: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'Give an Expo push token'),
  }),
  z.object({
    service: z.literal('web'),
    to: freeText(2000),
    keys: z.object({ p256dh: key(87), auth: key(22) }),
  }),
]);
export type PushAddress = z.infer<typeof pushAddress>;

const deviceReport = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  permission: z.enum(PERMISSIONS),
  exact: z.boolean(),
  zone: zone.nullable(),
  locale: z.string().regex(/^[a-z]{2}(-([A-Z]{2}|\d{3}))?$/, 'Give a locale such as en-GB'),
  /** Of the plan that it holds. */
  epoch: id.nullable(),
  revision: z.int32().min(0).nullable(),
  armedUntil: instant.nullable(),
  /** The keys of the reminders that it will raise by itself. */
  armed: z.array(freeText(80)).max(2000),
  push: pushAddress.nullable(),
});
export type DeviceReport = z.infer<typeof deviceReport>;

export const reportDevice = route({
  method: 'PUT',
  path: '/device',
  unaudited: true,
  summary: "Say how this session's device can be reminded and pushed to",
  who: ROLES,
  body: deviceReport,
});

export const getPushKey = route({
  method: 'GET',
  path: '/push-key',
  summary: "The server's public VAPID key, with which a browser subscribes to Web Push",
  who: ROLES,
  reply: z.object({ key: z.string() }),
});

export const sendTestNotice = route({
  method: 'POST',
  path: '/notifications/test',
  summary: "Send a notice to the caller's own devices",
  who: ROLES,
});

export const listReminders = route({
  method: 'GET',
  path: '/reminders',
  summary: 'Her reminders for the next 7 days, soonest first',
  who: ['patient'],
  query: pageQuery,
  reply: pageOf(
    z.object({ refType: z.enum(REMINDED), refId: id, fireAt: instant, purpose: z.enum(PURPOSES) }),
  ),
});
