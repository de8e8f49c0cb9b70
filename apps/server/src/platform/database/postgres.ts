import { setTimeout as pause } from 'node:timers/promises';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { StartError } from '../start-error';
import { type Database, DatabaseLost, PARSERS, queryBuilder } from './database';
import { preparedName } from './statements';

const HEARTBEAT_MS = 1000;
const PATIENCE_MS = 5000;
const BEGINS = /^(begin|start transaction)/;

// A lost connection fails the query that uses it; unheard, the event would end the process.
const ignore = (): undefined => undefined;

/** The server says so with these codes; the driver and the socket throw a plain Error. */
function isLoss(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return /^(08|57P|25P03)/.test(error.code ?? '');
  return error instanceof Error && error.name === 'Error';
}

/** Tells a lost database from a faulty query. `lent` holds the connections that are in use. */
function reportingLoss(pool: pg.Pool, lent: Set<pg.PoolClient>): PostgresPool {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseLost({ cause });
    });
    lent.add(client);
    const { stream } = client.connection;
    let begun: Promise<object> | undefined;

    function query(text: string, values: unknown[]): Promise<object> {
      // Statements that are given together leave in one packet.
      stream.cork();
      process.nextTick(() => stream.uncork());
      const answer = client
        .query({ text, values, name: preparedName(text) })
        .catch((cause: unknown) => {
          throw isLoss(cause) ? new DatabaseLost({ cause }) : cause;
        });
      if (!BEGINS.test(text)) return Promise.all([answer, begun]).then(([result]) => result);

      // The first statement need not wait for this one, and fails if this one does.
      (begun = answer).catch(ignore);
      return Promise.resolve({ rows: [] });
    }
    function release(): void {
      lent.delete(client);
      client.release();
    }
    return { query, release } as PostgresPoolClient;
  }
  return { options: {}, connect, end: () => pool.end() };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parse);
  const options = {
    connectionString,
    types,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
    // A node that loses power must not keep a patient's row locked.
    idle_in_transaction_session_timeout: 60_000,
  };
  const pool = new pg.Pool({ ...options, pipeline: true });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  await pool.query('select').catch((cause: unknown) => {
    const why = cause instanceof Error ? cause.message : '';
    throw new StartError(`The database at DATABASE_URL cannot be reached: ${why}`, { cause });
  });

  const lent = new Set<pg.PoolClient>();
  const closing = new AbortController();
  const beat = (): Promise<boolean> =>
    pause(HEARTBEAT_MS, true, { signal: closing.signal }).catch(() => false);
  let watching = Promise.resolve();

  const listen: Database['listen'] = async (channel, onPayload, onGap) => {
    async function subscribe(): Promise<pg.Client> {
      const client = new pg.Client({ ...options, query_timeout: PATIENCE_MS });
      client.on('error', ignore).on('notification', ({ payload = '' }) => onPayload(payload));
      try {
        await client.connect();
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
        return client;
      } catch (error) {
        client.connection.stream.destroy();
        throw error;
      }
    }

    /** A host that vanishes closes no socket, so only an unanswered heartbeat shows it. */
    async function watch(listener: pg.Client | undefined): Promise<void> {
      while (await beat()) {
        if (!listener) {
          listener = await subscribe().catch(ignore);
          if (listener) onGap();
        } else if (!(await listener.query('select').catch(ignore))) {
          listener.connection.stream.destroy();
          listener = undefined;
          onGap();
        }
        if (!listener) for (const client of lent) client.connection.stream.destroy();
      }
      await listener?.end();
    }

    watching = watch(await subscribe());
  };

  async function close(): Promise<void> {
    closing.abort();
    await Promise.all([watching, pool.end()]);
  }

  return { root: queryBuilder(reportingLoss(pool, lent)), listen, close };
}
