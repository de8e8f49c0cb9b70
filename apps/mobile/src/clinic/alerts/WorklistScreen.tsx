import { listAlerts, listClosedAlerts } from '@ivf/contract/alerts';
import { type ReactNode, useState } from 'react';
import { useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Section } from '../../ui/layout';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { ConnectionWarning } from '../status/ConnectionWarning';
import { WithPatient } from '../WithPatient';
import { AlertList } from './AlertList';
import { Cover } from './Cover';

const LISTS = { open: 'Open', closed: 'Closed' };
const EMPTY = {
  open: 'No open alerts. New ones appear here by themselves.',
  closed: 'No alert has been closed yet.',
};

/** For the tab's badge. It counts the first page, which holds the most urgent. */
export function useUnclaimed(): number | string {
  const { data = [], hasNextPage } = useList(listAlerts, { query: {} });
  const count = data.filter(({ claimedBy }) => claimedBy === null).length;
  return hasNextPage ? `${count}+` : count;
}

export function WorklistScreen(): ReactNode {
  const [list, setList] = useState<keyof typeof LISTS>('open');
  const alerts = useList(list === 'open' ? listAlerts : listClosedAlerts, { query: {} });
  return (
    <WithPatient>
      {(open) => (
        <Screen wide title="Worklist" onRefresh={alerts.refetch}>
          <ConnectionWarning />
          <Cover />
          <Chips<keyof typeof LISTS>
            label="Alerts to show"
            options={LISTS}
            value={list}
            onChange={setList}
          />
          <LoadState query={alerts} />
          {alerts.data?.length === 0 && (
            <Section>
              <Empty text={EMPTY[list]} />
            </Section>
          )}
          <AlertList alerts={alerts.data ?? []} onOpenPatient={open} />
          {alerts.hasNextPage && (
            <Button
              label="Show more"
              busy={alerts.isFetchingNextPage}
              onPress={() => alerts.fetchNextPage()}
            />
          )}
        </Screen>
      )}
    </WithPatient>
  );
}
