import type { Medication } from '../orders/records';
import { regimenOf } from '../orders/schedule';
import { addDays, dateText, type PlainDate } from '../time/dates';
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

export type Course = Pick<Medication, 'id' | 'name' | 'schedule' | 'stoppedAt'>;

/**
 * Progesterone or estradiol that runs out early in a possible pregnancy because its order had an
 * end date. A stop is somebody's decision, and raises nothing.
 */
export function supportConcerns(
  orders: readonly Course[],
  transfer: PlainDate,
  zone: Zone,
): Concern[] {
  const neededUntil = addDays(transfer, SUPPORT_DAYS);
  const lastDayOf = ({ stoppedAt, schedule }: Course): PlainDate =>
    stoppedAt ? dateAt(stoppedAt, zone) : (regimenOf(schedule).endDate ?? neededUntil);

  return HORMONES.flatMap((hormone) => {
    const last = orders
      .filter(({ name }) => hormone.test(name))
      .sort((one, other) => lastDayOf(one).localeCompare(lastDayOf(other)))
      .at(-1);
    if (!last || last.stoppedAt) return [];
    const lastDay = lastDayOf(last);
    if (lastDay < transfer || lastDay >= neededUntil) return [];
    return {
      level: 'amber',
      reason: `${last.name} ends on ${dateText(lastDay)}, with nothing ordered after it`,
      since: startOfDay(addDays(lastDay, -WARNING_DAYS), zone),
      until: startOfDay(neededUntil, zone),
      alert: 'support_lapsing',
      cause: `${last.id} ${lastDay}`,
    };
  });
}
