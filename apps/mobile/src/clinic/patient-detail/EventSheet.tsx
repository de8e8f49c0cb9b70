import { createEvent, updateEvent } from '@ivf/contract/cycles';
import { getAppliedProtocol } from '@ivf/contract/protocols';
import { plainDate, wallTime } from '@ivf/contract/values';
import type { ClinicEvent } from '@ivf/domain/plans/records';
import { type Anchor, SET_BY_TRIGGER } from '@ivf/domain/protocols/anchors';
import { keyDayOf } from '@ivf/domain/protocols/follow';
import { instantAt, wallClock } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { LoadState } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { ANCHOR_NAMES } from '../protocols/points';
import { HeldChoice, UNDECIDED } from '../results/held';
import { type Chart, useCycleId } from './chart';

export const EVENT_KIND_NAMES = {
  appointment: 'Appointment',
  test: 'Test',
  milestone: 'Milestone',
};
export const STATUSES = { scheduled: 'Scheduled', done: 'Done', cancelled: 'Cancelled' };

const typedEvent = createEvent.body.omit({ at: true }).extend({ date: plainDate, time: wallTime });

export function EventSheet({
  chart,
  event,
  keyDay,
  onClose,
}: {
  chart: Chart;
  event?: ClinicEvent;
  keyDay?: Anchor | null;
  onClose: () => void;
}): ReactNode {
  const create = useAction(createEvent);
  const update = useAction(updateEvent);
  const cycleId = useCycleId(chart);
  const zone = chart.plan.timezone;
  const formats = useFormats();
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
          {!keyDay && <PickerField grow mode="date" label="Date" {...form.field('date')} />}
          <PickerField grow mode="time" label="Time" {...form.field('time')} />
        </Row>
      )}
      {keyDay && !isRetrieval && (
        <Hint>{`It is on ${formats.date(initial.date)}. To change the day, press “${ANCHOR_NAMES[keyDay]}” among her key days: all that hangs on it moves too.`}</Hint>
      )}
      {event?.estimated && (
        <Hint>{`This stays an estimate, with no time for her, until you ${keyDay && SET_BY_TRIGGER.includes(keyDay) ? 'order the trigger' : 'set its key day'}.`}</Hint>
      )}
      <TextField label="Location (optional)" {...form.field('location')} />
      <TextField
        label="Preparation (optional)"
        hint="Such as fasting. She sees it the day before."
        {...form.field('preparation')}
      />
      <TextField label="Instructions (optional)" multiline {...form.field('instructions')} />
      {(form.values.status !== 'done' || update.isError) && (
        <HeldChoice
          plan={chart.plan}
          refusal={update.error ?? create.error}
          {...form.field('heldResult')}
        />
      )}
    </FormSheet>
  );
}

/** For a visit that she already has, which may be one of her protocol's key days. */
export function VisitSheet(props: {
  chart: Chart;
  event: ClinicEvent;
  onClose: () => void;
}): ReactNode {
  const query = useRoute(getAppliedProtocol, { params: { id: props.event.cycleId } });
  if (!query.data) return <LoadState query={query} />;
  const { protocol } = query.data;
  const { chart, event } = props;
  const anchor = protocol && keyDayOf(protocol, props.event.id);
  // One that has come apart from its key day can only be brought back to it here.
  const isOnIt =
    anchor && chart.cycle?.anchors[anchor]?.date === wallClock(event.at, chart.plan.timezone).date;
  return <EventSheet {...props} keyDay={isOnIt ? anchor : null} />;
}
