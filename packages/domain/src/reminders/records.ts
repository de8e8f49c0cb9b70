import type { Instant } from '../time/instants';

export const REMINDED = ['dose', 'event', 'questionnaire'] as const;
export const PURPOSES = ['advance', 'due', 'snooze', 'followUp'] as const;
export type Purpose = (typeof PURPOSES)[number];

/** What a reminder is about, as it stood when the reminder was made. */
export interface Subject {
  refType: (typeof REMINDED)[number];
  refId: string;
  /** Of the order, for a dose. */
  version: number;
  name: string;
  amount: { dose: number; unit: string } | null;
  at: Instant;
  /** An injection or a critical dose, for which no quiet hours hold. */
  alarm: boolean;
  critical: boolean;
}

export interface Reminder extends Subject {
  /** Names this reminder of this version of its subject, the same on the server and the phone. */
  key: string;
  purpose: Purpose;
  fireAt: Instant;
  /** From then it is of no use, or the next one speaks for it. */
  until: Instant;
}

/** Reminders of one kind that fire at the same moment, which make one notification. */
export type Gathering = [Reminder, ...Reminder[]];
