import type { ReactNode } from 'react';
import { TextField } from '../../ui/forms/fields';
import type { Bound } from '../../ui/forms/useForm';

export function PasswordField(
  props: Bound<string> & { label: string; autoFocus?: boolean },
): ReactNode {
  return (
    <TextField secureTextEntry autoComplete="current-password" autoCapitalize="none" {...props} />
  );
}
