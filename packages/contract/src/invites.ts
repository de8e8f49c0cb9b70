import { PATIENT_AND_STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { email, emailTaken } from './auth';
import { pageOf, pageQuery } from './lists';
import { createInvite } from './patients';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant } from './values';

export const inviteAccepted = problem('invite_accepted', 409, 'This invite has been accepted.');

const openInvite = z.object({
  /** The invited user's. */
  id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(PATIENT_AND_STAFF),
  state: z.enum(['waiting', 'expired', 'revoked']),
  expiresAt: instant,
});
export type OpenInvite = z.infer<typeof openInvite>;

export const listInvites = route({
  method: 'GET',
  path: '/invites',
  summary: 'Invites that have not been accepted, the latest first',
  who: ['manager'],
  query: pageQuery,
  reply: pageOf(openInvite),
  refreshOn: ['record.changed'],
});

export const resendInvite = route({
  method: 'POST',
  path: '/invites/:id/resend',
  summary: 'Send a new code, to a corrected email if one is given; the old code stops working',
  who: ['manager'],
  params: idParams,
  body: z.object({ email: email.optional() }),
  reply: createInvite.reply,
  problems: [inviteAccepted, emailTaken],
});

export const invitePatientAgain = route({
  method: 'POST',
  path: '/patients/:id/invite-again',
  summary: "Shut whoever has a patient's account out of it, and invite her again; her record stays",
  who: ['manager'],
  params: idParams,
  body: z.object({ email }),
  reply: createInvite.reply,
  problems: [emailTaken],
});

export const changePatientEmail = route({
  method: 'PUT',
  path: '/patients/:id/email',
  summary: 'Change the address that a patient signs in with; she stays signed in',
  who: ['manager'],
  params: idParams,
  body: z.object({ email }),
  problems: [emailTaken],
});

export const revokeInvite = route({
  method: 'DELETE',
  path: '/invites/:id',
  summary: "Stop an invite's code from working; a patient's record stays",
  who: ['manager'],
  params: idParams,
  problems: [inviteAccepted],
});
