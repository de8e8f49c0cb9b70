import { listNotifications } from '@ivf/contract/notifications';
import type { ReplyOf } from '@ivf/contract/route';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useQueued } from '../data/plan';
import { useList } from '../data/queries';
import { useConnection } from '../data/session';
import { ofKind } from '../data/writes';

type Notice = ReplyOf<typeof listNotifications>['items'][number];

/** The notices that stay on Today until she has dismissed or read them. */
export function useNews(): Notice[] {
  const pinned = useList(listNotifications, { query: { pinned: 'true' } }).data ?? [];
  const dismissed = ofKind(useQueued(), 'dismiss').map(({ input }) => input.params.id);
  return pinned.filter(({ id }) => !dismissed.includes(id));
}

/** For the screen that such a notice leads to, however she came to it. */
export function useReadNews(link: string): void {
  const { write } = useConnection();
  const focused = useIsFocused();
  const id = useNews().find((notice) => notice.link === link)?.id;
  useEffect(() => {
    if (id && focused) void write('dismiss', { params: { id } });
  }, [id, focused, write]);
}
