import type { Dose } from '@ivf/domain/doses/records';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import { addDays, eachDate } from '@ivf/domain/time/dates';
import { formatAmount } from '@ivf/domain/typing/amounts';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Icon } from '../../ui/Icon';
import { Row, Section, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { space, useColours, useWidth } from '../../ui/theme';
import { type Chart, inCycle } from './chart';

const MARKS = { taken: 'green', skipped: 'amber', missed: 'red' } as const;

function Amount({ dose, now }: { dose: Dose; now: string }): ReactNode {
  const state = stateAt(dose, now);
  const mark = state === 'due' || state === 'snoozed' ? null : MARKS[state];
  const amount = formatAmount(dose.dose, dose.unit);
  return (
    <Row gap="xs" role="img" aria-label={`${amount} on ${dose.date}, ${state}`}>
      {mark && <Icon name={mark} colour={mark} size={14} />}
      <Text size="small" colour={mark ?? 'ink'}>
        {amount}
      </Text>
    </Row>
  );
}

interface Props extends Chart {
  /** More rows, under the medications. */
  rows?: { name: string; cell: (date: string) => ReactNode }[];
  daysBack?: number;
}

/** A week of medications by day. */
export function PlanGrid({ rows = [], daysBack = 2, ...chart }: Props): ReactNode {
  const formats = useFormats();
  const colours = useColours();
  // A phone has room for two days, which should not both be past.
  const [first, setFirst] = useState(addDays(chart.today, useWidth() === 'phone' ? 0 : -daysBack));
  const dates = eachDate(first, addDays(first, 6));
  const doses = chart.plan.doses.filter((dose) => isOnPlan(dose) && dates.includes(dose.date));
  const row = (key: string, head: string | null, cell: (date: string) => ReactNode): ReactNode => (
    <Row key={key} gap="none" style={{ alignItems: 'stretch', backgroundColor: colours.surface }}>
      <Stack style={{ width: 128, padding: space.s, paddingLeft: space.l }}>
        <Text size="small" strong>
          {head}
        </Text>
      </Stack>
      {dates.map((date) => (
        <Stack
          key={date}
          gap="none"
          grow
          style={{
            padding: space.s,
            backgroundColor: date === chart.today ? colours.accentWash : undefined,
          }}
        >
          {cell(date)}
        </Stack>
      ))}
    </Row>
  );
  const weeks = (
    <Row gap="none">
      <Button
        kind="quiet"
        icon="back"
        iconOnly
        label="Week before"
        onPress={() => setFirst(addDays(first, -7))}
      />
      <Button
        kind="quiet"
        icon="forward"
        iconOnly
        label="Week after"
        onPress={() => setFirst(addDays(first, 7))}
      />
    </Row>
  );
  return (
    <Section title="By day" action={weeks}>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={{ flex: 1, minWidth: 780, flexDirection: 'column', gap: 1 }}
      >
        {row('dates', null, (date) => (
          <Hint>{formats.date(date)}</Hint>
        ))}
        {inCycle(chart, chart.plan.medications).map(({ id, name }) =>
          row(id, name, (date) =>
            doses
              .filter((dose) => dose.medicationId === id && dose.date === date)
              .map((dose) => <Amount key={dose.id} dose={dose} now={chart.now} />),
          ),
        )}
        {rows.map(({ name, cell }) => row(name, name, cell))}
      </ScrollView>
    </Section>
  );
}
