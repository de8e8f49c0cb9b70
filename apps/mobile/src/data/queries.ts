import type { Page } from '@ivf/contract/lists';
import type { InputOf, ReplyOf, Route } from '@ivf/contract/route';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { z } from 'zod';
import { freshnessOf, refetch, routeQuery } from './cache';
import type { Api } from './client';

/** The signed-in user's client. */
export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error('ApiContext has no provider.');
  return api;
}

export function useRoute<R extends Route>(route: R, input: InputOf<R>): UseQueryResult<ReplyOf<R>> {
  return useQuery(routeQuery(useApi(), route, input));
}

export function useList<R extends Route, Item>(
  route: R & { reply: z.ZodType<Page<Item>> },
  input: InputOf<R> & { query?: object },
): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [route.path, input, 'pages'],
    meta: freshnessOf(route),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      api<R>(route, { ...input, query: { ...input.query, cursor } }) as Promise<Page<Item>>,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** A write that needs a connection. What is on screen is fetched again after it. */
export function useAction<R extends Route>(
  route: R,
): UseMutationResult<ReplyOf<R>, Error, InputOf<R>> {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input) => api(route, input),
    onSuccess: () => {
      void refetch(queries);
    },
  });
}
