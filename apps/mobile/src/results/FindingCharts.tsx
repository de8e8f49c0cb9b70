import type { Monitoring } from '@ivf/contract/monitoring';
import {
  type Finding,
  FINDING_KINDS,
  type FindingKind,
  isFollicleKind,
} from '@ivf/domain/monitoring/records';
import { seriesOf, unitFor } from '@ivf/domain/monitoring/series';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Row } from '../ui/layout';
import { LineChart } from '../ui/LineChart';
import { resultWording } from './wording';

/** A finding as it is read, without its unit. */
export function useFindingText(): (finding: Finding) => string {
  const { none } = useWording(resultWording);
  const { amount } = useFormats();
  const number = (dose: number): string => amount({ dose, unit: '' }).trim();
  return (finding) =>
    'sizes' in finding
      ? finding.sizes.map(number).join(', ') || none
      : `${finding.comparator ?? ''}${number(finding.value)}`;
}

export interface Course {
  kind: FindingKind;
  title: string;
  series: Map<PlainDate, Finding>;
}

/** Each thing that was measured, over the cycle. */
export function useCourses(monitoring: Monitoring): Course[] {
  const { findings } = useWording(resultWording);
  return FINDING_KINDS.map((kind) => ({
    kind,
    title: `${findings[kind]} (${unitFor(kind, monitoring.labUnits)})`,
    series: seriesOf(monitoring, kind),
  })).filter(({ series }) => series.size > 0);
}

/** A chart for each course of more than one day. */
export function FindingCharts({ courses }: { courses: Course[] }): ReactNode {
  const formats = useFormats();
  const shown = useFindingText();
  const charts = courses
    .filter(({ series }) => series.size > 1)
    .map(({ kind, title, series }) => {
      const points = [...series].flatMap(([date, finding]) => {
        const day = { x: Date.parse(date), xLabel: formats.date(date) };
        return 'sizes' in finding
          ? finding.sizes.map((y) => ({ ...day, y, yLabel: shown({ ...finding, sizes: [y] }) }))
          : { ...day, y: finding.value, yLabel: shown(finding) };
      });
      return (
        <LineChart key={kind} title={title} points={points} scattered={isFollicleKind(kind)} />
      );
    });
  return (
    charts.length > 0 && (
      <Row wrap gap="m">
        {charts}
      </Row>
    )
  );
}
