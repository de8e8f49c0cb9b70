import type { Cycle } from '@ivf/domain/plans/records';
import { isBadNews } from '@ivf/domain/results/outcomes';
import type { Concern } from '@ivf/domain/status/concern';
import { supportConcerns } from '@ivf/domain/status/support';
import { latest } from '@ivf/domain/time/instants';
import type { Db } from '../../platform/database/database';
import type { PatientRow } from '../../platform/patient-row';

/** A completed cycle's transfer counts too, since her support is often carried on into the next. */
export async function lapsingSupport(
  db: Db,
  patient: PatientRow,
  cycles: readonly Pick<Cycle, 'id' | 'anchors' | 'closedAs'>[],
): Promise<Concern[]> {
  if (cycles.every(({ closedAs }) => closedAs)) return [];
  const transfers = cycles.flatMap(({ id, closedAs, anchors: { transfer } }) =>
    closedAs !== 'cancelled' && transfer?.estimated === false ? { id, date: transfer.date } : [],
  );
  if (transfers.length === 0) return [];
  const outcomes = await db
    .selectFrom('outcomes')
    .select(['cycleId', 'kind'])
    .where('patientId', '=', patient.id)
    .execute();
  const ended = outcomes.filter(isBadNews).map(({ cycleId }) => cycleId);
  const transfer = latest(transfers.map(({ id, date }) => (ended.includes(id) ? null : date)));
  if (transfer === null) return [];
  const orders = await db
    .selectFrom('medications')
    .select(['id', 'name', 'schedule', 'stoppedAt'])
    .where('patientId', '=', patient.id)
    .orderBy('id')
    .execute();
  return supportConcerns(orders, transfer, patient.timezone);
}
