import { getReport, type MonthReport } from '@ivf/contract/reports';
import { type ReactNode, useState } from 'react';
import { useRoute } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { Chips } from '../../ui/Chips';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { LineChart } from '../../ui/LineChart';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { COLUMN } from '../../ui/theme';
import { type Measure, MEASURES, monthName } from './readings';

const SPANS = { '6': '6 months', '12': '12 months', '24': '24 months' };

function MeasurePanel({ measure, months }: { measure: Measure; months: MonthReport[] }): ReactNode {
  const figures = months.map((month, x) => ({
    ...measure.figureOf(month),
    x,
    name: monthName(month),
  }));
  const points = figures.flatMap(({ x, value, name, text }) =>
    value === null ? [] : { x, y: value, xLabel: name, yLabel: text },
  );
  const listed = figures.filter(({ details }) => details).reverse();
  return (
    <Stack
      gap="s"
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: COLUMN / 1.75, maxWidth: COLUMN / 1.5 }}
    >
      <Text role="heading" aria-level={2} size="heading">
        {measure.title}
      </Text>
      <Row>
        <LineChart title={measure.about} points={points} />
      </Row>
      <Section>
        {listed.length === 0 && <Empty text="Nothing to count in these months." />}
        {listed.map(({ name, text, details }) => (
          <Line key={name}>
            <Stack gap="none" grow>
              <Text size="small">{name}</Text>
              <Hint>{details}</Hint>
            </Stack>
            <Text strong>{text}</Text>
          </Line>
        ))}
      </Section>
    </Stack>
  );
}

export function ReportScreen(): ReactNode {
  const [span, setSpan] = useState<keyof typeof SPANS>('6');
  const report = useRoute(getReport, { query: { months: Number(span) } });
  const months = report.data?.months;
  return (
    <Screen wide title="Report" onBack={useBack()} onRefresh={report.refetch}>
      <Chips label="Period" options={SPANS} value={span} onChange={setSpan} />
      <LoadState query={report} />
      <Row wrap gap="xl" style={{ alignItems: 'flex-start' }}>
        {months &&
          MEASURES.map((one) => <MeasurePanel key={one.title} measure={one} months={months} />)}
      </Row>
    </Screen>
  );
}
