import { getOnCall, type Rota, setOnCall } from '@ivf/contract/on-call';
import { coverOf, onCall, type Responder } from '@ivf/domain/status/paging';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { handle, type Services } from '../../platform/feature';
import { invalidField } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';

/** A clinic's nurses and doctors who can sign in. As the system. */
export function cliniciansOf(
  db: Db,
  clinicId: string,
): Promise<(Responder & { displayName: string; byPush: boolean })[]> {
  return db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .leftJoin('onCall', 'onCall.userId', 'users.id')
    .select(['users.id', 'displayName', 'position'])
    .select(
      sql<boolean>`exists (select from devices where user_id = users.id and push is not null)`.as(
        'byPush',
      ),
    )
    .where('users.clinicId', '=', clinicId)
    .where(sql<boolean>`role in ('nurse', 'doctor')`)
    .where('deactivatedAt', 'is', null)
    .orderBy('displayName')
    .execute();
}

async function rotaOf({ relay }: Services, { db, caller }: CallerWork): Promise<Rota> {
  const people = await cliniciansOf(db, caller.clinicId);
  const clinicians = people.map((person) => ({ ...person, byEmail: relay !== null }));
  return { clinicians, cover: coverOf(onCall(clinicians)) };
}

async function storeOnCall(work: CallerWork, userIds: string[]): Promise<void> {
  const { db } = work;
  const { clinicId } = work.caller;
  // Two people saving at once would otherwise each keep a part of the other's list.
  await db.selectFrom('clinics').select('id').where('id', '=', clinicId).forNoKeyUpdate().execute();
  const known = (await cliniciansOf(db, clinicId)).map(({ id }) => id);
  if (!userIds.every((id) => known.includes(id))) {
    throw invalidField('userIds', 'Choose nurses and doctors of this clinic');
  }
  await db.deleteFrom('onCall').where('clinicId', '=', clinicId).execute();
  const list = userIds.map((userId, position) => ({ clinicId, userId, position }));
  if (list.length > 0) await db.insertInto('onCall').values(list).execute();
  work.announce({ staffOf: clinicId }, { type: 'on-call.changed' });
}

// Whether a colleague can sign in and has a device is hidden by row security.
export const onCallRoutes = [
  handle(getOnCall, (work, _input, services) => work.privileged(() => rotaOf(services, work))),

  handle(setOnCall, (work, { body }, services) =>
    work.privileged(async () => {
      await storeOnCall(work, body.userIds);
      return rotaOf(services, work);
    }),
  ),
];
