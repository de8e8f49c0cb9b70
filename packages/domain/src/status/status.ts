import { addDays } from '../time/dates';
import { earliest, type Instant } from '../time/instants';
import { dateAt, startOfDay, type Zone } from '../time/zones';
import type { Concern } from './concern';
import { doseStanding, type Skip, type WatchedDose } from './doses';
import { assess, type Decisions, type Light, type Override } from './light';

/** What her row shows besides the light. */
export interface Particulars {
  patientId: string;
  displayName: string;
  phone: string | null;
  cycleDay: number | null;
  lastActivityAt: Instant | null;
}

/** Her row on the dashboard. */
export interface PatientStatus extends Particulars, Light {
  adherence: number | null;
  skips: Skip[];
  override: Override | null;
}

export interface Facts {
  particulars: Particulars;
  zone: Zone;
  joinedAt: Instant | null;
  hasOpenCycle: boolean;
  /** Those that have not been withdrawn; `watchedSpan` says which are needed. */
  doses: readonly WatchedDose[];
  /** Every concern but those that follow from `doses`. */
  concerns: readonly Concern[];
}

export interface Verdict {
  status: PatientStatus;
  current: Concern[];
  decisions: Decisions;
  /** Unless a record changes, her status holds until then; null means for good. */
  checkAt: Instant | null;
}

export function statusOf(facts: Facts, before: Decisions, now: Instant): Verdict {
  const { concerns, adherence, skips, ...doses } = doseStanding(facts.doses, facts.joinedAt, now);
  const { light, current, decisions, changesAt } = assess(
    [...concerns, ...facts.concerns],
    before,
    now,
  );
  // Her cycle day turns with the clinic's date.
  const midnight = startOfDay(addDays(dateAt(now, facts.zone), 1), facts.zone);
  return {
    status: { ...facts.particulars, ...light, adherence, skips, override: decisions.override },
    current,
    decisions,
    checkAt: earliest([changesAt, doses.changesAt, facts.hasOpenCycle ? midnight : null]),
  };
}
