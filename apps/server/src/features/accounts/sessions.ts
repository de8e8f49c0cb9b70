import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@ivf/contract/auth';
import { isStaff } from '@ivf/domain/people';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Tables } from '../../platform/database/tables';
import { publish } from '../../platform/realtime/signals';
import type { Tokens } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { rememberAddress, type Visitor } from './visitors';

export const SESSION_IDLE_MIN = 60 * DAY_MIN;
/** Long enough for a second tab, or for the retry of a refresh whose reply was lost. */
const GRACE_MIN = 2;

type Session = Pick<Tables['sessions'], 'id' | 'userId' | 'generation'>;
export type Issued = Required<SignedIn>;

async function issue({ db, now }: Work, tokens: Tokens, session: Session): Promise<Issued> {
  const { id: sessionId, userId } = session;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const claim = `${sessionId}.${session.generation}`;
  return {
    accessToken: await tokens.sign(
      { userId, clinicId: user.clinicId, role: user.role, sessionId, partnerOf: user.partnerOf },
      now,
    ),
    refreshToken: `${claim}.${tokens.seal(claim)}`,
    sessionId,
    user,
  };
}

export async function openSession(
  work: Work,
  tokens: Tokens,
  userId: string,
  visitor: Visitor,
): Promise<Issued> {
  const { db, now } = work;
  const { role, email, staffMfa, enrolled } = await db
    .selectFrom('users')
    .innerJoin('clinics', 'clinics.id', 'users.clinicId')
    .leftJoin('authenticators', 'authenticators.userId', 'users.id')
    .select(['role', 'email', 'staffMfa', 'authenticators.userId as enrolled'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const session = { id: randomUUID(), userId, generation: 0, graceFrom: 0, rotatedAt: now };
  const mustEnrol = isStaff(role) && staffMfa && !enrolled;
  await db
    .insertInto('sessions')
    .values({ ...session, device: visitor.device, createdAt: now, mustEnrol })
    .execute();
  await rememberAddress(work, tokens, { id: userId, email }, visitor);
  return issue(work, tokens, session);
}

/** The session and generation that a refresh token names, if this server made it. */
export function readRefreshToken(
  tokens: Tokens,
  token: string,
): { id: string; generation: number } | null {
  const [id = '', generation = '', seal = ''] = token.split('.');
  return tokens.isSeal(seal, `${id}.${generation}`) ? { id, generation: Number(generation) } : null;
}

export async function endSession({ db }: Work, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
  await publish(db, { endedSession: id });
}

export async function endSessionsOf({ db }: Work, userId: string, keptId?: string): Promise<void> {
  let ending = db.deleteFrom('sessions').where('userId', '=', userId).returning('id');
  if (keptId) ending = ending.where('id', '<>', keptId);
  for (const { id } of await ending.execute()) await publish(db, { endedSession: id });
}

/** Null when refused. A spent token used after the grace may be stolen, so it ends the session. */
export async function rotateSession(
  work: Work,
  tokens: Tokens,
  token: string,
): Promise<Issued | null> {
  const { db, now } = work;
  const held = readRefreshToken(tokens, token);
  if (!held) return null;
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', held.id)
    .forUpdate()
    .executeTakeFirst();
  if (!session) return null;
  const inGrace = now < addMinutes(session.rotatedAt, GRACE_MIN);
  const oldest = inGrace ? session.graceFrom : session.generation;
  if (held.generation < oldest || now >= addMinutes(session.rotatedAt, SESSION_IDLE_MIN)) {
    await endSession(work, session.id);
    return null;
  }
  if (held.generation < session.generation) return issue(work, tokens, session);
  const rotated = { generation: held.generation + 1, graceFrom: oldest, rotatedAt: now };
  await db.updateTable('sessions').set(rotated).where('id', '=', session.id).execute();
  return issue(work, tokens, { ...session, ...rotated });
}
