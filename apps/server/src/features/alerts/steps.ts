import { type AlertStep, type Grounds, isPaged } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import type { Given } from '../../platform/database/statements';
import type { OfPatient } from '../../platform/database/tables';

type OpenAlert = Grounds & { id: string };

export function selectOpenAlerts(db: Db, patientId: Given<string>): Rows<OpenAlert> {
  return db
    .selectFrom('alerts')
    .select(['id', 'kind', 'level', 'reasons', 'causes'])
    .where('patientId', '=', patientId)
    .where('closedAt', 'is', null);
}

function rankOf({ kind, level }: Grounds): number {
  if (isPaged(kind)) return 0;
  return level === 'red' ? 1 : 2;
}

export async function applyStep(
  db: Db,
  { clinicId, patientId }: OfPatient,
  step: AlertStep<OpenAlert>,
  now: Instant,
): Promise<void> {
  if (step.step === 'close') {
    await db.updateTable('alerts').set({ closedAt: now }).where('id', '=', step.alert.id).execute();
    return;
  }

  const grounds = { ...step.grounds, rank: rankOf(step.grounds) };
  // A new cause pages from the start: whoever claimed the alert did so before it arose.
  const paging = isPaged(grounds.kind) && {
    pageDueAt: now,
    paged: [],
    pagedNames: [],
    claimedBy: null,
    claimedByName: null,
  };
  if (step.step === 'open') {
    await db
      .insertInto('alerts')
      .values({ clinicId, patientId, ...grounds, ...paging, openedAt: now })
      .execute();
    return;
  }

  await db
    .updateTable('alerts')
    .set({
      ...grounds,
      ...(step.hasNewCause && { ...paging, version: sql`version + 1` }),
    })
    .where('id', '=', step.alert.id)
    .execute();
}
