import { isFinished } from '@ivf/domain/orders/schedule';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Banner } from '../../ui/notices';
import { scheduleLines } from '../editor/describe';
import type { Chart } from './chart';

/** Her Today covers all her open cycles, so a screen about one of them names the drugs of the rest. */
export function OtherCycles({ plan, cycle, today }: Chart): ReactNode {
  const formats = useFormats();
  const lines = plan.medications
    .filter(
      ({ cycleId, stoppedAt, schedule }) =>
        cycleId !== cycle?.id && !stoppedAt && !isFinished(schedule, today),
    )
    .map((one) => {
      const within = plan.cycles.find(({ id }) => id === one.cycleId)?.name ?? '';
      return `Also ordered, in ${within}: ${one.name} ${scheduleLines(one, today, formats).join('; ')}`;
    });
  return lines.length > 0 && <Banner tone="amber" text={lines.join('\n')} />;
}
