import { listAlerts, listClosedAlerts } from '@ivf/contract/alerts';
import { id, instant } from '@ivf/contract/values';
import type { Alert } from '@ivf/domain/status/alerts';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import type { CallerWork } from '../../platform/work';

const openKey = z.tuple([z.int().min(0).max(2), instant, id]);
const closedKey = z.tuple([instant, id]);

/** The alerts of the caller's clinic, or of one of its patients. */
export function selectAlerts(
  { db, caller }: CallerWork,
  patientId?: string,
): SelectQueryBuilder<Tables, 'alerts' | 'patients', Alert & { rank: number }> {
  const query = db
    .selectFrom('alerts')
    .innerJoin('patients', 'patients.id', 'alerts.patientId')
    .select(['alerts.id', 'patientId', 'displayName', 'phone', 'kind', 'level', 'reasons', 'rank'])
    .select(['version', 'openedAt', 'closedAt', 'resolvedByName', 'note'])
    .select(['claimedBy', 'claimedByName', 'pagedNames'])
    .select(sql<boolean>`causes = '{}'`.as('causeGone'))
    .where('alerts.clinicId', '=', caller.clinicId);
  return patientId ? query.where('patientId', '=', patientId) : query;
}

export const openAlerts = handle(listAlerts, async (work, { query }) => {
  if (query.patientId) await work.patient(query.patientId);
  const after = readCursor(query.cursor, openKey);
  let rows = selectAlerts(work, query.patientId)
    .where('closedAt', 'is', null)
    .orderBy('rank')
    .orderBy('openedAt')
    .orderBy('alerts.id')
    .limit(query.limit + 1);
  if (after) rows = rows.where(sql`(rank, opened_at, alerts.id)`, '>', sql`(${sql.join(after)})`);
  return toPage(await rows.execute(), query.limit, (row) => [row.rank, row.openedAt, row.id]);
});

export const closedAlerts = handle(listClosedAlerts, async (work, { query }) => {
  if (query.patientId) await work.patient(query.patientId);
  const before = readCursor(query.cursor, closedKey);
  let rows = selectAlerts(work, query.patientId)
    .where('closedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(query.limit + 1);
  if (before) rows = rows.where(sql`(closed_at, alerts.id)`, '<', sql`(${sql.join(before)})`);
  return toPage(await rows.execute(), query.limit, (row) => [row.closedAt, row.id]);
});
