import { currentCycle, cycleDay } from '@ivf/domain/plans/cycles';
import { isStillExpected } from '@ivf/domain/plans/next-up';
import type { Plan } from '@ivf/domain/plans/records';
import { timelineOf } from '@ivf/domain/plans/timeline';
import { inOrder } from '@ivf/domain/protocols/anchors';
import { phaseWording, stageOf } from '@ivf/domain/protocols/phases';
import { daysBetween } from '@ivf/domain/time/dates';
import { type Instant, latest } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { lapsedTrigger } from '@ivf/domain/triggers/lapsed';
import { countedDate } from '@ivf/domain/triggers/night';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Row, Stack } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { space, useColours } from '../ui/theme';
import { estimateWording } from './estimates';
import { patientWording } from './wording';

/** An estimate that has come and is still not set stays in view for so long. */
const AWAITED_DAYS = 3;

/** Her phase and day, how far through the cycle she is, and its next key day. */
export function CycleStrip({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const date = dateAt(now, plan.timezone);
  const words = useWording(patientWording);
  const colours = useColours();
  const phases = useWording(phaseWording);
  const estimates = useWording(estimateWording);
  const formats = useFormats();
  const cycle = currentCycle(plan.cycles, date);
  const day = cycle && cycleDay(cycle, date);
  if (!cycle || day === null || lapsedTrigger(plan, cycle.id, now)) return null;
  const stage = stageOf(cycle, countedDate(plan, cycle.id, date));
  const keyDays = inOrder(cycle.anchors);
  const lastSet = keyDays.findLastIndex(({ estimated }) => !estimated);
  const ahead = keyDays.find(
    (one, index) =>
      one.date > date || (index > lastSet && daysBetween(one.date, date) <= AWAITED_DAYS),
  );
  const next = ahead && isStillExpected(plan, cycle.id, ahead) ? ahead : undefined;
  const lastDate = latest(keyDays.map((one) => one.date));
  const lastDay =
    (lastDate ? cycleDay(cycle, lastDate) : timelineOf(plan, cycle.id).at(-1)?.cycleDay) ?? 0;
  const source = plan.cycles.find(({ id }) => id === cycle.followsCycleId);
  const say = (what: string, when: string): string =>
    next?.estimated ? estimates.around(what, when) : `${what}: ${when}`;
  return (
    <Stack gap="s">
      <Row wrap>
        <Text strong>{stage ? phases.stages[stage.phase](stage.days) : words.cycleDay(day)}</Text>
        <Hint>{source ? `${cycle.name} · ${estimates.embryosFrom(source.name)}` : cycle.name}</Hint>
      </Row>
      {lastDay > 1 && (
        <Row
          gap="none"
          aria-hidden
          style={{ backgroundColor: colours.hairline, borderRadius: space.xs, overflow: 'hidden' }}
        >
          <View style={{ flex: day, height: space.xs, backgroundColor: colours.accent }} />
          <View style={{ flex: Math.max(0, lastDay - day) }} />
        </Row>
      )}
      {next && (
        <Hint>
          {next.date > date
            ? say(phases.anchors[next.anchor], formats.date(next.date))
            : estimates.awaited(phases.anchors[next.anchor])}
        </Hint>
      )}
    </Stack>
  );
}
