import type { Dose, PlanDose } from '../doses/records';
import { isLogged } from '../doses/standing';
import type { Medication } from '../orders/records';
import type { Plan } from '../plans/records';
import { earliest, type Instant } from '../time/instants';
import type { Trigger } from './records';
import { dosesOfTrigger, injectedAt, type Injection } from './state';

export type Timed = Pick<Trigger, 'cycleId' | 'medicationIds' | 'scheduledAt'>;

export interface Injections<More = unknown> {
  medications: readonly Pick<Medication, 'id' | 'cycleId' | 'schedule'>[];
  doses: readonly (Injection & Pick<Dose, 'scheduledAt'> & More)[];
}

/** A trigger that was given up for this one, if it turns out that she injected it first or instead. It is then the one that counts. */
export function givenUpButTaken<T extends Timed>(
  trigger: T,
  { medications, doses }: Injections,
): T | undefined {
  const injections = medications.filter(
    (one) => one.cycleId === trigger.cycleId && one.schedule.at,
  );
  const taken = dosesOfTrigger({ medicationIds: injections.map(({ id }) => id) }, doses).filter(
    ({ logState }) => logState === 'taken',
  );
  const firstAt = (own: boolean): Instant | null =>
    earliest(
      taken
        .filter(({ medicationId }) => trigger.medicationIds.includes(medicationId) === own)
        .map((dose) => dose.scheduledAt),
    );
  const scheduledAt = firstAt(false);
  const ownAt = firstAt(true);
  if (!scheduledAt || (ownAt && ownAt <= scheduledAt)) return undefined;
  return { ...trigger, medicationIds: taken.map(({ medicationId }) => medicationId), scheduledAt };
}

type Triggered = Pick<Plan, 'triggers' | 'medications' | 'doses'>;

/** Those of a trigger's injections that are still ordered and that she has not logged. */
function outstanding(trigger: Trigger, { medications, doses }: Triggered): PlanDose[] {
  const ordered = medications.filter(
    ({ id, status }) => status === 'active' && trigger.medicationIds.includes(id),
  );
  return doses.filter(
    (dose) => !isLogged(dose) && ordered.some(({ id }) => id === dose.medicationId),
  );
}

/**
 * The doses to write so that nothing asks her for a second trigger while one that was given up is in her.
 * They come back if she takes that log back.
 */
export function heldBack(plan: Triggered, now: Instant): PlanDose[] {
  return plan.triggers.flatMap((trigger) => {
    const isHeld = givenUpButTaken(trigger, plan) !== undefined;
    return outstanding(trigger, plan)
      .filter(({ withdrawnAt }) => isHeld === (withdrawnAt === null))
      .map((dose) => ({ ...dose, withdrawnAt: isHeld ? now : null }));
  });
}

/** When she injected a trigger that was given up, for as long as the later one is held back. */
export function injectedBefore(plan: Triggered, now: Instant): Instant | undefined {
  return plan.triggers.flatMap((trigger) => {
    const taken = givenUpButTaken(trigger, plan);
    const waits = now < trigger.retrievalAt && outstanding(trigger, plan).length > 0;
    return (taken && waits ? injectedAt(taken, plan.doses) : undefined) ?? [];
  })[0];
}
