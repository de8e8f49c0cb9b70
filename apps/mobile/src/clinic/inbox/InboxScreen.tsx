import { listThreads, sendReceipts, type Thread } from '@ivf/contract/chat';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';
import { useApi, useList } from '../../data/queries';
import { useGo } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { Line, Row, Stack } from '../../ui/layout';
import { Badge } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useColours, useWidth } from '../../ui/theme';
import { useSteadyRows } from '../useSteadyRows';
import { useOpenPatient } from '../WithPatient';
import { PatientThread } from './PatientThread';

/** How many threads wait to be read, of the first page. Loading it tells patients that theirs arrived. */
export function useWaitingThreads(): number {
  const api = useApi();
  const { data } = useList(listThreads, { query: {} });
  useEffect(() => {
    const threads = (data ?? [])
      .filter((one) => one.unreadCount > 0 && one.deliveredSeq < one.lastSeq)
      .slice(0, 200)
      .map(({ id, lastSeq }) => ({ id, seq: lastSeq, read: false }));
    if (threads.length > 0) api(sendReceipts, { body: { threads } }).catch(() => undefined);
  }, [api, data]);
  return data?.filter(({ unreadCount }) => unreadCount > 0).length ?? 0;
}

function ThreadRow({
  thread,
  ...line
}: {
  thread: Thread;
  selected: boolean;
  onPress: () => void;
}): ReactNode {
  const formats = useFormats();
  const { displayName, unreadCount, lastMessage, lastMessageAt, lastReplyBy } = thread;
  const replied = lastMessage?.side === 'clinic' ? 'Replied by' : 'Last reply by';
  return (
    <Stack style={{ paddingBottom: 1 }}>
      <Line {...line}>
        <Stack gap="none" grow>
          <Row style={{ justifyContent: 'space-between' }}>
            <Text strong>{displayName}</Text>
            {unreadCount > 0 && <Badge tone="accent" word={`${unreadCount} unread`} />}
          </Row>
          <Text size="small" strong={unreadCount > 0} numberOfLines={1}>
            {lastMessage?.preview ?? 'No messages yet'}
          </Text>
          {lastMessageAt && (
            <Hint>{`${formats.moment(lastMessageAt)} · ${lastReplyBy ? `${replied} ${lastReplyBy}` : 'No reply yet'}`}</Hint>
          )}
        </Stack>
      </Line>
    </Stack>
  );
}

export function InboxScreen(): ReactNode {
  const list = useList(listThreads, { query: {} });
  const go = useGo();
  const colours = useColours();
  const beside = useWidth() === 'desktop';
  const [chosen, choose] = useOpenPatient();
  const [threads, pointing] = useSteadyRows(list.data);
  const openId = beside ? chosen : null;
  return (
    <Row grow gap="none" style={{ alignItems: 'stretch' }}>
      <Stack grow {...pointing}>
        <Screen title="Inbox" wide fixed>
          <LoadState query={list} />
          <FlashList
            data={threads}
            extraData={openId}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ThreadRow
                thread={item}
                selected={item.id === openId}
                onPress={() => (beside ? choose(item.id) : go.navigate('Thread', { id: item.id }))}
              />
            )}
            ListEmptyComponent={
              list.isSuccess ? <Empty text="No patients yet. A manager invites them." /> : null
            }
            onEndReached={() => void (list.hasNextPage && list.fetchNextPage())}
            refreshing={false}
            onRefresh={() => void list.refetch()}
          />
        </Screen>
      </Stack>
      {openId !== null && (
        <Stack style={{ flex: 1.6, borderLeftWidth: 1, borderColor: colours.hairline }}>
          <PatientThread key={openId} id={openId} onBack={() => choose(null)} />
        </Stack>
      )}
    </Row>
  );
}
