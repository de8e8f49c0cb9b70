import { listNotifications } from '@ivf/contract/notifications';
import { getMe } from '@ivf/contract/auth';
import { discreetText, isPressing } from '@ivf/domain/notices/records';
import { addMinutes } from '@ivf/domain/time/instants';
import { QueryObserver } from '@tanstack/react-query';
import { routeQuery } from '../cache';
import type { Connection } from '../connection';
import type { Me } from '../held-session';
import { keyOf } from '../storage';

const LATEST = 10;
const FRESH_MIN = 2;

/** Shows the server's notices as the system's own, unless a phone has had them by push. A browser shows one of each id. Returns the stop. */
export function announceNotices({ me, device, api, queries, reminders }: Connection): () => void {
  const { storage, notifier } = device;
  const key = keyOf(me.id, 'announced');
  const latest = new QueryObserver(
    queries,
    routeQuery(api, listNotifications, { query: { limit: LATEST } }),
  );

  return latest.subscribe(({ data, isFetching }) => {
    if (!data || isFetching) return;
    void storage.exclusive(key, async () => {
      const known = (await storage.get(key)) as string[] | undefined;
      await storage.set(
        key,
        data.items.map(({ id }) => id),
      );
      if (
        !known ||
        (notifier.scheduler && reminders.takesPush()) ||
        reminders.standing.getState()?.permission !== 'granted'
      )
        return;
      const { hideNames, language, pushEnabled } = queries.getQueryData<Me>([getMe.path, {}]) ?? me;
      for (const notice of data.items.filter(({ id }) => !known.includes(id)).reverse()) {
        // A phone raises its own reminders, and one that waited for the app to open is stale.
        const stale = notice.createdAt < addMinutes(device.now(), -FRESH_MIN);
        if (
          notice.kind === 'reminder'
            ? notifier.scheduler || stale
            : !pushEnabled && !isPressing(notice.kind)
        )
          continue;
        await notifier.show({ ...notice, ...(hideNames && discreetText[language][notice.kind]) });
      }
    });
  });
}
