import type { Dose } from '@ivf/domain/doses/records';
import { needsReview } from '@ivf/domain/doses/review';
import { isLogged, isOver } from '@ivf/domain/doses/standing';
import type { Plan } from '@ivf/domain/plans/records';
import { todayOf } from '@ivf/domain/plans/today';
import { addDays } from '@ivf/domain/time/dates';
import { latest, toInstant } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import { usePlan } from '../data/plan';
import { useUser } from '../data/session';
import { useNow } from '../data/useNow';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Section, Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { Empty, LoadState, Screen } from '../ui/Screen';
import { Hint } from '../ui/Text';
import { CycleStrip } from './CycleStrip';
import { DoseCard } from './DoseCard';
import { DayLines } from './lines';
import { Notices } from './Notices';
import { TodaysQuestionnaires } from './questionnaires/lists';
import { TriggerCountdown } from './trigger/TriggerCountdown';
import { UpdateCard } from './UpdateCard';
import { useDoseActions } from './useDoseActions';
import { patientWording } from './wording';

/** The next drug takes the card's place, where a double tap must not log it too. */
const SETTLE_MS = 1000;

function Day({ plan }: { plan: Plan }): ReactNode {
  const [words, formats, go, now] = [
    useWording(patientWording),
    useFormats('own'),
    useGo(),
    useNow(),
  ];
  const { clinic } = useUser();
  const { log, prompts } = useDoseActions(plan.doses);
  const { date, doses, tonight, events, tomorrow } = todayOf(plan, now);
  const all = [...doses, ...tonight];
  const next = all.find((dose) => !isLogged(dose) && !isOver(dose, now));
  const taken = all.filter(({ logState }) => logState === 'taken');
  const lastAt = latest(taken.map(({ loggedAt }) => loggedAt));
  const last = taken.findLast(({ loggedAt }) => loggedAt === lastAt);

  const [settling, setSettling] = useState(false);
  async function take(dose: Dose): Promise<void> {
    setSettling(true);
    await log(dose, { state: 'taken' });
    setTimeout(() => setSettling(false), SETTLE_MS);
  }

  return (
    <>
      <CycleStrip plan={plan} date={date} />
      {doses
        .filter((dose) => needsReview(dose, now))
        .map(({ id, name }) => (
          <Banner key={id} tone="red" text={words.callClinic(name, clinic.urgentPhone)} />
        ))}
      <TriggerCountdown plan={plan} now={now} />
      {last?.timingWarning && <Banner tone="amber" text={words.outside(last.minutesOutside)} />}
      {last && lastAt && (
        <Banner
          tone="green"
          text={words.takenAt(last.name, formats.time(lastAt))}
          action={
            <Button kind="quiet" label={words.undo} onPress={() => log(last, { state: 'due' })} />
          }
        />
      )}
      {prompts}
      {next && (
        <DoseCard
          dose={next}
          lead={`${now < next.scheduledAt ? words.next : words.dueNow} · ${formats.time(next.scheduledAt)}`}
        >
          <Stack gap="xs">
            <Button
              kind="inverse"
              icon="done"
              label={words.markTaken}
              busy={settling}
              onPress={() => take(next)}
            />
            <Button
              kind="inverseQuiet"
              label={words.otherOptions}
              onPress={() => go.navigate('Dose', { id: next.id })}
            />
          </Stack>
        </DoseCard>
      )}
      {(doses.length + events.length > 0 || tonight.length === 0) && (
        <Section title={formats.date(date)}>
          {doses.length + events.length === 0 && <Empty text={words.nothingToday} />}
          <DayLines {...{ doses, events, date, now }} />
        </Section>
      )}
      {tonight.length > 0 && (
        <Section title={words.tonight}>
          <DayLines doses={tonight} date={date} now={now} />
        </Section>
      )}
      <TodaysQuestionnaires plan={plan} date={date} />
      {tomorrow && (
        <Section title={words.tomorrow}>
          <DayLines events={[tomorrow]} date={addDays(date, 1)} now={now} />
        </Section>
      )}
    </>
  );
}

export function TodayScreen(): ReactNode {
  const [words, formats, { plan, query }] = [
    useWording(patientWording),
    useFormats('own'),
    usePlan(),
  ];
  return (
    <Screen title={words.today} onRefresh={query.refetch}>
      {plan && <UpdateCard plan={plan} />}
      <LoadState query={query} />
      <Notices offline={query.isError} />
      {plan && <Day plan={plan} />}
      {plan && <Hint>{words.lastUpdated(formats.time(toInstant(query.dataUpdatedAt)))}</Hint>}
    </Screen>
  );
}
