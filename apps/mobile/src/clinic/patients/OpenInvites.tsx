import { listInvites, type OpenInvite, revokeInvite } from '@ivf/contract/invites';
import { type ReactNode, useState } from 'react';
import { useAction, useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty, LoadState } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { useConfirm } from '../../ui/useConfirm';
import { ROLE_NAMES } from './InviteCode';
import { ResendSheet } from './ResendSheet';

export function OpenInvites(): ReactNode {
  const list = useList(listInvites, { query: {} });
  const revocation = useAction(revokeInvite);
  const { moment } = useFormats();
  const [confirm, dialog] = useConfirm();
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
        {list.data?.length === 0 && <Empty text="No invite is waiting." />}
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
