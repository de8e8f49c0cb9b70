import type { Plan } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { nightOf } from '@ivf/domain/triggers/night';
import { nextInjections } from '@ivf/domain/triggers/state';
import { catalogue } from '@ivf/domain/wording';
import { inOrder } from '@ivf/domain/protocols/anchors';
import { phaseWording } from '@ivf/domain/protocols/phases';
import type { ReactNode } from 'react';
import { useWording } from '../ui/language';
import { Line, Stack } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { useTriggerTime } from '../ui/useTriggerTime';

export const estimateWording = catalogue({
  en: {
    estimate: 'Estimate',
    mayMove: 'This day may change. Your clinic will confirm it.',
    notYet: 'Do not inject it until your clinic gives you the exact time.',
    around: (what: string, date: string) => `${what}: around ${date}`,
    awaited: (what: string) => `${what}: your clinic will tell you when`,
    embryosFrom: (cycle: string) => `Embryos from ${cycle}`,
  },
  es: {
    estimate: 'Estimado',
    mayMove: 'Este día puede cambiar. Tu clínica lo confirmará.',
    notYet: 'No te la pongas hasta que tu clínica te dé la hora exacta.',
    around: (what, date) => `${what}: hacia el ${date}`,
    awaited: (what) => `${what}: tu clínica te dirá cuándo`,
    embryosFrom: (cycle) => `Embriones de ${cycle}`,
  },
});

export const TIME_COLUMN = 66;

/** An estimate shows no time of day, so that it cannot be taken for a booking or a dose. */
export function Estimate({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <>
      <Hint style={{ minWidth: TIME_COLUMN }}>{useWording(estimateWording).estimate}</Hint>
      <Stack gap="none" grow>
        <Text colour="muted">{title}</Text>
        <Hint>{detail}</Hint>
      </Stack>
    </>
  );
}

export function ExpectedTrigger({ plan, date }: { plan: Plan; date: PlainDate }): ReactNode {
  const words = useWording(estimateWording);
  const { anchors } = useWording(phaseWording);
  const isExpected = plan.cycles.some(
    (cycle) =>
      !cycle.closedAs &&
      inOrder(cycle.anchors).some(
        (day) => day.anchor === 'trigger' && day.estimated && day.date === date,
      ),
  );
  return (
    isExpected && (
      <Line>
        <Estimate title={anchors.trigger} detail={words.notYet} />
      </Line>
    )
  );
}

/** A trigger after midnight is listed under the next date, where it could be taken for that night's. */
export function TriggerTonight({
  plan,
  date,
  now,
}: {
  plan: Plan;
  date: PlainDate;
  now: Instant;
}): ReactNode {
  const { anchors } = useWording(phaseWording);
  const say = useTriggerTime(now, 'own');
  const dose = plan.triggers
    .flatMap((trigger) => nextInjections(trigger, plan.doses, now))
    .find((one) => one.date > date && nightOf(one.scheduledAt, plan.timezone) === date);
  return (
    dose && (
      <Line>
        <Text strong>{`${anchors.trigger}: ${say(dose.scheduledAt)}`}</Text>
      </Line>
    )
  );
}
