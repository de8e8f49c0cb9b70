import type { PlanDose } from '../doses/records';
import { isOnPlan } from '../doses/standing';
import { eachDate, type PlainDate } from '../time/dates';
import { dateAt } from '../time/zones';
import { currentCycle, cycleDay } from './cycles';
import { expectedEvents } from './expected';
import type { ClinicEvent, NurseNote, Plan } from './records';

export interface TimelineDay {
  date: PlainDate;
  cycleDay: number | null;
  doses: PlanDose[];
  events: ClinicEvent[];
  notes: NurseNote[];
}

function byDate<T>(items: readonly T[], dateOf: (item: T) => PlainDate): Map<PlainDate, T[]> {
  const days = new Map<PlainDate, T[]>();
  for (const item of items) days.set(dateOf(item), [...(days.get(dateOf(item)) ?? []), item]);
  return days;
}

/** Every day from the first with anything to the last, of one cycle or else of the whole plan. */
export function timelineOf(plan: Plan, cycleId?: string): TimelineDay[] {
  const chosen = <T extends { cycleId: string }>(items: T[]): T[] =>
    items.filter((item) => cycleId === undefined || item.cycleId === cycleId);
  const doses = byDate(chosen(plan.doses).filter(isOnPlan), ({ date }) => date);
  const notes = byDate(chosen(plan.notes), ({ date }) => date);
  const events = byDate(
    chosen(expectedEvents(plan)).filter(({ status }) => status !== 'cancelled'),
    ({ at }) => dateAt(at, plan.timezone),
  );
  const dates = [...doses.keys(), ...events.keys(), ...notes.keys()].sort();
  const first = dates[0];
  const last = dates.at(-1);
  if (!first || !last) return [];
  return eachDate(first, last).map((date) => {
    const cycle = plan.cycles.find(({ id }) => id === cycleId) ?? currentCycle(plan.cycles, date);
    return {
      date,
      cycleDay: cycle && cycleDay(cycle, date),
      doses: doses.get(date) ?? [],
      events: events.get(date) ?? [],
      notes: notes.get(date) ?? [],
    };
  });
}
