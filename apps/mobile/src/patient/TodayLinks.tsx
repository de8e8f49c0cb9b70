import type { Plan } from '@ivf/domain/plans/records';
import { type ReactNode, useState } from 'react';
import { useUser } from '../data/session';
import { useGo } from '../navigation/routes';
import { useWording } from '../ui/language';
import { Section } from '../ui/layout';
import { LinkLine } from '../ui/LinkLine';
import { ReportSheet } from './reports/ReportSheet';
import { reportWording } from './reports/wording';
import { herResultWording } from './results/wording';
import { supplyWording } from './supplies/wording';

/** All that is not about the next dose, out of its way at the foot of Today. */
export function TodayLinks({
  plan,
  quiet,
  pregnant,
}: {
  plan: Plan;
  quiet: boolean;
  pregnant: boolean;
}): ReactNode {
  const results = useWording(herResultWording);
  const supplies = useWording(supplyWording);
  const reports = useWording(reportWording);
  const go = useGo();
  const isPatient = useUser().role === 'patient';
  const [reporting, setReporting] = useState<'period' | 'mistake' | null>(null);
  return (
    <>
      <Section>
        {(isPatient || plan.partners.some(({ seesResults }) => seesResults)) && (
          <LinkLine title={results.results} onPress={() => go.navigate('Results')} />
        )}
        {isPatient && !quiet && (
          <LinkLine title={supplies.supplies} onPress={() => go.navigate('Supplies')} />
        )}
        {isPatient && !pregnant && (
          <LinkLine title={reports.period} onPress={() => setReporting('period')} />
        )}
        {!quiet && <LinkLine title={reports.mistake} onPress={() => setReporting('mistake')} />}
      </Section>
      {reporting && <ReportSheet kind={reporting} plan={plan} onClose={() => setReporting(null)} />}
    </>
  );
}
