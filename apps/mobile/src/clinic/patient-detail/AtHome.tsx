import type { QuickReportKind } from '@ivf/domain/quick-reports/records';
import { suppliesOf } from '@ivf/domain/supplies/forecast';
import type { ReactNode } from 'react';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import type { Chart } from './chart';

const REPORTS: Record<QuickReportKind, string> = {
  period: 'Period started',
  mistake: 'Mistake with a dose',
  given_once: 'Logged by two, given once',
  given_twice: 'May have been given twice',
  trigger_at_home: 'Has her trigger at home',
  trigger_not_at_home: 'Does not have her trigger',
};

/** What she has told the app: who helps her, what she has, and what has happened. */
export function AtHome({ plan, now }: Chart): ReactNode {
  const formats = useFormats();
  const supplies = suppliesOf(plan.stocks, plan.doses, now);
  return (
    <>
      <Section title="Supplies">
        {supplies.length === 0 && <Empty text="She has not entered any." />}
        {supplies.map(({ name, unit, left, shortFor, countedAt }) => (
          <Fact
            key={name + unit}
            label={`${name}, counted ${formats.moment(countedAt)}`}
            value={`${formats.amount({ dose: left, unit })} left · ${shortFor ? `runs out on ${formats.date(shortFor.date)}` : 'enough for her plan'}`}
          />
        ))}
      </Section>
      <Section title="Partner and helpers">
        {plan.partners.length === 0 && <Empty text="She has not invited anyone." />}
        {plan.partners.map(({ id, displayName, joinedAt, seesResults }) => (
          <Fact
            key={id}
            label={`${joinedAt ? 'Joined' : 'Invited'} · ${seesResults ? 'sees her results' : 'does not see her results'}`}
            value={displayName}
          />
        ))}
      </Section>
      <Section title="Reports">
        {plan.quickReports.length === 0 && <Empty text="She has not reported anything." />}
        {[...plan.quickReports]
          .reverse()
          .map(({ clientId, kind, date, doseId, text, authorName, receivedAt }) => (
            <Fact
              key={clientId}
              label={[formats.moment(receivedAt), authorName].filter(Boolean).join(' · ')}
              value={[
                REPORTS[kind],
                date && formats.date(date),
                plan.doses.find(({ id }) => id === doseId)?.name,
                text,
              ]
                .filter(Boolean)
                .join(' · ')}
            />
          ))}
      </Section>
    </>
  );
}
