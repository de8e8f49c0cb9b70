import { medicationStopped } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useThread } from '../chat/useThread';
import { chatWording } from '../chat/wording';
import { useQueued } from '../data/plan';
import { useList } from '../data/queries';
import { useConnection, useUser } from '../data/session';
import { useStuck } from '../data/useStuck';
import { ofKind, type WriteKind } from '../data/writes';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useMessages, useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { ReminderBanner } from './ReminderBanner';
import { patientWording } from './wording';

/** Chat and questionnaires show their own refusals. */
const SHOWN_HERE: string[] = ['log', 'report', 'stock', 'site', 'callFirst'] satisfies WriteKind[];

function Unread(): ReactNode {
  const [chat, go, { unread }] = [useWording(chatWording), useGo(), useThread(useUser().id)];
  const open = (
    <Button
      kind="quiet"
      label={chat.chat}
      spoken={`${chat.chat}, ${chat.unread(unread)}`}
      onPress={() => go.navigate('Tabs', { screen: 'Chat' })}
    />
  );
  return unread > 0 && <Banner text={chat.unread(unread)} action={open} />;
}

/** What her clinic has told her, and logs that have not arrived. Each stays until it is dealt with. */
export function Notices(): ReactNode {
  const [say, linkTo] = [useMessages(), useLinkTo()];
  const [words, queued, stuck, { outbox, write, me }] = [
    useWording(patientWording),
    useQueued(),
    useStuck(),
    useConnection(),
  ];
  const notices = useList(listNotifications, { query: { pinned: 'true' } }).data ?? [];
  const dismissed = ofKind(queued, 'dismiss').map(({ input }) => input.params.id);
  const pinned = notices.filter(({ id }) => !dismissed.includes(id));
  const news = pinned.filter((one) => pinned.find(({ body }) => body === one.body) === one);

  const closer = (onPress: () => unknown): ReactNode => (
    <Button kind="quiet" icon="close" iconOnly label={words.dismiss} onPress={onPress} />
  );
  return (
    <>
      {news.map((notice) => {
        const twins = pinned.filter(({ body }) => body === notice.body);
        const dismiss = (): void => {
          for (const { id } of twins) void write('dismiss', { params: { id } });
        };
        const open = (): void => {
          dismiss();
          linkTo(notice.link);
        };
        return notice.link === '/today' ? (
          <Banner key={notice.id} text={notice.body} action={closer(dismiss)} />
        ) : (
          <Banner
            key={notice.id}
            text={notice.title}
            action={<Button kind="quiet" label={words.open} onPress={open} />}
          />
        );
      })}
      {queued.map(
        ({ clientId, kind, outcome }) =>
          SHOWN_HERE.includes(kind) &&
          outcome.state === 'failed' && (
            <Banner
              key={clientId}
              tone="amber"
              text={
                outcome.problem.code === medicationStopped.code
                  ? words.afterStop
                  : words[kind === 'log' ? 'refused' : 'entryRefused'](say(outcome.problem.detail))
              }
              action={closer(() => outbox.discard(clientId))}
            />
          ),
      )}
      <ReminderBanner />
      {me.role === 'patient' && <Unread />}
      {stuck.length > 0 && <Banner tone="amber" text={words.unsent} />}
    </>
  );
}
