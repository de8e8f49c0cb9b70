import { addDays, type PlainDate } from '../time/dates';
import type { WallTime } from '../time/zones';
import type { Schedule, Segment, SlotAmount } from './records';

/** An order as it is usually written: one amount, at these times, over these days. */
export interface Regimen {
  dose: number;
  times: WallTime[];
  startDate: PlainDate;
  endDate: PlainDate | null;
}

export function scheduleOf({ dose, times, startDate, endDate }: Regimen): Schedule {
  const amounts = [...times].sort().map((time, slot) => ({ slot, time, dose }));
  return { segments: [{ from: startDate, to: endDate, amounts }] };
}

/** The schedule's whole span, with the amount and times that it ends on. */
export function regimenOf({ segments }: Schedule): Regimen {
  const [first, last] = [segments[0], segments.at(-1)];
  if (!first || !last?.amounts[0]) throw new RangeError('A schedule has at least one amount.');
  return {
    dose: last.amounts[0].dose,
    times: last.amounts.map(({ time }) => time),
    startDate: first.from,
    endDate: last.to,
  };
}

/** Its last day was before yesterday, so no dose of it can still be open. */
export function isFinished(schedule: Schedule, today: PlainDate): boolean {
  const { endDate } = regimenOf(schedule);
  return endDate !== null && endDate < addDays(today, -1);
}

/** Unchanged times keep their slots, the rest pair up in order, and extras get new ones. */
function retimed(old: SlotAmount[], times: WallTime[], nextSlot: number): SlotAmount[] {
  const freed = old.filter(({ time }) => !times.includes(time));
  let slot = nextSlot;
  return [...times].sort().map((time) => {
    const paired = old.find((amount) => amount.time === time) ?? freed.shift();
    return { slot: paired?.slot ?? slot++, time, dose: (paired ?? old[0])?.dose ?? 0 };
  });
}

function within(segments: Segment[], from: PlainDate, to: PlainDate | null): Segment[] {
  return segments
    .map((segment) => ({
      ...segment,
      from: segment.from < from ? from : segment.from,
      to: to !== null && (segment.to === null || segment.to > to) ? to : segment.to,
    }))
    .filter((segment) => segment.to === null || segment.from <= segment.to);
}

/**
 * The schedule with new dates, and with a new amount and times from `from` on.
 * `nextSlot` is the lowest slot that no version has used.
 */
export function editedSchedule(
  schedule: Schedule,
  changes: Partial<Regimen>,
  from: PlainDate,
  nextSlot: number,
): Schedule {
  const { startDate, endDate } = { ...regimenOf(schedule), ...changes };
  const stretched = schedule.segments.map((segment, index, all) => ({
    ...segment,
    from: index === 0 ? startDate : segment.from,
    to: index === all.length - 1 ? endDate : segment.to,
  }));
  const segments = within(stretched, startDate, endDate);
  const { dose, times } = changes;
  if (dose === undefined && !times) return { segments };
  const changed = within(segments, from, null).map((segment) => {
    const amounts = times ? retimed(segment.amounts, times, nextSlot) : segment.amounts;
    return { ...segment, amounts: amounts.map((one) => ({ ...one, dose: dose ?? one.dose })) };
  });
  return { segments: [...within(segments, startDate, addDays(from, -1)), ...changed] };
}
