import { login, logout, refresh, wrongCredentials } from '@ivf/contract/auth';
import { unauthenticated } from '@ivf/contract/problems';
import { hash, verify } from '@node-rs/argon2';
import { actionOf, handleRaw } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { asSystem, audit } from '../../platform/work';
import { limitFailures } from './attempts';
import { dropCookie, handOver, heldToken } from './cookie';
import { endSession, openSession, readRefreshToken, rotateSession } from './sessions';

export const signInRoutes = [
  handleRaw(login, (exchange, { body: { email, password, cookie } }) => {
    const { services, reply } = exchange;
    // By address as well as account, so that a stranger cannot shut the owner out.
    return limitFailures(
      services,
      { of: `${email} ${reply.request.ip}`, failures: 10 },
      async () => {
        const account = await services.database.root
          .selectFrom('users')
          .innerJoin('credentials', 'credentials.userId', 'users.id')
          .select(['userId', 'clinicId', 'passwordHash'])
          .where('email', '=', email)
          .executeTakeFirst();
        // An unknown email takes as long as a wrong password.
        const matches = await (account ? verify(account.passwordHash, password) : hash(password));
        if (!account || !matches) throw new Refusal(wrongCredentials);
        const issued = await asSystem(services, async (work) => {
          await audit(work, { action: actionOf(login) }, account);
          return openSession(work, services.tokens, account.userId);
        });
        return handOver(exchange, issued, cookie);
      },
    );
  }),

  handleRaw(refresh, async (exchange, { body }) => {
    const { services } = exchange;
    const token = heldToken(exchange, body);
    const issued = await asSystem(services, (work) => rotateSession(work, services.tokens, token));
    if (issued) return handOver(exchange, issued, body.refreshToken === undefined);
    dropCookie(exchange, body.sessionId);
    throw new Refusal(unauthenticated);
  }),

  handleRaw(logout, async (exchange, { body }) => {
    const held = readRefreshToken(exchange.services.tokens, heldToken(exchange, body));
    if (held) await asSystem(exchange.services, (work) => endSession(work, held.id));
    dropCookie(exchange, body.sessionId);
    return undefined;
  }),
];
