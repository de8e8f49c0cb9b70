import { isLogged } from '../doses/standing';
import { missedAt } from '../doses/state';
import type { Concern } from '../status/concern';
import type { WatchedDose } from '../status/doses';
import { addMinutes, DAY_MIN, type Instant, latest } from '../time/instants';

export const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** What one of her devices last said of itself. */
export interface DeviceState {
  /** The system lets it notify, and she has not turned reminders off. */
  allowed: boolean;
  /** Its alarms ring on the minute. Android can refuse that. */
  exact: boolean;
  /** It holds the clinic's latest orders. */
  current: boolean;
  armedUntil: Instant | null;
  takesPush: boolean;
  seenAt: Instant;
}

/** From best to worst. `appOnly`: a browser with no push, which reminds only while it is open. */
export const REACH_STATES = [
  'armed',
  'push',
  'inexact',
  'appOnly',
  'off',
  'behind',
  'none',
] as const;

export interface Reach {
  state: (typeof REACH_STATES)[number];
  armedUntil: Instant | null;
}

function stateOf(
  { allowed, exact, armedUntil, takesPush }: DeviceState,
  now: Instant,
): Reach['state'] {
  if (!allowed) return 'off';
  const armed = armedUntil !== null && armedUntil > now;
  if (armed && exact) return 'armed';
  if (takesPush) return 'push';
  return armed ? 'inexact' : 'appOnly';
}

/** How surely she will be reminded, by the best of her devices. */
export function reachOf(devices: readonly DeviceState[], now: Instant): Reach {
  if (devices.length === 0) return { state: 'none', armedUntil: null };
  const current = devices.filter((device) => device.current);
  // A phone that is behind goes on announcing the old plan, whatever her other devices know.
  const misleads = devices.some(
    (one) => !one.current && one.armedUntil !== null && one.armedUntil > now,
  );
  if (misleads || current.length === 0) return { state: 'behind', armedUntil: null };
  const states = current.map((device) => stateOf(device, now));
  const state = REACH_STATES.find((one) => states.includes(one)) ?? 'off';
  const armed = current.filter((device) => state === 'armed' && stateOf(device, now) === 'armed');
  return { state, armedUntil: latest(armed.map(({ armedUntil }) => armedUntil)) };
}

/** A dose within a day that nothing will remind her of, when nobody has heard from her for a day. */
export function unreachableConcerns(
  doses: readonly WatchedDose[],
  devices: readonly DeviceState[],
  lastContactAt: Instant | null,
): Concern[] {
  const allowed = devices.filter((device) => device.allowed);
  const heardAt = latest([lastContactAt, ...devices.map(({ seenAt }) => seenAt)]);
  if (heardAt === null || allowed.some(({ takesPush }) => takesPush)) return [];
  const armedUntil =
    latest(allowed.map((device) => (device.current ? device.armedUntil : null))) ?? '';
  return doses
    .filter((dose) => !isLogged(dose) && dose.scheduledAt >= armedUntil)
    .map((dose) => ({
      level: 'amber',
      reason: 'No reminder can reach her, and a dose is due within a day',
      since:
        latest([addMinutes(dose.scheduledAt, -DAY_MIN), addMinutes(heardAt, DAY_MIN)]) ?? heardAt,
      until: missedAt(dose),
      alert: 'unreachable',
    }));
}
