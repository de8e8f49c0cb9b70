import { listAlerts } from '@ivf/contract/alerts';
import { clearOverride, getStatus } from '@ivf/contract/status';
import { isClinician } from '@ivf/domain/people';
import { type ReactNode, useState } from 'react';
import { useAction, useList, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { AlertList } from '../alerts/AlertList';
import { WaitingUpdates } from '../updates/SentUpdates';
import { AssignedNurse } from './AssignedNurse';
import { LevelBadge } from './LevelBadge';
import { OverrideSheet } from './OverrideSheet';
import { ReachNote } from './ReachNote';
import { adherenceText, Reasons } from './Reasons';

/** Her light, its reasons, the override and her open alerts, for the top of patient detail. */
export function PatientStatus({ patientId }: { patientId: string }): ReactNode {
  const params = { id: patientId };
  const query = useRoute(getStatus, { params });
  const alerts = useList(listAlerts, { query: { patientId } });
  const clear = useAction(clearOverride);
  const mayChange = isClinician(useUser().role);
  const [overriding, setOverriding] = useState(false);
  const status = query.data;
  const go = useGo();

  return (
    <Stack>
      <LoadState query={alerts.isError ? alerts : query} />
      {status && (
        <Section>
          <Line>
            <Stack grow gap="xs">
              <Row>
                <Row grow wrap>
                  <LevelBadge level={status.level} />
                  <Hint>{`7-day adherence ${adherenceText(status)}`}</Hint>
                  <AssignedNurse status={status} />
                </Row>
                <Button
                  kind="quiet"
                  icon="chat"
                  iconOnly
                  label="Messages"
                  onPress={() => go.navigate('Thread', params)}
                />
                {mayChange && (
                  <Row wrap style={{ maxWidth: '50%', justifyContent: 'flex-end' }}>
                    <Button kind="quiet" label="Override" onPress={() => setOverriding(true)} />
                    {status.override && (
                      <Button
                        kind="quiet"
                        label="Clear override"
                        busy={clear.isPending}
                        onPress={() => clear.mutate({ params })}
                      />
                    )}
                  </Row>
                )}
              </Row>
              <Reasons status={status} />
              <ReachNote {...status.reach} />
            </Stack>
          </Line>
        </Section>
      )}
      {clear.error && <Banner tone="red" text={`Override not cleared. ${clear.error.message}`} />}
      <AlertList alerts={alerts.data ?? []} />
      <WaitingUpdates patientId={patientId} />
      {status && overriding && (
        <OverrideSheet status={status} onClose={() => setOverriding(false)} />
      )}
    </Stack>
  );
}
