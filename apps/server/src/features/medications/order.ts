import { randomUUID } from 'node:crypto';
import { type createMedication, pastDosesNeeded } from '@ivf/contract/medications';
import type { ParsedOf } from '@ivf/contract/route';
import { faultsOf } from '@ivf/domain/orders/faults';
import { type Drafted, orderOf } from '@ivf/domain/orders/order';
import { firstDoses, type PastDoseChoice, pastDosesOf } from '@ivf/domain/orders/past-doses';
import type { Medication } from '@ivf/domain/orders/records';
import { regimenOf, scheduleOf } from '@ivf/domain/orders/schedule';
import type { PatientRow } from '../../platform/patient-row';
import { invalidFields, Refusal } from '../../platform/refusal';
import type { CallerWork, Work } from '../../platform/work';
import { saveDoses } from '../doses/store';
import { checkNear } from '../plans/diary';
import { changeOpenCycle } from '../plans/owner';
import { saveMedication, saveVersion } from './store';

export function checkOrder(work: Work, order: Parameters<typeof faultsOf>[0]): void {
  checkNear(work, 'startDate', order.startDate);
  if (order.endDate !== null) checkNear(work, 'endDate', order.endDate);
  for (const { from } of order.steps ?? []) checkNear(work, 'steps', from);
  const faults = faultsOf(order);
  if (faults.length > 0) throw invalidFields(faults);
}

/** Saves the first version of a medication, with its doses. */
export async function prescribe(
  work: CallerWork,
  patient: PatientRow,
  cycleId: string,
  draft: Drafted,
  pastDoses?: PastDoseChoice,
): Promise<Medication> {
  const medication: Medication = {
    ...orderOf(draft),
    id: randomUUID(),
    cycleId,
    version: 1,
    status: 'active',
    stoppedAt: null,
    stopReason: null,
  };
  const moment = { now: work.now, zone: patient.timezone };
  if (!pastDoses && pastDosesOf(medication, moment)?.mustAsk) throw new Refusal(pastDosesNeeded);
  await saveMedication(work, patient, medication);
  await saveVersion(work, patient, medication, regimenOf(draft.schedule).startDate);
  await saveDoses(work.db, patient, firstDoses(medication, pastDoses ?? 'now', moment));
  return medication;
}

export async function order(
  work: CallerWork,
  { params, body }: ParsedOf<typeof createMedication>,
): Promise<Medication> {
  const { patient, cycle } = await changeOpenCycle(work, params.id);
  checkOrder(work, body);
  return prescribe(
    work,
    patient,
    cycle.id,
    { ...body, schedule: scheduleOf(body) },
    body.pastDoses,
  );
}
