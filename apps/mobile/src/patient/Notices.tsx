import { medicationStopped } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import type { ReactNode } from 'react';
import { useThread } from '../chat/useThread';
import { chatWording } from '../chat/wording';
import { useLive } from '../data/live';
import { useQueued } from '../data/plan';
import { useList } from '../data/queries';
import { useConnection } from '../data/session';
import { isUnsent, ofKind } from '../data/writes';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useMessages, useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { ReminderBanner } from './ReminderBanner';
import { patientWording } from './wording';

/** What her clinic has told her, and logs that have not arrived. Each stays until it is dealt with. */
export function Notices({ offline }: { offline: boolean }): ReactNode {
  const say = useMessages();
  const [words, queued, live, { outbox, write, me }] = [
    useWording(patientWording),
    useQueued(),
    useLive(),
    useConnection(),
  ];
  const notices = useList(listNotifications, { query: { pinned: 'true' } }).data ?? [];
  const dismissed = ofKind(queued, 'dismiss').map(({ input }) => input.params.id);
  const [chat, go, { unread }] = [useWording(chatWording), useGo(), useThread(me.id)];
  const closer = (onPress: () => unknown): ReactNode => (
    <Button kind="quiet" icon="close" iconOnly label={words.dismiss} onPress={onPress} />
  );
  return (
    <>
      {notices
        .filter(({ id }) => !dismissed.includes(id))
        .map(({ id, body }) => (
          <Banner
            key={id}
            text={body}
            action={closer(() => write('dismiss', { params: { id } }))}
          />
        ))}
      {ofKind(queued, 'log').map(
        ({ clientId, outcome }) =>
          outcome.state === 'failed' && (
            <Banner
              key={clientId}
              tone="amber"
              text={
                outcome.problem.code === medicationStopped.code
                  ? words.afterStop
                  : words.refused(say(outcome.problem.detail))
              }
              action={closer(() => outbox.discard(clientId))}
            />
          ),
      )}
      <ReminderBanner />
      {unread > 0 && (
        <Banner
          text={chat.unread(unread)}
          action={
            <Button
              kind="quiet"
              label={chat.chat}
              spoken={chat.unread(unread)}
              onPress={() => go.navigate('Tabs', { screen: 'Chat' })}
            />
          }
        />
      )}
      {(offline || !live) && queued.some(isUnsent) && <Banner tone="amber" text={words.unsent} />}
    </>
  );
}
