import type { Dose } from '@ivf/domain/doses/records';
import { type WatchedDose, watchedSpan } from '@ivf/domain/status/doses';
import type { NamedLog } from '@ivf/domain/status/flags';
import type { Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { gather, herRows, type Rows } from '../../platform/database/gather';
import type { Blanks, Given } from '../../platform/database/statements';
import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';
import { selectOpenAlerts } from '../alerts/steps';
import { selectReportsOnDoses } from '../at-home/quick-reports';
import { selectDeviceStates } from '../devices/reach';
import { selectAsked } from '../questionnaires/concerns';
import { selectRevisions } from '../questionnaires/reading';
import { selectWaiting } from '../updates/store';
import { type Day, dayOf, selectRound } from './round';

interface Reading extends Day {
  id: string;
  ids: string[];
  clinicRevision: number;
  after: Instant;
  until: Instant;
}

function selectWatchedDoses(
  db: Db,
  { id, after, until }: Blanks<Reading>,
): Rows<WatchedDose & Pick<Dose, 'medicationId' | 'withdrawnAt'>> {
  return db
    .selectFrom('doses')
    .select(['id', 'medicationId', 'name', 'scheduledAt', 'dueUntil', 'critical', 'callToday'])
    .select(['logState', 'loggedAt', 'skipReason', 'timingWarning', 'minutesOutside'])
    .select(['withdrawnAt', 'reviewedAt'])
    .where('patientId', '=', id)
    .where(
      sql<boolean>`(critical or (scheduled_at > ${after} and (scheduled_at <= ${until} or log_state = 'skipped')))`,
    )
    .orderBy('scheduledAt')
    .orderBy('id');
}

/** All the logs of each dose that has a flagged one, since a later log can take it back. */
function selectFlaggedLogs(db: Db, id: Given<string>): Rows<NamedLog> {
  const flagged = db
    .selectFrom('doseLogs')
    .select('doseId')
    .where('patientId', '=', id)
    .where(sql<boolean>`flags <> '{}'`);
  return db
    .selectFrom('doseLogs as log')
    .innerJoin('doses', 'doses.id', 'log.doseId')
    .selectAll('log')
    .select('doses.name')
    .where('log.doseId', 'in', flagged)
    .orderBy('log.seq');
}

const read = gather((db, reading: Blanks<Reading>) => {
  const { id, ids, clinicRevision } = reading;
  return {
    stored: db
      .selectFrom('statuses')
      .select(['status', 'decisions', 'checkAt'])
      .where('patientId', '=', id),
    alerts: selectOpenAlerts(db, id),
    cycles: db
      .selectFrom('cycles')
      .select(['id', 'startDate', 'closedAs', 'anchors'])
      .where('patientId', '=', id),
    doses: selectWatchedDoses(db, reading),
    flaggedLogs: selectFlaggedLogs(db, id),
    devices: selectDeviceStates(db, id, clinicRevision),
    urgent: selectRevisions(db, id).where(sql<boolean>`urgent and reviewed_at is null`),
    asked: selectAsked(db, ids),
    updates: selectWaiting(db, ids),
    rounds: selectRound(db, id, reading),
    quickReports: selectReportsOnDoses(db, id),
    restoredPlans: herRows('restoredPlans', id, 'restoredAt'),
    heldResults: herRows('heldResults', id, 'heldAt'),
    bookedTriggers: db
      .selectFrom('triggers')
      .innerJoin('events', 'events.id', 'triggers.eventId')
      .select(['triggers.cycleId', 'medicationIds', 'scheduledAt', 'retrievalAt'])
      .where('triggers.patientId', '=', id)
      .where('events.status', '=', 'scheduled'),
    criticalOrders: db
      .selectFrom('medications')
      .select(['id', 'cycleId', 'schedule'])
      .where('patientId', '=', id)
      .where('critical', '=', true),
    stocks: herRows('stocks', id, 'key'),
  };
});

export type StatusRecords = Awaited<ReturnType<typeof read>>;

/** Her stored status, and the records that it follows from. */
export function readStatusRecords(
  { db, now }: Work,
  { id, clinicRevision, timezone }: PatientRow,
): Promise<StatusRecords> {
  return read(db, { id, ids: [id], clinicRevision, ...watchedSpan(now), ...dayOf(now, timezone) });
}
