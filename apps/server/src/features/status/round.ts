import { addDays, type PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt, startOfDay, type Zone } from '@ivf/domain/time/zones';
import type { SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Rows } from '../../platform/database/gather';
import type { Blanks, Given } from '../../platform/database/statements';

export interface Day {
  today: PlainDate;
  morning: Instant;
  midnight: Instant;
}

export function dayOf(now: Instant, zone: Zone): Day {
  const today = dateAt(now, zone);
  return { today, morning: startOfDay(today, zone), midnight: startOfDay(addDays(today, 1), zone) };
}

/** Whose patient she is, from when she counts as seen today, and whether she has had her update. */
export function selectRound(
  db: Db,
  id: Given<string>,
  { today, morning, midnight }: Blanks<Day>,
): Rows<{ nurseId: string | null; seenAt: Instant | null; updated: SqlBool }> {
  const testAt = db
    .selectFrom('events')
    .select('at')
    .where((row) => row.and({ patientId: id, kind: 'test', estimated: false }))
    .where((row) =>
      row('at', '>=', morning).and('at', '<', midnight).and('status', '<>', 'cancelled'),
    )
    .orderBy('at')
    .limit(1);
  const values = db
    .selectFrom('measurements')
    .select('id')
    .where((row) => row.and({ patientId: id, date: today }).and('replacedAt', 'is', null));
  const updates = db
    .selectFrom('updates')
    .select('id')
    .where((row) => row.and({ patientId: id, afternoon: true }).and('publishedAt', '>=', morning));
  return db.selectNoFrom((query) => [
    db.selectFrom('assignedNurses').select('nurseId').where('patientId', '=', id).as('nurseId'),
    query
      .case()
      .when(query.exists(values))
      .then(morning)
      .else(testAt.$asScalar())
      .end()
      .as('seenAt'),
    query.exists(updates).as('updated'),
  ]);
}
