import type { Role } from '@ivf/domain/people';
import type { z } from 'zod';
import type { FileData } from './files';
import type { Frame } from './frames';
import type { ProblemKind } from './problems';

/** One route of the API. The server, the app and the OpenAPI document all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each parameter. */
  path: string;
  summary: string;
  who: 'anyone' | readonly Role[];
  /** Also open to a session that is locked, or that has yet to set up its authenticator. */
  evenIfLocked?: true;
  /** A sign of life that the app sends by itself, which would only bury the audit trail. */
  unaudited?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes one file, in the multipart field `file`. */
  upload?: true;
  /** Left out when the route answers with nothing, or with a file. */
  reply?: z.ZodType;
  /** Answers with a file of one of these media types. */
  download?: readonly string[];
  /** The ETag of a reply. A caller who sends it in `If-None-Match` gets 304 while it holds. */
  tagOf?: (reply: never) => string;
  /** A patient's device keeps the last reply, to show when there is no network. */
  offline?: true;
  /** Answers 201. */
  creates?: true;
  /** The server drops a repeat of this POST or PATCH, so the app may send it again. */
  repeatable?: true;
  /** Its refusals, beyond those that any route can give. */
  problems?: readonly ProblemKind[];
  /** Frames after which a screen that shows this reply fetches it again. */
  refreshOn?: readonly Frame['type'][];
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part = 'params' | 'query' | 'body';

type Upload<R> = R extends { upload: true } ? { file: FileData } : unknown;

/** What a caller sends. */
export type InputOf<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> } & Upload<R>;

/** What the server has once the input is checked. */
export type ParsedOf<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> } & Upload<R>;

export type ReplyOf<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : R extends { download: readonly string[] }
    ? FileData
    : undefined;
