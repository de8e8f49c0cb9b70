import { getSecurity, lockSession, reportActivity, unlockSession } from '@ivf/contract/security';
import { sql } from 'kysely';
import { handleRaw } from '../../platform/feature';
import type { Caller } from '../../platform/tokens';
import { asSystem, type Work } from '../../platform/work';
import { confirmPassword, onAccount } from './confirm';
import { securityOf } from './state';

async function putOffLock(
  { db, now }: Work,
  { sessionId, clinicId }: Caller,
  evenIfLocked: boolean,
): Promise<void> {
  const minutes = db.selectFrom('clinics').select('idleLockMin').where('id', '=', clinicId);
  await db
    .updateTable('sessions')
    .set({ locksAt: sql`${now}::timestamptz + ${minutes} * interval '1 minute'` })
    .where('id', '=', sessionId)
    .$if(!evenIfLocked, (query) =>
      query.where((row) => row('locksAt', 'is', null).or('locksAt', '>', now)),
    )
    .execute();
}

/** A lock leaves the session alive, and with it the pushes that page whoever is on call. */
export const lockRoutes = [
  handleRaw(getSecurity, (exchange) =>
    onAccount(exchange, getSecurity, 'unrecorded', (work) => securityOf(work, work.caller)),
  ),

  handleRaw(reportActivity, async (exchange) => {
    const caller = await onAccount(exchange, reportActivity, 'unrecorded', (work) =>
      Promise.resolve(work.caller),
    );
    return asSystem(exchange.services, async (work) => {
      await putOffLock(work, caller, false);
      return securityOf(work, caller);
    });
  }),

  handleRaw(lockSession, (exchange) =>
    onAccount(exchange, lockSession, 'recorded', async ({ db, caller }) => {
      // Long past, so that a node whose clock is behind also takes it for locked.
      const locksAt = sql.ref<string>('createdAt');
      await db
        .updateTable('sessions')
        .set({ locksAt })
        .where('id', '=', caller.sessionId)
        .execute();
      return undefined;
    }),
  ),

  handleRaw(unlockSession, async (exchange, { body }) => {
    await confirmPassword(exchange, unlockSession, body.password);
    await onAccount(exchange, unlockSession, 'recorded', (work) =>
      putOffLock(work, work.caller, true),
    );
    return undefined;
  }),
];
