import { nextRound } from '@ivf/domain/status/paging';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Services } from '../../platform/feature';
import { publicUrl } from '../../platform/settings';
import { asSystem, type Work } from '../../platform/work';
import { cancelMail, queueMail } from '../mail/queue';
import { notify } from '../notifications/notify';
import { announceStatus } from '../status/refresh';
import { cliniciansOf } from './on-call';

// A page crosses other companies' servers, so it names neither the patient nor the cause.
const TITLE = 'Urgent: a patient needs you';
const BODY = 'Open the worklist and claim the alert, or it goes to the next person.';

const topicOf = (alertId: string): string => `page ${alertId}`;

/** A mail that the relay has not taken yet must not wake anyone for what is in hand. As the system. */
export async function recallPages(
  work: Work,
  { id, paged }: { id: string; paged: string[] },
): Promise<void> {
  await Promise.all(paged.map((userId) => cancelMail(work, userId, topicOf(id))));
}

/** Sends one due page on to the next person. */
export function sendPages(services: Services): Promise<boolean> {
  return asSystem(services, async (work) => {
    const { db, now } = work;
    const alert = await db
      .selectFrom('alerts')
      .select(['id', 'clinicId', 'patientId', 'paged', 'pagedNames'])
      .where('pageDueAt', '<=', now)
      .orderBy('pageDueAt')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!alert) return false;

    const { to, nextAt } = nextRound(await cliniciansOf(db, alert.clinicId), alert.paged, now);
    const fresh = to.filter(({ id }) => !alert.paged.includes(id));
    await db
      .updateTable('alerts')
      .set({
        pageDueAt: nextAt,
        paged: [...alert.paged, ...fresh.map(({ id }) => id)],
        pagedNames: [...alert.pagedNames, ...fresh.map(({ displayName }) => displayName)],
      })
      .where('id', '=', alert.id)
      .execute();

    const mail = {
      topic: topicOf(alert.id),
      subject: TITLE,
      text: `${BODY}\n\n${publicUrl(services.settings)}/worklist\n`,
      expiresAt: addMinutes(now, DAY_MIN),
    };
    const userIds = to.map(({ id }) => id);
    notify(work, userIds, { kind: 'page', text: { title: TITLE, body: BODY }, link: '/worklist' });
    await Promise.all(userIds.map((userId) => queueMail(work, { ...mail, userId })));
    announceStatus(work, alert);
    return true;
  });
}
