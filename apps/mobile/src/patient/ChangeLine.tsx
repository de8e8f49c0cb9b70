import { isAhead } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import { courseFrom, type CourseStep, underOtherOrders } from '@ivf/domain/orders/course';
import type { Medication } from '@ivf/domain/orders/records';
import type { Plan } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { instantAt } from '@ivf/domain/time/zones';
import { doseTold, givenInstead } from '@ivf/domain/updates/confirming';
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

const lineWording = catalogue({
  en: {
    starting: (when: string) => `Starting ${when}`,
    firstLeftOut: (when: string) => `The first dose to leave out: ${when}`,
    leftOut: (when: string) => `The dose to leave out: ${when}`,
    orderedAgain: 'That was an earlier order. You have another for the same drug: follow that one.',
    timesADay: (count: number, times: string) => `${count} times a day: ${times}`,
    step: (date: string, amounts: string) => `Then, from ${date}: ${amounts}`,
    lastDay: (date: string) => `Last day: ${date}`,
    alreadyTaken: (when: string) =>
      `You logged the first of these doses as taken on ${when}. It is not due again.`,
    injected: (when: string) => `You logged this injection on ${when}. It is not due again.`,
    heldBack: 'Phone your clinic before you inject this.',
  },
  es: {
    starting: (when) => `A partir del ${when}`,
    firstLeftOut: (when) => `La primera dosis que no toca: ${when}`,
    leftOut: (when) => `La dosis que no toca: ${when}`,
    orderedAgain: 'Esa era una indicación anterior. Tienes otra del mismo medicamento: sigue esa.',
    timesADay: (count, times) => `${count} veces al día: ${times}`,
    step: (date, amounts) => `Después, desde el ${date}: ${amounts}`,
    lastDay: (date) => `Último día: ${date}`,
    alreadyTaken: (when) => `Registraste la primera de estas dosis el ${when}. No toca otra vez.`,
    injected: (when) => `Registraste esta inyección el ${when}. No toca otra vez.`,
    heldBack: 'Llama a tu clínica antes de ponerte esta inyección.',
  },
});

/** One that does not apply is left empty. */
export type Hints = (string | false | null | undefined)[];

export function UpdateLine({
  title,
  text,
  hints,
  instructions,
}: {
  title: string;
  text: string;
  hints: Hints;
  /** The clinic's own words, such as how to mix it. */
  instructions?: string | null;
}): ReactNode {
  const hint = hints.filter(Boolean).join('\n');
  return (
    <Stack gap="none">
      <Text strong>{title}</Text>
      <Text size="heading" strong={false}>
        {text}
      </Text>
      {hint !== '' && <Hint>{hint}</Hint>}
      {!!instructions && <Text>{instructions}</Text>}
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
  const words = useWording(lineWording);
  const dosing = useWording(patientWording);
  const trigger = useWording(triggerWording);
  const formats = useFormats('own');
  const { title, text } = useChangeText('own', now, plan.doses)(change);
  const { kind, medicationId, dose: told, was } = change;
  const dose = doseTold(change, plan.doses);
  const takenAt = dose?.logState === 'taken' && dose.loggedAt && formats.moment(dose.loggedAt);
  const plainly = (said: string, ...hints: string[]): ReactNode => (
    <UpdateLine title={title} text={said} hints={hints} />
  );

  if (!told || kind === 'stop') {
    // "Do not take any more" must not stand beside another order for the same drug.
    const isOrderedAgain = underOtherOrders(change, plan.doses).some((one) => isAhead(one, now));
    return plainly(isOrderedAgain ? words.orderedAgain : text);
  }
  if (kind === 'end' || kind === 'hold') {
    if (givenInstead(change, plan.doses).length > 0) return plainly(text);
    return plainly(
      text,
      words[change.until === told.at ? 'leftOut' : 'firstLeftOut'](formats.beside(told.at)),
    );
  }

  const medication = plan.medications.find(({ id }) => id === medicationId);
  const instructions = ['start', 'details', 'trigger'].includes(kind)
    ? medication?.instructions
    : null;
  const line = (said: string, ...hints: Hints): ReactNode => (
    <UpdateLine title={title} text={said} hints={hints} instructions={instructions} />
  );
  if (kind === 'trigger') {
    if (takenAt) return plainly(words.injected(takenAt));
    if (!dose) return plainly(words.heldBack);
    const state = !isAhead(dose, now) && dosing.states[stateAt(dose, now)];
    return line(
      text,
      isRepeat && trigger.repeat,
      was && was.at !== told.at && trigger.moved(formats.beside(was.at)),
      was && formats.amount(was) !== formats.amount(told) && trigger.redosed(formats.amount(was)),
      state,
    );
  }

  /** What a new order asks beyond its first dose. */
  function courseOf({ schedule, unit }: Medication, from: PlainDate): Hints {
    const amountsOf = ({ date, amounts }: CourseStep): string =>
      amounts
        .map(
          (one) =>
            `${formats.time(instantAt(date, one.time, plan.timezone))} (${formats.amount({ ...one, unit })})`,
        )
        .join(', ');
    const { steps, lastDay } = courseFrom(schedule, from);
    const [first, ...later] = steps;
    return [
      first && first.amounts.length > 1 && words.timesADay(first.amounts.length, amountsOf(first)),
      ...later.map((step) => words.step(formats.date(step.date), amountsOf(step))),
      lastDay && words.lastDay(formats.date(lastDay)),
    ];
  }
  const timing =
    dose && isAhead(dose, now) && told.at <= now
      ? `${dosing.dueNow}, ${dosing.until(formats.time(dose.dueUntil))}`
      : words.starting(formats.beside(told.at));
  return line(
    text,
    takenAt ? words.alreadyTaken(takenAt) : timing,
    ...(kind === 'start' && medication && dose ? courseOf(medication, dose.date) : []),
  );
}
