import type { Monitoring } from '@ivf/contract/monitoring';
import {
  type Finding,
  FINDING_KINDS,
  FINDING_NAMES,
  type FindingKind,
  isFollicleKind,
} from '@ivf/domain/monitoring/records';
import { findingText } from '@ivf/domain/monitoring/typing';
import { daysBetween } from '@ivf/domain/time/dates';
import { formatAmount } from '@ivf/domain/typing/amounts';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Row } from '../../ui/layout';
import { LineChart } from '../../ui/LineChart';
import { Text } from '../../ui/Text';
import type { Chart } from '../patient-detail/chart';
import { PlanGrid } from '../patient-detail/PlanGrid';
import { seriesOf, unitFor } from './typed-values';

const DAYS_BACK = 5;

function shown(finding: Finding): string {
  if ('sizes' in finding) return findingText(finding);
  return `${finding.comparator ?? ''}${formatAmount(finding.value, '').trim()}`;
}

/** Her doses and values side by side, day by day, and each value's course over the cycle. */
export function DaySheet({
  chart,
  monitoring,
}: {
  chart: Chart;
  monitoring: Monitoring;
}): ReactNode {
  const formats = useFormats();
  const titleOf = (kind: FindingKind): string =>
    `${FINDING_NAMES[kind]} (${unitFor(kind, monitoring.labUnits)})`;
  const measured = FINDING_KINDS.map((kind) => ({
    kind,
    series: seriesOf(monitoring, kind),
  })).filter(({ series }) => series.size > 0);

  const rows = measured.map(({ kind, series }) => ({
    name: titleOf(kind),
    cell(date: string): ReactNode {
      const finding = series.get(date);
      return finding && <Text size="small">{shown(finding)}</Text>;
    },
  }));

  const charts = measured
    .filter(({ series }) => series.size > 1)
    .map(({ kind, series }) => {
      const points = [...series].flatMap(([date, finding]) => {
        const day = { x: daysBetween(chart.today, date), xLabel: formats.date(date) };
        return 'sizes' in finding
          ? finding.sizes.map((y) => ({ ...day, y, yLabel: String(y) }))
          : { ...day, y: finding.value, yLabel: shown(finding) };
      });
      return (
        <LineChart
          key={kind}
          title={titleOf(kind)}
          points={points}
          scattered={isFollicleKind(kind)}
        />
      );
    });

  return (
    <>
      <PlanGrid {...chart} rows={rows} daysBack={DAYS_BACK} />
      {charts.length > 0 && (
        <Row wrap gap="m">
          {charts}
        </Row>
      )}
    </>
  );
}
