import { cautionsOf } from '@ivf/domain/orders/cautions';
import { crowdedBy } from '@ivf/domain/orders/crowding';
import { scheduleAfter } from '@ivf/domain/orders/edit';
import type { Medication } from '@ivf/domain/orders/records';
import { dosingOf, regimenOf, scheduleOf, segmentsFrom } from '@ivf/domain/orders/schedule';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import type { Chart } from '../patient-detail/chart';
import { HeldChoice, UNDECIDED } from '../results/held';
import { clearedBy } from './cautions';
import { ClockChangeNote } from './ClockChangeNote';
import { dosingText } from './describe';
import { nextDoseText, nextDoseUnder } from './next-dose';
import { OrderFields } from './OrderFields';
import {
  dosingAsTyped,
  drugAsTyped,
  type ParsedOrder,
  parseOrder,
  previewOf,
  type TypedOrder,
} from './typed-order';
import { type Change, describeChange, LABELS, said, useSaveEdit } from './useSaveEdit';

interface Props {
  chart: Chart;
  medication: Medication;
  onClose: () => void;
}

/** With the amounts and times that hold today, and those that are planned as later changes. */
function asTyped(medication: Medication, today: PlainDate): TypedOrder {
  const { startDate, endDate } = regimenOf(medication.schedule);
  const segments = segmentsFrom(medication.schedule, today);
  const steps = segments
    .slice(1)
    .map((one) => ({ ...dosingAsTyped(dosingOf(one)), when: one.from }));
  return {
    ...drugAsTyped({ ...medication, ...regimenOf({ segments: segments.slice(0, 1) }) }, steps),
    startDate,
    endDate: endDate ?? '',
    untilStopped: endDate === null,
  };
}

function changesBetween(old: ParsedOrder, order: ParsedOrder): Change[] {
  return (Object.keys(LABELS) as (keyof typeof LABELS)[])
    .map((field) => ({ field, from: old[field], to: order[field] }))
    .filter(({ from, to }) => said(from) !== said(to));
}

export function EditOrder({ chart, medication, onClose }: Props): ReactNode {
  const save = useSaveEdit(medication);
  const formats = useFormats();
  const { today, plan } = chart;
  const initial = asTyped(medication, today);
  const moment = { now: chart.now, zone: plan.timezone };

  const form = useForm({ ...initial, from: today, ...UNDECIDED }, async (values, confirm) => {
    const old = parseOrder(initial);
    const order = parseOrder(values);
    const changes = changesBetween(old, order);
    const later = values.from > today;
    const { dose, doseAt, times, steps, concentration } = order;
    const touches = (...fields: string[]): boolean =>
      changes.some(({ field }) => fields.includes(field));
    // Amounts are sent whole, so that she gets just what this form shows.
    const redosed =
      touches('dose', 'doseAt', 'times', 'unit') || said(old.steps) !== said(order.steps);
    if (changes.length === 0 && !redosed) throw new Error('Nothing has been changed.');
    // The amounts on top are today's, and would undo a step that comes before the change.
    const overtaken =
      steps.find(({ from }) => from <= values.from) ??
      old.steps.find(({ from }) => from < values.from);
    if (redosed && overtaken) {
      throw new Error(
        `A change is planned from ${formats.date(overtaken.from)}. Apply this from before that day, and add a later change for the days after.`,
      );
    }

    const stepText = (step: (typeof steps)[number]): string =>
      `${formats.date(step.from)}: ${dosingText(step, order.unit, formats)}`;
    const dropped = old.steps.filter(({ from }) => !steps.some((one) => one.from === from));
    const lines = [
      ...changes.map(describeChange),
      ...(redosed ? steps.map((step) => `Then, from ${stepText(step)}`) : []),
      ...(redosed
        ? dropped.map((step) => `This drops the change planned from ${stepText(step)}`)
        : []),
    ];
    const edit = {
      ...Object.fromEntries(changes.map(({ field, to }) => [field, to])),
      ...(redosed && { dose, doseAt, times, steps }),
      ...(touches('name', 'rxcui', 'unit') && { concentration }),
      from: values.from,
    };
    const schedule = scheduleAfter(medication, plan.doses, edit, moment);
    const crowded = crowdedBy(medication, schedule, plan.doses, moment)?.map(formats.moment);
    const cautions = [
      ...(redosed || touches('name', 'startDate', 'endDate')
        ? cautionsOf({ ...order, schedule: scheduleOf(order) }, plan.medications, today, medication)
        : []),
      ...(crowded ? [`This puts two doses close together: ${crowded.join(' and ')}.`] : []),
    ];
    const title = `Change ${medication.name} from ${later ? formats.date(values.from) : 'now'}?`;
    if (!(await clearedBy(confirm, cautions))) return;
    if (touches('times', 'everyDays', 'startDate', 'endDate'))
      lines.push(nextDoseText(nextDoseUnder(medication, schedule, chart), formats));
    if (!(await confirm({ title, lines, yes: 'Confirm change' }))) return;
    await save({ ...edit, heldResult: values.heldResult });
    onClose();
  });

  const preview = previewOf(form.values, today);
  const endMoves = preview && preview.endDate !== regimenOf(medication.schedule).endDate;
  return (
    <FormSheet
      title={`Edit ${medication.name}`}
      form={form}
      submit="Save changes"
      onClose={onClose}
    >
      <OrderFields field={form.field} values={form.values} />
      <PickerField
        mode="date"
        label="Change applies from"
        hint="Logged and missed doses keep what they had."
        {...form.field('from')}
      />
      {preview && <ClockChangeNote regimen={preview} moment={moment} />}
      {endMoves && <HeldChoice plan={plan} {...form.field('heldResult')} />}
    </FormSheet>
  );
}
