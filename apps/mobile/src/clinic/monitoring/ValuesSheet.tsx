import { type Monitoring, recordMonitoring } from '@ivf/contract/monitoring';
import type { PlainDate } from '@ivf/domain/time/dates';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Hint } from '../../ui/Text';
import { changedValues, typedValues } from './typed-values';
import { ValueFields } from './ValueFields';
import { FINDING_KINDS } from '@ivf/domain/monitoring/records';

interface Props {
  cycleId: string;
  monitoring: Monitoring;
  today: PlainDate;
  onClose: () => void;
}

export function ValuesSheet({ cycleId, monitoring, today, onClose }: Props): ReactNode {
  const record = useAction(recordMonitoring);
  const [shown, setShown] = useState(() => typedValues(monitoring, today));
  const [initial] = useState({ ...shown, date: today });
  const form = useForm(initial, async (typed) => {
    const body = changedValues(typed, shown, typed.date, monitoring.labUnits);
    await record.mutateAsync({ params: { id: cycleId }, body });
    onClose();
  });

  /** What she has typed stays; the other fields show what that day already has. */
  function changeDate(date: PlainDate): void {
    const stored = typedValues(monitoring, date);
    for (const kind of FINDING_KINDS) {
      if (form.values[kind] === shown[kind]) form.field(kind).onChange(stored[kind]);
    }
    form.field('date').onChange(date);
    setShown(stored);
  }

  return (
    <FormSheet title="Enter values" form={form} submit="Save values" onClose={onClose}>
      <PickerField mode="date" label="Date" {...form.field('date')} onChange={changeDate} />
      <ValueFields field={form.field} system={monitoring.labUnits} />
      <Hint>
        She sees these under Results, with no notice. A pregnancy test is held for your call, unless
        she chose otherwise. Emptying a field withdraws its value.
      </Hint>
    </FormSheet>
  );
}
