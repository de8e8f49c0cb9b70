import type { Role } from '../people';
import { addMinutes, type Instant } from '../time/instants';
import { minutesEarly } from './outcome';
import type { Dose } from './records';
import { isOver } from './state';

export const SNOOZE_MINUTES = [15, 30, 60] as const;

const apart = (one: Instant, other: Instant): number =>
  Math.abs(Date.parse(one) - Date.parse(other));

/** Its window has not opened. */
export function isEarly(dose: Dose, at: Instant): boolean {
  return minutesEarly(dose, at) > 0;
}

/** When a dose was planned, and when it was taken. */
export type Taking = Pick<Dose, 'id' | 'medicationId' | 'scheduledAt' | 'logState' | 'loggedAt'>;

/** The dose of the same medication that she took within half their scheduled gap of `at`. */
export function takenTooClose(
  dose: Dose,
  doses: readonly Taking[],
  at: Instant,
): Taking | undefined {
  return doses.find(
    (other) =>
      other.medicationId === dose.medicationId &&
      other.id !== dose.id &&
      other.logState === 'taken' &&
      other.loggedAt !== null &&
      apart(at, other.loggedAt) < apart(dose.scheduledAt, other.scheduledAt) / 2,
  );
}

export function maySnooze({ critical }: Pick<Dose, 'critical'>, role: Role): boolean {
  return role === 'patient' && !critical;
}

export function snoozeOutlastsWindow(dose: Dose, minutes: number, now: Instant): boolean {
  return isOver(dose, addMinutes(now, minutes));
}
