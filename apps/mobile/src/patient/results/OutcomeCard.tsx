import { type CycleOutcome, pregnancyOn } from '@ivf/domain/results/outcomes';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Line, Section, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { herResultWording } from './wording';

/** A pregnancy's age and due date, or a few kind words. */
export function OutcomeCard({
  outcome: { kind, transfer, comment },
  today,
  plainly,
}: {
  outcome: CycleOutcome;
  today: PlainDate;
  /** Says what the bad news is. Today does not, since others may see her screen, and she sees it daily. */
  plainly?: boolean;
}): ReactNode {
  const words = useWording(herResultWording);
  const formats = useFormats();
  const pregnancy = transfer && pregnancyOn(today, transfer);
  return (
    <Section>
      <Line>
        <Stack gap="xs" grow>
          {pregnancy && <Hint>{words.pregnant}</Hint>}
          <Text size={pregnancy ? 'title' : 'heading'}>
            {pregnancy ? words.age(pregnancy.weeks, pregnancy.days) : words.sorry}
          </Text>
          {plainly && kind !== 'pregnant' && <Text strong>{words.outcomes[kind]}</Text>}
          <Text>
            {pregnancy ? words.due(formats.fullDate(pregnancy.dueDate)) : words.sorryAbout}
          </Text>
        </Stack>
      </Line>
      <Fact label={words.comment} value={comment} />
    </Section>
  );
}
