import { fold } from '../fold';
import { addDays, type PlainDate } from '../time/dates';
import { toInstant } from '../time/instants';
import type { Reading } from '../typing/reading';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));

const TIME_OF_DAY = /[t ,]+\d{1,2}:\d\d.*$/;
const FILLERS = /(?<=\d)(st|nd|rd|th)\b|\b(de|of)\b/g;
/** A spreadsheet counts days from here, and shows the count when a cell loses its format. */
const SERIAL_ZERO = '1899-12-30';

/** A two-digit year is the latest that is not ahead. */
function dateFrom(parts: (string | undefined)[], today: PlainDate): PlainDate | null {
  const [year = '', month = '', day = ''] = parts;
  const rest = `-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const years = year.length === 2 ? [`20${year}`, `19${year}`] : [year];
  const date = years.map((one) => one + rest).find((one) => one <= today);
  if (!date || !/^(19|2\d)\d\d-\d\d-\d\d$/.test(date) || Number.isNaN(Date.parse(date)))
    return null;
  return toInstant(date).startsWith(date) ? date : null;
}

/** The date, today or earlier, that a cell gives under each order. */
function readingsOf(cell: string, today: PlainDate): Record<DateOrder, PlainDate | null> {
  const either = (...parts: (string | undefined)[]): Record<DateOrder, PlainDate | null> => {
    const date = dateFrom(parts, today);
    return { dayFirst: date, monthFirst: date };
  };
  const text = fold(cell).replace(TIME_OF_DAY, '').replace(FILLERS, '');
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return either(...addDays(SERIAL_ZERO, parseInt(text)).split('-'));
  }
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  const parts = compact?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return either();

  const name = parts.find((part) => /^[a-z]{3}/.test(part));
  const [first = '', second, third] = parts.filter((part) => part !== name);
  if (name) {
    const month = String(MONTHS.findIndex((all) => all.some((one) => one.startsWith(name))) + 1);
    return first.length === 4 ? either(first, month, second) : either(second, month, first);
  }
  if (first.length === 4) return either(first, second, third);
  return {
    dayFirst: dateFrom([third, second, first], today),
    monthFirst: dateFrom([third, first, second], today),
  };
}

export interface DateColumn {
  /** Null where no cell depends on it, or where it has to be asked. */
  order: DateOrder | null;
  /** The first cell that cannot be read until the order is given. */
  unsettled: string | null;
  /** Gives null for a cell that waits on the order. */
  read: (cell: string) => Reading<PlainDate | null>;
}

/** The order of day and month is the one that the whole column fits. It is never guessed. */
export function dateColumnOf(cells: string[], today: PlainDate, chosen?: DateOrder): DateColumn {
  const all = cells.map((cell) => ({ cell, ...readingsOf(cell, today) }));
  const telling = all.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const fitting = DATE_ORDERS.filter((one) => telling.every((readings) => readings[one]));
  const order = chosen ?? (fitting.length === 1 ? fitting[0] : null) ?? null;
  return {
    order,
    unsettled: order ? null : (telling[0]?.cell ?? null),
    read(cell) {
      const readings = readingsOf(cell, today);
      const { dayFirst, monthFirst } = readings;
      if (!dayFirst && !monthFirst)
        return { problem: `“${cell}” is not a date, or is in the future.` };
      if (!order) return { value: dayFirst === monthFirst ? dayFirst : null };
      const first = order === 'dayFirst' ? 'day' : 'month';
      const value = readings[order];
      return value ? { value } : { problem: `“${cell}” cannot be read with the ${first} first.` };
    },
  };
}
