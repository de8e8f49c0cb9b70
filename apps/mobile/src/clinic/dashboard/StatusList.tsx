import type { PatientStatus } from '@ivf/domain/status/status';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Stack } from '../../ui/layout';
import { Empty, LoadState } from '../../ui/Screen';
import { radius, space, useColours } from '../../ui/theme';
import { useSteadyRows } from '../useSteadyRows';
import type { Filters } from './filters';
import { ColumnHeadings, StatusRow } from './StatusRow';

/** Any narrower, the reasons wrap every few words; with larger text, the columns run together. */
const COLUMNS_NEED = { width: 1100, fontScale: 1.15 };

interface Props {
  query: UseInfiniteQueryResult<PatientStatus[]>;
  filters: Filters & { q: string };
  openId: string | null;
  onOpen: (patientId: string) => void;
}

export function StatusList({ query, filters, openId, onOpen }: Props): ReactNode {
  const [rows, pointing] = useSteadyRows(query.data);
  const { width, fontScale } = useWindowDimensions();
  const tabular =
    openId === null && width >= COLUMNS_NEED.width && fontScale <= COLUMNS_NEED.fontScale;
  const shape = tabular ? 'columns' : openId === null ? 'stacked' : 'brief';
  const { level, ...others } = filters;
  const unfiltered = level
    ? `Nobody is ${level}.`
    : 'No patients yet. A manager invites or imports them under Clinic.';
  const nobody = Object.values(others).some(Boolean) ? 'No patient matches.' : unfiltered;

  return (
    <Stack grow id="patient-rows" {...pointing}>
      <LoadState query={query} />
      <FlatList
        data={rows}
        keyExtractor={({ patientId }) => patientId}
        renderItem={({ item }) => (
          <StatusRow {...{ shape, onOpen }} status={item} selected={item.patientId === openId} />
        )}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          tabular && rows.length > 0 ? (
            <>
              <ColumnHeadings />
              <Hairline />
            </>
          ) : undefined
        }
        ListEmptyComponent={query.isSuccess ? <Empty text={nobody} /> : undefined}
        initialNumToRender={20}
        onEndReached={() => void (query.hasNextPage && query.fetchNextPage())}
        refreshing={false}
        onRefresh={() => void query.refetch()}
        contentContainerStyle={{
          borderRadius: radius.surface,
          overflow: 'hidden',
          marginBottom: space.l,
        }}
      />
    </Stack>
  );
}

function Hairline(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColours().hairline }} />;
}
