import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Colour, FONT, useColours } from './theme';

const SIZES = {
  amount: { fontSize: 48, lineHeight: 56 },
  longAmount: { fontSize: 40, lineHeight: 48 },
  title: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
};

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  colour?: Colour;
  strong?: boolean;
}

export function Text({ size = 'body', colour = 'ink', strong, style, ...rest }: Props): ReactNode {
  const colours = useColours();
  const fontFamily = (strong ?? (size !== 'body' && size !== 'small')) ? FONT.strong : FONT.regular;
  return (
    <NativeText
      style={[
        SIZES[size],
        { color: colours[colour], fontFamily, fontVariant: ['tabular-nums'], flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

/** Small, muted text under or beside something else. */
export function Hint(props: Props): ReactNode {
  return <Text size="small" colour="muted" {...props} />;
}
