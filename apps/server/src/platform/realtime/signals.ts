import type { Frame } from '@ivf/contract/frames';
import { sql } from 'kysely';
import type { Db } from '../database/database';

export const CHANNEL = 'ivf_signals';

export interface Audience {
  /** A clinic's id. */
  staffOf?: string;
  userId?: string;
  /** From `everyoneAt`. */
  topic?: string;
}

/** A clinic's staff and patients alike, for what concerns no patient in particular. */
export function everyoneAt(clinicId: string): { topic: string } {
  return { topic: `everyone at ${clinicId}` };
}

/** What nodes tell each other. Any database user can read it, so it holds ids only. */
export type Signal = { to: Audience; frame: Frame } | { endedSession: string };

export async function publish(db: Db, signal: Signal): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`.execute(db);
}

export async function publishAll(db: Db, signals: Signal[]): Promise<void> {
  const payloads = signals.map((signal) => JSON.stringify(signal));
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  );
}
