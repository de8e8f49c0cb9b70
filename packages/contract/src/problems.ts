import { z } from 'zod';

/** One way in which the server says no. Programs switch on `code`; `detail` is for people. */
export interface ProblemKind {
  code: string;
  status: number;
  detail: string;
}

export function problem(code: string, status: number, detail: string): ProblemKind {
  return { code, status, detail };
}

export const invalidInput = problem('invalid_input', 400, 'The request is not valid.');
export const unauthenticated = problem('unauthenticated', 401, 'Sign in to continue.');
export const forbidden = problem('forbidden', 403, 'Your role cannot do this.');
export const sessionLocked = problem('session_locked', 423, 'Unlock the screen to continue.');
export const authenticatorNeeded = problem(
  'authenticator_needed',
  403,
  'Set up an authenticator app to continue.',
);
export const notFound = problem('not_found', 404, 'There is no such record.');
export const tooLarge = problem('too_large', 413, 'The request is too large.');
export const unsupportedType = problem('unsupported_type', 415, 'Send JSON.');
export const tooManyRequests = problem('too_many_requests', 429, 'Wait a moment and try again.');
export const serverFault = problem('server_fault', 500, 'Something went wrong on the server.');
export const unavailable = problem('unavailable', 503, 'The database cannot be reached right now.');

/** RFC 9457. A kind of problem may add members of its own. */
export const problemReply = z.looseObject({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type ProblemReply = z.infer<typeof problemReply>;
