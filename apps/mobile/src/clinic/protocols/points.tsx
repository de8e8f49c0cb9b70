import { anchor, point } from '@ivf/contract/anchors';
import type { Anchor, Point } from '@ivf/domain/protocols/anchors';
import { phaseWording } from '@ivf/domain/protocols/phases';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { typedNumber } from '../../ui/forms/typed';
import type { Bound } from '../../ui/forms/useForm';

export const ANCHOR_NAMES = phaseWording.en.anchors;

export function anchorOptions(anchors: readonly Anchor[]): Record<string, string> {
  return Object.fromEntries(anchors.map((one) => [one, ANCHOR_NAMES[one]]));
}

/** "Stimulation day 6", "2 days before trigger" */
export function pointText({ anchor: from, days }: Point): string {
  const name = ANCHOR_NAMES[from];
  if (name.endsWith('day 1') && days >= 0) return name.replace('1', String(days + 1));
  if (days === 0) return name;
  const count = Math.abs(days) === 1 ? '1 day' : `${Math.abs(days)} days`;
  return `${count} ${days < 0 ? 'before' : 'after'} ${name.replace(/^[A-Z](?![A-Z])/, (first) => first.toLowerCase())}`;
}

export type TypedPoint = Record<'anchor' | 'days', string>;
export const typedPoint = z.object({ anchor, days: typedNumber(point.shape.days) });

export function pointAsTyped(
  { anchor: from, days }: Point = { anchor: 'start', days: 0 },
): TypedPoint {
  return { anchor: from, days: String(days) };
}

export function PointField({
  label,
  anchors,
  value,
  onChange,
  error,
}: Bound<TypedPoint> & { label: string; anchors: readonly Anchor[] }): ReactNode {
  const { data } = typedPoint.safeParse(value);
  return (
    <>
      <ChoiceField
        label={`${label}: counted from`}
        options={anchorOptions(anchors)}
        value={value.anchor}
        onChange={(from) => onChange({ ...value, anchor: from })}
      />
      <TextField
        label={`${label}: days after`}
        hint={data ? pointText(data) : '0 is that day itself, and -1 the day before.'}
        error={error}
        value={value.days}
        onChange={(days) => onChange({ ...value, days })}
      />
    </>
  );
}
