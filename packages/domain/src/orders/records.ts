import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { WallTime } from '../time/zones';

export const ROUTES = ['oral', 'injection', 'vaginal', 'other'] as const;
export type Route = (typeof ROUTES)[number];

/** Narrows a route: the first two are injections, the last two are `other`. */
export const METHODS = ['subcutaneous', 'intramuscular', 'patch', 'nasal'] as const;
export type Method = (typeof METHODS)[number];

export interface Amount {
  dose: number;
  /** What to draw or dial, in the clinic's words: "10 marks on the syringe". */
  draw: string | null;
}

export interface SlotAmount extends Amount {
  /** Permanent across edits, so that a dose keeps its id when its time moves. */
  slot: number;
  time: WallTime;
}

/** A run of days with the same amounts. Days between segments are a hold. */
export interface Segment {
  from: PlainDate;
  /** Null: until told to stop. */
  to: PlainDate | null;
  /** 1 is daily, 2 every other day, counted from `from`. */
  everyDays: number;
  amounts: SlotAmount[];
}

export type Schedule =
  { kind: 'repeating'; segments: Segment[] } | ({ kind: 'once'; at: Instant } & Amount);

/** What the clinic prescribes. Each edit makes a new version of it. */
export interface Order {
  name: string;
  rxcui: string | null;
  unit: string;
  route: Route;
  method: Method | null;
  schedule: Schedule;
  windowMin: number;
  critical: boolean;
  /** One miss or skip needs a call the same day. */
  callToday: boolean;
  instructions: string | null;
  ifMissed: string | null;
}

export interface Medication extends Order {
  id: string;
  cycleId: string;
  version: number;
  status: 'active' | 'stopped';
  stoppedAt: Instant | null;
  stopReason: string | null;
}
