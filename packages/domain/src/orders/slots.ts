import { HOUR_MIN } from '../time/instants';
import type { WallTime } from '../time/zones';
import type { SlotAmount } from './records';

export type Slot = Pick<SlotAmount, 'slot' | 'time'>;

const minuteOf = (time: WallTime): number =>
  Number(time.slice(0, 2)) * HOUR_MIN + Number(time.slice(3));

/** The `count` of them that lie nearest to any of the others, in order of time. */
function nearest<One extends { time: WallTime }>(
  all: One[],
  count: number,
  others: { time: WallTime }[],
): One[] {
  const distance = ({ time }: One): number =>
    Math.min(...others.map((other) => Math.abs(minuteOf(other.time) - minuteOf(time))));
  return [...all]
    .sort((one, other) => distance(one) - distance(other))
    .slice(0, count)
    .sort((one, other) => one.time.localeCompare(other.time));
}

/** Gives times that have no slot one of these: its own if it has one, else the nearest. */
function assign(given: Map<WallTime, number>, times: WallTime[], slots: readonly Slot[]): void {
  const isFree = ({ slot }: Slot): boolean => ![...given.values()].includes(slot);
  for (const one of slots) {
    if (times.includes(one.time) && !given.has(one.time) && isFree(one))
      given.set(one.time, one.slot);
  }
  const free = slots.filter(isFree);
  const wanting = times.filter((time) => !given.has(time)).map((time) => ({ time }));
  const count = Math.min(free.length, wanting.length);
  const moved = nearest(free, count, wanting);
  for (const { time } of nearest(wanting, count, free)) {
    const slot = moved.shift()?.slot;
    if (slot !== undefined) given.set(time, slot);
  }
}

const onePerSlot = (all: readonly Slot[]): Slot[] =>
  all.filter((one, index) => all.findIndex(({ slot }) => slot === one.slot) === index);

/**
 * A day's amounts at new times. An added time takes a spare slot, from the first list that has one,
 * before a new one: a dose that is taken off and put back must be the same dose, since she may have
 * taken it meanwhile.
 */
export function retimed(
  old: SlotAmount[],
  times: WallTime[],
  spares: (readonly Slot[])[],
): SlotAmount[] {
  const given = new Map<WallTime, number>();
  for (const slots of [old, ...spares]) assign(given, times, onePerSlot(slots));
  // Every known slot is given out by the time that a new one is needed.
  let unused = Math.max(-1, ...given.values()) + 1;
  return [...times].sort().map((time) => {
    const slot = given.get(time) ?? unused++;
    return { slot, time, dose: (old.find((one) => one.slot === slot) ?? old[0])?.dose ?? 0 };
  });
}
