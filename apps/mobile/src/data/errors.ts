import type { ProblemKind, ProblemReply } from '@ivf/contract/problems';

/** Statuses that are about the session or the moment, and not about the request. */
const PASSING = [401, 403, 408, 423, 429];

/** The server answered, and said no. */
export class ProblemError extends Error {
  readonly problem: ProblemReply;

  constructor(problem: ProblemReply) {
    super(problem.detail);
    this.problem = problem;
  }
}

/** No answer came from our server, so a write may or may not have been stored. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super('The server cannot be reached.', { cause });
  }
}

/** The server's reply is of a newer release than this app. */
export class OutdatedError extends Error {
  readonly outdated = true;

  constructor(cause: unknown) {
    super('This version of the app is out of date. Update it.', { cause });
  }
}

export function isProblem(error: unknown, kind?: ProblemKind): error is ProblemError {
  return error instanceof ProblemError && (!kind || error.problem.code === kind.code);
}

/** The server said no to this very request, so sending it again would not help. */
export function isFinal(error: unknown): error is ProblemError {
  return isProblem(error) && error.problem.status < 500 && !PASSING.includes(error.problem.status);
}
