import { STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant } from './values';

export const lastManager = problem(
  'last_manager',
  409,
  'The clinic needs a manager. Make someone else a manager first.',
);
export const noAccount = problem(
  'no_account',
  409,
  'This person has no active account, so there is no password to reset.',
);
export const ownAccount = problem('own_account', 409, 'Change your own password from Profile.');

const member = z.object({
  id,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(STAFF),
  deactivatedAt: instant.nullable(),
  hasAuthenticator: z.boolean(),
});
export type StaffMember = z.infer<typeof member>;

export const listStaff = route({
  method: 'GET',
  path: '/staff',
  summary: 'List the staff who have joined, by name',
  who: ['manager'],
  query: pageQuery,
  reply: pageOf(member),
});

export const updateStaff = route({
  method: 'PATCH',
  path: '/staff/:id',
  summary: "Change a colleague's role, or deactivate or reactivate her",
  who: ['manager'],
  params: idParams,
  body: z.object({ role: z.enum(STAFF), active: z.boolean() }).partial(),
  reply: member,
  repeatable: true,
  problems: [lastManager],
});

const resetCode = z.object({ code: z.string(), expiresAt: instant });
export type ResetCode = z.infer<typeof resetCode>;

export const issueStaffResetCode = route({
  method: 'POST',
  path: '/staff/:id/reset-code',
  summary: "Make a code that resets a colleague's password",
  who: ['manager'],
  params: idParams,
  /** For a lost phone: using the code also removes her authenticator. */
  body: z.object({ lostAuthenticator: z.boolean().default(false) }),
  reply: resetCode,
  creates: true,
  problems: [noAccount, ownAccount],
});

export const issuePatientResetCode = route({
  method: 'POST',
  path: '/patients/:id/reset-code',
  summary: "Make a code that resets a patient's password",
  who: ['manager'],
  params: idParams,
  reply: resetCode,
  creates: true,
  problems: [noAccount],
});
