import { stopMedication } from '@ivf/contract/medications';
import type { Medication } from '@ivf/domain/orders/records';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { type Formats, useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Line, Section, Stack } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { EditOrder } from '../editor/EditOrder';
import { NewOrder } from '../editor/NewOrder';
import { type Chart, inCycle } from './chart';
import { PlanGrid } from './PlanGrid';

function linesOf(
  { schedule, unit, stoppedAt, stopReason }: Medication,
  today: string,
  formats: Formats,
): string[] {
  if (stoppedAt) return [`Stopped ${formats.moment(stoppedAt)}: ${stopReason ?? ''}`];
  return schedule.segments
    .filter(({ to }, index, all) => index === all.length - 1 || to === null || to >= today)
    .map(({ from, to, amounts }) => {
      const times = amounts.map(
        ({ time, dose }) => `${formats.amount({ dose, unit })} at ${formats.wallTime(time)}`,
      );
      return `${times.join(', ')} · ${formats.date(from)} ${to ? `to ${formats.date(to)}` : 'until stopped'}`;
    });
}

function StopSheet({
  medication,
  onClose,
}: {
  medication: Medication;
  onClose: () => void;
}): ReactNode {
  const stop = useAction(stopMedication);
  const form = useForm({ reason: '' }, (body) =>
    stop.mutateAsync({ params: { id: medication.id }, body }).then(onClose),
  );
  return (
    <FormSheet
      title={`Stop ${medication.name}?`}
      form={form}
      submit="Stop medication"
      onClose={onClose}
    >
      <Text>
        Her open and future doses are withdrawn, and she is told at once. This cannot be undone.
      </Text>
      <TextField
        label="Reason"
        hint="Part of her own record, which she may see."
        autoFocus
        {...form.field('reason')}
      />
    </FormSheet>
  );
}

export function Medications(chart: Chart): ReactNode {
  const formats = useFormats();
  const [open, setOpen] = useState<'new' | { edit: Medication } | { stop: Medication } | null>(
    null,
  );
  const medications = inCycle(chart, chart.plan.medications);
  const close = (): void => setOpen(null);
  const add = chart.editable && (
    <Button kind="main" icon="add" label="Add medication" onPress={() => setOpen('new')} />
  );
  return (
    <>
      <Section title="Medications" action={add}>
        {medications.length === 0 && <Empty text="No medications ordered." />}
        {medications.map((one) => (
          <Line key={one.id}>
            <Stack gap="none" grow>
              <Text strong colour={one.stoppedAt ? 'muted' : 'ink'}>
                {one.critical ? `${one.name} (critical)` : one.name}
              </Text>
              {linesOf(one, chart.today, formats).map((line) => (
                <Hint key={line}>{line}</Hint>
              ))}
            </Stack>
            {chart.editable && !one.stoppedAt && (
              <>
                <Button
                  kind="quiet"
                  label="Edit"
                  spoken={`Edit ${one.name}`}
                  onPress={() => setOpen({ edit: one })}
                />
                <Button
                  kind="quiet"
                  label="Stop"
                  spoken={`Stop ${one.name}`}
                  onPress={() => setOpen({ stop: one })}
                />
              </>
            )}
          </Line>
        ))}
      </Section>
      {medications.length > 0 && <PlanGrid {...chart} />}
      {open === 'new' ? (
        <NewOrder chart={chart} onClose={close} />
      ) : (
        open &&
        ('edit' in open ? (
          <EditOrder chart={chart} medication={open.edit} onClose={close} />
        ) : (
          <StopSheet medication={open.stop} onClose={close} />
        ))
      )}
    </>
  );
}
