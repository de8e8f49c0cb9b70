import { createMedication } from '@ivf/contract/medications';
import { isNear } from '@ivf/domain/plans/span';
import type { PlainDate } from '@ivf/domain/time/dates';
import { readAmount } from '@ivf/domain/typing/amounts';
import type { Reading } from '@ivf/domain/typing/reading';
import { readTimes } from '@ivf/domain/typing/times';
import { z } from 'zod';

export type TypedOrder = Record<
  | 'name'
  | 'rxcui'
  | 'dose'
  | 'unit'
  | 'route'
  | 'times'
  | 'windowMin'
  | 'startDate'
  | 'endDate'
  | 'instructions',
  string
> &
  Record<'untilStopped' | 'critical' | 'callToday', boolean>;

export type OrderBody = z.output<typeof createMedication.body>;

function read<Value>(reader: (typed: string) => Reading<Value>): z.ZodType<Value | null, string> {
  return z.string().transform((typed, context) => {
    const reading = reader(typed);
    if ('value' in reading) return reading.value;
    context.addIssue(reading.problem);
    return null;
  });
}

const { shape } = createMedication.body;

/** The editor's text as the API's order, under the API's own rules. */
export const typedOrder = createMedication.body.extend({
  dose: read(readAmount).pipe(shape.dose),
  times: read(readTimes).pipe(shape.times),
  windowMin: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed) : NaN))
    .pipe(shape.windowMin),
});

export function withEnd(values: TypedOrder): object {
  return { ...values, endDate: values.untilStopped ? null : values.endDate };
}

/** The order as typed so far, once it is whole. A year that is still being typed is not previewed. */
export function previewOf(values: TypedOrder, today: PlainDate): OrderBody | null {
  const { data } = typedOrder.safeParse(withEnd(values));
  return data && isNear(data.startDate, today) && isNear(data.endDate ?? today, today)
    ? data
    : null;
}
