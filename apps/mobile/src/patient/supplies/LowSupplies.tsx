import type { Plan } from '@ivf/domain/plans/records';
import { runningLow, suppliesOf } from '@ivf/domain/supplies/forecast';
import { drugKey } from '@ivf/domain/supplies/records';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { supplyWording } from './wording';

export function LowSupplies({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const words = useWording(supplyWording);
  const formats = useFormats();
  const go = useGo();
  return runningLow(suppliesOf(plan.stocks, plan.doses, now), dateAt(now, plan.timezone)).map(
    (supply) => (
      <Banner
        key={drugKey(supply)}
        tone="amber"
        text={words.warning(supply.name, formats.date(supply.shortFor.date))}
        action={
          <Button kind="quiet" label={words.supplies} onPress={() => go.navigate('Supplies')} />
        }
      />
    ),
  );
}
