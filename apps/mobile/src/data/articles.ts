import { listArticles, MAX_ARTICLES } from '@ivf/contract/articles';
import type { ReplyOf } from '@ivf/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRoute } from './queries';

/** The whole library, as far as the reader may see it. */
export function useArticles(): UseQueryResult<ReplyOf<typeof listArticles>> {
  return useRoute(listArticles, { query: { limit: MAX_ARTICLES } });
}
