import { fold } from '../fold';
import { DEPOT, ingredientOf } from '../formulary/ingredients';
import type { PlainDate } from '../time/dates';
import { formatAmount } from '../typing/amounts';
import type { Medication, Order } from './records';
import { regimenOf, segmentsFrom } from './schedule';

export type Proposed = Pick<Order, 'name' | 'rxcui' | 'unit' | 'schedule'>;

const FACTOR = 10;
const IN_MG: Record<string, number> = { mcg: 0.001, mg: 1, g: 1000 };

/** Null where the two units do not convert. */
function converted(dose: number, from: string, to: string): number | null {
  const [one, other] = [from, to].map((unit) => fold(unit).replace(/^(units?|u)$/, 'iu'));
  if (one === other) return dose;
  const size = IN_MG[one ?? ''];
  const otherSize = IN_MG[other ?? ''];
  return size && otherSize ? (dose * size) / otherSize : null;
}

/** Outside the range, and at least ten times off some amount in it. */
function isFarOff(dose: number | null, low: number, high: number): boolean {
  if (dose === null) return false;
  const atLeastTenfold = (ratio: number): boolean => Number(ratio.toPrecision(6)) >= FACTOR;
  return (dose > high && atLeastTenfold(dose / low)) || (dose < low && atLeastTenfold(high / dose));
}

function isSameDrug(one: Proposed, other: Proposed): boolean {
  const ingredient = ingredientOf(one);
  return ingredient ? ingredient === ingredientOf(other) : fold(one.name) === fold(other.name);
}

function amountsFrom({ schedule }: Proposed, date: PlainDate): number[] {
  const amounts = segmentsFrom(schedule, date).flatMap((segment) => segment.amounts);
  return [...new Set(amounts.map(({ dose }) => dose))];
}

function overlap(one: Proposed, other: Proposed, today: PlainDate): boolean {
  const spans = [one, other].map(({ schedule }) => regimenOf(schedule));
  const starts = [today, ...spans.map(({ startDate }) => startDate)];
  return spans.every(({ endDate }) => endDate === null || starts.every((day) => day <= endDate));
}

function amountCautions(order: Proposed, last: Medication | undefined, today: PlainDate): string[] {
  const usual = ingredientOf(order)?.usual;
  const before = last ? amountsFrom(last, today) : [];
  return amountsFrom(order, today).flatMap((dose) => {
    const amount = `${order.name} ${formatAmount(dose, order.unit)}`;
    const asBefore = last ? converted(dose, order.unit, last.unit) : null;
    if (last && before[0] && isFarOff(asBefore, before[0], before[0])) {
      const ratio = (asBefore ?? 0) > before[0] ? 'at least ten times' : 'a tenth or less of';
      return `${amount} is ${ratio} her last amount, ${formatAmount(before[0], last.unit)}.`;
    }
    if (!usual || !isFarOff(converted(dose, order.unit, usual.unit), usual.low, usual.high))
      return [];
    const range = [...new Set([usual.low, usual.high])].map((one) => formatAmount(one, usual.unit));
    return `${amount} may be ten times off: the usual amount is ${range.join(' to ')}.`;
  });
}

/**
 * What staff must confirm before this order is saved. `hers` are all her medications; `replaces`
 * is the one that is being edited, if any.
 */
export function cautionsOf(
  order: Proposed,
  hers: readonly Medication[],
  today: PlainDate,
  replaces?: Medication,
): string[] {
  const same = hers
    .filter((other) => other.id !== replaces?.id && isSameDrug(order, other))
    .sort((one, other) =>
      regimenOf(one.schedule).startDate.localeCompare(regimenOf(other.schedule).startDate),
    );
  const unchanged = replaces !== undefined && isSameDrug(order, replaces);
  const doubled = same.filter((other) => other.status === 'active' && overlap(order, other, today));
  const isDepot = ingredientOf(order)?.pattern === DEPOT;
  return [
    ...amountCautions(order, unchanged ? replaces : same.at(-1), today),
    ...(isDepot && !unchanged
      ? [
          `${order.name} is a depot: one injection acts for a month or more. It is not the daily vial.`,
        ]
      : []),
    ...doubled.map(({ name }) => `She already has an order for ${name} on these days.`),
  ];
}
