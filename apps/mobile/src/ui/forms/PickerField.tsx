import { toInstant } from '@ivf/domain/time/instants';
import { wallClock } from '@ivf/domain/time/zones';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { useFormats } from '../formats';
import { Field, type Labelled } from './Field';
import type { Bound } from './useForm';

export type PickerProps = Labelled & Bound<string> & { mode: 'date' | 'time' };

/** A plain date or a wall time. The picker runs in UTC, so that the phone's zone cannot shift it. */
export function PickerField({ mode, value, onChange, ...field }: PickerProps): ReactNode {
  const formats = useFormats();
  const [shown, setShown] = useState<Date | null>(null);
  const label = value && (mode === 'date' ? formats.date(value) : formats.wallTime(value));

  function toggle(): void {
    const start = value || wallClock(toInstant(Date.now()), formats.zone)[mode];
    if (!value) onChange(start);
    setShown(shown ? null : new Date(mode === 'date' ? start : `2000-01-01T${start}:00Z`));
  }

  return (
    <Field {...field}>
      <Button
        icon={mode === 'date' ? 'timeline' : 'time'}
        label={label}
        spoken={`${field.label} ${label}`}
        onPress={toggle}
      />
      {shown && (
        <DateTimePicker
          mode={mode}
          timeZoneName="UTC"
          value={shown}
          onDismiss={() => setShown(null)}
          onValueChange={(_, picked) => {
            setShown(Platform.OS === 'ios' ? picked : null);
            onChange(wallClock(picked.toISOString(), 'UTC')[mode]);
          }}
        />
      )}
    </Field>
  );
}
