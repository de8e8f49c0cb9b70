import type { PatientStatus } from '@ivf/domain/status/status';
import { memo, type ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Line, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { bornOn } from '../patients/identity';
import { LevelBadge } from '../status/LevelBadge';
import { ReachNote } from '../status/ReachNote';
import { adherenceText, Reasons } from '../status/Reasons';

const COLUMNS = {
  level: { width: 84, alignItems: 'flex-start' },
  name: { flex: 3, columnGap: space.s },
  why: { flex: 4 },
  reach: { flex: 3 },
  day: { width: 68, textAlign: 'right' },
  adherence: { width: 80, textAlign: 'right' },
  activity: { width: 148, textAlign: 'right' },
} as const;

export function ColumnHeadings(): ReactNode {
  return (
    <Line dense>
      <Hint style={COLUMNS.level}>Status</Hint>
      <Hint style={COLUMNS.name}>Patient</Hint>
      <Hint style={COLUMNS.why}>Why</Hint>
      <Hint style={COLUMNS.reach}>Her phone</Hint>
      <Hint style={COLUMNS.day}>Cycle day</Hint>
      <Hint style={COLUMNS.adherence}>Adherence</Hint>
      <Hint style={COLUMNS.activity}>Last activity</Hint>
    </Line>
  );
}

interface Props {
  status: PatientStatus;
  /** Columns need room. Beside an open patient a row is brief, so that more of them fit. */
  shape: 'columns' | 'stacked' | 'brief';
  selected: boolean;
  onOpen: (patientId: string) => void;
}

export const StatusRow = memo(function StatusRow(props: Props): ReactNode {
  const { status, shape, selected, onOpen } = props;
  const tabular = shape === 'columns';
  const { moment } = useFormats();
  const { cycleDay, displayName, recordNumber, dateOfBirth, lastActivityAt } = status;
  const activity = lastActivityAt === null ? 'No activity yet' : moment(lastActivityAt);
  const day = cycleDay === null ? null : `Day ${cycleDay}`;
  // Enough to tell two patients of the same name apart.
  const mark = recordNumber ? `No. ${recordNumber}` : dateOfBirth && bornOn(dateOfBirth);
  const name = (
    <Row wrap gap="none" style={COLUMNS.name}>
      <Text size={tabular ? 'small' : 'body'} strong style={{ maxWidth: '100%' }}>
        {displayName}
      </Text>
      {mark && <Hint>{mark}</Hint>}
    </Row>
  );

  return (
    <Line dense selected={selected} onPress={() => onOpen(status.patientId)}>
      {tabular ? (
        <>
          <Stack style={COLUMNS.level}>
            <LevelBadge level={status.level} />
          </Stack>
          {name}
          <Stack gap="none" style={COLUMNS.why}>
            <Reasons status={status} lines={3} />
          </Stack>
          <Stack style={COLUMNS.reach}>
            <ReachNote {...status.reach} />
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
        <Stack grow gap="none">
          <Row>
            {name}
            <LevelBadge level={status.level} />
          </Row>
          <Reasons status={status} lines={3} />
          <Hint>
            {[day, `Adherence ${adherenceText(status)}`, shape === 'stacked' && activity].map(
              (part) => part && `${part} · `,
            )}
            <ReachNote {...status.reach} />
          </Hint>
        </Stack>
      )}
    </Line>
  );
});
