import { addMinutes, type Instant } from '../time/instants';
import type { Dose, DoseState } from './records';

/** The first instant past the window. Its last minute counts whole, so 09:00:59 is still inside. */
export function missedAt({ dueUntil }: Pick<Dose, 'dueUntil'>): Instant {
  return addMinutes(dueUntil, 1);
}

export function stateAt(dose: Pick<Dose, 'logState' | 'dueUntil'>, now: Instant): DoseState {
  const unlogged = dose.logState === 'due' || dose.logState === 'snoozed';
  return unlogged && now >= missedAt(dose) ? 'missed' : dose.logState;
}
