import { changePatientEmail } from '@ivf/contract/invites';
import type { Patient } from '@ivf/contract/patients';
import { erasePatient } from '@ivf/contract/privacy';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useGo } from '../../navigation/routes';
import { TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Text } from '../../ui/Text';
import { KEEP_BY_LAW, TypeHerName } from './RequestSheet';

interface Props {
  patient: Patient;
  onClose: () => void;
}

export function EmailSheet({ patient, onClose }: Props): ReactNode {
  const change = useAction(changePatientEmail);
  const form = useForm({ email: patient.email }, (values) =>
    change
      .mutateAsync({ params: { id: patient.id }, body: changePatientEmail.body.parse(values) })
      .then(onClose),
  );
  return (
    <FormSheet title="Change her email address" form={form} submit="Save" onClose={onClose}>
      <TextField
        label="Email"
        hint="Check who is asking: password resets go here. She stays signed in, and keeps her password."
        inputMode="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
    </FormSheet>
  );
}

export function EraseSheet({ patient, onClose }: Props): ReactNode {
  const erase = useAction(erasePatient);
  const go = useGo();
  const form = useForm({ displayName: '' }, async (values) => {
    await erase.mutateAsync({ params: { id: patient.id }, body: erasePatient.body.parse(values) });
    go.reset({ routes: [{ name: 'Tabs' }] });
  });
  return (
    <FormSheet title="Erase her record?" form={form} submit="Erase for good" onClose={onClose}>
      <Text>{KEEP_BY_LAW}</Text>
      <TypeHerName {...form.field('displayName')} />
    </FormSheet>
  );
}
