import type { Quantity, QuantityKind } from './records';

export const UNIT_SYSTEMS = ['conventional', 'si'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

interface Units extends Record<UnitSystem, string> {
  /** One conventional unit, in each unit that laboratories report. */
  factors: Record<string, number>;
}

const GONADOTROPIN: Units = {
  conventional: 'mIU/mL',
  si: 'IU/L',
  factors: { 'mIU/mL': 1, 'IU/L': 1, 'U/L': 1, 'mU/mL': 1 },
};

const UNITS: Record<QuantityKind, Units> = {
  estradiol: {
    conventional: 'pg/mL',
    si: 'pmol/L',
    factors: { 'pg/mL': 1, 'ng/L': 1, 'pmol/L': 3.671, 'nmol/L': 0.003671 },
  },
  progesterone: {
    conventional: 'ng/mL',
    si: 'nmol/L',
    factors: { 'ng/mL': 1, 'mcg/L': 1, 'nmol/L': 3.18 },
  },
  lh: GONADOTROPIN,
  fsh: GONADOTROPIN,
  hcg: GONADOTROPIN,
  lining: { conventional: 'mm', si: 'mm', factors: { mm: 1, cm: 0.1 } },
};

export function unitOf(kind: QuantityKind, system: UnitSystem): string {
  return UNITS[kind][system];
}

export function unitsOf(kind: QuantityKind): string[] {
  return Object.keys(UNITS[kind].factors);
}

/** The unit as it is stored, whatever its case and spacing. Null if it does not measure this. */
export function knownUnit(kind: QuantityKind, written: string): string | null {
  const plain = written
    .toLowerCase()
    .replace(/[\s[\]]/g, '')
    .replace(/^[µμu]g/, 'mcg');
  return unitsOf(kind).find((unit) => unit.toLowerCase() === plain) ?? null;
}

/** In the system's unit. A converted value is rounded to four figures, which is all the factors hold. */
export function converted(quantity: Quantity, system: UnitSystem): Quantity {
  const { factors, [system]: unit } = UNITS[quantity.kind];
  const from = factors[quantity.unit];
  const to = factors[unit];
  if (!from || !to) throw new RangeError(`${quantity.kind} is not measured in ${quantity.unit}`);
  const value =
    from === to ? quantity.value : Number(((quantity.value * to) / from).toPrecision(4));
  return { ...quantity, value, unit };
}
