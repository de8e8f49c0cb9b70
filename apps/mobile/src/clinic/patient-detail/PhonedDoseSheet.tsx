import { reportDose } from '@ivf/contract/doses';
import { plainDate, wallTime } from '@ivf/contract/values';
import type { Dose } from '@ivf/domain/doses/records';
import { instantAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useAction } from '../../data/queries';
import { useConnection } from '../../data/session';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const SAID = { taken: 'She took it', skipped: 'She did not' };

export function PhonedDoseSheet({ dose, onClose }: { dose: Dose; onClose: () => void }): ReactNode {
  const [report, formats, { device }] = [useAction(reportDose), useFormats(), useConnection()];
  const [clientId] = useState(device.randomId);
  // The time starts blank: for a trigger, the true minute is the point of the call.
  const form = useForm(
    { state: 'taken', date: dose.date, time: '', skipReason: '' },
    async (values) => {
      const when = z
        .object({ date: plainDate, time: wallTime })
        .transform(({ date, time }) => instantAt(date, time, formats.zone))
        .refine((at) => at <= device.now(), {
          path: ['time'],
          error: 'Give a time that has passed',
        });
      const body = reportDose.body.parse({
        ...values,
        clientId,
        loggedAt: values.state === 'taken' ? when.parse(values) : undefined,
        shownVersion: dose.version,
        supersedes: dose.logClientId ?? undefined,
      });
      await report.mutateAsync({ params: { id: dose.id }, body });
      onClose();
    },
  );
  return (
    <FormSheet title="Reported by phone" form={form} submit="Save log" onClose={onClose}>
      <Text
        strong
      >{`${dose.name} ${formats.amount(dose)}, due ${formats.moment(dose.scheduledAt)}`}</Text>
      <ChoiceField label="What she said" options={SAID} {...form.field('state')} />
      {form.values.state === 'taken' ? (
        <Row wrap gap="m">
          <PickerField grow mode="date" label="Date taken" {...form.field('date')} />
          <PickerField
            grow
            mode="time"
            label="Time taken"
            hint="Clinic time"
            {...form.field('time')}
          />
        </Row>
      ) : (
        <TextField label="Reason" {...form.field('skipReason')} />
      )}
    </FormSheet>
  );
}
