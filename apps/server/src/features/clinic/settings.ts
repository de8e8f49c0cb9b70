import { getClinic, updateClinic, zoneInUse } from '@ivf/contract/clinic';
import { handle } from '../../platform/feature';
import { everyoneAt } from '../../platform/realtime/signals';
import { Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';

async function refuseOnceTreating({ db, caller: { clinicId } }: CallerWork): Promise<void> {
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

/** Puts right a slip made at set-up. Doses keep their instants, so a later change would misdate them. */
async function leaveZone(work: CallerWork): Promise<void> {
  // Asked first too, so that a refusal locks no patient of a working clinic.
  await refuseOnceTreating(work);
  // Every plan names the zone. Locking her row also holds back a cycle that is being made.
  await work.db
    .updateTable('patients')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where('clinicId', '=', work.caller.clinicId)
    .execute();
  await refuseOnceTreating(work);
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
