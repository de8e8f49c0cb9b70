import { randomUUID } from 'node:crypto';
import type { Gathering } from '@ivf/domain/reminders/records';
import { gathered, remindersOf } from '@ivf/domain/reminders/reminders';
import { linkOf, reminderText } from '@ivf/domain/reminders/text';
import { addMinutes, DAY_MIN, earliest } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Services } from '../../platform/feature';
import { asSystem, type Work } from '../../platform/work';
import { post, type Posting } from '../notifications/outbox';
import { type Recipient, readRecipients } from '../notifications/recipients';
import { readReminded } from './reading';

const BATCH = 50;

function postingOf(
  { now }: Work,
  to: Recipient,
  gathering: Gathering,
): Posting & { gathering: Gathering } {
  return {
    to,
    gathering,
    notification: {
      id: randomUUID(),
      kind: 'reminder',
      link: linkOf(gathering),
      pinned: false,
      ...reminderText(gathering, to),
    },
    devices: to.devices.filter(({ armed }) => gathering.some(({ key }) => !armed.includes(key))),
    dueAt: now,
    expiresAt: earliest(gathering.map(({ until }) => until)) ?? now,
  };
}

async function fire(work: Work, patientIds: string[]): Promise<void> {
  const { db, now } = work;
  const [recipients, planOf, fired] = await Promise.all([
    readRecipients(db, patientIds),
    readReminded(db, patientIds, now, 1),
    db.selectFrom('firedReminders').selectAll().where('patientId', 'in', patientIds).execute(),
  ]);
  const patients = recipients.map((to) => ({
    to,
    plan: planOf(to.id),
    reminders: remindersOf(planOf(to.id), to, now),
  }));

  // A push that is still waiting must not announce a dose that has since been logged, moved or stopped.
  const standing = new Set(patients.flatMap(({ reminders }) => reminders.map(({ key }) => key)));
  const outdated = fired
    .filter(({ key }) => !standing.has(key))
    .map(({ notificationId }) => notificationId);
  const unsent =
    outdated.length === 0
      ? []
      : await db
          .deleteFrom('pushes')
          .where('notificationId', 'in', outdated)
          .where('ticket', 'is', null)
          .returning('notificationId')
          .execute();
  // Whatever else that push named fires anew.
  const spent = fired.filter(
    ({ until, notificationId }) =>
      until <= now || unsent.some((push) => push.notificationId === notificationId),
  );
  if (spent.length > 0) {
    await db
      .deleteFrom('firedReminders')
      .where('patientId', 'in', patientIds)
      .where(
        'key',
        'in',
        spent.map(({ key }) => key),
      )
      .execute();
  }

  const done = new Set(fired.filter((one) => !spent.includes(one)).map(({ key }) => key));
  const postings = patients.flatMap(({ to, reminders }) =>
    gathered(reminders.filter(({ key, fireAt }) => fireAt <= now && !done.has(key))).map(
      (gathering) => postingOf(work, to, gathering),
    ),
  );
  await post(work, postings);
  const firing = postings.flatMap(({ to, gathering, notification }) =>
    gathering.map(({ key, until }) => ({
      patientId: to.id,
      key,
      until,
      notificationId: notification.id,
    })),
  );
  if (firing.length > 0) await db.insertInto('firedReminders').values(firing).execute();

  const clocks = patients.map(({ to, plan, reminders }) => ({
    patientId: to.id,
    dueAt: earliest([
      reminders.find(({ fireAt }) => fireAt > now)?.fireAt ?? null,
      // Only the next day or so was read.
      plan.cycles.some(({ closedAs }) => !closedAs) ? addMinutes(now, DAY_MIN) : null,
    ]),
  }));
  await setClocks(work, clocks);
}

export async function setClocks(
  { db }: Work,
  clocks: { patientId: string; dueAt: string | null }[],
): Promise<void> {
  await db
    .insertInto('reminderClocks')
    .values(clocks)
    .onConflict((conflict) =>
      conflict.column('patientId').doUpdateSet({ dueAt: sql.ref('excluded.dueAt') }),
    )
    .execute();
}

export function fireReminders(services: Services): Promise<boolean> {
  return asSystem(services, async (work) => {
    const due = await work.db
      .selectFrom('reminderClocks')
      .select('patientId')
      .where('dueAt', '<=', work.now)
      .orderBy('dueAt')
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    if (due.length > 0)
      await fire(
        work,
        due.map(({ patientId }) => patientId),
      );
    return due.length === BATCH;
  });
}
