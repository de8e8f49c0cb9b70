import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { type ApiKey, SCOPES } from '@ivf/contract/api-keys';
import { forbidden, unauthenticated } from '@ivf/contract/problems';
import type { Route } from '@ivf/contract/route';
import { addMinutes } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Services } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import type { Caller } from '../../platform/tokens';
import type { CallerWork } from '../../platform/work';
import { callerName } from '../status/caller-name';
import { SCOPE_ROUTES } from './scopes';
import { KEY_ROLE } from './tables';

const PREFIX = 'ivf_key_';

const digestOf = (key: string): string => createHash('sha256').update(key).digest('hex');

export async function makeKey(
  work: CallerWork,
  { name, scopes }: Pick<ApiKey, 'name' | 'scopes'>,
): Promise<ApiKey & { key: string }> {
  const { db, now: createdAt, caller } = work;
  const id = randomUUID();
  const key = PREFIX + randomBytes(32).toString('hex');
  const { clinicId } = caller;
  await work.privileged(async () => {
    const displayName = `${name} (API key)`;
    const role = sql<never>`${KEY_ROLE}`;
    await db
      .insertInto('users')
      .values({ id, clinicId, role, email: id, displayName, createdAt })
      .execute();
    const session = { id, userId: id, device: 'API key', createdAt, rotatedAt: createdAt };
    await db
      .insertInto('sessions')
      .values({ ...session, mustEnrol: false, generation: 0, graceFrom: 0 })
      .execute();
    await audit(work, { action: 'API key made', subjectId: id }, caller);
  });
  const made = await db
    .insertInto('apiKeys')
    .values({
      id,
      clinicId,
      name,
      createdAt,
      digest: digestOf(key),
      ending: key.slice(-4),
      scopes: SCOPES.filter((scope) => scopes.includes(scope)),
      createdByName: await callerName(work),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...made, key };
}

/** A key works under the row security of a nurse or, where the route is a manager's, of a manager. */
export async function callerOfKey(
  { database: { root }, clock }: Services,
  token: string,
  route: Route,
): Promise<Caller | null> {
  if (!token.startsWith(PREFIX)) return null;
  const { id, clinicId, scopes, lastUsedAt } = await root
    .selectFrom('apiKeys')
    .selectAll()
    .where('digest', '=', digestOf(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new Refusal(unauthenticated, { detail: 'This key is unknown or revoked.' }),
    );
  const needed = SCOPES.find((scope) => SCOPE_ROUTES[scope].includes(route));
  if (!needed || !scopes.includes(needed)) {
    const detail = needed ? `This needs the scope ${needed}.` : 'No API key can do this.';
    throw new Refusal(forbidden, { detail });
  }
  const now = clock();
  if (!lastUsedAt || addMinutes(lastUsedAt, 1) <= now) {
    await root.updateTable('apiKeys').set({ lastUsedAt: now }).where('id', '=', id).execute();
  }
  const role = route.who.includes('nurse') ? 'nurse' : 'manager';
  return { userId: id, sessionId: id, clinicId, role };
}
