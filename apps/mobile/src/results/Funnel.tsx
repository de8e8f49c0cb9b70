import { type Embryo, type EmbryoReport, funnelOf } from '@ivf/domain/results/embryos';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../ui/language';
import { Line, Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { space, useColours } from '../ui/theme';
import { resultWording } from './wording';

/** Each step as a bar, against the eggs that there were. It is one row of a `Section`. */
export function Funnel({ report }: { report: EmbryoReport }): ReactNode {
  const words = useWording(resultWording);
  const colours = useColours();
  const steps = funnelOf(report);
  const most = Math.max(1, ...steps.map(({ count }) => count));
  return (
    steps.length > 0 && (
      <Line>
        <Stack grow role="list">
          {steps.map(({ step, count }) => (
            <Stack key={step} gap="xs" role="listitem">
              <Row style={{ justifyContent: 'space-between' }}>
                <Text>{words.steps[step]}</Text>
                <Text size="heading">{count}</Text>
              </Row>
              <View
                style={{ height: space.s, borderRadius: space.xs, backgroundColor: colours.sunken }}
              >
                <View
                  style={{
                    flex: 1,
                    width: `${(100 * count) / most}%`,
                    borderRadius: space.xs,
                    backgroundColor: colours.accent,
                  }}
                />
              </View>
            </Stack>
          ))}
        </Stack>
      </Line>
    )
  );
}

/** An embryo's name with its grade, and what else is known of it. */
export function useEmbryoText(): (embryo: Embryo) => [title: string, about: string] {
  const words = useWording(resultWording);
  return ({ number, grade, day, fate, genetics }) => [
    [words.embryo(number), grade].filter(Boolean).join(' · '),
    [day !== null && words.day(day), words.fates[fate], genetics && words.genetics[genetics]]
      .filter(Boolean)
      .join(' · '),
  ];
}
