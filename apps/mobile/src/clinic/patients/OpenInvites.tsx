import { listInvites, type OpenInvite, resendInvite, revokeInvite } from '@ivf/contract/invites';
import { type ReactNode, useState } from 'react';
import { useAction, useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty, LoadState } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint, Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { useConfirm } from '../../ui/useConfirm';
import { InviteCode, ROLE_NAMES } from './InviteCode';

function ResendSheet({ invite, onClose }: { invite: OpenInvite; onClose: () => void }): ReactNode {
  const resend = useAction(resendInvite);
  const form = useForm({ email: invite.email }, (values) =>
    resend.mutateAsync({ params: { id: invite.id }, body: resendInvite.body.parse(values) }),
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
      submit="Send new code"
      onClose={onClose}
    >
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

export function OpenInvites(): ReactNode {
  const [list, revocation] = [useList(listInvites, { query: {} }), useAction(revokeInvite)];
  const [{ moment }, [confirm, dialog]] = [useFormats(), useConfirm()];
  const [resending, setResending] = useState<OpenInvite | null>(null);

  async function revoke({ id, email, role }: OpenInvite): Promise<void> {
    const lines = [
      `The code stops working.${role === 'patient' ? ' Her record and plan stay.' : ''}`,
    ];
    if (await confirm({ title: `Revoke the invite of ${email}?`, lines, yes: 'Revoke invite' })) {
      revocation.mutate({ params: { id } });
    }
  }

  function about({ displayName, email, role, state, expiresAt }: OpenInvite): string {
    const states = {
      waiting: `Works until ${moment(expiresAt)}`,
      expired: `Expired ${moment(expiresAt)}`,
      revoked: 'Revoked',
    };
    return [ROLE_NAMES[role], email !== displayName && email, states[state]]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      {revocation.error && <Banner tone="red" text={`Not revoked. ${revocation.error.message}`} />}
      <Section title="Not accepted yet">
        {list.data?.length === 0 && <Empty text="Everyone who was invited has joined." />}
        {list.data?.map((invite) => (
          <Line key={invite.id}>
            <Row grow wrap>
              <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 5 * TARGET }}>
                <Text strong>{invite.displayName}</Text>
                <Hint>{about(invite)}</Hint>
              </Stack>
              <Button
                kind="quiet"
                label="Resend"
                spoken={`Resend to ${invite.email}`}
                onPress={() => setResending(invite)}
              />
              {invite.state !== 'revoked' && (
                <Button
                  kind="quiet"
                  label="Revoke"
                  spoken={`Revoke ${invite.email}`}
                  onPress={() => revoke(invite)}
                />
              )}
            </Row>
          </Line>
        ))}
      </Section>
      <LoadState query={list} />
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
      {resending && <ResendSheet invite={resending} onClose={() => setResending(null)} />}
      {dialog}
    </>
  );
}
