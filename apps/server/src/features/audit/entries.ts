import type { AuditEntry, AuditSearch } from '@ivf/contract/audit';
import { addDays } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { startOfDay, type Zone } from '@ivf/domain/time/zones';
import { sql } from 'kysely';
import { invalidField } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { ROUTE_WORDING } from './wording';

/** An entry stores its route, or else a few words of its own. */
function describe(action: string): Pick<AuditEntry, 'kind' | 'description'> {
  const description = ROUTE_WORDING[action];
  return description
    ? { kind: action.startsWith('GET') ? 'view' : 'change', description }
    : { kind: 'event', description: action.replace(/^./, (one) => one.toUpperCase()) };
}

export async function findEntries(
  { db, caller, patient }: CallerWork,
  { patientId, actorId, from, to }: AuditSearch,
  page: { limit: number; before?: [Instant, number] },
): Promise<{ entries: AuditEntry[]; zone: Zone }> {
  if (from && to && to < from) throw invalidField('to', 'The end is before the start');
  const { timezone: zone } = await db
    .selectFrom('clinics')
    .select('timezone')
    .executeTakeFirstOrThrow();
  let query = db
    .selectFrom('auditEntries as entry')
    .leftJoin('users as actor', 'actor.id', 'entry.actorId')
    .leftJoin('patients as acting', 'acting.id', 'entry.actorId')
    .leftJoin('patients', 'patients.id', 'entry.patientId')
    .leftJoin('users as subject', (join) =>
      join.onRef('subject.id', '=', 'entry.subjectId').on('subject.role', '<>', 'patient'),
    )
    .select(['entry.id', 'at', 'actorId', 'patientId', 'action', 'subjectId'])
    .select((row) => row.fn.coalesce('acting.displayName', 'actor.displayName').as('actorName'))
    .select('patients.displayName as patientName')
    .select('subject.displayName as subjectName')
    .where('entry.clinicId', '=', caller.clinicId)
    .orderBy('at', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(page.limit);
  if (patientId) query = query.where('patientId', '=', patientId);
  if (actorId) query = query.where('actorId', '=', actorId);
  if (from) query = query.where('at', '>=', startOfDay(from, zone));
  if (to) query = query.where('at', '<', startOfDay(addDays(to, 1), zone));
  if (page.before) query = query.where(sql`(at, entry.id)`, '<', sql`(${sql.join(page.before)})`);

  const rows = await query.execute();
  // Reading her trail is itself a view of her, unless she has been erased.
  if (patientId && rows[0]?.patientName) await patient(patientId);
  return { zone, entries: rows.map((row) => ({ ...row, ...describe(row.action) })) };
}
