import { orderOf } from '../orders/order';
import type { Order } from '../orders/records';
import { scheduleOf } from '../orders/schedule';
import { addMinutes, HOUR_MIN, type Instant } from '../time/instants';
import { wallClock, type Zone } from '../time/zones';
import type { TriggerDrug } from './records';

/** One critical order for each injection: each drug, and each repeat. */
export function injectionsOf(
  drugs: TriggerDrug[],
  first: Instant,
  windowMin: number,
  zone: Zone,
): Order[] {
  return drugs.flatMap((drug) =>
    (drug.repeatAfterHours ? [0, drug.repeatAfterHours] : [0]).map((hours) => {
      const at = addMinutes(first, Math.round(hours * HOUR_MIN));
      const { date, time } = wallClock(at, zone);
      const once = scheduleOf({ dose: drug.dose, times: [time], startDate: date, endDate: date });
      return orderOf({
        ...drug,
        route: 'injection',
        critical: true,
        windowMin,
        schedule: { ...once, at },
      });
    }),
  );
}
