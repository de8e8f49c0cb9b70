import { termsOf, UNLOGGED } from '@ivf/domain/doses/outcome';
import type { DoseLog, DoseState, PlanDose } from '@ivf/domain/doses/records';
import { stateAt } from '@ivf/domain/doses/state';
import type { Instant } from '@ivf/domain/time/instants';
import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { PatientRow } from '../../platform/work';
import { ofPatient } from '../plans/owner';

/** Postgres takes a limited number of parameters in one statement. */
const BATCH = 500;

export type DoseFilter = (row: ExpressionBuilder<Tables, 'doses'>) => Expression<SqlBool>;

export async function readDoses(
  db: Db,
  patientId: string,
  only: DoseFilter = (row) => row.lit(true),
): Promise<PlanDose[]> {
  const [doses, logs] = await Promise.all([
    db
      .selectFrom('doses')
      .selectAll()
      .where('patientId', '=', patientId)
      .where(only)
      .orderBy('scheduledAt')
      .orderBy('name')
      .execute(),
    db
      .selectFrom('doseLogs')
      .selectAll()
      .where('patientId', '=', patientId)
      .where(
        'doseId',
        'in',
        db.selectFrom('doses').select('id').where('patientId', '=', patientId).where(only),
      )
      .orderBy('seq')
      .execute(),
  ]);
  const logsOf = new Map<string, DoseLog[]>(doses.map(({ id }) => [id, []]));
  for (const log of logs) logsOf.get(log.doseId)?.push(log);
  return doses.map((dose) => ({ ...dose, logs: logsOf.get(dose.id) ?? [] }));
}

export function doseRow({
  logs,
  history,
  ...dose
}: PlanDose): Omit<PlanDose, 'logs' | 'history'> & { history: string } {
  return { ...dose, history: JSON.stringify(history) };
}

export async function saveDoses(db: Db, patient: PatientRow, doses: PlanDose[]): Promise<void> {
  if (!doses[0]) return;
  const changing = [
    ...Object.keys({ ...termsOf(doses[0]), ...UNLOGGED }),
    'date',
    'history',
    'withdrawnAt',
  ];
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

export function withState(now: Instant): (dose: PlanDose) => PlanDose & { state: DoseState } {
  return (dose) => ({ ...dose, state: stateAt(dose, now) });
}
