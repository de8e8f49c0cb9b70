import { issueResetCode } from '../features/security/reset-codes';
import { audit } from '../platform/audit';
import { publicUrl } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { asOperator } from './as-operator';

/** For a manager who is shut out and has no other manager to ask. */
export function resetAccountCommand(email: string, { lostAuthenticator = false }): Promise<void> {
  return asOperator(async (work, { tokens, settings }) => {
    const { id: userId, clinicId } = await work.db
      .selectFrom('users')
      .select(['id', 'clinicId'])
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirstOrThrow(() => new StartError(`No account has the email ${email}.`));
    const deed = { action: 'reset code made at the command line', subjectId: userId };
    await audit(work, deed, { clinicId, userId: null });
    const terms = { userId, via: 'clinic', issuedBy: null, lostAuthenticator } as const;
    const { code } = await issueResetCode(work, tokens, terms);
    return `Works once, within a day: ${publicUrl(settings)}/reset?code=${code}`;
  });
}
