import { plainDate, text, wallTime } from '@ivf/contract/values';
import { toInstant } from '@ivf/domain/time/instants';
import { instantAt, wallClock } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Logging } from '../data/log-body';
import { useNow } from '../data/useNow';
import { useFormats } from '../ui/formats';
import { TextField } from '../ui/forms/fields';
import { PickerField } from '../ui/forms/PickerField';
import { FormSheet, useForm } from '../ui/forms/useForm';
import { useWording } from '../ui/language';
import type { Confirm } from '../ui/useConfirm';
import { patientWording } from './wording';

interface Props {
  log: (logging: Logging, ask: Confirm) => Promise<void>;
  onClose: () => void;
}

export function SkipSheet({ log, onClose }: Props): ReactNode {
  const words = useWording(patientWording);
  const form = useForm({ skipReason: '' }, (values, ask) =>
    log({ state: 'skipped', ...z.object({ skipReason: text(500) }).parse(values) }, ask),
  );
  return (
    <FormSheet title={words.skip} form={form} submit={words.save} onClose={onClose}>
      <TextField label={words.reason} autoFocus {...form.field('skipReason')} />
    </FormSheet>
  );
}

export function EarlierSheet({ log, onClose }: Props): ReactNode {
  const [words, { zone }] = [useWording(patientWording), useFormats('own')];
  const form = useForm(wallClock(useNow(), zone), (values, ask) => {
    const { date, time } = z.object({ date: plainDate, time: wallTime }).parse(values);
    const loggedAt = instantAt(date, time, zone);
    if (loggedAt > toInstant(Date.now())) throw new Error(words.future);
    return log({ state: 'taken', loggedAt }, ask);
  });
  return (
    <FormSheet title={words.takenEarlier} form={form} submit={words.save} onClose={onClose}>
      <PickerField mode="date" label={words.date} {...form.field('date')} />
      <PickerField mode="time" label={words.time} {...form.field('time')} />
    </FormSheet>
  );
}
