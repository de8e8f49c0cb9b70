import { getDashboard } from '@ivf/contract/status';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useList } from '../../data/queries';
import { arrowKeys } from '../../ui/arrow-keys';
import { SearchField } from '../../ui/forms/SearchField';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Cover } from '../alerts/Cover';
import { Unclaimed } from '../alerts/Unclaimed';
import { ConnectionWarning } from '../status/ConnectionWarning';
import { useOpenPatient, WithPatient } from '../WithPatient';
import { FilterButton } from './FilterButton';
import { type Filters, filtersOf } from './filters';
import { LevelCounts } from './LevelCounts';
import { StatusList } from './StatusList';

/** The widths of the window from which the counts fit there. */
const ROOM_BESIDE_TITLE = { alone: 800, withPatient: 1440 };

export function DashboardScreen(): ReactNode {
  const filters = filtersOf(useRoute());
  const [openId] = useOpenPatient();
  const { width } = useWindowDimensions();
  const roomy =
    width >= (openId === null ? ROOM_BESIDE_TITLE.alone : ROOM_BESIDE_TITLE.withPatient);
  const { setParams } = useNavigation<{ setParams: (filters: Filters) => void }>();
  const [q, setQ] = useState('');
  const query = useList(getDashboard, { query: { ...filters, q } });
  const first = query.data?.[0];
  const counts = <LevelCounts only={filters.level} onChange={(level) => setParams({ level })} />;
  return (
    <WithPatient>
      {(open) => (
        <Screen wide fixed title="Dashboard" action={roomy && counts}>
          <ConnectionWarning />
          <Cover warningOnly />
          {!roomy && counts}
          <Stack grow {...arrowKeys('input, #patient-rows [role=button]')}>
            <Row wrap>
              <SearchField
                label="Search"
                placeholder="Name, email or number"
                value={q}
                onChange={setQ}
                onSubmit={() => first && open(first.patientId)}
              />
              <FilterButton filters={filters} onChange={setParams} />
            </Row>
            <StatusList
              key={JSON.stringify([filters, q])}
              filters={{ ...filters, q }}
              {...{ query, openId }}
              onOpen={open}
            />
          </Stack>
          <Unclaimed />
        </Screen>
      )}
    </WithPatient>
  );
}
