import { z } from 'zod';
import { problem, unavailable } from './problems';
import { route } from './route';

export const sweepsStalled = problem(
  'sweeps_stalled',
  503,
  'Timed work has stopped, so statuses, reminders or mail may be late.',
);

export const getHealth = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the database answers and timed work is running',
  who: 'anyone',
  query: z.object({
    only: z.literal('database').optional().describe('For a load balancer: ignore timed work'),
  }),
  reply: z.object({ status: z.literal('ok') }),
  problems: [unavailable, sweepsStalled],
});
