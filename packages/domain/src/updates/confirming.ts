import { currentTerms } from '../doses/outcome';
import type { Dose, PlanDose } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import { underOtherOrders } from '../orders/course';
import type { Concern } from '../status/concern';
import { addMinutes, DAY_MIN, type Instant } from '../time/instants';
import type { Change, ChangeKind, SentChange, Update } from './records';
import { openVisits, visitConcerns } from './visits';

/** What a dose's card shows in full. A log says nothing about a dose that is not there. */
const SHOWN_BY_A_DOSE: ChangeKind[] = ['start', 'amount', 'extra'];

const FOR_STAFF: Record<ChangeKind, string> = {
  stop: 'stop',
  trigger: 'trigger',
  hold: 'hold',
  end: 'earlier end',
  amount: 'new amount',
  time: 'new time',
  interval: 'new interval',
  start: 'start',
  extra: 'added doses',
  details: 'new instructions',
};

/** A day after its last dose, there is nothing left that she could do differently. */
function lapsesAt({ until }: Change): Instant | null {
  return until && addMinutes(until, DAY_MIN);
}

export function openChanges({ changes, closedAs }: Update, now: Instant): SentChange[] {
  const stands = (change: SentChange): boolean => now < (lapsesAt(change) ?? addMinutes(now, 1));
  return closedAs ? [] : changes.filter((change) => change.settled === null && stands(change));
}

/** Some change to her medications or visits is still news to her. */
export function hasOpenChanges(update: Update, now: Instant): boolean {
  return openChanges(update, now).length + openVisits(update, now).length > 0;
}

/** The first dose that a change is about, even if she logged it by the time that it had before. */
export function doseTold(
  { medicationId, dose }: Change,
  doses: readonly PlanDose[],
): PlanDose | undefined {
  return doses.find(
    (one) =>
      one.medicationId === medicationId &&
      currentTerms(one).scheduledAt === dose?.at &&
      isOnPlan(one),
  );
}

/** What other orders give of the same drug, taken yet or not, on the day of the first dose that a hold or an end takes away. */
export function givenInstead(change: Change, doses: readonly PlanDose[]): PlanDose[] {
  const gone = doses.find(
    ({ medicationId, scheduledAt }) =>
      medicationId === change.medicationId && scheduledAt === change.dose?.at,
  );
  return underOtherOrders(change, doses).filter((dose) => dose.date === gone?.date);
}

/** Whether Today shows it. */
export function isWaiting(update: Update, now: Instant): boolean {
  const { closedAs, changes, visits, message } = update;
  const saysMore = changes.length + visits.length === 0 || message !== null;
  return closedAs === null && (saysMore || hasOpenChanges(update, now));
}

/** A taken dose confirms the amount that her screen showed for it, and nothing else. */
export function afterLog(update: Update, dose: Dose, now: Instant): Update {
  const shows = ({ kind, medicationId, version, dose: told }: Change): boolean =>
    SHOWN_BY_A_DOSE.includes(kind) &&
    medicationId === dose.medicationId &&
    version <= dose.version &&
    told?.dose === dose.dose &&
    told.unit === dose.unit;
  const confirmed = dose.logState === 'taken' ? openChanges(update, now).filter(shows) : [];
  if (confirmed.length === 0) return update;
  const changes = update.changes.map((one): SentChange =>
    confirmed.includes(one) ? { ...one, settled: 'log' } : one,
  );
  const after = { ...update, changes };
  return isWaiting(after, now) ? after : { ...after, closedAs: 'log', closedAt: now };
}

export function unconfirmedConcerns(updates: readonly Update[], now: Instant): Concern[] {
  return updates.flatMap((update) => [
    ...openChanges(update, now).flatMap((change): Concern | [] =>
      change.deadline === null
        ? []
        : {
            level: 'amber',
            reason: `Not confirmed: ${change.name} ${FOR_STAFF[change.kind]}`,
            since: change.deadline,
            until: lapsesAt(change),
            alert: 'unconfirmed_change',
            cause: `${update.id} ${change.medicationId} ${change.kind}`,
          },
    ),
    ...visitConcerns(update, now),
  ]);
}
