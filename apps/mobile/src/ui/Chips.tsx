import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { toggledBy } from './toggle';
import { radius, space, TARGET, useColours } from './theme';

interface Props<Value extends string> {
  label: string;
  /** Each value's label. */
  options: Record<Value, string>;
  value: string | null;
  onChange: (value: NoInfer<Value>) => void;
}

export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const colours = useColours();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          {...toggledBy(() => onChange(option))}
          style={({ pressed }) => ({
            minHeight: TARGET,
            minWidth: TARGET,
            maxWidth: '100%',
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: space.m,
            borderRadius: radius.control,
            borderWidth: option === value ? 2 : 1,
            borderColor: option === value ? colours.accent : colours.hairline,
            backgroundColor: option === value || pressed ? colours.accentWash : colours.surface,
          })}
        >
          <Text size="small" strong colour={option === value ? 'accent' : 'muted'}>
            {options[option]}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}
