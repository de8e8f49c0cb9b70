import type { Dose } from '../doses/records';
import { isLogged, isOnPlan } from '../doses/standing';
import type { AnchorDate } from '../protocols/anchors';
import { leavesNoEmbryo, standingReport } from '../results/embryos';
import type { PlainDate } from '../time/dates';
import { earliest } from '../time/instants';
import { dateAt } from '../time/zones';
import { expectedEvents, type Foreseen } from './expected';
import type { ClinicEvent, Plan } from './records';

/** The next thing that she is waiting for. */
export type NextUp = { date: PlainDate } & (
  { kind: 'visit'; event: ClinicEvent } | { kind: 'embryos' } | { kind: 'dose'; dose: Dose }
);

/** What comes first after today, for a day with nothing on it. News of her embryos may still come today. */
export function nextUp(
  plan: Foreseen & Pick<Plan, 'timezone' | 'doses'>,
  today: PlainDate,
): NextUp | undefined {
  const visits = expectedEvents(plan)
    .filter(({ status }) => status === 'scheduled')
    .map((event): NextUp => ({ kind: 'visit', event, date: dateAt(event.at, plan.timezone) }));
  const doses = plan.doses
    .filter((dose) => isOnPlan(dose) && !isLogged(dose))
    .map((dose): NextUp => ({ kind: 'dose', dose, date: dose.date }));
  const news = plan.cycles.flatMap(({ id }): NextUp | [] => {
    const date = standingReport(plan, id)?.nextUpdateOn;
    return date && date >= today ? { kind: 'embryos', date } : [];
  });
  const ahead = [...news, ...[...visits, ...doses].filter(({ date }) => date > today)];
  const soonest = earliest(ahead.map(({ date }) => date));
  return ahead.find(({ date }) => date === soonest);
}

/** A key day is not held out to her once its visit is cancelled, or no embryo is left for it. */
export function isStillExpected(
  plan: Pick<Plan, 'timezone' | 'cycles' | 'events' | 'embryoReports'>,
  cycleId: string,
  { date }: Pick<AnchorDate, 'date'>,
): boolean {
  const visits = plan.events.filter(
    (event) => event.cycleId === cycleId && dateAt(event.at, plan.timezone) === date,
  );
  const calledOff = visits.length > 0 && visits.every(({ status }) => status === 'cancelled');
  return !calledOff && !leavesNoEmbryo(standingReport(plan, cycleId));
}
