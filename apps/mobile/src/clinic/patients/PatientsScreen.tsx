import { listPatients } from '@ivf/contract/patients';
import { type ReactNode, useState } from 'react';
import { useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/forms/SearchField';
import { Line, Section, Stack } from '../../ui/layout';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { WithPatient } from '../WithPatient';
import { identityOf } from './identity';

export function PatientsScreen(): ReactNode {
  const [q, setQ] = useState('');
  const list = useList(listPatients, { query: { q } });
  const first = list.data?.[0];
  return (
    <WithPatient>
      {(open, openId) => (
        <Screen title="Patients" wide onRefresh={list.refetch}>
          <SearchField
            label="Search"
            placeholder="Name, email or number"
            value={q}
            onChange={setQ}
            onSubmit={() => first && open(first.id)}
          />
          <LoadState query={list} />
          <Section>
            {list.data?.length === 0 && (
              <Empty
                text={q ? 'No patient matches.' : 'No patients yet. A manager invites them.'}
              />
            )}
            {list.data?.map((patient) => (
              <Line
                key={patient.id}
                selected={patient.id === openId}
                onPress={() => open(patient.id)}
              >
                <Stack gap="none" grow>
                  <Text strong>{patient.displayName}</Text>
                  <Hint>{identityOf(patient)}</Hint>
                </Stack>
              </Line>
            ))}
          </Section>
          {list.hasNextPage && (
            <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
          )}
        </Screen>
      )}
    </WithPatient>
  );
}
