import { unsuperseded } from './doubled';
import type { Instant } from '../time/instants';
import type { Dose, DoseLog, PlanDose } from './records';
import { isOver } from './state';

export function isLogged(dose: Pick<Dose, 'logState'>): boolean {
  return dose.logState === 'taken' || dose.logState === 'skipped';
}

/** A withdrawn dose shows only if she logged it. */
export function isOnPlan(dose: Pick<Dose, 'logState' | 'withdrawnAt'>): boolean {
  return dose.withdrawnAt === null || isLogged(dose);
}

/** She has yet to take it, and still can. */
export function isAhead(
  dose: Pick<Dose, 'logState' | 'withdrawnAt' | 'dueUntil'>,
  now: Instant,
): boolean {
  return dose.withdrawnAt === null && !isLogged(dose) && !isOver(dose, now);
}

export function logThatStands({ logs, logClientId }: PlanDose): DoseLog | undefined {
  return logs.find(({ clientId }) => clientId === logClientId);
}

/** The log that a correction replaces. One from after the stop does not stand, but says that the drug is in her. */
export function logToCorrect(dose: PlanDose): DoseLog | undefined {
  const stray = unsuperseded(dose.logs).findLast(
    ({ state, flags }) => state === 'taken' && flags.includes('after_stop'),
  );
  return stray ?? logThatStands(dose);
}
