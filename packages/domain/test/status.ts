import type { WatchedDose } from '../src/status/doses';
import type { Facts } from '../src/status/status';
import { addMinutes } from '../src/time/instants';

/** 08:00 in New York. */
export const EIGHT = '2027-02-01T13:00:00.000Z';
export const HOUR = 60;
export const DAY = 24 * HOUR;

/** So many minutes from `EIGHT`. */
export const at = (minutes: number) => addMinutes(EIGHT, minutes);
export const justBefore = (instant: string) => new Date(Date.parse(instant) - 1).toISOString();

export function dose(minutes: number, changes: Partial<WatchedDose> = {}): WatchedDose {
  return {
    id: `dose at ${minutes}`,
    name: 'Gonal-f',
    scheduledAt: at(minutes),
    dueUntil: at(minutes + HOUR),
    critical: false,
    callToday: false,
    logState: 'due',
    loggedAt: null,
    skipReason: null,
    timingWarning: false,
    minutesOutside: 0,
    reviewedAt: null,
    ...changes,
  };
}

export const taken = (minutes: number, changes: Partial<WatchedDose> = {}) =>
  dose(minutes, { logState: 'taken', loggedAt: at(minutes), ...changes });

export const skipped = (minutes: number, changes: Partial<WatchedDose> = {}) =>
  dose(minutes, { logState: 'skipped', loggedAt: at(minutes), skipReason: 'Ran out', ...changes });

export const trigger = (minutes: number, changes: Partial<WatchedDose> = {}) =>
  dose(minutes, { name: 'Ovidrel', critical: true, dueUntil: at(minutes + 15), ...changes });

/** Enough doses taken in the week before `EIGHT` that a few misses leave adherence at its goal. */
export const goodWeek = Array.from({ length: 40 }, (_, index) => taken(-3 * DAY - index));

export function factsOf(doses: WatchedDose[], changes: Partial<Facts> = {}): Facts {
  return {
    particulars: {
      patientId: '00000000-0000-4000-8000-000000000001',
      displayName: 'Pat Doe',
      recordNumber: null,
      dateOfBirth: null,
      phone: null,
      cycleDay: null,
      phase: null,
      lastActivityAt: null,
      nurseId: null,
      reach: { state: 'none', armedUntil: null },
    },
    zone: 'America/New_York',
    joinedAt: at(-30 * DAY),
    hasOpenCycle: false,
    updateDueFrom: null,
    doses,
    concerns: [],
    ...changes,
  };
}
