import type { InputOf, ReplyOf, Route } from '@ivf/contract/route';
import {
  QueryClient,
  type QueryFilters,
  type QueryKey,
  queryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Api } from './client';
import { type DeviceStorage, keyOf } from './storage';

const FORMAT = 1;

interface Kept {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export type Freshness = Pick<Route, 'refreshOn' | 'offline'>;

// The client retries by itself, and a request made offline should fail rather than wait.
const MANNERS = { retry: false, networkMode: 'always' } as const;

export function createCache(keepsAll: boolean): QueryClient {
  const queries = { ...MANNERS, ...(keepsAll && { gcTime: Infinity }) };
  return new QueryClient({ defaultOptions: { queries, mutations: MANNERS } });
}

export function freshnessOf({ refreshOn, offline }: Route): Freshness {
  return { refreshOn, offline };
}

export function routeQuery<R extends Route>(
  api: Api,
  route: R,
  input: InputOf<R>,
): UseQueryOptions<ReplyOf<R>> {
  return queryOptions<ReplyOf<R>>({
    queryKey: [route.path, input],
    meta: freshnessOf(route),
    queryFn: ({ client, queryKey }) =>
      api(route, input, client.getQueryState<ReplyOf<R>>(queryKey)?.data),
  });
}

/** Fetches again whatever the server may have changed. */
export async function refetch(queries: QueryClient, filters: QueryFilters = {}): Promise<void> {
  // A first fetch under way is waited for, not restarted, and may have been answered before the change.
  const firsts = queries
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queries.invalidateQueries(filters);
  await queries.invalidateQueries({ predicate: (query) => firsts.includes(query) });
}

/** Fills the cache from the device, then stores each reply that is marked `offline`. Returns the stop. */
export async function keepOnDevice(
  queries: QueryClient,
  storage: DeviceStorage,
  userId: string,
): Promise<() => void> {
  const prefix = keyOf(userId, `cache/v${FORMAT}/`);
  const kept = (await Promise.all((await storage.keys(prefix)).map(storage.get))) as Kept[];
  for (const { queryKey, data, updatedAt } of kept)
    queries.setQueryData(queryKey, data, { updatedAt });

  return queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryHash, meta, state } = event.query;
    if (!(meta as Freshness | undefined)?.offline) return;
    const value = {
      queryKey: event.query.queryKey as QueryKey,
      data: state.data as unknown,
      updatedAt: state.dataUpdatedAt,
    };
    // A full disk costs her the offline copy, not the screen.
    storage.set(prefix + queryHash, value satisfies Kept).catch(() => undefined);
  });
}
