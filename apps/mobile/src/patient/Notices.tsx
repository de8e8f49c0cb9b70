import { medicationStopped } from '@ivf/contract/medications';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useThread } from '../chat/useThread';
import { chatWording } from '../chat/wording';
import { useQueued } from '../data/plan';
import { useConnection, useUser } from '../data/session';
import { useStuck } from '../data/useStuck';
import type { WriteKind } from '../data/writes';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useMessages, useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { useNews } from './news';
import { patientWording } from './wording';

/** Chat and questionnaires show their own refusals. */
const SHOWN_HERE: string[] = ['log', 'report', 'stock', 'site', 'callFirst'] satisfies WriteKind[];

function Unread(): ReactNode {
  const chat = useWording(chatWording);
  const go = useGo();
  const { unread } = useThread(useUser().id);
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

export function Unsent(): ReactNode {
  const words = useWording(patientWording);
  return useStuck().length > 0 && <Banner tone="amber" text={words.unsent} />;
}

/** What her clinic has told her, and what it has refused. Each stays until it is dealt with. */
export function Notices(): ReactNode {
  const say = useMessages();
  const linkTo = useLinkTo();
  const words = useWording(patientWording);
  const queued = useQueued();
  const { outbox, write, me } = useConnection();
  const news = useNews();
  const unread = news.find(({ link }) => link !== '/today');

  const closer = (onPress: () => unknown): ReactNode => (
    <Button kind="quiet" icon="close" iconOnly label={words.dismiss} onPress={onPress} />
  );
  return (
    <>
      {news.map(
        ({ id, link, body }) =>
          link === '/today' && (
            <Banner
              key={id}
              text={body}
              action={closer(() => write('dismiss', { params: { id } }))}
            />
          ),
      )}
      {unread && (
        <Banner
          text={unread.title}
          action={<Button kind="quiet" label={words.open} onPress={() => linkTo(unread.link)} />}
        />
      )}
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
      {me.role === 'patient' && <Unread />}
    </>
  );
}
