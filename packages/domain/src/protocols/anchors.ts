import { addDays, daysBetween, type PlainDate } from '../time/dates';

/** The days of a cycle that its drugs and visits hang on, in the order in which they come. */
export const ANCHORS = [
  'start',
  'stimulation',
  'surge',
  'trigger',
  'retrieval',
  'insemination',
  'progesterone',
  'transfer',
] as const;
export type Anchor = (typeof ANCHORS)[number];

/** A new cycle has these as estimates, which its trigger order sets. */
export const SET_BY_TRIGGER: readonly Anchor[] = ['trigger', 'retrieval', 'insemination'];

export interface AnchorDate {
  date: PlainDate;
  estimated: boolean;
}
export type Anchors = Partial<Record<Anchor, AnchorDate>>;

/** So many days after an anchor; 0 is its own day. */
export interface Point {
  anchor: Anchor;
  days: number;
}

export interface AnchorRule {
  anchor: Anchor;
  after: Point;
  /** Staff must set it. Otherwise it is as certain as the anchor that it follows. */
  estimated: boolean;
}

export function dateOf(anchors: Anchors, { anchor, days }: Point): AnchorDate {
  const held = anchors[anchor];
  if (!held) throw new RangeError(`The cycle has no ${anchor}.`);
  return { date: addDays(held.date, days), estimated: held.estimated };
}

/** Her own LH surge came first: staff have set the insemination, and no trigger was ordered. */
export function needsNoTrigger({ trigger, insemination }: Anchors): boolean {
  return insemination?.estimated === false && trigger?.estimated !== false;
}

/** Whether only the trigger order can make this day certain, or move it once it is. */
export function isSetByTrigger(anchors: Anchors, anchor: Anchor): boolean {
  return anchor === 'insemination'
    ? anchors.trigger?.estimated === false
    : SET_BY_TRIGGER.includes(anchor);
}

export function inOrder(anchors: Anchors): (AnchorDate & { anchor: Anchor })[] {
  return ANCHORS.flatMap((anchor) => {
    const held = anchor === 'trigger' && needsNoTrigger(anchors) ? undefined : anchors[anchor];
    return held ? { anchor, ...held } : [];
  });
}

/** How many days an anchor moved. */
export function shiftOf(anchor: Anchor, before: Anchors, after: Anchors): number {
  const was = before[anchor];
  const is = after[anchor];
  return was && is ? daysBetween(was.date, is.date) : 0;
}

/** Where the rules put each anchor of a new cycle, but for those that staff have `chosen`. */
export function firstAnchors(
  rules: readonly AnchorRule[],
  startDate: PlainDate,
  chosen: Anchors = {},
): Anchors {
  const anchors: Anchors = { start: { date: startDate, estimated: false } };
  for (const { anchor, after, estimated } of rules) {
    const derived = dateOf(anchors, after);
    const held = chosen[anchor] ?? { ...derived, estimated: estimated || derived.estimated };
    anchors[anchor] = SET_BY_TRIGGER.includes(anchor) ? { ...held, estimated: true } : held;
  }
  return anchors;
}

/** The anchors once some are `set`: each of the others follows its parent while it is still ahead. */
export function movedAnchors(
  rules: readonly AnchorRule[],
  before: Anchors,
  set: Anchors,
  today: PlainDate,
): Anchors {
  const anchors = { ...before, ...set };
  for (const { anchor, after, estimated } of rules) {
    const was = before[anchor];
    if (!was || set[anchor]) continue;
    const byTrigger = SET_BY_TRIGGER.includes(anchor);
    if (!was.estimated && (byTrigger || was.date < today)) continue;
    // It was booked first, and its parent has now been brought into line with it.
    if (!was.estimated && was.date === dateOf(anchors, after).date) continue;
    anchors[anchor] = {
      date: addDays(was.date, shiftOf(after.anchor, before, anchors)),
      estimated: was.estimated && (byTrigger || estimated || dateOf(anchors, after).estimated),
    };
  }
  return anchors;
}

/** Why staff may not put this anchor there, or null if they may. */
export function anchorFault(anchors: Anchors, anchor: Anchor, to: AnchorDate): string | null {
  const was = anchors[anchor];
  if (!was) return 'This cycle has no such day';
  if (isSetByTrigger(anchors, anchor) && !(was.estimated && to.estimated)) {
    return 'The trigger order sets this day';
  }
  return to.estimated && !was.estimated
    ? 'A day that is set cannot become an estimate again'
    : null;
}

/** The first anchor that would come before the one that it follows. */
export function outOfOrder(rules: readonly AnchorRule[], anchors: Anchors): AnchorRule | undefined {
  return rules.find(({ anchor, after }) => {
    const dateFor = (one: Anchor): PlainDate => dateOf(anchors, { anchor: one, days: 0 }).date;
    if (after.anchor === 'trigger' && needsNoTrigger(anchors)) return false;
    return after.days >= 0 && dateFor(anchor) < dateFor(after.anchor);
  });
}
