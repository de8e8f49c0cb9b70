import type { Dose } from '../doses/records';
import { isLogged } from '../doses/standing';
import { isOver } from '../doses/state';
import { DAY_MIN, earliest, type Instant, minutesBetween } from '../time/instants';
import { hasOpenChanges, isWaiting, openChanges } from './confirming';
import type { Change, ChangeKind, SentChange, Update } from './records';
import { withVisitsReplaced } from './visits';

function coversTimes(later: Change, older: Change): boolean {
  const isAmong = (at: Instant): boolean =>
    later.onlyAt.some((one) => minutesBetween(at, one) % DAY_MIN === 0);
  return later.onlyAt.length === 0 || (older.onlyAt.length > 0 && older.onlyAt.every(isAmong));
}

function replaces(later: Change, older: Change, left: readonly Dose[]): boolean {
  if (later.kind === 'trigger' && older.kind === 'trigger' && later.name === older.name)
    return true;
  if (later.medicationId !== older.medicationId) return false;
  if (later.kind === 'stop') return true;
  if (later.kind === older.kind && ['start', 'interval'].includes(later.kind)) return true;
  if (!later.dose || !older.dose || !coversTimes(later, older)) return false;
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

const leftOf = (doses: readonly Dose[], now: Instant): Dose[] =>
  doses.filter((dose) => !isLogged(dose) && !isOver(dose, now));

/** A hold whose later days have been given back. */
function shortened(
  older: SentChange,
  later: readonly Change[],
  doses: readonly Dose[],
): SentChange {
  const { kind, medicationId, until } = older;
  const back = later.find((one) => one.kind === 'extra' && one.medicationId === medicationId);
  const from = back?.dose?.at;
  if (kind !== 'hold' || !from || !until || until < from || (back.until ?? until) < until)
    return older;
  const last = doses.findLast((one) => one.medicationId === medicationId && one.scheduledAt < from);
  return last ? { ...older, until: last.scheduledAt } : older;
}

/** What a later update tells her, and whether it is the day's. */
export interface Later extends Pick<Update, 'visits'> {
  changes: readonly Change[];
  afternoon: boolean;
}

/**
 * An update that she has not confirmed, once a later one is out: she is never shown two amounts for
 * one dose, or two times for one visit. A later afternoon update also takes the place of one that holds
 * only words. `doses` are hers before the later one, in order of time.
 */
export function afterLater(
  update: Update,
  { changes, visits, afternoon }: Later,
  now: Instant,
  doses: readonly Dose[] = [],
): Update {
  if (update.closedAs) return update;
  const isReplaced = (older: Change): boolean =>
    changes.some((one) => replaces(reachOf(one, changes), older, leftOf(doses, now)));
  const open = openChanges(update, now);
  const after = {
    ...update,
    changes: update.changes.map((older): SentChange => {
      if (!open.includes(older)) return older;
      return isReplaced(older)
        ? { ...older, settled: 'replaced' }
        : shortened(older, changes, doses);
    }),
    visits: withVisitsReplaced(update.visits, visits),
  };
  const stale = afternoon
    ? !hasOpenChanges(after, now)
    : isWaiting(update, now) && !isWaiting(after, now);
  return stale ? { ...after, closedAs: 'replaced', closedAt: now } : after;
}

/** Whether what `was` says of the plan before an older change is still the thing to set against this one. */
function stillContrasts(
  { kind, dose }: Change,
  was: NonNullable<Change['was']>,
  now: Instant,
): boolean {
  if (!dose) return false;
  if (kind === 'amount') return was.dose !== dose.dose;
  // For these two it is a dose that she is told not to take.
  if (kind === 'start' || kind === 'interval') return now < was.at && was.at < dose.at;
  return was.at !== dose.at;
}

/**
 * Later changes, as news to someone who has not confirmed the `waiting` ones that they replace. She
 * may still go by the plan before those, so their deadline stands, and so does what "was".
 */
export function takingOver(
  changes: readonly SentChange[],
  waiting: readonly Update[],
  now: Instant,
  doses: readonly Dose[],
): SentChange[] {
  const open = waiting.flatMap((update) => openChanges(update, now));
  return changes.map((change) => {
    const older = open.filter((one) => replaces(reachOf(change, changes), one, leftOf(doses, now)));
    // A new amount for a drug that she may not know to be starting is still news of its start.
    const starts =
      change.kind === 'amount' &&
      older.some(({ kind, dose }) => kind === 'start' && dose && now < dose.at);
    const told: SentChange = starts ? { ...change, kind: 'start', was: null } : change;
    const alike = older.filter(({ kind }) => kind === told.kind);
    const own = alike.filter(({ medicationId }) => medicationId === change.medicationId);
    const was = (own[0] ?? alike[0])?.was;
    return {
      ...told,
      was: was && stillContrasts(told, was, now) ? was : told.was,
      deadline: earliest([change, ...older].map(({ deadline }) => deadline)),
    };
  });
}
