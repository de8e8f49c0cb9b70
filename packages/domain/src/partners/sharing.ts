import type { DoseLog, PlanDose } from '../doses/records';
import { logThatStands } from '../doses/standing';
import type { Plan } from '../plans/records';
import type { Reminded, RemindedDose } from '../reminders/reminders';
import type { Sharing } from './records';

const REMINDS: Record<Sharing['doseReminders'], (dose: RemindedDose) => boolean> = {
  all: () => true,
  injections: ({ route, critical }) => critical || route === 'injection',
  critical: ({ critical }) => critical,
  none: () => false,
};

/** As much of her plan as she has chosen to have this partner reminded of. */
export function remindedFor({ cycles, doses, events }: Reminded, sharing: Sharing): Reminded {
  return {
    cycles,
    doses: doses.filter(REMINDS[sharing.doseReminders]),
    events: sharing.visitReminders ? events : [],
    assignments: [],
  };
}

/** Why she skipped a dose is between her and her clinic. */
export function doseForPartner(dose: PlanDose): PlanDose {
  return {
    ...dose,
    skipReason: null,
    logs: dose.logs.map((log) => ({ ...log, skipReason: null })),
  };
}

/** The reason for a stop can give a result away. Row security has left out all else that is hers alone. */
export function planForPartner(plan: Plan): Plan {
  return {
    ...plan,
    medications: plan.medications.map((medication) => ({ ...medication, stopReason: null })),
    doses: plan.doses.map(doseForPartner),
  };
}

/** A partner logs a dose that they gave, and takes back only what they logged themselves. */
export function partnerMayLog(
  { logs }: Pick<PlanDose, 'logs'>,
  { state, authorId, supersedes }: Pick<DoseLog, 'state' | 'authorId' | 'supersedes'>,
): boolean {
  const own = logs.some((log) => log.clientId === supersedes && log.authorId === authorId);
  return state === 'taken' ? supersedes === null || own : state === 'due' && own;
}

/** Who logged the dose, unless the reader did. */
export function loggedByOther(
  dose: PlanDose,
  reader: { id: string; patientName: string | null },
): string | null {
  const log = logThatStands(dose);
  return log && log.authorId !== reader.id ? (log.authorName ?? reader.patientName) : null;
}
