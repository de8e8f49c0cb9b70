import { isAhead, isOnPlan } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import type { Plan } from '@ivf/domain/plans/records';
import type { Instant } from '@ivf/domain/time/instants';
import { doseTold } from '@ivf/domain/updates/confirming';
import type { Change } from '@ivf/domain/updates/records';
import { catalogue } from '@ivf/domain/wording';
import type { ReactNode } from 'react';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { useChangeText } from '../ui/useChangeText';
import { triggerWording } from './trigger/wording';
import { patientWording } from './wording';

const changeWording = catalogue({
  en: {
    starting: (when: string) => `Starting ${when}`,
    firstLeftOut: (when: string) => `The first dose to leave out: ${when}`,
    orderedAgain: 'That was an earlier order. You have another for the same drug: follow that one.',
    timesADay: (count: number, times: string) => `${count} times a day: ${times}`,
    alreadyTaken: (when: string) =>
      `You logged the first of these doses as taken on ${when}. It is not due again.`,
    injected: (when: string) => `You logged this injection on ${when}. It is not due again.`,
    heldBack: 'Phone your clinic before you inject this.',
  },
  es: {
    starting: (when) => `A partir del ${when}`,
    firstLeftOut: (when) => `La primera dosis que no toca: ${when}`,
    orderedAgain: 'Esa era una indicación anterior. Tienes otra del mismo medicamento: sigue esa.',
    timesADay: (count, times) => `${count} veces al día: ${times}`,
    alreadyTaken: (when) => `Registraste la primera de estas dosis el ${when}. No toca otra vez.`,
    injected: (when) => `Registraste esta inyección el ${when}. No toca otra vez.`,
    heldBack: 'Llama a tu clínica antes de ponerte esta inyección.',
  },
});

export function UpdateLine({
  title,
  text,
  hints,
}: {
  title: string;
  text: string;
  hints: unknown[];
}): ReactNode {
  const hint = hints.filter((one) => typeof one === 'string').join('\n');
  return (
    <Stack gap="none">
      <Text strong>{title}</Text>
      <Text size="heading" strong={false}>
        {text}
      </Text>
      {hint !== '' && <Hint>{hint}</Hint>}
    </Stack>
  );
}

interface Props {
  change: Change;
  plan: Plan;
  now: Instant;
  /** It is a trigger's later injection. */
  isRepeat: boolean;
}

/** One change, as it stands now: she may have taken its dose before she read it. */
export function ChangeLine({ change, plan, now, isRepeat }: Props): ReactNode {
  const words = useWording(changeWording);
  const dosing = useWording(patientWording);
  const trigger = useWording(triggerWording);
  const formats = useFormats('own');
  const { title, text } = useChangeText('own', now)(change);
  const { kind, medicationId, name, dose: told, was } = change;
  const dose = doseTold(change, plan.doses);
  const takenAt = dose?.logState === 'taken' && dose.loggedAt && formats.moment(dose.loggedAt);
  const line = (said: string, ...hints: unknown[]): ReactNode => (
    <UpdateLine title={title} text={said} hints={hints} />
  );

  if (!told || kind === 'stop') {
    // "Do not take any more" must not stand beside another order for the same drug.
    const isOrderedAgain = plan.doses.some((one) => one.name === name && isAhead(one, now));
    return line(isOrderedAgain ? words.orderedAgain : text);
  }
  if (kind === 'end' || kind === 'hold')
    return line(text, words.firstLeftOut(formats.beside(told.at)));

  const instructions =
    ['start', 'details', 'trigger'].includes(kind) &&
    plan.medications.find(({ id }) => id === medicationId)?.instructions;
  if (kind === 'trigger') {
    if (takenAt) return line(words.injected(takenAt));
    if (!dose) return line(words.heldBack);
    const state = !isAhead(dose, now) && dosing.states[stateAt(dose, now)];
    return line(
      text,
      isRepeat && trigger.repeat,
      was && trigger.moved(formats.beside(was.at)),
      state,
      instructions,
    );
  }

  function timesADay(): string | false {
    const own = plan.doses.filter((one) => one.medicationId === medicationId && isOnPlan(one));
    // Its first day may be under way, and lack a dose.
    const secondDay = own.find(({ date }) => dose && date > dose.date)?.date;
    const day = own.filter(({ date }) => date === secondDay);
    const times = day.map((one) => `${formats.time(one.scheduledAt)} (${formats.amount(one)})`);
    return day.length > 1 && words.timesADay(day.length, times.join(', '));
  }
  const timing =
    dose && isAhead(dose, now) && told.at <= now
      ? `${dosing.dueNow}, ${dosing.until(formats.time(dose.dueUntil))}`
      : words.starting(formats.beside(told.at));
  return line(
    text,
    kind === 'start' && timesADay(),
    takenAt ? words.alreadyTaken(takenAt) : timing,
    instructions,
  );
}
