import { invitePatientAgain, type OpenInvite, resendInvite } from '@ivf/contract/invites';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { InviteCode } from './InviteCode';

interface Props {
  invite: Pick<OpenInvite, 'id' | 'email' | 'displayName'>;
  /** Given for a patient's record, which may have no open invite. */
  patient?: { joined: boolean };
  onClose: () => void;
}

export function ResendSheet({ invite, patient, onClose }: Props): ReactNode {
  const resend = useAction(patient ? invitePatientAgain : resendInvite);
  const form = useForm({ email: invite.email }, (values) =>
    resend.mutateAsync({ params: { id: invite.id }, body: invitePatientAgain.body.parse(values) }),
  );
  if (resend.data) {
    return (
      <Sheet title="New code" onClose={onClose}>
        <InviteCode email={form.values.email} made={resend.data} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={`Invite ${invite.displayName} again`}
      form={form}
      submit={patient?.joined ? 'Sign out and send new code' : 'Send new code'}
      onClose={onClose}
    >
      {patient?.joined && (
        <Banner
          tone="amber"
          text="Whoever uses this account is signed out, and its password and partners are removed. Her plan stays, as does whatever they logged or confirmed. Have her nurse go through it with her."
        />
      )}
      <TextField
        label="Send to"
        hint="Correct the address if it was mistyped. The old code stops working."
        inputMode="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
    </FormSheet>
  );
}
