import { amountText, readAmount } from '../typing/amounts';
import type { Reading } from '../typing/reading';
import { COMPARATORS, type Finding, type Quantity, type QuantityKind } from './records';
import { knownUnit, unitsOf } from './units';

export const LARGEST_FOLLICLE_MM = 80;
export const MOST_FOLLICLES = 80;
const THICKEST_LINING: Record<string, number> = { mm: 50, cm: 5 };

const QUANTITY = /^([<>]?)\s*([\d.,' ]*\d[.,]?)\s*(\D*)$/;
const ZERO = /^0*[.,]?0+$/;
const FOLLICLE = /^(\d+(?:\.\d)?)(?:x([1-9]\d?))?$/;

/** Reads `850`, `<5`, `1,2` or `3120 pmol/L`. A number alone is in `usualUnit`. */
export function readQuantity(
  kind: QuantityKind,
  typed: string,
  usualUnit: string,
): Reading<Quantity> {
  const [, sign, number, written] = QUANTITY.exec(typed.normalize('NFKC').trim()) ?? [];
  if (!number) return { problem: 'Give a number, such as 850 or <5' };
  const unit = knownUnit(kind, written === undefined || written === '' ? usualUnit : written);
  if (!unit) return { problem: `Give it in ${unitsOf(kind).join(' or ')}` };
  const amount = ZERO.test(number) ? { value: 0 } : readAmount(number);
  if ('problem' in amount) return amount;
  if (amount.value > (THICKEST_LINING[unit] ?? Infinity))
    return {
      problem: `No lining is ${amountText(amount.value)} ${unit} thick. Is a decimal point missing?`,
    };
  const comparator = COMPARATORS.find((one) => one === sign) ?? null;
  return { value: { kind, value: amount.value, unit, comparator } };
}

/** Reads sizes in mm such as `18, 16.5 12x3`, largest first. `0` or `none` is an ovary with none. */
export function readFollicles(typed: string): Reading<number[]> {
  const text = typed.normalize('NFKC').toLowerCase().replaceAll('mm', ' ').trim();
  if (text === '0' || text === 'none') return { value: [] };
  // "16,5" is one follicle in much of the world, and two in the rest.
  const [unclear] = /\d+,\d(?!\d)/.exec(text) ?? [];
  if (unclear) {
    const one = unclear.replace(',', '.');
    const two = unclear.replace(',', ', ');
    return { problem: `${unclear} could mean ${one} or ${two}. Type the one that you mean.` };
  }

  const sizes: number[] = [];
  for (const word of text.replace(/\s*[x×*]\s*/g, 'x').match(/[^\s,;]+/g) ?? ['']) {
    const [, size = '0', count = '1'] = FOLLICLE.exec(word) ?? [];
    if (Number(size) === 0 || Number(size) > LARGEST_FOLLICLE_MM) {
      return { problem: `“${word}” is not a size in mm. Write them like 18 16.5 12x3.` };
    }
    // Sonographers also write a follicle's two diameters this way.
    if (Number(count) > 9)
      return { problem: `“${word}” is unclear. Give one size for each follicle.` };
    sizes.push(...Array<number>(Number(count)).fill(Number(size)));
  }
  if (sizes.length > MOST_FOLLICLES) return { problem: `Give at most ${MOST_FOLLICLES} follicles` };
  return { value: sizes.sort((one, other) => other - one) };
}

/** A finding as a field holds it, without its unit. It reads back as the same finding. */
export function findingText(finding: Finding): string {
  if ('sizes' in finding) return finding.sizes.join(', ') || 'none';
  return `${finding.comparator ?? ''}${amountText(finding.value)}`;
}
