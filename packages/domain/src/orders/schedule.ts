import { addDays, daysBetween, eachDate, type PlainDate } from '../time/dates';
import { latest } from '../time/instants';
import type { WallTime } from '../time/zones';
import type { Hold, Schedule, Segment } from './records';
import { retimed, type Slot } from './slots';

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
  const { startDate, everyDays = 1 } = regimen;
  return respaced(editedSchedule(blank, regimen, startDate), everyDays, startDate, null);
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
  const first = segments[0];
  const last = segments.at(-1);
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

export function holdOver({ holds }: Pick<Schedule, 'holds'>, date: PlainDate): Hold | undefined {
  return holds?.find(({ from, to }) => from <= date && date <= to);
}

/** Whether the segment's interval lets this date have doses. */
export function fallsOn({ every }: Segment, date: PlainDate): boolean {
  return !every || daysBetween(every.countedFrom, date) % every.days === 0;
}

/** The days of a segment that have doses. One with no end stops at `horizon`. */
export function dosingDays(segment: Segment, holds: Hold[] = [], horizon: PlainDate): PlainDate[] {
  return eachDate(segment.from, segment.to ?? horizon).filter(
    (date) => fallsOn(segment, date) && !holdOver({ holds }, date),
  );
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

/** Holds that overlap or touch become one, so that lifting it lifts them all. */
function merged(holds: Hold[]): Hold[] {
  return [...holds]
    .sort((one, other) => one.from.localeCompare(other.from))
    .reduce<Hold[]>((all, hold) => {
      const last = all.at(-1);
      return last && hold.from <= addDays(last.to, 1)
        ? [...all.slice(0, -1), { ...last, to: hold.to > last.to ? hold.to : last.to }]
        : [...all, hold];
    }, []);
}

function redosed(segment: Segment, dosing: Partial<Dosing>, spares: Slot[][]): Segment {
  const { dose, times, doseAt } = dosing;
  return {
    ...segment,
    amounts: (times ? retimed(segment.amounts, times, spares) : segment.amounts).map((one) => ({
      ...one,
      dose: doseAt?.[one.time] ?? dose ?? one.dose,
    })),
  };
}

/**
 * The schedule with a new interval from `from` on. It counts from her last dose, so that the change
 * itself never crowds two together, or from `from` if by then a dose is overdue. `lastDosed` is that dose's date, if it is not before `from`.
 */
export function respaced(
  schedule: Schedule,
  days: number,
  from: PlainDate,
  lastDosed: PlainDate | null,
): Schedule {
  const before = within(schedule.segments, '', addDays(from, -1));
  const dosed = before.flatMap((one) => dosingDays(one, schedule.holds, from));
  const last = latest([...dosed, lastDosed]) ?? regimenOf(schedule).startDate;
  const countedFrom = addDays(last, days) < from ? from : last;
  const after = within(schedule.segments, from, null).map(({ every, ...segment }) => ({
    ...segment,
    ...(days > 1 && { every: { days, countedFrom } }),
  }));
  return { ...schedule, segments: joined([...before, ...after]) };
}

/**
 * The schedule with new dates and holds, and with new amounts and times from `from` on.
 * `former` are the slots of the doses that it has made so far.
 */
export function editedSchedule(
  schedule: Schedule,
  changes: Partial<Omit<Regimen, 'everyDays'>>,
  from: PlainDate,
  former: readonly (Slot & { date: PlainDate })[] = [],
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
  const unchanged = within(stretched, startDate, endDate);
  // Each step changes what its own days had, so that their doses stay the same doses.
  const segments = [{ ...changes, from }, ...(changes.steps ?? [])].reduce((sofar, step) => {
    const sparesOf = ({ from: first, to }: Segment): Slot[][] => [
      former.filter(({ date }) => first <= date && date <= (to ?? date)),
      [...unchanged, ...sofar].flatMap(({ amounts }) => amounts),
    ];
    return [
      ...within(sofar, '', addDays(step.from, -1)),
      ...within(unchanged, step.from, null).map((segment) =>
        redosed(segment, step, sparesOf(segment)),
      ),
    ];
  }, unchanged);
  const { at, expectedEnd } = schedule;
  return {
    segments: joined(segments),
    ...(holds?.length && { holds: merged(holds) }),
    ...(at && { at }),
    ...(expectedEnd && endDate === null && { expectedEnd }),
  };
}
