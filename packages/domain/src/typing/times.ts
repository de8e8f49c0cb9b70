import type { WallTime } from '../time/zones';
import type { Reading } from './reading';

const WORDS = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);
const TWELVE_HOUR = /^(0?[1-9]|1[0-2])(?:[:.]?([0-5]\d))?([ap])m?$/;
// A bare hour is refused: "8" does not say morning or evening.
const TWENTY_FOUR_HOUR = /^([01]?\d|2[0-3])[:.h]?([0-5]\d)$/;

function wallTime(hour: number, minute: string): WallTime {
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

function timeIn(word: string): WallTime | undefined {
  const [, hour12, minute12 = '00', half] = TWELVE_HOUR.exec(word) ?? [];
  if (hour12) return wallTime((Number(hour12) % 12) + (half === 'p' ? 12 : 0), minute12);
  const [, hour, minute] = TWENTY_FOUR_HOUR.exec(word) ?? [];
  return hour && minute ? wallTime(Number(hour), minute) : WORDS.get(word);
}

/** Reads a list such as `8am and 20.00` into wall times, in order. */
export function readTimes(typed: string): Reading<WallTime[]> {
  const words = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)\s*([ap])\.?\s?m\b\.?/g, '$1$2m')
    .split(/[\s,;&]+/)
    .filter((word) => word !== '' && word !== 'and');
  if (words.length === 0) return { problem: 'Give at least one time, such as 8pm or 20:00' };

  const times: WallTime[] = [];
  for (const word of words) {
    const time = timeIn(word);
    if (!time) return { problem: `“${word}” is not a clear time. Write it like 8pm or 20:00.` };
    if (times.includes(time)) return { problem: `${time} is listed twice` };
    times.push(time);
  }
  return { value: times.sort() };
}
