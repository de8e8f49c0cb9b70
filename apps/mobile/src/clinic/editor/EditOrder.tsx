import { staleVersion, updateMedication, versionChanges } from '@ivf/contract/medications';
import type { Medication } from '@ivf/domain/orders/records';
import { regimenOf } from '@ivf/domain/orders/schedule';
import type { PlainDate } from '@ivf/domain/time/dates';
import { amountText } from '@ivf/domain/typing/amounts';
import type { ReactNode } from 'react';
import { isProblem } from '../../data/errors';
import { useAction } from '../../data/queries';
import { useFormats } from '../../ui/formats';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import type { Chart } from '../patient-detail/chart';
import { ClockChangeNote } from './ClockChangeNote';
import { OrderFields } from './OrderFields';
import { previewOf, type TypedOrder, typedOrder, withEnd } from './typed-order';

const LABELS: Record<string, string> = {
  name: 'Drug',
  rxcui: 'Drug code',
  dose: 'Amount',
  unit: 'Unit',
  route: 'Route',
  times: 'Times',
  windowMin: 'Window',
  startDate: 'Start',
  endDate: 'End',
  critical: 'Critical',
  callToday: 'Call today',
  instructions: 'Instructions',
};

const said = (value: unknown): string => [value as string | null].flat().join(', ') || 'none';

function describe({ field, from, to }: { field: string; from: unknown; to: unknown }): string {
  return `${LABELS[field] ?? field}: ${said(from)} → ${said(to)}`;
}

/** With the amount and times that hold today. */
function asTyped(medication: Medication, today: PlainDate): TypedOrder {
  const { name, rxcui, unit, route, windowMin, critical, callToday, instructions, schedule } =
    medication;
  const { startDate, endDate } = regimenOf(schedule);
  const current = schedule.segments.find(({ to }) => to === null || to >= today);
  const { dose, times } = regimenOf(current ? { segments: [current] } : schedule);
  return {
    name,
    unit,
    route,
    critical,
    callToday,
    startDate,
    rxcui: rxcui ?? '',
    dose: amountText(dose),
    times: times.join(', '),
    windowMin: String(windowMin),
    endDate: endDate ?? '',
    untilStopped: endDate === null,
    instructions: instructions ?? '',
  };
}

export function EditOrder({
  chart,
  medication,
  onClose,
}: {
  chart: Chart;
  medication: Medication;
  onClose: () => void;
}): ReactNode {
  const [update, formats] = [useAction(updateMedication), useFormats()];
  const initial = asTyped(medication, chart.today);

  const form = useForm({ ...initial, from: chart.today }, async (values, confirm) => {
    const [old, order] = [withEnd(initial), withEnd(values)].map((one): Record<string, unknown> =>
      typedOrder.parse(one),
    );
    const later = values.from > chart.today;
    // An amount is always sent with a new unit, and with a date, where it may replace a planned change.
    const sent = later || values.unit !== initial.unit ? ['dose'] : [];
    const changes = Object.keys(LABELS)
      .map((field) => ({ field, from: old?.[field], to: order?.[field] }))
      .filter(({ field, from, to }) => said(from) !== said(to) || sent.includes(field));
    if (changes.length === 0) throw new Error('Nothing has been changed.');
    const body = updateMedication.body.parse({
      ...Object.fromEntries(changes.map(({ field, to }) => [field, to])),
      baseVersion: medication.version,
      from: values.from,
    });
    const title = `Change ${medication.name} from ${later ? formats.date(values.from) : 'now'}?`;
    const planned = medication.schedule.segments
      .slice(1)
      .findLast(({ from }) => from > chart.today);
    const lines = changes.map(describe);
    if (planned && (body.dose !== undefined || body.times)) {
      lines.push(`This overrides the change already planned from ${formats.date(planned.from)}.`);
    }
    if (!(await confirm({ title, lines, yes: 'Confirm change' }))) return;
    await update.mutateAsync({ params: { id: medication.id }, body }).catch((error: unknown) => {
      if (!isProblem(error, staleVersion)) throw error;
      const theirs = versionChanges.parse(error.problem.changes).map(describe);
      throw new Error(
        [error.message, ...theirs, 'Close this and open it again to edit the new version.'].join(
          '\n',
        ),
      );
    });
    onClose();
  });

  const preview = previewOf(form.values, chart.today);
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
      {preview && (
        <ClockChangeNote regimen={preview} moment={{ now: chart.now, zone: chart.plan.timezone }} />
      )}
    </FormSheet>
  );
}
