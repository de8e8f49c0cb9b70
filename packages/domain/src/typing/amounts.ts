import type { Reading } from './reading';

/** `1.500` and `10,000` are a decimal in one country and thousands in the next. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function numberIn(text: string): number | null {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : null;
}

export function isAmbiguous(number: string): boolean {
  return AMBIGUOUS.test(number);
}

export function readAmount(typed: string): Reading<number> {
  const text = typed.normalize('NFKC').trim();
  if (AMBIGUOUS.test(text)) {
    const large = text.replace(/\D/, '');
    const small = amountText(Number(text.replace(',', '.')));
    return { problem: `${text} could mean ${large} or ${small}. Type the one that you mean.` };
  }
  const value = numberIn(text);
  if (value === null) return { problem: 'Give a number alone, such as 150 or 37.5' };
  return value > 0 ? { value } : { problem: 'Give an amount above zero' };
}

/** An amount as a field holds it: never grouped, and read back as the same number. */
export function amountText(dose: number): string {
  const text = String(dose);
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** With a leading zero, no trailing zero, thousands grouped, and a space before the unit. */
export function formatAmount(dose: number, unit: string, locale = 'en'): string {
  return `${dose.toLocaleString(locale, { maximumFractionDigits: 4 })} ${unit}`;
}
