import { currentCycle } from '@ivf/domain/plans/cycles';
import type { Plan } from '@ivf/domain/plans/records';
import { carriedOver, standingReport } from '@ivf/domain/results/embryos';
import { presentOutcome } from '@ivf/domain/results/outcomes';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { usePlan } from '../../data/plan';
import { useUser } from '../../data/session';
import { useNow } from '../../data/useNow';
import { useBack } from '../../navigation/routes';
import { Chips } from '../../ui/Chips';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useReadNews } from '../news';
import { useBackToTop } from '../useBackToTop';
import { CallFirstSetting } from './CallFirst';
import { Embryos } from './Embryos';
import { OutcomeCard } from './OutcomeCard';
import { Values } from './Values';
import { herResultWording } from './wording';

function Results({ plan }: { plan: Plan }): ReactNode {
  const words = useWording(herResultWording);
  const today = dateAt(useNow(), plan.timezone);
  const [chosen, choose] = useState<string | null>(null);
  const cycle =
    plan.cycles.find(({ id }) => id === chosen) ??
    currentCycle(plan.cycles, today) ??
    plan.cycles.at(-1);
  if (!cycle) return <Text colour="muted">{words.nothingYet}</Text>;

  const report = standingReport(plan, cycle.id);
  const carried = carriedOver(plan, cycle);
  const outcome = presentOutcome(plan, today);
  const isEmpty =
    !outcome &&
    !report &&
    carried.length === 0 &&
    !plan.measurements.some(({ cycleId }) => cycleId === cycle.id);
  const cycles = Object.fromEntries(plan.cycles.map(({ id, name }) => [id, name]));
  return (
    <>
      {plan.cycles.length > 1 && (
        <Chips label={words.cycle} options={cycles} value={cycle.id} onChange={choose} />
      )}
      {outcome && <OutcomeCard outcome={outcome} today={today} plainly />}
      {isEmpty && <Text colour="muted">{words.nothingYet}</Text>}
      {report && <Embryos title={words.embryos} report={report} />}
      {carried.map((one) => (
        <Embryos key={one.cycle.id} title={words.from(one.cycle.name)} report={one.report} />
      ))}
      <Values plan={plan} cycleId={cycle.id} />
    </>
  );
}

export function ResultsScreen(): ReactNode {
  const words = useWording(herResultWording);
  const { plan, query } = usePlan();
  const { role } = useUser();
  const [opened, setOpened] = useState(0);
  const scrollRef = useBackToTop([String(opened)]);
  useReadNews('/results');
  return (
    <Screen
      title={words.results}
      onBack={useBack()}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <LoadState query={query} />
      {opened > 0 && <Banner text={words.opened} />}
      {plan && <Results plan={plan} />}
      {plan && role === 'patient' && (
        <CallFirstSetting plan={plan} onOpened={() => setOpened(opened + 1)} />
      )}
    </Screen>
  );
}
