import { daysBetween, type PlainDate } from '../time/dates';
import { DAY_MIN, type Instant, latest, minutesBetween } from '../time/instants';
import type { Cycle, CycleStatus } from './records';

type Dated = Pick<Cycle, 'startDate' | 'closedAs'>;

export function cycleStatus(cycle: Dated, today: PlainDate): CycleStatus {
  return cycle.closedAs ?? (today < cycle.startDate ? 'planned' : 'active');
}

/** The start date is day 1; before it there is no cycle day. */
export function cycleDay(cycle: Pick<Cycle, 'startDate'>, date: PlainDate): number | null {
  return date < cycle.startDate ? null : daysBetween(cycle.startDate, date) + 1;
}

/** The open cycle that started last or, if none has started, the one that starts first. */
export function currentCycle<C extends Dated>(cycles: readonly C[], today: PlainDate): C | null {
  const open = cycles
    .filter((cycle) => cycle.closedAs === null)
    .sort((one, other) => daysBetween(other.startDate, one.startDate));
  return open.findLast((cycle) => cycle.startDate <= today) ?? open[0] ?? null;
}

const CANCELLED_IS_NEWS_MIN = 14 * DAY_MIN;

/** She has no open cycle, and the last to end was cancelled within a fortnight. */
export function justCancelled(
  cycles: readonly Pick<Cycle, 'closedAs' | 'closedAt'>[],
  now: Instant,
): boolean {
  const endedAt = latest(cycles.map(({ closedAt }) => closedAt));
  return (
    endedAt !== null &&
    minutesBetween(endedAt, now) < CANCELLED_IS_NEWS_MIN &&
    cycles.every(({ closedAs, closedAt }) =>
      closedAt === endedAt ? closedAs === 'cancelled' : closedAs,
    )
  );
}
