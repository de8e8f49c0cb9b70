import { authenticatorNeeded, sessionLocked, unauthenticated } from '@ivf/contract/problems';
import type { Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Db } from './database/database';
import { REQUEST_ROLE } from './database/row-security';
import { type Blanks, statement } from './database/statements';
import { Refusal } from './refusal';
import { type Caller, patientOf } from './tokens';

type Claims = Omit<Caller, 'partnerOf'> & { patientId: string };

const enterSession = statement((db, claims: Blanks<Claims>) => {
  const settings = {
    'app.user_id': claims.userId,
    'app.clinic_id': claims.clinicId,
    'app.patient_id': claims.patientId,
    'app.role': claims.role,
    role: REQUEST_ROLE,
  };
  const set = Object.entries(settings).map(
    ([name, value]) => sql`set_config(${sql.lit(name)}, ${value}, true)`,
  );
  // One row whatever the session, so that row security is on even for one that has ended.
  return db
    .selectFrom(sql`(select)`.as('one'))
    .leftJoin('sessions', (join) => join.on('id', '=', claims.sessionId))
    .select(['id', 'locksAt', 'mustEnrol', sql`concat(${sql.join(set)})`.as('settings')]);
});

/** One statement checks that the session lives and puts the transaction under row security. */
export async function becomeCaller(
  { db, now }: { db: Db; now: Instant },
  caller: Caller,
  evenIfLocked = false,
): Promise<void> {
  const [session] = await enterSession(db, { ...caller, patientId: patientOf(caller) });
  if (!session?.id) throw new Refusal(unauthenticated);
  if (evenIfLocked) return;
  if (session.locksAt !== null && session.locksAt <= now) throw new Refusal(sessionLocked);
  if (session.mustEnrol) throw new Refusal(authenticatorNeeded);
}

/** `none` is the tables' owner again, whom row security does not bind. */
export const becomeRole = statement(
  (db, { role }: Blanks<{ role: typeof REQUEST_ROLE | 'none' }>) =>
    db.selectNoFrom(sql`set_config('role', ${role}, true)`.as('role')),
);
