import { randomUUID } from 'node:crypto';
import { createEvent, createNote, updateEvent } from '@ivf/contract/cycles';
import type { ParsedOf } from '@ivf/contract/route';
import type { ClinicEvent, NurseNote } from '@ivf/domain/plans/records';
import { isNear } from '@ivf/domain/plans/span';
import type { PlainDate } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import { handle } from '../../platform/feature';
import { invalidField, missing } from '../../platform/refusal';
import type { CallerWork, Work } from '../../platform/work';
import { guardHeld } from '../results/holding';
import { followRetrieval, guardRetrieval } from '../triggers/order';
import { changeOpenCycle, ofPatient, ownerOf } from './owner';

export function checkNear({ now }: Work, field: string, date: PlainDate): void {
  if (!isNear(date, dateAt(now, 'UTC'))) {
    throw invalidField(field, 'Give a date within three years of today');
  }
}

export async function addEvent(
  work: CallerWork,
  { params, body: { heldResult, ...body } }: ParsedOf<typeof createEvent>,
): Promise<ClinicEvent> {
  const { patient, cycle } = await changeOpenCycle(work, params.id);
  checkNear(work, 'at', dateAt(body.at, patient.timezone));
  return work.db
    .insertInto('events')
    .values({
      id: randomUUID(),
      ...ofPatient(patient),
      cycleId: cycle.id,
      ...body,
      status: 'scheduled',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addNote(
  work: CallerWork,
  { params, body }: ParsedOf<typeof createNote>,
): Promise<NurseNote> {
  const { db, caller, now } = work;
  const patientId = await ownerOf(work, 'cycles', params.id);
  checkNear(work, 'date', body.date);
  // A hidden note must not even move her revision.
  const patient = await (body.visibleToPatient ? work.changePlan : work.changeRecord)(patientId);
  const authorName = db.selectFrom('users').select('displayName').where('id', '=', caller.userId);
  const author = { authorId: caller.userId, authorName, createdAt: now };
  return db
    .insertInto('notes')
    .values({ id: randomUUID(), ...ofPatient(patient), cycleId: params.id, ...body, ...author })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const diaryRoutes = [
  handle(createEvent, async (work, input) => {
    const { patient } = await changeOpenCycle(work, input.params.id);
    await guardHeld(work, patient, input.body.heldResult);
    return addEvent(work, input);
  }),

  handle(updateEvent, async (work, { params, body: { heldResult, ...body } }) => {
    const { cycleId, at } = await work.db
      .selectFrom('events')
      .select(['cycleId', 'at'])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(missing);
    const { patient, cycle } = await changeOpenCycle(work, cycleId);
    if (body.status === 'cancelled') await guardRetrieval(work, cycle, params.id);
    // That a visit has taken place is no news to her.
    const movesAhead = body.at !== undefined && body.at !== at && body.at > work.now;
    if (body.status !== 'done' || movesAhead) await guardHeld(work, patient, heldResult);
    if (body.at) {
      checkNear(work, 'at', dateAt(body.at, patient.timezone));
      await followRetrieval(work, cycle, params.id, body.at);
    }
    return work.db
      .updateTable('events')
      .set({ ...body, patientId: patient.id })
      .where('id', '=', params.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }),

  handle(createNote, addNote),
];
