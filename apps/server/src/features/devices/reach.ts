import type { DeviceState } from '@ivf/domain/reminders/reach';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { PatientRow } from '../../platform/work';

export function readDeviceStates(
  db: Db,
  { id, clinicRevision }: PatientRow,
): Promise<DeviceState[]> {
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['exact', 'armedUntil', 'seenAt'])
    .select(sql<boolean>`permission = 'granted' and push_enabled`.as('allowed'))
    .select(sql<boolean>`push is not null`.as('takesPush'))
    .select(
      sql<boolean>`coalesce(epoch = (select id from epoch) and revision >= ${clinicRevision}, false)`.as(
        'current',
      ),
    )
    .where('userId', '=', id)
    .execute();
}
