import type { SignedIn } from '@ivf/contract/auth';
import type { InputOf, ReplyOf, Route } from '@ivf/contract/route';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { actionOf, type Services } from '../feature';
import type { Caller } from '../tokens';

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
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
    const { params = {}, query, body } = input as Input;
    return app.inject({
      method: route.method,
      url: `/api${route.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '')}`,
      headers: caller ? { authorization: `Bearer ${await tokens.sign(caller, clock())}` } : {},
      query,
      body,
    });
  };
  return {
    send,
    async call(caller, route, input) {
      const reply = await send(caller, route, input);
      if (reply.statusCode >= 400) throw new Error(`${actionOf(route)}: ${reply.body}`);
      return (route.reply ? reply.json<unknown>() : undefined) as ReplyOf<typeof route>;
    },
  };
}

export function callerOf({ user, sessionId }: SignedIn): Caller {
  return { userId: user.id, clinicId: user.clinicId, role: user.role, sessionId };
}
