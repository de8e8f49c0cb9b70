import { listAlerts, listClosedAlerts } from '@ivf/contract/alerts';
import { id, instant } from '@ivf/contract/values';
import type { Alert } from '@ivf/domain/status/alerts';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { readPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import type { CallerWork } from '../../platform/work';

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
  const rows = selectAlerts(work, query.patientId).where('closedAt', 'is', null);
  return readPage(rows, query, { rank: z.int().min(0).max(2), openedAt: instant, 'alerts.id': id });
});

export const closedAlerts = handle(listClosedAlerts, async (work, { query }) => {
  if (query.patientId) await work.patient(query.patientId);
  const rows = selectAlerts(work, query.patientId).where('closedAt', 'is not', null);
  return readPage(rows, query, { closedAt: instant, 'alerts.id': id }, 'desc');
});
