import { getAppliedProtocol } from '@ivf/contract/protocols';
import type { Cycle } from '@ivf/domain/plans/records';
import {
  type Anchor,
  type AnchorDate,
  inOrder,
  isSetByTrigger,
} from '@ivf/domain/protocols/anchors';
import { phaseWording, stageOf } from '@ivf/domain/protocols/phases';
import { freedOfTrigger, lapsedTrigger } from '@ivf/domain/triggers/lapsed';
import { countedDate } from '@ivf/domain/triggers/night';
import { triggerState } from '@ivf/domain/triggers/state';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { useRoute } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Row, Stack } from '../../ui/layout';
import { LoadState } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';
import type { Chart } from '../patient-detail/chart';
import { TriggerSheet } from '../triggers/TriggerSheet';
import { ApplySheet } from './ApplySheet';
import { MoveSheet } from './MoveSheet';
import { ANCHOR_NAMES } from './points';

type Day = AnchorDate & { anchor: Anchor };

function DayTile({
  day,
  time,
  onPress,
}: {
  day: Day;
  time?: string;
  onPress?: () => void;
}): ReactNode {
  const colours = useColours();
  const formats = useFormats();
  const { anchor, date, estimated } = day;
  return (
    <Pressable
      role="button"
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => ({
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radius.control,
        borderWidth: 1,
        borderStyle: estimated ? 'dashed' : 'solid',
        borderColor: estimated ? colours.border : colours.hairline,
        backgroundColor: colours[pressed ? 'accentWash' : estimated ? 'ground' : 'surface'],
      })}
    >
      <Hint>{ANCHOR_NAMES[anchor]}</Hint>
      <Text size="small" strong={!estimated}>
        {estimated ? `About ${formats.date(date)}` : (time ?? formats.date(date))}
      </Text>
    </Pressable>
  );
}

function CycleDays({
  chart,
  cycle,
  apply,
}: {
  chart: Chart;
  cycle: Cycle;
  apply: ReactNode;
}): ReactNode {
  const formats = useFormats();
  const { plan, today, editable } = chart;
  const query = useRoute(getAppliedProtocol, { params: { id: cycle.id } });
  const applied = query.data?.protocol ?? null;
  const [open, setOpen] = useState<Day | 'trigger'>();
  const trigger = plan.triggers.find(({ cycleId }) => cycleId === cycle.id);
  const stage = cycle.closedAs ? null : stageOf(cycle, countedDate(plan, cycle.id, today));
  const lapsed = lapsedTrigger(plan, cycle.id, chart.now);
  const phase = lapsed
    ? `Trigger ${triggerState(lapsed, plan.doses, chart.now) === 'missed' ? 'not taken' : 'stopped'}`
    : stage && phaseWording.en.stages[stage.phase](stage.days);
  const source = plan.cycles.find(({ id }) => id === cycle.followsCycleId);
  const waiting =
    applied?.template.drugs.filter(({ start }) => cycle.anchors[start.anchor]?.estimated) ?? [];
  const freed = freedOfTrigger(plan, cycle, chart.now);
  const isOrdered = ({ anchor, estimated }: Day): boolean =>
    !estimated && isSetByTrigger(freed.anchors, anchor);
  const timeOf = (day: Day): string | undefined =>
    trigger && isOrdered(day)
      ? formats.moment(day.anchor === 'trigger' ? trigger.scheduledAt : trigger.retrievalAt)
      : undefined;
  const sheet = { chart, cycle, onClose: () => setOpen(undefined) };
  return (
    <Stack gap="s">
      <Row wrap>
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text role="heading" aria-level={2} size="heading">
            {phase ?? cycle.name}
          </Text>
          <Hint>
            {[phase && cycle.name, source && `Embryos from ${source.name}`]
              .filter(Boolean)
              .join(' · ')}
          </Hint>
        </Stack>
        {apply}
        {editable && (cycle.anchors.trigger ?? !cycle.anchors.start) && (
          <Button
            label={trigger ? 'Change trigger' : 'Order trigger'}
            onPress={() => setOpen('trigger')}
          />
        )}
      </Row>
      {query.isError && <LoadState query={query} />}
      <Row wrap style={{ alignItems: 'stretch' }}>
        {inOrder(cycle.anchors).map((day) => (
          <DayTile
            key={day.anchor}
            day={day}
            time={timeOf(day)}
            onPress={editable ? () => setOpen(isOrdered(day) ? 'trigger' : day) : undefined}
          />
        ))}
      </Row>
      {!cycle.closedAs &&
        waiting.map(({ name, start }, index) => (
          <Hint key={index}>{`${name} waits until “${ANCHOR_NAMES[start.anchor]}” is set.`}</Hint>
        ))}
      {open === 'trigger'
        ? query.data && <TriggerSheet {...sheet} applied={applied} />
        : open &&
          applied && (
            <MoveSheet
              {...sheet}
              cycle={open.anchor === 'insemination' ? freed : cycle}
              applied={applied}
              day={open}
            />
          )}
    </Stack>
  );
}

interface Props {
  chart: Chart;
  /** A closed cycle cannot be edited, but the next can be started. */
  mayStart: boolean;
  onStarted: (cycleId: string) => void;
}

/** Her phase and key days, from which staff start a protocol, move a day and order the trigger. */
export function KeyDays({ chart, mayStart, onStarted }: Props): ReactNode {
  const [applying, setApplying] = useState(false);
  const { cycle } = chart;
  const apply = mayStart && (
    <Button
      kind={cycle ? 'quiet' : 'plain'}
      label="Start from a protocol"
      onPress={() => setApplying(true)}
    />
  );
  return (
    <>
      {cycle ? <CycleDays {...{ chart, cycle, apply }} /> : apply}
      {applying && (
        <ApplySheet chart={chart} onApplied={onStarted} onClose={() => setApplying(false)} />
      )}
    </>
  );
}
