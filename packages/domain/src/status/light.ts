import { earliest, type Instant } from '../time/instants';
import { ALERT_RULES } from './alerts';
import { type Concern, isCurrent, keyOf, type Level, reasonsOf, worstOf } from './concern';

export interface Override {
  level: Level;
  reason: string;
  setBy: string;
  setAt: Instant;
}

/** What staff have decided about her, kept from one assessment to the next. */
export interface Decisions {
  override: Override | null;
  /** The red concerns that stood when the override was set. */
  covered: string[];
  /** The concerns whose alert a person has resolved. */
  resolved: string[];
}

export const NO_DECISIONS: Decisions = { override: null, covered: [], resolved: [] };

export interface Light {
  /** The override's level, while there is one. */
  level: Level;
  /** What her records say. */
  computedLevel: Level;
  /** Where she sorts and is counted: a new red reason outranks an override. */
  sortLevel: Level;
  reasons: string[];
  /** Red reasons that arose after the override was set. */
  newReasons: string[];
}

export interface Assessment {
  light: Light;
  /** The concerns that stand now. */
  current: Concern[];
  /** A decision goes with its cause, so that a cause that comes back is a new one. */
  decisions: Decisions;
  changesAt: Instant | null;
}

export function assess(
  concerns: readonly Concern[],
  { override, covered, resolved }: Decisions,
  now: Instant,
): Assessment {
  const stated = concerns.filter((concern) => isCurrent(concern, now));
  const standing = stated.filter((concern) => !isPutToRest(concern, resolved));
  const reds = standing.filter(({ level }) => level === 'red');
  const newReds = override ? reds.filter((concern) => !covered.includes(keyOf(concern))) : [];
  const hidden = override?.level === 'red' ? [] : newReds.map(underOverride);
  const lit = standing.filter(({ alert }) => !alert || !ALERT_RULES[alert].unlit);
  const computedLevel = worstOf(lit);
  const level = override?.level ?? computedLevel;

  return {
    light: {
      level,
      computedLevel,
      sortLevel: newReds.length > 0 ? 'red' : level,
      reasons: reasonsOf(lit),
      newReasons: reasonsOf(newReds),
    },
    current: [...standing, ...hidden],
    decisions: {
      override,
      covered: stillAmong(reds, covered),
      resolved: stillAmong([...stated, ...hidden], resolved),
    },
    changesAt: earliest(
      concerns.flatMap(({ since, until }) => [since, until ?? since]).filter((at) => at > now),
    ),
  };
}

/** An override answers for the red concerns that stand as it is set, and for no later one. */
export function withOverride(
  decisions: Decisions,
  override: Override | null,
  current: readonly Concern[],
): Decisions {
  const covered = override ? current.filter(({ level }) => level === 'red').map(keyOf) : [];
  return { ...decisions, override, covered };
}

export function withResolved(decisions: Decisions, causes: readonly string[]): Decisions {
  return { ...decisions, resolved: [...new Set([...decisions.resolved, ...causes])] };
}

function isPutToRest(concern: Concern, resolved: readonly string[]): boolean {
  return (
    concern.alert !== null &&
    ALERT_RULES[concern.alert].resolving === 'ends' &&
    resolved.includes(keyOf(concern))
  );
}

function underOverride(concern: Concern): Concern {
  return { ...concern, alert: 'red_under_override', cause: keyOf(concern) };
}

function stillAmong(concerns: readonly Concern[], keys: readonly string[]): string[] {
  const present = new Set(concerns.map(keyOf));
  return keys.filter((key) => present.has(key));
}
