import {
  approveArticle,
  createArticle,
  deleteArticle,
  listArticles,
  updateArticle,
} from '@ivf/contract/articles';
import { getPlan } from '@ivf/contract/plan';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { asSystem } from '../../platform/work';
import { suggest } from './suggest';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const DRAFT = { category: 'Food', title: 'Caffeine', bodyMarkdown: '**Less**', published: false };
const shelf = async (who) => (await server.call(who, listArticles, { query: {} })).items;

test('a patient reads an article only while it is published, and only at her own clinic', async () => {
  const [{ manager, patient }, other] = [await server.newClinic(), await server.newClinic()];
  const params = { id: (await server.call(manager, createArticle, { body: DRAFT })).id };
  const change = (body, who = manager) => server.send(who, updateArticle, { params, body });
  expect(await shelf(patient)).toEqual([]);

  await change({ baseVersion: 1, published: true });
  expect(await shelf(patient)).toMatchObject([{ ...DRAFT, published: true }]);
  expect(await shelf(other.patient)).toEqual([]);
  expect((await change({ baseVersion: 1, title: 'Late' })).json().code).toBe('stale_article');
  expect((await change({ baseVersion: 2 }, other.manager)).statusCode).toBe(404);
  expect((await server.send(other.manager, deleteArticle, { params })).statusCode).toBe(404);

  await change({ baseVersion: 2, published: false });
  expect(await shelf(patient)).toEqual([]);
  await server.call(manager, deleteArticle, { params });
  expect((await shelf(manager)).map(({ id }) => id)).not.toContain(params.id);
});

test('samples start as drafts, and stay marked through an edit until a doctor approves it', async () => {
  const { manager, patient, join } = await server.newClinic();
  const samples = await shelf(manager);
  expect(samples).toMatchObject(Array(9).fill({ sample: true, published: false }));
  const [params, doctor] = [{ id: samples[0].id }, await join('doctor', 'Dee')];
  const approve = async (who, baseVersion) =>
    (await server.send(who, approveArticle, { params, body: { baseVersion } })).statusCode;

  await server.call(manager, updateArticle, { params, body: { baseVersion: 1, published: true } });
  expect([await approve(manager, 2), await approve(doctor, 1)]).toEqual([403, 409]);
  expect(await shelf(patient)).toMatchObject([{ sample: true }]);
  await approve(doctor, 2);
  expect(await shelf(patient)).toMatchObject([{ sample: false }]);
});

test('suggesting an article again moves its date in her plan', async () => {
  const { manager, patient, cycle } = await server.newClinic();
  const suggestion = { cycleId: cycle.id, articleId: (await shelf(manager))[0].id };
  for (const date of ['2027-05-12', '2027-05-14']) {
    await asSystem(server.services, async (work) =>
      suggest(work, await work.changePlan(patient.userId), { ...suggestion, date }),
    );
  }
  const { suggestions } = await server.call(patient, getPlan, {});
  expect(suggestions).toEqual([{ ...suggestion, date: '2027-05-14' }]);
});
