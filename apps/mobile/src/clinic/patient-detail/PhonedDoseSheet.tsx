import { reportDose } from '@ivf/contract/doses';
import { plainDate, wallTime } from '@ivf/contract/values';
import { isEarly } from '@ivf/domain/doses/questions';
import type { PlanDose } from '@ivf/domain/doses/records';
import { logToCorrect } from '@ivf/domain/doses/standing';
import { HOUR_MIN, type Instant, minutesBetween } from '@ivf/domain/time/instants';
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
import { Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';

const SAID = { taken: 'She took it', skipped: 'She did not' };

function distanceText(due: Instant, at: Instant): string {
  const minutes = Math.abs(minutesBetween(due, at));
  const hours = minutes >= HOUR_MIN ? `${Math.floor(minutes / HOUR_MIN)} h ` : '';
  return minutes === 0
    ? 'on the minute'
    : `${hours}${minutes % HOUR_MIN} min ${at < due ? 'early' : 'late'}`;
}

export function PhonedDoseSheet({
  dose,
  onClose,
}: {
  dose: PlanDose;
  onClose: () => void;
}): ReactNode {
  const report = useAction(reportDose);
  const formats = useFormats();
  const { device } = useConnection();
  const [clientId] = useState(device.randomId);
  const said = (at: Instant): string =>
    `${formats.moment(at)} is ${distanceText(dose.scheduledAt, at)}`;
  const typedTime = z
    .object({ date: plainDate, time: wallTime })
    .transform(({ date, time }) => instantAt(date, time, formats.zone))
    .refine((at) => at <= device.now(), { path: ['time'], error: 'Give a time that has passed' });
  // The time starts blank: for a trigger, the true minute is the point of the call.
  const form = useForm(
    { state: 'taken', date: dose.date, time: '', skipReason: '' },
    async (values, confirm) => {
      const loggedAt = values.state === 'taken' ? typedTime.parse(values) : undefined;
      // After midnight, the dose's own date makes a late dose a day early.
      if (loggedAt && isEarly(dose, loggedAt)) {
        const lines = [`${said(loggedAt)}. If she took it after midnight, change the date.`];
        if (!(await confirm({ title: 'Did she take it early?', lines, yes: 'Yes, early' }))) return;
      }
      const body = reportDose.body.parse({
        ...values,
        clientId,
        loggedAt,
        shownVersion: dose.version,
        supersedes: logToCorrect(dose)?.clientId,
      });
      await report.mutateAsync({ params: { id: dose.id }, body });
      onClose();
    },
  );
  const typed = typedTime.safeParse(form.values).data;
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
      {form.values.state === 'taken' && typed && <Banner text={said(typed)} />}
    </FormSheet>
  );
}
