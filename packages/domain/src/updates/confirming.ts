import type { Dose } from '../doses/records';
import { isLogged } from '../doses/standing';
import { isOver } from '../doses/state';
import type { Moment } from '../orders/generate';
import type { OpeningHours } from '../people';
import type { Concern } from '../status/concern';
import { weekdayOf } from '../time/dates';
import { addMinutes, DAY_MIN, earliest, HOUR_MIN, type Instant } from '../time/instants';
import { dateAt, instantAt } from '../time/zones';
import type { Change, ChangeKind, SentChange, Update } from './records';

const BEFORE_CLOSING_MIN = 30;
const LEAST_TIME_MIN = 15;

/** What a dose's card shows in full. A log says nothing about a dose that is not there. */
const SHOWN_BY_A_DOSE: ChangeKind[] = ['start', 'amount', 'extra'];

const FOR_STAFF: Record<ChangeKind, string> = {
  stop: 'stop',
  trigger: 'trigger',
  hold: 'hold',
  end: 'earlier end',
  amount: 'new amount',
  time: 'new time',
  interval: 'new interval',
  start: 'start',
  extra: 'added doses',
  details: 'new instructions',
};

/** While there is still time, and somebody at the clinic, to phone her before this dose. */
export function deadlineOf(
  dose: Instant,
  hours: OpeningHours | null,
  { now, zone }: Moment,
): Instant {
  const date = dateAt(dose, zone);
  const closes = hours?.[weekdayOf(date)]?.closes;
  const beforeDose = addMinutes(dose, -HOUR_MIN);
  const beforeClosing = closes
    ? addMinutes(instantAt(date, closes, zone), -BEFORE_CLOSING_MIN)
    : beforeDose;
  const wanted = beforeClosing < beforeDose ? beforeClosing : beforeDose;
  const soonest = addMinutes(now, LEAST_TIME_MIN);
  return wanted < soonest ? soonest : wanted;
}

/** A dose that moved is affected from the earlier of its two times. */
export function asSent(change: Change, hours: OpeningHours | null, moment: Moment): SentChange {
  const first = earliest([change.dose?.at ?? null, change.was?.at ?? null]);
  return { ...change, deadline: first && deadlineOf(first, hours, moment), settled: null };
}

/** A day after its last dose, there is nothing left that she could do differently. */
function lapsesAt({ until }: Change): Instant | null {
  return until && addMinutes(until, DAY_MIN);
}

export function openChanges({ changes, closedAs }: Update, now: Instant): SentChange[] {
  const stands = (change: SentChange): boolean => now < (lapsesAt(change) ?? addMinutes(now, 1));
  return closedAs ? [] : changes.filter((change) => change.settled === null && stands(change));
}

/** Whether Today shows it. */
export function isWaiting(update: Update, now: Instant): boolean {
  const { closedAs, changes, message, visitId } = update;
  const saysMore = changes.length === 0 || message !== null || visitId !== null;
  return closedAs === null && (saysMore || openChanges(update, now).length > 0);
}

function settle(
  update: Update,
  how: 'log' | 'replaced',
  applies: (change: SentChange) => boolean,
  now: Instant,
): Update {
  const settling = openChanges(update, now).filter(applies);
  if (settling.length === 0) return update;
  const changes = update.changes.map((one) =>
    settling.includes(one) ? { ...one, settled: how } : one,
  );
  const after = { ...update, changes };
  return isWaiting(after, now) ? after : { ...after, closedAs: how, closedAt: now };
}

/** A taken dose confirms the amount that her screen showed for it, and nothing else. */
export function afterLog(update: Update, dose: Dose, now: Instant): Update {
  const shows = ({ kind, medicationId, version, dose: told }: Change): boolean =>
    SHOWN_BY_A_DOSE.includes(kind) &&
    medicationId === dose.medicationId &&
    version <= dose.version &&
    told?.dose === dose.dose &&
    told.unit === dose.unit;
  return dose.logState === 'taken' ? settle(update, 'log', shows, now) : update;
}

function replaces(later: Change, older: Change, left: readonly Dose[]): boolean {
  if (later.kind === 'trigger' && older.kind === 'trigger' && later.name === older.name)
    return true;
  if (later.medicationId !== older.medicationId) return false;
  if (later.kind === 'stop') return true;
  if (later.kind === older.kind && ['start', 'interval'].includes(later.kind)) return true;
  if (!later.dose || !older.dose || later.onlyAt.length > 0) return false;
  const { at: first } = older.dose;
  const stillAhead = left.find(
    ({ medicationId, scheduledAt }) => medicationId === older.medicationId && scheduledAt >= first,
  );
  const covers =
    later.dose.at <= (stillAhead?.scheduledAt ?? first) &&
    (later.until === null || (older.until !== null && older.until <= later.until));
  const undone: Partial<Record<ChangeKind, ChangeKind[]>> = {
    amount: ['amount', 'start'],
    extra: ['hold', 'end'],
    hold: ['extra'],
    end: ['extra', 'end', 'hold', 'amount', 'time', 'interval', 'start'],
    details: older.formerName ? [] : ['details'],
  };
  if (later.kind === 'time') return older.kind === 'time' && later.was?.at === older.dose.at;
  return covers && (undone[later.kind]?.includes(older.kind) ?? false);
}

/** One new amount is told as several changes where it replaces several old ones. */
function reachOf(change: Change, all: readonly Change[]): Change {
  const isPart = ({ kind, medicationId, dose, onlyAt }: Change): boolean =>
    kind === 'amount' &&
    medicationId === change.medicationId &&
    dose?.dose === change.dose?.dose &&
    onlyAt.length === 0;
  return isPart(change) ? { ...change, until: (all.findLast(isPart) ?? change).until } : change;
}

/**
 * An update that she has not confirmed, once a later one is out: she is never shown two amounts for
 * one dose. A later afternoon update also takes the place of one that holds only words. `doses` are hers
 * before the later one, in order of time.
 */
export function afterLater(
  update: Update,
  later: readonly Change[],
  isAfternoon: boolean,
  now: Instant,
  doses: readonly Dose[] = [],
): Update {
  const left = doses.filter((dose) => !isLogged(dose) && !isOver(dose, now));
  const after = settle(
    update,
    'replaced',
    (older) => later.some((one) => replaces(reachOf(one, later), older, left)),
    now,
  );
  const stale = isAfternoon && after.closedAs === null && openChanges(after, now).length === 0;
  return stale ? { ...after, closedAs: 'replaced', closedAt: now } : after;
}

export function unconfirmedConcerns(updates: readonly Update[], now: Instant): Concern[] {
  return updates.flatMap((update) =>
    openChanges(update, now).flatMap((change): Concern | [] =>
      change.deadline === null
        ? []
        : {
            level: 'amber',
            reason: `Not confirmed: ${change.name} ${FOR_STAFF[change.kind]}`,
            since: change.deadline,
            until: lapsesAt(change),
            alert: 'unconfirmed_change',
            cause: `${update.id} ${change.medicationId} ${change.kind}`,
          },
    ),
  );
}
