import type { Dose } from '../doses/records';
import { reviewDueAt, wentWrongAt } from '../doses/review';
import { isLogged } from '../doses/standing';
import { isOver, missedAt, stateAt } from '../doses/state';
import { addMinutes, DAY_MIN, earliest, type Instant, minutesBetween } from '../time/instants';
import { ADHERENCE_GOAL, adherenceOf, isBelowGoal, percentOf } from './adherence';
import type { Concern } from './concern';

const MISSED_SPAN_MIN = 2 * DAY_MIN;
const ADHERENCE_SPAN_MIN = 7 * DAY_MIN;
const MISSES_FOR_RED = 2;

export type WatchedDose = Pick<
  Dose,
  | 'id'
  | 'name'
  | 'scheduledAt'
  | 'dueUntil'
  | 'critical'
  | 'callToday'
  | 'logState'
  | 'loggedAt'
  | 'skipReason'
  | 'timingWarning'
  | 'minutesOutside'
  | 'reviewedAt'
>;

export interface Skip {
  name: string;
  reason: string;
  scheduledAt: Instant;
}

export interface DoseStanding {
  concerns: Concern[];
  adherence: number | null;
  skips: Skip[];
  /** Until then, time alone changes neither the counts nor the skips. */
  changesAt: Instant | null;
}

/**
 * The scheduled times whose doses can bear on her status before the clinic's next midnight, when
 * it is computed again. A critical or skipped dose later than this, or a critical one before it,
 * bears on it too.
 */
export function watchedSpan(now: Instant): { after: Instant; until: Instant } {
  return { after: addMinutes(now, -ADHERENCE_SPAN_MIN), until: addMinutes(now, 3 * DAY_MIN) };
}

/** What the doses on her plan say about her. `joinedAt` is null until she first signs in. */
export function doseStanding(
  doses: readonly WatchedDose[],
  joinedAt: Instant | null,
  now: Instant,
): DoseStanding {
  const weekAgo = addMinutes(now, -ADHERENCE_SPAN_MIN);
  const twoDaysAgo = addMinutes(now, -MISSED_SPAN_MIN);
  // She answers only for a dose that she had the chance to log.
  const hers = doses.filter((dose) => joinedAt !== null && !isOver(dose, joinedAt));
  const week = hers.filter(({ scheduledAt }) => weekAgo < scheduledAt && scheduledAt <= now);
  const recent = hers.filter(({ scheduledAt }) => twoDaysAgo < scheduledAt);
  const missed = recent.filter((dose) => stateAt(dose, now) === 'missed');
  const skipped = recent.filter(({ logState }) => logState === 'skipped');
  const open = hers.filter((dose) => !isLogged(dose) && !isOver(dose, now));
  const nextDueUntil = earliest(open.map(({ dueUntil }) => dueUntil));
  const adherence = adherenceOf(week.map((dose) => stateAt(dose, now)));

  return {
    concerns: [
      ...doses.flatMap(criticalConcern),
      ...missed.map((dose) => missedConcern(dose, missed.length)),
      ...[...missed, ...skipped].flatMap(callTodayConcern),
      ...(isBelowGoal(adherence) ? [lowAdherence(now)] : []),
      ...(joinedAt === null ? doses.filter((dose) => !isLogged(dose)).map(notJoinedConcern) : []),
    ],
    adherence: percentOf(adherence),
    skips: skipped.map(({ name, skipReason, scheduledAt }) => ({
      name,
      reason: skipReason ?? '',
      scheduledAt,
    })),
    changesAt: earliest([
      firstOf(
        hers.filter((dose) => isLogged(dose) && dose.scheduledAt > now),
        0,
      ),
      nextDueUntil && missedAt({ dueUntil: nextDueUntil }),
      firstOf(
        recent.filter(({ logState }) => logState !== 'taken'),
        MISSED_SPAN_MIN,
      ),
      firstOf(
        hers.filter(({ scheduledAt }) => weekAgo < scheduledAt),
        ADHERENCE_SPAN_MIN,
      ),
    ]),
  };
}

/** So many minutes after the first of these doses. */
function firstOf(doses: readonly WatchedDose[], minutes: number): Instant | null {
  const first = earliest(doses.map(({ scheduledAt }) => scheduledAt));
  return first && addMinutes(first, minutes);
}

function criticalConcern(dose: WatchedDose): Concern[] {
  const since = reviewDueAt(dose);
  if (since === null) return [];
  const reason = `Critical dose ${whatWentWrong(dose)}: ${dose.name}`;
  return [{ level: 'red', reason, since, until: null, alert: 'critical_dose', cause: dose.id }];
}

/** A dose that she took by a time since moved reads as she saw it, so its own times cannot tell the side. */
function sideOf({ loggedAt, scheduledAt, dueUntil, minutesOutside }: WatchedDose): string {
  const opens = addMinutes(scheduledAt, -minutesBetween(scheduledAt, dueUntil));
  if (loggedAt && minutesBetween(dueUntil, loggedAt) === minutesOutside) return 'late';
  return loggedAt && minutesBetween(loggedAt, opens) === minutesOutside
    ? 'early'
    : 'by an old time';
}

function whatWentWrong(dose: WatchedDose): string {
  const { logState, minutesOutside } = dose;
  if (logState === 'taken')
    return `taken ${sideOf(dose)}, ${minutesOutside} min outside its window`;
  return logState === 'skipped' ? 'skipped' : 'missed';
}

function missedConcern(dose: WatchedDose, count: number): Concern {
  const red = count >= MISSES_FOR_RED;
  return {
    level: red ? 'red' : 'amber',
    reason: count === 1 ? '1 missed dose' : `${count} missed doses`,
    since: missedAt(dose),
    until: addMinutes(dose.scheduledAt, MISSED_SPAN_MIN),
    // A critical dose has an alert of its own.
    alert: red && !dose.critical ? 'missed_dose' : null,
    cause: dose.id,
  };
}

function callTodayConcern(dose: WatchedDose): Concern[] {
  if (!dose.callToday || dose.critical) return [];
  return [
    {
      level: 'amber',
      reason: `Call today: ${dose.name} ${whatWentWrong(dose)}`,
      since: wentWrongAt(dose),
      until: addMinutes(dose.scheduledAt, MISSED_SPAN_MIN),
      alert: 'call_today',
      cause: dose.id,
    },
  ];
}

function lowAdherence(now: Instant): Concern {
  const reason = `7-day adherence below ${ADHERENCE_GOAL}%`;
  return { level: 'amber', reason, since: now, until: null, alert: null };
}

function notJoinedConcern(dose: WatchedDose): Concern {
  return {
    level: 'amber',
    reason: 'Has not joined, with a dose due within a day',
    since: addMinutes(dose.scheduledAt, -DAY_MIN),
    until: missedAt(dose),
    alert: null,
  };
}
