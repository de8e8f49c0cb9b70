import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { WallTime } from '../time/zones';

export const ROUTES = ['oral', 'injection', 'vaginal', 'other'] as const;
export type Route = (typeof ROUTES)[number];

/** How a drug is given, where its route does not say. */
export const METHODS = ['subcutaneous', 'intramuscular', 'patch', 'nasal'] as const;
export type Method = (typeof METHODS)[number];

export const ROUTE_OF: Record<Method, Route> = {
  subcutaneous: 'injection',
  intramuscular: 'injection',
  patch: 'other',
  nasal: 'other',
};

/** A syringe's "units" are `marks`, so that they are never taken for international units. */
export const DRAW_UNITS = ['mL', 'marks', 'dial', 'vials', 'tablets', 'sprays'] as const;
export type DrawUnit = (typeof DRAW_UNITS)[number];

/** `dose` of the drug is `draw` to draw or dial. As a ratio, it stays true when the dose changes. */
export interface Concentration {
  dose: number;
  draw: number;
  drawUnit: DrawUnit;
}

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
  /** Left out when there are doses every day. */
  every?: { days: number; countedFrom: PlainDate };
}

/** Days with no doses, both ends included. */
export interface Hold {
  from: PlainDate;
  to: PlainDate;
}

export interface Schedule {
  segments: Segment[];
  holds?: Hold[];
  /** A trigger's one exact instant. A wall time cannot name the hour that a clock change repeats. */
  at?: Instant;
  /** The likely last day of an order with no end. Its doses go on until it is given one. */
  expectedEnd?: PlainDate;
}

/** What the clinic prescribes. Each edit makes a new version of it. */
export interface Order {
  name: string;
  rxcui: string | null;
  unit: string;
  route: Route;
  method: Method | null;
  concentration: Concentration | null;
  schedule: Schedule;
  windowMin: number;
  critical: boolean;
  /** One miss or skip needs a call the same day. */
  callToday: boolean;
  instructions: string | null;
  /** The clinic's own words on what to do about a missed dose. */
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
