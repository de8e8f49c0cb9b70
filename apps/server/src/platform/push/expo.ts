import { setTimeout as pause } from 'node:timers/promises';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { type Push, PUSH_TIMEOUT_MS, type PushResult, type PushSender } from './sender';

export interface ExpoSender extends PushSender<'expo'> {
  /** What Apple or Google said to each ticket. One that has no answer yet is left out. */
  receipts: (tickets: string[]) => Promise<Map<string, PushResult['outcome']>>;
}

function messageOf({
  address,
  content: { title, body, ...data },
  ttlSeconds,
}: Push<'expo'>): ExpoPushMessage {
  const pressing = ['plan', 'reminder', 'page'].includes(data.kind);
  return {
    to: address.to,
    title,
    body,
    data,
    ttl: ttlSeconds,
    // At the default priority Android waits for the phone to wake.
    priority: 'high',
    sound: 'default',
    channelId: pressing ? 'reminders' : 'messages',
    interruptionLevel: pressing ? 'time-sensitive' : 'active',
    // Gives the app a chance to fetch the new plan and cancel what was stopped.
    contentAvailable: data.kind === 'plan',
  };
}

function outcomeOf(answer: ExpoPushTicket | ExpoPushReceipt): PushResult['outcome'] {
  if (answer.status === 'ok') return 'sent';
  return answer.details?.error === 'DeviceNotRegistered' ? 'dead' : 'failed';
}

/** The library's requests have no time limit of their own. */
function inTime<Answer>(request: Promise<Answer>): Promise<Answer | null> {
  return Promise.race([request.catch(() => null), pause(PUSH_TIMEOUT_MS, null, { ref: false })]);
}

export function expoSender(accessToken?: string): ExpoSender {
  // A client to each round, so that requests that hang do not use up the next round's places.
  const client = (): Expo => new Expo({ accessToken });
  return {
    async send(pushes) {
      const expo = client();
      const batches = expo.chunkPushNotifications(pushes.map(messageOf)).map(async (batch) => {
        const tickets = await inTime(expo.sendPushNotificationsAsync(batch));
        return batch.map((_, index): PushResult => {
          const ticket = tickets?.[index];
          return ticket
            ? { outcome: outcomeOf(ticket), ticket: 'id' in ticket ? ticket.id : undefined }
            : { outcome: 'failed' };
        });
      });
      return (await Promise.all(batches)).flat();
    },
    async receipts(tickets) {
      const expo = client();
      const batches = await Promise.all(
        expo
          .chunkPushNotificationReceiptIds(tickets)
          .map((ids) => inTime(expo.getPushNotificationReceiptsAsync(ids))),
      );
      const answers = batches.flatMap((batch) => Object.entries(batch ?? {}));
      return new Map(answers.map(([ticket, receipt]) => [ticket, outcomeOf(receipt)]));
    },
  };
}
