import type { Zone } from '@ivf/domain/time/zones';
import type { CallerWork } from '../../platform/work';

export async function clinicZone({ db, caller }: CallerWork): Promise<Zone> {
  const { timezone } = await db
    .selectFrom('clinics')
    .select('timezone')
    .where('id', '=', caller.clinicId)
    .executeTakeFirstOrThrow();
  return timezone;
}
