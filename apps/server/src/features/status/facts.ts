import { isOnPlan } from '@ivf/domain/doses/standing';
import { currentCycle, cycleDay } from '@ivf/domain/plans/cycles';
import { phaseOf, unsetAnchorConcerns } from '@ivf/domain/protocols/phases';
import { reachOf, unreachableConcerns } from '@ivf/domain/reminders/reach';
import { type WatchedDose, watchedSpan } from '@ivf/domain/status/doses';
import { type FlaggedLog, offPlanConcerns } from '@ivf/domain/status/flags';
import type { Facts } from '@ivf/domain/status/status';
import { type Instant, latest } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { unconfirmedConcerns } from '@ivf/domain/updates/confirming';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { PatientRow, Work } from '../../platform/work';
import { lostChangeConcerns } from '../backups/restored';
import { readDeviceStates } from '../devices/reach';
import { answerConcerns } from '../questionnaires/concerns';
import { waitingUpdates } from '../updates/store';
import { readRound } from './round';
import { lapsingSupport } from './support';

/** All that her status follows from, in one batch of reads. */
export async function readFacts(work: Work, patient: PatientRow): Promise<Facts> {
  const { db, now } = work;
  const { id: patientId, displayName, phone, lastActivityAt, joinedAt, timezone } = patient;
  const [devices, doses, flagged, answers, lost, updates, round, cycles] = await Promise.all([
    readDeviceStates(db, patient),
    watchedDoses(db, patientId, now),
    flaggedLogs(db, patientId),
    answerConcerns(db, patient),
    lostChangeConcerns(db, patientId),
    waitingUpdates(db, [patientId]),
    readRound(work, patient),
    db
      .selectFrom('cycles')
      .select(['startDate', 'closedAs', 'anchors'])
      .where('patientId', '=', patientId)
      .execute(),
  ]);
  const today = dateAt(now, timezone);
  const cycle = currentCycle(cycles, today);
  return {
    particulars: {
      patientId,
      displayName,
      phone,
      lastActivityAt,
      reach: reachOf(devices, now),
      nurseId: round.nurseId,
      phase: cycle && phaseOf(cycle, today),
      cycleDay: cycle && cycleDay(cycle, today),
    },
    zone: timezone,
    joinedAt,
    hasOpenCycle: cycle !== null,
    updateDueFrom: cycle && round.updateDueFrom,
    doses,
    concerns: [
      ...offPlanConcerns(flagged),
      ...unsetAnchorConcerns(cycles, timezone),
      ...answers,
      ...unreachableConcerns(doses, devices, joinedAt && latest([joinedAt, lastActivityAt])),
      ...lost,
      ...unconfirmedConcerns(updates, now),
      ...(await lapsingSupport(db, patient, cycles)),
    ],
  };
}

async function watchedDoses(db: Db, patientId: string, now: Instant): Promise<WatchedDose[]> {
  const { after, until } = watchedSpan(now);
  const doses = await db
    .selectFrom('doses')
    .select(['id', 'name', 'scheduledAt', 'dueUntil', 'critical', 'callToday', 'withdrawnAt'])
    .select(['logState', 'loggedAt', 'skipReason', 'timingWarning', 'minutesOutside', 'reviewedAt'])
    .where('patientId', '=', patientId)
    .where(
      sql<boolean>`(critical or (scheduled_at > ${after} and (scheduled_at <= ${until} or log_state = 'skipped')))`,
    )
    .orderBy('scheduledAt')
    .orderBy('id')
    .execute();
  return doses.filter(isOnPlan);
}

function flaggedLogs(db: Db, patientId: string): Promise<FlaggedLog[]> {
  return db
    .selectFrom('doseLogs as log')
    .innerJoin('doses', 'doses.id', 'log.doseId')
    .select(['log.clientId', 'doses.name', 'log.receivedAt', 'log.flags'])
    .where('log.patientId', '=', patientId)
    .where('log.state', '=', 'taken')
    .where(sql<boolean>`log.flags <> '{}'`)
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('doseLogs as later')
            .select('later.seq')
            .whereRef('later.doseId', '=', 'log.doseId')
            .whereRef('later.supersedes', '=', 'log.clientId'),
        ),
      ),
    )
    .orderBy('log.seq')
    .execute();
}
