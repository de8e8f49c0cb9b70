import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Line, Stack } from './layout';
import { Hint, Text } from './Text';

interface Props {
  title: string;
  about?: string | null;
  onPress: () => void;
  /** Such as a badge. */
  children?: ReactNode;
}

/** A row that leads to another screen. */
export function LinkLine({ title, about, onPress, children }: Props): ReactNode {
  return (
    <Line onPress={onPress}>
      <Stack gap="none" grow>
        <Text strong>{title}</Text>
        {!!about && <Hint>{about}</Hint>}
      </Stack>
      {children}
      <Icon name="forward" colour="muted" />
    </Line>
  );
}
