/** A UTC moment as `toISOString` writes it, so that instants compare and sort as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MIN = 60;
export const DAY_MIN = 24 * HOUR_MIN;

export function toInstant(moment: number | string): Instant {
  return new Date(moment).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

/** Whole minutes from one instant to another, rounded toward zero; negative when `to` is earlier. */
export function minutesBetween(from: Instant, to: Instant): number {
  return Math.trunc((Date.parse(to) - Date.parse(from)) / MINUTE_MS) + 0; // `+ 0` turns -0 into 0
}

/** The first of the given instants or dates, or null when there is none. */
export function earliest(moments: readonly (string | null)[]): string | null {
  return moments.reduce((best, one) => (one !== null && (!best || one < best) ? one : best), null);
}

/** The last of the given instants or dates, or null when there is none. */
export function latest(moments: readonly (string | null)[]): string | null {
  return moments.reduce((best, one) => (one !== null && (!best || one > best) ? one : best), null);
}

/** When someone says that a thing happened. A time in the future becomes the time of receipt. */
export function noLaterThan(now: Instant, said: Instant | undefined): Instant {
  return said !== undefined && said < now ? said : now;
}
