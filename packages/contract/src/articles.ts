import { type Article, ARTICLE_TOPICS } from '@ivf/domain/library/records';
import { ROLES } from '@ivf/domain/people';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, plainDate, text } from './values';

/** One page of the list, so that a phone stores the whole library with one request. */
export const MAX_ARTICLES = 200;

export const libraryFull = problem(
  'library_full',
  409,
  `The library holds ${MAX_ARTICLES} articles. Delete one first.`,
);
export const staleArticle = problem(
  'stale_article',
  409,
  'Someone changed this article after you opened it. Copy your text, then open it again.',
);

const article = z.object({
  id,
  category: z.string(),
  title: z.string(),
  bodyMarkdown: z.string(),
  topic: z.enum(ARTICLE_TOPICS),
  guideFor: z.array(z.string()),
  published: z.boolean(),
  sample: z.boolean(),
  version: z.int(),
  updatedAt: instant,
}) satisfies z.ZodType<Article>;

export const suggestion = z.object({ cycleId: id, articleId: id, date: plainDate });

const draft = z.object({
  category: text(60),
  title: text(200),
  bodyMarkdown: text(20_000),
  topic: z.enum(ARTICLE_TOPICS).optional(),
  guideFor: z.array(text(200)).max(50).optional().describe('The drugs whose doses open it'),
  published: z.boolean(),
});
const baseVersion = z.int32().min(1);

export const listArticles = route({
  method: 'GET',
  path: '/articles',
  summary: "The clinic's articles, whole; a patient gets the published ones",
  who: ROLES,
  query: pageQuery,
  reply: pageOf(article),
  offline: true,
  refreshOn: ['library.changed'],
});

export const createArticle = route({
  method: 'POST',
  path: '/articles',
  summary: 'Write an article in Markdown',
  who: ['manager'],
  body: draft,
  reply: article,
  creates: true,
  problems: [libraryFull],
});

export const updateArticle = route({
  method: 'PATCH',
  path: '/articles/:id',
  summary: 'Change, publish or unpublish an article',
  who: ['manager'],
  params: idParams,
  body: draft.partial().extend({ baseVersion }),
  reply: article,
  problems: [staleArticle],
});

export const approveArticle = route({
  method: 'POST',
  path: '/articles/:id/approve',
  summary: 'Approve a sample article as the version given reads',
  who: ['doctor'],
  params: idParams,
  body: z.object({ baseVersion }),
  reply: article,
  repeatable: true,
  problems: [staleArticle],
});

export const deleteArticle = route({
  method: 'DELETE',
  path: '/articles/:id',
  summary: 'Delete an article',
  who: ['manager'],
  params: idParams,
});
