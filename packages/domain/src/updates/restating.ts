import type { PlanDose } from '../doses/records';
import type { Moment } from '../orders/generate';
import type { Medication, Order } from '../orders/records';
import { dosesUnder } from '../orders/revise';
import type { OpeningHours } from '../people';
import { earliest, type Instant } from '../time/instants';
import { changesBetween, inOrderOfTelling, type Orders } from './changes';
import { hasOpenChanges, isWaiting, openChanges } from './confirming';
import { deadlineOf } from './deadline';
import type { Change, SentChange, Update } from './records';

// Changes are never stacked. A later change to a drug takes the place of all that she has not confirmed about
// it, and says how the plan now differs from each version that she may believe. So every line is true of her doses.

export interface Version {
  medicationId: string;
  version: number;
  prescribed: Order;
}

/** What a transaction found and left, with the earlier versions of those orders, oldest first. */
export interface Revision {
  before: Orders;
  after: Orders;
  versions: readonly Version[];
}

/** A trigger that is ordered anew is another order of the same drug. */
function isAbout(later: Change, older: Change): boolean {
  const triggers = later.kind === 'trigger' && older.kind === 'trigger';
  return later.medicationId === older.medicationId || (triggers && later.name === older.name);
}

/** Her doses as that version has them. One that has since been moved keeps its old time, even if that has passed. */
function dosesBelieved(old: Medication, hers: readonly PlanDose[], moment: Moment): PlanDose[] {
  return dosesUnder(old, hers, moment).map((dose) => {
    const history = hers.find(({ id }) => id === dose.id)?.history ?? [];
    const at = history.findLast(({ version }) => version <= old.version)?.scheduledAt;
    return at && at < moment.now ? { ...dose, scheduledAt: at, history: [] } : dose;
  });
}

function differencesSince(
  id: string,
  since: number,
  { after, versions }: Revision,
  moment: Moment,
): Change[] {
  const medications = after.medications.filter((one) => one.id === id);
  const earlier = medications.flatMap((medication) =>
    versions
      .filter((one) => one.medicationId === id && one.version >= since)
      .map(({ prescribed, version }): Orders => {
        const old = { ...medication, ...prescribed, version, status: 'active' as const };
        return { medications: [old], doses: dosesBelieved(old, after.doses, moment) };
      }),
  );
  const none = since === 0 ? [{ medications: [], doses: [] }] : [];
  return [...none, ...earlier].flatMap((old) =>
    changesBetween(old, { ...after, medications }, moment),
  );
}

const isAmount = ({ kind }: Change): boolean => kind === 'amount';
const portionOf = ({ dose }: Change): string => [dose?.dose, dose?.unit, dose?.draw].join();

/** Whether the one already tells her all that the other would. */
function says(one: Change, other: Change): boolean {
  if (other.kind === 'amount' || other.kind === 'extra') {
    if (portionOf(one) !== portionOf(other)) return false;
  }
  if (one.kind === 'start' && other.kind === 'amount')
    return one.dose?.at === other.dose?.at && other.until === null && other.onlyAt.length === 0;
  if (one.kind !== other.kind) return false;
  if (!one.dose || !other.dose || one.kind === 'stop' || one.kind === 'interval') return true;
  return (
    one.dose.at <= other.dose.at &&
    (one.until === null || (other.until !== null && other.until <= one.until)) &&
    (one.onlyAt.length === 0 || one.onlyAt.join() === other.onlyAt.join())
  );
}

/** Of those that say the same, the widest or else the first. It names the oldest time or amount that any of them does. */
function distinct(changes: Change[]): Change[] {
  const isWider = (one: Change, other: Change): boolean =>
    !says(other, one) && (one.kind !== other.kind || one.was?.dose === other.was?.dose);
  return changes
    .filter(
      (change, index) =>
        !changes.some((one, place) => says(one, change) && (place < index || isWider(one, change))),
    )
    .map((change) => {
      const twin = changes.find((one) => one.was && one.kind === change.kind && says(change, one));
      return { ...change, was: change.was ?? twin?.was ?? null };
    });
}

/** A transaction's changes as they are sent, given the updates that still wait for her. */
export function restated(
  changes: readonly Change[],
  waiting: readonly Update[],
  revision: Revision,
  hours: OpeningHours | null,
  moment: Moment,
): SentChange[] {
  const open = waiting.flatMap((update) => openChanges(update, moment.now));
  return [...new Set(changes.map(({ medicationId }) => medicationId))]
    .flatMap((id) => {
      const own = changes.filter(({ medicationId }) => medicationId === id);
      const older = open.filter((one) => own.some((change) => isAbout(change, one)));
      const unread = older.filter(({ medicationId }) => medicationId === id);
      const found = revision.before.medications.find((one) => one.id === id)?.version ?? 0;
      const knownVersion = Math.min(found, ...unread.map((one) => one.knownVersion));
      // An amount that she has since logged is the one that she goes by.
      const logged = waiting
        .flatMap((update) => update.changes)
        .filter((one) => one.medicationId === id && one.settled === 'log');
      const since = (version: number): Change[] =>
        unread.length > 0 ? differencesSince(id, version, revision, moment) : [];
      const amounts = since(Math.max(knownVersion, ...logged.map(({ version }) => version))).filter(
        isAmount,
      );
      const told =
        unread.length > 0
          ? distinct([...since(knownVersion).filter((one) => !isAmount(one)), ...amounts, ...own])
          : own;
      return told.map((change): SentChange => {
        // A dose that moved is affected from the earlier of its two times.
        const first = earliest([change.dose?.at ?? null, change.was?.at ?? null]);
        const deadlines = [
          first && deadlineOf(first, hours, moment),
          ...older.map((one) => one.deadline),
        ];
        return { ...change, knownVersion, deadline: earliest(deadlines), settled: null };
      });
    })
    .sort(inOrderOfTelling);
}

/** What a transaction did, and whether it is the day's update. */
export interface Later {
  changes: readonly Change[];
  /** The visits that it changed, or that have taken place. */
  eventIds: readonly string[];
  afternoon: boolean;
}

/** An update that waits for her, once a later one is out. The day's also takes the place of one that holds only words. */
export function afterLater(
  update: Update,
  { changes, eventIds, afternoon }: Later,
  now: Instant,
): Update {
  const replaced = openChanges(update, now).filter((older) =>
    changes.some((one) => isAbout(one, older)),
  );
  const after = {
    ...update,
    changes: update.changes.map((one): SentChange =>
      replaced.includes(one) ? { ...one, settled: 'replaced' } : one,
    ),
    visits: update.visits.map((one) =>
      eventIds.includes(one.eventId) ? { ...one, replaced: true } : one,
    ),
  };
  const stale = afternoon
    ? !hasOpenChanges(after, now)
    : isWaiting(update, now) && !isWaiting(after, now);
  return stale && !update.closedAs ? { ...after, closedAs: 'replaced', closedAt: now } : after;
}
