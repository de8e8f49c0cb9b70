import { isDeepStrictEqual } from 'node:util';
import { medicationStopped, staleVersion, type updateMedication } from '@ivf/contract/medications';
import type { ParsedOf } from '@ivf/contract/route';
import type { Medication, Order } from '@ivf/domain/orders/records';
import { editedSchedule, regimenOf } from '@ivf/domain/orders/schedule';
import { addDays } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { checkDates } from './order';
import { applyMedication, changeMedication, orderOf, saveVersion } from './store';

const MAY_START_LATER = ['dose', 'times', 'endDate'];

function fieldsOf(order: Order): Record<string, unknown> {
  const { schedule, ...fields } = orderOf(order);
  return { ...fields, ...regimenOf(schedule) };
}

function differences(
  before: Record<string, unknown>,
  after: object,
): { field: string; from: unknown; to: unknown }[] {
  return Object.entries(after)
    .map(([field, to]: [string, unknown]) => ({ field, from: before[field], to }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}

export async function edit(
  work: CallerWork,
  { params, body }: ParsedOf<typeof updateMedication>,
): Promise<Medication> {
  const { patient, medication } = await changeMedication(work, params.id);
  const { baseVersion, from: chosen, ...changes } = body;
  if (medication.status === 'stopped') throw new Refusal(medicationStopped);
  const versions = await work.db
    .selectFrom('medicationVersions')
    .select(['version', 'prescribed'])
    .where('medicationId', '=', medication.id)
    .execute();
  if (baseVersion !== medication.version) {
    const base = versions.find(({ version }) => version === baseVersion)?.prescribed ?? medication;
    throw new Refusal(staleVersion, { changes: differences(fieldsOf(base), fieldsOf(medication)) });
  }

  const today = dateAt(work.now, patient.timezone);
  const regimen = { ...regimenOf(medication.schedule), ...changes };
  checkDates(work, regimen);
  const later = chosen !== undefined && chosen > today ? chosen : null;
  if (
    later &&
    differences(fieldsOf(medication), changes).some(({ field }) => !MAY_START_LATER.includes(field))
  ) {
    throw invalidField('from', 'Only the amount, times and end can change from a later date');
  }
  if (later && regimen.endDate !== null && later > regimen.endDate) {
    throw invalidField('from', 'The order ends before this date');
  }
  if (
    differences(fieldsOf(medication), changes).some(({ field }) => field === 'unit') &&
    changes.dose === undefined
  ) {
    throw invalidField('dose', 'Give the amount in the new unit');
  }

  const slots = versions.flatMap(({ prescribed }) =>
    prescribed.schedule.segments.flatMap(({ amounts }) => amounts.map(({ slot }) => slot)),
  );
  // From yesterday, so that a new amount also reaches last night's dose while it is open.
  const from = later ?? addDays(today, -1);
  const schedule = editedSchedule(medication.schedule, changes, from, Math.max(...slots) + 1);
  const edited = {
    ...medication,
    ...orderOf({ ...medication, ...changes, schedule }),
    version: baseVersion + 1,
  };
  await applyMedication(work, patient, edited);
  await saveVersion(work, patient, edited, later ?? today);
  return edited;
}
