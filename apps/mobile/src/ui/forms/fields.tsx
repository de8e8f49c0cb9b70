import type { ReactNode } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { Chips } from '../Chips';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { space, TARGET } from '../theme';
import { toggledBy } from '../toggle';
import { Field, type Labelled, useInputLook } from './Field';
import type { Bound } from './useForm';

type Typing = Pick<
  TextInputProps,
  'inputMode' | 'autoComplete' | 'autoCapitalize' | 'autoFocus' | 'secureTextEntry' | 'multiline'
>;

export function TextField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  onSubmit,
  lines = 3,
  ...typing
}: Labelled & Bound<string> & Typing & { lines?: number }): ReactNode {
  return (
    <Field {...{ label, hint, error, grow }}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[
          useInputLook(error),
          typing.multiline && { minHeight: ((lines + 1) * TARGET) / 2, textAlignVertical: 'top' },
        ]}
        {...typing}
      />
    </Field>
  );
}

export function ChoiceField<Value extends string>(
  props: Labelled &
    Omit<Bound<string | null>, 'onChange'> & {
      options: Record<Value, string>;
      onChange: (value: NoInfer<Value>) => void;
    },
): ReactNode {
  return (
    <Field {...props}>
      <Chips {...props} />
    </Field>
  );
}

export function CheckField({
  label,
  value,
  onChange,
  error,
}: Labelled & Bound<boolean>): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      {...toggledBy(() => onChange(!value))}
      style={({ pressed }) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: TARGET,
        opacity: pressed ? 0.6 : 1,
      })}
    >
      <Icon name={value ? 'checked' : 'unchecked'} colour={error ? 'red' : 'accent'} size={24} />
      <Text style={{ flex: 1 }}>
        {label}
        {!!error && <Text size="small" colour="red">{`\n${error}`}</Text>}
      </Text>
    </Pressable>
  );
}
