import { randomUUID } from 'node:crypto';
import { emailTaken, inviteExpired, inviteUnknown } from '@ivf/contract/auth';
import { isStaff, type Role } from '@ivf/domain/people';
import { addMinutes, DAY_MIN, type Instant } from '@ivf/domain/time/instants';
import type { Language } from '@ivf/domain/wording';
import { audit } from '../../platform/audit';
import { Refusal } from '../../platform/refusal';
import type { Tokens } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { cancelMail } from '../mail/queue';
import { welcomePartner } from '../partners/store';
import { markJoined } from '../patients/identity';
import { newCode, plainCode } from './codes';
import { INVITE_MAIL } from './mailer';
import { type Issued, openSession } from './sessions';
import type { Visitor } from './visitors';

export const INVITE_VALID_MIN = 7 * DAY_MIN;

const sealOf = (tokens: Tokens, code: string): string => tokens.seal(`invite ${plainCode(code)}`);

interface Invitee {
  clinicId: string;
  email: string;
  role: Role;
  partnerOf?: string | null;
  displayName: string | null;
}

/** The user exists from this moment. Inviting her again before she joins replaces the code. */
export async function invite(
  { db, now }: Work,
  tokens: Tokens,
  { clinicId, email, role, partnerOf, displayName }: Invitee,
): Promise<{ userId: string; code: string; expiresAt: Instant }> {
  await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      clinicId,
      email,
      role,
      partnerOf,
      displayName: displayName ?? email,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { id: userId } = await db
    .selectFrom('users')
    .select('id')
    .where((row) => row.and({ email, clinicId, role }))
    .executeTakeFirstOrThrow(() => new Refusal(emailTaken));
  const code = newCode(8);
  const fresh = { codeSeal: sealOf(tokens, code), expiresAt: addMinutes(now, INVITE_VALID_MIN) };
  await db
    .insertInto('invites')
    .values({ userId, clinicId, ...fresh })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet(fresh).where('invites.usedAt', 'is', null),
    )
    .returning('userId')
    .executeTakeFirstOrThrow(() => new Refusal(emailTaken));
  return { userId, code, expiresAt: fresh.expiresAt };
}

interface Acceptance {
  code: string;
  passwordHash: string;
  displayName: string;
  language?: Language;
}

export async function acceptInvite(
  work: Work,
  tokens: Tokens,
  { code, passwordHash, displayName, language = 'en' }: Acceptance,
  visitor: Visitor,
): Promise<Issued> {
  const { db, now } = work;
  const { userId, clinicId, expiresAt } = await db
    .updateTable('invites')
    .set({ usedAt: now })
    .where('codeSeal', '=', sealOf(tokens, code))
    .where('usedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal(inviteUnknown));
  if (now >= expiresAt) throw new Refusal(inviteExpired);
  await cancelMail(work, userId, INVITE_MAIL);
  await db.insertInto('credentials').values({ userId, passwordHash, consentedAt: now }).execute();
  const { role, partnerOf } = await db
    .updateTable('users')
    .set({ displayName, language })
    .where('id', '=', userId)
    .returning(['role', 'partnerOf'])
    .executeTakeFirstOrThrow();
  if (role === 'patient') await markJoined(work, userId, displayName);
  if (partnerOf) await welcomePartner(work, userId, partnerOf);
  const about = isStaff(role) ? [] : [partnerOf ?? userId];
  await audit(work, { action: 'invite accepted' }, { clinicId, userId }, about);
  return openSession(work, tokens, userId, visitor);
}
