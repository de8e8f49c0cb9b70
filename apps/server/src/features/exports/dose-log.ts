import type { FileData } from '@ivf/contract/files';
import type { PlanDose } from '@ivf/domain/doses/records';
import { isLogged, isOnPlan, logThatStands } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import type { Instant } from '@ivf/domain/time/instants';
import { wallClock } from '@ivf/domain/time/zones';
import { csvFile } from '../../platform/csv';
import type { Subject } from './subject';

/** What became of a dose, as the record should show it. */
export interface Happening {
  dose: PlanDose;
  state: ReturnType<typeof stateAt> | 'taken after stop';
  loggedAt: Instant | null;
  /** Null where she logged it herself. */
  loggedBy: string | null;
  site: string | null;
}

/** Every dose so far, with any that she took although the clinic had stopped it. */
export function happeningsOf({ plan, now }: Subject): Happening[] {
  return plan.doses.flatMap((dose): Happening | [] => {
    const afterStop = dose.logs.find(
      ({ state, flags, clientId }) =>
        state === 'taken' &&
        flags.includes('after_stop') &&
        !dose.logs.some(({ supersedes }) => supersedes === clientId),
    );
    const site =
      plan.sites.find(({ doseId }) => doseId === dose.id)?.site.replaceAll('_', ' ') ?? null;
    if (afterStop && dose.logState !== 'taken') {
      return {
        dose,
        state: 'taken after stop',
        loggedAt: afterStop.loggedAt,
        loggedBy: afterStop.authorName,
        site,
      };
    }
    if (!isOnPlan(dose) || !(isLogged(dose) || dose.scheduledAt <= now)) return [];
    return {
      dose,
      state: stateAt(dose, now),
      loggedAt: isLogged(dose) ? dose.loggedAt : null,
      loggedBy: logThatStands(dose)?.authorName ?? null,
      site: dose.logState === 'taken' ? site : null,
    };
  });
}

const COLUMNS = [
  'Cycle',
  'Medication',
  'Amount',
  'Unit',
  'Route',
  'Scheduled',
  'State',
  'Logged',
  'Minutes outside window',
  'Skip reason',
  'Time zone',
  'Logged by',
  'Site',
];

export function doseLogFile(subject: Subject): FileData {
  const { cycles, timezone } = subject.plan;
  const local = (at: Instant): string => {
    const { date, time } = wallClock(at, timezone);
    return `${date} ${time}`;
  };
  const rows = happeningsOf(subject).map(({ dose, state, loggedAt, loggedBy, site }) => [
    cycles.find(({ id }) => id === dose.cycleId)?.name ?? null,
    dose.name,
    dose.dose,
    dose.unit,
    dose.method ?? dose.route,
    local(dose.scheduledAt),
    state,
    loggedAt && local(loggedAt),
    state === 'taken' ? dose.minutesOutside : null,
    dose.skipReason,
    timezone,
    loggedBy,
    site,
  ]);
  return csvFile('log.csv', COLUMNS, rows);
}
