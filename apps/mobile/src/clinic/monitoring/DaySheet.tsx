import type { Monitoring } from '@ivf/contract/monitoring';
import type { ReactNode } from 'react';
import { FindingCharts, useCourses, useFindingText } from '../../results/FindingCharts';
import { Text } from '../../ui/Text';
import type { Chart } from '../patient-detail/chart';
import { PlanGrid } from '../patient-detail/PlanGrid';

const DAYS_BACK = 5;

/** Her doses and values side by side, day by day, and each value's course over the cycle. */
export function DaySheet({
  chart,
  monitoring,
}: {
  chart: Chart;
  monitoring: Monitoring;
}): ReactNode {
  const courses = useCourses(monitoring);
  const shown = useFindingText();
  const rows = courses.map(({ title, series }) => ({
    name: title,
    cell(date: string): ReactNode {
      const finding = series.get(date);
      return finding && <Text size="small">{shown(finding)}</Text>;
    },
  }));
  return (
    <>
      <PlanGrid {...chart} rows={rows} daysBack={DAYS_BACK} />
      <FindingCharts courses={courses} />
    </>
  );
}
