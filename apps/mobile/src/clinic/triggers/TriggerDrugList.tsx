import { triggerDrug } from '@ivf/contract/triggers';
import { drawFor } from '@ivf/domain/orders/draw';
import { orderWording } from '@ivf/domain/orders/wording';
import type { TriggerDrug } from '@ivf/domain/triggers/records';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { typedNumber } from '../../ui/forms/typed';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { useDrawText } from '../../ui/useDrawText';
import { adviceLines } from '../editor/describe';
import { AdviceFields, ProductFields } from '../editor/ProductFields';
import { productAsTyped, typedProduct } from '../editor/typed-order';
import { ItemList, type ItemSheetProps } from '../protocols/ItemList';

const typedTriggerDrug = typedProduct.omit({ route: true }).extend({
  repeatAfterHours: typedNumber(triggerDrug.shape.repeatAfterHours.unwrap().unwrap()).nullable(),
});

function TriggerDrugSheet({ item, onSave, onClose }: ItemSheetProps<TriggerDrug>): ReactNode {
  const form = useForm(
    { ...productAsTyped(item), repeatAfterHours: String(item?.repeatAfterHours ?? '') },
    (values) => {
      const optional = {
        method: values.method || null,
        repeatAfterHours: values.repeatAfterHours.trim() || null,
      };
      onSave(typedTriggerDrug.parse({ ...values, ...optional }));
    },
  );
  return (
    <FormSheet
      title={item?.name ?? 'Add trigger drug'}
      form={form}
      submit="Keep drug"
      onClose={onClose}
    >
      <ProductFields {...form} injected />
      <TextField
        label="Repeat after hours (optional)"
        hint="The same dose again, as a second critical dose."
        inputMode="decimal"
        {...form.field('repeatAfterHours')}
      />
      <AdviceFields {...form} />
    </FormSheet>
  );
}

interface Props {
  value: TriggerDrug[];
  onChange?: (drugs: TriggerDrug[]) => void;
  error?: string;
}

export function TriggerDrugList({ value, ...list }: Props): ReactNode {
  const formats = useFormats();
  const drawText = useDrawText();
  const about = ({
    method,
    concentration = null,
    repeatAfterHours,
    ...drug
  }: TriggerDrug): unknown[] => [
    formats.amount(drug),
    drawText(drawFor(drug.dose, concentration)),
    method && orderWording.en.methods[method],
    repeatAfterHours && `again after ${repeatAfterHours} h`,
  ];
  return (
    <ItemList
      {...list}
      title="Trigger drugs"
      noun="trigger drug"
      items={value}
      describe={(drug) => [
        drug.name,
        about(drug).filter(Boolean).join(' · '),
        ...adviceLines(drug),
      ]}
    >
      {(sheet) => <TriggerDrugSheet {...sheet} />}
    </ItemList>
  );
}
