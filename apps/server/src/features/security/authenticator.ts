import {
  authenticatorRequired,
  beginAuthenticator,
  confirmAuthenticator,
  noAuthenticator,
  removeAuthenticator,
  renewRecoveryCodes,
} from '@ivf/contract/security';
import { TOTP } from 'otpauth';
import { handleRaw } from '../../platform/feature';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { newRecoveryCodes, stepOf } from '../accounts/authenticators';
import { endSessionsOf } from '../accounts/sessions';
import { confirmPassword, onAccount } from './confirm';
import { securityOf } from './state';

async function begin(work: CallerWork): Promise<{ secret: string; uri: string }> {
  const { db, caller } = work;
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow();
  const authenticator = new TOTP({ issuer: 'IVF Companion', label: email });
  const secret = authenticator.secret.base32;
  await db
    .insertInto('pendingAuthenticators')
    .values({ sessionId: caller.sessionId, secret })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ secret }))
    .execute();
  return { secret, uri: authenticator.toString() };
}

async function confirm(work: CallerWork, code: string): Promise<{ recoveryCodes: string[] }> {
  const { db, now } = work;
  const { userId, sessionId } = work.caller;
  const { secret } = await db
    .deleteFrom('pendingAuthenticators')
    .where('sessionId', '=', sessionId)
    .returning('secret')
    .executeTakeFirstOrThrow(() => new Refusal(noAuthenticator));
  const lastStep = stepOf(secret, code, now);
  if (lastStep === null) throw invalidField('code', 'That is not the code that the app shows now');
  const { shown, digests } = newRecoveryCodes();
  const authenticator = { secret, lastStep, recoveryDigests: digests };
  await db
    .insertInto('authenticators')
    .values({ userId, ...authenticator })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(authenticator))
    .execute();
  await db.updateTable('sessions').set({ mustEnrol: false }).where('id', '=', sessionId).execute();
  // Her other devices never gave a code of this authenticator.
  await endSessionsOf(work, userId, sessionId);
  return { recoveryCodes: shown };
}

export const authenticatorRoutes = [
  handleRaw(beginAuthenticator, async (exchange, { body: { password } }) => {
    if (password !== undefined) await confirmPassword(exchange, beginAuthenticator, password);
    return onAccount(exchange, beginAuthenticator, 'recorded', async (work) => {
      const { justSignedIn, authenticator } = await securityOf(work, work.caller);
      if (password === undefined && (authenticator || !justSignedIn)) {
        throw invalidField('password', 'This is required');
      }
      return begin(work);
    });
  }),

  handleRaw(confirmAuthenticator, (exchange, { body }) =>
    onAccount(exchange, confirmAuthenticator, 'recorded', (work) => confirm(work, body.code)),
  ),

  handleRaw(renewRecoveryCodes, async (exchange, { body }) => {
    await confirmPassword(exchange, renewRecoveryCodes, body.password);
    const { shown, digests } = newRecoveryCodes();
    await onAccount(exchange, renewRecoveryCodes, 'recorded', ({ db, caller }) =>
      db
        .updateTable('authenticators')
        .set({ recoveryDigests: digests })
        .where('userId', '=', caller.userId)
        .returning('userId')
        .executeTakeFirstOrThrow(() => new Refusal(noAuthenticator)),
    );
    return { recoveryCodes: shown };
  }),

  handleRaw(removeAuthenticator, async (exchange, { body }) => {
    await confirmPassword(exchange, removeAuthenticator, body.password);
    return onAccount(exchange, removeAuthenticator, 'recorded', async (work) => {
      const { db, caller } = work;
      const security = await securityOf(work, caller);
      if (security.authenticatorRequired) throw new Refusal(authenticatorRequired);
      await db.deleteFrom('authenticators').where('userId', '=', caller.userId).execute();
      return undefined;
    });
  }),
];
