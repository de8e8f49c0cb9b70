import { type DayValues, dayValues, type Monitoring } from '@ivf/contract/monitoring';
import {
  type Finding,
  FINDING_KINDS,
  FINDING_NAMES,
  type FindingKind,
  isFollicleKind,
} from '@ivf/domain/monitoring/records';
import { seriesOf } from '@ivf/domain/monitoring/series';
import { findingText, readFollicles, readQuantity } from '@ivf/domain/monitoring/typing';
import { unitOf, type UnitSystem } from '@ivf/domain/monitoring/units';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Reading } from '@ivf/domain/typing/reading';
import { z } from 'zod';
import { read } from '../../ui/forms/typed';

export type TypedValues = Record<FindingKind, string>;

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

/** The values that a colleague or the laboratory has entered since the form opened, and that it would replace. */
export function overwrittenValues(
  typed: TypedValues,
  shown: TypedValues,
  stored: TypedValues,
): string[] {
  return FINDING_KINDS.filter(
    (kind) =>
      stored[kind] !== shown[kind] && ![shown[kind], stored[kind]].includes(typed[kind].trim()),
  ).map(
    (kind) =>
      `${FINDING_NAMES[kind]} has since been entered as ${stored[kind] || 'blank'}. This replaces it with ${typed[kind] || 'a blank'}.`,
  );
}
