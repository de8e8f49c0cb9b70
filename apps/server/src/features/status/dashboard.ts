import { getDashboard, type LevelCounts } from '@ivf/contract/status';
import { freeText, id } from '@ivf/contract/values';
import { type Level, LEVELS } from '@ivf/domain/status/concern';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/pages';
import { handle, type Services } from '../../platform/feature';
import { matches } from '../patients/search';

const SORT = { rank: z.int().min(0).max(LEVELS.length), sortName: freeText(1000), patientId: id };

export const dashboard = handle(getDashboard, async ({ db, caller }, { query }) => {
  let rows = db
    .selectFrom('statuses')
    .select(['status', 'rank', 'sortName', 'patientId'])
    .where('clinicId', '=', caller.clinicId);
  if (query.level) rows = rows.where('rank', '=', LEVELS.indexOf(query.level));
  if (query.nurseId) rows = rows.where('nurseId', '=', query.nurseId);
  if (query.phase) rows = rows.where('phase', '=', query.phase);
  if (query.awaitsUpdate) rows = rows.where(sql<boolean>`awaits_update`);
  if (query.q) {
    const hers = db.selectFrom('patients').select('id').where('clinicId', '=', caller.clinicId);
    rows = rows.where('patientId', 'in', hers.where(matches(query.q)));
  }
  const [{ items, next }, counts] = await Promise.all([
    readPage(rows, query, SORT),
    levelCounts(db, caller.clinicId),
  ]);
  return { items: items.map(({ status }) => status), next, counts };
});

async function levelCounts(db: Db, clinicId: string): Promise<LevelCounts> {
  const folded = db.selectFrom('statusCounts');
  const recent = db.selectFrom('statusCountChanges');
  const tallies = await folded
    .select(['rank', 'patients'])
    .where('clinicId', '=', clinicId)
    .unionAll(recent.select(['rank', 'patients']).where('clinicId', '=', clinicId))
    .execute();
  const count = (level: Level): number =>
    tallies.reduce((sum, { rank, patients }) => (LEVELS[rank] === level ? sum + patients : sum), 0);
  return { red: count('red'), amber: count('amber'), green: count('green') };
}

/** Keeps the changes that a dashboard has to add up to those since the last sweep. */
export async function foldCounts({ database }: Services): Promise<boolean> {
  await sql`
    with changes as (
      delete from status_count_changes
      where ctid = any (array(select ctid from status_count_changes for update skip locked))
      returning *
    )
    insert into status_counts
    select clinic_id, rank, sum(patients) from changes group by 1, 2 order by 1, 2
    on conflict (clinic_id, rank) do update set patients = status_counts.patients + excluded.patients
  `.execute(database.root);
  return false;
}
