import { getPushKey, reportDevice } from '@ivf/contract/devices';
import { isStaff } from '@ivf/domain/people';
import { sql } from 'kysely';
import { type Feature, handle } from '../../platform/feature';
import { isPublicHttps } from '../../platform/push/web';
import { invalidField } from '../../platform/refusal';
import { patientOf } from '../../platform/tokens';
import { deviceSchema } from './tables';

export const devices: Feature = {
  migrations: [deviceSchema],
  routes: [
    handle(getPushKey, (_work, _input, { push }) => Promise.resolve({ key: push.web.publicKey })),

    handle(reportDevice, async (work, { body: { push, ...report } }) => {
      const {
        db,
        now,
        caller: { sessionId, userId, clinicId, role },
      } = work;
      if (push?.service === 'web' && !isPublicHttps(push.to)) {
        throw invalidField('push.to', 'Give the public https address of a push service');
      }
      if (!isStaff(role)) await work.changeRecord(patientOf(work.caller));
      const row = { ...report, push: push && JSON.stringify(push), seenAt: now };
      await work.privileged(async () => {
        // A push address belongs to one session, so whoever had this phone before hears no more on it.
        if (push) {
          await db
            .updateTable('devices')
            .set({ push: null })
            .where(sql`push->>'to'`, '=', push.to)
            .where('sessionId', '<>', sessionId)
            .execute();
        }
        await db
          .insertInto('devices')
          .values({ sessionId, userId, clinicId, ...row })
          .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(row))
          .execute();
      });
      if (isStaff(role)) work.announce({ staffOf: clinicId }, { type: 'on-call.changed' });
      return undefined;
    }),
  ],
};
