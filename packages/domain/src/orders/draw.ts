import type { Concentration, DrawUnit } from './records';

/** What to draw or dial for one dose. Both are null where the order does not say. */
export interface Draw {
  draw: number | null;
  drawUnit: DrawUnit | null;
}

export function drawFor(dose: number, concentration: Concentration | null): Draw {
  if (!concentration) return { draw: null, drawUnit: null };
  const draw = (dose * concentration.draw) / concentration.dose;
  return { draw: Number(draw.toPrecision(4)), drawUnit: concentration.drawUnit };
}
