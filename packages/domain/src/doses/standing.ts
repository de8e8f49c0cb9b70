import type { Instant } from '../time/instants';
import type { Dose } from './records';
import { missedAt } from './state';

export function isLogged(dose: Pick<Dose, 'logState'>): boolean {
  return dose.logState === 'taken' || dose.logState === 'skipped';
}

/** A withdrawn dose shows only if she logged it. */
export function isOnPlan(dose: Pick<Dose, 'logState' | 'withdrawnAt'>): boolean {
  return dose.withdrawnAt === null || isLogged(dose);
}

export function isOver(dose: Pick<Dose, 'dueUntil'>, now: Instant): boolean {
  return now >= missedAt(dose);
}
