import { createInvite } from '@ivf/contract/patients';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { Section } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { IdentityFields } from './identity';

const ROLE_NAMES = { patient: 'Patient', nurse: 'Nurse', doctor: 'Doctor', manager: 'Manager' };
const BLANK = {
  email: '',
  role: 'patient',
  displayName: '',
  dateOfBirth: '',
  recordNumber: '',
  phone: '',
};

export function InviteScreen(): ReactNode {
  const [invite, formats, back] = [useAction(createInvite), useFormats(), useBack()];
  const form = useForm(BLANK, (values) =>
    invite.mutateAsync({
      body: createInvite.body.parse({ ...values, dateOfBirth: values.dateOfBirth || null }),
    }),
  );
  const made = invite.data;
  if (made) {
    return (
      <Screen title="Invite" onBack={back}>
        <Banner
          tone={made.sent ? 'green' : 'amber'}
          text={made.sent ? 'Invite sent' : 'Invite not sent, copy code instead'}
        />
        <Section>
          <Fact label="For" value={invite.variables.body.email} />
          <Fact label="Invite code" value={made.code} />
          <Fact label="Works once, until" value={formats.moment(made.expiresAt)} />
        </Section>
        <Button kind="main" label="Copy code" onPress={() => setStringAsync(made.code)} />
        <Button
          label="Invite someone else"
          onPress={() => {
            form.reset();
            invite.reset();
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Invite" onBack={back}>
      <TextField label="Email" inputMode="email" autoCapitalize="none" {...form.field('email')} />
      <ChoiceField label="Role" options={ROLE_NAMES} {...form.field('role')} />
      {form.values.role === 'patient' && (
        <>
          <Hint>
            The rest is optional. Her record exists at once, so her plan can be made before she
            joins.
          </Hint>
          <IdentityFields field={form.field} />
        </>
      )}
      {form.footer('Send invite')}
    </Screen>
  );
}
