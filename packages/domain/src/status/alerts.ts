import type { Instant } from '../time/instants';
import { ALERT_KINDS, type AlertKind, type Concern, keyOf, reasonsOf } from './concern';

interface AlertRule {
  title: string;
  /**
   * What resolving does to the concern behind it: marks its record reviewed, ends it, or leaves
   * it on the light until the facts change. An alert that reviews never closes by itself.
   * One that is `refused` cannot be resolved: it closes when its task is done.
   */
  resolving: 'reviews' | 'ends' | 'leaves' | 'refused';
  /** Nothing is wrong with her treatment, so her light stays as it is. */
  unlit?: true;
}

export const ALERT_RULES: Record<AlertKind, AlertRule> = {
  critical_dose: { title: 'Critical dose', resolving: 'reviews' },
  urgent_answer: { title: 'Urgent answer', resolving: 'reviews' },
  missed_dose: { title: 'Missed doses', resolving: 'leaves' },
  call_today: { title: 'Call today', resolving: 'leaves' },
  taken_after_stop: { title: 'Taken after a stop', resolving: 'ends' },
  taken_outdated: { title: 'Taken by an old order', resolving: 'ends' },
  unconfirmed_change: { title: 'Phone her', resolving: 'leaves' },
  support_lapsing: { title: 'Support ending', resolving: 'ends' },
  held_result: { title: 'Call her', resolving: 'refused', unlit: true },
  double_dose: { title: 'Logged twice', resolving: 'ends' },
  dose_mistake: { title: 'Mistake with a dose', resolving: 'ends' },
  period_started: { title: 'Period started', resolving: 'ends', unlit: true },
  trigger_not_at_home: { title: 'Trigger not at home', resolving: 'ends' },
  no_trigger: { title: 'No trigger', resolving: 'ends' },
  running_out: { title: 'Running out', resolving: 'ends' },
  unreachable: { title: 'Cannot be reminded', resolving: 'leaves', unlit: true },
  lost_change: { title: 'Change lost in a restore', resolving: 'ends' },
  red_under_override: { title: 'Red under an override', resolving: 'leaves' },
};

/** An alert that only a person can close is also the only kind worth waking one for. */
export function isPaged(kind: AlertKind): boolean {
  return ALERT_RULES[kind].resolving === 'reviews';
}

/** What an open alert says. */
export interface Grounds {
  kind: AlertKind;
  level: Concern['level'];
  reasons: string[];
  /** The keys of its concerns. Empty once they have gone. */
  causes: string[];
}

export interface Alert extends Omit<Grounds, 'causes'> {
  id: string;
  patientId: string;
  displayName: string;
  phone: string | null;
  /** Moves when a new cause joins it, so that nobody resolves what she has not seen. */
  version: number;
  /** It waits for a person although its cause has gone. */
  causeGone: boolean;
  openedAt: Instant;
  /** Who has said that she is dealing with it. */
  claimedBy: string | null;
  claimedByName: string | null;
  /** Who has been paged about it so far. */
  pagedNames: string[];
  closedAt: Instant | null;
  /** Null on a closed alert that closed by itself. */
  resolvedByName: string | null;
  note: string | null;
}

export type AlertStep<Open> =
  | { step: 'open'; grounds: Grounds }
  | { step: 'revise'; alert: Open; grounds: Grounds; hasNewCause: boolean }
  | { step: 'close'; alert: Open };

/** What brings a patient's alerts into line with her concerns: at most one alert of each kind. */
export function alertSteps<Open extends Grounds>(
  open: readonly Open[],
  current: readonly Concern[],
  resolved: readonly string[],
): AlertStep<Open>[] {
  return ALERT_KINDS.flatMap((kind): AlertStep<Open> | [] => {
    const alert = open.find((one) => one.kind === kind);
    const concerns = current.filter((one) => one.alert === kind && !resolved.includes(keyOf(one)));

    if (concerns.length === 0) {
      if (!alert) return [];
      if (ALERT_RULES[kind].resolving !== 'reviews') return { step: 'close', alert };
      const grounds = { kind, level: alert.level, reasons: alert.reasons, causes: [] };
      return alert.causes.length > 0 ? { step: 'revise', alert, grounds, hasNewCause: false } : [];
    }

    const grounds: Grounds = {
      kind,
      level: concerns.some(({ level }) => level === 'red') ? 'red' : 'amber',
      reasons: reasonsOf(concerns),
      causes: [...new Set(concerns.map(keyOf))].sort(),
    };
    if (!alert) return { step: 'open', grounds };
    if (wordsOf(alert) === wordsOf(grounds)) return [];
    const hasNewCause = grounds.causes.some((cause) => !alert.causes.includes(cause));
    return { step: 'revise', alert, grounds, hasNewCause };
  });
}

function wordsOf({ level, reasons, causes }: Grounds): string {
  return JSON.stringify([level, reasons, causes]);
}
