import { randomUUID } from 'node:crypto';
import {
  approveArticle,
  createArticle,
  deleteArticle,
  libraryFull,
  listArticles,
  MAX_ARTICLES,
  staleArticle,
  updateArticle,
} from '@ivf/contract/articles';
import { id } from '@ivf/contract/values';
import type { Article } from '@ivf/domain/library/records';
import { readPage } from '../../platform/database/pages';
import { handle } from '../../platform/feature';
import { everyoneAt } from '../../platform/realtime/signals';
import { missing, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';

function announceChange({ announce, caller }: CallerWork): void {
  announce(everyoneAt(caller.clinicId), { type: 'library.changed' });
}

async function change(
  work: CallerWork,
  id: string,
  baseVersion: number,
  changes: Partial<Article>,
): Promise<Article> {
  const { db } = work;
  const before = await db
    .selectFrom('articles')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(missing);
  if (before.version !== baseVersion) throw new Refusal(staleArticle);
  await db.updateTable('articles').set(changes).where('id', '=', id).execute();
  announceChange(work);
  return { ...before, ...changes };
}

export const articleRoutes = [
  // Row security keeps drafts from a patient.
  handle(listArticles, ({ db, caller }, { query }) =>
    readPage(db.selectFrom('articles').selectAll().where('clinicId', '=', caller.clinicId), query, {
      id,
    }),
  ),

  handle(createArticle, async (work, { body }) => {
    const { db, now } = work;
    const { clinicId } = work.caller;
    const held = await db
      .selectFrom('articles')
      .select('id')
      .where('clinicId', '=', clinicId)
      .execute();
    if (held.length >= MAX_ARTICLES) throw new Refusal(libraryFull);
    const article = { ...body, id: randomUUID(), sample: false, version: 1, updatedAt: now };
    announceChange(work);
    return db
      .insertInto('articles')
      .values({ ...article, clinicId })
      .returningAll()
      .executeTakeFirstOrThrow();
  }),

  handle(updateArticle, (work, { params, body: { baseVersion, ...changes } }) =>
    change(work, params.id, baseVersion, {
      ...changes,
      version: baseVersion + 1,
      updatedAt: work.now,
    }),
  ),

  handle(approveArticle, (work, { params, body }) =>
    change(work, params.id, body.baseVersion, { sample: false }),
  ),

  handle(deleteArticle, async (work, { params }) => {
    await work.db
      .deleteFrom('articles')
      .where('id', '=', params.id)
      .returning('id')
      .executeTakeFirstOrThrow(missing);
    announceChange(work);
    return undefined;
  }),
];
