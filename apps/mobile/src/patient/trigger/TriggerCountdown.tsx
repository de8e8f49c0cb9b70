import type { Plan } from '@ivf/domain/plans/records';
import { HOUR_MIN, type Instant, minutesBetween } from '@ivf/domain/time/instants';
import { injectedBefore } from '@ivf/domain/triggers/given-up';
import { nextInjections, triggerState } from '@ivf/domain/triggers/state';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';
import { useTriggerTime } from '../../ui/useTriggerTime';
import { PhoneClinic } from '../PhoneClinic';
import { triggerWording } from './wording';

/** From the moment of the order until she has injected. */
export function TriggerCountdown({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const words = useWording(triggerWording);
  const formats = useFormats('own');
  const colours = useColours();
  const say = useTriggerTime(now, 'own');
  if (injectedBefore(plan, now)) return null;
  return plan.triggers.map((trigger) => {
    const doses = nextInjections(trigger, plan.doses, now);
    const at = doses[0]?.scheduledAt;
    const visit = plan.events.find(
      ({ id, status }) => id === trigger.eventId && status === 'scheduled',
    );
    if (visit && visit.at > now && triggerState(trigger, plan.doses, now) === 'withdrawn') {
      const text = words.stopped(visit.title, formats.beside(visit.at));
      return <PhoneClinic key={trigger.cycleId} tone="amber" text={() => text} />;
    }
    if (!at) return null;
    const minutes = minutesBetween(now, at);
    const atClinic = formats.atClinic(at);
    return (
      <Stack
        key={trigger.cycleId}
        gap="xs"
        style={{
          padding: space.l,
          borderRadius: radius.surface,
          borderWidth: 2,
          borderColor: colours.accent,
          backgroundColor: colours.surface,
        }}
      >
        <Text role="heading" aria-level={2} strong colour="accent">
          {at === trigger.scheduledAt ? words.title : words.repeat}
        </Text>
        <Text size="title">{say(at).replace(/^./, (first) => first.toUpperCase())}</Text>
        {atClinic !== null && <Hint>{atClinic}</Hint>}
        <Text size="heading">
          {minutes > 0
            ? words.inTime(Math.floor(minutes / HOUR_MIN), minutes % HOUR_MIN)
            : words.now}
        </Text>
        <Text>{doses.map((dose) => `${dose.name} ${formats.amount(dose)}`).join('\n')}</Text>
        {visit && <Hint>{words.procedure(visit.title, formats.beside(visit.at))}</Hint>}
      </Stack>
    );
  });
}
