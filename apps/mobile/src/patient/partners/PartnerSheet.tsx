import {
  invitePartner,
  type PartnerInvite,
  reinvitePartner,
  removePartner,
  shareWithPartner,
} from '@ivf/contract/partners';
import type { Partner, Sharing } from '@ivf/domain/partners/records';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { useMessages, useWording } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { useConfirm } from '../../ui/useConfirm';
import { patientWording } from '../wording';
import { partnerWording } from './wording';

const USUAL: Sharing & { displayName: string } = {
  displayName: '',
  doseReminders: 'injections',
  visitReminders: true,
  seesResults: false,
};

interface Props {
  /** Left out, she is inviting someone. */
  partner?: Partner;
  onInvited: (invite: PartnerInvite) => void;
  onClose: () => void;
}

function Access({ partner: { id, displayName }, onInvited, onClose }: Required<Props>): ReactNode {
  const words = useWording(partnerWording);
  const say = useMessages();
  const [confirm, dialog] = useConfirm();
  const reinvite = useAction(reinvitePartner);
  const removal = useAction(removePartner);
  const error = reinvite.error ?? removal.error;

  async function renew(): Promise<void> {
    const question = { title: words.newCode, lines: [words.newCodeAbout], yes: words.makeCode };
    if (await confirm(question)) reinvite.mutate({ params: { id } }, { onSuccess: onInvited });
  }
  async function remove(): Promise<void> {
    const question = {
      title: words.removeTitle(displayName),
      lines: [words.removeAbout],
      yes: words.remove,
    };
    if (await confirm(question)) removal.mutate({ params: { id } }, { onSuccess: onClose });
  }

  return (
    <>
      <Row wrap>
        <Button label={words.newCode} busy={reinvite.isPending} onPress={renew} />
        <Button label={words.remove} busy={removal.isPending} onPress={remove} />
      </Row>
      {error && <Banner tone="red" text={say(error.message)} />}
      {dialog}
    </>
  );
}

export function PartnerSheet({ partner, onInvited, onClose }: Props): ReactNode {
  const words = useWording(partnerWording);
  const { save } = useWording(patientWording);
  const invite = useAction(invitePartner);
  const share = useAction(shareWithPartner);
  const form = useForm<typeof USUAL>(partner ?? USUAL, (values) =>
    partner
      ? share
          .mutateAsync({ params: { id: partner.id }, body: shareWithPartner.body.parse(values) })
          .then(onClose)
      : invite.mutateAsync({ body: invitePartner.body.parse(values) }).then(onInvited),
  );
  return (
    <FormSheet
      title={partner?.displayName ?? words.invite}
      form={form}
      submit={partner ? save : words.makeCode}
      onClose={onClose}
    >
      {!partner && <TextField label={words.name} autoFocus {...form.field('displayName')} />}
      <ChoiceField
        label={words.doses}
        options={words.doseReminders}
        {...form.field('doseReminders')}
      />
      <CheckField label={words.visits} {...form.field('visitReminders')} />
      <CheckField label={words.results} {...form.field('seesResults')} />
      {partner && <Access {...{ partner, onInvited, onClose }} />}
    </FormSheet>
  );
}
