import type { ProblemKind, ProblemReply } from '@ivf/contract/problems';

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

export function isProblem(error: unknown, kind?: ProblemKind): error is ProblemError {
  return error instanceof ProblemError && (!kind || error.problem.code === kind.code);
}
