import pg from 'pg';
import { StartError } from '../start-error';
import { type Database, PARSERS, queryBuilder } from './database';

const RELISTEN_MS = 1000;

export async function openPostgres(connectionString: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parse);
  const options = { connectionString, types, connectionTimeoutMillis: 5000 };
  const pool = new pg.Pool(options);
  // A lost connection fails the query that uses it; unheard, the event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  await pool.query('select').catch((cause: unknown) => {
    const why = cause instanceof Error ? cause.message : '';
    throw new StartError(`The database at DATABASE_URL cannot be reached: ${why}`, { cause });
  });

  const root = queryBuilder(pool);
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  const listen: Database['listen'] = async (channel, onPayload, onGap) => {
    const client = (listener = new pg.Client(options));
    client.on('error', ignore).on('notification', ({ payload = '' }) => onPayload(payload));
    client.once('end', () => {
      retry = setTimeout(
        () => void listen(channel, onPayload, onGap).then(onGap, ignore),
        RELISTEN_MS,
      );
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  };

  async function close(): Promise<void> {
    await listener?.end();
    clearTimeout(retry);
    await pool.end();
  }

  return { root, listen, close };
}
