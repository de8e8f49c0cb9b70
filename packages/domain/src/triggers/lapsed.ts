import type { Dose } from '../doses/records';
import type { Cycle, Plan } from '../plans/records';
import type { Concern } from '../status/concern';
import type { Instant } from '../time/instants';
import { givenUpButTaken, type Injections, type Timed } from './given-up';
import type { Trigger } from './records';
import { dosesOfTrigger, triggerState } from './state';

/**
 * The cycle's trigger, if it was stopped or missed and nothing shows that the retrieval went ahead.
 * No day is then counted from it.
 */
export function lapsedTrigger(
  {
    triggers,
    medications,
    doses,
    events,
    embryoReports,
  }: Pick<Plan, 'triggers' | 'medications' | 'doses' | 'events' | 'embryoReports'>,
  cycleId: string | undefined,
  now: Instant,
): Trigger | undefined {
  const trigger = triggers.find((one) => one.cycleId === cycleId);
  const state =
    trigger &&
    triggerState(givenUpButTaken(trigger, { medications, doses }) ?? trigger, doses, now);
  if (!trigger || state === 'ahead' || state === 'taken') return undefined;
  const wentAhead =
    events.some(({ id, status }) => id === trigger.eventId && status === 'done') ||
    embryoReports.some((report) => report.cycleId === cycleId);
  return wentAhead ? undefined : trigger;
}

/** `booked` are the triggers whose retrieval is still scheduled. A miss has its own alert until it is reviewed. */
export function bookedTriggerConcerns(
  booked: readonly (Timed & Pick<Trigger, 'retrievalAt'>)[],
  { medications, doses }: Injections<Pick<Dose, 'reviewedAt'>>,
  now: Instant,
): Concern[] {
  return booked.flatMap((trigger): Concern | [] => {
    const span = { since: now, until: trigger.retrievalAt };
    // Her log has paged already. This has no alert to resolve, so that only a changed order ends it.
    if (givenUpButTaken(trigger, { medications, doses }))
      return {
        level: 'red',
        reason: 'She injected a trigger that was given up. Use Change trigger',
        ...span,
        alert: null,
      };
    const state = triggerState(trigger, doses, now);
    const reviewed = dosesOfTrigger(trigger, doses).some(({ reviewedAt }) => reviewedAt !== null);
    if (state !== 'withdrawn' && !(state === 'missed' && reviewed)) return [];
    return {
      level: 'amber',
      reason: `Retrieval or insemination still booked, but her trigger was ${state === 'missed' ? 'not taken' : 'stopped'}`,
      ...span,
      alert: 'no_trigger',
      cause: trigger.medicationIds.join(),
    };
  });
}

/** The cycle as staff can move it. An insemination can go ahead on her own surge, once staff have stopped all of its trigger. */
export function freedOfTrigger(
  plan: Parameters<typeof lapsedTrigger>[0],
  cycle: Cycle,
  now: Instant,
): Cycle {
  const { trigger, insemination } = cycle.anchors;
  const lapsed = lapsedTrigger(plan, cycle.id, now);
  const isOrdered = plan.medications.some(
    ({ id, status }) => status === 'active' && lapsed?.medicationIds.includes(id),
  );
  return trigger && insemination && lapsed && !isOrdered
    ? { ...cycle, anchors: { ...cycle.anchors, trigger: { ...trigger, estimated: true } } }
    : cycle;
}
