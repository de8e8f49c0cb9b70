import { getMonitoring, type Monitoring, recordMonitoring } from '@ivf/contract/monitoring';
import { type Feature, handle } from '../../platform/feature';
import type { CallerWork } from '../../platform/work';
import { ownerOf } from '../plans/owner';
import { recordValues, selectMeasurements } from './store';
import { monitoringSchema } from './tables';

async function monitoringOf(
  { db, caller }: CallerWork,
  patientId: string,
  cycleId: string,
): Promise<Monitoring> {
  const [{ labUnits }, measurements] = await Promise.all([
    db
      .selectFrom('clinics')
      .select('labUnits')
      .where('id', '=', caller.clinicId)
      .executeTakeFirstOrThrow(),
    selectMeasurements(db, patientId, { cycleId }).execute(),
  ]);
  return { labUnits, measurements };
}

export const monitoring: Feature = {
  migrations: [monitoringSchema],
  routes: [
    handle(getMonitoring, async (work, { params }) => {
      const patient = await work.patient(await ownerOf(work, 'cycles', params.id));
      return monitoringOf(work, patient.id, params.id);
    }),

    handle(recordMonitoring, async (work, { params, body }) => {
      await recordValues(work, params.id, body);
      return monitoringOf(work, await ownerOf(work, 'cycles', params.id), params.id);
    }),
  ],
};
