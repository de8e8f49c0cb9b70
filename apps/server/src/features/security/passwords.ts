import { changePassword, forgotPassword, resetPassword } from '@ivf/contract/security';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Selectable } from 'kysely';
import { audit } from '../../platform/audit';
import type { Tables } from '../../platform/database/tables';
import { handleRaw, type Services } from '../../platform/feature';
import { publicUrl } from '../../platform/settings';
import { asSystem, type Work } from '../../platform/work';
import { limitFailures } from '../accounts/attempts';
import { codeGuessKey, takeTurn } from '../accounts/guesses';
import { hashNewPassword } from '../accounts/passwords';
import { endSessionsOf } from '../accounts/sessions';
import { rememberAddress, visitorOf } from '../accounts/visitors';
import { queueMail } from '../mail/queue';
import { confirmPassword, onAccount } from './confirm';
import { dropResetCodes, issueResetCode, spendResetCode, VALID_MIN } from './reset-codes';
import { mailWording } from './wording';

/** So that nobody can flood her mailbox. */
const BETWEEN_MAILS_MIN = 5;
const MAIL_TOPIC = 'password';

async function setPassword(
  work: Work,
  userId: string,
  passwordHash: string,
  keptSession?: string,
): Promise<Selectable<Tables['users']>> {
  const { db, now } = work;
  await db.updateTable('credentials').set({ passwordHash }).where('userId', '=', userId).execute();
  await dropResetCodes(work, userId);
  await endSessionsOf(work, userId, keptSession);
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // A partner has no email address.
  if (user.role === 'partner') return user;
  const { changedSubject: subject, changed: text } = mailWording[user.language];
  const expiresAt = addMinutes(now, 3 * DAY_MIN);
  await queueMail(work, { userId, topic: MAIL_TOPIC, subject, text, expiresAt });
  return user;
}

async function mailResetCode(
  work: Work,
  { tokens, settings }: Services,
  email: string,
): Promise<void> {
  const { db, now } = work;
  const recent = db
    .selectFrom('passwordResets')
    .select('userId')
    .where('via', '=', 'email')
    .where('issuedAt', '>', addMinutes(now, -BETWEEN_MAILS_MIN));
  const user = await db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['userId', 'clinicId', 'language'])
    .where('email', '=', email)
    .where('deactivatedAt', 'is', null)
    .where('userId', 'not in', recent)
    .executeTakeFirst();
  if (!user) return;
  const { userId } = user;
  const words = mailWording[user.language];
  const terms = { userId, via: 'email', issuedBy: null, lostAuthenticator: false } as const;
  const { code, expiresAt } = await issueResetCode(work, tokens, terms);
  const text = words.reset(`${publicUrl(settings)}/reset?code=${code}`, code, VALID_MIN.email);
  await queueMail(work, {
    userId,
    topic: MAIL_TOPIC,
    subject: words.resetSubject,
    text,
    expiresAt,
  });
  await audit(work, { action: 'was sent a reset code' }, user);
}

export const passwordRoutes = [
  handleRaw(changePassword, async (exchange, { body }) => {
    await confirmPassword(exchange, changePassword, body.currentPassword, 'currentPassword');
    const passwordHash = await hashNewPassword(body.password);
    await onAccount(exchange, changePassword, 'recorded', (work) =>
      setPassword(work, work.caller.userId, passwordHash, work.caller.sessionId),
    );
    return undefined;
  }),

  handleRaw(forgotPassword, async ({ services }, { body }) => {
    if (!services.relay) return { serverSendsMail: false };
    await asSystem(services, (work) => mailResetCode(work, services, body.email));
    return { serverSendsMail: true };
  }),

  // It signs nobody in, so a stolen mailbox does not get past an authenticator.
  handleRaw(resetPassword, async (exchange, { body }) => {
    const { services } = exchange;
    const visitor = visitorOf(exchange);
    const passwordHash = await hashNewPassword(body.password);
    await limitFailures(services, visitor.address, () =>
      asSystem(services, async (work) => {
        const { userId, lostAuthenticator } = await spendResetCode(
          work,
          services.tokens,
          body.code,
        );
        if (lostAuthenticator) {
          await work.db.deleteFrom('authenticators').where('userId', '=', userId).execute();
          await (await takeTurn(work, codeGuessKey(userId))).succeed();
        }
        const user = await setPassword(work, userId, passwordHash);
        await rememberAddress(work, services.tokens, user, visitor);
        const action = lostAuthenticator ? 'reset password and authenticator' : 'reset password';
        await audit(work, { action }, { clinicId: user.clinicId, userId });
      }),
    );
    return undefined;
  }),
];
