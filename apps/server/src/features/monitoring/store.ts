import { isDeepStrictEqual } from 'node:util';
import type { DayValues } from '@ivf/contract/monitoring';
import type { Measurement } from '@ivf/domain/monitoring/records';
import { dateAt } from '@ivf/domain/time/zones';
import type { Db } from '../../platform/database/database';
import { invalidField } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { checkNear } from '../plans/diary';
import { ofPatient, ownerOf } from '../plans/owner';

/** The standing values of a patient or of one cycle, oldest first. */
export function readMeasurements(
  db: Db,
  of: { patientId: string } | { cycleId: string; date?: string },
): Promise<Measurement[]> {
  return db
    .selectFrom('measurements')
    .select(['id', 'cycleId', 'date', 'finding', 'recordedAt'])
    .where((row) => row.and(of))
    .where('replacedAt', 'is', null)
    .orderBy('date')
    .orderBy('kind')
    .execute();
}

/**
 * Records one day's values and says how many were new or different. A closed cycle takes them too,
 * since results come late.
 */
export async function recordValues(
  work: CallerWork,
  cycleId: string,
  { date, findings, withdrawn }: DayValues,
): Promise<number> {
  const { db, now, caller } = work;
  const patient = await work.changeRecord(await ownerOf(work, 'cycles', cycleId));
  checkNear(work, 'date', date);
  if (date > dateAt(now, patient.timezone))
    throw invalidField('date', 'Give today or an earlier day');

  const standing = await readMeasurements(db, { cycleId, date });
  const fresh = findings.filter(
    (one) => !standing.some((old) => isDeepStrictEqual(old.finding, one)),
  );
  const kinds = [...withdrawn, ...fresh.map(({ kind }) => kind)];
  const replaced = standing
    .filter(({ finding }) => kinds.includes(finding.kind))
    .map(({ id }) => id);
  if (replaced.length > 0) {
    await db
      .updateTable('measurements')
      .set({ replacedAt: now })
      .where('id', 'in', replaced)
      .execute();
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
      .values(fresh.map((one) => ({ ...entry, kind: one.kind, finding: JSON.stringify(one) })))
      .execute();
  }
  return fresh.length;
}
