import { listThreads, sendReceipts } from '@ivf/contract/chat';
import { id, instant } from '@ivf/contract/values';
import { sideOf } from '@ivf/domain/chat/conversation';
import { toInstant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import type { OfPatient } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import type { Work } from '../../platform/work';

/** Puts a thread with no message under all that have one. */
const NEVER = toInstant(0);

export async function openThread({ db }: Work, whose: OfPatient): Promise<void> {
  await db
    .insertInto('threads')
    .values({ ...whose, activeAt: NEVER })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const inbox = handle(listThreads, async ({ db, caller }, { query: { limit, cursor } }) => {
  const side = sideOf(caller.role);
  const after = readCursor(cursor, z.tuple([z.boolean(), instant, id]));
  let rows = db
    .selectFrom('threads')
    .innerJoin('patients', 'patients.id', 'threads.patientId')
    .selectAll('threads')
    .select(['id', 'displayName'])
    .where('threads.clinicId', '=', caller.clinicId)
    .orderBy('waiting', 'desc')
    .orderBy('activeAt', 'desc')
    .orderBy('patientId', 'desc')
    .limit(limit + 1);
  if (side === 'patient') rows = rows.where('patientId', '=', caller.userId);
  if (after)
    rows = rows.where(sql`(waiting, active_at, patient_id)`, '<', sql`(${sql.join(after)})`);
  const threads = (await rows.execute()).map((row) => ({
    ...row,
    unreadCount: row[`${side}Unread`],
    deliveredSeq: row[`${side}DeliveredSeq`],
    lastMessageAt: row.lastMessage && row.activeAt,
  }));
  return toPage(threads, limit, (row) => [row.waiting, row.activeAt, row.id]);
});

export const receipts = handle(sendReceipts, async (work, { body }) => {
  const { db, now, caller } = work;
  const side = sideOf(caller.role);
  const ids = new Set(body.threads.map((one) => one.id.toLowerCase()));
  const threads = await db
    .selectFrom('threads')
    .selectAll()
    .where('patientId', 'in', [...ids])
    .orderBy('patientId')
    .forUpdate()
    .execute();
  if (threads.length < ids.size) throw missing();

  for (const { patientId, clinicId, lastSeq, ...was } of threads) {
    const told = body.threads.filter((one) => one.id.toLowerCase() === patientId);
    const upTo = (from: number, said: typeof told): number =>
      Math.min(lastSeq, Math.max(from, ...said.map(({ seq }) => seq)));
    const deliveredSeq = upTo(was[`${side}DeliveredSeq`], told);
    // A manager cannot act on what a patient writes, so her reading must not hide it from a nurse.
    const readSeq = upTo(
      was[`${side}ReadSeq`],
      told.filter(({ read }) => read && caller.role !== 'manager'),
    );
    const hasRead = readSeq > was[`${side}ReadSeq`];
    if (!hasRead && deliveredSeq === was[`${side}DeliveredSeq`]) continue;

    const { numUpdatedRows: newlyRead } = await db
      .updateTable('messages')
      .set({ readAt: now })
      .where('patientId', '=', patientId)
      .where('side', '<>', side)
      .where((row) => row.between('seq', was[`${side}ReadSeq`] + 1, readSeq))
      .executeTakeFirstOrThrow();
    await db
      .updateTable('threads')
      .set(`${side}DeliveredSeq`, deliveredSeq)
      .set(`${side}ReadSeq`, readSeq)
      .set(`${side}Unread`, was[`${side}Unread`] - Number(newlyRead))
      .where('patientId', '=', patientId)
      .execute();
    work.announce(
      { staffOf: clinicId, userId: patientId },
      { type: hasRead ? 'message.read' : 'message.delivered', threadId: patientId },
    );
  }
  return undefined;
});
