import type { Embryo } from './embryos';

type Expansion = '1' | '2' | '3' | '4' | '5' | '6';
type Letter = 'A' | 'B' | 'C' | 'D';

/** A blastocyst's grade on Gardner's scale, such as 4AB. An early one may have no letters. */
export interface GardnerGrade {
  expansion: Expansion;
  innerCells?: Letter;
  outerCells?: Letter;
}

const FIRST_BLASTOCYST_DAY = 5;

/** Null for a grade on another scale: a lone 2 on day 3 is no stage of a blastocyst. */
export function gardnerGrade({ grade, day }: Pick<Embryo, 'grade' | 'day'>): GardnerGrade | null {
  const parts = grade
    ?.toUpperCase()
    .replace(/[\s-]/g, '')
    .match(/^([1-6])(?:([A-D])([A-D]))?$/);
  if (!parts) return null;
  const [, expansion, innerCells, outerCells] = parts;
  const isBlastocyst = day === null ? innerCells !== undefined : day >= FIRST_BLASTOCYST_DAY;
  return isBlastocyst ? ({ expansion, innerCells, outerCells } as GardnerGrade) : null;
}
