import { sendQuickReport } from '@ivf/contract/at-home';
import { hersAlone } from '@ivf/contract/doses';
import type { ReportOnDose } from '@ivf/domain/quick-reports/concerns';
import { daysBetween } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import type { Given } from '../../platform/database/statements';
import { handle } from '../../platform/feature';
import { markActive } from '../../platform/patient-row';
import { invalidField, Refusal } from '../../platform/refusal';
import { patientOf } from '../../platform/tokens';
import { checkNear } from '../plans/diary';
import { ofPatient, ownerOf } from '../plans/owner';

export function selectReportsOnDoses(db: Db, patientId: Given<string>): Rows<ReportOnDose> {
  return db
    .selectFrom('quickReports')
    .leftJoin('doses', 'doses.id', 'quickReports.doseId')
    .selectAll('quickReports')
    .select(['name', 'medicationId', 'critical', 'reviewedAt'])
    .where('quickReports.patientId', '=', patientId)
    .orderBy('seq');
}

export const quickReportRoute = handle(sendQuickReport, async (work, { body }) => {
  const { db, now, caller } = work;
  const patient = await work.changePlan(patientOf(caller));
  if (body.kind === 'period' && caller.role === 'partner') throw new Refusal(hersAlone);
  // Row security finds only a dose of her own.
  if (body.doseId) await ownerOf(work, 'doses', body.doseId);
  if (body.date) {
    checkNear(work, 'date', body.date);
    // Where she is, it may already be tomorrow.
    if (daysBetween(dateAt(now, patient.timezone), body.date) > 1)
      throw invalidField('date', 'Give today or an earlier day');
  }

  const authorName = db
    .selectFrom('partners')
    .select('displayName')
    .where('id', '=', caller.userId);
  await db
    .insertInto('quickReports')
    .values({
      ...body,
      ...ofPatient(patient),
      authorId: caller.userId,
      authorName,
      receivedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await markActive(db, { id: patient.id, now });
  return undefined;
});
