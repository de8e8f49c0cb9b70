import { createMedication } from '@ivf/contract/medications';
import { cautionsOf } from '@ivf/domain/orders/cautions';
import { type PastDoses, pastDosesOf } from '@ivf/domain/orders/past-doses';
import { scheduleOf } from '@ivf/domain/orders/schedule';
import { HOUR_MIN } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { type Formats, useFormats } from '../../ui/formats';
import { ChoiceField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import type { Chart } from '../patient-detail/chart';
import { clearedBy } from './cautions';
import { ClockChangeNote } from './ClockChangeNote';
import { OrderFields } from './OrderFields';
import {
  drugAsTyped,
  type OrderBody,
  type ParsedOrder,
  parseOrder,
  previewOf,
  type TypedOrder,
} from './typed-order';

interface Props {
  chart: Chart;
  submit: string;
  /** The sheet closes once this resolves. */
  onSave: (order: OrderBody) => unknown;
  onClose: () => void;
}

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

/** A new order, checked and confirmed. Saving it is up to the caller. */
export function OrderSheet({ chart, submit, onSave, onClose }: Props): ReactNode {
  const formats = useFormats();
  const { plan, today, now } = chart;
  const zone = plan.timezone;
  const pastOf = (order: ParsedOrder): PastDoses | null =>
    pastDosesOf({ ...order, schedule: scheduleOf(order) }, { now, zone });

  const form = useForm<TypedOrder & { pastDoses?: string }>(
    { ...drugAsTyped(), startDate: today, endDate: '', untilStopped: true, pastDoses: undefined },
    async (values, confirm) => {
      const order = parseOrder(values);
      const isPast = previewOf(values, today) && pastOf(order);
      const body = createMedication.body
        .refine(({ pastDoses }) => pastDoses ?? !isPast, {
          path: ['pastDoses'],
          error: 'Choose what she should do',
        })
        .parse({ ...order, pastDoses: values.pastDoses });
      const cautions = cautionsOf(
        { ...order, schedule: scheduleOf(order) },
        plan.medications,
        today,
      );
      if (!(await clearedBy(confirm, cautions))) return;
      await onSave(body);
      onClose();
    },
  );

  const preview = previewOf(form.values, today);
  const past = preview && pastOf(preview);
  const choice = form.field('pastDoses');
  return (
    <FormSheet title="Add medication" form={form} submit={submit} onClose={onClose}>
      <OrderFields field={form.field} values={form.values} />
      {preview && <ClockChangeNote regimen={preview} moment={{ now, zone }} />}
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
