import { findingText } from '@ivf/domain/monitoring/typing';
import type { Plan } from '@ivf/domain/plans/records';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Text } from '../../ui/Text';

/** What staff phone her about, and base the outcome on. */
export function LastHcg({ plan, cycleId }: { plan: Plan; cycleId?: string }): ReactNode {
  const formats = useFormats();
  const last = plan.measurements.findLast(
    (one) => one.finding.kind === 'hcg' && (cycleId ? one.cycleId === cycleId : one.held),
  );
  if (!last || !('unit' in last.finding)) return null;
  return (
    <Text
      strong
    >{`hCG ${findingText(last.finding)} ${last.finding.unit} on ${formats.date(last.date)}`}</Text>
  );
}
