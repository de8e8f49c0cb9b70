import { addMinutes, type Instant, minutesBetween } from '../time/instants';
import type { Dose, DoseState } from './records';

/** The first instant past the window. Its last minute counts whole, so 09:00:59 is still inside. */
export function missedAt({ dueUntil }: Pick<Dose, 'dueUntil'>): Instant {
  return addMinutes(dueUntil, 1);
}

/** The same as `now >= missedAt(dose)`, without the cost of writing that instant out. */
export function isOver({ dueUntil }: Pick<Dose, 'dueUntil'>, now: Instant): boolean {
  return now > dueUntil && minutesBetween(dueUntil, now) >= 1;
}

export function stateAt(dose: Pick<Dose, 'logState' | 'dueUntil'>, now: Instant): DoseState {
  const unlogged = dose.logState === 'due' || dose.logState === 'snoozed';
  return unlogged && isOver(dose, now) ? 'missed' : dose.logState;
}
