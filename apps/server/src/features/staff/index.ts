import type { ParsedOf } from '@ivf/contract/route';
import {
  issuePatientResetCode,
  issueStaffResetCode,
  lastManager,
  listStaff,
  ownAccount,
  type StaffMember,
  updateStaff,
} from '@ivf/contract/staff';
import { freeText, id } from '@ivf/contract/values';
import { isClinician, STAFF } from '@ivf/domain/people';
import { type SelectQueryBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { readPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { type Feature, handle } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { endSessionsOf } from '../accounts/sessions';
import { dropResetCodes, issueResetCode } from '../security/reset-codes';
import { unassignAll } from '../status/assign-nurse';

/** Needs `privileged`, since it looks at who has a password and an authenticator. */
function selectStaff({ db, caller }: CallerWork): SelectQueryBuilder<Tables, 'users', StaffMember> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'role', 'deactivatedAt'])
    .select(
      sql<boolean>`exists (select from authenticators where user_id = id)`.as('hasAuthenticator'),
    )
    .where('clinicId', '=', caller.clinicId)
    .where('role', 'in', STAFF)
    .where(sql<boolean>`exists (select from credentials where user_id = id)`)
    .$narrowType<Pick<StaffMember, 'role'>>();
}

async function update(
  work: CallerWork,
  { params, body }: ParsedOf<typeof updateStaff>,
): Promise<StaffMember> {
  const { db, now, caller } = work;
  // Two managers must not remove each other at the same moment.
  await db
    .selectFrom('clinics')
    .where('id', '=', caller.clinicId)
    .forNoKeyUpdate()
    .select('id')
    .execute();
  const before = await selectStaff(work)
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(missing);
  const wasActive = before.deactivatedAt === null;
  const { role = before.role, active = wasActive } = body;
  if (role === before.role && active === wasActive) return before;

  const changes = { role, deactivatedAt: active ? null : (before.deactivatedAt ?? now) };
  await db.updateTable('users').set(changes).where('id', '=', before.id).execute();
  await selectStaff(work)
    .where((row) => row.and({ role: 'manager', deactivatedAt: null }))
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal(lastManager));
  // A token names the role that it was signed for.
  await endSessionsOf(work, before.id);
  await dropResetCodes(work, before.id);
  if (!active || !isClinician(role)) await unassignAll(work, before.id);
  work.announce({ staffOf: caller.clinicId }, { type: 'on-call.changed' });
  const action = active ? `made an active ${role}` : 'deactivated';
  await audit(work, { action, subjectId: before.id }, caller);
  return { ...before, ...changes };
}

export const staff: Feature = {
  migrations: [{ name: '091-staff', sql: 'create index on users (clinic_id, role)' }],
  routes: [
    handle(listStaff, (work, { query }) =>
      work.privileged(() => readPage(selectStaff(work), query, { displayName: freeText(254), id })),
    ),

    handle(updateStaff, (work, input) => work.privileged(() => update(work, input))),

    handle(issueStaffResetCode, (work, { params, body }, { tokens }) =>
      work.privileged(async () => {
        const { id: userId } = await selectStaff(work)
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow(missing);
        const issuedBy = work.caller.userId;
        if (userId === issuedBy) throw new Refusal(ownAccount);
        return issueResetCode(work, tokens, { ...body, userId, issuedBy, via: 'clinic' });
      }),
    ),

    handle(issuePatientResetCode, async (work, { params }, { tokens }) => {
      const { id: userId } = await work.patient(params.id);
      const terms = { userId, issuedBy: work.caller.userId, lostAuthenticator: false };
      return work.privileged(() => issueResetCode(work, tokens, { ...terms, via: 'clinic' }));
    }),
  ],
};
