import type { ReactNode } from 'react';
import { Line, Stack } from './layout';
import { Hint, Text } from './Text';

/** A labelled value, or nothing when there is no value. */
export function Fact({ label, value }: { label: string; value?: string | null }): ReactNode {
  return (
    !!value && (
      <Line>
        <Stack gap="none" grow>
          <Hint>{label}</Hint>
          <Text selectable>{value}</Text>
        </Stack>
      </Line>
    )
  );
}
