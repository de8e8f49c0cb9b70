import { getOnCall } from '@ivf/contract/on-call';
import { onCall } from '@ivf/domain/status/paging';
import type { ReactNode } from 'react';
import { useRoute } from '../../data/queries';
import { useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Hint } from '../../ui/Text';

export const COVER_WARNINGS = {
  nobody_on_call: 'Nobody is on call.',
  unreachable: 'Nobody on call can be reached by push or email.',
};

/** Who is on call, or a warning that a page would reach none of them. */
export function Cover({ warningOnly = false }: { warningOnly?: boolean }): ReactNode {
  const rota = useRoute(getOnCall, {}).data;
  const go = useGo();
  if (!rota) return null;
  const change = (
    <Button
      kind="quiet"
      label="Change"
      spoken="Change who is on call"
      onPress={() => go.navigate('OnCall')}
    />
  );
  if (rota.cover !== 'covered') {
    return <Banner tone="amber" text={COVER_WARNINGS[rota.cover]} action={change} />;
  }
  const names = onCall(rota.clinicians).map(({ displayName }) => displayName);
  return (
    !warningOnly && (
      <Row>
        <Hint>{`On call: ${names.join(', then ')}`}</Hint>
        {change}
      </Row>
    )
  );
}
