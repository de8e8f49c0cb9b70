import type { Order, Schedule } from '@ivf/domain/orders/records';
import { type Dosing, dosingOf, regimenOf, segmentsFrom } from '@ivf/domain/orders/schedule';
import { orderWording } from '@ivf/domain/orders/wording';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Formats } from '../../ui/formats';

/** "150 IU at 08:00, 75 IU at 20:00 every 2 days" */
export function dosingText(
  dosing: Dosing & { everyDays?: number },
  unit: string,
  formats: Formats,
): string {
  const { dose, times, doseAt = {}, everyDays = 1 } = dosing;
  const uneven = Object.keys(doseAt).length > 0;
  const amounts = times.map((time, index) =>
    index === 0 || uneven
      ? `${formats.amount({ dose: doseAt[time] ?? dose, unit })} at ${formats.wallTime(time)}`
      : formats.wallTime(time),
  );
  return `${amounts.join(', ')}${everyDays > 1 ? ` every ${everyDays} days` : ''}`;
}

export function spanText(from: PlainDate, to: PlainDate | null, formats: Formats): string {
  if (to === from) return formats.date(from);
  return `${formats.date(from)} ${to ? `to ${formats.date(to)}` : 'until stopped'}`;
}

/** A line for each run of days, and each hold, that is not over. A course that is over is given whole. */
export function scheduleLines(
  { schedule, unit }: { schedule: Schedule; unit: string },
  today: PlainDate,
  formats: Formats,
): string[] {
  const { holds = [], expectedEnd } = schedule;
  const from = (regimenOf(schedule).endDate ?? today) < today ? '' : today;
  const runs = segmentsFrom(schedule, from).map((segment) => {
    const amounts = dosingText(
      { ...dosingOf(segment), everyDays: segment.every?.days },
      unit,
      formats,
    );
    const expected = expectedEnd && !segment.to ? `, about ${formats.date(expectedEnd)}` : '';
    return `${amounts} · ${spanText(segment.from, segment.to, formats)}${expected}`;
  });
  const held = holds.filter(({ to }) => to >= from);
  return [...runs, ...held.map((hold) => `On hold ${spanText(hold.from, hold.to, formats)}`)];
}

export const ROUTE_NAMES = {
  injection: 'Injection',
  oral: 'Oral',
  vaginal: 'Vaginal',
  other: 'Other',
};

export function adviceLines({ instructions, ifMissed }: Partial<Order>): string[] {
  return [instructions, ifMissed && `If missed: ${ifMissed}`].filter(
    (line) => typeof line === 'string',
  );
}

/** All that an order says beyond its amounts and days. */
export function smallPrint(order: Pick<Order, 'route' | 'windowMin'> & Partial<Order>): string[] {
  const { route, method, windowMin, critical, callToday } = order;
  const terms = [
    method ? orderWording.en.methods[method] : ROUTE_NAMES[route],
    `${windowMin} min window`,
    critical && 'critical',
    callToday && 'call today',
  ];
  return [terms.filter(Boolean).join(' · '), ...adviceLines(order)];
}
