import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, TARGET, type Tone, useColours } from './theme';

const LEAST_TEXT_WIDTH = 140;

export function Banner({
  tone = 'accent',
  text,
  action,
}: {
  tone?: Tone;
  text: string;
  action?: ReactNode;
}): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Row
      role="alert"
      gap="m"
      style={{
        backgroundColor,
        borderRadius: radius.control,
        minHeight: TARGET,
        paddingHorizontal: space.m,
      }}
    >
      <Icon name={tone} colour={tone} />
      <Row grow wrap gap="none">
        <Text style={{ flexGrow: 1, flexBasis: LEAST_TEXT_WIDTH, paddingVertical: space.m }}>
          {text}
        </Text>
        {action}
      </Row>
    </Row>
  );
}

/** Status is always word, icon and colour together. */
export function Badge({ tone, word }: { tone: Tone; word: string }): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Row
      gap="xs"
      style={{
        maxWidth: '100%',
        backgroundColor,
        borderRadius: radius.control,
        paddingHorizontal: space.s,
        paddingVertical: space.xs,
      }}
    >
      <Icon name={tone} colour={tone} size={16} />
      <Text size="small" strong colour={tone}>
        {word}
      </Text>
    </Row>
  );
}
