import type { ReactNode } from 'react';
import { Line, Row, Section, Stack } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  warning?: ReactNode;
  /** Why the last answer was not stored. */
  failure?: ReactNode;
  /** The answers. */
  children: ReactNode;
}

/** A question that stays on the screen until it is answered. */
export function Prompt({ title, text, warning, failure, children }: Props): ReactNode {
  return (
    <Section>
      <Line>
        <Stack gap="s" grow role="group" aria-label={title}>
          <Text role="heading" aria-level={2} size="heading">
            {title}
          </Text>
          {!!text && <Text>{text}</Text>}
          {warning}
          <Row wrap>{children}</Row>
          {failure}
        </Stack>
      </Line>
    </Section>
  );
}
