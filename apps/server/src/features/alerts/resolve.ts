import { alertChanged, alertClosed, releaseNeeded, resolveAlert } from '@ivf/contract/alerts';
import { ALERT_RULES } from '@ivf/domain/status/alerts';
import { type AlertKind, causeOf, doseIn } from '@ivf/domain/status/concern';
import { handle } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { reviewAnswers } from '../questionnaires/concerns';
import { callerName } from '../status/caller-name';
import { announceStatus, markResolved } from '../status/refresh';
import { selectAlerts } from './lists';
import { recallPages } from './paging';

type Review = (work: Work, patientId: string, causes: string[]) => Promise<unknown>;

/** What marks the records behind an alert as reviewed. */
const REVIEWS: Partial<Record<AlertKind, Review>> = {
  critical_dose: ({ db, now }, _, causes) =>
    db
      .updateTable('doses')
      .set({ reviewedAt: now })
      .where('id', 'in', causes.map(doseIn))
      .execute(),
  urgent_answer: reviewAnswers,
};

export const resolve = handle(resolveAlert, async (work, { params, body }) => {
  const { db, now, caller } = work;
  const read = selectAlerts(work).select(['causes', 'paged']).where('alerts.id', '=', params.id);
  const { patientId, kind } = await read.executeTakeFirstOrThrow(missing);
  if (ALERT_RULES[kind].resolving === 'refused') throw new Refusal(releaseNeeded);
  // A dose that has been reviewed leaves her Today, so she has to hear of it.
  const reviews = ALERT_RULES[kind].resolving === 'reviews';
  const patient = await (reviews ? work.changePlan : work.changeRecord)(patientId);

  // Until her row was locked, the alert could still change.
  const [{ causes, ...alert }, resolvedByName] = await Promise.all([
    read.executeTakeFirstOrThrow(missing),
    callerName(work),
  ]);
  if (alert.closedAt) throw new Refusal(alertClosed);
  if ((body.version ?? alert.version) !== alert.version) throw new Refusal(alertChanged);

  const closing = { closedAt: now, resolvedBy: caller.userId, resolvedByName, note: body.note };
  await db
    .updateTable('alerts')
    .set({ ...closing, pageDueAt: null })
    .where('id', '=', alert.id)
    .execute();
  if (causes.length > 0) await REVIEWS[kind]?.(work, patientId, causes.map(causeOf));
  await work.privileged(() =>
    Promise.all([markResolved(db, patientId, causes), recallPages(work, alert)]),
  );
  announceStatus(work, { clinicId: patient.clinicId, patientId });
  return { ...alert, ...closing };
});
