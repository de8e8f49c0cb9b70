import type { Instant } from '@ivf/domain/time/instants';
import { timesToPickFrom } from '@ivf/domain/triggers/night';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/useNow';
import { useWording } from '../../ui/language';
import { Line, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { useTriggerTime } from '../../ui/useTriggerTime';
import { triggerWording } from './wording';

/** She confirms a trigger by picking its time from among those that it is mistaken for. */
export function PickTheTime({
  scheduledAt,
  repeats,
  onRight,
}: {
  scheduledAt: Instant;
  /** The times of her later trigger injections. */
  repeats: Instant[];
  onRight: () => unknown;
}): ReactNode {
  const words = useWording(triggerWording);
  const say = useTriggerTime(useNow(), 'own');
  const [wrong, setWrong] = useState(false);
  return (
    <Stack gap="s">
      <Text strong>{repeats.length > 0 ? words.pickFirst : words.pick}</Text>
      <Section>
        {timesToPickFrom(scheduledAt, repeats).map((at) => (
          <Line
            key={at}
            selected
            onPress={() => {
              if (at === scheduledAt) onRight();
              else setWrong(true);
            }}
          >
            <Text strong colour="accent">
              {say(at)}
            </Text>
          </Line>
        ))}
      </Section>
      {wrong && <Banner tone="amber" text={words.wrong(say(scheduledAt))} />}
    </Stack>
  );
}
