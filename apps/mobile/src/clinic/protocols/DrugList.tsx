import { protocolDrug } from '@ivf/contract/protocols';
import { drawFor } from '@ivf/domain/orders/draw';
import type { Anchor, Point } from '@ivf/domain/protocols/anchors';
import type { ProtocolDrug } from '@ivf/domain/protocols/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useFormats } from '../../ui/formats';
import { CheckField } from '../../ui/forms/fields';
import { typedNumber } from '../../ui/forms/typed';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { useDrawText } from '../../ui/useDrawText';
import { dosingText, smallPrint } from '../editor/describe';
import { StepFields, TimesFields, WatchFields } from '../editor/DosingFields';
import { AdviceFields, ProductFields } from '../editor/ProductFields';
import {
  dosingAsTyped,
  drugAsTyped,
  shownDrug,
  typedDosing,
  typedDrug,
} from '../editor/typed-order';
import { ItemList, type ItemSheetProps } from './ItemList';
import { pointAsTyped, PointField, typedPoint } from './points';

/** What each list of a template is given. */
export interface ListProps<Item> {
  value: Item[];
  onChange?: (items: Item[]) => void;
  error?: string;
  anchors: readonly Anchor[];
  /** A protocol names a day by its anchor, and a preview by its date. */
  when: (point: Point) => string;
}

const afterDays = typedNumber(protocolDrug.shape.steps.unwrap().element.shape.afterDays);
const typedProtocolDrug = typedDrug.extend({
  start: typedPoint,
  end: typedPoint.nullable(),
  steps: z.array(
    typedDosing
      .extend({ when: afterDays })
      .transform(({ when, ...step }) => ({ ...step, afterDays: when })),
  ),
});

function DrugSheet({
  item,
  anchors,
  onSave,
  onClose,
}: ItemSheetProps<ProtocolDrug> & { anchors: readonly Anchor[] }): ReactNode {
  const steps = item?.steps?.map((step) => ({
    ...dosingAsTyped(step),
    when: String(step.afterDays),
  }));
  const form = useForm(
    {
      ...drugAsTyped(item, steps),
      start: pointAsTyped(item?.start),
      end: pointAsTyped(item?.end ?? item?.start),
      untilStopped: !item?.end,
    },
    (values) => {
      const lastDay = values.untilStopped ? null : values.end;
      const end = values.repeats === 'once' ? values.start : lastDay;
      onSave(typedProtocolDrug.parse({ ...shownDrug(values), end }));
    },
  );
  const { repeats, untilStopped } = form.values;
  return (
    <FormSheet title={item?.name ?? 'Add drug'} form={form} submit="Keep drug" onClose={onClose}>
      <ProductFields {...form} />
      <TimesFields {...form} />
      <PointField label="First day" anchors={anchors} {...form.field('start')} />
      {repeats !== 'once' && (
        <CheckField label="Until told to stop" {...form.field('untilStopped')} />
      )}
      {repeats !== 'once' && !untilStopped && (
        <PointField label="Last day" anchors={anchors} {...form.field('end')} />
      )}
      <StepFields {...form} dated={false} />
      <WatchFields {...form} onCritical={() => form.field('untilStopped').onChange(false)} />
      <AdviceFields {...form} />
    </FormSheet>
  );
}

export function DrugList({ value, anchors, when, ...list }: ListProps<ProtocolDrug>): ReactNode {
  const formats = useFormats();
  const drawText = useDrawText();
  return (
    <ItemList
      {...list}
      title="Drugs"
      noun="drug"
      items={value}
      describe={({ start, end, steps = [], ...drug }) => [
        drug.name,
        [
          dosingText(drug, drug.unit, formats),
          drawText(drawFor(drug.dose, drug.concentration ?? null)),
        ]
          .filter(Boolean)
          .join(' · '),
        ...steps.map(
          (step) => `After ${step.afterDays} days: ${dosingText(step, drug.unit, formats)}`,
        ),
        `${when(start)} → ${end ? when(end) : 'until stopped'}`,
        // Whoever approves a protocol reads all of it.
        ...(list.onChange ? [] : smallPrint(drug)),
      ]}
    >
      {(sheet) => <DrugSheet {...sheet} anchors={anchors} />}
    </ItemList>
  );
}
