import { isDeepStrictEqual } from 'node:util';
import { alertSteps } from '@ivf/domain/status/alerts';
import { LEVELS } from '@ivf/domain/status/concern';
import { type Decisions, NO_DECISIONS, withResolved } from '@ivf/domain/status/light';
import { type PatientStatus, statusOf, type Verdict } from '@ivf/domain/status/status';
import type { Db } from '../../platform/database/database';
import { type Blanks, blanksFor, statement } from '../../platform/database/statements';
import type { OfPatient } from '../../platform/database/tables';
import type { Services } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { asSystem, type Work } from '../../platform/work';
import { applyStep } from '../alerts/steps';
import { factsOf } from './facts';
import { readStatusRecords } from './records';

const SWEEP_BATCH = 50;
const SWEEP_LANES = 3;
const BATCHES_A_LANE = 20;

/**
 * Brings her stored status and alerts up to date, writing only what differs. It runs as the
 * system, under the lock on her row. `decide` adds what staff have just decided about her.
 */
export async function refreshStatus(
  work: Work,
  patient: PatientRow,
  decide?: (asItStands: Verdict) => Decisions,
): Promise<PatientStatus> {
  const { db, now } = work;
  const whose = { clinicId: patient.clinicId, patientId: patient.id };
  const records = await readStatusRecords(work, patient);
  const facts = await factsOf(work, patient, records);
  const [before] = records.stored;

  const asItStands = statusOf(facts, before?.decisions ?? NO_DECISIONS, now);
  const { current, ...after } = decide ? statusOf(facts, decide(asItStands), now) : asItStands;
  const steps = alertSteps(records.alerts, current, after.decisions.resolved);
  if (steps.length > 0 || !isDeepStrictEqual(before?.status, after.status))
    announceStatus(work, whose);

  await Promise.all([
    ...steps.map((step) => applyStep(db, whose, step, now)),
    ...(isDeepStrictEqual(before, after)
      ? []
      : [storeStatus(db, { ...whose, ...after, rank: LEVELS.indexOf(after.status.sortLevel) })]),
  ]);
  return after.status;
}

/** Her status takes this in when it is refreshed, before the same transaction commits. */
export async function markResolved(db: Db, patientId: string, causes: string[]): Promise<void> {
  const { decisions } = await db
    .selectFrom('statuses')
    .select('decisions')
    .where('patientId', '=', patientId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('statuses')
    .set({ decisions: JSON.stringify(withResolved(decisions, causes)) })
    .where('patientId', '=', patientId)
    .execute();
}

export function announceStatus(work: Work, { clinicId, patientId }: OfPatient): void {
  work.announce({ staffOf: clinicId }, { type: 'status.changed', patientId });
}

type Stored = OfPatient & Omit<Verdict, 'current'> & { rank: number };

const storeStatus = statement((db, row: Blanks<Stored>) => {
  const values = {
    status: row.status.$castTo<string>(),
    decisions: row.decisions.$castTo<string>(),
    ...blanksFor(row, ['rank', 'checkAt']),
  };
  return db
    .insertInto('statuses')
    .values({ ...blanksFor(row, ['clinicId', 'patientId']), ...values })
    .onConflict((conflict) => conflict.column('patientId').doUpdateSet(values));
});

/**
 * Refreshes those whose status may have changed with time. A patient who is being written to is
 * passed over: that write refreshes her, or leaves her for the next sweep.
 */
function refreshDue(services: Services): Promise<boolean> {
  return asSystem(services, async (work) => {
    const due = await work.db
      .selectFrom('statuses')
      .innerJoin('patients', 'patients.id', 'statuses.patientId')
      .innerJoin('clinics', 'clinics.id', 'patients.clinicId')
      .selectAll('patients')
      .select('clinics.timezone')
      .where('checkAt', '<=', work.now)
      .orderBy('checkAt')
      .limit(SWEEP_BATCH)
      // Locking her status too makes a node that comes second see that she is no longer due.
      .forNoKeyUpdate(['patients', 'statuses'])
      .skipLocked()
      .execute();
    await Promise.all(due.map((patient) => refreshStatus(work, patient)));
    return due.length === SWEEP_BATCH;
  });
}

/** A backlog gets several batches at once, so that this node and the database both keep working. */
export async function sweepStatuses(services: Services): Promise<boolean> {
  if (!(await refreshDue(services))) return false;
  const lanes = Array.from({ length: SWEEP_LANES }, async () => {
    for (let batch = 0; batch < BATCHES_A_LANE && (await refreshDue(services)); batch++);
  });
  await Promise.all(lanes);
  return true;
}
