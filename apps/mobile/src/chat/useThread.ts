import type { FileData } from '@ivf/contract/files';
import { receivedAfter, sideOf } from '@ivf/domain/chat/conversation';
import type { Conversation } from '@ivf/domain/chat/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { conversationQuery } from '../data/conversation';
import { useQueued } from '../data/plan';
import { useConnection } from '../data/session';
import { ofKind, type Queued } from '../data/writes';

interface ThreadState {
  query: UseQueryResult<Conversation>;
  /** Written here, and not yet among the thread's messages. */
  outgoing: Queued<'message'>[];
  unread: number;
  /** The `seq` of the last unread message, if there is one. */
  unreadTo: number | undefined;
  send: (body: string, file?: FileData) => Promise<void>;
}

export function useThread(id: string): ThreadState {
  const connection = useConnection();
  const queued = useQueued();
  const query = useQuery(conversationQuery(connection, id));
  const side = sideOf(connection.me.role);
  const { data } = query;

  const read = ofKind(queued, 'read')
    .filter(({ outcome }) => outcome.state !== 'failed')
    .flatMap(({ input }) => input.body.threads);
  const readSeq = Math.max(
    data?.progress[side].readSeq ?? 0,
    ...read.filter((one) => one.id === id).map(({ seq }) => seq),
  );
  const unread = data ? receivedAfter(data, side, readSeq) : [];
  const outgoing = ofKind(queued, 'message').filter(
    ({ input, clientId }) =>
      input.params.id === id && !data?.messages.findLast((one) => one.clientId === clientId),
  );
  return {
    query,
    outgoing,
    unread: unread.length,
    unreadTo: unread.at(-1)?.seq,
    send: (body, file) =>
      connection.write(
        'message',
        { params: { id }, body: { clientId: connection.device.randomId(), body } },
        file,
      ),
  };
}
