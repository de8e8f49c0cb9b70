import type { PatientStatus } from '@ivf/domain/status/status';
import { memo, type ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Line, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { LevelBadge } from '../status/LevelBadge';
import { adherenceText, Reasons } from '../status/Reasons';

const COLUMNS = {
  level: { width: 84, alignItems: 'flex-start' },
  name: { flex: 2 },
  why: { flex: 4 },
  day: { width: 68, textAlign: 'right' },
  adherence: { width: 80, textAlign: 'right' },
  activity: { flex: 2, textAlign: 'right' },
} as const;

export function ColumnHeadings(): ReactNode {
  return (
    <Line>
      <Hint style={COLUMNS.level}>Status</Hint>
      <Hint style={COLUMNS.name}>Patient</Hint>
      <Hint style={COLUMNS.why}>Why</Hint>
      <Hint style={COLUMNS.day}>Cycle day</Hint>
      <Hint style={COLUMNS.adherence}>Adherence</Hint>
      <Hint style={COLUMNS.activity}>Last activity</Hint>
    </Line>
  );
}

interface Props {
  status: PatientStatus;
  /** In columns, where there is room for them. */
  tabular: boolean;
  selected: boolean;
  onOpen: (patientId: string) => void;
}

export const StatusRow = memo(function StatusRow(props: Props): ReactNode {
  const { status, tabular, selected, onOpen } = props;
  const { moment } = useFormats();
  const { cycleDay, displayName, lastActivityAt } = status;
  const activity = lastActivityAt === null ? 'No activity yet' : moment(lastActivityAt);
  const day = cycleDay === null ? null : `Day ${cycleDay}`;

  return (
    <Line selected={selected} onPress={() => onOpen(status.patientId)}>
      {tabular ? (
        <>
          <Stack style={COLUMNS.level}>
            <LevelBadge level={status.level} />
          </Stack>
          <Text size="small" strong style={COLUMNS.name}>
            {displayName}
          </Text>
          <Stack gap="none" style={COLUMNS.why}>
            <Reasons status={status} />
          </Stack>
          <Text size="small" style={COLUMNS.day}>
            {day ?? '—'}
          </Text>
          <Text size="small" style={COLUMNS.adherence}>
            {adherenceText(status)}
          </Text>
          <Hint style={COLUMNS.activity}>{activity}</Hint>
        </>
      ) : (
        <Stack grow gap="xs">
          <Row style={{ justifyContent: 'space-between' }}>
            <Text strong>{displayName}</Text>
            <LevelBadge level={status.level} />
          </Row>
          <Reasons status={status} />
          <Hint>
            {[day, `Adherence ${adherenceText(status)}`, activity].filter(Boolean).join(' · ')}
          </Hint>
        </Stack>
      )}
    </Line>
  );
});
