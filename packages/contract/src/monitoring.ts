import {
  COMPARATORS,
  type Finding,
  FINDING_KINDS,
  FOLLICLE_KINDS,
  type Measurement,
  QUANTITY_KINDS,
} from '@ivf/domain/monitoring/records';
import { LARGEST_FOLLICLE_MM, MOST_FOLLICLES } from '@ivf/domain/monitoring/typing';
import { UNIT_SYSTEMS, unitsOf } from '@ivf/domain/monitoring/units';
import { CLINICIANS, STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { route } from './route';
import { id, idParams, instant, plainDate } from './values';

const quantity = z
  .object({
    kind: z.enum(QUANTITY_KINDS),
    value: z.number().min(0, 'Give zero or more').max(5_000_000, 'Give at most 5,000,000'),
    unit: z.string().max(20),
    comparator: z.enum(COMPARATORS).nullable().default(null),
  })
  .superRefine(({ kind, unit }, context) => {
    if (unitsOf(kind).includes(unit)) return;
    const message = `Give it in ${unitsOf(kind).join(' or ')}`;
    context.addIssue({ code: 'custom', path: ['unit'], message });
  });

const follicles = z.object({
  kind: z.enum(FOLLICLE_KINDS),
  sizes: z.array(z.number().positive().max(LARGEST_FOLLICLE_MM)).max(MOST_FOLLICLES),
});

export const finding = z.discriminatedUnion('kind', [
  quantity,
  follicles,
]) satisfies z.ZodType<Finding>;

/** One day's values. Each replaces any of its kind on that date. */
export const dayValues = z.object({
  date: plainDate,
  findings: z
    .array(finding)
    .max(FINDING_KINDS.length)
    .refine(
      (all) => new Set(all.map(({ kind }) => kind)).size === all.length,
      'A value is listed twice',
    ),
  /** Kinds whose value on that date was entered by mistake. */
  withdrawn: z.array(z.enum(FINDING_KINDS)).max(FINDING_KINDS.length).default([]),
});
export type DayValues = z.output<typeof dayValues>;

export const measurement = z.object({
  id,
  cycleId: id,
  date: plainDate,
  finding,
  recordedAt: instant,
  held: z.boolean(),
}) satisfies z.ZodType<Measurement>;

const monitoring = z.object({ labUnits: z.enum(UNIT_SYSTEMS), measurements: z.array(measurement) });
export type Monitoring = z.infer<typeof monitoring>;

export const getMonitoring = route({
  method: 'GET',
  path: '/cycles/:id/monitoring',
  summary: "A cycle's hormone levels and scan findings as they were given, and the clinic's units",
  who: STAFF,
  params: idParams,
  reply: monitoring,
  refreshOn: ['plan.changed', 'record.changed'],
});

export const recordMonitoring = route({
  method: 'POST',
  path: '/cycles/:id/monitoring',
  summary: "Record or correct one day's values. She gets no notice, and a pregnancy test is held",
  who: CLINICIANS,
  params: idParams,
  body: dayValues,
  reply: monitoring,
  repeatable: true,
});
