import type { Instant } from '../time/instants';
import type { Dose } from './records';
import { isLogged, isOnPlan } from './standing';
import { missedAt } from './state';

type Timed = Pick<Dose, 'dueUntil' | 'logState' | 'loggedAt'>;

/** When a dose went wrong, or will: a late log does not put off the moment at which it was missed. */
export function wentWrongAt(dose: Timed): Instant {
  const missed = missedAt(dose);
  return isLogged(dose) && dose.loggedAt && dose.loggedAt < missed ? dose.loggedAt : missed;
}

/** From when a critical dose needs a review, unless an on-time log arrives. Null if it needs none. */
export function reviewDueAt(
  dose: Timed & Pick<Dose, 'critical' | 'timingWarning' | 'reviewedAt'>,
): Instant | null {
  if (!dose.critical || (dose.logState === 'taken' && !dose.timingWarning)) return null;
  const since = wentWrongAt(dose);
  // Reviewing a mistaken tap in the afternoon must not excuse the real miss that night.
  return dose.reviewedAt !== null && dose.reviewedAt >= since ? null : since;
}

/** A critical dose that was missed, skipped or mistimed, and that staff have not yet reviewed. */
export function needsReview(dose: Dose, now: Instant): boolean {
  const since = reviewDueAt(dose);
  return since !== null && since <= now && isOnPlan(dose);
}
