import type { Reading } from '@ivf/domain/typing/reading';
import { z } from 'zod';

/** A field whose text one of the domain's readers makes sense of. */
export function read<Value>(
  reader: (typed: string) => Reading<Value>,
): z.ZodType<Value | null, string> {
  return z.string().transform((typed, context) => {
    const reading = reader(typed);
    if ('value' in reading) return reading.value;
    context.addIssue(reading.problem);
    return null;
  });
}

/** A number that is no amount of a drug, such as days or hours. */
export function typedNumber(rule: z.ZodNumber): z.ZodType<number, string> {
  const asNumber = (typed: string): number =>
    typed.trim() ? Number(typed.replace(',', '.').replace('−', '-')) : NaN;
  return z.string().transform(asNumber).pipe(rule);
}
