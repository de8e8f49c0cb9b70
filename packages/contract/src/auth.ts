import { UNIT_SYSTEMS } from '@ivf/domain/monitoring/units';
import { LONGEST_LEAD_MIN, ROLES } from '@ivf/domain/people';
import { LANGUAGES } from '@ivf/domain/wording';
import { z } from 'zod';
import { clinicZone, urgentPhone } from './clinic';
import { problem, tooManyRequests, unauthenticated } from './problems';
import { route } from './route';
import { freeText, id, text, wallTime } from './values';

export const wrongCredentials = problem('wrong_credentials', 401, 'Email or password incorrect');
export const codeNeeded = problem(
  'code_needed',
  401,
  'Enter the code from your authenticator app.',
);
export const wrongCode = problem('wrong_code', 401, 'That code is not right, or has been used.');
export const inviteUnknown = problem(
  'invite_unknown',
  400,
  'That code is not valid, or has been used.',
);
export const inviteExpired = problem(
  'invite_expired',
  410,
  'That code has expired. Ask for a new one.',
);
export const emailTaken = problem('email_taken', 409, 'That email already has an account.');
export const setupClosed = problem(
  'setup_closed',
  410,
  'This set-up link is not valid, or has been used.',
);

export const email = text(254).toLowerCase().regex(z.regexes.unicodeEmail, 'Give an email address');

/** A partner signs in with a name such as `sam-482193`. */
const emailOrName = text(254)
  .toLowerCase()
  .refine(
    (given) => /^[a-z]+-\d+$/.test(given) || z.regexes.unicodeEmail.test(given),
    'Give an email address',
  );

const MIN_PASSWORD_LENGTH = 15;
export const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'Use at least 15 characters; a few words will do')
  .max(256, 'Use at most 256 characters');

export const givenPassword = z
  .string()
  .min(1, 'This is required')
  .max(256, 'Use at most 256 characters');

const preferences = z.object({
  pushEnabled: z.boolean(),
  quietStart: wallTime.nullable(),
  quietEnd: wallTime.nullable(),
  reminderLeadMin: z.int().min(0).max(LONGEST_LEAD_MIN),
  hideNames: z.boolean(),
  language: z.enum(LANGUAGES),
});

export const user = preferences.extend({
  id,
  role: z.enum(ROLES),
  clinicId: id,
  /** For a partner, the patient whom they help. */
  partnerOf: id.nullable(),
  displayName: z.string(),
  email: z.string(),
});

const openingHours = z.array(z.object({ opens: wallTime, closes: wallTime }).nullable()).length(7);

export const clinic = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  urgentPhone: z.string().nullable(),
  hours: openingHours.nullable(),
  labUnits: z.enum(UNIT_SYSTEMS),
});

export const signedIn = z.object({
  accessToken: z.string(),
  /** Left out when the caller asked for a cookie. */
  refreshToken: z.string().optional(),
  sessionId: id,
  user,
});
export type SignedIn = z.infer<typeof signedIn>;

/** Asks for the refresh token in an HttpOnly cookie, named for the session so that tabs can differ. */
const cookie = z.boolean().optional();

const heldSession = z.object({ refreshToken: freeText(200).optional(), sessionId: id.optional() });

export const login = route({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  who: 'anyone',
  body: z.object({
    email: emailOrName,
    password: givenPassword,
    /** From an authenticator app, or a recovery code. */
    code: freeText(40).optional(),
    cookie,
  }),
  reply: signedIn,
  problems: [wrongCredentials, codeNeeded, wrongCode],
});

export const register = route({
  method: 'POST',
  path: '/auth/register',
  summary: 'Accept an invite',
  who: 'anyone',
  body: z.object({
    code: text(40),
    password: newPassword,
    displayName: text(100),
    consent: z.literal(true, 'Your consent is needed to create the account'),
    language: z.enum(LANGUAGES).default('en'),
    cookie,
  }),
  reply: signedIn,
  creates: true,
  problems: [inviteUnknown, inviteExpired, tooManyRequests],
});

export const refresh = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token, or the cookie of a session, for new tokens',
  who: 'anyone',
  body: heldSession,
  reply: signedIn,
  repeatable: true,
  problems: [unauthenticated],
});

export const logout = route({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End a session',
  who: 'anyone',
  body: heldSession,
  repeatable: true,
});

export const setUpClinic = route({
  method: 'POST',
  path: '/setup',
  summary:
    'Create the first clinic and its manager, with the one-time link that the server printed',
  who: 'anyone',
  body: z.object({
    token: text(200),
    name: text(100),
    timezone: clinicZone,
    urgentPhone,
    email,
    displayName: text(100),
    password: newPassword,
    cookie,
  }),
  reply: signedIn,
  creates: true,
  problems: [setupClosed, emailTaken],
});

export const getMe = route({
  method: 'GET',
  path: '/me',
  summary: 'Who is signed in, and at which clinic',
  who: ROLES,
  evenIfLocked: true,
  reply: user.extend({
    clinic,
    patientName: z.string().nullable().describe('For a partner, her name'),
  }),
  refreshOn: ['clinic.changed'],
  offline: true,
});

export const updateMe = route({
  method: 'PATCH',
  path: '/me',
  summary: 'Change preferences',
  who: ROLES,
  body: preferences.partial(),
  reply: user,
  repeatable: true,
});
