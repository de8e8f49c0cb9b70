import type { Dose } from '@ivf/domain/doses/records';
import { isAhead } from '@ivf/domain/doses/standing';
import type { Plan } from '@ivf/domain/plans/records';
import { runningLow, suppliesOf, type Supply } from '@ivf/domain/supplies/forecast';
import { drugKey } from '@ivf/domain/supplies/records';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { usePlan } from '../../data/plan';
import { useNow } from '../../data/useNow';
import { useBack } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Badge } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { StockSheet } from './StockSheet';
import { supplyWording } from './wording';

function Drugs({ plan }: { plan: Plan }): ReactNode {
  const words = useWording(supplyWording);
  const formats = useFormats();
  const now = useNow();
  const [open, setOpen] = useState<Dose | null>(null);
  const supplies = suppliesOf(plan.stocks, plan.doses, now);
  const low: Supply[] = runningLow(supplies, dateAt(now, plan.timezone));
  const supplyOf = (drug: Dose): Supply | undefined =>
    supplies.find((one) => drugKey(one) === drugKey(drug));
  const drugs = new Map(
    plan.doses.filter((dose) => isAhead(dose, now)).map((dose) => [drugKey(dose), dose]),
  );

  function describe({ left, unit, shortFor }: Supply): string {
    const lasts = shortFor ? words.runsOut(formats.date(shortFor.date)) : words.enough;
    return `${words.left(formats.amount({ dose: left, unit }))} · ${lasts}`;
  }

  return (
    <>
      <Section>
        {drugs.size === 0 && <Empty text={words.none} />}
        {[...drugs].map(([key, drug]) => {
          const supply = supplyOf(drug);
          return (
            <LinkLine
              key={key}
              title={drug.name}
              about={supply ? describe(supply) : words.notCounted}
              onPress={() => setOpen(drug)}
            >
              {supply && low.includes(supply) && <Badge tone="amber" word={words.low} />}
            </LinkLine>
          );
        })}
      </Section>
      {open && <StockSheet drug={open} counted={!!supplyOf(open)} onClose={() => setOpen(null)} />}
    </>
  );
}

export function SuppliesScreen(): ReactNode {
  const words = useWording(supplyWording);
  const { plan, query } = usePlan();
  return (
    <Screen title={words.supplies} onBack={useBack()} onRefresh={query.refetch}>
      <Text colour="muted">{words.intro}</Text>
      <LoadState query={query} />
      {plan && <Drugs plan={plan} />}
    </Screen>
  );
}
