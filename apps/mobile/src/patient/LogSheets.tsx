import { plainDate, text, wallTime } from '@ivf/contract/values';
import type { Dose } from '@ivf/domain/doses/records';
import { isOver } from '@ivf/domain/doses/state';
import { toInstant } from '@ivf/domain/time/instants';
import { dateAt, instantAt, wallClock } from '@ivf/domain/time/zones';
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

export function EarlierSheet({ log, dose, onClose }: Props & { dose: Dose }): ReactNode {
  const words = useWording(patientWording);
  const { zone } = useFormats('own');
  const now = useNow();
  // Past its window the present time is no guess at when she took it.
  const initial = isOver(dose, now)
    ? { date: dateAt(dose.scheduledAt, zone), time: '' }
    : wallClock(now, zone);
  const form = useForm(initial, (values, ask) => {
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
