import { Children, type ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { radius, space, TARGET, useColours } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Stack({ gap = 'm', grow, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />;
}

export function Row({ wrap, gap = 's', style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <Stack
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]}
      {...rest}
    />
  );
}

/** Rows on one surface with hairlines between them, under an optional heading. */
export function Section({
  title,
  action,
  children,
}: {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const colours = useColours();
  return (
    <Stack gap="s">
      {title !== undefined && (
        <Row style={{ justifyContent: 'space-between' }}>
          <Text role="heading" aria-level={2} size="heading">
            {title}
          </Text>
          {action}
        </Row>
      )}
      <View
        style={{
          backgroundColor: colours.hairline,
          borderRadius: radius.surface,
          gap: 1,
          overflow: 'hidden',
        }}
      >
        {Children.toArray(children)}
      </View>
    </Stack>
  );
}

export function Line({
  onPress,
  selected,
  dense,
  children,
}: {
  onPress?: () => void;
  selected?: boolean;
  dense?: boolean;
  children: ReactNode;
}): ReactNode {
  const colours = useColours();
  const look = (active = false): ViewProps['style'] => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    paddingHorizontal: space.l,
    paddingVertical: dense ? space.s : space.m,
    backgroundColor: active ? colours.accentWash : colours.surface,
  });
  if (!onPress) return <View style={look()}>{children}</View>;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => look(pressed || selected)}>
      {children}
    </Pressable>
  );
}
