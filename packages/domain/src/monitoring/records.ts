import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

/** What is measured as one number. */
export const QUANTITY_KINDS = ['estradiol', 'lh', 'fsh', 'progesterone', 'hcg', 'lining'] as const;
export type QuantityKind = (typeof QUANTITY_KINDS)[number];

export const FOLLICLE_KINDS = ['follicles_right', 'follicles_left'] as const;
export type FollicleKind = (typeof FOLLICLE_KINDS)[number];

export const FINDING_KINDS = [...QUANTITY_KINDS, ...FOLLICLE_KINDS] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export const FINDING_NAMES: Record<FindingKind, string> = {
  estradiol: 'Estradiol',
  lh: 'LH',
  fsh: 'FSH',
  progesterone: 'Progesterone',
  hcg: 'hCG',
  lining: 'Lining',
  follicles_right: 'Right follicles',
  follicles_left: 'Left follicles',
};

export const COMPARATORS = ['<', '>'] as const;

/** Kept as the laboratory gave it; `converted` gives it in another unit. */
export interface Quantity {
  kind: QuantityKind;
  value: number;
  unit: string;
  /** The true value lies beyond what the assay can measure, as in `<5`. */
  comparator: (typeof COMPARATORS)[number] | null;
}

export interface Follicles {
  kind: FollicleKind;
  /** In mm. Empty when the ovary was scanned and had none. */
  sizes: number[];
}

export type Finding = Quantity | Follicles;

/** A cycle has one standing finding of each kind for each date. */
export interface Measurement {
  id: string;
  cycleId: string;
  date: PlainDate;
  finding: Finding;
  recordedAt: Instant;
  /** A pregnancy test that waits for a call. */
  held: boolean;
}

export function isFollicleKind(kind: FindingKind): kind is FollicleKind {
  return FOLLICLE_KINDS.some((one) => one === kind);
}
