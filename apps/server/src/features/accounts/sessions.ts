import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@ivf/contract/auth';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/database/tables';
import { publish } from '../../platform/realtime/signals';
import type { Tokens } from '../../platform/tokens';
import type { Work } from '../../platform/work';

export const SESSION_IDLE_MIN = 60 * DAY_MIN;
/** Long enough for a second tab, or for the retry of a refresh whose reply was lost. */
const GRACE_MIN = 2;

type Session = Selectable<Tables['sessions']>;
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
      { userId, clinicId: user.clinicId, role: user.role, sessionId },
      now,
    ),
    refreshToken: `${claim}.${tokens.seal(claim)}`,
    sessionId,
    user,
  };
}

export async function openSession(work: Work, tokens: Tokens, userId: string): Promise<Issued> {
  const session = { id: randomUUID(), userId, generation: 0, graceFrom: 0, rotatedAt: work.now };
  await work.db.insertInto('sessions').values(session).execute();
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
