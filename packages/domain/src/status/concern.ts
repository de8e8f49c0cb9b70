import type { Instant } from '../time/instants';

export const LEVELS = ['red', 'amber', 'green'] as const;
export type Level = (typeof LEVELS)[number];

export const ALERT_KINDS = [
  'critical_dose',
  'urgent_answer',
  'missed_dose',
  'call_today',
  'taken_after_stop',
  'taken_outdated',
  'unconfirmed_change',
  'support_lapsing',
  'held_result',
  'double_dose',
  'dose_mistake',
  'period_started',
  'trigger_not_at_home',
  'no_trigger',
  'running_out',
  'unreachable',
  'lost_change',
  'red_under_override',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/**
 * A reason for the team to look at a patient, over a span of time. Each topic states its own,
 * those still ahead too: the light, the alerts and the next moment to look again follow from them.
 */
export interface Concern {
  level: Exclude<Level, 'green'>;
  /** In the clinic's words: "1 missed dose". */
  reason: string;
  since: Instant;
  /** When it lapses by itself, or null if it lasts until a record changes. */
  until: Instant | null;
  /** The alert that it raises, if any. */
  alert: AlertKind | null;
  /**
   * What it is about, such as a dose's id, where the reason alone does not say. It stays the same
   * while the concern lasts: a resolved alert opens again only for another cause.
   */
  cause?: string;
}

export function isCurrent({ since, until }: Concern, now: Instant): boolean {
  return since <= now && (until === null || now < until);
}

/** Tells one concern from every other of the same patient. */
export function keyOf({ alert, cause, reason }: Concern): string {
  return `${alert ?? 'light'}:${cause ?? reason}`;
}

/** The `cause` of the concern that has this key. */
export function causeOf(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}

/** The cause of a later piece of news about a critical dose, which must page although the dose already has. */
export const newsOfDose = (doseId: string, newsId: string): string => `${doseId}/${newsId}`;

/** The dose behind the cause of a critical-dose alert. */
export const doseIn = (cause: string): string => cause.replace(/\/.*/, '');

export function worstOf(concerns: readonly Concern[]): Level {
  return LEVELS.find((level) => concerns.some((one) => one.level === level)) ?? 'green';
}

/** Red reasons first, each said once. */
export function reasonsOf(concerns: readonly Concern[]): string[] {
  const ordered = LEVELS.flatMap((level) => concerns.filter((one) => one.level === level));
  return [...new Set(ordered.map(({ reason }) => reason))];
}
