import { getMe, updateMe } from '@ivf/contract/auth';
import { type Feature, handle } from '../../platform/feature';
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
        .selectAll()
        .where('id', '=', caller.userId)
        .executeTakeFirstOrThrow()),
      clinic: await db
        .selectFrom('clinics')
        .selectAll()
        .where('id', '=', caller.clinicId)
        .executeTakeFirstOrThrow(),
    })),

    handle(updateMe, async ({ db, caller, changeRecord }, { body }) => {
      // Her reminders, and what her clinic sees of them, follow from these.
      if (caller.role === 'patient') await changeRecord(caller.userId);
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
