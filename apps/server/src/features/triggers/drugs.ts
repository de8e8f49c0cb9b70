import { isDeepStrictEqual } from 'node:util';
import { orderOf } from '@ivf/domain/orders/order';
import type { Medication, Order } from '@ivf/domain/orders/records';
import { isFinished, regimenOf } from '@ivf/domain/orders/schedule';
import { dateAt } from '@ivf/domain/time/zones';
import { endingOn, gapBetween, lastDayOf } from '@ivf/domain/triggers/lengthening';
import { nightOf } from '@ivf/domain/triggers/night';
import type { Ending, Trigger } from '@ivf/domain/triggers/records';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { readDoses, saveDoses } from '../doses/store';
import { prescribe } from '../medications/order';
import { stop } from '../medications/stop';
import { saveEdit } from '../medications/store';

/** A drug that she was already to inject keeps its dose, so that a log from an offline phone finds it. */
export async function orderInjections(
  work: CallerWork,
  patient: PatientRow,
  cycleId: string,
  wanted: Order[],
  standing: Medication[],
): Promise<string[]> {
  const spare = [...standing];
  const ids = [];
  for (const order of wanted) {
    const index = spare.findIndex(({ name }) => name === order.name);
    const [same] = index < 0 ? [] : spare.splice(index, 1);
    if (same && !isDeepStrictEqual(orderOf(same), order))
      await saveEdit(work, patient, same, order);
    ids.push((same ?? (await prescribe(work, patient, cycleId, order, 'keep'))).id);
  }
  for (const medication of spare)
    await stop(work, patient, medication, 'No longer part of the trigger');
  return ids;
}

/** Today's dose of a drug that now lasts longer, although its time has passed. */
async function catchUp(
  { db, now }: CallerWork,
  patient: PatientRow,
  before: Medication,
  longer: Medication,
): Promise<void> {
  const hers = await readDoses(db, patient.id, (row) => row('medicationId', '=', before.id));
  const late = gapBetween(before, longer, hers, { now, zone: patient.timezone })?.catchUp;
  if (late) await saveDoses(db, patient, [late]);
}

/** An end only comes sooner, but for those in `chosen`, which staff gave and no protocol assumed. */
export async function endStimulation(
  work: CallerWork,
  patient: PatientRow,
  medications: Medication[],
  { scheduledAt, ending }: Pick<Trigger, 'scheduledAt' | 'ending'>,
  chosen: readonly Ending[],
  takesNow: readonly string[] = [],
): Promise<void> {
  const night = nightOf(scheduledAt, patient.timezone);
  const today = dateAt(work.now, patient.timezone);
  if (new Set(ending.map(({ medicationId }) => medicationId)).size < ending.length) {
    throw invalidField('ending', 'A medication is listed twice');
  }
  for (const { medicationId, takesThatDay } of ending) {
    const medication = medications.find(({ id, schedule }) => id === medicationId && !schedule.at);
    if (!medication) throw invalidField('ending', 'Choose medications of this cycle');
    const isChosen = chosen.some((one) => one.medicationId === medicationId);
    const isOver = isFinished(medication.schedule, today) && !isChosen;
    if (medication.status === 'stopped' || isOver) continue;
    const endDate = lastDayOf({ takesThatDay }, night);
    const { startDate, endDate: was } = regimenOf(medication.schedule);
    if (was !== null && (was === endDate || (was < endDate && !isChosen))) continue;
    if (endDate < startDate) await stop(work, patient, medication, 'Not needed before the trigger');
    else {
      const edited = await saveEdit(work, patient, medication, endingOn(medication, endDate));
      if (takesNow.includes(medicationId)) await catchUp(work, patient, medication, edited);
    }
  }
}
