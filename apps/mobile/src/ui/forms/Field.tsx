import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Stack } from '../layout';
import { Hint, Text } from '../Text';
import { FONT, radius, space, TARGET, useColours } from '../theme';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row with other fields. */
  grow?: boolean;
}

export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: Labelled & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs" style={grow && { flexGrow: 1, flexBasis: 140, alignSelf: 'flex-start' }}>
      <Text size="small" strong>
        {label}
      </Text>
      {children}
      {error ? (
        <Hint role="alert" colour="red">
          {error}
        </Hint>
      ) : (
        !!hint && <Hint>{hint}</Hint>
      )}
    </Stack>
  );
}

export function useInputLook(error?: string): TextStyle {
  const colours = useColours();
  return {
    minHeight: TARGET,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colours.red : colours.border,
    backgroundColor: colours.surface,
    color: colours.ink,
    fontFamily: FONT.regular,
    fontSize: 16,
  };
}
