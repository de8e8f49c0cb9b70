import type { CSSProperties, ReactNode } from 'react';
import { useScheme } from '../theme';
import { Field, useInputLook } from './Field';
import type { PickerProps } from './PickerField';

export function PickerField({ mode, value, onChange, ...field }: PickerProps): ReactNode {
  const look = useInputLook(field.error) as CSSProperties;
  const colorScheme = useScheme();
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...look,
          colorScheme,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
        }}
      />
    </Field>
  );
}
