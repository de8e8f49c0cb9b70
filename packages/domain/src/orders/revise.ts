import { currentTerms, settled, termsOf } from '../doses/outcome';
import type { PlanDose, Terms } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import { isOver } from '../doses/state';
import { addMinutes, type Instant } from '../time/instants';
import { dateAt } from '../time/zones';
import { dosesOf, type Moment } from './generate';
import type { Medication } from './records';

/** A dose that the edit would move into the past keeps its time, and an open one stays open. */
function reachable(wanted: Terms, old: Terms, now: Instant): Terms {
  const scheduledAt = wanted.scheduledAt < now ? old.scheduledAt : wanted.scheduledAt;
  const dueUntil = addMinutes(scheduledAt, wanted.windowMin);
  const unmoved = scheduledAt === old.scheduledAt && wanted.windowMin === old.windowMin;
  const kept = unmoved || isOver({ dueUntil }, now);
  return { ...wanted, scheduledAt, dueUntil: kept ? old.dueUntil : dueUntil };
}

function revised(dose: PlanDose, wanted: PlanDose | undefined, now: Instant): PlanDose | null {
  const old = currentTerms(dose);
  // A withdrawn dose that comes back at another time is as good as new: its old time means nothing.
  const anew = !isOnPlan(dose) && wanted && wanted.scheduledAt !== old.scheduledAt;
  if (isOver(anew ? wanted : old, now)) return null;
  if (!wanted) return dose.withdrawnAt === null ? { ...dose, withdrawnAt: now } : null;
  const terms = anew ? termsOf(wanted) : reachable(termsOf(wanted), old, now);
  const same = JSON.stringify({ ...terms, version: old.version }) === JSON.stringify(termsOf(old));
  if (same) return dose.withdrawnAt === null ? null : { ...dose, withdrawnAt: null };
  const history = [...(dose.history.length > 0 ? dose.history : [old]), terms];
  return settled({ ...dose, date: wanted.date, history, withdrawnAt: null });
}

/**
 * The doses to write so that those whose windows are not over follow this version of the order.
 * A logged dose goes on reading as it did; the new terms wait in its history in case she undoes it.
 */
export function revisedDoses(
  medication: Medication,
  doses: readonly PlanDose[],
  moment: Moment,
): PlanDose[] {
  const ordered = medication.status === 'active' ? dosesOf(medication, moment) : [];
  const wanted = new Map(ordered.map((dose) => [dose.id, dose]));
  const known = new Set(doses.map(({ id }) => id));
  // A time added after midnight starts today, even if last night's would still be open.
  const today = dateAt(moment.now, moment.zone);
  const added = ordered.filter(({ id, date }) => !known.has(id) && date >= today);
  return [
    ...doses.flatMap((dose) => revised(dose, wanted.get(dose.id), moment.now) ?? []),
    ...added.filter((dose) => !isOver(dose, moment.now)),
  ];
}

/** All of its doses as this version of the order would leave them, in order of time. */
export function dosesUnder(
  medication: Medication,
  hers: readonly PlanDose[],
  moment: Moment,
): PlanDose[] {
  const doses = hers.filter(({ medicationId }) => medicationId === medication.id);
  const all = [...doses, ...revisedDoses(medication, doses, moment)];
  return [...new Map(all.map((dose) => [dose.id, dose])).values()].sort((one, other) =>
    one.scheduledAt.localeCompare(other.scheduledAt),
  );
}
