import { getThread, sendReceipts } from '@ivf/contract/chat';
import { merged, receivedAfter, sideOf } from '@ivf/domain/chat/conversation';
import type { Conversation } from '@ivf/domain/chat/records';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { freshnessOf } from './cache';
import type { Connection } from './connection';

const PAGE = 200;
const NEWEST = 2 ** 31 - 1;
/** A patient's device fetches this much of her thread unasked, to read offline. */
const KEPT = 1000;

const keyOf = (id: string): string[] => [getThread.path, id];

export function hasOlder({ messages }: Conversation): boolean {
  return (messages[0]?.seq ?? 1) > 1;
}

async function before({ api }: Connection, id: string, held?: Conversation): Promise<Conversation> {
  const query = { before: held?.messages[0]?.seq ?? NEWEST, limit: PAGE };
  const { items, epoch, progress } = await api(getThread, { params: { id }, query });
  return { epoch, progress, messages: merged(held?.messages ?? [], items) };
}

/** Asks for what follows the last message held, so a frame that was missed leaves no gap. */
async function caughtUp(
  connection: Connection,
  id: string,
  held?: Conversation,
): Promise<Conversation> {
  if (!held) return before(connection, id);
  const query = { after: held.messages.at(-1)?.seq ?? 0, limit: PAGE };
  const { items, next, epoch, progress } = await connection.api(getThread, {
    params: { id },
    query,
  });
  if (epoch !== held.epoch) return before(connection, id);
  const sofar = { epoch, progress, messages: merged(held.messages, items) };
  return next === null ? sofar : caughtUp(connection, id, sofar);
}

export function conversationQuery(
  connection: Connection,
  id: string,
): UseQueryOptions<Conversation> {
  const { api, queries, me } = connection;
  const side = sideOf(me.role);
  const held = (): Conversation | undefined => queries.getQueryData<Conversation>(keyOf(id));
  return queryOptions<Conversation>({
    queryKey: keyOf(id),
    meta: freshnessOf(getThread),
    async queryFn() {
      let fresh = await caughtUp(connection, id, held());
      while (side === 'patient' && hasOlder(fresh) && fresh.messages.length < KEPT) {
        fresh = await before(connection, id, fresh);
      }
      const latest = receivedAfter(fresh, side, fresh.progress[side].deliveredSeq).at(-1);
      if (latest) {
        api(sendReceipts, { body: { threads: [{ id, seq: latest.seq, read: false }] } }).catch(
          () => undefined,
        );
      }
      // An older page may have been loaded meanwhile.
      const now = held();
      return now?.epoch === fresh.epoch
        ? { ...fresh, messages: merged(now.messages, fresh.messages) }
        : fresh;
    },
  });
}

export async function loadOlder(connection: Connection, id: string): Promise<void> {
  const { queries } = connection;
  const older = await before(connection, id, queries.getQueryData(keyOf(id)));
  queries.setQueryData<Conversation>(keyOf(id), (now) =>
    now?.epoch === older.epoch ? { ...now, messages: merged(now.messages, older.messages) } : now,
  );
}
