import { listDataRequests } from '@ivf/contract/privacy';
import { type ReactNode, useState } from 'react';
import { useList } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Badge } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { ASKED, RequestSheet } from './RequestSheet';

export function DataRequestsScreen(): ReactNode {
  const list = useList(listDataRequests, { query: {} });
  const formats = useFormats();
  const [openId, setOpenId] = useState<string>();
  const open = list.data?.find(({ patientId }) => patientId === openId);
  return (
    <Screen title="Data requests" onBack={useBack()} onRefresh={list.refetch}>
      <LoadState query={list} />
      <Section>
        {list.data?.length === 0 && (
          <Empty text="None is waiting. A patient withdraws consent or asks for deletion from her Profile." />
        )}
        {list.data?.map(({ patientId, displayName, kind, requestedAt, inTreatment }) => (
          <LinkLine
            key={patientId}
            title={displayName}
            about={`${ASKED[kind]} · ${formats.moment(requestedAt)}`}
            onPress={() => setOpenId(patientId)}
          >
            {inTreatment && <Badge tone="amber" word="Open cycle" />}
          </LinkLine>
        ))}
      </Section>
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
      {open && <RequestSheet request={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
