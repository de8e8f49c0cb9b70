import { listSessions, revokeSession } from '@ivf/contract/security';
import { addMinutes } from '@ivf/domain/time/instants';
import { handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { endSession, SESSION_IDLE_MIN } from '../accounts/sessions';

const LISTED = 200;

export const sessionRoutes = [
  handle(listSessions, ({ db, now, caller, privileged }) =>
    privileged(async () => {
      const sessions = await db
        .selectFrom('sessions')
        .select(['id', 'device', 'createdAt as signedInAt', 'rotatedAt as lastSeenAt'])
        .where('userId', '=', caller.userId)
        .where('rotatedAt', '>', addMinutes(now, -SESSION_IDLE_MIN))
        .orderBy('rotatedAt', 'desc')
        .limit(LISTED)
        .execute();
      const items = sessions.map((one) => ({ ...one, current: one.id === caller.sessionId }));
      return { items, next: null };
    }),
  ),

  handle(revokeSession, (work, { params }) =>
    work.privileged(async () => {
      const { id } = await work.db
        .selectFrom('sessions')
        .select('id')
        .where((row) => row.and({ id: params.id, userId: work.caller.userId }))
        .executeTakeFirstOrThrow(missing);
      await endSession(work, id);
      return undefined;
    }),
  ),
];
