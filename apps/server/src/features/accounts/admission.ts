import { codeNeeded, type login, wrongCode, wrongCredentials } from '@ivf/contract/auth';
import type { ParsedOf } from '@ivf/contract/route';
import { audit } from '../../platform/audit';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { asSystem } from '../../platform/work';
import { forgetOldAttempts } from './attempts';
import { spendCode } from './authenticators';
import { codeGuessKey, takeTurn, type Turn } from './guesses';
import { isPassword } from './passwords';
import { type Issued, openSession } from './sessions';
import { guessKeyOf, type Visitor } from './visitors';

interface Account {
  userId: string;
  clinicId: string;
  passwordHash: string;
}

/** The lock makes a deactivation or a new password come wholly before a sign-in, or after it. */
function findAccount(db: Db, email: string, lock: boolean): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['userId', 'clinicId', 'passwordHash'])
    .where('email', '=', email)
    .where('deactivatedAt', 'is', null)
    .$if(lock, (query) => query.forShare())
    .executeTakeFirst();
}

/** An unknown, deactivated or paused account is answered exactly as a wrong password is. */
export async function admit(
  services: Services,
  { email, password, code }: ParsedOf<typeof login>['body'],
  visitor: Visitor,
): Promise<Issued | Refusal> {
  const { database, tokens } = services;
  await forgetOldAttempts(services);
  const checked = (await findAccount(database.root, email, false))?.passwordHash;
  const matches = await isPassword(checked, password);

  return asSystem(services, async (work) => {
    const account = await findAccount(work.db, email, true);
    const turn = await takeTurn(work, await guessKeyOf(work, tokens, email, visitor));
    if (turn.paused) return new Refusal(wrongCredentials);

    async function fail(refusal: Refusal, counted: Turn): Promise<Refusal> {
      const action = (await counted.fail()) ? 'sign-in failed, and was paused' : 'sign-in failed';
      if (account) await audit(work, { action }, account);
      return refusal;
    }

    if (!account || !matches || account.passwordHash !== checked) {
      return fail(new Refusal(wrongCredentials), turn);
    }
    // Codes have a count of their own, which a password reset does not clear.
    const codeTurn = await takeTurn(work, codeGuessKey(account.userId));
    if (codeTurn.paused) return new Refusal(wrongCredentials);
    const verdict = await spendCode(work, account.userId, code);
    if (verdict === 'missing') return new Refusal(codeNeeded);
    if (verdict === 'wrong') return fail(new Refusal(wrongCode), codeTurn);
    await Promise.all([turn.succeed(), codeTurn.succeed()]);
    await audit(work, { action: 'signed in' }, account);
    return openSession(work, tokens, account.userId, visitor);
  });
}
