import { randomUUID } from 'node:crypto';
import { remindedFor } from '@ivf/domain/partners/sharing';
import type { Gathering, Reminder } from '@ivf/domain/reminders/records';
import { gathered, remindersOf } from '@ivf/domain/reminders/reminders';
import { linkOf, reminderText } from '@ivf/domain/reminders/text';
import { addMinutes, DAY_MIN, earliest, type Instant } from '@ivf/domain/time/instants';
import { type RawBuilder, sql } from 'kysely';
import { anyOf, type Blanks, statement } from '../../platform/database/statements';
import type { Services } from '../../platform/feature';
import { asSystem, type Work } from '../../platform/work';
import { post, type Posting } from '../notifications/outbox';
import { readRecipients, type Recipient } from '../notifications/recipients';
import { joinedPartners } from '../partners/store';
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

interface Reader {
  to: Recipient;
  patientId: string;
  reminders: Reminder[];
}

const keyFor = (userId: string, { key }: { key: string }): string => `${userId} ${key}`;

/** Those that have fired and must not fire again, by `keyFor`. */
async function alreadyFired({ db, now }: Work, readers: Reader[]): Promise<Set<string>> {
  const theirs = anyOf(readers.map(({ to }) => to.id));
  const fired = await db
    .selectFrom('firedReminders')
    .selectAll()
    .where('userId', '=', theirs)
    .execute();
  if (fired.length === 0) return new Set();

  // A push that is still waiting must not announce a dose that has since been logged, moved or stopped.
  const standing = new Set(
    readers.flatMap(({ to, reminders }) => reminders.map((one) => keyFor(to.id, one))),
  );
  const outdated = fired.filter((one) => !standing.has(keyFor(one.userId, one)));
  const idsOf = (rows: { notificationId: string }[]): RawBuilder<string> =>
    anyOf(rows.map(({ notificationId }) => notificationId));
  const unsent = await db
    .deleteFrom('pushes')
    .where('notificationId', '=', idsOf(outdated))
    .where('ticket', 'is', null)
    .returning('notificationId')
    .execute();

  // Whatever else that push named fires anew.
  const spent = await db
    .deleteFrom('firedReminders')
    .where('userId', '=', theirs)
    .where((row) => row('until', '<=', now).or('notificationId', '=', idsOf(unsent)))
    .returning(['userId', 'key'])
    .execute();
  const done = new Set(fired.map((one) => keyFor(one.userId, one)));
  for (const one of spent) done.delete(keyFor(one.userId, one));
  return done;
}

async function fire(work: Work, patientIds: string[]): Promise<void> {
  const { db, now } = work;
  const [partners, planOf] = await Promise.all([
    joinedPartners(db, patientIds),
    readReminded(db, patientIds, now, 1),
  ]);
  const recipients = await readRecipients(db, [...patientIds, ...partners.map(({ id }) => id)]);
  const readers = recipients.map((to): Reader => {
    const partner = partners.find(({ id }) => id === to.id);
    const plan = partner ? remindedFor(planOf(partner.patientId), partner) : planOf(to.id);
    return { to, patientId: partner?.patientId ?? to.id, reminders: remindersOf(plan, to, now) };
  });

  const done = await alreadyFired(work, readers);
  const postings = readers.flatMap(({ to, reminders }) =>
    gathered(reminders.filter((one) => one.fireAt <= now && !done.has(keyFor(to.id, one)))).map(
      (gathering) => postingOf(work, to, gathering),
    ),
  );
  await post(work, postings);
  const firing = postings.flatMap(({ to, gathering, notification }) =>
    gathering.map(({ key, until }) => ({
      userId: to.id,
      key,
      until,
      notificationId: notification.id,
    })),
  );
  if (firing.length > 0) await db.insertInto('firedReminders').values(firing).execute();

  const dueAts = patientIds.map((id) =>
    earliest([
      ...readers
        .filter(({ patientId }) => patientId === id)
        .map(({ reminders }) => reminders.find(({ fireAt }) => fireAt > now)?.fireAt ?? null),
      // Only the next day or so was read.
      planOf(id).cycles.some(({ closedAs }) => !closedAs) ? addMinutes(now, DAY_MIN) : null,
    ]),
  );
  await setClocks(db, { patientIds, dueAts });
}

export const setClocks = statement(
  (db, { patientIds, dueAts }: Blanks<{ patientIds: string[]; dueAts: (Instant | null)[] }>) =>
    db
      .insertInto('reminderClocks')
      .values({
        patientId: sql`unnest(${patientIds}::uuid[])`,
        dueAt: sql`unnest(${dueAts}::timestamptz[])`,
      })
      .onConflict((conflict) =>
        conflict.column('patientId').doUpdateSet({ dueAt: sql.ref('excluded.dueAt') }),
      ),
);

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
