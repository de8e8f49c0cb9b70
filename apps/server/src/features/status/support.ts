import type { Cycle } from '@ivf/domain/plans/records';
import type { Concern } from '@ivf/domain/status/concern';
import { supportConcerns } from '@ivf/domain/status/support';
import { latest } from '@ivf/domain/time/instants';
import type { Db } from '../../platform/database/database';
import type { PatientRow } from '../../platform/work';

/** Her orders are read only once an open cycle has a transfer day that is set. */
export async function lapsingSupport(
  db: Db,
  patient: PatientRow,
  cycles: readonly Pick<Cycle, 'anchors' | 'closedAs'>[],
): Promise<Concern[]> {
  const transfer = latest(
    cycles.map(({ anchors, closedAs }) =>
      !closedAs && anchors.transfer?.estimated === false ? anchors.transfer.date : null,
    ),
  );
  if (transfer === null) return [];
  const orders = await db
    .selectFrom('medications')
    .select(['id', 'name', 'schedule', 'stoppedAt'])
    .where('patientId', '=', patient.id)
    .orderBy('id')
    .execute();
  return supportConcerns(orders, transfer, patient.timezone);
}
