import type { Instant } from '../time/instants';

/** Which of her doses a partner is reminded of. */
export const DOSE_REMINDERS = ['all', 'injections', 'critical', 'none'] as const;

/** What she has chosen for one partner. */
export interface Sharing {
  doseReminders: (typeof DOSE_REMINDERS)[number];
  visitReminders: boolean;
  seesResults: boolean;
}

export interface Partner extends Sharing {
  id: string;
  displayName: string;
  /** In place of an email address, whose refusal would tell her who else is a patient. */
  signInName: string;
  joinedAt: Instant | null;
}
