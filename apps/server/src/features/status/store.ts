import { isDeepStrictEqual } from 'node:util';
import { alertSteps } from '@ivf/domain/status/alerts';
import { LEVELS } from '@ivf/domain/status/concern';
import { type Decisions, NO_DECISIONS } from '@ivf/domain/status/light';
import type { PatientStatus, Verdict } from '@ivf/domain/status/status';
import type { Instant } from '@ivf/domain/time/instants';
import { applyStep, type OpenAlert, openAlertsOf } from '../alerts/steps';
import type { PatientRef, StatusDb } from './database';

export interface Stored {
  status: PatientStatus | null;
  decisions: Decisions;
  checkAt: Instant | null;
  alerts: OpenAlert[];
}

export async function readStored(db: StatusDb, patientId: string): Promise<Stored> {
  const [row, alerts] = await Promise.all([
    db
      .selectFrom('statuses')
      .select(['status', 'decisions', 'checkAt'])
      .where('patientId', '=', patientId)
      .executeTakeFirst(),
    openAlertsOf(db, patientId),
  ]);
  return { status: null, decisions: NO_DECISIONS, checkAt: null, ...row, alerts };
}

/** Writes only what differs, under the lock on her row. Says whether staff have anything new to see. */
export async function storeVerdict(
  db: StatusDb,
  patient: PatientRef,
  { alerts, ...before }: Stored,
  { current, ...after }: Verdict,
  now: Instant,
): Promise<boolean> {
  const steps = alertSteps(alerts, current, after.decisions.resolved);
  await Promise.all([
    ...(isDeepStrictEqual(before, after) ? [] : [writeStatus(db, patient, after)]),
    ...steps.map((step) => applyStep(db, patient, step, now)),
  ]);
  return steps.length > 0 || !isDeepStrictEqual(before.status, after.status);
}

async function writeStatus(
  db: StatusDb,
  { clinicId, patientId }: PatientRef,
  { status, decisions, checkAt }: Omit<Verdict, 'current'>,
): Promise<void> {
  const values = {
    status: JSON.stringify(status),
    decisions: JSON.stringify(decisions),
    rank: LEVELS.indexOf(status.sortLevel),
    checkAt,
  };
  await db
    .insertInto('statuses')
    .values({ clinicId, patientId, ...values })
    .onConflict((conflict) => conflict.column('patientId').doUpdateSet(values))
    .execute();
}

/**
 * Locks patients whose status may have changed with time. One who is being written to is passed
 * over: that write computes her status, or leaves her for the next sweep.
 */
export function lockDuePatients(db: StatusDb, now: Instant, limit: number): Promise<PatientRef[]> {
  return db
    .selectFrom('statuses')
    .innerJoin('patients', 'patients.id', 'statuses.patientId')
    .select(['statuses.clinicId', 'statuses.patientId'])
    .where('checkAt', '<=', now)
    .orderBy('checkAt')
    .limit(limit)
    .forNoKeyUpdate(['patients', 'statuses'])
    .skipLocked()
    .execute();
}
