import type { Plan } from '../plans/records';
import { addDays, eachDate, type PlainDate } from '../time/dates';
import { earliest, latest } from '../time/instants';
import type { Assignment } from './records';

/** What tells whether she has answered. */
export type Asked = Pick<Assignment, 'dueAt' | 'until'> & {
  revisions: readonly { date: PlainDate | null }[];
};

/** Those that are still put to her: not withdrawn, and in a cycle that is open. */
export function liveAssignments(plan: Pick<Plan, 'cycles' | 'assignments'>): Assignment[] {
  const open = new Set(plan.cycles.filter(({ closedAs }) => !closedAs).map(({ id }) => id));
  return plan.assignments.filter(({ cycleId, withdrawnAt }) => !withdrawnAt && open.has(cycleId));
}

/** The days on which an answer is still due. Answering a check-in settles the days before it. */
export function unansweredDates({ dueAt, until, revisions }: Asked): PlainDate[] {
  if (until === null) return revisions.some(({ date }) => date === null) ? [] : [dueAt];
  const answered = latest(revisions.map(({ date }) => date));
  return eachDate(dueAt, until).filter((date) => answered === null || date > answered);
}

/** The first day on which it is more than one day overdue, unless she answers before then. */
export function overdueFrom(assignment: Asked): PlainDate | null {
  const [first] = unansweredDates(assignment);
  return first ? addDays(first, 2) : null;
}

/** The day that a check-in sent today answers for. It asks how she is now, also once it is over. */
export function dateAsked({ until }: Asked, today: PlainDate): PlainDate | null {
  return until && today;
}

export type Standing = 'upcoming' | 'due' | 'overdue' | 'answered';

/** Where she stands today, and the date that this refers to. */
export function standingOf(
  assignment: Asked,
  today: PlainDate,
): { standing: Standing; date: PlainDate } {
  const { dueAt, until, revisions } = assignment;
  const asked = until && earliest([today, until]);
  const date = asked === null || asked < dueAt ? dueAt : asked;
  if (revisions.some((one) => (asked && one.date ? one.date >= asked : one.date === asked)))
    return { standing: 'answered', date };
  if (date === today) return { standing: 'due', date };
  return { standing: date < today ? 'overdue' : 'upcoming', date };
}

/** One that is asked once can be answered early; a check-in cannot. */
export function isAnswerable({ dueAt, until }: Asked, today: PlainDate): boolean {
  return until === null || dueAt <= today;
}
