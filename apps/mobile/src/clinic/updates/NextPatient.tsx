import { getDashboard } from '@ivf/contract/status';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRoute } from '../../data/queries';
import { useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useFilters } from '../dashboard/filters';

/** Leads to the next patient who waits for an update, among those that the dashboard is filtered to. */
export function NextPatient({ after }: { after: string }): ReactNode {
  const [go, { nurseId, phase }] = [useGo(), useFilters()];
  const query = useRoute(getDashboard, {
    query: { nurseId, phase, awaitsUpdate: 'true', limit: 2 },
  });
  const next = query.data?.items.find(({ patientId }) => patientId !== after);
  return (
    <>
      <Banner tone="green" text="Published. She is asked to confirm it." />
      <LoadState query={query} />
      <Row wrap gap="m">
        {next ? (
          <Button
            kind="main"
            icon="forward"
            label="Next patient"
            onPress={() => go.dispatch(StackActions.replace('Update', { id: next.patientId }))}
          />
        ) : (
          <Button label="Dashboard" onPress={() => go.dispatch(StackActions.popTo('Tabs'))} />
        )}
        {query.data && (
          <Hint>{next?.displayName ?? 'Nobody else who was seen today is waiting.'}</Hint>
        )}
      </Row>
    </>
  );
}
