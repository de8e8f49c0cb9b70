import { amount, createMedication, dosing, drugFields } from '@ivf/contract/medications';
import { plainDate } from '@ivf/contract/values';
import { faultsOf } from '@ivf/domain/orders/faults';
import { DRAW_UNITS, type Order } from '@ivf/domain/orders/records';
import type { Dosing } from '@ivf/domain/orders/schedule';
import { isNear } from '@ivf/domain/plans/span';
import type { PlainDate } from '@ivf/domain/time/dates';
import { amountText, readAmount } from '@ivf/domain/typing/amounts';
import { readTimes } from '@ivf/domain/typing/times';
import { z } from 'zod';
import { read, typedNumber } from '../../ui/forms/typed';

export interface TypedDosing {
  dose: string;
  times: string;
  /** Blank for a time that takes `dose`. */
  doseAt: Record<string, string>;
}

/** `when` is a date in an order, and a number of days in a protocol. */
export type TypedStep = TypedDosing & { when: string };
export type TypedConcentration = Record<'dose' | 'draw' | 'drawUnit', string>;

/** What every kind of order says about the drug itself. */
export type TypedProduct = Record<
  'name' | 'rxcui' | 'dose' | 'unit' | 'route' | 'method' | 'instructions' | 'ifMissed',
  string
> & { concentration: TypedConcentration | null };

export type TypedDrug = TypedProduct &
  TypedDosing &
  Record<'windowMin' | 'everyDays', string> &
  Record<'critical' | 'callToday', boolean> & {
    repeats: 'daily' | 'interval' | 'once';
    steps: TypedStep[];
  };

export type TypedOrder = TypedDrug & { startDate: string; endDate: string; untilStopped: boolean };

export type OrderBody = z.output<typeof createMedication.body>;

const typedAmount = read(readAmount).pipe(amount);

export const typedDosing = z.object({
  dose: typedAmount,
  times: read(readTimes).pipe(dosing.shape.times),
  doseAt: z.record(z.string(), typedAmount),
});

export const typedProduct = drugFields
  .pick({
    name: true,
    rxcui: true,
    unit: true,
    route: true,
    method: true,
    instructions: true,
    ifMissed: true,
  })
  .extend({
    dose: typedAmount,
    concentration: z
      .object({
        dose: typedAmount,
        draw: typedAmount,
        drawUnit: z.enum(DRAW_UNITS, 'Choose what she measures'),
      })
      .nullable(),
  });

/** The editor's text as the API's fields, under the API's own rules. */
export const typedDrug = typedProduct.extend({
  ...typedDosing.shape,
  windowMin: typedNumber(drugFields.shape.windowMin),
  everyDays: typedNumber(drugFields.shape.everyDays.unwrap()),
  critical: z.boolean(),
  callToday: z.boolean(),
});

/** The times after the first, which may each have an amount of their own. */
export function laterTimes({ times }: TypedDosing): string[] {
  const reading = readTimes(times);
  return 'value' in reading ? reading.value.slice(1) : [];
}

function shownDosing<Typed extends TypedDosing>(typed: Typed): Typed {
  const shown = Object.entries(typed.doseAt).filter(
    ([time, dose]) => laterTimes(typed).includes(time) && dose.trim() !== '',
  );
  return { ...typed, doseAt: Object.fromEntries(shown) };
}

/** Only what the form shows counts: a field that a choice has hidden may still hold text. */
export function shownDrug(values: TypedDrug): object {
  const { repeats, everyDays, steps, method } = values;
  return {
    ...shownDosing(values),
    method: method || null,
    everyDays: repeats === 'interval' ? everyDays : '1',
    steps: repeats === 'once' ? [] : steps.map(shownDosing),
  };
}

const typedOrder = typedDrug
  .extend({
    startDate: plainDate,
    endDate: plainDate.nullable(),
    steps: z.array(
      typedDosing
        .extend({ when: plainDate })
        .transform(({ when, ...step }) => ({ ...step, from: when })),
    ),
  })
  .superRefine(
    (order, context) => {
      for (const { field, message } of faultsOf(order))
        context.addIssue({ code: 'custom', path: [field], message });
    },
    { when: ({ issues }) => issues.length === 0 },
  );

export type ParsedOrder = z.output<typeof typedOrder>;

function readOrder(values: TypedOrder): z.ZodSafeParseResult<ParsedOrder> {
  const { repeats, untilStopped, startDate, endDate } = values;
  const lastDay = untilStopped ? null : endDate;
  return typedOrder.safeParse({
    ...shownDrug(values),
    endDate: repeats === 'once' ? startDate : lastDay,
  });
}

export function parseOrder(values: TypedOrder): ParsedOrder {
  const { data, error } = readOrder(values);
  if (!data) throw error;
  return data;
}

/** The order as typed so far, once it is whole. A year that is still being typed is not previewed. */
export function previewOf(values: TypedOrder, today: PlainDate): ParsedOrder | null {
  const { data } = readOrder(values);
  const dates = data
    ? [data.startDate, data.endDate ?? today, ...data.steps.map(({ from }) => from)]
    : [];
  return data && dates.every((date) => isNear(date, today)) ? data : null;
}

export function dosingAsTyped({ dose, times, doseAt = {} }: Dosing): TypedDosing {
  return {
    dose: amountText(dose),
    times: times.join(', '),
    doseAt: Object.fromEntries(
      Object.entries(doseAt).map(([time, other]) => [time, amountText(other)]),
    ),
  };
}

type Known = Partial<Order & Dosing & { everyDays: number }>;

/** With nothing given, a blank form. */
export function productAsTyped(drug: Known = {}): TypedProduct {
  const { name = '', unit = '', route = 'injection', dose, concentration: ratio } = drug;
  return {
    name,
    unit,
    route,
    dose: dose === undefined ? '' : amountText(dose),
    rxcui: drug.rxcui ?? '',
    method: drug.method ?? '',
    instructions: drug.instructions ?? '',
    ifMissed: drug.ifMissed ?? '',
    concentration: ratio
      ? { ...ratio, dose: amountText(ratio.dose), draw: amountText(ratio.draw) }
      : null,
  };
}

export function drugAsTyped(drug: Known = {}, steps: TypedStep[] = []): TypedDrug {
  const { windowMin = 60, everyDays = 1, critical = false, callToday = false } = drug;
  const { dose, times = [], doseAt } = drug;
  return {
    ...dosingAsTyped({ dose: dose ?? 0, times, doseAt }),
    ...productAsTyped(drug),
    critical,
    callToday,
    steps,
    windowMin: String(windowMin),
    repeats: everyDays > 1 ? 'interval' : 'daily',
    everyDays: String(Math.max(everyDays, 2)),
  };
}
