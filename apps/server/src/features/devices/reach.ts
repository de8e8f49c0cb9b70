import type { DeviceState } from '@ivf/domain/reminders/reach';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import type { Given } from '../../platform/database/statements';

export function selectDeviceStates(
  db: Db,
  patientId: Given<string>,
  clinicRevision: Given<number>,
): Rows<DeviceState> {
  const current = sql<boolean>`coalesce(epoch = (select id from epoch) and revision >= ${clinicRevision}, false)`;
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['exact', 'armedUntil', 'seenAt', current.as('current')])
    .select(sql<boolean>`permission = 'granted' and push_enabled`.as('allowed'))
    .select(sql<boolean>`push is not null`.as('takesPush'))
    .where('userId', '=', patientId);
}
