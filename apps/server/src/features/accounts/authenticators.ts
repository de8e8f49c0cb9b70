import { createHash } from 'node:crypto';
import type { Instant } from '@ivf/domain/time/instants';
import { Secret, TOTP } from 'otpauth';
import type { Work } from '../../platform/work';
import { inGroups, newCode, plainCode } from './codes';

const RECOVERY_CODES = 10;

// A recovery code has 79 random bits, so a fast hash will do, and it outlives the server's secret.
const digestOf = (code: string): string => createHash('sha256').update(code).digest('base64url');

export function newRecoveryCodes(): { shown: string[]; digests: string[] } {
  const codes = Array.from({ length: RECOVERY_CODES }, () => newCode(16));
  return { shown: codes.map(inGroups), digests: codes.map(digestOf) };
}

/** The 30-second step that the code belongs to, allowing one step of drift; null if it is wrong. */
export function stepOf(secret: string, typed: string, now: Instant): number | null {
  const token = plainCode(typed);
  const timestamp = Date.parse(now);
  if (!/^\d{6}$/.test(token)) return null;
  const drift = TOTP.validate({ token, secret: Secret.fromBase32(secret), timestamp, window: 1 });
  return drift === null ? null : TOTP.counter({ timestamp }) + drift;
}

/** Checks an authenticator's code or a recovery code, each of which works once. */
export async function spendCode(
  { db, now }: Work,
  userId: string,
  typed: string | undefined,
): Promise<'not needed' | 'missing' | 'wrong' | 'right'> {
  const held = await db
    .selectFrom('authenticators')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!held) return 'not needed';
  if (!typed) return 'missing';
  const lastStep = Math.max(held.lastStep, stepOf(held.secret, typed, now) ?? 0);
  const recoveryDigests = held.recoveryDigests.filter((one) => one !== digestOf(plainCode(typed)));
  if (lastStep === held.lastStep && recoveryDigests.length === held.recoveryDigests.length) {
    return 'wrong';
  }
  await db
    .updateTable('authenticators')
    .set({ lastStep, recoveryDigests })
    .where('userId', '=', userId)
    .execute();
  return 'right';
}
