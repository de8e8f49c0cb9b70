import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Work } from '../../platform/work';

const FREE_GUESSES = 10;
const LONGEST_PAUSE_MIN = 15;

export const codeGuessKey = (userId: string): string => `code ${userId}`;

export interface Turn {
  /** Even the right answer is refused. */
  paused: boolean;
  /** Whether this failure began a pause. */
  fail: () => Promise<boolean>;
  succeed: () => Promise<void>;
}

/**
 * Locks the count of wrong guesses under `key`, so that guesses sent together are judged one by
 * one. After the tenth the pause doubles: 1, 2, 4, 8, then 15 minutes.
 */
export async function takeTurn({ db, now }: Work, key: string): Promise<Turn> {
  const forgetAt = addMinutes(now, DAY_MIN);
  const past = await db
    .insertInto('failedAttempts')
    .values({ key, failures: 0, forgetAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    paused: past.pausedUntil !== null && now < past.pausedUntil,
    async fail() {
      const failures = past.failures + 1;
      const pauseMin = Math.min(2 ** (failures - FREE_GUESSES), LONGEST_PAUSE_MIN);
      const pausedUntil = failures < FREE_GUESSES ? null : addMinutes(now, pauseMin);
      await db
        .updateTable('failedAttempts')
        .set({ failures, pausedUntil, forgetAt })
        .where('key', '=', key)
        .execute();
      return pausedUntil !== null;
    },
    async succeed() {
      await db.deleteFrom('failedAttempts').where('key', '=', key).execute();
    },
  };
}
