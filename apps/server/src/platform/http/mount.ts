import type { FileData } from '@ivf/contract/files';
import { forbidden, problemReply, unauthenticated } from '@ivf/contract/problems';
import type { Route } from '@ivf/contract/route';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { type Handler, NOT_MODIFIED, type Services } from '../feature';
import { Refusal } from '../refusal';
import type { Caller } from '../tokens';
import { receiveFile, sendFile } from './files';

function statusOf(route: Route): number {
  if (!route.reply && !route.download) return 204;
  return route.creates ? 201 : 200;
}

function schemaOf(route: Route): FastifySchema {
  const { summary, who, params, query, body, reply = z.undefined(), problems = [] } = route;
  const { upload, download } = route;
  const refusals = problems.map(({ status, code, detail }) => `- ${status} \`${code}\`: ${detail}`);
  return {
    summary,
    tags: route.path.split(/[/.]/).slice(1, 2),
    description: [
      `For: ${[who].flat().join(', ')}.`,
      ...(upload ? ['Send the file in the multipart field `file`.'] : []),
      ...(download ? [`Answers with a file: ${download.join(', ')}.`] : []),
      ...refusals,
    ].join('\n'),
    security: who === 'anyone' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [statusOf(route)]: download ? z.file() : reply, default: problemReply },
  };
}

/** Who sent each request, once its token has been checked. */
export const callers = new WeakMap<FastifyRequest, Caller>();

export function mount(app: FastifyInstance, services: Services, { route, run }: Handler): void {
  const identify = services.features.find((feature) => feature.identify)?.identify;
  app.route({
    method: route.method,
    url: `/api${route.path}`,
    schema: schemaOf(route),
    // Before the body is read, so a stranger costs nothing and learns nothing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (route.who === 'anyone') return;
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      const caller =
        (await identify?.(services, token, route)) ??
        (await services.tokens.verify(token, services.clock()));
      if (!route.who.includes(caller.role)) throw new Refusal(forbidden);
      callers.set(request, caller);
    },
    async handler(request, reply) {
      function caller(): Caller {
        const known = callers.get(request);
        if (!known) throw new Refusal(unauthenticated);
        return known;
      }
      const { params, query, body } = request;
      const file = route.upload && (await receiveFile(request));
      const result = await run({ services, caller, reply }, { params, query, body, file });
      if (result === NOT_MODIFIED) return reply.code(304).send();
      if (route.download) return sendFile(reply, result as FileData);
      return reply.code(statusOf(route)).send(result);
    },
  });
}
