import { z } from 'zod';
import { route } from './route';

const share = z.object({
  count: z.int(),
  of: z.int(),
  /** Rounded down. Null when there is nothing to count. */
  percent: z.int().nullable(),
});
export type Share = z.infer<typeof share>;

const wait = z.object({
  /** Those that have been dealt with, which the times are of. */
  count: z.int(),
  medianMin: z.int().nullable(),
  /** Nine in ten took no longer than this. */
  ninetiethMin: z.int().nullable(),
  stillWaiting: z.int(),
});
export type Wait = z.infer<typeof wait>;

const month = z.object({
  month: z.string().describe('Such as 2027-03, on the clinic’s clock'),
  invitesAccepted: share,
  adherence: share,
  confirmChange: wait,
  claimRedAlert: wait,
  answerMessage: wait,
});
export type MonthReport = z.infer<typeof month>;

export const getReport = route({
  method: 'GET',
  path: '/reports/months',
  summary: 'How the clinic and its patients kept up, month by month, the oldest first',
  who: ['manager'],
  query: z.object({ months: z.coerce.number<number>().int().min(1).max(24).default(6) }),
  reply: z.object({ months: z.array(month) }),
});
