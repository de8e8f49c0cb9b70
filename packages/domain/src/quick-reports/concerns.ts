import { doubledLog } from '../doses/doubled';
import type { Dose } from '../doses/records';
import { isLogged } from '../doses/standing';
import { type Concern, newsOfDose } from '../status/concern';
import type { NamedLog } from '../status/flags';
import { dateText } from '../time/dates';
import { addMinutes, type Instant } from '../time/instants';
import { isAnswered } from './questions';
import type { QuickReport } from './records';

/** Time for the two of them to ask each other, before the clinic does. */
const ANSWER_WAIT_MIN = 10;

/** A report, with what it needs of the dose that it names. */
export interface ReportOnDose extends QuickReport {
  name: string | null;
  medicationId: string | null;
  critical: boolean | null;
  reviewedAt: Instant | null;
}

type Said = Pick<Concern, 'level' | 'reason' | 'alert'>;

function saidBy({ kind, date, name, text, authorName, critical }: ReportOnDose): Said | null {
  const drug = name ?? 'a dose';
  const quoted = text === null ? '' : `: “${text}”${authorName === null ? '' : ` (${authorName})`}`;
  switch (kind) {
    case 'period':
      return {
        level: 'amber',
        alert: 'period_started',
        reason: `Period started${date ? ` on ${dateText(date)}` : ''}${quoted}`,
      };
    case 'mistake':
      return {
        level: critical ? 'red' : 'amber',
        alert: 'dose_mistake',
        reason: `Mistake with ${drug}${quoted}`,
      };
    case 'given_twice':
      return { level: 'red', alert: 'double_dose', reason: `${drug} may have been given twice` };
    default:
      return null;
  }
}

/** What she has reported stays until a person has dealt with it. */
export function reportedConcerns(reports: readonly ReportOnDose[]): Concern[] {
  return reports.flatMap((report) => {
    const said = saidBy(report);
    const { clientId, receivedAt: since, doseId, critical, reviewedAt } = report;
    if (!said) return [];
    const concern = { ...said, since, until: null, cause: clientId };
    // A trigger that went in wrongly cannot wait for the morning, even if it was logged on time.
    const pages = doseId !== null && critical && (reviewedAt === null || reviewedAt < since);
    return pages
      ? [concern, { ...concern, alert: 'critical_dose', cause: newsOfDose(doseId, clientId) }]
      : concern;
  });
}

/** Two people logged one dose, and neither has said that it was given only once. */
export function doubledConcerns(
  logs: readonly NamedLog[],
  reports: readonly QuickReport[],
): Concern[] {
  return [...new Set(logs.map(({ doseId }) => doseId))].flatMap((id) => {
    const second = doubledLog(logs.filter(({ doseId }) => doseId === id));
    if (!second || isAnswered(second, reports)) return [];
    return {
      level: 'amber',
      reason: `${second.name} was logged by two people, who have not said whether it was given twice`,
      since: addMinutes(second.receivedAt, ANSWER_WAIT_MIN),
      until: null,
      alert: 'double_dose',
      cause: second.clientId,
    };
  });
}

/** From her "no" until her "yes", or until that drug is injected or withdrawn. */
export function missingTriggerConcerns(
  reports: readonly ReportOnDose[],
  doses: readonly Pick<Dose, 'medicationId' | 'name' | 'logState'>[],
): Concern[] {
  return doses.flatMap((dose) => {
    const answer = reports.findLast(
      ({ kind, medicationId }) => kind.startsWith('trigger_') && medicationId === dose.medicationId,
    );
    if (answer?.kind !== 'trigger_not_at_home' || isLogged(dose)) return [];
    return {
      level: 'red',
      reason: `Does not have her trigger at home: ${dose.name}`,
      since: answer.receivedAt,
      until: null,
      alert: 'trigger_not_at_home',
      cause: answer.clientId,
    };
  });
}
