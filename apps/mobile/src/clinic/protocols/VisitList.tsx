import { protocolVisit } from '@ivf/contract/protocols';
import { optionalText } from '@ivf/contract/values';
import type { Anchor } from '@ivf/domain/protocols/anchors';
import type { ProtocolVisit } from '@ivf/domain/protocols/records';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { EVENT_KIND_NAMES } from '../patient-detail/EventSheet';
import type { ListProps } from './DrugList';
import { ItemList, type ItemSheetProps } from './ItemList';
import { pointAsTyped, PointField, typedPoint } from './points';

const typedVisit = protocolVisit.extend({ on: typedPoint, preparation: optionalText(2000) });

function VisitSheet({
  item,
  anchors,
  onSave,
  onClose,
}: ItemSheetProps<ProtocolVisit> & { anchors: readonly Anchor[] }): ReactNode {
  const form = useForm(
    {
      kind: 'test',
      title: '',
      time: '',
      ...item,
      on: pointAsTyped(item?.on),
      preparation: item?.preparation ?? '',
    },
    (values) => onSave(typedVisit.parse(values)),
  );
  return (
    <FormSheet title={item?.title ?? 'Add visit'} form={form} submit="Keep visit" onClose={onClose}>
      <ChoiceField label="Kind" options={EVENT_KIND_NAMES} {...form.field('kind')} />
      <TextField label="Title" {...form.field('title')} />
      <PointField label="Day" anchors={anchors} {...form.field('on')} />
      <PickerField mode="time" label="Time" {...form.field('time')} />
      <TextField label="Preparation (optional)" {...form.field('preparation')} />
    </FormSheet>
  );
}

export function VisitList({ value, anchors, when, ...list }: ListProps<ProtocolVisit>): ReactNode {
  const formats = useFormats();
  return (
    <ItemList
      {...list}
      title="Tests and visits"
      noun="visit"
      items={value}
      describe={({ title, on, time, preparation }) => [
        title,
        `${when(on)}, ${formats.wallTime(time)}`,
        preparation,
      ]}
    >
      {(sheet) => <VisitSheet {...sheet} anchors={anchors} />}
    </ItemList>
  );
}
