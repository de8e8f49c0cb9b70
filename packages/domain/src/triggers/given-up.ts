import type { Dose } from '../doses/records';
import { isAhead } from '../doses/standing';
import type { Medication } from '../orders/records';
import type { Plan } from '../plans/records';
import { earliest, type Instant } from '../time/instants';
import type { Trigger } from './records';
import { dosesOfTrigger, injectedAt, type Injection } from './state';

export type Ordered = Pick<Trigger, 'cycleId' | 'medicationIds' | 'scheduledAt'>;

export interface Injections<More = unknown> {
  medications: readonly Pick<Medication, 'id' | 'cycleId' | 'schedule'>[];
  doses: readonly (Injection & Pick<Dose, 'scheduledAt'> & More)[];
}

/** A trigger that was given up for this one, if it turns out that she injected it first or instead. It is then the one that counts. */
export function givenUpButTaken<T extends Ordered>(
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
  const [scheduledAt, ownAt] = [firstAt(false), firstAt(true)];
  if (!scheduledAt || (ownAt && ownAt <= scheduledAt)) return undefined;
  return { ...trigger, medicationIds: taken.map(({ medicationId }) => medicationId), scheduledAt };
}

/** The later trigger's injections, which her plan still asks for although she injected one that was given up. */
export interface SecondTrigger {
  injectedAt: Instant;
  doseIds: string[];
}

export function secondTrigger(
  plan: Pick<Plan, 'triggers' | 'medications' | 'doses'>,
  now: Instant,
): SecondTrigger | undefined {
  return plan.triggers.flatMap((trigger) => {
    const taken = givenUpButTaken(trigger, plan);
    const at = taken && injectedAt(taken, plan.doses);
    const doses = dosesOfTrigger(trigger, plan.doses).filter((dose) => isAhead(dose, now));
    return at && doses.length > 0 ? { injectedAt: at, doseIds: doses.map(({ id }) => id) } : [];
  })[0];
}
