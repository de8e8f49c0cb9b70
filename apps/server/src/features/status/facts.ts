import { isOnPlan } from '@ivf/domain/doses/standing';
import { currentCycle, cycleDay } from '@ivf/domain/plans/cycles';
import { phaseOf, unsetAnchorConcerns } from '@ivf/domain/protocols/phases';
import {
  doubledConcerns,
  missingTriggerConcerns,
  reportedConcerns,
} from '@ivf/domain/quick-reports/concerns';
import { reachOf, unreachableConcerns } from '@ivf/domain/reminders/reach';
import { callConcerns } from '@ivf/domain/results/holding';
import { overdueConcerns, urgentConcerns } from '@ivf/domain/status/answers';
import { offPlanConcerns, stoppedCriticalConcerns } from '@ivf/domain/status/flags';
import type { Facts } from '@ivf/domain/status/status';
import { latest } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { bookedTriggerConcerns } from '@ivf/domain/triggers/lapsed';
import { asInHer } from '@ivf/domain/triggers/state';
import { unconfirmedConcerns } from '@ivf/domain/updates/confirming';
import type { PatientRow } from '../../platform/patient-row';
import type { Work } from '../../platform/work';
import { runningOut } from '../at-home/supplies';
import { lostChangeConcerns } from '../backups/restored';
import { withLogs } from '../doses/store';
import type { StatusRecords } from './records';
import { lapsingSupport } from './support';

/** What each topic makes of her records. */
export async function factsOf(
  work: Work,
  patient: PatientRow,
  records: StatusRecords,
): Promise<Facts> {
  const { now } = work;
  const { id: patientId, displayName, phone, lastActivityAt, joinedAt, timezone } = patient;
  const {
    cycles,
    devices,
    flaggedLogs,
    quickReports,
    rounds: [round],
  } = records;
  const logged = withLogs(records.doses, flaggedLogs);
  const doses = logged.filter(isOnPlan).map((dose) => (dose.critical ? asInHer(dose) : dose));
  const today = dateAt(now, timezone);
  const cycle = currentCycle(cycles, today);
  return {
    particulars: {
      patientId,
      displayName,
      recordNumber: patient.recordNumber,
      dateOfBirth: patient.dateOfBirth,
      phone,
      lastActivityAt,
      reach: reachOf(devices, now),
      nurseId: round?.nurseId ?? null,
      phase: cycle && phaseOf(cycle, today),
      cycleDay: cycle && cycleDay(cycle, today),
    },
    zone: timezone,
    joinedAt,
    hasOpenCycle: cycle !== null,
    updateDueFrom: cycle && round && !round.updated ? round.seenAt : null,
    doses,
    concerns: [
      ...offPlanConcerns(flaggedLogs, records.doses),
      ...stoppedCriticalConcerns(flaggedLogs, records.doses),
      ...doubledConcerns(flaggedLogs, quickReports),
      ...reportedConcerns(quickReports),
      ...missingTriggerConcerns(quickReports, doses),
      ...bookedTriggerConcerns(
        records.bookedTriggers,
        { medications: records.criticalOrders, doses: logged },
        now,
      ),
      ...unsetAnchorConcerns(cycles, timezone),
      ...urgentConcerns(records.urgent),
      ...overdueConcerns(records.asked, timezone),
      ...unreachableConcerns(doses, devices, joinedAt && latest([joinedAt, lastActivityAt])),
      ...lostChangeConcerns(records.restoredPlans),
      ...unconfirmedConcerns(records.updates, now),
      ...callConcerns(records.heldResults),
      ...(await lapsingSupport(work.db, patient, cycles)),
      ...(await runningOut(work, patient, records.stocks)),
    ],
  };
}
