import { isEarly } from '../doses/questions';
import type { Dose, PlanDose } from '../doses/records';
import { needsReview } from '../doses/review';
import { isAhead, isLogged, isOnPlan } from '../doses/standing';
import { isOver } from '../doses/state';
import { addDays, type PlainDate } from '../time/dates';
import { addMinutes, HOUR_MIN, type Instant } from '../time/instants';
import { dateAt, instantAt, startOfDay } from '../time/zones';
import { injectedBefore } from '../triggers/given-up';
import { isWaiting } from '../updates/confirming';
import type { ClinicEvent, Plan } from './records';

const MISSED_STAYS_MIN = 12 * HOUR_MIN;
const NIGHT_ENDS = '06:00';

export interface Today<D = PlanDose> {
  date: PlainDate;
  /** Today's, after any from before that still need her. */
  doses: D[];
  /** Tomorrow's before 06:00. */
  tonight: D[];
  events: ClinicEvent[];
  /** Tomorrow's first doses, once she has none left to take before them. */
  morning: D[];
  /** Tomorrow's first test or appointment. */
  tomorrow: ClinicEvent | null;
}

export function todayOf<D extends Dose>(
  plan: Pick<Plan, 'timezone' | 'cycles' | 'events'> & { doses: D[] },
  now: Instant,
): Today<D> {
  const zone = plan.timezone;
  const date = dateAt(now, zone);
  const yesterday = addDays(date, -1);
  const nextDate = addDays(date, 1);
  const midnight = startOfDay(date, zone);
  const dawn = instantAt(nextDate, NIGHT_ENDS, zone);
  const open = new Set(plan.cycles.filter((cycle) => !cycle.closedAs).map(({ id }) => id));
  const doses = plan.doses.filter((dose) => isOnPlan(dose) && open.has(dose.cycleId));
  const eventsOn = (day: PlainDate): ClinicEvent[] =>
    plan.events.filter(
      (event) =>
        open.has(event.cycleId) && event.status !== 'cancelled' && dateAt(event.at, zone) === day,
    );
  const isTonight = (dose: Dose): boolean => dose.date === nextDate && dose.scheduledAt < dawn;
  // One that she logs after midnight stays in sight, so that she can undo it. A missed critical one stays by its review instead.
  const lingers = (dose: Dose): boolean =>
    isLogged(dose)
      ? dose.loggedAt !== null && dose.loggedAt >= midnight
      : !isOver(dose, dose.critical ? now : addMinutes(now, -MISSED_STAYS_MIN));
  const next = doses.find((dose) => isAhead(dose, now));
  const firstAt = next?.date === nextDate && !isTonight(next) ? next.scheduledAt : null;
  return {
    date,
    doses: doses.filter(
      (dose) =>
        dose.date === date ||
        (dose.date === yesterday && lingers(dose)) ||
        (!isTonight(dose) && needsReview(dose, now)),
    ),
    tonight: doses.filter(isTonight),
    morning: doses.filter(({ scheduledAt }) => scheduledAt === firstAt),
    events: eventsOn(date),
    tomorrow: eventsOn(nextDate).find((event) => event.kind !== 'milestone') ?? null,
  };
}

/** A critical dose whose window is open. All else on Today gives way to it. */
export function isCriticalNow(dose: Dose, now: Instant): boolean {
  return dose.critical && !isEarly(dose, now) && !isOver(dose, now);
}

export function nextDoseOf<D extends Dose>(doses: readonly D[], now: Instant): D | undefined {
  const ahead = doses.filter((dose) => isAhead(dose, now));
  return ahead.find((dose) => isCriticalNow(dose, now)) ?? ahead[0];
}

/** Names each thing that stands at the top of Today and must not be scrolled past. */
export function pressingNews(
  plan: Pick<Plan, 'triggers' | 'medications' | 'doses' | 'updates'>,
  now: Instant,
): string[] {
  const injected = injectedBefore(plan, now);
  const critical = plan.doses.filter((dose) => dose.critical && isOnPlan(dose));
  return [
    ...plan.updates.filter((update) => isWaiting(update, now)).map(({ id }) => id),
    ...critical.filter((dose) => isCriticalNow(dose, now)).map(({ id }) => `due ${id}`),
    ...plan.doses
      .filter((dose) => dose.scheduledAt <= now && isAhead(dose, now))
      .map(({ id }) => `now ${id}`),
    ...critical.filter((dose) => needsReview(dose, now)).map(({ id }) => `wrong ${id}`),
    ...(injected ? [`injected ${injected}`] : []),
  ];
}
