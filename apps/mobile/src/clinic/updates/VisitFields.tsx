import { createEvent } from '@ivf/contract/cycles';
import { plainDate, wallTime } from '@ivf/contract/values';
import { addDays } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { instantAt, wallClock } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Form } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { type Chart, inCycle } from '../patient-detail/chart';

export type TypedVisit = Record<'visitDate' | 'visitTime' | 'title', string>;

const DAYS_AHEAD = [1, 2, 3];

/** No visit, but with the time and title of her last test ready for the next. */
export function blankVisit(chart: Chart): TypedVisit {
  const last = inCycle(chart, chart.plan.events).findLast(
    ({ kind, at }) => kind === 'test' && at <= chart.now,
  );
  return {
    visitDate: '',
    visitTime: last ? wallClock(last.at, chart.plan.timezone).time : '08:00',
    title: last?.title ?? 'Scan and blood test',
  };
}

export function visitOf(
  typed: TypedVisit,
  { plan, now }: Chart,
): z.output<typeof createEvent.body> | undefined {
  if (typed.visitDate === '') return undefined;
  const said = (at: Instant): string => Object.values(wallClock(at, plan.timezone)).join(' ');
  const { visitDate, visitTime, ...event } = createEvent.body
    .omit({ at: true })
    .extend({ visitDate: plainDate, visitTime: wallTime })
    .refine((visit) => `${visit.visitDate} ${visit.visitTime}` > said(now), {
      path: ['visitDate'],
      error: 'Give a time that is still ahead',
    })
    .refine(
      (visit) =>
        !plan.events.some(
          ({ at, status, estimated }) =>
            status === 'scheduled' &&
            !estimated &&
            said(at) === `${visit.visitDate} ${visit.visitTime}`,
        ),
      { path: ['visitDate'], error: 'She already has a visit at this time' },
    )
    .parse({ ...typed, kind: 'test' });
  return { ...event, at: instantAt(visitDate, visitTime, plan.timezone) };
}

export function VisitFields({
  chart,
  field,
}: { chart: Chart } & Pick<Form<TypedVisit>, 'field'>): ReactNode {
  const formats = useFormats();
  const date = field('visitDate');
  const booked = chart.plan.events.filter(
    ({ kind, status, at, estimated }) =>
      kind !== 'milestone' && !estimated && status === 'scheduled' && at > chart.now,
  );
  const days = DAYS_AHEAD.map((days) => addDays(chart.today, days)).filter(
    (day) => !booked.some(({ at }) => wallClock(at, chart.plan.timezone).date === day),
  );
  const listed = booked
    .slice(0, DAYS_AHEAD.length)
    .map(({ title, at }) => `${title}, ${formats.moment(at)}`);
  return (
    <>
      <ChoiceField<string>
        label="Book her next visit"
        hint={listed.length > 0 ? `Already booked: ${listed.join('; ')}` : undefined}
        options={{ '': 'None', ...Object.fromEntries(days.map((day) => [day, formats.date(day)])) }}
        value={date.value}
        onChange={date.onChange}
      />
      {date.value !== '' && (
        <Row wrap gap="m">
          <PickerField grow mode="date" label="Visit date" {...date} />
          <PickerField grow mode="time" label="Visit time" {...field('visitTime')} />
          <TextField grow label="Visit" {...field('title')} onSubmit={undefined} />
        </Row>
      )}
    </>
  );
}
