import type { Terms } from '../doses/records';
import type { Instant } from '../time/instants';

export const CHANGE_KINDS = [
  'stop',
  'trigger',
  'hold',
  'end',
  'amount',
  'time',
  'interval',
  'start',
  'extra',
  'details',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export type Portion = Pick<Terms, 'dose' | 'unit' | 'draw' | 'drawUnit'>;

/** One thing that she has to do differently. */
export interface Change {
  kind: ChangeKind;
  medicationId: string;
  name: string;
  /** The drug that the order named before, if it named another. */
  formerName: string | null;
  /** The version of the order that made it. */
  version: number;
  /** The first dose that it affects, as it now is. Null for a stop that withdrew none. */
  dose: (Portion & { at: Instant }) | null;
  /** That dose as it was, for a new amount or time. For a new interval or a later start, the first that it drops. */
  was: (Portion & { at: Instant }) | null;
  /** The days between doses from then on. */
  everyDays: number;
  /** The last dose that it affects, unless it holds to the end of the order. */
  until: Instant | null;
  /** The last dose that it affects, if the order has an end. Added doses must not read as going on for good. */
  lastAt: Instant | null;
  /** When it affects only some times of the day: a dose at each of them. */
  onlyAt: Instant[];
}

export interface SentChange extends Change {
  /** The oldest version of the order that she may still go by. 0 is before it was ordered. */
  knownVersion: number;
  /** From then on the clinic has to phone her. */
  deadline: Instant | null;
  /** It needs no confirming: she logged the amount, or a later change took its place. */
  settled: 'log' | 'replaced' | null;
}

/** A visit that was booked, moved, given another place or instructions, or cancelled. */
export interface VisitChange {
  eventId: string;
  title: string;
  /** Null once it is cancelled. */
  at: Instant | null;
  /** Null for a new booking. */
  was: Instant | null;
  /** The last of the times at which she might come. After it there is nothing that she could do differently. */
  until: Instant;
  /** From then on the clinic has to phone her. A new booking has none: its reminders tell her. */
  deadline: Instant | null;
  /** A later change to the same visit took its place. */
  replaced: boolean;
}

export const CLOSINGS = ['app', 'phone', 'log', 'replaced'] as const;

/** All that one act of the clinic told her. With no changes, it says "carry on". */
export interface Update {
  id: string;
  publishedAt: Instant;
  authorName: string;
  changes: SentChange[];
  visits: VisitChange[];
  message: string | null;
  /** How it stopped waiting for her, or null while it waits. */
  closedAs: (typeof CLOSINGS)[number] | null;
  closedAt: Instant | null;
}

/** An update as staff follow it. */
export interface TrackedUpdate extends Update {
  /** Some device of hers has fetched a plan that holds it. */
  reached: boolean;
  /** Who took her confirmation by phone. */
  recordedByName: string | null;
}
