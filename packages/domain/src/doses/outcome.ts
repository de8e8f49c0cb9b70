import { addMinutes, type Instant, minutesBetween } from '../time/instants';
import { unsuperseded } from './doubled';
import type { DoseLog, Outcome, PlanDose, Terms } from './records';

export const UNLOGGED: Outcome = {
  logState: 'due',
  logClientId: null,
  loggedAt: null,
  skipReason: null,
  snoozeUntil: null,
  timingWarning: false,
  minutesOutside: 0,
};

const TERMS = [
  'version',
  'name',
  'dose',
  'unit',
  'draw',
  'drawUnit',
  'route',
  'method',
  'scheduledAt',
  'windowMin',
  'dueUntil',
  'critical',
  'callToday',
] as const;

/** All of a dose that `settled` can change. */
export const SETTLED_FIELDS = [...TERMS, ...(Object.keys(UNLOGGED) as (keyof Outcome)[])];

export function termsOf(terms: Terms): Terms {
  const entries = TERMS.map((field) => [field, terms[field]]);
  return Object.fromEntries(entries) as Pick<Terms, (typeof TERMS)[number]>;
}

export function currentTerms(dose: PlanDose): Terms {
  return dose.history.at(-1) ?? termsOf(dose);
}

/** What she would take now. A skipped dose reads as it did, though its order may have changed since. */
export function asOffered(dose: PlanDose): PlanDose {
  return dose.logState === 'skipped' ? { ...dose, ...currentTerms(dose) } : dose;
}

/** What a screen that held this version of the order showed for the dose. */
export function termsShown(dose: PlanDose, version: number): Terms {
  return dose.history.findLast((terms) => terms.version <= version) ?? currentTerms(dose);
}

export function minutesEarly(terms: Terms, at: Instant): number {
  return Math.max(0, minutesBetween(at, terms.scheduledAt) - terms.windowMin);
}

/** Whole minutes beyond the window, early or late. */
export function minutesOutside(terms: Terms, at: Instant): number {
  return Math.max(minutesEarly(terms, at), minutesBetween(terms.dueUntil, at));
}

function outcomeOf(dose: PlanDose, log: DoseLog): Outcome {
  // A trigger taken by a time that had since been moved is mistimed, whatever her screen showed.
  const judgedBy =
    dose.critical && log.flags.includes('outdated')
      ? currentTerms(dose)
      : termsShown(dose, log.shownVersion);
  const outside = log.state === 'taken' ? minutesOutside(judgedBy, log.loggedAt) : 0;
  return {
    logState: log.state,
    logClientId: log.clientId,
    loggedAt: log.loggedAt,
    skipReason: log.skipReason,
    snoozeUntil: log.snoozeMin === null ? null : addMinutes(log.loggedAt, log.snoozeMin),
    timingWarning: outside > 0,
    minutesOutside: outside,
  };
}

/** Taken outranks skipped and skipped snoozed, unless a log names the one that it replaces. */
function standingLog(dose: PlanDose): DoseLog | undefined {
  const live = unsuperseded(dose.logs.filter((log) => !log.flags.includes('after_stop')));
  // A snooze puts off the time that she saw, and not one that the dose has been moved to.
  const isUnmoved = ({ shownVersion }: DoseLog): boolean =>
    termsShown(dose, shownVersion).scheduledAt === currentTerms(dose).scheduledAt;
  const taken = live.filter((log) => log.state === 'taken');
  return (
    taken.find((log) => !outcomeOf(dose, log).timingWarning) ??
    taken[0] ??
    live.findLast((log) => log.state === 'skipped') ??
    live.findLast((log) => log.state === 'snoozed' && isUnmoved(log))
  );
}

/** The dose as its history and logs leave it. A logged one reads as it did when she logged it. */
export function settled(dose: PlanDose): PlanDose {
  const log = standingLog(dose);
  if (!log) return { ...dose, ...currentTerms(dose), ...UNLOGGED };
  const terms = log.state === 'snoozed' ? currentTerms(dose) : termsShown(dose, log.shownVersion);
  return { ...dose, ...terms, ...outcomeOf(dose, log) };
}
