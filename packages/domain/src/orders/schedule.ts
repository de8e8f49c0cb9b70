import { addDays, daysBetween, eachDate, type PlainDate } from '../time/dates';
import type { WallTime } from '../time/zones';
import type { Hold, Schedule, Segment, SlotAmount } from './records';

/** One day's amounts. */
export interface Dosing {
  dose: number;
  times: WallTime[];
  /** The times whose amount is not `dose`. */
  doseAt?: Record<WallTime, number>;
}

/** An order as it is written: these amounts, at these times, over these days. */
export interface Regimen extends Dosing {
  startDate: PlainDate;
  endDate: PlainDate | null;
  everyDays?: number;
  /** Other amounts and times from later dates on. */
  steps?: (Dosing & { from: PlainDate })[];
  holds?: Hold[];
}

export function scheduleOf(regimen: Regimen): Schedule {
  const blank = { segments: [{ from: regimen.startDate, to: regimen.endDate, amounts: [] }] };
  return editedSchedule(blank, regimen, regimen.startDate, 0);
}

export function dosingOf({ amounts }: Segment): Dosing {
  const dose = amounts[0]?.dose ?? 0;
  const others = amounts.filter((amount) => amount.dose !== dose);
  return {
    dose,
    times: amounts.map(({ time }) => time),
    ...(others.length > 0 && {
      doseAt: Object.fromEntries(others.map((amount) => [amount.time, amount.dose])),
    }),
  };
}

/** The schedule's whole span, with the amounts and times that it ends on. */
export function regimenOf({ segments, holds }: Schedule): Regimen {
  const [first, last] = [segments[0], segments.at(-1)];
  if (!first || !last) throw new RangeError('A schedule has at least one segment.');
  return {
    ...dosingOf(last),
    startDate: first.from,
    endDate: last.to,
    ...(last.every && { everyDays: last.every.days }),
    ...(holds && { holds }),
  };
}

/** The segments that are not over by this date, or else the last. */
export function segmentsFrom({ segments }: Schedule, date: PlainDate): Segment[] {
  return segments.filter(
    ({ to }, index) => to === null || to >= date || index === segments.length - 1,
  );
}

/** Its last day was before yesterday, so no dose of it can still be open. */
export function isFinished(schedule: Schedule, today: PlainDate): boolean {
  const { endDate } = regimenOf(schedule);
  return endDate !== null && endDate < addDays(today, -1);
}

/** The days of a segment that have doses. One with no end stops at `horizon`. */
export function dosingDays(segment: Segment, holds: Hold[] = [], horizon: PlainDate): PlainDate[] {
  const { from, to, every } = segment;
  return eachDate(from, to ?? horizon).filter(
    (date) =>
      (!every || daysBetween(every.countedFrom, date) % every.days === 0) &&
      !holds.some((hold) => hold.from <= date && date <= hold.to),
  );
}

export function nextSlotAfter(schedules: readonly Schedule[]): number {
  const segments = schedules.flatMap((schedule) => schedule.segments);
  return Math.max(-1, ...segments.flatMap(({ amounts }) => amounts.map(({ slot }) => slot))) + 1;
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

/** Neighbours that say the same become one. */
function joined(segments: Segment[]): Segment[] {
  const said = ({ amounts, every }: Segment): string =>
    [
      every?.days,
      every?.countedFrom,
      ...amounts.flatMap((one) => [one.slot, one.time, one.dose]),
    ].join();
  return segments.reduce<Segment[]>((all, segment) => {
    const last = all.at(-1);
    return last && said(last) === said(segment)
      ? [...all.slice(0, -1), { ...last, to: segment.to }]
      : [...all, segment];
  }, []);
}

function changedFrom(
  segments: Segment[],
  from: PlainDate,
  change: (segment: Segment, before: Segment[]) => Segment,
): Segment[] {
  const before = within(segments, '', addDays(from, -1));
  return [...before, ...within(segments, from, null).map((segment) => change(segment, before))];
}

function redosed({ dose, times, doseAt }: Partial<Dosing>, nextSlot: number) {
  return (segment: Segment): Segment => ({
    ...segment,
    amounts: (times ? retimed(segment.amounts, times, nextSlot) : segment.amounts).map((one) => ({
      ...one,
      dose: doseAt?.[one.time] ?? dose ?? one.dose,
    })),
  });
}

/** A new interval counts from her last dose, so that the change itself never crowds two together. */
function respaced(days: number, startDate: PlainDate) {
  return ({ every, ...segment }: Segment, before: Segment[]): Segment => {
    if (days === 1) return segment;
    const last = before.flatMap((one) => dosingDays(one, [], startDate)).at(-1);
    return { ...segment, every: { days, countedFrom: last ?? startDate } };
  };
}

/**
 * The schedule with new dates and holds, and with new amounts, times and interval from `from` on.
 * `nextSlot` is the lowest slot that no version has used.
 */
export function editedSchedule(
  schedule: Schedule,
  changes: Partial<Regimen>,
  from: PlainDate,
  nextSlot: number,
): Schedule {
  const old = regimenOf(schedule);
  const { startDate, endDate, holds } = { ...old, ...changes };
  const stretched = schedule.segments.map(({ every, ...segment }, index, all) => ({
    ...segment,
    from: index === 0 ? startDate : segment.from,
    to: index === all.length - 1 ? endDate : segment.to,
    ...(every && {
      every: every.countedFrom === old.startDate ? { ...every, countedFrom: startDate } : every,
    }),
  }));
  let segments = changedFrom(
    within(stretched, startDate, endDate),
    from,
    redosed(changes, nextSlot),
  );
  if (changes.everyDays)
    segments = changedFrom(segments, from, respaced(changes.everyDays, startDate));
  for (const step of changes.steps ?? []) {
    const unused = Math.max(nextSlot, nextSlotAfter([{ segments }]));
    segments = changedFrom(segments, step.from, redosed(step, unused));
  }
  const { at, expectedEnd } = schedule;
  return {
    segments: joined(segments),
    ...(holds?.length && { holds }),
    ...(at && { at }),
    ...(expectedEnd && endDate === null && { expectedEnd }),
  };
}
