import type { ReactNode } from 'react';
import { Stack } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';

interface Props {
  /** Written by the reader's own side. */
  ours: boolean;
  body: string;
  /** Who, when and how far it has got. */
  caption: (string | false | null)[];
  children?: ReactNode;
}

export function Bubble({ ours, body, caption, children }: Props): ReactNode {
  const colours = useColours();
  return (
    <Stack
      gap="xs"
      style={{ alignItems: ours ? 'flex-end' : 'flex-start', paddingBottom: space.m }}
    >
      <Stack
        gap="s"
        style={{
          maxWidth: '85%',
          padding: space.m,
          borderRadius: radius.surface,
          backgroundColor: ours ? colours.accentWash : colours.surface,
        }}
      >
        {children}
        {body !== '' && <Text selectable>{body}</Text>}
      </Stack>
      <Hint>{caption.filter(Boolean).join(' · ')}</Hint>
    </Stack>
  );
}
