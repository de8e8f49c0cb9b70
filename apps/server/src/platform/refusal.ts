import { STATUS_CODES } from 'node:http';
import {
  invalidInput,
  notFound,
  type ProblemKind,
  type ProblemReply,
} from '@ivf/contract/problems';

/** Thrown, it undoes the request's work. Returned by a handler, the work is kept. */
export class Refusal extends Error {
  readonly reply: ProblemReply;

  constructor(kind: ProblemKind, members: Record<string, unknown> = {}) {
    super(kind.code);
    this.reply = { title: STATUS_CODES[kind.status] ?? kind.code, ...kind, ...members };
  }
}

export function invalidFields(errors: { field: string; message: string }[]): Refusal {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new Refusal(invalidInput, { detail, errors });
}

export function invalidField(field: string, message: string): Refusal {
  return invalidFields([{ field, message }]);
}

/** For `executeTakeFirstOrThrow`. Row security makes another's record look the same as none. */
export function missing(): Refusal {
  return new Refusal(notFound);
}
