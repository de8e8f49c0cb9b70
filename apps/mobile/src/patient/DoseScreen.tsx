import { asOffered } from '@ivf/domain/doses/outcome';
import { pauseOf } from '@ivf/domain/doses/paused';
import { isEarly, maySnooze, SNOOZE_MINUTES } from '@ivf/domain/doses/questions';
import { isAhead, isLogged, isOnPlan } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import { guideOf } from '@ivf/domain/library/browse';
import { orderWording } from '@ivf/domain/orders/wording';
import { loggedByOther } from '@ivf/domain/partners/sharing';
import { addMinutes } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import { useArticles } from '../data/articles';
import type { Logging } from '../data/log-body';
import { usePlan } from '../data/plan';
import { useUser } from '../data/session';
import { useNow } from '../data/useNow';
import { type RootParams, useBack, useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Row, Section } from '../ui/layout';
import { LinkLine } from '../ui/LinkLine';
import { Banner } from '../ui/notices';
import { LoadState, Screen } from '../ui/Screen';
import type { Confirm } from '../ui/useConfirm';
import { AfterAMiss } from './AfterAMiss';
import { DoseCard } from './DoseCard';
import { SitePicker } from './injecting/SitePicker';
import { injectingWording } from './injecting/wording';
import { EarlierSheet, SkipSheet } from './LogSheets';
import { partnerWording } from './partners/wording';
import { useDoseActions } from './useDoseActions';
import { WentWrong } from './WentWrong';
import { patientWording } from './wording';

export function DoseScreen({ route }: { route: { params: RootParams['Dose'] } }): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const back = useBack();
  const now = useNow();
  const { plan, query } = usePlan();
  const go = useGo();
  const { ifMissed } = useWording(orderWording);
  const { loggedBy } = useWording(partnerWording);
  const injecting = useWording(injectingWording);
  const user = useUser();
  const articles = useArticles().data?.items ?? [];
  const actions = useDoseActions(plan?.doses ?? []);
  const [sheet, setSheet] = useState<'skip' | 'earlier' | null>(null);
  const found = plan?.doses.find((one) => one.id === route.params.id && isOnPlan(one));
  const dose = found && asOffered(found);
  if (!plan || !dose) {
    return (
      <Screen title={words.filters.doses} onBack={back}>
        <LoadState query={query} />
        {plan && <Banner text={words.gone} />}
      </Screen>
    );
  }

  const guide = guideOf(articles, dose.name);
  const maySkip = user.role === 'patient' && !isLogged(dose);
  const medication = plan.medications.find(({ id }) => id === dose.medicationId);
  const close = (): void => setSheet(null);
  const log = async (logging: Logging, ask?: Confirm): Promise<void> => {
    if (await actions.log(dose, logging, ask)) close();
  };
  const since = dose.snoozeUntil
    ? words.until(formats.time(dose.snoozeUntil))
    : dose.loggedAt && formats.moment(dose.loggedAt);
  const state = stateAt(dose, now);
  const paused = medication && !isAhead(dose, now) && pauseOf(medication, now, plan.timezone);
  return (
    <Screen title={words.states[state]} onBack={back}>
      <WentWrong doses={[dose]} now={now} />
      {dose.timingWarning && <Banner tone="amber" text={words.outside(dose.minutesOutside)} />}
      <AfterAMiss plan={plan} dose={dose} now={now} />
      {actions.prompts}
      <DoseCard dose={dose} lead={formats.moment(dose.scheduledAt)}>
        {state !== 'taken' && dose.withdrawnAt === null && !paused && (
          <Button
            kind="inverse"
            icon="done"
            label={words.markTaken}
            onPress={() => log({ state: 'taken' })}
          />
        )}
      </DoseCard>
      <Row wrap>
        {actions.mayUndo(dose) && (
          <Button label={words.undo} onPress={() => log({ state: 'due' })} />
        )}
        {(state !== 'taken' || actions.mayUndo(dose)) && (
          <Button label={words.takenEarlier} onPress={() => setSheet('earlier')} />
        )}
        {maySkip && <Button label={words.skip} onPress={() => setSheet('skip')} />}
        {maySnooze(dose, user.role) &&
          isAhead(dose, now) &&
          !isEarly(dose, now) &&
          SNOOZE_MINUTES.map((snoozeMin) => (
            <Button
              key={snoozeMin}
              label={words.snooze(snoozeMin)}
              onPress={() => log({ state: 'snoozed', snoozeMin })}
            />
          ))}
      </Row>
      <Section>
        {guide && (
          <LinkLine
            title={injecting.guide}
            about={guide.title}
            onPress={() => go.navigate('Article', { id: guide.id })}
          />
        )}
        <Fact label={words.states[dose.logState]} value={since} />
        <Fact label={loggedBy} value={loggedByOther(dose, user)} />
        <Fact label={words.reason} value={dose.skipReason} />
        <Fact
          label={words.window}
          value={`${formats.time(addMinutes(dose.scheduledAt, -dose.windowMin))} – ${formats.time(dose.dueUntil)}`}
        />
        <Fact label={words.instructions} value={medication?.instructions} />
        {state !== 'missed' && <Fact label={ifMissed} value={medication?.ifMissed} />}
      </Section>
      {dose.route === 'injection' && <SitePicker plan={plan} dose={dose} />}
      {sheet === 'skip' && <SkipSheet log={log} onClose={close} />}
      {sheet === 'earlier' && <EarlierSheet dose={dose} log={log} onClose={close} />}
    </Screen>
  );
}
