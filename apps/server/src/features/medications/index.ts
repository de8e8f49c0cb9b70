import { createMedication, stopMedication, updateMedication } from '@ivf/contract/medications';
import type { Medication } from '@ivf/domain/orders/records';
import { type Regimen, regimenOf } from '@ivf/domain/orders/schedule';
import { type Feature, handle, type Services } from '../../platform/feature';
import { asSystem } from '../../platform/work';
import { guardHeld } from '../results/holding';
import { edit } from './edit';
import { order } from './order';
import { stop } from './stop';
import { applyMedication, changeMedication } from './store';
import { medicationSchema } from './tables';

function described(medication: Medication): Medication & Regimen {
  return { ...medication, ...regimenOf(medication.schedule) };
}

/** Keeps an order with no end date 60 days ahead. */
function topUp(services: Services): Promise<boolean> {
  return asSystem(services, async (work) => {
    const due = await work.db
      .selectFrom('medications')
      .innerJoin('patients', 'patients.id', 'medications.patientId')
      .select('medications.id')
      .where('topUpAt', '<=', work.now)
      .limit(1)
      .forNoKeyUpdate('patients')
      .skipLocked()
      .executeTakeFirst();
    if (!due) return false;
    const { patient, medication } = await changeMedication(work, due.id);
    await applyMedication(work, patient, medication);
    return true;
  });
}

export const medications: Feature = {
  migrations: [medicationSchema],
  sweeps: [topUp],
  routes: [
    handle(createMedication, async (work, input) => described(await order(work, input))),
    handle(updateMedication, async (work, { params, body }) => {
      const { patient, medication } = await changeMedication(work, params.id);
      if (body.endDate !== undefined || body.holds) await guardHeld(work, patient, body.heldResult);
      return described(await edit(work, patient, medication, body));
    }),
    handle(stopMedication, async (work, { params, body }) => {
      const { patient, medication } = await changeMedication(work, params.id);
      if (medication.status === 'active') await guardHeld(work, patient, body.heldResult);
      return described(await stop(work, patient, medication, body.reason));
    }),
  ],
};
