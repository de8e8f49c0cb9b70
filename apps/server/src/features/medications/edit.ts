import { isDeepStrictEqual } from 'node:util';
import { medicationStopped, staleVersion, type updateMedication } from '@ivf/contract/medications';
import type { ParsedOf } from '@ivf/contract/route';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { scheduleAfter } from '@ivf/domain/orders/edit';
import { dosesOf } from '@ivf/domain/orders/generate';
import { orderOf } from '@ivf/domain/orders/order';
import { catchUpDose } from '@ivf/domain/orders/past-doses';
import { type Medication, type Order, ROUTE_OF } from '@ivf/domain/orders/records';
import { dosingOf, regimenOf, segmentsFrom } from '@ivf/domain/orders/schedule';
import type { PlainDate } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { readDoses, saveDoses } from '../doses/store';
import { checkOrder } from './order';
import { saveEdit } from './store';

type Edit = ParsedOf<typeof updateMedication>['body'];
type Changes = Omit<Edit, 'baseVersion' | 'from' | 'pastDoses' | 'heldResult'>;

const MAY_START_LATER = ['dose', 'doseAt', 'times', 'everyDays', 'steps', 'holds', 'endDate'];
const TIMING = ['times', 'everyDays', 'steps', 'holds', 'startDate', 'endDate', 'critical'];

function fieldsOf(order: Order): Record<string, unknown> {
  const { schedule, ...fields } = orderOf(order);
  return { ...fields, everyDays: 1, holds: [], doseAt: {}, ...regimenOf(schedule) };
}

function differences(
  before: Record<string, unknown>,
  after: object,
): { field: string; from: unknown; to: unknown }[] {
  return Object.entries(after)
    .map(([field, to]: [string, unknown]) => ({ field, from: before[field], to }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}

/** Refuses a change that would leave part of the order saying something that nobody chose. */
function checkChanges(
  medication: Medication,
  changes: Changes,
  from: PlainDate,
  later: boolean,
): void {
  const changed = differences(fieldsOf(medication), changes).map(({ field }) => field);
  const timing = medication.schedule.at && changed.find((field) => TIMING.includes(field));
  if (timing) throw invalidField(timing, 'The time of a trigger follows from its retrieval');
  if (later && changed.some((field) => !MAY_START_LATER.includes(field))) {
    throw invalidField('from', 'Only the amounts, times and end can change from a later date');
  }
  if (changed.includes('unit') && changes.dose === undefined) {
    throw invalidField('dose', 'Give the amount in the new unit');
  }
  const otherProduct = ['unit', 'name', 'rxcui'].some((field) => changed.includes(field));
  if (otherProduct && medication.concentration && changes.concentration === undefined) {
    throw invalidField('concentration', 'Say again what to draw or dial');
  }
  const ahead = segmentsFrom(medication.schedule, from).map(dosingOf);
  const retimed = new Set(ahead.map(({ times }) => times.join())).size > 1;
  if (retimed && (changes.dose ?? changes.doseAt) !== undefined && !changes.times) {
    throw invalidField('times', 'Its times change on a later date: give the times too');
  }
  if (ahead.some(({ doseAt }) => doseAt) && changes.dose !== undefined && !changes.doseAt) {
    throw invalidField('doseAt', 'Its amounts differ by time of day: give each of them');
  }
}

export async function edit(
  work: CallerWork,
  patient: PatientRow,
  medication: Medication,
  body: Edit,
): Promise<Medication> {
  const { baseVersion, from: chosen, pastDoses, heldResult, ...changes } = body;
  if (medication.status === 'stopped') throw new Refusal(medicationStopped);
  if (baseVersion !== medication.version) {
    const seen = await work.db
      .selectFrom('medicationVersions')
      .select('prescribed')
      .where((row) => row.and({ medicationId: medication.id, version: baseVersion }))
      .executeTakeFirst();
    const base = seen?.prescribed ?? medication;
    throw new Refusal(staleVersion, { changes: differences(fieldsOf(base), fieldsOf(medication)) });
  }

  const today = dateAt(work.now, patient.timezone);
  const later = chosen !== undefined && chosen > today ? chosen : null;
  // A method goes with its route.
  const kept =
    medication.method && ROUTE_OF[medication.method] === (changes.route ?? medication.route);
  const fields = { method: kept ? medication.method : null, ...changes };
  const { doseAt, ...regimen } = regimenOf(medication.schedule);
  const proposed = { ...medication, ...regimen, ...fields };
  checkChanges(medication, changes, later ?? today, later !== null);
  checkOrder(work, proposed);
  if (later && proposed.endDate !== null && later > proposed.endDate) {
    throw invalidField('from', 'The order ends before this date');
  }

  const doses = await readDoses(work.db, patient.id, (row) =>
    row('medicationId', '=', medication.id),
  );
  if (pastDoses && doses.some((dose) => dose.date <= today && isOnPlan(dose)))
    throw invalidField('pastDoses', 'Only an order that has not begun can start now');
  const moment = { now: work.now, zone: patient.timezone };
  const schedule = scheduleAfter(medication, doses, body, moment);
  const edited = await saveEdit(work, patient, medication, { ...fields, schedule }, later ?? today);
  const late = pastDoses && catchUpDose(dosesOf(edited, moment), moment);
  if (late) await saveDoses(work.db, patient, [late]);
  return edited;
}
