import { addMinutes, DAY_MIN, type Instant } from '../time/instants';
import type { Gathering, Reminder } from './records';
import { gathered } from './reminders';

/** iOS keeps 64 pending notifications and drops the rest; some Android makers allow fewer. */
export const MOST_ARMED = 50;
/** Further than this, dose times would take the places of this week's follow-ups. */
const HORIZON_MIN = 10 * DAY_MIN;
/** A critical dose with a window of hours must leave room for her other doses. */
const MOST_FOR_CRITICAL = MOST_ARMED / 2;

export interface Arming {
  gatherings: Gathering[];
  /** Every dose before this moment has a reminder. */
  armedUntil: Instant;
  /** When to ask her to open the app, if doses follow that have none. */
  topUpAt: Instant | null;
}

const isDoseTime = (gathering: Gathering): boolean =>
  gathering.some(
    ({ refType, purpose }) => refType === 'dose' && (purpose === 'due' || purpose === 'snooze'),
  );

/** Which reminders the phone holds: the next critical dose's, then one for each dose time, then the rest. */
export function arming(reminders: readonly Reminder[], now: Instant): Arming {
  const ahead = gathered(reminders.filter(({ fireAt }) => fireAt > now));
  const horizon = addMinutes(now, HORIZON_MIN);
  const near = ahead.filter(([{ fireAt }]) => fireAt < horizon);
  const criticalAt = ahead.flat().find(({ critical }) => critical)?.at;
  const ofCritical = ahead.filter((gathering) =>
    gathering.some(({ critical, at }) => critical && at === criticalAt),
  );
  const chosen = new Set([
    ...ofCritical.slice(0, MOST_FOR_CRITICAL),
    ...near.filter(isDoseTime),
    ...near,
  ]);
  const gatherings = [...chosen].slice(0, MOST_ARMED - 1);

  const doseTimes = ahead.filter(isDoseTime);
  const runsOutAt = doseTimes.find((one) => !gatherings.includes(one))?.[0].fireAt;
  if (!runsOutAt) return { gatherings, armedUntil: horizon, topUpAt: null };
  // Just after a dose, when she is awake, and at least a day before they run out.
  const dayBefore = addMinutes(runsOutAt, -DAY_MIN);
  const lastInTime = doseTimes.findLast(([{ fireAt }]) => fireAt <= dayBefore)?.[0].fireAt;
  return { gatherings, armedUntil: runsOutAt, topUpAt: addMinutes(lastInTime ?? dayBefore, 1) };
}
