import type { Reach } from '../reminders/reach';
import type { Phase } from '../protocols/phases';
import { addDays, type PlainDate } from '../time/dates';
import { earliest, type Instant } from '../time/instants';
import { dateAt, startOfDay, type Zone } from '../time/zones';
import type { Concern } from './concern';
import { doseStanding, type Skip, type WatchedDose } from './doses';
import { assess, type Decisions, type Light, type Override } from './light';

/** What her row shows besides the light. */
export interface Particulars {
  patientId: string;
  displayName: string;
  recordNumber: string | null;
  dateOfBirth: PlainDate | null;
  phone: string | null;
  cycleDay: number | null;
  phase: Phase | null;
  lastActivityAt: Instant | null;
  nurseId: string | null;
  reach: Reach;
}

/** Her row on the dashboard. */
export interface PatientStatus extends Particulars, Light {
  adherence: number | null;
  skips: Skip[];
  override: Override | null;
  /** She was seen today and has had no update yet. */
  awaitsUpdate: boolean;
}

export interface Facts {
  particulars: Particulars;
  zone: Zone;
  joinedAt: Instant | null;
  hasOpenCycle: boolean;
  /** When she was or will be seen today, unless she has had today's update. */
  updateDueFrom: Instant | null;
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
  const { particulars, updateDueFrom } = facts;
  const awaitsUpdate = updateDueFrom !== null && updateDueFrom <= now;
  return {
    status: {
      ...particulars,
      ...light,
      adherence,
      skips,
      override: decisions.override,
      awaitsUpdate,
    },
    current,
    decisions,
    checkAt: earliest([
      changesAt,
      doses.changesAt,
      awaitsUpdate ? null : updateDueFrom,
      facts.hasOpenCycle ? midnight : null,
    ]),
  };
}
