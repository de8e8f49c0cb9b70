import { SETTLED_FIELDS } from '@ivf/domain/doses/outcome';
import type { Dose, DoseLog, DoseState, PlanDose } from '@ivf/domain/doses/records';
import { stateAt } from '@ivf/domain/doses/state';
import type { Instant } from '@ivf/domain/time/instants';
import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import type { Given } from '../../platform/database/statements';
import type { Tables } from '../../platform/database/tables';
import type { PatientRow } from '../../platform/patient-row';
import { ofPatient } from '../plans/owner';

/** Postgres takes a limited number of parameters in one statement. */
const BATCH = 500;

export type DoseFilter = (row: ExpressionBuilder<Tables, 'doses'>) => Expression<SqlBool>;

const ALL: DoseFilter = (row) => row.lit(true);

export function selectDoses(
  db: Db,
  patientId: Given<string>,
  only = ALL,
): Rows<Omit<PlanDose, 'logs'>> {
  return db
    .selectFrom('doses')
    .selectAll()
    .where('patientId', '=', patientId)
    .where(only)
    .orderBy('scheduledAt')
    .orderBy('name');
}

export function withLogs<D extends Pick<Dose, 'id'>>(
  doses: D[],
  logs: DoseLog[],
): (D & Pick<PlanDose, 'logs'>)[] {
  const logsOf = new Map<string, DoseLog[]>(doses.map(({ id }) => [id, []]));
  for (const log of logs) logsOf.get(log.doseId)?.push(log);
  return doses.map((dose) => ({ ...dose, logs: logsOf.get(dose.id) ?? [] }));
}

export async function readDoses(db: Db, patientId: string, only: DoseFilter): Promise<PlanDose[]> {
  const ids = db.selectFrom('doses').select('id').where('patientId', '=', patientId).where(only);
  const [doses, logs] = await Promise.all([
    selectDoses(db, patientId, only).execute(),
    db
      .selectFrom('doseLogs')
      .selectAll()
      .where('patientId', '=', patientId)
      .where('doseId', 'in', ids)
      .orderBy('seq')
      .execute(),
  ]);
  return withLogs(doses, logs);
}

function doseRow({
  logs,
  history,
  ...dose
}: PlanDose): Omit<PlanDose, 'logs' | 'history'> & { history: string } {
  return { ...dose, history: JSON.stringify(history) };
}

export async function saveDoses(db: Db, patient: PatientRow, doses: PlanDose[]): Promise<void> {
  const changing = [...SETTLED_FIELDS, 'date', 'history', 'withdrawnAt'];
  const incoming = Object.fromEntries(
    changing.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  for (let start = 0; start < doses.length; start += BATCH) {
    await db
      .insertInto('doses')
      .values(
        doses
          .slice(start, start + BATCH)
          .map((dose) => ({ ...doseRow(dose), ...ofPatient(patient) })),
      )
      .onConflict((conflict) => conflict.column('id').doUpdateSet(incoming))
      .execute();
  }
}

export function withState(now: Instant): <D extends Dose>(dose: D) => D & { state: DoseState } {
  return (dose) => ({ ...dose, state: stateAt(dose, now) });
}
