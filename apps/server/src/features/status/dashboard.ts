import type { LevelCounts } from '@ivf/contract/status';
import { type Level, LEVELS } from '@ivf/domain/status/concern';
import type { PatientStatus } from '@ivf/domain/status/status';
import { sql } from 'kysely';
import type { StatusDb } from './database';

/** A row's place in the dashboard's order. */
export type RowKey = [rank: number, sortName: string, patientId: string];

export async function dashboardRows(
  db: StatusDb,
  clinicId: string,
  page: { level?: Level; limit: number; after?: RowKey },
): Promise<{ item: PatientStatus; key: RowKey }[]> {
  let query = db
    .selectFrom('statuses')
    .select(['status', 'rank', 'sortName', 'patientId'])
    .where('clinicId', '=', clinicId);
  if (page.level) query = query.where('rank', '=', LEVELS.indexOf(page.level));
  if (page.after) {
    query = query.where(sql`(rank, sort_name, patient_id)`, '>', sql`(${sql.join(page.after)})`);
  }
  const rows = await query
    .orderBy('rank')
    .orderBy('sortName')
    .orderBy('patientId')
    .limit(page.limit)
    .execute();
  return rows.map((row) => ({ item: row.status, key: [row.rank, row.sortName, row.patientId] }));
}

export async function levelCounts(db: StatusDb, clinicId: string): Promise<LevelCounts> {
  const [folded, recent] = [db.selectFrom('statusCounts'), db.selectFrom('statusCountChanges')];
  const tallies = await folded
    .select(['rank', 'patients'])
    .where('clinicId', '=', clinicId)
    .unionAll(recent.select(['rank', 'patients']).where('clinicId', '=', clinicId))
    .execute();
  const count = (level: Level): number =>
    tallies.reduce((sum, { rank, patients }) => (LEVELS[rank] === level ? sum + patients : sum), 0);
  return { red: count('red'), amber: count('amber'), green: count('green') };
}

/** Keeps the changes that `levelCounts` has to add up to those since the last sweep. */
export async function foldCounts(db: StatusDb): Promise<void> {
  await sql`
    WITH changes AS (
      DELETE FROM status_count_changes
      WHERE ctid = ANY (ARRAY(SELECT ctid FROM status_count_changes FOR UPDATE SKIP LOCKED))
      RETURNING *
    )
    INSERT INTO status_counts
    SELECT clinic_id, rank, sum(patients) FROM changes GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (clinic_id, rank) DO UPDATE SET patients = status_counts.patients + excluded.patients
  `.execute(db);
}
