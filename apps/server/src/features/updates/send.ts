import { changesBetween } from '@ivf/domain/updates/changes';
import { afterLater, asSent } from '@ivf/domain/updates/confirming';
import { noticeOf } from '@ivf/domain/updates/notice';
import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';
import { notify } from '../notifications/notify';
import { tellPartners } from '../partners/store';
import { ofPatient } from '../plans/owner';
import { draftOf, readOrders } from './draft';
import { reviseWaiting } from './store';

/** Tells her, as one update and one notice, all that staff changed in this transaction. */
export async function sendDraft(work: Work, patient: PatientRow): Promise<void> {
  const draft = draftOf(work, patient.id);
  if (!draft) return;
  const { db, now } = work;
  const { id, before, authorId, message, visitId } = draft;
  const moment = { now, zone: patient.timezone };
  const changes = changesBetween(before, await readOrders(work, patient.id), moment);
  // Ordering the trigger is that day's update.
  const afternoon = draft.afternoon || changes.some(({ kind }) => kind === 'trigger');
  if (changes.length === 0 && !afternoon) return;

  const { authorName, hours } = await db
    .selectFrom('users')
    .innerJoin('clinics', 'clinics.id', 'users.clinicId')
    .select(['displayName as authorName', 'hours'])
    .where('users.id', '=', authorId)
    .executeTakeFirstOrThrow();
  await reviseWaiting(db, patient.id, (older) =>
    afterLater(older, changes, afternoon, now, before.doses),
  );
  await db
    .insertInto('updates')
    .values({
      ...ofPatient(patient),
      ...{
        id,
        afternoon,
        message,
        visitId,
        authorName,
        publishedAt: now,
        revision: patient.revision,
      },
      changes: JSON.stringify(changes.map((change) => asSent(change, hours, moment))),
    })
    .execute();
  const text = { en: noticeOf(changes, 'en'), es: noticeOf(changes, 'es') };
  notify(work, [patient.id], { kind: 'plan', text, link: '/today' });
  if (changes.length > 0) await tellPartners(work, patient.id);
}
