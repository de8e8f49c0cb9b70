import { getSignInPolicy, setSignInPolicy } from '@ivf/contract/security';
import { STAFF } from '@ivf/domain/people';
import { handle, handleRaw } from '../../platform/feature';
import { confirmPassword, onAccount } from './confirm';

export const policyRoutes = [
  handle(getSignInPolicy, ({ db, caller }) =>
    db
      .selectFrom('clinics')
      .select(['staffMfa', 'idleLockMin'])
      .where('id', '=', caller.clinicId)
      .executeTakeFirstOrThrow(),
  ),

  handleRaw(setSignInPolicy, async (exchange, { body: { password, ...policy } }) => {
    await confirmPassword(exchange, setSignInPolicy, password);
    await onAccount(exchange, setSignInPolicy, 'recorded', async ({ db, caller }) => {
      await db.updateTable('clinics').set(policy).where('id', '=', caller.clinicId).execute();
      const withoutAuthenticator = db
        .selectFrom('users')
        .leftJoin('authenticators', 'authenticators.userId', 'users.id')
        .select('users.id')
        .where('clinicId', '=', caller.clinicId)
        .where('role', 'in', STAFF)
        .where('authenticators.userId', 'is', null);
      await db
        .updateTable('sessions')
        .set({ mustEnrol: policy.staffMfa })
        .where('userId', 'in', withoutAuthenticator)
        .execute();
    });
    return policy;
  }),
];
