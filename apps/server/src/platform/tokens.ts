import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import { unauthenticated } from '@ivf/contract/problems';
import type { Role } from '@ivf/domain/people';
import type { Instant } from '@ivf/domain/time/instants';
import { jwtVerify, SignJWT } from 'jose';
import { Refusal } from './refusal';

const ACCESS_SECONDS = 15 * 60;

export interface Caller {
  userId: string;
  clinicId: string;
  role: Role;
  sessionId: string;
}

export interface Tokens {
  sign: (caller: Caller, now: Instant) => Promise<string>;
  verify: (token: string, now: Instant) => Promise<Caller>;
  /** A value that only this server's secret can derive from the text. */
  seal: (text: string) => string;
  isSeal: (seal: string, text: string) => boolean;
}

export function createTokens(secret: string): Tokens {
  const key = createSecretKey(secret, 'utf8');
  const seal = (text: string): string =>
    createHmac('sha256', key).update(`seal:${text}`).digest('base64url');
  return {
    seal,
    // Sealing both sides makes them the same length.
    isSeal: (given, text) =>
      timingSafeEqual(Buffer.from(seal(given)), Buffer.from(seal(seal(text)))),
    sign: (caller, now) =>
      new SignJWT({ ...caller })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(caller.userId)
        .setExpirationTime(Math.floor(Date.parse(now) / 1000) + ACCESS_SECONDS)
        .sign(key),
    async verify(token, now) {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(now) };
        const { userId, clinicId, role, sessionId } = (await jwtVerify<Caller>(token, key, options))
          .payload;
        return { userId, clinicId, role, sessionId };
      } catch {
        throw new Refusal(unauthenticated);
      }
    },
  };
}
