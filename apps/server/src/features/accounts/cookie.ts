import type { CookieSerializeOptions } from '@fastify/cookie';
import type { SignedIn } from '@ivf/contract/auth';
import type { Exchange } from '../../platform/feature';
import { isBehindHttps } from '../../platform/settings';
import { type Issued, SESSION_IDLE_MIN } from './sessions';

// A cookie for each session lets two tabs of one browser hold two users.
const nameOf = (sessionId: string): string => `ivf_${sessionId}`;

function optionsOf({ services }: Exchange): CookieSerializeOptions {
  const secure = isBehindHttps(services.settings);
  return { path: '/api/auth', httpOnly: true, sameSite: 'strict', secure };
}

export function handOver(exchange: Exchange, issued: Issued, asCookie = false): SignedIn {
  if (!asCookie) return issued;
  const { refreshToken, ...rest } = issued;
  const maxAge = SESSION_IDLE_MIN * 60;
  void exchange.reply.setCookie(nameOf(issued.sessionId), refreshToken, {
    ...optionsOf(exchange),
    maxAge,
  });
  return rest;
}

export function heldToken(
  { reply }: Exchange,
  body: { refreshToken?: string; sessionId?: string },
): string {
  return body.refreshToken ?? reply.request.cookies[nameOf(body.sessionId ?? '')] ?? '';
}

export function dropCookie(exchange: Exchange, sessionId?: string): void {
  if (sessionId) void exchange.reply.clearCookie(nameOf(sessionId), optionsOf(exchange));
}
