import { countStock } from '@ivf/contract/at-home';
import type { Stock } from '@ivf/domain/supplies/records';
import { readAmount } from '@ivf/domain/typing/amounts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useConnection } from '../../data/session';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { read } from '../../ui/forms/typed';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { useWording } from '../../ui/language';
import { Text } from '../../ui/Text';
import { patientWording } from '../wording';
import { supplyWording } from './wording';

const NOTHING = /^\s*0*\s*$/;
const quantity = read((typed) => (NOTHING.test(typed) ? { value: 0 } : readAmount(typed))).pipe(
  z.number(),
);

const typedStock = z
  .object({ packs: quantity, each: quantity, opened: quantity })
  .refine(({ packs, each }) => packs === 0 || each > 0, {
    path: ['each'],
    error: 'This is required',
  })
  .refine(({ packs, each, opened }) => each === 0 || packs + opened > 0, {
    path: ['packs'],
    error: 'This is required',
  })
  .transform(({ packs, each, opened }) => Number((packs * each + opened).toFixed(4)));

interface Props {
  drug: Pick<Stock, 'name' | 'unit'>;
  counted: boolean;
  onClose: () => void;
}

export function StockSheet({ drug: { name, unit }, counted, onClose }: Props): ReactNode {
  const words = useWording(supplyWording);
  const { save } = useWording(patientWording);
  const formats = useFormats();
  const { write, device } = useConnection();
  const store = (amount: number | null): Promise<void> =>
    write('stock', {
      body: countStock.body.parse({ name, unit, amount, countedAt: device.now() }),
    }).then(onClose);
  const form = useForm({ packs: '', each: '', opened: '' }, (values) =>
    store(typedStock.parse(values)),
  );
  const total = typedStock.safeParse(form.values).data;
  return (
    <FormSheet title={name} form={form} submit={save} onClose={onClose}>
      <TextField label={words.packs} inputMode="numeric" autoFocus {...form.field('packs')} />
      <TextField label={words.each(unit)} inputMode="decimal" {...form.field('each')} />
      <TextField label={words.opened(unit)} inputMode="decimal" {...form.field('opened')} />
      {total !== undefined && (
        <Text strong>{words.total(formats.amount({ dose: total, unit }))}</Text>
      )}
      {counted && <Button kind="quiet" label={words.stopCounting} onPress={() => store(null)} />}
    </FormSheet>
  );
}
