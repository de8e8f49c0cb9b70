import type { Cycle } from '../plans/records';
import { type Anchor, type AnchorDate, inOrder } from '../protocols/anchors';
import { daysBetween, type PlainDate } from '../time/dates';

/** Further from its planned day 1 than this, a period is the next one and not a late one. */
const LATE_DAYS = 14;

/** The key day that staff are offered to move when she reports her period, and where to. */
export function dayToMove<C extends Pick<Cycle, 'anchors' | 'closedAs'>>(
  cycles: readonly C[],
  period: PlainDate,
): { cycle: C; anchor: Anchor; to: AnchorDate } | undefined {
  const offers = cycles.flatMap((cycle) => {
    const [start, next] = inOrder(cycle.anchors);
    if (cycle.closedAs || start?.anchor !== 'start' || !next) return [];
    if (!next.estimated && next.date < period) return [];
    const { anchor, ...to } =
      daysBetween(start.date, period) <= LATE_DAYS ? { ...start, date: period } : next;
    return { cycle, anchor, to };
  });
  return offers[0];
}
