import { addDays, type PlainDate } from '../time/dates';
import { type Instant, latest } from '../time/instants';
import { dateAt, startOfDay, type Zone } from '../time/zones';
import type { Concern } from './concern';

/** Seven weeks after a blastocyst's transfer, a pregnancy is in its tenth week. */
const SUPPORT_DAYS = 49;
/** Long enough to span a weekend. */
const WARNING_DAYS = 3;

const HORMONES = [
  /\b(progesteron|dydrogesteron|pio\b|crinone|endometrin|prometrium|utrogestan|cyclogest|lutinus|prolutex|lubion|duphaston)/i,
  /\b(o?estradiol|estrace|progynova|vivelle|delestrogen)/i,
];

/** An order in one of her open cycles. */
export interface OrderEnd {
  id: string;
  name: string;
  stoppedAt: Instant | null;
  lastDoseAt: Instant | null;
}

/**
 * Progesterone or estradiol that runs out early in a possible pregnancy because its order had an
 * end date. A stop is somebody's decision, and raises nothing.
 */
export function supportConcerns(
  orders: readonly OrderEnd[],
  transfer: PlainDate,
  zone: Zone,
): Concern[] {
  const neededUntil = addDays(transfer, SUPPORT_DAYS);
  const endOf = (order: OrderEnd): Instant | null => order.stoppedAt ?? order.lastDoseAt;

  return HORMONES.flatMap((hormone) => {
    const courses = orders.filter(({ name }) => hormone.test(name));
    const end = latest(courses.map(endOf));
    const last = courses.find((order) => endOf(order) === end);
    if (end === null || !last || last.stoppedAt !== null) return [];

    const lastDay = dateAt(end, zone);
    if (lastDay < transfer || lastDay >= neededUntil) return [];
    return {
      level: 'amber',
      reason: `${last.name} ends on ${lastDay}, with nothing ordered after it`,
      since: startOfDay(addDays(lastDay, -WARNING_DAYS), zone),
      until: startOfDay(neededUntil, zone),
      alert: 'support_lapsing',
      cause: `${last.id} ${lastDay}`,
    };
  });
}
