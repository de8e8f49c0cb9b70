import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createCache, refetch } from './cache';

test('a change made while the first fetch is on its way back is fetched too', async () => {
  const [queries, shown] = [createCache(false), []];
  let dose = 150;
  async function queryFn() {
    const answer = dose;
    await new Promise((arrive) => setTimeout(arrive));
    return answer;
  }
  const screen = new QueryObserver(queries, { queryKey: ['plan'], queryFn });
  const close = screen.subscribe(({ data }) => shown.push(data));

  dose = 225;
  await refetch(queries);
  close();
  expect([...new Set(shown)]).toEqual([undefined, 150, 225]);
});
