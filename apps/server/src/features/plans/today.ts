import { getToday } from '@ivf/contract/plan';
import { todayOf } from '@ivf/domain/plans/today';
import { addMinutes, DAY_MIN, type Instant } from '@ivf/domain/time/instants';
import { gather, herRows } from '../../platform/database/gather';
import type { Blanks } from '../../platform/database/statements';
import { handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { selectDoses, withState } from '../doses/store';

interface Span {
  id: string;
  from: Instant;
  to: Instant;
}

const readSpan = gather((db, { id, from, to }: Blanks<Span>) => ({
  heads: db
    .selectFrom('threads')
    .innerJoin('clinics', 'clinics.id', 'threads.clinicId')
    .select(['timezone', 'patientUnread'])
    .where('patientId', '=', id),
  cycles: herRows('cycles', id, 'startDate'),
  doses: selectDoses(db, id, (row) =>
    row.or([row.between('scheduledAt', from, to), row.ref('critical')]),
  ),
  events: db
    .selectFrom('events')
    .selectAll()
    .where('patientId', '=', id)
    .where((row) => row.between('at', from, to))
    .orderBy('at'),
}));

export const todayRoute = handle(getToday, async ({ db, now, caller }) => {
  // More than Today can list in any zone; the domain picks from these.
  const [from, to] = [addMinutes(now, -2.1 * DAY_MIN), addMinutes(now, 1.3 * DAY_MIN)];
  const {
    heads: [head],
    ...span
  } = await readSpan(db, { id: caller.userId, from, to });
  if (!head) throw missing();
  const { date, doses, tonight, events } = todayOf({ ...span, timezone: head.timezone }, now);
  return {
    date,
    doses: [...doses, ...tonight].map(withState(now)),
    events,
    unreadCount: head.patientUnread,
  };
});
