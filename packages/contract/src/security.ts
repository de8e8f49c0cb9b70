import { ROLES, STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { email, givenPassword, newPassword } from './auth';
import { problem, tooManyRequests } from './problems';
import { route } from './route';
import { id, idParams, instant, text } from './values';

export const resetCodeUnknown = problem(
  'reset_code_unknown',
  400,
  'That code is not valid, has expired, or has been used.',
);
export const authenticatorRequired = problem(
  'authenticator_required',
  409,
  'Your clinic requires an authenticator app.',
);
export const noAuthenticator = problem('no_authenticator', 409, 'Set up an authenticator first.');

export const changePassword = route({
  method: 'POST',
  path: '/me/password',
  summary: 'Change password, which signs out every other device',
  who: ROLES,
  body: z.object({ currentPassword: givenPassword, password: newPassword }),
  problems: [tooManyRequests],
});

export const forgotPassword = route({
  method: 'POST',
  path: '/auth/forgot-password',
  summary: 'Ask for a reset code by email; the reply never says whether the account exists',
  who: 'anyone',
  body: z.object({ email }),
  reply: z.object({ serverSendsMail: z.boolean() }),
});

export const resetPassword = route({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Set a new password with a reset code, which signs out every device',
  who: 'anyone',
  body: z.object({ code: text(40), password: newPassword }),
  problems: [resetCodeUnknown, tooManyRequests],
});

export const listSessions = route({
  method: 'GET',
  path: '/me/sessions',
  summary: 'List own signed-in devices: the 200 that were used last',
  who: ROLES,
  reply: z.object({
    items: z.array(
      z.object({
        id,
        device: z.string(),
        signedInAt: instant,
        lastSeenAt: instant,
        current: z.boolean(),
      }),
    ),
    next: z.null(),
  }),
});

export const revokeSession = route({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: 'Sign out one of own devices',
  who: ROLES,
  params: idParams,
});

const security = z.object({
  /** Until the session locks: 0 once it has, and null if it will not. */
  locksInSec: z.int().nullable(),
  /** The session can do nothing else until an authenticator is set up. */
  mustEnrol: z.boolean(),
  /** She has only just given her password, so a first authenticator does not ask again. */
  justSignedIn: z.boolean(),
  authenticator: z.object({ recoveryCodesLeft: z.int() }).nullable(),
  authenticatorRequired: z.boolean(),
});
export type Security = z.infer<typeof security>;

export const getSecurity = route({
  method: 'GET',
  path: '/me/security',
  summary: "Read the session's lock and the state of own authenticator",
  who: STAFF,
  evenIfLocked: true,
  reply: security,
});

export const reportActivity = route({
  method: 'POST',
  path: '/me/activity',
  summary: 'Say that a person is at the screen; from the first report on, idleness locks it',
  who: STAFF,
  reply: security,
  repeatable: true,
});

export const lockSession = route({
  method: 'POST',
  path: '/me/lock',
  summary: 'Lock the screen',
  who: STAFF,
  repeatable: true,
});

const withPassword = z.object({ password: givenPassword });

export const unlockSession = route({
  method: 'POST',
  path: '/me/unlock',
  summary: 'Unlock the screen',
  who: STAFF,
  evenIfLocked: true,
  body: withPassword,
  problems: [tooManyRequests],
});

export const beginAuthenticator = route({
  method: 'POST',
  path: '/me/authenticator',
  summary: 'Start setting up an authenticator app; an old one works until the new is confirmed',
  who: STAFF,
  evenIfLocked: true,
  body: withPassword.partial(),
  reply: z.object({ secret: z.string(), uri: z.string() }),
  problems: [tooManyRequests],
});

const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

export const confirmAuthenticator = route({
  method: 'POST',
  path: '/me/authenticator/confirm',
  summary: 'Confirm an authenticator app with its first code',
  who: STAFF,
  evenIfLocked: true,
  body: z.object({ code: text(40) }),
  reply: recoveryCodes,
  problems: [noAuthenticator],
});

export const renewRecoveryCodes = route({
  method: 'POST',
  path: '/me/authenticator/recovery-codes',
  summary: 'Replace own recovery codes',
  who: STAFF,
  body: withPassword,
  reply: recoveryCodes,
  problems: [noAuthenticator, tooManyRequests],
});

export const removeAuthenticator = route({
  method: 'POST',
  path: '/me/authenticator/remove',
  summary: 'Remove own authenticator app',
  who: STAFF,
  body: withPassword,
  problems: [authenticatorRequired, tooManyRequests],
});

const policy = z.object({
  staffMfa: z.boolean(),
  /** Null: never. */
  idleLockMin: z.int().min(1).max(480).nullable(),
});

export const getSignInPolicy = route({
  method: 'GET',
  path: '/sign-in-policy',
  summary: 'Read the sign-in rules for staff',
  who: ['manager'],
  reply: policy,
});

export const setSignInPolicy = route({
  method: 'PUT',
  path: '/sign-in-policy',
  summary: 'Change the sign-in rules for staff',
  who: ['manager'],
  body: policy.extend(withPassword.shape),
  reply: policy,
  problems: [tooManyRequests],
});
