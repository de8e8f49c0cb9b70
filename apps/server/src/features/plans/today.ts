import { getToday } from '@ivf/contract/plan';
import { todayOf } from '@ivf/domain/plans/today';
import { addMinutes, HOUR_MIN, type Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import { gather, herRows } from '../../platform/database/gather';
import type { Blanks } from '../../platform/database/statements';
import { handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { selectDoses, withState } from '../doses/store';

interface Span {
  id: string;
  yesterday: Instant;
  from: Instant;
  to: Instant;
}

const readSpan = gather((db, { id, yesterday, from, to }: Blanks<Span>) => ({
  heads: db
    .selectFrom('threads')
    .innerJoin('clinics', 'clinics.id', 'threads.clinicId')
    .select(['timezone', 'patientUnread'])
    .where('patientId', '=', id),
  cycles: herRows('cycles', id, 'startDate'),
  doses: selectDoses(db, id, (row) =>
    row.or([
      row.ref('critical'),
      row
        .between('scheduledAt', yesterday, to)
        .and(
          sql<boolean>`(logged_at is null or log_state = 'snoozed' or greatest(scheduled_at, logged_at) >= ${from})`,
        ),
    ]),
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
  const hours = (count: number): Instant => addMinutes(now, count * HOUR_MIN);
  const around = { yesterday: hours(-50), from: hours(-25), to: hours(31) };
  const {
    heads: [head],
    ...span
  } = await readSpan(db, { id: caller.userId, ...around });
  if (!head) throw missing();
  const { date, doses, tonight, events } = todayOf({ ...span, timezone: head.timezone }, now);
  return {
    date,
    doses: [...doses, ...tonight].map(withState(now)),
    events,
    unreadCount: head.patientUnread,
  };
});
