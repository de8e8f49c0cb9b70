import {
  chooseCallFirst,
  openResults,
  releaseResults,
  resultHeld,
  type WhileHeld,
} from '@ivf/contract/held-results';
import { type HeldKind, wantsCall } from '@ivf/domain/results/holding';
import { noLaterThan } from '@ivf/domain/time/instants';
import { catalogue } from '@ivf/domain/wording';
import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import { anyOf } from '../../platform/database/statements';
import type { Tables } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { Refusal } from '../../platform/refusal';
import type { CallerWork, Work } from '../../platform/work';
import { notify } from '../notifications/notify';
import { ofPatient } from '../plans/owner';

const newResult = catalogue({
  en: { title: 'News from your clinic', body: 'You can read it under Results when you are ready.' },
  es: { title: 'Novedades de tu clínica', body: 'Puedes leerlas en Resultados cuando quieras.' },
});

export function tellOfResult(work: Work, patientId: string): void {
  notify(work, [patientId], { kind: 'news', text: newResult, link: '/results', pinned: true });
}

export async function waitsForCall(db: Db, patientId: string): Promise<boolean> {
  return wantsCall(
    await db
      .selectFrom('resultChoices')
      .selectAll()
      .where('patientId', '=', patientId)
      .executeTakeFirst(),
  );
}

/** Gives staff the task of calling her. The result's own `held` column is what hides it. */
export async function holdResult(
  { db, now }: Work,
  patient: PatientRow,
  id: string,
  kind: HeldKind,
): Promise<void> {
  await db
    .insertInto('heldResults')
    .values({ id, kind, heldAt: now, ...ofPatient(patient) })
    .execute();
}

async function unhide(work: Work, patientId: string, results: { id: string }[]): Promise<void> {
  if (results.length === 0) return;
  const ids = anyOf(results.map(({ id }) => id));
  for (const table of ['measurements', 'embryoReports'] as const) {
    await work.db.updateTable(table).set({ held: false }).where('id', '=', ids).execute();
  }
  await work.changeResults(patientId);
}

type HeldFilter = (row: ExpressionBuilder<Tables, 'heldResults'>) => Expression<SqlBool>;

/** Ends the task of calling her, and says whether she now sees something that she had not opened. */
export async function release(
  work: Work,
  patientId: string,
  only: HeldFilter = (row) => row.lit(true),
): Promise<boolean> {
  const released = await work.db
    .deleteFrom('heldResults')
    .where('patientId', '=', patientId)
    .where(only)
    .returning(['id', 'openedAt'])
    .execute();
  await unhide(work, patientId, released);
  return released.some(({ openedAt }) => openedAt === null);
}

/** Refuses a change that could give a held result away, until staff say what is to become of it. */
export async function guardHeld(work: Work, { id }: PatientRow, choice: WhileHeld): Promise<void> {
  if (choice === 'release' && (await release(work, id))) tellOfResult(work, id);
  if (choice) return;
  const unseen = await work.db
    .selectFrom('heldResults')
    .select('id')
    .where('patientId', '=', id)
    .where('openedAt', 'is', null)
    .executeTakeFirst();
  if (unseen) throw new Refusal(resultHeld);
}

/** The task stays, so that staff know what she has seen when they call. */
async function openAll(work: CallerWork): Promise<number> {
  const { db, now, caller } = work;
  await work.changeRecord(caller.userId);
  return work.privileged(async () => {
    const opened = await db
      .updateTable('heldResults')
      .set({ openedAt: sql`coalesce(opened_at, ${now})` })
      .where('patientId', '=', caller.userId)
      .returning('id')
      .execute();
    await unhide(work, caller.userId, opened);
    return opened.length;
  });
}

export const holdingRoutes = [
  handle(releaseResults, async (work, { params, body }) => {
    const { id } = await work.changeRecord(params.id);
    if (await release(work, id, (row) => row('id', 'in', body.resultIds))) tellOfResult(work, id);
    return undefined;
  }),

  handle(openResults, async (work) => ({ opened: await openAll(work) })),

  handle(chooseCallFirst, async (work, { body: { callFirst, chosenAt } }) => {
    const patient = await work.changePlan(work.caller.userId);
    const choice = { callFirst, chosenAt: noLaterThan(work.now, chosenAt) };
    const stands = await work.db
      .insertInto('resultChoices')
      .values({ ...ofPatient(patient), ...choice })
      .onConflict((conflict) =>
        conflict
          .column('patientId')
          .doUpdateSet(choice)
          .where('resultChoices.chosenAt', '<=', choice.chosenAt),
      )
      .returning('callFirst')
      .executeTakeFirst();
    if (stands && !callFirst) await openAll(work);
    return undefined;
  }),
];
