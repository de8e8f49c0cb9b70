import {
  closeAccount,
  type DataRequest,
  erasePatient,
  stillInTreatment,
} from '@ivf/contract/privacy';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { type Bound, FormSheet, useForm } from '../../ui/forms/useForm';
import { Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';

export const ASKED = { withdraw_consent: 'Withdrew consent', delete: 'Asked for deletion' };

const OUTCOMES = { close: 'Keep her record', erase: 'Erase everything' };

export const KEEP_BY_LAW =
  'The law may make you keep it. If so, export it to your records system before erasing.';

export function TypeHerName(field: Bound<string>): ReactNode {
  return (
    <TextField
      label="Type her name"
      hint="Her plans, logs, answers, messages and files cannot be brought back."
      {...field}
    />
  );
}

export function RequestSheet({
  request,
  onClose,
}: {
  request: DataRequest;
  onClose: () => void;
}): ReactNode {
  const close = useAction(closeAccount);
  const erase = useAction(erasePatient);
  const params = { id: request.patientId };
  const form = useForm({ outcome: 'close', displayName: '' }, async (values) => {
    await (values.outcome === 'erase'
      ? erase.mutateAsync({ params, body: erasePatient.body.parse(values) })
      : close.mutateAsync({ params }));
    onClose();
  });
  const erasing = form.values.outcome === 'erase';
  return (
    <FormSheet
      title={request.displayName}
      form={form}
      submit={erasing ? 'Erase for good' : 'Close her account'}
      onClose={onClose}
    >
      {request.inTreatment && <Banner tone="amber" text={stillInTreatment.detail} />}
      <Text>
        {ASKED[request.kind]}. Closing her account signs her out everywhere and ends her reminders.
        Tell her yourself when it is done.
      </Text>
      <ChoiceField
        label="Her record"
        hint={KEEP_BY_LAW}
        options={OUTCOMES}
        {...form.field('outcome')}
      />
      {erasing && <TypeHerName {...form.field('displayName')} />}
    </FormSheet>
  );
}
