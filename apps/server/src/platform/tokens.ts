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
  partnerOf?: string | null;
}

/** Whose plan a patient or a partner holds. */
export function patientOf({ userId, partnerOf }: Caller): string {
  return partnerOf ?? userId;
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
  // Given any other kind of key, jose imports it anew for each token.
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const signingKey = crypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, [
    'sign',
    'verify',
  ]);
  const seal = (text: string): string =>
    createHmac('sha256', key).update(`seal:${text}`).digest('base64url');
  return {
    seal,
    // Sealing both sides makes them the same length.
    isSeal: (given, text) =>
      timingSafeEqual(Buffer.from(seal(given)), Buffer.from(seal(seal(text)))),
    sign: async (caller, now) =>
      new SignJWT({ ...caller })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(caller.userId)
        .setExpirationTime(Math.floor(Date.parse(now) / 1000) + ACCESS_SECONDS)
        .sign(await signingKey),
    async verify(token, now) {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(now) };
        const { payload } = await jwtVerify<Caller>(token, await signingKey, options);
        const { userId, clinicId, role, sessionId, partnerOf } = payload;
        return { userId, clinicId, role, sessionId, partnerOf };
      } catch {
        throw new Refusal(unauthenticated);
      }
    },
  };
}
