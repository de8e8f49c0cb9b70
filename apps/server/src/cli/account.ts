import { publicUrl, readSettings } from '../platform/settings';
import { features } from '../features';
import { issueResetCode } from '../features/security/reset-codes';
import { Refusal } from '../platform/refusal';
import { createServices, openDatabase } from '../platform/services';
import { StartError } from '../platform/start-error';
import { asSystem, audit } from '../platform/work';

/** For a manager who is shut out and has no other manager to ask. */
export async function resetAccountCommand(
  email: string,
  { lostAuthenticator = false },
): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  try {
    const services = await createServices(settings, database, features);
    const { code } = await asSystem(services, async (work) => {
      const { id: userId, clinicId } = await work.db
        .selectFrom('users')
        .select(['id', 'clinicId'])
        .where('email', '=', email.trim().toLowerCase())
        .executeTakeFirstOrThrow(() => new StartError(`No account has the email ${email}.`));
      const deed = { action: 'reset code made at the command line', subjectId: userId };
      await audit(work, deed, { clinicId, userId: null });
      return issueResetCode(work, services.tokens, {
        userId,
        via: 'clinic',
        issuedBy: null,
        lostAuthenticator,
      });
    });
    console.log(`Works once, within a day: ${publicUrl(settings)}/reset?code=${code}`);
  } catch (failure) {
    throw failure instanceof Refusal ? new StartError(failure.reply.detail) : failure;
  } finally {
    await database.close();
  }
}
