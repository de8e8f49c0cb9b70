import { maySnooze } from '@ivf/domain/doses/questions';
import type { PlanDose } from '@ivf/domain/doses/records';
import { isAhead } from '@ivf/domain/doses/standing';
import { differentLastTime } from '@ivf/domain/orders/course';
import type { Plan } from '@ivf/domain/plans/records';
import { nextDoseOf } from '@ivf/domain/plans/today';
import type { Instant } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import { useUser } from '../data/session';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { DoseCard } from './DoseCard';
import { LastTaken } from './LastTaken';
import { useDoseActions } from './useDoseActions';
import { patientWording } from './wording';

/** The next drug takes the card's place, where a double tap must not log it too. */
const SETTLE_MS = 1000;

/** The dose to take next, under the one that was last taken. */
export function NextDose({
  plan,
  doses,
  now,
}: {
  plan: Plan;
  doses: PlanDose[];
  now: Instant;
}): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const go = useGo();
  const { role } = useUser();
  const actions = useDoseActions(plan.doses);
  const [settling, setSettling] = useState(false);

  const next = nextDoseOf(doses, now);
  const before = next && differentLastTime(next, plan.doses);
  const instructions =
    next?.critical && plan.medications.find(({ id }) => id === next.medicationId)?.instructions;

  const alongside = doses.filter(
    (dose) => dose !== next && dose.scheduledAt === next?.scheduledAt && isAhead(dose, now),
  );

  function leadOf({ scheduledAt, snoozeUntil }: PlanDose): string {
    if (snoozeUntil && now < snoozeUntil)
      return `${words.states.snoozed} ${words.until(formats.time(snoozeUntil))}`;
    return `${now < scheduledAt ? words.next : words.dueNow} · ${formats.time(scheduledAt)}`;
  }

  async function take(dose: PlanDose): Promise<void> {
    setSettling(true);
    await actions.log(dose, { state: 'taken' });
    setTimeout(() => setSettling(false), SETTLE_MS);
  }

  return (
    <>
      <LastTaken doses={doses} now={now} actions={actions} />
      {actions.prompts}
      {next && (
        <DoseCard dose={next} lead={leadOf(next)}>
          {before && (
            <Text strong colour="onAccent">
              {words.newAmount(next.name, formats.amount(before))}
            </Text>
          )}
          {alongside.map((dose) => (
            <Text key={dose.id} strong colour="onAccent">
              {words.also(`${dose.name} ${formats.amount(dose)}`)}
            </Text>
          ))}
          {!!instructions && <Text colour="onAccent">{instructions}</Text>}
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
              label={maySnooze(next, role) ? words.otherOptions : words.details}
              onPress={() => go.navigate('Dose', { id: next.id })}
            />
          </Stack>
        </DoseCard>
      )}
    </>
  );
}
