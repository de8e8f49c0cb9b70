import { toInstant } from '@ivf/domain/time/instants';
import { canonicalZone, isZone } from '@ivf/domain/time/zones';
import { z } from 'zod';

export const id = z.uuid('Give a valid id');
export const idParams = z.object({ id });

/** Chosen by the sender, so that a write that is sent twice is stored once. */
export const clientId = z.guid('Give a UUID').toLowerCase();

const inRange = (value: string): boolean => value >= '1900' && value < '2200';
const OUT_OF_RANGE = 'Give a year between 1900 and 2199';

export const plainDate = z.iso.date('Give a date such as 2027-03-14').refine(inRange, OUT_OF_RANGE);

export const wallTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time such as 08:00');

/** Any offset is read; what comes out is UTC. */
export const instant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Give a time with its offset, such as 2027-03-14T08:00:00-04:00',
  })
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : toInstant(value)))
  .refine(inRange, { error: OUT_OF_RANGE, when: ({ issues }) => issues.length === 0 });

export const zone = z
  .string()
  .trim()
  .refine(isZone, { error: 'Give a time zone such as America/New_York', abort: true })
  .overwrite(canonicalZone);

/** Text that a person typed, which may be empty. Postgres can store no NUL and no lone surrogate. */
export function freeText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, `Use at most ${String(max)} characters`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'Holds a character that cannot be stored');
}

export function text(max: number): z.ZodString {
  return freeText(max).min(1, 'This is required');
}

/** Left out, null and blank all mean that there is none. */
export function optionalText(
  max: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return freeText(max)
    .nullish()
    .transform((value) => (value === '' ? null : (value ?? null)));
}
