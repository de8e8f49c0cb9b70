import type { Security } from '@ivf/contract/security';
import { addMinutes } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import { Refusal } from '../../platform/refusal';
import { unauthenticated } from '@ivf/contract/problems';
import type { Caller } from '../../platform/tokens';
import type { Work } from '../../platform/work';

const JUST_SIGNED_IN_MIN = 10;

/** As the system. */
export async function securityOf({ db, now }: Work, caller: Caller): Promise<Security> {
  const { locksAt, mustEnrol, createdAt, staffMfa, recoveryCodesLeft } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('clinics', 'clinics.id', 'users.clinicId')
    .leftJoin('authenticators', 'authenticators.userId', 'users.id')
    .select(['locksAt', 'mustEnrol', 'sessions.createdAt', 'staffMfa'])
    .select(sql<number | null>`cardinality(recovery_digests)`.as('recoveryCodesLeft'))
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirstOrThrow(() => new Refusal(unauthenticated));
  const locksInSec =
    locksAt === null
      ? null
      : Math.max(0, Math.ceil((Date.parse(locksAt) - Date.parse(now)) / 1000));
  return {
    locksInSec,
    mustEnrol,
    justSignedIn: locksInSec !== 0 && now < addMinutes(createdAt, JUST_SIGNED_IN_MIN),
    authenticator: recoveryCodesLeft === null ? null : { recoveryCodesLeft },
    authenticatorRequired: staffMfa,
  };
}
