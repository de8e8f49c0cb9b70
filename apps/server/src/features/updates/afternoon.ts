import { publishUpdate } from '@ivf/contract/updates';
import type { Medication } from '@ivf/domain/orders/records';
import { dateAt } from '@ivf/domain/time/zones';
import { handle } from '../../platform/feature';
import { invalidField, Refusal } from '../../platform/refusal';
import { edit } from '../medications/edit';
import { order } from '../medications/order';
import { stop } from '../medications/stop';
import { recordValues } from '../monitoring/store';
import { addEvent, addNote } from '../plans/diary';
import { changeOpenCycle } from '../plans/owner';
import { guardHeld } from '../results/holding';
import { openDraft } from './draft';

/** Makes a refusal say which part of the update it is about. */
async function part<T>(path: string, name: string, step: Promise<T>): Promise<T> {
  try {
    return await step;
  } catch (error) {
    if (error instanceof Refusal) {
      error.reply.detail = `${name}: ${error.reply.detail}`;
      error.reply.errors &&= error.reply.errors.map(({ field, message }) => ({
        field: `${path}.${field}`,
        message: `${name}: ${message}`,
      }));
    }
    throw error;
  }
}

export const publish = handle(publishUpdate, async (work, { params, body }) => {
  const { patient, cycle } = await changeOpenCycle(work, params.id);
  const { clientId, values, stops, edits, orders, visit, message } = body;
  if (clientId) {
    const twin = await work.privileged(() =>
      work.db
        .selectFrom('updates')
        .select(['id', 'patientId'])
        .where('id', '=', clientId)
        .executeTakeFirst(),
    );
    if (twin?.patientId === patient.id) return twin;
    if (twin) throw invalidField('clientId', 'Already used for another update');
  }

  const draft = await openDraft(work, patient.id);
  const unnamed = new Map(draft.before.medications.map((one) => [one.id, one]));
  function hers(path: string, id: string): Medication {
    const medication = unnamed.get(id.toLowerCase());
    if (!medication)
      throw invalidField(`${path}.medicationId`, 'Name each of her medications at most once');
    unnamed.delete(medication.id);
    return medication;
  }

  if (values) await part('values', 'Values', recordValues(work, cycle.id, values));
  await guardHeld(work, patient, body.heldResult);
  for (const [index, { medicationId, reason }] of stops.entries()) {
    await stop(work, patient, hers(`stops.${index}`, medicationId), reason);
  }
  for (const [index, { medicationId, ...changes }] of edits.entries()) {
    const medication = hers(`edits.${index}`, medicationId);
    await part(`edits.${index}`, medication.name, edit(work, patient, medication, changes));
  }
  for (const [index, added] of orders.entries()) {
    await part(`orders.${index}`, added.name, order(work, { params, body: added }));
  }
  if (visit) await part('visit', 'Visit', addEvent(work, { params, body: visit }));
  if (message !== null) {
    // The update leaves Today once she confirms it; the line stays on her Timeline.
    const note = {
      date: dateAt(work.now, patient.timezone),
      text: message,
      visibleToPatient: true,
    };
    await addNote(work, { params, body: note });
  }

  const id = clientId ?? draft.id;
  Object.assign(draft, { id, afternoon: true, message });
  return { id };
});
