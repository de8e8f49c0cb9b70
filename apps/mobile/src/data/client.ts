import type { FileData } from '@ivf/contract/files';
import { forbidden, problemReply, unauthenticated } from '@ivf/contract/problems';
import type { InputOf, ReplyOf, Route } from '@ivf/contract/route';
import { parse as parseDisposition } from 'content-disposition';
import ky, { isHTTPError } from 'ky';
import { ZodError } from 'zod';
import { isProblem, OutdatedError, ProblemError, UnreachableError } from './errors';

const TIMEOUT_MS = 10_000;
/** Ten megabytes take minutes on a poor connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface ClientParts {
  fetch: typeof fetch;
  /** A file as this platform's FormData takes it. */
  formPart: (file: FileData) => Blob;
  serverUrl: () => string;
  accessToken: () => string | null;
  /** Gets a new access token, or throws. */
  refresh: () => Promise<void>;
  onForbidden?: () => void;
}

/** `held` is the last reply, which is given back if the server says that it still holds. */
export type Api = <R extends Route>(
  route: R,
  input: InputOf<R>,
  held?: ReplyOf<R>,
) => Promise<ReplyOf<R>>;

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: FileData;
}

async function fileIn(response: Response): Promise<FileData> {
  const { parameters } = parseDisposition(response.headers.get('content-disposition') ?? '');
  return {
    name: parameters.filename ?? 'file',
    type: response.headers.get('content-type') ?? '',
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

function failureOf(error: unknown): Error {
  if (error instanceof ZodError) return new OutdatedError(error);
  // A proxy's error page is not our server's refusal.
  const problem = problemReply.safeParse(isHTTPError(error) ? error.data : undefined);
  return problem.success ? new ProblemError(problem.data) : new UnreachableError(error);
}

export function createApi(parts: ClientParts): Api {
  let refreshing: Promise<void> | null = null;

  function formOf(file: FileData): FormData {
    const form = new FormData();
    form.append('file', parts.formPart(file));
    return form;
  }

  async function send(
    route: Route,
    input: Input,
    token: string | null,
    held?: unknown,
  ): Promise<unknown> {
    const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(input.params?.[name] ?? ''),
    );
    const once = ['POST', 'PATCH'].includes(route.method) && !route.repeatable;
    try {
      const response = await ky(`${parts.serverUrl()}/api${path}`, {
        fetch: parts.fetch,
        method: route.method,
        headers: {
          authorization: token ? `Bearer ${token}` : undefined,
          'if-none-match': held ? route.tagOf?.(held as never) : undefined,
        },
        searchParams: input.query,
        json: input.body,
        body: input.file && formOf(input.file),
        timeout: input.file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
        throwHttpErrors: (status) => status !== 304,
        retry: {
          limit: once ? 0 : 1,
          methods: ['get', 'post', 'put', 'patch', 'delete'],
          // Expo's fetch throws a plain Error, which ky does not take for a network failure.
          shouldRetry: ({ error }) => !isHTTPError(error) || error.response.status >= 500,
        },
      });
      if (response.status === 304) return held;
      return route.download ? await fileIn(response) : route.reply?.parse(await response.json());
    } catch (error) {
      const failure = failureOf(error);
      if (isProblem(failure, forbidden)) parts.onForbidden?.();
      throw failure;
    }
  }

  async function call(route: Route, input: Input, held?: unknown): Promise<unknown> {
    if (route.who === 'anyone') return send(route, input, null);
    const token = parts.accessToken();
    try {
      if (token !== null) return await send(route, input, token, held);
    } catch (error) {
      if (!isProblem(error, unauthenticated)) throw error;
    }
    // Requests that are refused together share one refresh.
    if (parts.accessToken() === token) {
      await (refreshing ??= parts.refresh().finally(() => (refreshing = null)));
    }
    return send(route, input, parts.accessToken(), held);
  }

  return call as Api;
}

/** With no further parts, the client of someone who has not signed in. */
export function apiAt(
  { fetch, formPart }: Pick<ClientParts, 'fetch' | 'formPart'>,
  serverUrl: string,
  parts: Partial<ClientParts> = {},
): Api {
  return createApi({
    fetch,
    formPart,
    serverUrl: () => serverUrl,
    accessToken: () => null,
    refresh: () => Promise.resolve(),
    ...parts,
  });
}
