import { changesBetween } from '@ivf/domain/updates/changes';
import { asSent } from '@ivf/domain/updates/confirming';
import { noticeOf } from '@ivf/domain/updates/notice';
import { afterLater, takingOver } from '@ivf/domain/updates/replacing';
import { takingOverVisits, visitsBetween } from '@ivf/domain/updates/visits';
import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';
import { notify } from '../notifications/notify';
import { tellPartners } from '../partners/store';
import { ofPatient } from '../plans/owner';
import { draftOf, readArranged } from './draft';
import { reviseWaiting } from './store';

/** Tells her, as one update and one notice, all that staff changed in this transaction. */
export async function sendDraft(work: Work, patient: PatientRow): Promise<void> {
  const draft = draftOf(work, patient.id);
  if (!draft) return;
  const { db, now } = work;
  const { id, before, authorId, message } = draft;
  const [after, { authorName, hours }] = await Promise.all([
    readArranged(work, patient.id),
    db
      .selectFrom('users')
      .innerJoin('clinics', 'clinics.id', 'users.clinicId')
      .select(['displayName as authorName', 'hours'])
      .where('users.id', '=', authorId)
      .executeTakeFirstOrThrow(),
  ]);
  const moment = { now, zone: patient.timezone };
  const changes = changesBetween(before, after, moment);
  const visits = visitsBetween(before.events, after.events, hours, moment);
  // Ordering the trigger is that day's update.
  const afternoon = draft.afternoon || changes.some(({ kind }) => kind === 'trigger');
  if (changes.length + visits.length === 0 && !afternoon) return;

  const news = { changes, visits, afternoon };
  const waiting = await reviseWaiting(db, patient.id, (older) =>
    afterLater(older, news, now, before.doses),
  );
  const sent = changes.map((change) => asSent(change, hours, moment));
  await db
    .insertInto('updates')
    .values({
      ...ofPatient(patient),
      ...{ id, afternoon, message, authorName, publishedAt: now, revision: patient.revision },
      changes: JSON.stringify(takingOver(sent, waiting, now, before.doses)),
      visits: JSON.stringify(takingOverVisits(visits, waiting, now)),
    })
    .execute();
  const text = { en: noticeOf(news, 'en'), es: noticeOf(news, 'es') };
  notify(work, [patient.id], { kind: 'plan', text, link: '/today' });
  await tellPartners(work, patient.id, news);
}
