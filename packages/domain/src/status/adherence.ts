import type { DoseState } from '../doses/records';

/** With no dose to judge there is no figure, which is not the same as 0%. */
export type Adherence = { kind: 'none' } | { kind: 'share'; taken: number; of: number };

export const ADHERENCE_GOAL = 90;

export function adherenceOf(states: readonly DoseState[]): Adherence {
  const judged = states.filter((state) => state !== 'due' && state !== 'snoozed');
  if (judged.length === 0) return { kind: 'none' };
  const taken = judged.filter((state) => state === 'taken').length;
  return { kind: 'share', taken, of: judged.length };
}

/** Compared unrounded. */
export function isBelowGoal(adherence: Adherence): boolean {
  return adherence.kind === 'share' && adherence.taken * 100 < adherence.of * ADHERENCE_GOAL;
}

/** Rounded down, so that a figure below the goal never reads as the goal. */
export function percentOf(adherence: Adherence): number | null {
  return adherence.kind === 'none' ? null : Math.floor((adherence.taken * 100) / adherence.of);
}
