import type { Dose } from '../doses/records';
import { isAhead, isOnPlan } from '../doses/standing';
import { missedAt, stateAt } from '../doses/state';
import type { Concern } from '../status/concern';
import { daysBetween, type PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { drugKey, type Stock } from './records';

export const LOW_SUPPLY_DAYS = 3;

export type DrawnDose = Pick<
  Dose,
  'name' | 'unit' | 'dose' | 'date' | 'dueUntil' | 'logState' | 'loggedAt' | 'withdrawnAt'
>;

export interface Supply extends Stock {
  /** What is left by now. */
  left: number;
  /** The first dose ahead that it does not cover. Null if it covers all that is planned. */
  shortFor: DrawnDose | null;
}

/** In ten-thousandths, the finest that a dose has, so that 0.1 three times is 0.3. */
const SCALE = 10_000;
const exact = (amount: number): number => Math.round(amount * SCALE);

/** A missed dose counts as used: she may have taken it unlogged, and an early warning does less harm. */
function usedAt(dose: DrawnDose, now: Instant): Instant | null {
  if (dose.logState === 'taken') return dose.loggedAt;
  return isOnPlan(dose) && stateAt(dose, now) === 'missed' ? missedAt(dose) : null;
}

/** Counts down each stock that she keeps count of. `doses` are in order of time. */
export function suppliesOf(
  stocks: readonly Stock[],
  doses: readonly DrawnDose[],
  now: Instant,
): Supply[] {
  return stocks.flatMap((stock) => {
    if (stock.amount === null) return [];
    const drawn = doses.filter((dose) => drugKey(dose) === drugKey(stock));
    const used = drawn.filter((dose) => (usedAt(dose, now) ?? stock.countedAt) > stock.countedAt);
    const left = used.reduce((rest, { dose }) => rest - exact(dose), exact(stock.amount));
    let rest = left;
    const shortFor = drawn.find((dose) => isAhead(dose, now) && (rest -= exact(dose.dose)) < 0);
    return { ...stock, left: Math.max(0, left) / SCALE, shortFor: shortFor ?? null };
  });
}

export type LowSupply = Supply & { shortFor: DrawnDose };

export function runningLow(supplies: readonly Supply[], today: PlainDate): LowSupply[] {
  return supplies.filter(
    (one): one is LowSupply =>
      one.shortFor !== null && daysBetween(today, one.shortFor.date) <= LOW_SUPPLY_DAYS,
  );
}

/** Her status is worked out again each midnight, which is when the three days move on. */
export function supplyConcerns(low: readonly LowSupply[]): Concern[] {
  return low.map((supply) => ({
    level: 'amber',
    reason: `${supply.name} runs out on ${supply.shortFor.date}`,
    since: supply.countedAt,
    until: missedAt(supply.shortFor),
    alert: 'running_out',
    cause: `${drugKey(supply)} ${supply.countedAt}`,
  }));
}
