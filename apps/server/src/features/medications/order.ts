import { randomUUID } from 'node:crypto';
import { type createMedication, pastDosesNeeded } from '@ivf/contract/medications';
import type { ParsedOf } from '@ivf/contract/route';
import { firstDoses, pastDosesOf } from '@ivf/domain/orders/past-doses';
import type { Medication } from '@ivf/domain/orders/records';
import { type Regimen, scheduleOf } from '@ivf/domain/orders/schedule';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork, Work } from '../../platform/work';
import { saveDoses } from '../doses/store';
import { checkNear } from '../plans/diary';
import { changeOpenCycle } from '../plans/owner';
import { orderOf, saveMedication, saveVersion } from './store';

export function checkDates(work: Work, { startDate, endDate }: Regimen): void {
  checkNear(work, 'startDate', startDate);
  if (endDate === null) return;
  checkNear(work, 'endDate', endDate);
  if (endDate < startDate) throw invalidField('endDate', 'The end is before the start');
}

export async function order(
  work: CallerWork,
  { params, body }: ParsedOf<typeof createMedication>,
): Promise<Medication> {
  const { patient, cycle } = await changeOpenCycle(work, params.id);
  checkDates(work, body);
  const { critical = false, callToday = false, pastDoses } = body;
  const medication: Medication = {
    ...orderOf({ ...body, critical, callToday, schedule: scheduleOf(body) }),
    id: randomUUID(),
    cycleId: cycle.id,
    version: 1,
    status: 'active',
    stoppedAt: null,
    stopReason: null,
  };
  const moment = { now: work.now, zone: patient.timezone };
  if (!pastDoses && pastDosesOf(medication, moment)?.mustAsk) throw new Refusal(pastDosesNeeded);
  await saveMedication(work, patient, medication);
  await saveVersion(work, patient, medication, body.startDate);
  await saveDoses(work.db, patient, firstDoses(medication, pastDoses ?? 'now', moment));
  return medication;
}
