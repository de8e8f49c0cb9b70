import { login, logout, refresh } from '@ivf/contract/auth';
import { unauthenticated } from '@ivf/contract/problems';
import { handleRaw } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { asSystem } from '../../platform/work';
import { admit } from './admission';
import { dropCookie, handOver, heldToken } from './cookie';
import { endSession, readRefreshToken, rotateSession } from './sessions';
import { visitorOf } from './visitors';

export const signInRoutes = [
  handleRaw(login, async (exchange, { body }) => {
    const issued = await admit(exchange.services, body, visitorOf(exchange));
    if (issued instanceof Refusal) throw issued;
    return handOver(exchange, issued, body.cookie);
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
