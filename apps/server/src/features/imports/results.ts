import { importResults } from '@ivf/contract/imports';
import { finding } from '@ivf/contract/monitoring';
import { fileResults, type Files } from '@ivf/domain/imports/filing';
import { recordKey, sift } from '@ivf/domain/imports/reading';
import { readResults, type Result, RESULT_SPELLINGS } from '@ivf/domain/imports/results';
import { isNear } from '@ivf/domain/plans/span';
import type { PlainDate } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import type { Reading } from '@ivf/domain/typing/reading';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { actionOf, handleRaw } from '../../platform/feature';
import { asCaller, type CallerWork } from '../../platform/work';
import { clinicZone } from '../clinic/zone';
import { recordValues } from '../monitoring/store';
import { RECORD_KEY } from '../patients/search';
import { isAmong, previewOf, saveInBatches, tableIn } from './steps';

/** A result has to pass what one typed by a nurse does. */
function checked(result: Result, today: PlainDate): Reading<Result> {
  const { date, recordNumber } = result;
  if (date > today || !isNear(date, today)) {
    return { problem: `${date} is not in the last three years.` };
  }
  if (recordNumber.includes('\0')) return { problem: 'The record number cannot be read.' };
  const [issue] = finding.safeParse(result.finding).error?.issues ?? [];
  return issue ? { problem: `${issue.message}.` } : { value: result };
}

async function filesOf(
  { db, caller }: CallerWork,
  results: Result[],
): Promise<Omit<Files, 'zone'>> {
  const patients = await db
    .selectFrom('patients')
    .select(['id', 'displayName', 'recordNumber', 'dateOfBirth'])
    .where('clinicId', '=', caller.clinicId)
    .where(
      isAmong(
        RECORD_KEY,
        results.map(({ recordNumber }) => recordKey(recordNumber)),
      ),
    )
    .execute();
  const theirs = isAmong(
    sql.ref('patientId'),
    patients.map(({ id }) => id),
  );
  const [cycles, measurements] = await Promise.all([
    db.selectFrom('cycles').selectAll().where(theirs).execute(),
    db
      .selectFrom('measurements')
      .select(['cycleId', 'date', 'finding'])
      .where(theirs)
      .where('replacedAt', 'is', null)
      .execute(),
  ]);
  return { patients, cycles, measurements };
}

export const resultImport = handleRaw(
  importResults,
  async ({ services, caller }, { query, file }) => {
    const deed = { action: actionOf(importResults), writes: true };
    const table = await tableIn(file, RESULT_SPELLINGS, query.columns);
    const preview = await asCaller(services, caller(), { ...deed, writes: false }, async (work) => {
      const zone = await clinicZone(work);
      const today = dateAt(work.now, zone);
      const read = readResults(table, today, query);
      const valid = sift(read.rows, (result) => checked(result, today));
      const files = await filesOf(work, valid.rows);
      const { rows, problems } = fileResults(valid.rows, { ...files, zone });
      // Even a preview shows these patients' earlier results.
      const seen = files.patients.map(({ id }) => id);
      await work.privileged(() =>
        audit(work, { action: 'previewed an import of results' }, work.caller, seen),
      );
      return { ...previewOf(table, read, [...valid.problems, ...problems]), rows };
    });
    if (query.dryRun) return preview;

    // In the order of their ids, so that two imports lock patients in the same order.
    const changes = preview.rows
      .filter(({ outcome }) => outcome !== 'known')
      .sort((one, other) => one.patientId.localeCompare(other.patientId));
    await saveInBatches(preview, changes, (batch) =>
      asCaller(services, caller(), deed, async (work) => {
        for (const { cycleId, date, finding: one } of batch) {
          await recordValues(work, cycleId, { date, findings: [one], withdrawn: [] });
        }
      }),
    );
    return preview;
  },
);
