import type { SignedIn } from '@ivf/contract/auth';
import type { FileData } from '@ivf/contract/files';
import type { InputOf, ReplyOf, Route } from '@ivf/contract/route';
import { parse as parseDisposition } from 'content-disposition';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { actionOf, type Services } from '../feature';
import type { Caller } from '../tokens';

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  file?: FileData;
}

function formOf({ name, type, bytes }: FileData): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

function replyOf(route: Route, reply: LightMyRequestResponse): unknown {
  if (!route.download) return route.reply && reply.json();
  const { parameters } = parseDisposition(String(reply.headers['content-disposition']));
  return {
    name: parameters.filename,
    type: reply.headers['content-type'],
    bytes: reply.rawPayload,
  };
}

export interface LocalClient {
  send: <R extends Route>(
    caller: Caller | null,
    route: R,
    input: InputOf<R>,
  ) => Promise<LightMyRequestResponse>;
  /** Throws unless the route succeeds. */
  call: <R extends Route>(
    caller: Caller | null,
    route: R,
    input: InputOf<R>,
  ) => Promise<ReplyOf<R>>;
}

/** Calls the real routes from inside the process, as the demo clinic and the tests do. */
export function localClient(app: FastifyInstance, { tokens, clock }: Services): LocalClient {
  const send: LocalClient['send'] = async (caller, route, input) => {
    const { params = {}, query, body, file } = input as Input;
    return app.inject({
      method: route.method,
      url: `/api${route.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '')}`,
      headers: caller ? { authorization: `Bearer ${await tokens.sign(caller, clock())}` } : {},
      query,
      body: file ? formOf(file) : body,
    });
  };
  return {
    send,
    async call(caller, route, input) {
      const reply = await send(caller, route, input);
      if (reply.statusCode >= 400) throw new Error(`${actionOf(route)}: ${reply.body}`);
      return replyOf(route, reply) as ReplyOf<typeof route>;
    },
  };
}

export function callerOf({ user, sessionId }: SignedIn): Caller {
  const { id: userId, clinicId, role, partnerOf } = user;
  return { userId, clinicId, role, sessionId, partnerOf };
}
