import { listSessions, revokeSession } from '@ivf/contract/security';
import type { ReactNode } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useMessages, useWording } from '../../ui/language';
import { Line, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { securityWording } from './wording';

export function Devices(): ReactNode {
  const say = useMessages();
  const words = useWording(securityWording);
  const formats = useFormats('own');
  const sessions = useRoute(listSessions, {});
  const revoke = useAction(revokeSession);
  const [confirm, dialog] = useConfirm();

  async function signOut(id: string, title: string): Promise<void> {
    if (await confirm({ title, lines: [words.revokeWarning], yes: words.signOut })) {
      revoke.mutate({ params: { id } });
    }
  }

  return (
    <>
      <Section title={words.devices}>
        {sessions.data?.items.map(({ id, device, current, lastSeenAt }) => {
          const action = words.signOutOf(words.device(device));
          return (
            <Line key={id}>
              <Stack gap="none" grow>
                <Text strong>{words.device(device)}</Text>
                <Hint>
                  {current ? words.thisDevice : words.lastUsed(formats.moment(lastSeenAt))}
                </Hint>
              </Stack>
              {!current && (
                <Button
                  kind="quiet"
                  label={words.signOut}
                  spoken={action}
                  onPress={() => signOut(id, action)}
                />
              )}
            </Line>
          );
        })}
      </Section>
      <LoadState query={sessions} />
      {revoke.error && <Banner tone="red" text={say(revoke.error.message)} />}
      {dialog}
    </>
  );
}
