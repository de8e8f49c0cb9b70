import { setTimeout as pause } from 'node:timers/promises';
import type { PushAddress } from '@ivf/contract/devices';
import { addMinutes, DAY_MIN, type Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Services } from '../../platform/feature';
import type { Push, PushContent, PushResult, PushSender } from '../../platform/push/sender';

/** Expo takes 600 messages a second. */
const BATCH = 600;
const RETRY_MIN = 5;
const RECEIPT_MIN = 15;

interface Claimed {
  id: number;
  sessionId: string;
  push: PushAddress | null;
  content: PushContent;
  expiresAt: Instant;
  ticket: string | null;
}

/** Moving `dueAt` both claims a push for this node and sets its next try, so no transaction waits on a service. */
function claim(
  { database: { root }, clock }: Services,
  service: PushAddress['service'],
  ticketed: boolean,
): Promise<Claimed[]> {
  const due = root
    .selectFrom('pushes')
    .select('id')
    .where('service', '=', service)
    .where('dueAt', '<=', clock())
    .where('ticket', ticketed ? 'is not' : 'is', null)
    .orderBy('dueAt')
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  return root
    .with(
      (name) => name('due').materialized(),
      () => due,
    )
    .updateTable('pushes')
    .from(['due', 'devices'])
    .set({ dueAt: addMinutes(clock(), RETRY_MIN) })
    .whereRef('pushes.id', '=', 'due.id')
    .whereRef('devices.sessionId', '=', 'pushes.sessionId')
    .returning(['pushes.id', 'pushes.sessionId', 'push', 'content', 'expiresAt', 'ticket'])
    .execute();
}

async function drop({ database }: Services, pushes: Claimed[]): Promise<void> {
  if (pushes.length === 0) return;
  await database.root
    .deleteFrom('pushes')
    .where(
      'id',
      'in',
      pushes.map(({ id }) => id),
    )
    .execute();
}

async function forgetAddresses(services: Services, dead: Claimed[]): Promise<void> {
  for (const { sessionId, push } of dead) {
    await services.database.root
      .updateTable('devices')
      .set({ push: null })
      .where('sessionId', '=', sessionId)
      .where(sql`push->>'to'`, '=', push?.to)
      .execute();
  }
  await drop(services, dead);
}

async function deliver<Service extends PushAddress['service']>(
  services: Services,
  service: Service,
  sender: PushSender<Service>,
): Promise<boolean> {
  const claimed = await claim(services, service, false);
  const now = services.clock();
  const live = claimed.filter(
    ({ push, expiresAt }) => push?.service === service && now < expiresAt,
  );
  await drop(
    services,
    claimed.filter((one) => !live.includes(one)),
  );
  const pushes = live.map(({ push, content, expiresAt }) => ({
    address: push,
    content,
    ttlSeconds: Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / 1000),
  }));
  const full = claimed.length === BATCH;
  const [results] = await Promise.all([
    sender.send(pushes as Push<Service>[]),
    full && pause(1000),
  ]);

  const where = (test: (result: PushResult) => boolean): Claimed[] =>
    live.filter((_, index) => results[index] && test(results[index]));
  const tickets = live.flatMap(({ id }, index) =>
    results[index]?.ticket ? { id, ticket: results[index].ticket } : [],
  );
  if (tickets.length > 0) {
    await sql`
      update pushes set ticket = given.ticket, due_at = ${addMinutes(now, RECEIPT_MIN)}
      from json_to_recordset(${JSON.stringify(tickets)}::text::json) as given (id bigint, ticket text)
      where pushes.id = given.id`.execute(services.database.root);
  }
  await drop(
    services,
    where(({ outcome, ticket }) => outcome === 'sent' && !ticket),
  );
  await forgetAddresses(
    services,
    where(({ outcome }) => outcome === 'dead'),
  );
  const failed = where(({ outcome }) => outcome === 'failed').length;
  if (failed > 0) services.log.warn({ service, failed }, 'pushes not sent');
  return full;
}

// A sweep for each service, so that one that hangs does not hold up the other.
export function sendExpoPushes(services: Services): Promise<boolean> {
  return deliver(services, 'expo', services.push.expo);
}

export function sendWebPushes(services: Services): Promise<boolean> {
  return deliver(services, 'web', services.push.web);
}

/** A ticket says only that Expo took the push. Apple's or Google's answer comes later, and is kept for a day. */
export async function readExpoReceipts(services: Services): Promise<boolean> {
  const claimed = await claim(services, 'expo', true);
  const receipts = await services.push.expo.receipts(claimed.map(({ ticket }) => ticket ?? ''));
  const answered = (outcome?: PushResult['outcome']): Claimed[] =>
    claimed.filter(({ ticket }) => receipts.get(ticket ?? '') === outcome);
  const lapsed = answered().filter(
    ({ expiresAt }) => addMinutes(expiresAt, DAY_MIN) < services.clock(),
  );
  await drop(services, [...answered('sent'), ...lapsed]);
  await forgetAddresses(services, answered('dead'));
  const failed = answered('failed').map(({ id }) => id);
  if (failed.length > 0)
    await services.database.root
      .updateTable('pushes')
      .set({ ticket: null })
      .where('id', 'in', failed)
      .execute();
  return claimed.length === BATCH;
}
