import { type DayValues, dayValues, type Monitoring } from '@ivf/contract/monitoring';
import {
  type Finding,
  type FindingKind,
  FINDING_KINDS,
  isFollicleKind,
} from '@ivf/domain/monitoring/records';
import { findingText, readFollicles, readQuantity } from '@ivf/domain/monitoring/typing';
import { converted, unitOf, type UnitSystem } from '@ivf/domain/monitoring/units';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Reading } from '@ivf/domain/typing/reading';
import { z } from 'zod';
import { read } from '../editor/typed-order';

export type TypedValues = Record<FindingKind, string>;

export function unitFor(kind: FindingKind, system: UnitSystem): string {
  return isFollicleKind(kind) ? 'mm' : unitOf(kind, system);
}

/** The findings of one kind, by day, in the clinic's units. */
export function seriesOf(
  { measurements, labUnits }: Monitoring,
  kind: FindingKind,
): Map<PlainDate, Finding> {
  return new Map(
    measurements
      .filter(({ finding }) => finding.kind === kind)
      .map(({ date, finding }) => [
        date,
        'sizes' in finding ? finding : converted(finding, labUnits),
      ]),
  );
}

export function typedValues(monitoring: Monitoring, date: PlainDate): TypedValues {
  const texts = FINDING_KINDS.map((kind) => {
    const found = seriesOf(monitoring, kind).get(date);
    return [kind, found ? findingText(found) : ''];
  });
  return Object.fromEntries(texts) as TypedValues;
}

function readFinding(kind: FindingKind, typed: string, system: UnitSystem): Reading<Finding> {
  if (!isFollicleKind(kind)) return readQuantity(kind, typed, unitOf(kind, system));
  const sizes = readFollicles(typed);
  return 'value' in sizes ? { value: { kind, sizes: sizes.value } } : sizes;
}

/** Only what she changed, so that a value which was given in another unit is not rewritten. */
export function changedValues(
  typed: TypedValues,
  shown: TypedValues,
  date: PlainDate,
  system: UnitSystem,
): DayValues {
  const changed = FINDING_KINDS.filter((kind) => typed[kind].trim() !== shown[kind]);
  const given = changed.filter((kind) => typed[kind].trim() !== '');
  const fields = given.map(
    (kind) => [kind, read((text) => readFinding(kind, text, system))] as const,
  );
  return dayValues.parse({
    date,
    findings: Object.values(z.object(Object.fromEntries(fields)).parse(typed)),
    withdrawn: changed.filter((kind) => !given.includes(kind)),
  });
}
