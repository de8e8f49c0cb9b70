import { createEvent, updateEvent } from '@ivf/contract/cycles';
import { plainDate, wallTime } from '@ivf/contract/values';
import type { ClinicEvent } from '@ivf/domain/plans/records';
import { instantAt, wallClock } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { HeldChoice, UNDECIDED } from '../results/held';
import { type Chart, inCycle, useCycleId } from './chart';

export const EVENT_KIND_NAMES = {
  appointment: 'Appointment',
  test: 'Test',
  milestone: 'Milestone',
};
const STATUSES = { scheduled: 'Scheduled', done: 'Done', cancelled: 'Cancelled' };

const typedEvent = createEvent.body.omit({ at: true }).extend({ date: plainDate, time: wallTime });

function EventSheet({
  chart,
  event,
  onClose,
}: {
  chart: Chart;
  event?: ClinicEvent;
  onClose: () => void;
}): ReactNode {
  const [create, update, cycleId] = [
    useAction(createEvent),
    useAction(updateEvent),
    useCycleId(chart),
  ];
  const zone = chart.plan.timezone;
  const initial = {
    kind: event?.kind ?? 'appointment',
    status: event?.status ?? 'scheduled',
    title: event?.title ?? '',
    location: event?.location ?? '',
    preparation: event?.preparation ?? '',
    instructions: event?.instructions ?? '',
    ...UNDECIDED,
    ...(event ? wallClock(event.at, zone) : { date: chart.today, time: '' }),
  };
  const isRetrieval = chart.plan.triggers.some(({ eventId }) => eventId === event?.id);
  const form = useForm(initial, async (values) => {
    const { date, time, ...fields } = typedEvent.parse(values);
    const body = { ...fields, at: event && isRetrieval ? event.at : instantAt(date, time, zone) };
    if (event)
      await update.mutateAsync({
        params: { id: event.id },
        body: { ...body, status: values.status },
      });
    else await create.mutateAsync({ params: { id: await cycleId(date) }, body });
    onClose();
  });
  const { status, date, time } = form.values;
  return (
    <FormSheet
      title={event?.title ?? 'Add visit'}
      form={form}
      submit="Save visit"
      onClose={onClose}
    >
      {event && <ChoiceField label="Status" options={STATUSES} {...form.field('status')} />}
      <ChoiceField label="Kind" options={EVENT_KIND_NAMES} {...form.field('kind')} />
      <TextField label="Title" {...form.field('title')} />
      {isRetrieval ? (
        <Hint>To move it, use “Change trigger”: the two move together.</Hint>
      ) : (
        <Row wrap gap="m">
          <PickerField grow mode="date" label="Date" {...form.field('date')} />
          <PickerField grow mode="time" label="Time" {...form.field('time')} />
        </Row>
      )}
      {event?.estimated && (
        <Hint>This stays an estimate, with no time for her, until you set its key day.</Hint>
      )}
      <TextField label="Location (optional)" {...form.field('location')} />
      <TextField
        label="Preparation (optional)"
        hint="Such as fasting. She sees it the day before."
        {...form.field('preparation')}
      />
      <TextField label="Instructions (optional)" multiline {...form.field('instructions')} />
      {(status === 'cancelled' || date !== initial.date || time !== initial.time || !event) && (
        <HeldChoice
          plan={chart.plan}
          refusal={update.error ?? create.error}
          {...form.field('heldResult')}
        />
      )}
    </FormSheet>
  );
}

export function Events(chart: Chart): ReactNode {
  const [open, setOpen] = useState<{ event?: ClinicEvent } | null>(null);
  const [formats, events] = [useFormats(), inCycle(chart, chart.plan.events)];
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
      {open && <EventSheet chart={chart} event={open.event} onClose={() => setOpen(null)} />}
    </>
  );
}
