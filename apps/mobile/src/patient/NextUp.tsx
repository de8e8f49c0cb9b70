import { nextUp } from '@ivf/domain/plans/next-up';
import type { Plan } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useGo } from '../navigation/routes';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Section } from '../ui/layout';
import { LinkLine } from '../ui/LinkLine';
import { DayLines } from './lines';
import { herResultWording } from './results/wording';

/** For a day with nothing on it. */
export function NextUpSection({
  plan,
  date,
  now,
}: {
  plan: Plan;
  date: PlainDate;
  now: Instant;
}): ReactNode {
  const words = useWording(herResultWording);
  const formats = useFormats();
  const go = useGo();
  const next = nextUp(plan, date);
  if (!next) return null;
  return (
    <Section title={`${words.nextUp} · ${formats.date(next.date)}`}>
      {next.kind === 'embryos' && (
        <LinkLine title={words.embryoNews} onPress={() => go.navigate('Results')} />
      )}
      {next.kind === 'visit' && <DayLines events={[next.event]} date={next.date} now={now} />}
      {next.kind === 'dose' && <DayLines doses={[next.dose]} date={next.date} now={now} />}
    </Section>
  );
}
