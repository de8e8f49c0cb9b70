import type { PlanDose } from '@ivf/domain/doses/records';
import { isAhead, isOnPlan } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import type { Plan } from '@ivf/domain/plans/records';
import { earliest } from '@ivf/domain/time/instants';
import { isWaiting, openChanges } from '@ivf/domain/updates/confirming';
import type { Change, VisitChange } from '@ivf/domain/updates/records';
import { openVisits } from '@ivf/domain/updates/visits';
import { catalogue } from '@ivf/domain/wording';
import { type ReactNode, useEffect, useState } from 'react';
import { useConnection } from '../data/session';
import { useNow } from '../data/useNow';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { Hint, Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';
import { useChangeText } from '../ui/useChangeText';
import { useVisitText } from '../ui/useVisitText';
import { PickTheTime } from './trigger/PickTheTime';
import { triggerWording } from './trigger/wording';
import { patientWording } from './wording';

const updateWording = catalogue({
  en: {
    changed: 'Your plan has changed',
    added: 'New in your plan',
    update: 'Your update from the clinic',
    noChange: 'No change to your medication.',
    starting: (when: string) => `Starting ${when}`,
    firstLeftOut: (when: string) => `The first dose to leave out: ${when}`,
    orderedAgain: 'That was an earlier order. You have another for the same drug: follow that one.',
    timesADay: (count: number, times: string) => `${count} times a day: ${times}`,
    confirm: 'I have read this',
  },
  es: {
    changed: 'Tu plan ha cambiado',
    added: 'Novedades en tu plan',
    update: 'Actualización de tu clínica',
    noChange: 'Tu medicación no cambia.',
    starting: (when) => `A partir del ${when}`,
    firstLeftOut: (when) => `La primera dosis que no toca: ${when}`,
    orderedAgain: 'Esa era una indicación anterior. Tienes otra del mismo medicamento: sigue esa.',
    timesADay: (count, times) => `${count} veces al día: ${times}`,
    confirm: 'Lo he leído',
  },
});

/** A tap that was meant for what she had read must not confirm what has just arrived. */
const READING_MS = 1000;

function Item({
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

/** What her clinic has told her, above all else on Today until she confirms it. */
export function UpdateCard({ plan }: { plan: Plan }): ReactNode {
  const [words, dosing, trigger] = [
    useWording(updateWording),
    useWording(patientWording),
    useWording(triggerWording),
  ];
  const [formats, colours, now, { write }] = [
    useFormats('own'),
    useColours(),
    useNow(),
    useConnection(),
  ];
  const [textOf, visitText] = [useChangeText('own', now), useVisitText('own')];
  const waiting = plan.updates.filter((update) => isWaiting(update, now));
  const newest = waiting.at(-1)?.id;
  const [readable, setReadable] = useState(newest);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReadable(newest), READING_MS);
    return () => clearTimeout(timer);
  }, [newest]);
  if (waiting.length === 0) return null;

  const changes = waiting.flatMap((update) => openChanges(update, now));
  const visits = waiting.flatMap((update) => openVisits(update, now));
  const hasChanged =
    changes.some(({ kind, was }) => kind !== 'start' || was) ||
    visits.some(({ was }) => was !== null);
  const hasDrugs = plan.medications.some(({ status }) => status === 'active');
  const doseOf = ({ medicationId, dose: told }: Change): PlanDose | undefined =>
    plan.doses.find(
      (one) => one.medicationId === medicationId && one.scheduledAt === told?.at && isOnPlan(one),
    );
  const isToCome = (change: Change): boolean => {
    const dose = doseOf(change);
    return dose !== undefined && isAhead(dose, now);
  };
  const triggers = changes.filter(({ kind }) => kind === 'trigger');
  const firstAt = earliest(triggers.map(({ dose }) => dose?.at ?? null));
  // A time that is behind her is not one to pick.
  const injections = triggers.filter(isToCome).flatMap(({ dose }) => dose?.at ?? []);
  const triggerAt = earliest(injections);
  const repeats = injections.filter((at) => at !== triggerAt);

  function timingOf(change: Change): unknown[] {
    const [{ kind, dose: told, was }, dose] = [change, doseOf(change)];
    if (!told || kind === 'stop') return [];
    if (kind === 'end' || kind === 'hold') return [words.firstLeftOut(formats.beside(told.at))];
    if (kind === 'trigger') {
      return [
        told.at !== firstAt && trigger.repeat,
        was && trigger.moved(formats.beside(was.at)),
        dose && !isToCome(change) && dosing.states[stateAt(dose, now)],
      ];
    }
    return dose && isToCome(change) && told.at <= now
      ? [`${dosing.dueNow}, ${dosing.until(formats.time(dose.dueUntil))}`]
      : [words.starting(formats.beside(told.at))];
  }
  const instructionsOf = ({ kind, medicationId }: Change): string | null | undefined =>
    ['start', 'details', 'trigger'].includes(kind)
      ? plan.medications.find(({ id }) => id === medicationId)?.instructions
      : null;
  function timesOf(change: Change): string | false {
    const first = change.kind === 'start' && doseOf(change);
    const own = first
      ? plan.doses.filter((one) => one.medicationId === first.medicationId && isOnPlan(one))
      : [];
    // Its first day may be under way, and lack a dose.
    const secondDay = own.find(({ date }) => first && date > first.date)?.date;
    const day = own.filter(({ date }) => date === secondDay);
    const times = day.map((one) => `${formats.time(one.scheduledAt)} (${formats.amount(one)})`);
    return day.length > 1 && words.timesADay(day.length, times.join(', '));
  }
  function aboutVisit({ eventId, at }: VisitChange): unknown[] {
    const event = at ? plan.events.find(({ id }) => id === eventId) : undefined;
    return [event?.location, event?.preparation, event?.instructions];
  }
  // "Do not take any more" must not stand beside another order for the same drug.
  const isOrderedAgain = ({ kind, name }: Change): boolean =>
    kind === 'stop' && plan.doses.some((dose) => dose.name === name && isAhead(dose, now));

  async function confirm(): Promise<void> {
    const stored = await Promise.allSettled(
      waiting.map(({ id }) => write('confirm', { params: { id } })),
    );
    setFailed(stored.some(({ status }) => status === 'rejected'));
  }

  return (
    <Stack
      gap="l"
      aria-live="polite"
      style={{
        padding: space.l,
        borderRadius: radius.surface,
        borderWidth: 2,
        borderColor: colours.accent,
        backgroundColor: colours.surface,
      }}
    >
      <Text role="heading" aria-level={2} size="heading" colour="accent">
        {
          words[
            hasChanged
              ? 'changed'
              : changes.length > 0 || (!hasDrugs && visits.length > 0)
                ? 'added'
                : 'update'
          ]
        }
      </Text>
      {hasDrugs && waiting.every((update) => update.changes.length === 0) && (
        <Text>{words.noChange}</Text>
      )}
      {changes.map((change, index) => (
        <Item
          key={index}
          {...textOf(change)}
          {...(isOrderedAgain(change) && { text: words.orderedAgain })}
          hints={[timesOf(change), ...timingOf(change), instructionsOf(change)]}
        />
      ))}
      {visits.map((visit) => (
        <Item
          key={visit.eventId}
          title={visit.title}
          text={visitText(visit)}
          hints={aboutVisit(visit)}
        />
      ))}
      {waiting.map(
        ({ id, message, authorName }) =>
          message !== null && (
            <Stack key={id} gap="none">
              <Text strong>{authorName}</Text>
              <Text>{message}</Text>
            </Stack>
          ),
      )}
      {failed && <Banner tone="red" text={dosing.notStored} />}
      {triggerAt === null ? (
        <Button
          kind="main"
          icon="done"
          label={words.confirm}
          busy={readable !== newest}
          onPress={confirm}
        />
      ) : (
        <PickTheTime key={newest} scheduledAt={triggerAt} repeats={repeats} onRight={confirm} />
      )}
    </Stack>
  );
}
