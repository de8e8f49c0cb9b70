import { isClinician } from '@ivf/domain/people';
import { type Alert, ALERT_RULES } from '@ivf/domain/status/alerts';
import { type ReactNode, useState } from 'react';
import { useUser } from '../../data/session';
import { dial } from '../../device/dial';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Badge } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { AlertTask } from './AlertTask';
import { ClaimButton } from './ClaimButton';
import { ResolveSheet } from './ResolveSheet';

interface Props {
  alerts: readonly Alert[];
  /** Given for a list of several patients, whose rows then name them. */
  onOpenPatient?: (patientId: string) => void;
}

export function AlertList({ alerts, onOpenPatient }: Props): ReactNode {
  const mayResolve = isClinician(useUser().role);
  const [chosen, choose] = useState<Alert | null>(null);
  // Her note stays on screen even if somebody else closes the alert meanwhile.
  const resolving = alerts.find(({ id }) => id === chosen?.id) ?? chosen;
  return (
    <>
      {alerts.length > 0 && (
        <Section>
          {alerts.map((alert) => (
            <Line key={alert.id}>
              <Row grow wrap>
                <Account alert={alert} named={onOpenPatient !== undefined} />
                <Row wrap style={{ flexShrink: 1 }}>
                  {onOpenPatient && (
                    <Button
                      kind="quiet"
                      label="Open patient"
                      spoken={`Open patient ${alert.displayName}`}
                      onPress={() => onOpenPatient(alert.patientId)}
                    />
                  )}
                  {mayResolve && alert.closedAt === null && <ClaimButton alert={alert} />}
                  {mayResolve && alert.closedAt === null && <AlertTask alert={alert} />}
                  {mayResolve &&
                    alert.closedAt === null &&
                    ALERT_RULES[alert.kind].resolving !== 'refused' && (
                      <Button
                        label="Resolve"
                        spoken={`Resolve: ${ALERT_RULES[alert.kind].title}, ${alert.displayName}`}
                        onPress={() => choose(alert)}
                      />
                    )}
                </Row>
              </Row>
            </Line>
          ))}
        </Section>
      )}
      {resolving && <ResolveSheet alert={resolving} onClose={() => choose(null)} />}
    </>
  );
}

const LEAST_TEXT_WIDTH = 240;

function Account({ alert, named }: { alert: Alert; named: boolean }): ReactNode {
  const { moment } = useFormats();
  const { closedAt, resolvedByName, note, claimedByName, pagedNames, phone } = alert;
  const paged = pagedNames.length > 0 ? ` · Paged ${pagedNames.join(', ')}` : '';
  return (
    <Stack gap="xs" style={{ flexGrow: 1, flexBasis: LEAST_TEXT_WIDTH }}>
      <Row wrap>
        <Badge tone={alert.level} word={ALERT_RULES[alert.kind].title} />
        {named && <Text strong>{alert.displayName}</Text>}
        {named && phone !== null && (
          <Button kind="quiet" label={phone} spoken={`Call ${phone}`} onPress={() => dial(phone)} />
        )}
      </Row>
      <Text size="small">{alert.reasons.join('\n')}</Text>
      {alert.causeGone && <Text size="small">Her log or her order has changed since.</Text>}
      <Hint>{`Raised ${moment(alert.openedAt)}${paged}`}</Hint>
      {closedAt === null && claimedByName !== null && (
        <Hint strong colour="accent">{`Claimed by ${claimedByName}`}</Hint>
      )}
      {closedAt !== null && (
        <Hint>
          {resolvedByName === null
            ? `Closed by itself ${moment(closedAt)}`
            : `Resolved by ${resolvedByName} ${moment(closedAt)}: ${note ?? ''}`}
        </Hint>
      )}
    </Stack>
  );
}
