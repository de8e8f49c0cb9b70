import { getMe, updateMe } from '@ivf/contract/auth';
import { isStaff } from '@ivf/domain/people';
import { type Feature, handle } from '../../platform/feature';
import { patientOf } from '../../platform/tokens';
import { joiningRoutes } from './joining';
import { signInRoutes } from './sign-in';
import { accountSchema } from './tables';

export const accounts: Feature = {
  migrations: [accountSchema],
  routes: [
    ...signInRoutes,
    ...joiningRoutes,

    handle(getMe, async ({ db, caller }) => ({
      ...(await db
        .selectFrom('users')
        .leftJoin('patients', 'patients.id', 'users.partnerOf')
        .selectAll('users')
        .select('patients.displayName as patientName')
        .where('users.id', '=', caller.userId)
        .executeTakeFirstOrThrow()),
      clinic: await db
        .selectFrom('clinics')
        .selectAll()
        .where('id', '=', caller.clinicId)
        .executeTakeFirstOrThrow(),
    })),

    handle(updateMe, async ({ db, caller, changeRecord }, { body }) => {
      // Her reminders, and what her clinic sees of them, follow from these.
      if (!isStaff(caller.role)) await changeRecord(patientOf(caller));
      return (
        db
          .updateTable('users')
          // Naming her role keeps the statement valid when the body is empty.
          .set({ ...body, role: (row) => row.ref('role') })
          .where('id', '=', caller.userId)
          .returningAll()
          .executeTakeFirstOrThrow()
      );
    }),
  ],
};
