import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

export const CYCLE_STATUSES = ['planned', 'active', 'completed', 'cancelled'] as const;
export type CycleStatus = (typeof CYCLE_STATUSES)[number];

export const ANCHORS = ['stimulation', 'trigger', 'retrieval', 'progesterone', 'transfer'] as const;
export type Anchor = (typeof ANCHORS)[number];

/** The days that a cycle's drugs and visits hang on. */
export type Anchors = Partial<Record<Anchor, { date: PlainDate; estimated: boolean }>>;

export interface Cycle {
  id: string;
  patientId: string;
  name: string;
  startDate: PlainDate;
  /** Null while the cycle is open; planned or active then follows from the date. */
  closedAs: 'completed' | 'cancelled' | null;
  closedAt: Instant | null;
  /** A frozen transfer names the cycle that its embryos came from. */
  previousCycleId: string | null;
  anchors: Anchors;
}

export const EVENT_KINDS = ['test', 'appointment', 'milestone'] as const;
export const EVENT_STATUSES = ['scheduled', 'done', 'cancelled'] as const;

export interface ClinicEvent {
  id: string;
  cycleId: string;
  kind: (typeof EVENT_KINDS)[number];
  title: string;
  at: Instant;
  location: string | null;
  instructions: string | null;
  /** What she must do beforehand, such as fasting. */
  preparation: string | null;
  status: (typeof EVENT_STATUSES)[number];
  /** Its date hangs on an anchor that is still an estimate. */
  estimated: boolean;
}

export interface NurseNote {
  id: string;
  cycleId: string;
  authorId: string;
  authorName: string;
  date: PlainDate;
  text: string;
  visibleToPatient: boolean;
  createdAt: Instant;
}
