import type { Draw } from '../orders/draw';
import type { Amount, Method, Route } from '../orders/records';
import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

/** A log of `due` undoes the one that it supersedes. */
export const LOG_STATES = ['due', 'taken', 'skipped', 'snoozed'] as const;
export type LogState = (typeof LOG_STATES)[number];

/** Missed is never stored: it follows from the clock. */
export const DOSE_STATES = [...LOG_STATES, 'missed'] as const;
export type DoseState = (typeof DOSE_STATES)[number];

/** What a dose's logs add up to. */
export interface Outcome {
  logState: LogState;
  /** The log that stands, which a correction or undo must name. */
  logClientId: string | null;
  loggedAt: Instant | null;
  skipReason: string | null;
  snoozeUntil: Instant | null;
  timingWarning: boolean;
  minutesOutside: number;
}

/** What one version of an order asks of one dose. */
export interface Terms extends Amount, Draw {
  version: number;
  name: string;
  unit: string;
  route: Route;
  method: Method | null;
  scheduledAt: Instant;
  windowMin: number;
  /** The window's last minute: `scheduledAt` plus `windowMin`, or later for a dose ordered late. */
  dueUntil: Instant;
  critical: boolean;
  callToday: boolean;
}

/** A dose carries its own amount and time, so a later edit never rewrites what she took. */
export interface Dose extends Terms, Outcome {
  id: string;
  medicationId: string;
  cycleId: string;
  date: PlainDate;
  slot: number;
  /** A stop, hold or edit took it off the plan. Doses are never deleted. */
  withdrawnAt: Instant | null;
  /** Staff have dealt with a critical dose that went wrong. */
  reviewedAt: Instant | null;
}

/** A dose with all that happened to it, oldest first. */
export interface PlanDose extends Dose {
  /** Its terms under each version that changed them; empty if none did. */
  history: Terms[];
  logs: DoseLog[];
}

export const LOG_FLAGS = [
  'early',
  'too_soon',
  'outdated',
  'withdrawn',
  'after_stop',
  'heard_after_stop',
  'by_phone',
  'doubled',
] as const;
export type LogFlag = (typeof LOG_FLAGS)[number];

/** A fact, only ever appended. */
export interface DoseLog {
  clientId: string;
  doseId: string;
  authorId: string;
  /** Of a partner, or of whoever took her call. Null for her own. */
  authorName: string | null;
  state: LogState;
  /** When she says it happened. */
  loggedAt: Instant;
  receivedAt: Instant;
  shownVersion: number;
  supersedes: string | null;
  skipReason: string | null;
  snoozeMin: number | null;
  flags: LogFlag[];
}
