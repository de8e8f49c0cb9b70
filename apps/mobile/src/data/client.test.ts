import { notFound, unauthenticated } from '@ivf/contract/problems';
import { route } from '@ivf/contract/route';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createApi } from './client';
import { isProblem, UnreachableError } from './errors';

const base = { path: '/things', summary: '', who: ['patient'], reply: z.string() };
const read = route({ ...base, method: 'GET' });
const refusal = (kind) => Response.json({ title: '', ...kind }, { status: kind.status });

function phone(answer) {
  let token = 'old';
  const fetch = vi.fn(async (request) => answer(request));
  const refresh = vi.fn(async () => void (token = 'new'));
  const serverUrl = () => 'http://127.0.0.1';
  return {
    fetch,
    refresh,
    api: createApi({ fetch, refresh, serverUrl, accessToken: () => token }),
  };
}

test.each([
  [{ method: 'GET' }, 2],
  [{ method: 'POST' }, 1],
  [{ method: 'POST', repeatable: true }, 2],
])('with no network, %o is tried %i time(s)', async (kind, tries) => {
  const { api, fetch } = phone(() => Promise.reject(new Error('fetch failed: offline')));
  await expect(api({ ...base, ...kind }, {})).rejects.toBeInstanceOf(UnreachableError);
  expect(fetch).toHaveBeenCalledTimes(tries);
});

test('a refusal keeps its code and is not retried', async () => {
  const { api, fetch } = phone(() => refusal(notFound));
  await expect(api(read, {})).rejects.toSatisfy((error) => isProblem(error, notFound));
  expect(fetch).toHaveBeenCalledOnce();
});

test("a proxy's error page is not a refusal", async () => {
  const { api } = phone(() => new Response('<h1>Forbidden</h1>', { status: 403 }));
  await expect(api(read, {})).rejects.toBeInstanceOf(UnreachableError);
});

test('requests with an expired token share one refresh', async () => {
  const { api, refresh } = phone(({ headers }) =>
    headers.get('authorization') === 'Bearer new' ? Response.json('ok') : refusal(unauthenticated),
  );
  expect(await Promise.all([api(read, {}), api(read, {})])).toEqual(['ok', 'ok']);
  expect(refresh).toHaveBeenCalledOnce();
});
