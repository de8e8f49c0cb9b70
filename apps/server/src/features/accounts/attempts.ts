import { tooManyRequests } from '@ivf/contract/problems';
import { addMinutes } from '@ivf/domain/time/instants';
import type { Services } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';

const FORGET_MIN = 15;

/** Only failures count toward the limit, since a whole clinic shares one address. */
export async function limitFailures<T>(
  { database: { root }, clock, tokens }: Services,
  limit: { of: string; failures: number },
  attempt: () => Promise<T>,
): Promise<T> {
  const [key, now] = [tokens.seal(limit.of), clock()];
  await root.deleteFrom('failedAttempts').where('forgetAt', '<=', now).execute();
  const past = await root
    .selectFrom('failedAttempts')
    .select('failures')
    .where('key', '=', key)
    .executeTakeFirst();
  if (past && past.failures >= limit.failures) {
    throw new Refusal(tooManyRequests, {
      detail: `Too many failed attempts. Try again in ${FORGET_MIN} minutes.`,
    });
  }
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof Refusal) {
      await root
        .insertInto('failedAttempts')
        .values({ key, failures: 1, forgetAt: addMinutes(now, FORGET_MIN) })
        .onConflict((conflict) =>
          conflict
            .column('key')
            .doUpdateSet((row) => ({ failures: row('failedAttempts.failures', '+', 1) })),
        )
        .execute();
    }
    throw error;
  }
}
