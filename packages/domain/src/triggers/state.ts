import { unsuperseded } from '../doses/doubled';
import type { Dose, PlanDose } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import { stateAt } from '../doses/state';
import type { Medication } from '../orders/records';
import { regimenOf } from '../orders/schedule';
import type { AppliedProtocol } from '../protocols/records';
import type { Anchors } from '../protocols/anchors';
import { endsWithTrigger } from '../protocols/follow';
import { earliest, type Instant } from '../time/instants';
import { dateAt, type Zone } from '../time/zones';
import { hoursApart, nightOf } from './night';
import type { Ending, Trigger, TriggerDrug } from './records';

export type TriggerState = 'ahead' | 'taken' | 'missed' | 'withdrawn';

export type Injection = Pick<Dose, 'medicationId' | 'logState' | 'withdrawnAt' | 'dueUntil'> &
  Partial<Pick<PlanDose, 'logs'>>;

/** A log from after its stop does not stand on the dose, but the drug is in her all the same. */
export function asInHer<D extends Injection>(dose: D): D {
  const log = unsuperseded(dose.logs ?? []).find(({ state }) => state === 'taken');
  return log && dose.logState !== 'taken'
    ? { ...dose, logState: 'taken', loggedAt: log.loggedAt }
    : dose;
}

export function dosesOfTrigger<D extends Injection>(
  trigger: Pick<Trigger, 'medicationIds'>,
  doses: readonly D[],
): D[] {
  return doses
    .filter((dose) => trigger.medicationIds.includes(dose.medicationId))
    .map(asInHer)
    .filter(isOnPlan);
}

/** One injection starts the clock, so a trigger of which any dose was taken counts as taken. */
export function triggerState(
  trigger: Pick<Trigger, 'medicationIds'>,
  doses: readonly Injection[],
  now: Instant,
): TriggerState {
  const states = dosesOfTrigger(trigger, doses).map((dose) => stateAt(dose, now));
  if (states.length === 0) return 'withdrawn';
  if (states.includes('taken')) return 'taken';
  return states.includes('missed') || states.includes('skipped') ? 'missed' : 'ahead';
}

/** When she says that she first injected. */
export function injectedAt(trigger: Trigger, doses: readonly PlanDose[]): Instant | undefined {
  const taken = dosesOfTrigger(trigger, doses).filter(({ logState }) => logState === 'taken');
  return taken.flatMap(({ loggedAt }) => loggedAt ?? []).sort()[0];
}

/** The drugs as they were ordered, each with its repeat. */
export function drugsOf(trigger: Trigger, medications: readonly Medication[]): TriggerDrug[] {
  const own = trigger.medicationIds.flatMap(
    (id) => medications.find((one) => one.id === id && one.status === 'active') ?? [],
  );
  return own
    .filter(({ schedule }) => schedule.at === trigger.scheduledAt)
    .map(({ name, rxcui, unit, method, concentration, instructions, ifMissed, schedule }) => {
      const repeat = own.find((one) => one.name === name && one.schedule.at !== schedule.at)
        ?.schedule.at;
      return {
        name,
        rxcui,
        unit,
        method,
        concentration,
        instructions,
        ifMissed,
        dose: regimenOf(schedule).dose,
        repeatAfterHours: repeat ? hoursApart(trigger.scheduledAt, repeat) : null,
      };
    });
}

/** The drugs that her protocol ends with the trigger. */
export function endingsOf({ template, medicationIds }: AppliedProtocol): Ending[] {
  return template.drugs.flatMap((drug, index) => {
    const medicationId = medicationIds[index];
    return medicationId && endsWithTrigger(drug)
      ? { medicationId, takesThatDay: drug.end?.days === 0 }
      : [];
  });
}

export function procedureOf(anchors: Anchors): 'retrieval' | 'insemination' {
  return anchors.insemination ? 'insemination' : 'retrieval';
}

/** The anchors that a trigger order sets. */
export function anchorsSetBy(
  { scheduledAt, retrievalAt }: Pick<Trigger, 'scheduledAt' | 'retrievalAt'>,
  anchors: Anchors,
  zone: Zone,
): Anchors {
  return {
    trigger: { date: nightOf(scheduledAt, zone), estimated: false },
    [procedureOf(anchors)]: { date: dateAt(retrievalAt, zone), estimated: false },
  };
}

/** The doses that she is to inject next, all at one time. Empty once none is due. */
export function nextInjections(
  trigger: Trigger,
  doses: readonly PlanDose[],
  now: Instant,
): PlanDose[] {
  const due = dosesOfTrigger(trigger, doses).filter((dose) => stateAt(dose, now) === 'due');
  const first = earliest(due.map(({ scheduledAt }) => scheduledAt));
  return due.filter(({ scheduledAt }) => scheduledAt === first);
}

/** The visit that her protocol has on the day of the retrieval, which becomes the retrieval. */
export function plannedVisit(
  { template, eventIds }: AppliedProtocol,
  anchors: Anchors,
): string | null {
  const index = template.visits.findIndex(
    ({ kind, on }) => kind === 'appointment' && on.anchor === procedureOf(anchors) && on.days === 0,
  );
  return eventIds[index] ?? null;
}
