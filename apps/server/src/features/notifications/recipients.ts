import type { PushAddress } from '@ivf/contract/devices';
import type { Preferences } from '@ivf/domain/people';
import type { Reader } from '@ivf/domain/reminders/text';
import type { Db } from '../../platform/database/database';

/** Someone to notify: how she reads, and where she can be pushed to. */
export interface Recipient extends Preferences, Reader {
  id: string;
  clinicId: string;
  devices: { sessionId: string; service: PushAddress['service']; armed: string[] }[];
}

/** Her zone and locale are those of the device that was heard from last, or else the clinic's. */
export async function readRecipients(db: Db, userIds: string[]): Promise<Recipient[]> {
  const [users, devices] = await Promise.all([
    db
      .selectFrom('users')
      .innerJoin('clinics', 'clinics.id', 'users.clinicId')
      .selectAll('users')
      .select('timezone')
      .where('users.id', 'in', userIds)
      .execute(),
    db
      .selectFrom('devices')
      .selectAll()
      .where('userId', 'in', userIds)
      .orderBy('seenAt', 'desc')
      .execute(),
  ]);
  return users.map((user) => {
    const hers = devices.filter(({ userId }) => userId === user.id);
    return {
      ...user,
      zone: hers[0]?.zone ?? user.timezone,
      locale: hers.find(({ locale }) => locale.startsWith(user.language))?.locale ?? user.language,
      devices: hers.flatMap(({ sessionId, push, armed }) =>
        push ? { sessionId, service: push.service, armed } : [],
      ),
    };
  });
}
