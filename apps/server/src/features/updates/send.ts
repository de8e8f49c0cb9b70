import { changesBetween } from '@ivf/domain/updates/changes';
import { noticeOf } from '@ivf/domain/updates/notice';
import { afterLater, restated } from '@ivf/domain/updates/restating';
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
  const eventIds = [
    ...visits.map(({ eventId }) => eventId),
    ...after.events
      .filter(({ status, at }) => status === 'done' && at <= now)
      .map((event) => event.id),
  ];
  const waiting = await reviseWaiting(db, patient.id, (older) =>
    afterLater(older, { changes, eventIds, afternoon }, now),
  );
  if (changes.length + visits.length === 0 && !afternoon) return;

  const versions =
    waiting.length === 0
      ? []
      : await db
          .selectFrom('medicationVersions')
          .select(['medicationId', 'version', 'prescribed'])
          .where('patientId', '=', patient.id)
          .orderBy('version')
          .execute();
  const news = {
    changes: restated(changes, waiting, { before, after, versions }, hours, moment),
    visits: takingOverVisits(visits, waiting, now),
  };
  await db
    .insertInto('updates')
    .values({
      ...ofPatient(patient),
      id,
      afternoon,
      message,
      authorName,
      publishedAt: now,
      revision: patient.revision,
      changes: JSON.stringify(news.changes),
      visits: JSON.stringify(news.visits),
    })
    .execute();
  const text = { en: noticeOf(news, 'en'), es: noticeOf(news, 'es') };
  notify(work, [patient.id], { kind: 'plan', text, link: '/today' });
  await tellPartners(work, patient.id, news);
}
