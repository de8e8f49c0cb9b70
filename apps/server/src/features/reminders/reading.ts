import { LONGEST_LEAD_MIN } from '@ivf/domain/people';
import type { Reminded } from '@ivf/domain/reminders/reminders';
import { addMinutes, DAY_MIN, type Instant } from '@ivf/domain/time/instants';
import type { Db } from '../../platform/database/database';
import { selectAsked } from '../questionnaires/concerns';

/** What the reminders of these patients follow from, for the next `days` days, in one batch of reads. */
export async function readReminded(
  db: Db,
  patientIds: string[],
  now: Instant,
  days: number,
): Promise<(patientId: string) => Reminded> {
  // A reminder can come a day before its visit, and a dose ordered late can be open all day.
  const from = addMinutes(now, -2 * DAY_MIN);
  const to = addMinutes(now, (days + 2) * DAY_MIN);
  const [cycles, doses, events, assignments] = await Promise.all([
    db
      .selectFrom('cycles')
      .select(['patientId', 'id', 'closedAs'])
      .where('patientId', 'in', patientIds)
      .execute(),
    db
      .selectFrom('doses')
      .select(['patientId', 'id', 'version', 'name', 'dose', 'unit', 'route', 'critical'])
      .select(['scheduledAt', 'dueUntil', 'withdrawnAt', 'logState', 'loggedAt', 'snoozeUntil'])
      .where('patientId', 'in', patientIds)
      .where((row) =>
        row.between('scheduledAt', from, addMinutes(now, days * DAY_MIN + LONGEST_LEAD_MIN)),
      )
      .where('dueUntil', '>', addMinutes(now, -1))
      .orderBy('name')
      .execute(),
    db
      .selectFrom('events')
      .selectAll()
      .where('patientId', 'in', patientIds)
      .where((row) => row.between('at', from, to))
      .execute(),
    selectAsked(db, patientIds).execute(),
  ]);
  return (patientId) => {
    const hers = <Row extends { patientId: string }>(rows: Row[]): Row[] =>
      rows.filter((row) => row.patientId === patientId);
    return {
      cycles: hers(cycles),
      doses: hers(doses),
      events: hers(events),
      assignments: hers(assignments),
    };
  };
}
