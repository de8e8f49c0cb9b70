import type { DeviceState } from '@ivf/domain/reminders/reach';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { PatientRow } from '../../platform/work';

export function readDeviceStates(db: Db, { id, clinicRevision }: PatientRow): Promise<(DeviceState & { pushEnabled: boolean })[]> {
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['permission', 'exact', 'armedUntil', 'seenAt', 'pushEnabled'])
    .select(sql<boolean>`push is not null and push_enabled`.as('takesPush'))
    .select(sql<boolean>`coalesce(epoch = (select id from epoch) and revision >= ${clinicRevision}, false)`.as('current'))
    .where('userId', '=', id)
    .execute();
}
