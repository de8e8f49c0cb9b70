import type { Plan } from '@ivf/domain/plans/records';
import type { ReactNode } from 'react';
import { useUser } from '../../data/session';
import { FindingCharts, useCourses, useFindingText } from '../../results/FindingCharts';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Line, Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { herResultWording } from './wording';

/** One cycle's charts, then each day's numbers with what the clinic wrote that day. */
export function Values({ plan, cycleId }: { plan: Plan; cycleId: string }): ReactNode {
  const words = useWording(herResultWording);
  const formats = useFormats();
  const shown = useFindingText();
  const measurements = plan.measurements.filter((one) => one.cycleId === cycleId);
  const courses = useCourses({ measurements, labUnits: useUser().clinic.labUnits });
  const dates = [...new Set(measurements.map(({ date }) => date))].reverse();
  if (dates.length === 0) return null;
  return (
    <>
      <Text role="heading" aria-level={2} size="heading">
        {words.values}
      </Text>
      <FindingCharts courses={courses} />
      <Hint>{words.noRanges}</Hint>
      {dates.map((date) => (
        <Section key={date} title={formats.date(date)}>
          {plan.notes
            .filter((note) => note.date === date)
            .map(({ id, authorName, text }) => (
              <Fact key={id} label={authorName} value={text} />
            ))}
          {courses.map(({ title, series }) => {
            const finding = series.get(date);
            return (
              finding && (
                <Line key={title}>
                  <Text style={{ flexGrow: 1 }}>{title}</Text>
                  <Text strong style={{ textAlign: 'right' }}>
                    {shown(finding)}
                  </Text>
                </Line>
              )
            );
          })}
        </Section>
      ))}
    </>
  );
}
