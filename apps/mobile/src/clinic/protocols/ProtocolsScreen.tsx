import { listProtocols } from '@ivf/contract/protocols';
import { isClinician } from '@ivf/domain/people';
import type { Protocol } from '@ivf/domain/protocols/records';
import type { ReactNode } from 'react';
import { useList } from '../../data/queries';
import { useUser } from '../../data/session';
import { useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Badge } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';

function Approval({ approvedAt, isSample }: Protocol): ReactNode {
  return approvedAt ? (
    <Badge tone="green" word="Approved" />
  ) : (
    <Badge tone="amber" word={isSample ? 'Sample' : 'Draft'} />
  );
}

export function ProtocolsScreen(): ReactNode {
  const go = useGo();
  const list = useList(listProtocols, { query: {} });
  const add = isClinician(useUser().role) && (
    <Button
      icon="add"
      label="New"
      spoken="New protocol"
      onPress={() => go.navigate('Protocol', { id: 'new' })}
    />
  );
  return (
    <Screen title="Protocols" onBack={useBack()} onRefresh={list.refetch} action={add}>
      <Hint>A doctor approves a sample or a draft before it can be used for a patient.</Hint>
      <LoadState query={list} />
      <Section>
        {list.data?.length === 0 && <Empty text="No protocols. A nurse or doctor can write one." />}
        {list.data?.map((protocol) => (
          <LinkLine
            key={protocol.id}
            title={protocol.name}
            about={[...new Set(protocol.template.drugs.map(({ name }) => name))].join(', ')}
            onPress={() => go.navigate('Protocol', { id: protocol.id })}
          >
            <Approval {...protocol} />
          </LinkLine>
        ))}
      </Section>
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
    </Screen>
  );
}
