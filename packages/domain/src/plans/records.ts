import type { PlanDose } from '../doses/records';
import type { SiteChoice } from '../injections/sites';
import type { Suggestion } from '../library/records';
import type { Measurement } from '../monitoring/records';
import type { Medication } from '../orders/records';
import type { Partner } from '../partners/records';
import type { Anchors } from '../protocols/anchors';
import type { Assignment } from '../questionnaires/records';
import type { QuickReport } from '../quick-reports/records';
import type { EmbryoReport } from '../results/embryos';
import type { HeldResult, ResultChoice } from '../results/holding';
import type { CycleOutcome } from '../results/outcomes';
import type { Stock } from '../supplies/records';
import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { Zone } from '../time/zones';
import type { Trigger } from '../triggers/records';
import type { Update } from '../updates/records';

export const CYCLE_STATUSES = ['planned', 'active', 'completed', 'cancelled'] as const;
export type CycleStatus = (typeof CYCLE_STATUSES)[number];

export interface Cycle {
  id: string;
  patientId: string;
  name: string;
  startDate: PlainDate;
  /** Null while the cycle is open; planned or active then follows from the date. */
  closedAs: 'completed' | 'cancelled' | null;
  closedAt: Instant | null;
  /** Its key days, from its protocol and its trigger. */
  anchors: Anchors;
  /** For a frozen transfer, the cycle that made its embryos. */
  followsCycleId: string | null;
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
  /** It hangs on a key day that is not yet set, so its time is no booking. */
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

/** All of a patient's treatment that its reader may see. Today and the Timeline follow from it. */
export interface Plan {
  patientId: string;
  /** A restore from a backup renews it, since revisions then start again from an earlier one. */
  epoch: string;
  revision: number;
  /** The last revision in which staff ordered something. */
  clinicRevision: number;
  /** The clinic's. */
  timezone: Zone;
  cycles: Cycle[];
  medications: Medication[];
  triggers: Trigger[];
  /** By scheduled time, withdrawn ones too: a queued log must still find its dose. */
  doses: PlanDose[];
  events: ClinicEvent[];
  notes: NurseNote[];
  /** By due date, withdrawn ones too. */
  assignments: Assignment[];
  /** By date. */
  suggestions: Suggestion[];
  /** Those that she has not confirmed, oldest first. */
  updates: Update[];
  /** By date. Only staff get those that are held, here and in `embryoReports`. */
  measurements: Measurement[];
  /** Oldest first, as are `outcomes` and `quickReports`. */
  embryoReports: EmbryoReport[];
  outcomes: CycleOutcome[];
  /** Empty for all but staff. */
  heldResults: HeldResult[];
  /** Null until she has been asked. */
  resultChoice: ResultChoice | null;
  /** A partner gets only their own. */
  partners: Partner[];
  sites: SiteChoice[];
  stocks: Stock[];
  quickReports: QuickReport[];
}
