import { randomUUID } from 'node:crypto';
import type { ClinicEvent } from '@ivf/domain/plans/records';
import { addMinutes } from '@ivf/domain/time/instants';
import type { Orders } from '@ivf/domain/updates/changes';
import type { Update } from '@ivf/domain/updates/records';
import type { Db } from '../../platform/database/database';
import type { CallerWork, Work } from '../../platform/work';
import { readDoses } from '../doses/store';

type Arranged = Orders & { events: ClinicEvent[] };

/** What a transaction will tell her just before it commits. */
export interface Draft extends Pick<Update, 'id' | 'message'> {
  authorId: string;
  before: Arranged;
  afternoon: boolean;
}

/** By transaction, and then by patient. */
const drafts = new WeakMap<Db, Map<string, Draft>>();

export async function readArranged({ db, now }: Work, patientId: string): Promise<Arranged> {
  const [medications, doses, events] = await Promise.all([
    db
      .selectFrom('medications')
      .selectAll()
      .where('patientId', '=', patientId)
      .orderBy('name')
      .execute(),
    readDoses(db, patientId, (row) => row('dueUntil', '>', addMinutes(now, -1))),
    db.selectFrom('events').selectAll().where('patientId', '=', patientId).orderBy('at').execute(),
  ]);
  return { medications, doses, events };
}

/**
 * Notes her orders and visits as they stand. However many of them the transaction goes on to change, she is
 * then sent one update and one notice.
 */
export async function openDraft(work: CallerWork, patientId: string): Promise<Draft> {
  const open = drafts.get(work.db) ?? new Map<string, Draft>();
  const draft = open.get(patientId) ?? {
    id: randomUUID(),
    authorId: work.caller.userId,
    afternoon: false,
    before: await readArranged(work, patientId),
    message: null,
  };
  drafts.set(work.db, open.set(patientId, draft));
  return draft;
}

export function draftOf({ db }: Work, patientId: string): Draft | undefined {
  return drafts.get(db)?.get(patientId);
}
