import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { WallTime } from '../time/zones';

export const ROUTES = ['oral', 'injection', 'vaginal', 'other'] as const;
export type Route = (typeof ROUTES)[number];

export interface Amount {
  dose: number;
}

export interface SlotAmount extends Amount {
  /** Permanent across edits, so that a dose keeps its id when its time moves. */
  slot: number;
  time: WallTime;
}

/** A run of days with the same amounts. */
export interface Segment {
  from: PlainDate;
  /** Null: until told to stop. */
  to: PlainDate | null;
  amounts: SlotAmount[];
}

export interface Schedule {
  segments: Segment[];
}

/** What the clinic prescribes. Each edit makes a new version of it. */
export interface Order {
  name: string;
  rxcui: string | null;
  unit: string;
  route: Route;
  schedule: Schedule;
  windowMin: number;
  critical: boolean;
  /** One miss or skip needs a call the same day. */
  callToday: boolean;
  instructions: string | null;
}

export interface Medication extends Order {
  id: string;
  cycleId: string;
  version: number;
  status: 'active' | 'stopped';
  stoppedAt: Instant | null;
  stopReason: string | null;
}
