import { listAlerts } from '@ivf/contract/alerts';
import { ALERT_RULES, isPaged } from '@ivf/domain/status/alerts';
import type { ReactNode } from 'react';
import { useList } from '../../data/queries';
import { useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { space } from '../../ui/theme';

/** Alerts that page and that nobody has claimed. It goes under a list, so that no row moves. */
export function Unclaimed(): ReactNode {
  const alerts = useList(listAlerts, { query: {} }).data ?? [];
  const go = useGo();
  const [first, ...others] = alerts.filter(({ kind, claimedBy }) => isPaged(kind) && !claimedBy);
  if (!first) return null;
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    <Stack style={{ paddingBottom: space.m }}>
      <Banner
        tone="red"
        text={`Unclaimed: ${ALERT_RULES[first.kind].title.toLowerCase()} for ${first.displayName}${more}`}
        action={
          <Button
            kind="quiet"
            label="Open"
            spoken="Open worklist"
            onPress={() => go.navigate('Tabs', { screen: 'Worklist' })}
          />
        }
      />
    </Stack>
  );
}
