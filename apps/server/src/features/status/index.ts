import { clearOverride, getStatus, setOverride } from '@ivf/contract/status';
import { type Override, withOverride } from '@ivf/domain/status/light';
import type { PatientStatus } from '@ivf/domain/status/status';
import { type Feature, handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { callerName } from './caller-name';
import { dashboard, foldCounts } from './dashboard';
import { refreshStatus, sweepStatuses } from './refresh';
import { assign } from './assign-nurse';
import { statusSchema } from './tables';

async function override(
  work: CallerWork,
  patientId: string,
  chosen: Override | null,
): Promise<PatientStatus> {
  // The reply is her new status, so it is refreshed here; `changeRecord` would do so once more.
  await work.db
    .selectFrom('patients')
    .select('id')
    .where('id', '=', patientId)
    .forNoKeyUpdate()
    .execute();
  const patient = await work.patient(patientId);
  return work.privileged(() =>
    refreshStatus(work, patient, ({ decisions, current }) =>
      withOverride(decisions, chosen, current),
    ),
  );
}

export const status: Feature = {
  migrations: [statusSchema],
  routes: [
    dashboard,
    assign,
    handle(getStatus, async (work, { params }) => {
      const patient = await work.patient(params.id);
      const stored = await work.db
        .selectFrom('statuses')
        .select('status')
        .where('patientId', '=', patient.id)
        .executeTakeFirstOrThrow(missing);
      return stored.status;
    }),
    handle(setOverride, async (work, { params, body }) =>
      override(work, params.id, { ...body, setBy: await callerName(work), setAt: work.now }),
    ),
    handle(clearOverride, (work, { params }) => override(work, params.id, null)),
  ],
  sweeps: [sweepStatuses, foldCounts],
  onPatientChange: async (work, patient) => {
    await refreshStatus(work, patient);
  },
};
