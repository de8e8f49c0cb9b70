import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  approveQuestionnaire,
  createQuestionnaire,
  getQuestionnaire,
  listQuestionnaires,
  staleQuestionnaire,
  updateQuestionnaire,
} from '@ivf/contract/questionnaires';
import { freeText, id } from '@ivf/contract/values';
import type { Form, Questionnaire } from '@ivf/domain/questionnaires/records';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';

/** Questionnaires as their latest versions read. */
export function selectQuestionnaires(
  db: Db,
): SelectQueryBuilder<Tables, 'questionnaires' | 'questionnaireVersions', Questionnaire> {
  return db
    .selectFrom('questionnaires')
    .innerJoin('questionnaireVersions', (join) =>
      join
        .onRef('questionnaireId', '=', 'id')
        .onRef('questionnaireVersions.version', '=', 'questionnaires.version'),
    )
    .select(['id', 'questionnaires.version', 'title', 'questions', 'sample', 'archived']);
}

async function saveVersion(
  { db, now }: Work,
  clinicId: string,
  { id: questionnaireId, version, title, questions, sample }: Questionnaire,
): Promise<void> {
  const form = { version, title, sample, questions: JSON.stringify(questions) };
  await db
    .insertInto('questionnaireVersions')
    .values({ clinicId, questionnaireId, ...form, createdAt: now })
    .execute();
}

export async function addQuestionnaire(
  work: Work,
  clinicId: string,
  { id, ...form }: Omit<Form, 'version'> & { id: string },
): Promise<Questionnaire> {
  const row = { id, clinicId, version: 1, archived: false };
  await work.db.insertInto('questionnaires').values(row).execute();
  const made = { ...row, ...form };
  await saveVersion(work, clinicId, made);
  return made;
}

/** Locks it, unless it has changed since the caller read it. */
async function changeQuestionnaire(
  { db }: Work,
  id: string,
  baseVersion: number,
): Promise<Questionnaire> {
  const { version } = await db
    .selectFrom('questionnaires')
    .select('version')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(missing);
  if (version !== baseVersion) throw new Refusal(staleQuestionnaire);
  return selectQuestionnaires(db).where('id', '=', id).executeTakeFirstOrThrow();
}

export const formRoutes = [
  handle(listQuestionnaires, async ({ db, caller }, { query }) => {
    const rows = selectQuestionnaires(db).where('questionnaires.clinicId', '=', caller.clinicId);
    return readPage(rows, query, { title: freeText(200), id });
  }),

  handle(getQuestionnaire, ({ db }, { params }) =>
    selectQuestionnaires(db).where('id', '=', params.id).executeTakeFirstOrThrow(missing),
  ),

  handle(createQuestionnaire, (work, { body }) =>
    addQuestionnaire(work, work.caller.clinicId, { ...body, id: randomUUID(), sample: false }),
  ),

  handle(updateQuestionnaire, async (work, { params, body: { baseVersion, ...changes } }) => {
    const before = await changeQuestionnaire(work, params.id, baseVersion);
    const after = { ...before, ...changes };
    if (after.title !== before.title || !isDeepStrictEqual(after.questions, before.questions)) {
      after.version += 1;
      await saveVersion(work, work.caller.clinicId, after);
    }
    await work.db
      .updateTable('questionnaires')
      .set({ version: after.version, archived: after.archived })
      .where('id', '=', params.id)
      .execute();
    return after;
  }),

  handle(approveQuestionnaire, async (work, { params, body }) => {
    const questionnaire = await changeQuestionnaire(work, params.id, body.baseVersion);
    await work.db
      .updateTable('questionnaireVersions')
      .set({ sample: false })
      .where((row) => row.and({ questionnaireId: params.id, version: body.baseVersion }))
      .execute();
    return { ...questionnaire, sample: false };
  }),
];
