import { getClinic, updateClinic, zoneInUse } from '@ivf/contract/clinic';
import { handle } from '../../platform/feature';
import { everyoneAt } from '../../platform/realtime/signals';
import { Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';

/** Puts right a slip made at set-up. Doses keep their instants, so a later change would misdate them. */
async function leaveZone({ db, caller: { clinicId } }: CallerWork): Promise<void> {
  // Every plan names the zone. Locking her row also holds back a cycle that is being made.
  await db
    .updateTable('patients')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where('clinicId', '=', clinicId)
    .execute();
  const cycle = await db
    .selectFrom('patients')
    .innerJoin('cycles', 'cycles.patientId', 'patients.id')
    .select('cycles.id')
    .where('patients.clinicId', '=', clinicId)
    .limit(1)
    .executeTakeFirst();
  if (cycle) {
    throw new Refusal(zoneInUse, { errors: [{ field: 'timezone', message: zoneInUse.detail }] });
  }
}

export const settingsRoutes = [
  handle(getClinic, ({ db }) => db.selectFrom('clinics').selectAll().executeTakeFirstOrThrow()),

  handle(updateClinic, async (work, { body }) => {
    const { db, caller } = work;
    const { timezone } = await db
      .selectFrom('clinics')
      .select('timezone')
      .executeTakeFirstOrThrow();
    if (timezone !== body.timezone) await leaveZone(work);
    await work.privileged(() =>
      db
        .updateTable('clinics')
        .set({ ...body, hours: body.hours && JSON.stringify(body.hours) })
        .where('id', '=', caller.clinicId)
        .execute(),
    );
    work.announce(everyoneAt(caller.clinicId), { type: 'clinic.changed' });
    return body;
  }),
];
