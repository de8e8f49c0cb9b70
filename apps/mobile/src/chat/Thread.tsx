import { markOf, sideOf } from '@ivf/domain/chat/conversation';
import type { Message } from '@ivf/domain/chat/records';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { hasOlder, loadOlder } from '../data/conversation';
import { useForeground } from '../data/live';
import { useConnection } from '../data/session';
import { useStuck } from '../data/useStuck';
import type { Queued } from '../data/writes';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useMessages, useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { LoadState } from '../ui/Screen';
import { Hint, Text } from '../ui/Text';
import { WhenSized } from '../ui/WhenSized';
import { Attachment } from './Attachment';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { useThread } from './useThread';
import { chatWording } from './wording';

function Outgoing({ clientId, input, outcome, fileName }: Queued<'message'>): ReactNode {
  const say = useMessages();
  const words = useWording(chatWording);
  const { outbox } = useConnection();
  const failure = outcome.state === 'failed' && outcome.problem;
  return (
    <Bubble
      ours
      body={input.body.body}
      caption={[outcome.state !== 'failed' && words.marks[outcome.state]]}
    >
      {!!fileName && <Text strong>{fileName}</Text>}
      {failure && (
        <>
          <Hint role="alert" colour="red">
            {words.notSent(say(failure.detail))}
          </Hint>
          <Button kind="quiet" label={words.remove} onPress={() => outbox.discard(clientId)} />
        </>
      )}
    </Bubble>
  );
}

/** One patient's thread, for her or for her team. It fills the height that it is given. */
export function Thread({ id }: { id: string }): ReactNode {
  const connection = useConnection();
  const side = sideOf(connection.me.role);
  const words = useWording(chatWording);
  const formats = useFormats(side === 'patient' ? 'own' : 'clinic');
  const late = useStuck();
  const { query, outgoing, unreadTo, send } = useThread(id);
  const older = useMutation({ mutationFn: () => loadOlder(connection, id) });
  const conversation = query.data;

  const inSight = [useIsFocused(), useForeground()].every(Boolean);
  useEffect(() => {
    if (!inSight || unreadTo === undefined) return;
    void connection.write('read', { body: { threads: [{ id, seq: unreadTo, read: true }] } });
  }, [connection, id, inSight, unreadTo]);

  function renderItem({ item }: { item: Message | Queued<'message'> }): ReactNode {
    if ('outcome' in item) return <Outgoing {...item} />;
    const ours = item.side === side;
    const mark = ours && conversation && words.marks[markOf(conversation, item)];
    return (
      <Bubble
        ours={ours}
        body={item.body}
        caption={[
          item.side === 'clinic' && item.senderName,
          formats.moment(item.sentAt),
          mark ?? null,
        ]}
      >
        {item.attachment && <Attachment key={item.id} {...item.attachment} />}
      </Bubble>
    );
  }

  const items = [...(conversation?.messages ?? []), ...outgoing];
  const stuck = late.some((one) => outgoing.some(({ clientId }) => clientId === one.clientId));
  return (
    <Stack grow gap="s">
      {!stuck && <LoadState query={query} />}
      <WhenSized>
        {items.length === 0 ? (
          conversation && <Text colour="muted">{words.empty}</Text>
        ) : (
          <FlashList
            data={items}
            extraData={conversation?.progress}
            keyExtractor={({ clientId }) => clientId}
            renderItem={(row) => <>{renderItem(row)}</>}
            maintainVisibleContentPosition={{
              startRenderingFromBottom: true,
              autoscrollToBottomThreshold: 0.5,
            }}
            ListHeaderComponent={
              conversation && hasOlder(conversation) ? (
                <Button
                  kind="quiet"
                  label={words.older}
                  busy={older.isPending}
                  onPress={() => older.mutate()}
                />
              ) : null
            }
            tabIndex={0}
          />
        )}
      </WhenSized>
      {stuck && <Banner tone="amber" text={words.notLeft} />}
      <Composer key={id} threadId={id} send={send} />
    </Stack>
  );
}
