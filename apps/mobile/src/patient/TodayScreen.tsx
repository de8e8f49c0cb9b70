import { isEarly } from '@ivf/domain/doses/questions';
import { isAhead } from '@ivf/domain/doses/standing';
import { calledOff, movedCritical } from '@ivf/domain/partners/news';
import { currentCycle, justCancelled } from '@ivf/domain/plans/cycles';
import { expectedEvents } from '@ivf/domain/plans/expected';
import type { Plan } from '@ivf/domain/plans/records';
import { isCriticalNow, pressingNews, todayOf } from '@ivf/domain/plans/today';
import { type Phase, phaseOf } from '@ivf/domain/protocols/phases';
import { isBadNews, presentOutcome } from '@ivf/domain/results/outcomes';
import { addDays } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useArticles } from '../data/articles';
import { usePlan } from '../data/plan';
import { useUser } from '../data/session';
import { useNow } from '../data/useNow';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Section } from '../ui/layout';
import { Empty, Screen } from '../ui/Screen';
import { Hint } from '../ui/Text';
import { AfterAMiss } from './AfterAMiss';
import { CancelledCard } from './CancelledCard';
import { CycleStrip } from './CycleStrip';
import { LastUpdated, PlanState } from './freshness';
import { DayLines } from './lines';
import { NextDose } from './NextDose';
import { NextUpSection } from './NextUp';
import { Notices, Unsent } from './Notices';
import { OnHold } from './OnHold';
import { PartnerNews } from './partners/PartnerNews';
import { partnerWording } from './partners/wording';
import { TodaysQuestionnaires } from './questionnaires/lists';
import { ReminderBanner } from './ReminderBanner';
import { DoseQuestions } from './reports/DoseQuestions';
import { Shelf } from './resources/Shelf';
import { AskCallFirst } from './results/CallFirst';
import { OutcomeCard } from './results/OutcomeCard';
import { herResultWording } from './results/wording';
import { LowSupplies } from './supplies/LowSupplies';
import { TodayLinks } from './TodayLinks';
import { SecondTrigger } from './trigger/SecondTrigger';
import { TriggerCountdown } from './trigger/TriggerCountdown';
import { Unheard, useUnheard } from './Unheard';
import { UpdateCard } from './UpdateCard';
import { useBackToTop } from './useBackToTop';
import { WentWrong } from './WentWrong';
import { patientWording } from './wording';

/** From these on, news can come that she may want to hear from a person. */
const BEFORE_NEWS: (Phase | null)[] = ['retrieval', 'insemination', 'progesterone', 'transfer'];

function Day({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const words = useWording(patientWording);
  const { support } = useWording(herResultWording);
  const formats = useFormats('own');
  const { role } = useUser();
  const articles = useArticles().data?.items ?? [];
  const { date, doses, tonight, events, morning, tomorrow } = todayOf(
    { ...plan, events: expectedEvents(plan) },
    now,
  );
  const outcome = presentOutcome(plan, date);
  const cycle = currentCycle(plan.cycles, date);
  const cancelled = !outcome && justCancelled(plan.cycles, now);
  const quiet = isBadNews(outcome) || cancelled;
  const isEmpty = doses.length + events.length === 0;
  const asks =
    role === 'patient' &&
    !plan.resultChoice &&
    !outcome &&
    cycle &&
    BEFORE_NEWS.includes(phaseOf(cycle, date));

  const near = [...doses, ...tonight];
  const next = <NextDose plan={plan} doses={near} now={now} />;
  const pressing = near.some((dose) => isCriticalNow(dose, now));
  const misses = doses.map(
    (dose) => !dose.critical && <AfterAMiss key={dose.id} plan={plan} dose={dose} now={now} />,
  );
  // Misses and asides come before a dose that is hours away but after one that is due.
  const isDue = near.some((dose) => isAhead(dose, now) && !isEarly(dose, now));
  const asides = (
    <>
      <Unsent />
      {(!quiet || plan.doses.some((dose) => isAhead(dose, now))) && <ReminderBanner />}
    </>
  );
  const hasTomorrow = tomorrow !== null || morning.length > 0;

  return (
    <>
      <WentWrong doses={doses} now={now} />
      <SecondTrigger plan={plan} now={now} />
      <Unheard doses={near} now={now} />
      {pressing && next}
      {role === 'partner' ? <PartnerNews plan={plan} now={now} /> : <UpdateCard plan={plan} />}
      {outcome && <OutcomeCard outcome={outcome} today={date} />}
      {cancelled && <CancelledCard />}
      <Notices />
      {!isDue && asides}
      {!outcome && <CycleStrip plan={plan} now={now} />}
      <TriggerCountdown plan={plan} now={now} />
      <DoseQuestions plan={plan} now={now} />
      {!isDue && misses}
      {!pressing && next}
      {isDue && misses}
      {isDue && asides}
      <LowSupplies plan={plan} now={now} />
      {(!isEmpty || (tonight.length === 0 && !quiet)) && (
        <Section title={formats.date(date)}>
          {isEmpty && <Empty text={words.nothingToday} />}
          <DayLines {...{ doses, events, date, now }} />
          <OnHold plan={plan} date={date} />
        </Section>
      )}
      {tonight.length > 0 && (
        <Section title={words.tonight}>
          <DayLines doses={tonight} date={date} now={now} />
        </Section>
      )}
      <TodaysQuestionnaires plan={plan} date={date} />
      {hasTomorrow && (
        <Section title={words.tomorrow}>
          <DayLines
            doses={morning}
            events={tomorrow ? [tomorrow] : []}
            date={addDays(date, 1)}
            now={now}
          />
        </Section>
      )}
      {(isEmpty || quiet) && tonight.length === 0 && !hasTomorrow && (
        <NextUpSection {...{ plan, date, now }} />
      )}
      {asks && <AskCallFirst />}
      {quiet && (
        <Shelf title={support} articles={articles.filter(({ topic }) => topic === 'support')} />
      )}
      <TodayLinks plan={plan} quiet={quiet} pregnant={outcome?.kind === 'pregnant'} />
    </>
  );
}

export function TodayScreen(): ReactNode {
  const words = useWording(patientWording);
  const { planOf } = useWording(partnerWording);
  const { plan, query } = usePlan();
  const { patientName } = useUser();
  const now = useNow();
  const unheard = useUnheard(plan?.doses ?? []);
  const forPartner =
    plan && patientName !== null
      ? [...movedCritical(plan.doses, now), ...calledOff(plan, now)]
      : [];
  const scrollRef = useBackToTop([
    ...(plan ? pressingNews(plan, now) : []),
    ...forPartner.map(({ id }) => id),
    ...unheard.map(({ id }) => `unheard ${id}`),
  ]);
  return (
    <Screen title={words.today} scrollRef={scrollRef} onRefresh={query.refetch}>
      {patientName !== null && <Hint>{planOf(patientName)}</Hint>}
      <PlanState query={query} />
      {plan ? <Day plan={plan} now={now} /> : <Notices />}
      {plan && <LastUpdated at={query.dataUpdatedAt} />}
    </Screen>
  );
}
