import type { Alert } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { StatusDb } from '../status/database';
import type { StatusTables } from '../status/tables';
import type { AlertTables } from './tables';

/** An alert's place in the list's order. */
export type OpenKey = [rank: number, openedAt: Instant, id: string];
export type ClosedKey = [closedAt: Instant, id: string];

interface Selection<Key> {
  patientId?: string;
  limit: number;
  after?: Key;
}

type Listed = Alert & { rank: number };

function alertsOf(
  db: StatusDb,
  clinicId: string,
  patientId?: string,
): SelectQueryBuilder<AlertTables & StatusTables, 'alerts' | 'statuses', Listed> {
  const query = db
    .selectFrom('alerts')
    .innerJoin('statuses', 'statuses.patientId', 'alerts.patientId')
    .select(['id', 'alerts.patientId', 'kind', 'level', 'reasons', 'alerts.rank', 'version'])
    .select(['openedAt', 'closedAt', 'resolvedByName', 'note'])
    .select([
      sql<string>`status->>'displayName'`.as('displayName'),
      sql<string | null>`status->>'phone'`.as('phone'),
      sql<boolean>`causes = '{}'`.as('causeGone'),
    ])
    .where('alerts.clinicId', '=', clinicId);
  return patientId ? query.where('alerts.patientId', '=', patientId) : query;
}

export function findAlert(db: StatusDb, clinicId: string, id: string): Promise<Alert | undefined> {
  return alertsOf(db, clinicId).where('id', '=', id).executeTakeFirst();
}

export function openAlerts(
  db: StatusDb,
  clinicId: string,
  { patientId, limit, after }: Selection<OpenKey>,
): Promise<Listed[]> {
  let query = alertsOf(db, clinicId, patientId).where('closedAt', 'is', null);
  if (after) query = query.where(sql`(alerts.rank, opened_at, id)`, '>', sql`(${sql.join(after)})`);
  return query.orderBy('alerts.rank').orderBy('openedAt').orderBy('id').limit(limit).execute();
}

export function closedAlerts(
  db: StatusDb,
  clinicId: string,
  { patientId, limit, after }: Selection<ClosedKey>,
): Promise<Alert[]> {
  let query = alertsOf(db, clinicId, patientId).where('closedAt', 'is not', null);
  if (after) query = query.where(sql`(closed_at, id)`, '<', sql`(${sql.join(after)})`);
  return query.orderBy('closedAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}
