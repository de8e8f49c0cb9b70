import type { Dose } from '../doses/records';
import type { Plan } from '../plans/records';
import type { Concern } from '../status/concern';
import type { Instant } from '../time/instants';
import type { Trigger } from './records';
import { dosesOfTrigger, type Injection, triggerState } from './state';

/**
 * The cycle's trigger, if it was stopped or missed and nothing shows that the retrieval went ahead.
 * No day is then counted from it.
 */
export function lapsedTrigger(
  {
    triggers,
    doses,
    events,
    embryoReports,
  }: Pick<Plan, 'triggers' | 'doses' | 'events' | 'embryoReports'>,
  cycleId: string | undefined,
  now: Instant,
): Trigger | undefined {
  const trigger = triggers.find((one) => one.cycleId === cycleId);
  if (!trigger || !['missed', 'withdrawn'].includes(triggerState(trigger, doses, now)))
    return undefined;
  const wentAhead =
    events.some(({ id, status }) => id === trigger.eventId && status === 'done') ||
    embryoReports.some((report) => report.cycleId === cycleId);
  return wentAhead ? undefined : trigger;
}

/** `booked` are the triggers whose retrieval is still scheduled. A miss has its own alert until it is reviewed. */
export function untriggeredConcerns(
  booked: readonly Pick<Trigger, 'medicationIds' | 'retrievalAt'>[],
  doses: readonly (Injection & Pick<Dose, 'reviewedAt'>)[],
  now: Instant,
): Concern[] {
  return booked.flatMap((trigger) => {
    const state = triggerState(trigger, doses, now);
    const reviewed = dosesOfTrigger(trigger, doses).some(({ reviewedAt }) => reviewedAt !== null);
    if (state !== 'withdrawn' && !(state === 'missed' && reviewed)) return [];
    return {
      level: 'amber',
      reason: `Retrieval or insemination still booked, but her trigger was ${state === 'missed' ? 'not taken' : 'stopped'}`,
      since: now,
      until: trigger.retrievalAt,
      alert: 'no_trigger',
      cause: trigger.medicationIds.join(),
    };
  });
}
