import { resetCodeUnknown } from '@ivf/contract/security';
import { noAccount, type ResetCode } from '@ivf/contract/staff';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Tables } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import type { Tokens } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { inGroups, newCode, plainCode } from '../accounts/codes';

export const VALID_MIN = { email: 30, clinic: DAY_MIN };

type Reset = Tables['passwordResets'];

const sealOf = (tokens: Tokens, code: string): string => tokens.seal(`reset ${plainCode(code)}`);

/** As the system. The old password works until the code is used. */
export async function issueResetCode(
  { db, now }: Work,
  tokens: Tokens,
  terms: Pick<Reset, 'userId' | 'via' | 'issuedBy' | 'lostAuthenticator'>,
): Promise<ResetCode> {
  await db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select('id')
    .where('id', '=', terms.userId)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Refusal(noAccount));
  const code = inGroups(newCode(12));
  const expiresAt = addMinutes(now, VALID_MIN[terms.via]);
  const reset = { ...terms, codeSeal: sealOf(tokens, code), issuedAt: now, expiresAt };
  await db
    .insertInto('passwordResets')
    .values(reset)
    .onConflict((conflict) => conflict.columns(['userId', 'via']).doUpdateSet(reset))
    .execute();
  return { code, expiresAt };
}

export function spendResetCode({ db, now }: Work, tokens: Tokens, code: string): Promise<Reset> {
  return db
    .deleteFrom('passwordResets')
    .where('codeSeal', '=', sealOf(tokens, code))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal(resetCodeUnknown));
}

/** Those for her own password, and those that she made for others. */
export async function dropResetCodes({ db }: Work, userId: string): Promise<void> {
  await db
    .deleteFrom('passwordResets')
    .where((row) => row('userId', '=', userId).or('issuedBy', '=', userId))
    .execute();
}
