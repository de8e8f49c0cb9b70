import type { PlainDate } from '../time/dates';
import { type Finding, type FindingKind, isFollicleKind, type Measurement } from './records';
import { converted, unitOf, type UnitSystem } from './units';

export function unitFor(kind: FindingKind, system: UnitSystem): string {
  return isFollicleKind(kind) ? 'mm' : unitOf(kind, system);
}

/** The findings of one kind, by day, in the clinic's units. */
export function seriesOf(
  { measurements, labUnits }: { measurements: readonly Measurement[]; labUnits: UnitSystem },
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
