import type { Measurement } from '../monitoring/records';
import type { Anchors } from '../protocols/anchors';
import type { Concern } from '../status/concern';
import type { Instant } from '../time/instants';

/** What a person tells her before the app does, in the clinic's words. */
export const HELD_NAMES = {
  pregnancy_test: 'pregnancy test',
  embryos: 'embryo update',
  genetics: 'genetic results',
} as const;
export type HeldKind = keyof typeof HELD_NAMES;
export const HELD_KINDS = Object.keys(HELD_NAMES) as HeldKind[];

/** A call that staff owe her. */
export interface HeldResult {
  /** Of the measurement or the embryo report. */
  id: string;
  kind: HeldKind;
  heldAt: Instant;
  /** She did not wait for the call. */
  openedAt: Instant | null;
}

export interface ResultChoice {
  callFirst: boolean;
  chosenAt: Instant;
}

/** Until she has been asked, she is called first. */
export function wantsCall(choice: ResultChoice | null | undefined): boolean {
  return choice?.callFirst ?? true;
}

/** Any hCG is one, but for that which checks the trigger, up to the retrieval or insemination. */
export function isPregnancyTest(
  { finding, date }: Pick<Measurement, 'finding' | 'date'>,
  anchors: Anchors,
): boolean {
  const from = anchors.trigger;
  const to = anchors.retrieval ?? anchors.insemination;
  const checksTrigger = from && to && !from.estimated && from.date <= date && date <= to.date;
  return finding.kind === 'hcg' && !checksTrigger;
}

export function callConcerns(held: readonly HeldResult[]): Concern[] {
  return held.map(({ id, kind, heldAt, openedAt }) => ({
    level: 'amber',
    reason: openedAt
      ? `She has opened her ${HELD_NAMES[kind]} before your call`
      : `Held for your call: her ${HELD_NAMES[kind]}`,
    since: heldAt,
    until: null,
    alert: 'held_result',
    cause: id,
  }));
}
