import { isAhead } from '@ivf/domain/doses/standing';
import type { Plan } from '@ivf/domain/plans/records';
import { earliest } from '@ivf/domain/time/instants';
import { doseTold, isWaiting, openChanges } from '@ivf/domain/updates/confirming';
import type { Change, VisitChange } from '@ivf/domain/updates/records';
import { openVisits } from '@ivf/domain/updates/visits';
import { catalogue } from '@ivf/domain/wording';
import { type ReactNode, useEffect, useState } from 'react';
import { useConnection } from '../data/session';
import { useNow } from '../data/useNow';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';
import { useVisitText } from '../ui/useVisitText';
import { ChangeLine, type Hints, UpdateLine } from './ChangeLine';
import { PickTheTime } from './trigger/PickTheTime';
import { patientWording } from './wording';

const updateWording = catalogue({
  en: {
    changed: 'Your plan has changed',
    added: 'New in your plan',
    update: 'Your update from the clinic',
    noChange: 'No change to your medication.',
    confirm: 'I have read this',
  },
  es: {
    changed: 'Tu plan ha cambiado',
    added: 'Novedades en tu plan',
    update: 'Actualización de tu clínica',
    noChange: 'Tu medicación no cambia.',
    confirm: 'Lo he leído',
  },
});

/** A tap that was meant for what she had read must not confirm what has just arrived. */
const READING_MS = 1000;

/** A trigger's injections stay in order of time, whatever their drugs. */
const topicOf = ({ kind, name }: Change): string => (kind === 'trigger' ? kind : name);

/** What her clinic has told her, above all else on Today until she confirms it. */
export function UpdateCard({ plan }: { plan: Plan }): ReactNode {
  const words = useWording(updateWording);
  const dosing = useWording(patientWording);
  const colours = useColours();
  const now = useNow();
  const { write } = useConnection();
  const visitText = useVisitText('own');
  const waiting = plan.updates.filter((update) => isWaiting(update, now));
  const newest = waiting.at(-1)?.id;
  const [readable, setReadable] = useState(newest);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReadable(newest), READING_MS);
    return () => clearTimeout(timer);
  }, [newest]);
  if (waiting.length === 0) return null;

  const open = waiting.flatMap((update) => openChanges(update, now));
  // One drug's changes stand together, after its start.
  const changes = [...new Set(open.map(topicOf))].flatMap((topic) =>
    open
      .filter((one) => topicOf(one) === topic)
      .sort((one, other) => Number(other.kind === 'start') - Number(one.kind === 'start')),
  );
  const visits = waiting.flatMap((update) => openVisits(update, now));
  const hasChanged =
    changes.some(({ kind, was }) => kind !== 'start' || was) ||
    visits.some(({ was }) => was !== null);
  const hasDrugs = plan.medications.some(({ status }) => status === 'active');
  const isToCome = (change: Change): boolean => {
    const dose = doseTold(change, plan.doses);
    return dose !== undefined && isAhead(dose, now);
  };
  const triggers = changes.filter(({ kind }) => kind === 'trigger');
  const firstAt = earliest(triggers.map(({ dose }) => dose?.at ?? null));
  // A time that is behind her is not one to pick.
  const injections = triggers.filter(isToCome).flatMap(({ dose }) => dose?.at ?? []);
  const triggerAt = earliest(injections);
  const repeats = injections.filter((at) => at !== triggerAt);

  function aboutVisit({ eventId, at }: VisitChange): Hints {
    const event = at ? plan.events.find(({ id }) => id === eventId) : undefined;
    return [event?.location, event?.preparation, event?.instructions];
  }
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
        <ChangeLine
          key={index}
          change={change}
          plan={plan}
          now={now}
          isRepeat={change.dose?.at !== firstAt}
        />
      ))}
      {visits.map((visit) => (
        <UpdateLine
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
