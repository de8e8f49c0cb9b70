import type { Plan } from '../plans/records';
import { addDays, daysBetween, type PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

export const OUTCOME_KINDS = ['pregnant', 'negative', 'loss'] as const;

export interface Transfer {
  date: PlainDate;
  /** The embryo's age on that day; 0 for an insemination. */
  embryoDays: number;
}

/** What came of a cycle, as staff have confirmed it. The app never reads it from a value. */
export interface CycleOutcome {
  cycleId: string;
  kind: (typeof OUTCOME_KINDS)[number];
  /** What a pregnancy is dated from. */
  transfer: Transfer | null;
  comment: string | null;
  recordedAt: Instant;
}

/** A pregnancy is counted from two weeks before the egg was fertilised, and lasts forty. */
const DAYS_BEFORE_FERTILISATION = 14;
const TERM_DAYS = 280;

/** Whether a pregnancy from this transfer could be under way today. */
export function isUnderWay({ date }: Transfer, today: PlainDate): boolean {
  return date <= today && daysBetween(date, today) < TERM_DAYS;
}

export interface Pregnancy {
  weeks: number;
  days: number;
  dueDate: PlainDate;
}

export function pregnancyOn(today: PlainDate, { date, embryoDays }: Transfer): Pregnancy {
  const countedFrom = addDays(date, -embryoDays - DAYS_BEFORE_FERTILISATION);
  const age = daysBetween(countedFrom, today);
  return { weeks: Math.floor(age / 7), days: age % 7, dueDate: addDays(countedFrom, TERM_DAYS) };
}

/**
 * The outcome that she is living with. A pregnancy shows only while the clinic still follows it, since
 * afterwards nobody would tell the app of a loss. Bad news gives way once her next cycle starts.
 */
export function presentOutcome(
  { cycles, outcomes }: Pick<Plan, 'cycles' | 'outcomes'>,
  today: PlainDate,
): CycleOutcome | null {
  const outcome = outcomes.at(-1);
  const cycle = cycles.find(({ id }) => id === outcome?.cycleId);
  if (!outcome || !cycle) return null;
  const isPast =
    outcome.kind === 'pregnant'
      ? cycle.closedAs !== null
      : cycles.some(({ startDate }) => cycle.startDate < startDate && startDate <= today);
  return isPast ? null : outcome;
}

export function isBadNews(outcome: Pick<CycleOutcome, 'kind'> | null): boolean {
  return outcome !== null && outcome.kind !== 'pregnant';
}
