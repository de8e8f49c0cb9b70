import type { ParsedOf, ReplyOf, Route } from '@ivf/contract/route';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { MailRelay } from './mail';
import type { PatientRow } from './patient-row';
import type { ExpoSender } from './push/expo';
import type { WebSender } from './push/web';
import { Refusal } from './refusal';
import type { Settings } from './settings';
import type { SweepRecord } from './sweeps';
import type { Caller, Tokens } from './tokens';
import { asCaller, type CallerWork, type Work } from './work';

export interface Migration {
  /** Migrations run in the order of their names. */
  name: string;
  sql: string;
}

export interface Services {
  settings: Settings;
  database: Database;
  clock: Clock;
  tokens: Tokens;
  relay: MailRelay | null;
  push: { expo: ExpoSender; web: WebSender };
  /** For ids and codes only: never a name, an address, a drug or an error's message. */
  log: Logger;
  sweepRecords: SweepRecord[];
  features: readonly Feature[];
}

/** One topic of the server. */
export interface Feature {
  migrations?: Migration[];
  routes?: Handler[];
  /**
   * Each runs once a second on every node, and again at once if it returns true.
   * Health and metrics call it by the function's name.
   */
  sweeps?: ((services: Services) => Promise<boolean>)[];
  /** Who holds a bearer token that is not a sign-in's, or null if it is one. Refuses as need be. */
  identify?: (services: Services, token: string, route: Route) => Promise<Caller | null>;
  /** Runs as the system before a transaction that changed the patient commits. */
  onPatientChange?: (work: Work, patient: PatientRow) => Promise<void>;
}

export interface Exchange {
  services: Services;
  /** The caller whose token and role have been checked. Throws on a route open to anyone. */
  caller: () => Caller;
  reply: FastifyReply;
}

export interface Handler {
  route: Route;
  run: (exchange: Exchange, input: object) => Promise<unknown>;
}

/** For a route that opens its own transactions, as signing in does. */
export function handleRaw<R extends Route>(
  route: R,
  run: (exchange: Exchange, input: ParsedOf<R>) => Promise<ReplyOf<R>>,
): Handler {
  return { route, run: (exchange, input) => run(exchange, input as ParsedOf<R>) };
}

export function actionOf(route: Route): string {
  return `${route.method} ${route.path}`;
}

/** What a handler gives when the caller already holds the reply. */
export const NOT_MODIFIED = Symbol('not modified');

/** Like `handle`, but `run` is skipped when the caller holds the reply whose ETag `tag` gives. */
export function handleTagged<R extends Route>(
  route: R,
  tag: (work: CallerWork) => Promise<string>,
  run: (work: CallerWork) => Promise<ReplyOf<R>>,
): Handler {
  const deed = { action: actionOf(route), writes: false };
  return {
    route,
    run: ({ services, caller, reply }) =>
      asCaller(services, caller(), deed, async (work) => {
        const current = await tag(work);
        void reply.header('etag', current);
        // A proxy that compresses the reply makes its tag a weak one.
        return reply.request.headers['if-none-match']?.includes(current) ? NOT_MODIFIED : run(work);
      }),
  };
}

/** Runs the route in one transaction under the caller's row security. */
export function handle<R extends Route>(
  route: R,
  run: (work: CallerWork, input: ParsedOf<R>, services: Services) => Promise<ReplyOf<R> | Refusal>,
): Handler {
  return handleRaw(route, async ({ services, caller }, input) => {
    const { method, evenIfLocked, unaudited } = route;
    const subjectId = (input as { params?: { id?: string } }).params?.id;
    const deed = {
      action: actionOf(route),
      writes: method !== 'GET',
      subjectId,
      evenIfLocked,
      unaudited,
    };
    const result = await asCaller(services, caller(), deed, (work) => run(work, input, services));
    if (result instanceof Refusal) throw result;
    return result;
  });
}
