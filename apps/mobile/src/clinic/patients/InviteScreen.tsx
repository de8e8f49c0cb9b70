import { createInvite } from '@ivf/contract/patients';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { type RootParams, useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { IdentityFields } from './identity';
import { InviteCode, ROLE_NAMES } from './InviteCode';
import { OpenInvites } from './OpenInvites';

const BLANK = {
  email: '',
  role: 'patient',
  displayName: '',
  dateOfBirth: '',
  recordNumber: '',
  phone: '',
};

export function InviteScreen({ route }: { route: { params: RootParams['Invite'] } }): ReactNode {
  const invite = useAction(createInvite);
  const back = useBack();
  const form = useForm({ ...BLANK, role: route.params?.role ?? BLANK.role }, (values) =>
    invite.mutateAsync({
      body: createInvite.body.parse({ ...values, dateOfBirth: values.dateOfBirth || null }),
    }),
  );
  const made = invite.data;
  if (made) {
    return (
      <Screen title="Invite" onBack={back}>
        <InviteCode email={invite.variables.body.email} made={made} />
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
      <OpenInvites />
    </Screen>
  );
}
