import { forbidden, problemReply, unauthenticated } from '@ivf/contract/problems';
import type { InputOf, ReplyOf, Route } from '@ivf/contract/route';
import ky, { isHTTPError } from 'ky';
import { isProblem, ProblemError, UnreachableError } from './errors';

const TIMEOUT_MS = 10_000;

export interface ClientParts {
  fetch: typeof fetch;
  serverUrl: () => string;
  accessToken: () => string | null;
  /** Gets a new access token, or throws. */
  refresh: () => Promise<void>;
  onForbidden?: () => void;
}

export type Api = <R extends Route>(route: R, input: InputOf<R>) => Promise<ReplyOf<R>>;

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

function failureOf(error: unknown): Error {
  // A proxy's error page is not our server's refusal.
  const problem = problemReply.safeParse(isHTTPError(error) ? error.data : undefined);
  return problem.success ? new ProblemError(problem.data) : new UnreachableError(error);
}

export function createApi(parts: ClientParts): Api {
  let refreshing: Promise<void> | null = null;

  async function send(route: Route, input: Input, token: string | null): Promise<unknown> {
    const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(input.params?.[name] ?? ''),
    );
    const once = ['POST', 'PATCH'].includes(route.method) && !route.repeatable;
    try {
      const response = await ky(`${parts.serverUrl()}/api${path}`, {
        fetch: parts.fetch,
        method: route.method,
        headers: token ? { authorization: `Bearer ${token}` } : {},
        searchParams: input.query,
        json: input.body,
        timeout: TIMEOUT_MS,
        retry: {
          limit: once ? 0 : 1,
          methods: ['get', 'post', 'put', 'patch', 'delete'],
          // Expo's fetch throws a plain Error, which ky does not take for a network failure.
          shouldRetry: ({ error }) => !isHTTPError(error) || error.response.status >= 500,
        },
      });
      return route.reply?.parse(await response.json());
    } catch (error) {
      const failure = failureOf(error);
      if (isProblem(failure, forbidden)) parts.onForbidden?.();
      throw failure;
    }
  }

  async function call(route: Route, input: Input): Promise<unknown> {
    if (route.who === 'anyone') return send(route, input, null);
    const token = parts.accessToken();
    try {
      if (token !== null) return await send(route, input, token);
    } catch (error) {
      if (!isProblem(error, unauthenticated)) throw error;
    }
    // Requests that are refused together share one refresh.
    if (parts.accessToken() === token) {
      await (refreshing ??= parts.refresh().finally(() => (refreshing = null)));
    }
    return send(route, input, parts.accessToken());
  }

  return call as Api;
}
