import { claimAlert, releaseAlert } from '@ivf/contract/alerts';
import { type Alert, ALERT_RULES } from '@ivf/domain/status/alerts';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useUser } from '../../data/session';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Text';

export function ClaimButton({ alert }: { alert: Alert }): ReactNode {
  const claim = useAction(claimAlert);
  const release = useAction(releaseAlert);
  const mine = alert.claimedBy === useUser().id;
  const taken = alert.claimedBy !== null;
  const label = mine ? 'Unclaim' : taken ? 'Take over' : 'Claim';
  const { error, isPending } = mine ? release : claim;
  const params = { id: alert.id };
  return (
    <>
      <Button
        kind={taken ? 'quiet' : 'plain'}
        label={label}
        spoken={`${label}: ${ALERT_RULES[alert.kind].title}, ${alert.displayName}`}
        busy={isPending}
        onPress={() =>
          mine ? release.mutate({ params }) : claim.mutate({ params, body: { takeOver: taken } })
        }
      />
      {error && (
        <Hint role="alert" colour="red">
          {error.message}
        </Hint>
      )}
    </>
  );
}
