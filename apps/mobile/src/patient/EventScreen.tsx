import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { usePlan } from '../data/plan';
import { type RootParams, useBack } from '../navigation/routes';
import { Fact } from '../ui/Fact';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Section } from '../ui/layout';
import { Banner } from '../ui/notices';
import { LoadState, Screen } from '../ui/Screen';
import { estimateWording } from './estimates';
import { patientWording } from './wording';

export function EventScreen({ route }: { route: { params: RootParams['Event'] } }): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const { plan, query } = usePlan();
  const { estimate, mayMove } = useWording(estimateWording);
  const event = plan?.events.find(({ id }) => id === route.params.id);
  return (
    <Screen title={event?.title ?? words.kinds.appointment} onBack={useBack()}>
      <LoadState query={query} />
      {plan && !event && <Banner text={words.gone} />}
      {event && (
        <Section>
          <Fact
            label={words.when}
            value={
              event.estimated
                ? `${formats.date(dateAt(event.at, formats.zone))}. ${mayMove}`
                : formats.beside(event.at)
            }
          />
          <Fact
            label={words.status}
            value={
              event.estimated && event.status === 'scheduled'
                ? estimate
                : words.eventStatuses[event.status]
            }
          />
          <Fact label={words.where} value={event.location} />
          <Fact label={words.preparation} value={event.preparation} />
          <Fact label={words.instructions} value={event.instructions} />
        </Section>
      )}
    </Screen>
  );
}
