import type { Medication } from '../orders/records';
import { holdOver } from '../orders/schedule';
import type { Instant } from '../time/instants';
import { dateAt, type Zone } from '../time/zones';

export type Ordered = Pick<Medication, 'stoppedAt' | 'schedule'>;

/** A dose that she missed or skipped stays on record under a hold or a stop, but is not to be made up. */
export function pauseOf(order: Ordered, at: Instant, zone: Zone): 'stopped' | 'held' | null {
  if (order.stoppedAt !== null && order.stoppedAt <= at) return 'stopped';
  return holdOver(order.schedule, dateAt(at, zone)) ? 'held' : null;
}
