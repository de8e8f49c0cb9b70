import type { ClinicEvent } from '@ivf/domain/plans/records';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Line, Section, Stack } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { type Chart, inCycle } from './chart';
import { EVENT_KIND_NAMES, EventSheet, STATUSES, VisitSheet } from './EventSheet';

export function Events(chart: Chart): ReactNode {
  const [open, setOpen] = useState<{ event?: ClinicEvent } | null>(null);
  const formats = useFormats();
  const events = inCycle(chart, chart.plan.events);
  return (
    <>
      <Section
        title="Tests and visits"
        action={
          chart.editable && <Button icon="add" label="Add visit" onPress={() => setOpen({})} />
        }
      >
        {events.length === 0 && <Empty text="No tests, appointments or milestones booked." />}
        {events.map((event) => (
          <Line key={event.id} onPress={chart.editable ? () => setOpen({ event }) : undefined}>
            <Stack gap="none" grow>
              <Text strong>{event.title}</Text>
              <Hint>{`${event.estimated ? 'About ' : ''}${formats.moment(event.at)} · ${EVENT_KIND_NAMES[event.kind]}`}</Hint>
            </Stack>
            <Hint>
              {event.estimated && event.status === 'scheduled'
                ? 'Estimate'
                : STATUSES[event.status]}
            </Hint>
          </Line>
        ))}
      </Section>
      {open?.event ? (
        <VisitSheet chart={chart} event={open.event} onClose={() => setOpen(null)} />
      ) : (
        open && <EventSheet chart={chart} onClose={() => setOpen(null)} />
      )}
    </>
  );
}
