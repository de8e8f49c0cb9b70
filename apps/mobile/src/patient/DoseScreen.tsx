import { SNOOZE_MINUTES } from '@ivf/domain/doses/questions';
import { isLogged, isOnPlan, isOver } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import { orderWording } from '@ivf/domain/orders/wording';
import { addMinutes } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import { type Logging, usePlan } from '../data/plan';
import { useNow } from '../data/useNow';
import { type RootParams, useBack } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Row, Section } from '../ui/layout';
import { Banner } from '../ui/notices';
import { LoadState, Screen } from '../ui/Screen';
import type { Confirm } from '../ui/useConfirm';
import { DoseCard } from './DoseCard';
import { EarlierSheet, SkipSheet } from './LogSheets';
import { useDoseActions } from './useDoseActions';
import { patientWording } from './wording';

export function DoseScreen({ route }: { route: { params: RootParams['Dose'] } }): ReactNode {
  const [words, formats, back, now] = [
    useWording(patientWording),
    useFormats('own'),
    useBack(),
    useNow(),
  ];
  const { plan, query } = usePlan();
  const { ifMissed } = useWording(orderWording);
  const actions = useDoseActions(plan?.doses ?? []);
  const [sheet, setSheet] = useState<'skip' | 'earlier' | null>(null);
  const dose = plan?.doses.find((one) => one.id === route.params.id && isOnPlan(one));
  if (!dose) {
    return (
      <Screen title={words.filters.doses} onBack={back}>
        <LoadState query={query} />
        {plan && <Banner text={words.gone} />}
      </Screen>
    );
  }

  const medication = plan?.medications.find(({ id }) => id === dose.medicationId);
  const close = (): void => setSheet(null);
  const log = async (logging: Logging, ask?: Confirm): Promise<void> => {
    if (await actions.log(dose, logging, ask)) close();
  };
  const since = dose.snoozeUntil
    ? words.until(formats.time(dose.snoozeUntil))
    : dose.loggedAt && formats.moment(dose.loggedAt);
  const state = stateAt(dose, now);
  return (
    <Screen title={words.states[state]} onBack={back}>
      {dose.timingWarning && <Banner tone="amber" text={words.outside(dose.minutesOutside)} />}
      {state === 'missed' && !!medication?.ifMissed && (
        <Banner text={`${ifMissed}: ${medication.ifMissed}`} />
      )}
      {actions.prompts}
      <DoseCard dose={dose} lead={formats.moment(dose.scheduledAt)}>
        {state !== 'taken' && (
          <Button
            kind="inverse"
            icon="done"
            label={words.markTaken}
            onPress={() => log({ state: 'taken' })}
          />
        )}
      </DoseCard>
      <Row wrap>
        {dose.logState !== 'due' && (
          <Button label={words.undo} onPress={() => log({ state: 'due' })} />
        )}
        <Button label={words.takenEarlier} onPress={() => setSheet('earlier')} />
        {!isLogged(dose) && <Button label={words.skip} onPress={() => setSheet('skip')} />}
        {!isLogged(dose) &&
          !dose.critical &&
          !isOver(dose, now) &&
          SNOOZE_MINUTES.map((snoozeMin) => (
            <Button
              key={snoozeMin}
              label={words.snooze(snoozeMin)}
              onPress={() => log({ state: 'snoozed', snoozeMin })}
            />
          ))}
      </Row>
      <Section>
        <Fact label={words.states[dose.logState]} value={since} />
        <Fact label={words.reason} value={dose.skipReason} />
        <Fact
          label={words.window}
          value={`${formats.time(addMinutes(dose.scheduledAt, -dose.windowMin))} – ${formats.time(dose.dueUntil)}`}
        />
        <Fact label={words.instructions} value={medication?.instructions} />
        {state !== 'missed' && <Fact label={ifMissed} value={medication?.ifMissed} />}
      </Section>
      {sheet === 'skip' && <SkipSheet log={log} onClose={close} />}
      {sheet === 'earlier' && <EarlierSheet log={log} onClose={close} />}
    </Screen>
  );
}
