import { ALERT_RULES, type AlertStep, type Grounds } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { OfPatient } from '../../platform/database/tables';

type OpenAlert = Grounds & { id: string };

export function openAlertsOf(db: Db, patientId: string): Promise<OpenAlert[]> {
  return db
    .selectFrom('alerts')
    .select(['id', 'kind', 'level', 'reasons', 'causes'])
    .where('patientId', '=', patientId)
    .where('closedAt', 'is', null)
    .execute();
}

function rankOf({ kind, level }: Grounds): number {
  if (ALERT_RULES[kind].resolving === 'reviews') return 0;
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
  if (step.step === 'open') {
    await db
      .insertInto('alerts')
      .values({ clinicId, patientId, ...grounds, openedAt: now })
      .execute();
    return;
  }

  await db
    .updateTable('alerts')
    .set({
      ...grounds,
      ...(step.hasNewCause && { version: sql`version + 1` }),
    })
    .where('id', '=', step.alert.id)
    .execute();
}
