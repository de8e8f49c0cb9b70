import { randomUUID } from 'node:crypto';
import { getThread, sendMessage } from '@ivf/contract/chat';
import { otherSide, sideOf } from '@ivf/domain/chat/conversation';
import type { Message } from '@ivf/domain/chat/records';
import { discreetText } from '@ivf/domain/notices/records';
import { z } from 'zod';
import { readEpoch } from '../../platform/database/epoch';
import { readCursor, toPage } from '../../platform/database/pages';
import { handle } from '../../platform/feature';
import { markActive, type PatientRow } from '../../platform/patient-row';
import { invalidField, missing } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { cliniciansOf } from '../alerts/on-call';
import { notify } from '../notifications/notify';
import { ofPatient } from '../plans/owner';
import { callerName } from '../status/caller-name';

const PREVIEW_LENGTH = 120;

function withUrl<M extends Message>(message: M): M & { attachmentUrl: string | null } {
  return {
    ...message,
    attachmentUrl: message.attachment && `/api/attachments/${message.attachment.id}`,
  };
}

export const readThread = handle(
  getThread,
  async (work, { params, query: { limit, before, ...query } }) => {
    const { db } = work;
    const { id: patientId } = await work.patient(params.id);
    const [thread, epoch] = await Promise.all([
      db
        .selectFrom('threads')
        .selectAll()
        .where('patientId', '=', patientId)
        .executeTakeFirstOrThrow(missing),
      readEpoch(db),
    ]);
    // Sequence numbers have no gaps, so the last page before one starts a page's length below it.
    const last = Math.min(thread.lastSeq, (before ?? Infinity) - 1);
    const after =
      readCursor(query.cursor, z.int32()) ??
      query.after ??
      (before === undefined ? 0 : last - limit);
    const rows = await db
      .selectFrom('messages')
      .selectAll()
      .where('patientId', '=', patientId)
      .where('seq', '>', after)
      .where('seq', '<=', last)
      .orderBy('seq')
      .limit(limit + 1)
      .execute();
    const progress = {
      patient: { deliveredSeq: thread.patientDeliveredSeq, readSeq: thread.patientReadSeq },
      clinic: { deliveredSeq: thread.clinicDeliveredSeq, readSeq: thread.clinicReadSeq },
    };
    return { ...toPage(rows.map(withUrl), limit, ({ seq }) => seq), epoch, progress };
  },
);

/** Her own nurse hears of her message, or else every nurse and doctor. No notice quotes it or names her. */
function tellTeam(work: CallerWork, patient: PatientRow): void {
  work.beforeCommit(async () => {
    const team = await cliniciansOf(work.db, patient.clinicId);
    const hers = await work.db
      .selectFrom('assignedNurses')
      .select('nurseId')
      .where('patientId', '=', patient.id)
      .executeTakeFirst();
    const nurse = team.filter(({ id }) => id === hers?.nurseId);
    const text = { title: 'New message', body: 'A patient has written to the team.' };
    notify(
      work,
      (nurse.length > 0 ? nurse : team).map(({ id }) => id),
      { kind: 'message', text, link: `/threads/${patient.id}`, aboutId: patient.id },
    );
  });
}

export const send = handle(
  sendMessage,
  async (work, { params, body: { clientId, body, attachmentId } }) => {
    const { db, now, caller } = work;
    const side = sideOf(caller.role);
    // Her writing is activity, which the dashboard shows.
    const patient = await (side === 'patient' ? work.changeRecord : work.patient)(params.id);
    const patientId = patient.id;
    const senderId = caller.userId;
    const thread = await db
      .selectFrom('threads')
      .selectAll()
      .where('patientId', '=', patientId)
      .forUpdate()
      .executeTakeFirstOrThrow(missing);
    const stored = await db
      .selectFrom('messages')
      .selectAll()
      .where((row) => row.and({ patientId, senderId, clientId }))
      .executeTakeFirst();
    if (stored) return withUrl(stored);

    const attachment = attachmentId
      ? await db
          .selectFrom('attachments')
          .select(['id', 'name', 'type'])
          .where((row) => row.and({ id: attachmentId, patientId }))
          .executeTakeFirstOrThrow(() =>
            invalidField('attachmentId', 'Upload it to this thread first'),
          )
      : null;
    const seq = thread.lastSeq + 1;
    const senderName = await callerName(work);
    const unread = `${otherSide(side)}Unread` as const;
    const message = {
      id: randomUUID(),
      seq,
      clientId,
      senderId,
      senderName,
      side,
      body,
      sentAt: now,
      readAt: null,
    };
    const preview = Array.from(body || (attachment?.name ?? ''))
      .slice(0, PREVIEW_LENGTH)
      .join('');
    await db
      .insertInto('messages')
      .values({
        ...ofPatient(patient),
        ...message,
        attachment: attachment && JSON.stringify(attachment),
      })
      .execute();
    await db
      .updateTable('threads')
      .set({
        lastSeq: seq,
        activeAt: now,
        lastMessage: JSON.stringify({ side, senderName, preview }),
        lastReplyBy: side === 'clinic' ? senderName : thread.lastReplyBy,
      })
      .set(unread, thread[unread] + 1)
      .where('patientId', '=', patientId)
      .execute();
    work.announce(
      { staffOf: patient.clinicId, userId: patientId },
      { type: 'message.new', threadId: patientId, seq },
    );

    if (side === 'patient') {
      await markActive(db, { id: patientId, now });
      tellTeam(work, patient);
    } else {
      const text = { en: discreetText.en.message, es: discreetText.es.message };
      notify(work, [patientId], { kind: 'message', text, link: '/chat' });
    }
    return withUrl({ ...message, attachment });
  },
);
