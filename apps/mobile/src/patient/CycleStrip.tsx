import { currentCycle, cycleDay } from '@ivf/domain/plans/cycles';
import type { Plan } from '@ivf/domain/plans/records';
import { timelineOf } from '@ivf/domain/plans/timeline';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../ui/language';
import { Row, Stack } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { space, useColours } from '../ui/theme';
import { patientWording } from './wording';

/** The cycle day, and how far through the planned days she is. */
export function CycleStrip({ plan, date }: { plan: Plan; date: PlainDate }): ReactNode {
  const [words, colours] = [useWording(patientWording), useColours()];
  const cycle = currentCycle(plan.cycles, date);
  const day = cycle && cycleDay(cycle, date);
  if (!cycle || day === null) return null;
  const lastDay = timelineOf(plan, cycle.id).at(-1)?.cycleDay ?? day;
  return (
    <Stack gap="s">
      <Row>
        <Text strong>{words.cycleDay(day)}</Text>
        <Hint>{cycle.name}</Hint>
      </Row>
      <Row
        gap="none"
        aria-hidden
        style={{ backgroundColor: colours.hairline, borderRadius: space.xs, overflow: 'hidden' }}
      >
        <View style={{ flex: day, height: space.xs, backgroundColor: colours.accent }} />
        <View style={{ flex: Math.max(0, lastDay - day) }} />
      </Row>
    </Stack>
  );
}
