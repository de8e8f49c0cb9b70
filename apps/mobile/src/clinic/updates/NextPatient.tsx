import { getDashboard } from '@ivf/contract/status';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRoute } from '../../data/queries';
import { useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { LoadState } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useDashboardFilters } from '../dashboard/filters';

/** The patients whom she has put off, in that order. They come round again after the rest. */
let skipped: string[] = [];

/** Leads to the next patient who waits for an update, among those that the dashboard is filtered to. */
export function NextPatient({ after, done }: { after: string; done: boolean }): ReactNode {
  const go = useGo();
  const { nurseId, phase } = useDashboardFilters();
  const query = useRoute(getDashboard, { query: { nurseId, phase, awaitsUpdate: 'true' } });
  const [next] = (query.data?.items ?? [])
    .filter(({ patientId }) => patientId !== after)
    .sort((one, other) => skipped.indexOf(one.patientId) - skipped.indexOf(other.patientId));

  function open(id: string): void {
    skipped = [...skipped.filter((one) => one !== after), ...(done ? [] : [after])];
    go.dispatch(StackActions.replace('Update', { id }));
  }

  if (!done)
    return (
      next && <Button kind="quiet" label="Skip for now" onPress={() => open(next.patientId)} />
    );
  return (
    <Stack gap="s" style={{ alignItems: 'flex-start' }}>
      <LoadState query={query} />
      {next ? (
        <Button
          kind="main"
          icon="forward"
          label="Next patient"
          onPress={() => open(next.patientId)}
        />
      ) : (
        <Button label="Dashboard" onPress={() => go.dispatch(StackActions.popTo('Tabs'))} />
      )}
      {query.data && (
        <Hint>
          {next ? `Next is ${next.displayName}.` : 'Nobody else who was seen today is waiting.'}
        </Hint>
      )}
    </Stack>
  );
}
