import { createMedication } from '@ivf/contract/medications';
import { type PastDoses, pastDosesOf } from '@ivf/domain/orders/past-doses';
import { scheduleOf } from '@ivf/domain/orders/schedule';
import { HOUR_MIN, toInstant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { type Formats, useFormats } from '../../ui/formats';
import { ChoiceField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { type Chart, useCycleId } from '../patient-detail/chart';
import { ClockChangeNote } from './ClockChangeNote';
import { OrderFields } from './OrderFields';
import { type OrderBody, previewOf, type TypedOrder, typedOrder, withEnd } from './typed-order';

const BLANK = {
  name: '',
  rxcui: '',
  dose: '',
  unit: '',
  route: 'injection',
  times: '',
  windowMin: '60',
  endDate: '',
  instructions: '',
  untilStopped: true,
  critical: false,
  callToday: false,
};

function choicesFor(
  { latestToday, nextAt, gapMin }: PastDoses,
  formats: Formats,
): Record<string, string> {
  const gap =
    gapMin === null
      ? ''
      : `; the next is in ${Math.floor(gapMin / HOUR_MIN)} h ${gapMin % HOUR_MIN} min`;
  return {
    ...(latestToday && { now: `Take the ${formats.time(latestToday)} dose now${gap}` }),
    ...(nextAt && { next: `Start with the next dose, ${formats.moment(nextAt)}` }),
    keep: 'She was already told: keep every dose',
  };
}

export function NewOrder({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactNode {
  const [create, cycleId, formats] = [useAction(createMedication), useCycleId(chart), useFormats()];
  const zone = chart.plan.timezone;
  const pastOf = (order: OrderBody, now: string): PastDoses | null =>
    pastDosesOf(
      { ...order, critical: order.critical ?? false, schedule: scheduleOf(order) },
      { now, zone },
    );

  const form = useForm<TypedOrder & { pastDoses?: string }>(
    { ...BLANK, startDate: chart.today, pastDoses: undefined },
    async (values) => {
      const body = typedOrder
        .refine(
          (order) =>
            order.pastDoses ??
            (!previewOf(values, chart.today) || !pastOf(order, toInstant(Date.now()))),
          {
            path: ['pastDoses'],
            error: 'Choose what she should do',
          },
        )
        .parse(withEnd(values));
      await create.mutateAsync({ params: { id: await cycleId(body.startDate) }, body });
      onClose();
    },
  );

  const preview = previewOf(form.values, chart.today);
  const past = preview && pastOf(preview, chart.now);
  const choice = form.field('pastDoses');
  return (
    <FormSheet title="Add medication" form={form} submit="Save medication" onClose={onClose}>
      <OrderFields field={form.field} values={form.values} />
      {preview && <ClockChangeNote regimen={preview} moment={{ now: chart.now, zone }} />}
      {past && (
        <ChoiceField
          label="Some of these times are already over"
          options={choicesFor(past, formats)}
          {...choice}
          value={choice.value ?? null}
        />
      )}
    </FormSheet>
  );
}
