import { listNotifications } from '@ivf/contract/notifications';
import { isStaff } from '@ivf/domain/people';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useList } from '../../data/queries';
import { useUser } from '../../data/session';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Line, Section, Stack } from '../../ui/layout';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { remindersWording } from './wording';

export function NotificationsScreen(): ReactNode {
  const words = useWording(remindersWording);
  const list = useList(listNotifications, { query: {} });
  const open = useLinkTo();
  const formats = useFormats(isStaff(useUser().role) ? 'clinic' : 'own');
  return (
    <Screen title={words.notifications} onBack={useBack()} onRefresh={list.refetch}>
      <LoadState query={list} />
      <Section>
        {list.data?.length === 0 && <Empty text={words.noNotifications} />}
        {list.data?.map(({ id, title, body, link, createdAt }) => (
          <Line key={id} onPress={() => open(link)}>
            <Stack gap="none" grow>
              <Text strong>{title}</Text>
              {body !== title && <Text>{body}</Text>}
              <Hint>{formats.moment(createdAt)}</Hint>
            </Stack>
          </Line>
        ))}
      </Section>
      {list.hasNextPage && (
        <Button label={words.more} busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
    </Screen>
  );
}
