import { DOSE_REMINDERS, type Partner } from '@ivf/domain/partners/records';
import { z } from 'zod';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, text } from './values';

export const MAX_PARTNERS = 3;

export const tooManyPartners = problem(
  'too_many_partners',
  409,
  'You can have three helpers. Remove one first.',
);

const sharing = z.object({
  doseReminders: z.enum(DOSE_REMINDERS),
  visitReminders: z.boolean(),
  seesResults: z.boolean(),
});

export const partner = sharing.extend({
  id,
  displayName: z.string(),
  signInName: z.string(),
  joinedAt: instant.nullable(),
}) satisfies z.ZodType<Partner>;

const partnerInvite = z.object({
  id,
  signInName: z.string(),
  code: z.string(),
  expiresAt: instant,
});

export type PartnerInvite = z.infer<typeof partnerInvite>;

export const invitePartner = route({
  method: 'POST',
  path: '/partners',
  summary: 'Invite a partner or another helper. She hands over the code herself',
  who: ['patient'],
  body: sharing.extend({ displayName: text(100) }),
  reply: partnerInvite,
  creates: true,
  problems: [tooManyPartners],
});

export const reinvitePartner = route({
  method: 'POST',
  path: '/partners/:id/invite',
  summary: 'Make a new code for a partner, whose old code and password stop working',
  who: ['patient'],
  params: idParams,
  reply: partnerInvite,
});

export const shareWithPartner = route({
  method: 'PUT',
  path: '/partners/:id',
  summary: 'Choose what a partner is reminded of, and whether they see results',
  who: ['patient'],
  params: idParams,
  body: sharing,
});

export const removePartner = route({
  method: 'DELETE',
  path: '/partners/:id',
  summary: 'Remove a partner, who is signed out at once. The doses that they logged stay',
  who: ['patient'],
  params: idParams,
});
