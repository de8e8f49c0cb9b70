import {
  type Anchor,
  type AnchorRule,
  ANCHORS,
  SET_BY_TRIGGER,
} from '@ivf/domain/protocols/anchors';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CheckField, ChoiceField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import type { ListProps } from './DrugList';
import { ItemList, type ItemSheetProps } from './ItemList';
import {
  ANCHOR_NAMES,
  anchorOptions,
  pointAsTyped,
  PointField,
  pointText,
  typedPoint,
} from './points';

const typedRule = z.object({
  anchor: z.enum(ANCHORS, 'Choose one'),
  after: typedPoint,
  estimated: z.boolean(),
});

function AnchorSheet({
  item,
  anchors,
  onSave,
  onClose,
}: ItemSheetProps<AnchorRule> & { anchors: readonly Anchor[] }): ReactNode {
  const form = useForm(
    { anchor: '', estimated: true, ...item, after: pointAsTyped(item?.after) },
    (values) => onSave(typedRule.parse(values)),
  );
  const earlier = item ? anchors.slice(0, anchors.indexOf(item.anchor)) : anchors;
  const free = ANCHORS.filter((one) => one === item?.anchor || !anchors.includes(one));
  return (
    <FormSheet title="Key day" form={form} submit="Keep key day" onClose={onClose}>
      <ChoiceField label="Which day" options={anchorOptions(free)} {...form.field('anchor')} />
      <PointField label="Usually" anchors={earlier} {...form.field('after')} />
      {!SET_BY_TRIGGER.some((one) => one === form.values.anchor) && (
        <CheckField
          label="An estimate until staff set it; drugs that start with it wait"
          {...form.field('estimated')}
        />
      )}
    </FormSheet>
  );
}

function certaintyOf({ anchor, estimated }: AnchorRule): string | null {
  if (SET_BY_TRIGGER.includes(anchor)) return 'An estimate until the trigger is ordered';
  return estimated ? 'An estimate until staff set it' : null;
}

export function AnchorList({
  value,
  anchors,
  ...list
}: Omit<ListProps<AnchorRule>, 'when'>): ReactNode {
  return (
    <ItemList
      {...list}
      title="Key days"
      noun="key day"
      items={value}
      describe={(rule) => [ANCHOR_NAMES[rule.anchor], pointText(rule.after), certaintyOf(rule)]}
    >
      {(sheet) => <AnchorSheet {...sheet} anchors={anchors} />}
    </ItemList>
  );
}
