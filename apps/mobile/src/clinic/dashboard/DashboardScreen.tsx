import { getDashboard } from '@ivf/contract/status';
import { type ReactNode, useEffect } from 'react';
import { useList } from '../../data/queries';
import { arrowKeys } from '../../ui/arrow-keys';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Cover } from '../alerts/Cover';
import { Unclaimed } from '../alerts/Unclaimed';
import { ConnectionWarning } from '../status/ConnectionWarning';
import { WithPatient } from '../WithPatient';
import { FilterBar } from './FilterBar';
import { useFilters } from './filters';
import { LevelCounts } from './LevelCounts';
import { StatusList } from './StatusList';

export function DashboardScreen(): ReactNode {
  const filters = useFilters();
  const query = useList(getDashboard, { query: filters });
  const first = query.data?.[0];
  // The next person to sign in starts with everyone.
  useEffect(() => () => useFilters.setState({}, true), []);
  return (
    <WithPatient>
      {(open, openId) => (
        <Screen wide fixed title="Dashboard">
          <ConnectionWarning />
          <Cover warningOnly />
          <LevelCounts only={filters.level} onChange={(level) => useFilters.setState({ level })} />
          <Stack grow {...arrowKeys('input, #patient-rows [role=button]')}>
            <FilterBar onSubmit={() => first && open(first.patientId)} />
            <StatusList
              key={JSON.stringify(filters)}
              {...{ query, filters, openId }}
              onOpen={open}
            />
          </Stack>
          <Unclaimed />
        </Screen>
      )}
    </WithPatient>
  );
}
