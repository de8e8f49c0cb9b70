import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Colour, radius, space, TARGET, useColours } from './theme';

const KINDS = {
  main: { fill: 'accent', ink: 'onAccent' },
  plain: { fill: 'accentWash', ink: 'accent' },
  quiet: { fill: null, ink: 'accent' },
  /** On a surface that is itself filled with the accent. */
  inverse: { fill: 'onAccent', ink: 'accent' },
  inverseQuiet: { fill: null, ink: 'onAccent' },
} satisfies Record<string, { fill: Colour | null; ink: Colour }>;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  /** Spoken in place of a label that repeats down a list. */
  spoken?: string;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  iconOnly,
  spoken,
  busy = false,
}: Props): ReactNode {
  const colours = useColours();
  const { fill, ink } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => void onPress()}
      style={({ pressed }) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        minHeight: TARGET,
        minWidth: TARGET,
        paddingHorizontal: fill ? space.l : space.s,
        borderRadius: radius.control,
        backgroundColor: fill ? colours[fill] : undefined,
        opacity: pressed || busy ? 0.6 : 1,
      })}
    >
      {icon && <Icon name={icon} colour={ink} />}
      {!iconOnly && (
        <Text strong colour={ink}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
