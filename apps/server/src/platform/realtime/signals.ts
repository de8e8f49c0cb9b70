import type { Frame } from '@ivf/contract/frames';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { type Blanks, statement } from '../database/statements';

export const CHANNEL = 'ivf_signals';

export interface Audience {
  /** A clinic's id. */
  staffOf?: string;
  userId?: string;
  /** From `everyoneAt` or `homeOf`. */
  topic?: string;
}

/** A clinic's staff and patients alike, for what concerns no patient in particular. */
export function everyoneAt(clinicId: string): { topic: string } {
  return { topic: `everyone at ${clinicId}` };
}

/** A patient and her partners. */
export function homeOf(patientId: string): { topic: string } {
  return { topic: `home of ${patientId}` };
}

/** What nodes tell each other. Any database user can read it, so it holds ids only. */
export type Signal = { to: Audience; frame: Frame } | { endedSession: string };

const notifyAll = statement((db, { payloads }: Blanks<{ payloads: string[] }>) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.as('sent')),
);

export async function publish(db: Db, ...signals: Signal[]): Promise<void> {
  if (signals.length === 0) return;
  await notifyAll(db, { payloads: signals.map((signal) => JSON.stringify(signal)) });
}
