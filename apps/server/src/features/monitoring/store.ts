import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { DayValues } from '@ivf/contract/monitoring';
import type { Measurement } from '@ivf/domain/monitoring/records';
import { isPregnancyTest } from '@ivf/domain/results/holding';
import { dateAt } from '@ivf/domain/time/zones';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import { anyOf, type Given } from '../../platform/database/statements';
import { invalidField, missing } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { checkNear } from '../plans/diary';
import { ofPatient } from '../plans/owner';
import { holdResult, waitsForCall } from '../results/holding';

/** Her standing values, oldest first. */
export function selectMeasurements(
  db: Db,
  patientId: Given<string>,
  only: { cycleId?: string; date?: string } = {},
): Rows<Measurement> {
  return db
    .selectFrom('measurements')
    .select(['id', 'cycleId', 'date', 'finding', 'recordedAt', 'held'])
    .where((row) => row.and({ patientId, ...only }))
    .where('replacedAt', 'is', null)
    .orderBy('date')
    .orderBy('kind');
}

/** Records one day's values. A closed cycle takes them too, since results come late. */
export async function recordValues(
  work: CallerWork,
  cycleId: string,
  { date, findings, withdrawn }: DayValues,
): Promise<void> {
  const { db, now, caller } = work;
  const { patientId, anchors } = await db
    .selectFrom('cycles')
    .select(['patientId', 'anchors'])
    .where('id', '=', cycleId)
    .executeTakeFirstOrThrow(missing);
  const patient = await work.changeRecord(patientId);
  checkNear(work, 'date', date);
  if (date > dateAt(now, patient.timezone))
    throw invalidField('date', 'Give today or an earlier day');

  const [standing, waits] = await Promise.all([
    selectMeasurements(db, patientId, { cycleId, date }).execute(),
    waitsForCall(db, patientId),
  ]);
  const fresh = findings
    .filter((one) => !standing.some((old) => isDeepStrictEqual(old.finding, one)))
    .map((finding) => ({
      id: randomUUID(),
      kind: finding.kind,
      finding: JSON.stringify(finding),
      held: waits && isPregnancyTest({ finding, date }, anchors),
    }));
  const kinds = [...withdrawn, ...fresh.map(({ kind }) => kind)];
  const replaced = standing.filter(({ finding }) => kinds.includes(finding.kind));

  if (replaced.length > 0) {
    const ids = anyOf(replaced.map(({ id }) => id));
    await db.updateTable('measurements').set({ replacedAt: now }).where('id', '=', ids).execute();
    await db.deleteFrom('heldResults').where('id', '=', ids).execute();
  }
  if (fresh.length > 0) {
    const entry = {
      ...ofPatient(patient),
      cycleId,
      date,
      authorId: caller.userId,
      recordedAt: now,
    };
    await db
      .insertInto('measurements')
      .values(fresh.map((one) => ({ ...entry, ...one })))
      .execute();
  }
  for (const { id } of fresh.filter(({ held }) => held))
    await holdResult(work, patient, id, 'pregnancy_test');
  // A held value must not even move her revision.
  if ([...fresh, ...replaced].some(({ held }) => !held)) await work.changeResults(patientId);
}
