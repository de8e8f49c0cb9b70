import {
  invalidInput,
  notFound,
  serverFault,
  tooLarge,
  unavailable,
  unsupportedType,
} from '@ivf/contract/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseLost } from '../database/database';
import { loggable } from '../faults';
import { invalidFields, Refusal } from '../refusal';

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseLost) return new Refusal(unavailable);
  if (error.validation) {
    return invalidFields(
      error.validation.map(({ instancePath, message = '' }) => ({
        field: instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body'),
        message,
      })),
    );
  }
  if ((error.statusCode ?? 500) >= 500) return undefined;
  const kind = [notFound, tooLarge, unsupportedType].find(
    ({ status }) => status === error.statusCode,
  );
  return kind ? new Refusal(kind) : new Refusal(invalidInput, { detail: error.message });
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (!refusal)
    request.log.error(
      { route: request.routeOptions.url, fault: loggable(error) },
      'request failed',
    );
  const problem = (refusal ?? new Refusal(serverFault)).reply;
  void reply.code(problem.status).type('application/problem+json').send(problem);
}
