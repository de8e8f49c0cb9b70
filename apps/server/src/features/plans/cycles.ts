import { randomUUID } from 'node:crypto';
import { closeCycle, createCycle } from '@ivf/contract/cycles';
import { cycleStatus } from '@ivf/domain/plans/cycles';
import type { Cycle, CycleStatus } from '@ivf/domain/plans/records';
import { dateAt } from '@ivf/domain/time/zones';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { stop } from '../medications/stop';
import { guardHeld } from '../results/holding';
import { changeOpenCycle, ofPatient } from './owner';

/** The medication keeps its id and its doses theirs, so that nothing is given twice or lost. */
async function carryOn(
  work: Work,
  patient: PatientRow,
  medicationId: string,
  cycleId: string,
): Promise<void> {
  const { db, now } = work;
  await db.updateTable('medications').set({ cycleId }).where('id', '=', medicationId).execute();
  await db
    .updateTable('doses')
    .set({ cycleId })
    .where((row) => row.and({ patientId: patient.id, medicationId }))
    .where((row) => row('date', '>=', dateAt(now, patient.timezone)).or('dueUntil', '>=', now))
    .execute();
}

export function openCycle(
  { db }: Work,
  patient: PatientRow,
  fields: Pick<Cycle, 'name' | 'startDate'> & Partial<Pick<Cycle, 'followsCycleId'>>,
): Promise<Cycle> {
  return db
    .insertInto('cycles')
    .values({ id: randomUUID(), ...ofPatient(patient), ...fields, anchors: '{}' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function withStatus(
  { now }: Work,
  patient: PatientRow,
  cycle: Cycle,
): Cycle & { status: CycleStatus } {
  return { ...cycle, status: cycleStatus(cycle, dateAt(now, patient.timezone)) };
}

export const cycleRoutes = [
  handle(createCycle, async (work, { params, body: { heldResult, ...body } }) => {
    const patient = await work.changePlan(params.id);
    await guardHeld(work, patient, heldResult);
    return withStatus(work, patient, await openCycle(work, patient, body));
  }),

  handle(closeCycle, async (work, { params, body: { status, carryOn: carried, heldResult } }) => {
    const { db, now } = work;
    const { patient, cycle } = await changeOpenCycle(work, params.id);
    const next = carried && (await changeOpenCycle(work, carried.cycleId)).cycle;
    if (next && (next.patientId !== patient.id || next.id === cycle.id)) {
      throw invalidField('carryOn.cycleId', 'Choose another open cycle of the same patient');
    }
    await guardHeld(work, patient, heldResult);
    const ofCycle = { patientId: patient.id, cycleId: cycle.id };
    const active = await db
      .selectFrom('medications')
      .selectAll()
      .where((row) => row.and({ ...ofCycle, status: 'active' }))
      .execute();
    if (carried?.medicationIds.some((id) => !active.some((one) => one.id === id))) {
      throw invalidField('carryOn.medicationIds', 'Choose active medications of this cycle');
    }
    for (const medication of active) {
      if (carried?.medicationIds.includes(medication.id))
        await carryOn(work, patient, medication.id, carried.cycleId);
      else await stop(work, patient, medication, `Cycle ${status}`);
    }
    await db
      .updateTable('events')
      .set({ status: 'cancelled' })
      .where((row) => row.and({ ...ofCycle, status: 'scheduled' }))
      .where('at', '>', now)
      .execute();
    const closing = { closedAs: status, closedAt: now };
    await db.updateTable('cycles').set(closing).where('id', '=', cycle.id).execute();
    return { ...cycle, ...closing, status };
  }),
];
