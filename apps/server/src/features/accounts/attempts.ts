import { tooManyRequests } from '@ivf/contract/problems';
import { addMinutes } from '@ivf/domain/time/instants';
import type { Services } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';

const FORGET_MIN = 15;
const WRONG_CODES = 30;

export async function forgetOldAttempts({ database, clock }: Services): Promise<void> {
  await database.root.deleteFrom('failedAttempts').where('forgetAt', '<=', clock()).execute();
}

/** Limits guesses at codes that name no account. Only failures count, since a clinic shares one address. */
export async function limitFailures<T>(
  services: Services,
  address: string,
  attempt: () => Promise<T>,
): Promise<T> {
  const { root } = services.database;
  const key = services.tokens.seal(address);
  const now = services.clock();
  await forgetOldAttempts(services);
  const past = await root
    .selectFrom('failedAttempts')
    .select('failures')
    .where('key', '=', key)
    .executeTakeFirst();
  if (past && past.failures >= WRONG_CODES) {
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
